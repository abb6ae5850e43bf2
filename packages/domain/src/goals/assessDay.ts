import { listSymptoms, RATING, SEVERITY, type CheckIn } from '../checkIns/checkIn';
import { findActiveWarning, findCheckInWarning } from '../checkIns/checkInWarning';
import { addLocalDays } from '../dates';
import type { HealthProfile } from '../profile/profile';
import type { SideEffect } from '../profile/vocabulary';
import { buildDayProfile, countDaysSinceTreatments, type DaysSinceTreatment } from './dayProfile';
import type { Area, EffortReason, RequiredRestReason } from './goal';
import type { GoalContext } from './goalContext';

const GENTLE_DAYS_AFTER_CHEMOTHERAPY = 4;
const GENTLE_DAYS_AFTER_SURGERY = 14;

export interface DayAssessment {
  profile: HealthProfile;
  daysSince: DaysSinceTreatment;
  strongSymptoms: SideEffect[];
  /** Undefined unless the day calls for gentle goals. */
  gentleReason: EffortReason | undefined;
  restReasons: Partial<Record<Area, RequiredRestReason>>;
}

export function findCheckInGentleReason(checkIn: CheckIn | undefined): EffortReason | undefined {
  if ((checkIn?.energy ?? RATING.okay) <= RATING.low) {
    return 'low_energy';
  }
  return listSymptoms(checkIn, SEVERITY.strong).length > 0 ? 'strong_symptom' : undefined;
}

function findTreatmentGentleReason({ surgery, chemotherapy }: DaysSinceTreatment): EffortReason | undefined {
  if (surgery <= GENTLE_DAYS_AFTER_SURGERY) {
    return surgery === 0 ? 'surgery_day' : 'after_surgery';
  }
  if (chemotherapy <= GENTLE_DAYS_AFTER_CHEMOTHERAPY) {
    return chemotherapy === 0 ? 'chemotherapy_day' : 'after_chemotherapy';
  }
  return undefined;
}

export function assessDay(context: GoalContext): DayAssessment {
  const { date, now, checkIns } = context;
  const checkIn = checkIns.find(candidate => candidate.date === date);
  const daysSince = countDaysSinceTreatments(context);
  const day: DayAssessment = {
    profile: buildDayProfile(context),
    daysSince,
    strongSymptoms: listSymptoms(checkIn, SEVERITY.strong),
    gentleReason: findCheckInGentleReason(checkIn) ?? findTreatmentGentleReason(daysSince),
    // An anaesthetic needs an empty stomach, so the day of an operation has no goal to eat.
    restReasons: daysSince.surgery === 0 ? { nutrition: 'surgery_day', exercise: 'surgery_day' } : {},
  };

  const warning = findActiveWarning(checkIns, now, date);
  if (warning) {
    // A recipe must not read as a home remedy for fever or for being unable to drink.
    const nutrition = warning.hasWarningSign ? 'warning' : day.restReasons.nutrition;
    return { ...day, gentleReason: 'warning', restReasons: { nutrition, exercise: 'warning' } };
  }
  if (!day.gentleReason && findCheckInWarning(checkIns, addLocalDays(date, -1))) {
    return { ...day, gentleReason: 'after_warning' };
  }
  return day;
}
