import { useSyncExternalStore } from 'react';

import { useDevice } from '../../../context/appContexts';

const POLL_INTERVAL_MS = 250;

function subscribeToPolling(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Like `useClockValue`, for values that change every second. */
export function usePolledClockValue<Value extends number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToPolling, () => selectValue(clock.now().getTime()));
}
