import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '../context/appContexts';

export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  const subscribe = useCallback((listener: () => void) => connectivity.subscribe(listener), [connectivity]);
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}
