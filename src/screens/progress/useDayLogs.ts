import {
  activityCollection,
  appointmentCollection,
  buildDayLogs,
  checkInCollection,
  goalCollection,
  toDateKeyRange,
  type DayLog,
  type Period,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';

/** Reads only the dated records of the period. Undefined while the device is being read. */
export function useDayLogs({ firstDate, lastDate }: Period): DayLog[] | undefined {
  const range = toDateKeyRange(firstDate, lastDate);
  const goals = useRecords(goalCollection, range);
  const activities = useRecords(activityCollection, range);
  const checkIns = useRecords(checkInCollection, range);
  const appointments = useRecords(appointmentCollection);
  return useMemo(() => {
    if (!goals || !activities || !checkIns || !appointments) {
      return undefined;
    }
    return buildDayLogs({ goals, activities, checkIns, appointments }, { firstDate, lastDate });
  }, [goals, activities, checkIns, appointments, firstDate, lastDate]);
}
