import { differenceInHours } from 'date-fns/differenceInHours';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { UrgencyLevel } from '../chat/chatTopic';
import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import type { SideEffect } from '../profile/vocabulary';
import {
  createEmptyCheckIn,
  listSymptoms,
  RATING,
  SEVERITY,
  type CheckIn,
  type CheckInAnswer,
} from './checkIn';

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

interface WarningCauses {
  hasWarningSign: boolean;
  hasVeryLowMood: boolean;
  severeSymptoms: SideEffect[];
  worseningSymptoms: SideEffect[];
}

export interface CheckInWarning extends WarningCauses {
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

/** An empty check-in if `checkIns` has none for `date`. */
export function getCheckIn(checkIns: readonly CheckIn[], date: LocalDate): CheckIn {
  return checkIns.find(checkIn => checkIn.date === date) ?? createEmptyCheckIn(date);
}

function getWarningCauses(checkIn: CheckIn, checkIns: readonly CheckIn[]): WarningCauses {
  return {
    hasWarningSign: checkIn.hasWarningSign,
    hasVeryLowMood: checkIn.mood === RATING.veryLow,
    severeSymptoms: listSymptoms(checkIn, SEVERITY.severe),
    worseningSymptoms: listWorseningSymptoms(checkIn, checkIns),
  };
}

function createWarning(causes: WarningCauses): CheckInWarning | undefined {
  const { hasWarningSign, hasVeryLowMood } = causes;
  const symptoms = [...causes.severeSymptoms, ...causes.worseningSymptoms];
  if (!hasWarningSign && !hasVeryLowMood && symptoms.length === 0) {
    return undefined;
  }
  const isUrgent = hasWarningSign || symptoms.some(symptom => URGENT_SIDE_EFFECTS.includes(symptom));
  return {
    ...causes,
    urgency: isUrgent ? 'urgent' : 'care_team',
    showsCrisisLine: hasVeryLowMood || symptoms.some(symptom => DISTRESS_SIDE_EFFECTS.includes(symptom)),
  };
}

/** What in the check-in of `date` calls for the care team. `checkIns` must cover `WORSENING_WINDOW_DAYS`. */
export function findCheckInWarning(
  checkIns: readonly CheckIn[],
  date: LocalDate,
): CheckInWarning | undefined {
  const checkIn = checkIns.find(candidate => candidate.date === date);
  return checkIn && createWarning(getWarningCauses(checkIn, checkIns));
}

function isCarriedOver({ answeredAt }: CheckIn, now: Date): boolean {
  return compact(Object.values<string | undefined>(answeredAt)).some(
    timestamp => differenceInHours(now, timestamp) < WARNING_CARRY_OVER_HOURS,
  );
}

/**
 * The warning that applies at `now`. A fever entered at 23:55 must not vanish at midnight, so each of yesterday's
 * causes applies for `WARNING_CARRY_OVER_HOURS` after yesterday's last answer, or until it is answered again.
 */
export function findActiveWarning(
  checkIns: readonly CheckIn[],
  now: Date,
  date: LocalDate = toLocalDate(now),
): CheckInWarning | undefined {
  const today = getCheckIn(checkIns, date);
  const yesterday = getCheckIn(checkIns, addLocalDays(today.date, -1));
  const current = getWarningCauses(today, checkIns);
  if (!isCarriedOver(yesterday, now)) {
    return createWarning(current);
  }
  const previous = getWarningCauses(yesterday, checkIns);
  const isUnanswered = (question: CheckInAnswer['question']): boolean => !today.answeredAt[question];
  return createWarning({
    hasWarningSign: current.hasWarningSign || (previous.hasWarningSign && isUnanswered('hasWarningSign')),
    hasVeryLowMood: current.hasVeryLowMood || (previous.hasVeryLowMood && isUnanswered('mood')),
    severeSymptoms: [...current.severeSymptoms, ...previous.severeSymptoms.filter(isUnanswered)],
    worseningSymptoms: [...current.worseningSymptoms, ...previous.worseningSymptoms.filter(isUnanswered)],
  });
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
