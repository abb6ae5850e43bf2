import type { MindSession, ProgrammeUnit } from '@sorrel/domain';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { TFunction } from 'i18next';

import { formatFullDate, formatWeekdayAndDate } from '../../../helpers/dateFormats';

/** Screens read the clock in whole minutes, so this is the first minute in which they show the unit as open. */
export function getUnlockMinute(unlocksAt: Date): Date {
  return roundToNearestMinutes(unlocksAt, { roundingMethod: 'ceil' });
}

export function describeUnitStatus({ status, unlocksAt, completedAt }: ProgrammeUnit, t: TFunction): string {
  if (completedAt) {
    return t('mind.programme.status.completed', { date: formatFullDate(completedAt) });
  }
  if (status === 'open') {
    return t('mind.programme.status.open');
  }
  return unlocksAt
    ? t('mind.programme.status.unlocksOn', { date: formatWeekdayAndDate(getUnlockMinute(unlocksAt)) })
    : t('mind.programme.status.waiting');
}

export function describeUnitPosition({ courseNo, weekNo }: MindSession, t: TFunction): string {
  return t('mind.programme.unitPosition', { courseNo, weekNo });
}
