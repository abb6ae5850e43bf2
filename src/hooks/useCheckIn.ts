import {
  addLocalDays,
  checkInCollection,
  createEmptyCheckIn,
  findCheckInWarning,
  toDateKeyRange,
  WORSENING_WINDOW_DAYS,
  type CheckIn,
  type CheckInWarning,
  type LocalDate,
} from '@sorrel/domain';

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
