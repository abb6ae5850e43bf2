// Metro loads modules on first use, so `App` has not initialised i18next when this screen renders.
import '../../locales/i18n';

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';

interface StorageErrorScreenProps {
  onRetry: () => void;
  onReset: () => void;
}

/** Shown in place of the app when the local store cannot be opened, so it may not use the `Device`. */
export function StorageErrorScreen({ onRetry, onReset }: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <Screen
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button variant="link" label={t('startup.reset.label')} onPress={() => setIsDialogVisible(true)} />
        </>
      }
    >
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon="cellphone-key"
          title={t('startup.storageError.title')}
          message={t('startup.storageError.message')}
        />
      </Stack>
      <ConfirmationDialog
        isDestructive
        isVisible={isDialogVisible}
        icon="cellphone-remove"
        title={t('startup.reset.title')}
        message={t('startup.reset.message')}
        confirmLabel={t('startup.reset.submit')}
        onConfirm={onReset}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
