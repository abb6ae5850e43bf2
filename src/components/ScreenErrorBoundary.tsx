import { useNavigation } from '@react-navigation/native';
import { QueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        {navigation.canGoBack() && (
          <Button variant="link" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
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
