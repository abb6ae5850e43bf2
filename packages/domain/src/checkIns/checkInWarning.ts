import { differenceInHours } from 'date-fns/differenceInHours';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { UrgencyLevel } from '../chat/chatTopic';
import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import type { SideEffect } from '../profile/vocabulary';
import { listSymptoms, RATING, SEVERITY, type CheckIn, type CheckInAnswer } from './checkIn';

/** A symptom is worsening fast when it goes from none to strong within this many days. */
export const WORSENING_WINDOW_DAYS = 2;

const WARNING_CARRY_OVER_HOURS = 12;

/** These can mean dehydration, a blocked bowel, an infection or a clot, which cannot wait for a call back. */
const URGENT_SIDE_EFFECTS: readonly SideEffect[] = [
  'fatigue',
  'nausea',
  'sore_mouth',
  'constipation',
  'diarrhoea',
  'lymphoedema',
  'weight_gain',
  'polyneuropathy',
  'osteoporosis',
];
const DISTRESS_SIDE_EFFECTS: readonly SideEffect[] = ['anxiety', 'low_mood'];

export interface CheckInWarning {
  hasWarningSign: boolean;
  hasVeryLowMood: boolean;
  severeSymptoms: SideEffect[];
  worseningSymptoms: SideEffect[];
  urgency: UrgencyLevel;
  showsCrisisLine: boolean;
}

function listWorseningSymptoms(checkIn: CheckIn, checkIns: readonly CheckIn[]): SideEffect[] {
  const firstDate = addLocalDays(checkIn.date, -WORSENING_WINDOW_DAYS);
  const earlierCheckIns = checkIns.filter(({ date }) => date >= firstDate && date < checkIn.date);
  return listSymptoms(checkIn, SEVERITY.strong).filter(sideEffect => {
    const ratedCheckIns = earlierCheckIns.filter(({ symptoms }) => symptoms[sideEffect] !== undefined);
    const previousSeverity = maxBy(ratedCheckIns, 'date')?.symptoms[sideEffect];
    return checkIn.symptoms[sideEffect] === SEVERITY.strong && previousSeverity === SEVERITY.none;
  });
}

/** What in the check-in of `date` calls for the care team. `checkIns` must cover `WORSENING_WINDOW_DAYS`. */
export function findCheckInWarning(
  checkIns: readonly CheckIn[],
  date: LocalDate,
): CheckInWarning | undefined {
  const checkIn = checkIns.find(candidate => candidate.date === date);
  if (!checkIn) {
    return undefined;
  }
  const { hasWarningSign } = checkIn;
  const hasVeryLowMood = checkIn.mood === RATING.veryLow;
  const severeSymptoms = listSymptoms(checkIn, SEVERITY.severe);
  const worseningSymptoms = listWorseningSymptoms(checkIn, checkIns);
  const symptoms = [...severeSymptoms, ...worseningSymptoms];
  if (!hasWarningSign && !hasVeryLowMood && symptoms.length === 0) {
    return undefined;
  }
  const isUrgent = hasWarningSign || symptoms.some(symptom => URGENT_SIDE_EFFECTS.includes(symptom));
  return {
    hasWarningSign,
    hasVeryLowMood,
    severeSymptoms,
    worseningSymptoms,
    urgency: isUrgent ? 'urgent' : 'care_team',
    showsCrisisLine: hasVeryLowMood || symptoms.some(symptom => DISTRESS_SIDE_EFFECTS.includes(symptom)),
  };
}

/**
 * The date of the check-in whose warning applies at `now`. A fever entered at 23:55 must not vanish at midnight,
 * so yesterday's check-in applies for `WARNING_CARRY_OVER_HOURS` after its last answer, unless today has one.
 */
export function getWarningDate(checkIns: readonly CheckIn[], now: Date): LocalDate {
  const today = toLocalDate(now);
  const yesterday = addLocalDays(today, -1);
  const answeredAt = checkIns.find(({ date }) => date === yesterday)?.answeredAt ?? {};
  const isYesterdayRecent = compact(Object.values<string | undefined>(answeredAt)).some(
    timestamp => differenceInHours(now, timestamp) < WARNING_CARRY_OVER_HOURS,
  );
  return isYesterdayRecent && !checkIns.some(({ date }) => date === today) ? yesterday : today;
}

/** True if the answer to `question` is one of the causes of `warning`. */
export function isWarningCause(question: CheckInAnswer['question'], warning: CheckInWarning): boolean {
  switch (question) {
    case 'energy':
      return false;
    case 'mood':
      return warning.hasVeryLowMood;
    case 'hasWarningSign':
      return warning.hasWarningSign;
    default:
      return [...warning.severeSymptoms, ...warning.worseningSymptoms].includes(question);
  }
}
