import { useCallback, useEffect } from 'react';

import { useSessionManager } from '../context/appContexts';
import { useForegroundListener } from './useForegroundListener';
import { useIsOnline } from './useIsOnline';

/** Checks for deleted accounts on launch, on reconnection and on foreground, with or without a session. */
export function useDeletedAccountWipe(): void {
  const sessionManager = useSessionManager();
  const isOnline = useIsOnline();
  const requestWipe = useCallback(() => {
    if (isOnline) {
      // The next trigger repeats a failed attempt.
      sessionManager.wipeDeletedAccounts().catch(() => undefined);
    }
  }, [isOnline, sessionManager]);

  useEffect(requestWipe, [requestWipe]);
  useForegroundListener(requestWipe);
}
