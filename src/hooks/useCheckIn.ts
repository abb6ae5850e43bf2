import {
  addLocalDays,
  checkInCollection,
  createEmptyCheckIn,
  findCheckInWarning,
  getWarningDate,
  toDateKeyRange,
  WORSENING_WINDOW_DAYS,
  type CheckIn,
  type CheckInWarning,
  type LocalDate,
} from '@sorrel/domain';

import { useClockValue, useToday } from './useClock';
import { useRecords } from './useRecords';

interface CheckInState {
  /** Empty until the user answers a question. */
  checkIn: CheckIn;
  warning: CheckInWarning | undefined;
}

export function useCheckIn(date: LocalDate): CheckInState {
  const range = toDateKeyRange(addLocalDays(date, -WORSENING_WINDOW_DAYS), date);
  const checkIns = useRecords(checkInCollection, range) ?? [];
  return {
    checkIn: checkIns.find(checkIn => checkIn.date === date) ?? createEmptyCheckIn(date),
    warning: findCheckInWarning(checkIns, date),
  };
}

/** The warning that applies now: today's, or one carried over from late yesterday. */
export function useActiveWarning(): CheckInWarning | undefined {
  const today = useToday();
  const range = toDateKeyRange(addLocalDays(today, -WORSENING_WINDOW_DAYS - 1), today);
  const checkIns = useRecords(checkInCollection, range) ?? [];
  const warningDate = useClockValue(now => getWarningDate(checkIns, now));
  return findCheckInWarning(checkIns, warningDate);
}
