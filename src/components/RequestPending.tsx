import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRequestError } from '../helpers/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface RequestPendingProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
  offlineMessage: string;
}

/** Stands in for data that only the server has: a skeleton, or the reason and a retry once `query` has failed. */
export function RequestPending({ query, offlineMessage }: RequestPendingProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t(isOnline ? 'common.loadFailed' : 'common.connectionNeeded')}
      message={isOnline ? describeRequestError(query.error, t) : offlineMessage}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isBusy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
