import { toLocalDate, type LocalDate } from '@sorrel/domain';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useDevice } from '../context/appContexts';

/** A value derived from the time. The component renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useDevice();
  const subscribe = useCallback((listener: () => void) => clock.subscribe(listener), [clock]);
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}

/** The current minute, for display. A write takes its time from `clock.now()` instead. */
export function useCurrentMinute(): Date {
  const minuteMs = useClockValue(now => startOfMinute(now).getTime());
  return useMemo(() => new Date(minuteMs), [minuteMs]);
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
