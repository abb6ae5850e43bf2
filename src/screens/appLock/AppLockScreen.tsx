import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useAppLock } from './appLockContext';
import { PasswordFallback } from './PasswordFallback';

export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const [hasPromptFailed, setHasPromptFailed] = useState(false);
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);

  function showPrompt(): void {
    void appLock
      .requestUnlock(t('appLock.screen.prompt'))
      .then(result => setHasPromptFailed(result === 'failed'));
  }

  const showInitialPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    Keyboard.dismiss();
    showInitialPrompt();
  }, []);

  if (isFallbackVisible) {
    return <PasswordFallback onCancel={() => setIsFallbackVisible(false)} />;
  }
  return (
    <Screen
      footer={
        <>
          <Button icon="lock-open-variant-outline" label={t('appLock.screen.unlock')} onPress={showPrompt} />
          <Button
            variant="link"
            label={t('appLock.screen.usePassword')}
            onPress={() => setIsFallbackVisible(true)}
          />
        </>
      }
    >
      <Stack justify="center" style={styles.content}>
        <EmptyState
          icon="lock-outline"
          title={t('appLock.screen.title')}
          message={t('appLock.screen.message')}
        />
        {hasPromptFailed && <Notice tone="urgent" message={t('appLock.screen.failed')} />}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
