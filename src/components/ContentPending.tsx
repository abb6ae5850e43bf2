import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserSession } from '../context/appContexts';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSyncStatus } from '../hooks/useSync';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Stands in for data that is not on the device yet: a skeleton, or a retry once the first download has failed. */
export function ContentPending(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserSession();
  const { hasFailed, contentVersion } = useSyncStatus();
  const isOnline = useIsOnline();
  const retry = useMutation({ mutationFn: () => sync.requestSync() });

  if (contentVersion || !hasFailed) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t(isOnline ? 'sync.unreachable' : 'common.connectionNeeded')}
      message={t('sync.firstDownload')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isBusy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </EmptyState>
  );
}
