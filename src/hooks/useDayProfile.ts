import {
  appointmentCollection,
  armClearanceCollection,
  buildDayProfile,
  checkInCollection,
  toDateKeyRange,
  type DayProfile,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useProfile } from './useAccount';
import { useToday } from './useClock';
import { useRecords } from './useRecords';

/**
 * The profile that decides what suits the user today, as goals see it. Never save it: edit `useProfile` instead.
 * Today's `useGoals` keeps these three queries loaded, so other screens have them from their first render.
 */
export function useDayProfile(): DayProfile {
  const profile = useProfile();
  const date = useToday();
  const checkIns = useRecords(checkInCollection, toDateKeyRange(date, date));
  const appointments = useRecords(appointmentCollection);
  const armClearances = useRecords(armClearanceCollection);
  return useMemo(
    () =>
      buildDayProfile({
        profile,
        date,
        checkIns: checkIns ?? [],
        appointments: appointments ?? [],
        armClearances: armClearances ?? [],
      }),
    [profile, date, checkIns, appointments, armClearances],
  );
}
