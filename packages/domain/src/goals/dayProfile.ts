import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import omit from 'lodash/omit';
import union from 'lodash/union';

import type { AppointmentType } from '../appointments/appointment';
import { listSymptoms, SEVERITY } from '../checkIns/checkIn';
import { addSideEffect } from '../profile/addSideEffect';
import type { HealthProfile } from '../profile/profile';
import { PRECAUTIONS, SIDE_EFFECTS, type Precaution, type SideEffect } from '../profile/vocabulary';
import type { ProfileFact } from '../suitability/exclusions';
import { cacheLastResult } from './cacheLastResult';
import type { GoalContext } from './goalContext';

const TREATMENTS = ['chemotherapy', 'radiotherapy', 'surgery'] as const satisfies AppointmentType[];

/** Calendar days since the latest appointment of each type: 0 on its own day, Infinity if there has been none. */
export type DaysSinceTreatment = Record<(typeof TREATMENTS)[number], number>;

/** A profile is rarely updated on the day of a treatment, so the calendar sets these precautions too. */
const TREATMENT_PRECAUTIONS = [
  { treatment: 'surgery', dayCount: 14, precaution: 'no_arm_raising' },
  { treatment: 'surgery', dayCount: 42, precaution: 'no_arm_loading' },
  { treatment: 'chemotherapy', dayCount: 42, precaution: 'recent_chemotherapy' },
] as const;

/** The appointment type or the check-in answer that adds a fact to the day's profile. */
type FactCause = 'surgery' | 'chemotherapy' | 'lymphoedema_flare' | SideEffect;
type AddedFact = [fact: Precaution | SideEffect, cause: FactCause];

export interface DayProfile extends HealthProfile {
  /** Has an entry only for the facts that the saved profile lacks. */
  causesByAddedFact: Partial<Record<ProfileFact, FactCause>>;
}

type Calendar = Pick<GoalContext, 'date' | 'appointments'>;
type DayContext = Calendar & Pick<GoalContext, 'profile' | 'checkIns' | 'armClearances'>;

export function countDaysSinceTreatments({ appointments, date }: Calendar): DaysSinceTreatment {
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

function isClearedSinceSurgery(
  precaution: Precaution,
  { date, appointments, armClearances }: DayContext,
): boolean {
  const clearance = armClearances.find(candidate => candidate.precaution === precaution);
  if (!clearance) {
    return false;
  }
  const laterAppointments = appointments.filter(({ startsAt }) => startsAt > clearance.updatedAt);
  return countDaysSinceTreatments({ date, appointments: laterAppointments }).surgery === Infinity;
}

function listCalendarFacts(context: DayContext): AddedFact[] {
  const daysSince = countDaysSinceTreatments(context);
  return TREATMENT_PRECAUTIONS.filter(
    rule => daysSince[rule.treatment] <= rule.dayCount && !isClearedSinceSurgery(rule.precaution, context),
  ).map(rule => [rule.precaution, rule.treatment]);
}

function listCheckInFacts({ profile, date, checkIns }: DayContext): AddedFact[] {
  const checkIn = checkIns.find(candidate => candidate.date === date);
  const symptomFacts = listSymptoms(checkIn, SEVERITY.mild).flatMap(symptom =>
    [symptom, ...addSideEffect(profile, symptom).precautions].map((fact): AddedFact => [fact, symptom]),
  );
  const hasLymphoedemaFlare = listSymptoms(checkIn, SEVERITY.strong).includes('lymphoedema');
  return hasLymphoedemaFlare ? [...symptomFacts, ['no_arm_loading', 'lymphoedema_flare']] : symptomFacts;
}

// Cached so that the reference is stable: an unrelated check-in answer must not make every list filter again.
const addFacts = cacheLastResult(
  (profile: HealthProfile, causesByAddedFact: DayProfile['causesByAddedFact']): DayProfile => {
    const isAdded = (fact: ProfileFact): boolean => fact in causesByAddedFact;
    return {
      ...profile,
      sideEffects: union(profile.sideEffects, SIDE_EFFECTS.filter(isAdded)),
      precautions: union(profile.precautions, PRECAUTIONS.filter(isAdded)),
      causesByAddedFact,
    };
  },
);

/** The saved profile plus what the check-in and the calendar add on `context.date`. It is never less strict. */
export function buildDayProfile(context: DayContext): DayProfile {
  const { profile } = context;
  const causesByFact = Object.fromEntries([...listCalendarFacts(context), ...listCheckInFacts(context)]);
  return addFacts(profile, omit(causesByFact, [...profile.sideEffects, ...profile.precautions]));
}

/** The precautions that a clearance can lift: the saved ones and those that a surgery appointment adds. */
export function listLiftablePrecautions({ precautions, causesByAddedFact }: DayProfile): Precaution[] {
  return precautions.filter(precaution => {
    const cause = causesByAddedFact[precaution];
    return cause === undefined || cause === 'surgery';
  });
}
