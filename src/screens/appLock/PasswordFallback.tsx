import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useSessionManager } from '../../context/appContexts';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A page of its own, because iOS cannot present a dialog from `AppLockOverlay`. */
export function PasswordFallback({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  // Ending the session while offline would shut the user out until the connection returns.
  const isOnline = useIsOnline();
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('appLock.fallback.submit')}
            disabled={!isOnline}
            onPress={() => void sessionManager.interruptSession()}
          />
          <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <Stack justify="center" style={styles.content}>
        <EmptyState
          icon="account-key-outline"
          title={t('appLock.fallback.title')}
          message={t('appLock.fallback.message')}
        />
        {!isOnline && <OfflineNotice message={t('appLock.fallback.offline')} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
