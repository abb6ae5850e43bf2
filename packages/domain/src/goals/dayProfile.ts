import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import union from 'lodash/union';

import type { AppointmentType } from '../appointments/appointment';
import { listSymptoms, SEVERITY, type CheckIn } from '../checkIns/checkIn';
import { listImpliedPrecautions } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';
import type { Precaution } from '../profile/vocabulary';
import type { GoalContext } from './goalContext';

const TREATMENTS = ['chemotherapy', 'radiotherapy', 'surgery'] as const satisfies AppointmentType[];

/** Calendar days since the latest appointment of each type: 0 on its own day, Infinity if there has been none. */
export type DaysSinceTreatment = Record<(typeof TREATMENTS)[number], number>;

/** A profile is rarely updated on the day of a treatment, so goals take these precautions from the calendar too. */
const TREATMENT_PRECAUTIONS = [
  { treatment: 'surgery', dayCount: 14, precaution: 'no_arm_raising' },
  { treatment: 'surgery', dayCount: 42, precaution: 'no_arm_loading' },
  { treatment: 'chemotherapy', dayCount: 42, precaution: 'recent_chemotherapy' },
] as const;

export function countDaysSinceTreatments({ appointments, date }: GoalContext): DaysSinceTreatment {
  const dayStart = parseISO(date);
  const countDaysSince = (type: AppointmentType): number =>
    Math.min(
      ...appointments
        .filter(appointment => appointment.type === type)
        .map(({ startsAt }) => differenceInCalendarDays(dayStart, startsAt))
        .filter(dayCount => dayCount >= 0),
    );
  return Object.fromEntries(TREATMENTS.map(type => [type, countDaysSince(type)])) as DaysSinceTreatment;
}

/** `profile` plus what the check-in and the calendar add for one day. It is never less strict than `profile`. */
export function buildDayProfile(
  profile: HealthProfile,
  checkIn: CheckIn | undefined,
  daysSince: DaysSinceTreatment,
): HealthProfile {
  const sideEffects = union(profile.sideEffects, listSymptoms(checkIn, SEVERITY.mild));
  const hasLymphoedemaFlare = listSymptoms(checkIn, SEVERITY.strong).includes('lymphoedema');
  const precautions = union<Precaution>(
    profile.precautions,
    listImpliedPrecautions(profile, { ...profile, sideEffects }),
    hasLymphoedemaFlare ? ['no_arm_loading'] : [],
    TREATMENT_PRECAUTIONS.filter(rule => daysSince[rule.treatment] <= rule.dayCount).map(
      rule => rule.precaution,
    ),
  );
  return { ...profile, sideEffects, precautions };
}
