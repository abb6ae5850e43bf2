import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDevice } from '../../context/appContexts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../hooks/useTheme';
import type { AppScreenProps } from '../../navigation/routes';

export function WebPageScreen({ route }: AppScreenProps<'WebPage'>): ReactElement {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const hostname = new URL(loadedUrl ?? route.params.url).hostname.replace(/^www\./, '');

  function handleError(): void {
    setLoadedUrl(null);
    // A failure while offline needs no retry button, because reconnecting loads the page again.
    setHasFailed(isOnline);
  }

  // A page that has loaded stays readable when the connection drops.
  if (!isOnline && loadedUrl === null) {
    return (
      <Screen header={<ScreenHeader title={hostname} />}>
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.connectionNeeded')}
          message={t('library.page.offline')}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen header={<ScreenHeader title={hostname} />}>
        <EmptyState
          icon="web-off"
          title={t('library.page.failedTitle')}
          message={t('library.page.failedMessage')}
        >
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </EmptyState>
      </Screen>
    );
  }
  const spinner = loadedUrl === null && (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );
  return (
    <Screen
      hasOwnScrolling
      header={<ScreenHeader title={hostname} action={spinner} />}
      footer={
        <AppText variant="caption" color="textSecondary" align="center">
          {t('library.page.external')}
        </AppText>
      }
    >
      <WebView initialUrl={route.params.url} onLoad={setLoadedUrl} onError={handleError} />
    </Screen>
  );
}
