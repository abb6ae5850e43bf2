import {
  addLocalDays,
  checkInCollection,
  findActiveWarning,
  getCheckIn,
  toDateKeyRange,
  toLocalDate,
  WORSENING_WINDOW_DAYS,
  type CheckIn,
  type CheckInWarning,
} from '@sorrel/domain';

import { useCurrentMinute } from './useClock';
import { useRecords } from './useRecords';

interface CheckInState {
  /** Today's check-in. Empty until the user answers a question. */
  checkIn: CheckIn;
  /** Includes what is carried over from late yesterday. */
  warning: CheckInWarning | undefined;
}

export function useCheckIn(): CheckInState {
  const now = useCurrentMinute();
  const today = toLocalDate(now);
  const range = toDateKeyRange(addLocalDays(today, -WORSENING_WINDOW_DAYS - 1), today);
  const checkIns = useRecords(checkInCollection, range) ?? [];
  return { checkIn: getCheckIn(checkIns, today), warning: findActiveWarning(checkIns, now) };
}
