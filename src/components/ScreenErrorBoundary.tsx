import { useNavigation } from '@react-navigation/native';
import { QueryErrorResetBoundary, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Stack } from './Stack';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function retryScreen(): void {
    // The crashed screen has unmounted, so its queries are inactive. Their cached data may be the cause.
    queryClient.removeQueries({ type: 'inactive' });
    resetErrorBoundary();
  }

  const footer = (
    <>
      <Button icon="refresh" label={t('common.retry')} onPress={retryScreen} />
      {navigation.canGoBack() && (
        <Button variant="link" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
        />
      </Stack>
    </Screen>
  );
}

/** A navigator's `screenLayout`. It confines a crash to the one screen and offers a way back. */
export function renderScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary FallbackComponent={CrashedScreen} onReset={reset}>
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
