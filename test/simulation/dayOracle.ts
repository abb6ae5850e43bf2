// Like clinicalOracle.ts, this must not import values from the domain package.
import type { SimulatedUser } from '../support/simulatedUser';

const DAY_MS = 86_400_000;
const [NONE, MILD, STRONG, SEVERE] = [0, 1, 2, 3];
const [VERY_LOW, LOW] = [1, 2];

const PRECAUTIONS_BY_SYMPTOM = {
  lymphoedema: 'lymph_nodes_removed',
  osteoporosis: 'fragile_bones',
  polyneuropathy: 'unsteady_feet',
};

export function countDaysBetween(earlierDate: string, laterDate: string) {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

function hasTreatmentWithin({ appointments, date }: SimulatedUser, type: string, maxDayCount: number) {
  return appointments.some(appointment => {
    const dayCount = countDaysBetween(appointment.date, date);
    return appointment.type === type && dayCount >= 0 && dayCount <= maxDayCount;
  });
}

function getPreviousSeverity({ checkInsByDate, date }: SimulatedUser, symptom: string) {
  const [yesterday, dayBefore] = [1, 2].map(dayCount =>
    checkInsByDate.get(new Date(Date.parse(date) - dayCount * DAY_MS).toISOString().slice(0, 10)),
  );
  return yesterday?.symptoms[symptom] ?? dayBefore?.symptoms[symptom];
}

/** What is true of the user today, from the profile, the check-in and the calendar. */
export function getDayFacts(user: SimulatedUser) {
  const checkIn = user.checkInsByDate.get(user.date);
  const listSymptoms = minSeverity =>
    Object.keys(checkIn?.symptoms ?? {}).filter(symptom => checkIn.symptoms[symptom] >= minSeverity);
  const newSymptoms = listSymptoms(MILD).filter(symptom => !user.profile.sideEffects.includes(symptom));

  const addedPrecautions = [
    ...newSymptoms.map(symptom => PRECAUTIONS_BY_SYMPTOM[symptom]),
    listSymptoms(STRONG).includes('lymphoedema') && 'no_arm_loading',
    hasTreatmentWithin(user, 'surgery', 7) && 'no_arm_raising',
    hasTreatmentWithin(user, 'surgery', 42) && 'no_arm_loading',
    hasTreatmentWithin(user, 'chemotherapy', 42) && 'recent_chemotherapy',
  ].filter(Boolean);
  const hasWarning =
    checkIn?.hasWarningSign ||
    checkIn?.mood === VERY_LOW ||
    listSymptoms(SEVERE).length > 0 ||
    listSymptoms(STRONG).some(symptom => getPreviousSeverity(user, symptom) === NONE);
  const isSurgeryDay = hasTreatmentWithin(user, 'surgery', 0);

  return {
    profile: {
      ...user.profile,
      sideEffects: [...user.profile.sideEffects, ...newSymptoms],
      precautions: [...user.profile.precautions, ...addedPrecautions],
    },
    requiresRest: {
      nutrition: checkIn?.hasWarningSign || isSurgeryDay,
      exercise: hasWarning || isSurgeryDay,
      mind: false,
    },
    isLowDay:
      hasWarning ||
      [VERY_LOW, LOW].includes(checkIn?.energy) ||
      listSymptoms(STRONG).length > 0 ||
      hasTreatmentWithin(user, 'chemotherapy', 3) ||
      hasTreatmentWithin(user, 'surgery', 7),
  };
}
