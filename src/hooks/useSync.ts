import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice, useUserSession } from '../context/appContexts';
import type { OutboxEntry } from '../storage/outbox';
import { useForegroundListener } from './useForegroundListener';

interface SyncStatus {
  hasFailed: boolean;
  contentVersion: string | undefined;
  entries: readonly OutboxEntry[];
}

export function useSyncStatus(): SyncStatus {
  const { sync, outbox, content } = useUserSession();
  const getStatus = (): SyncStatus => ({
    hasFailed: sync.hasFailed(),
    contentVersion: content.getVersion(),
    entries: outbox.listEntries(),
  });
  return useQuery({ queryKey: ['syncStatus'], queryFn: getStatus, initialData: getStatus }).data;
}

/** Syncs when the app returns to the foreground and when the connection returns. */
export function useSyncTriggers(): void {
  const { connectivity } = useDevice();
  const { sync, queryClient } = useUserSession();

  useForegroundListener(() => void sync.requestSync());
  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.isOnline()) {
          void sync.requestSync();
          void queryClient.refetchQueries({
            type: 'active',
            predicate: query => query.state.status === 'error',
          });
        }
      }),
    [connectivity, sync, queryClient],
  );
}
