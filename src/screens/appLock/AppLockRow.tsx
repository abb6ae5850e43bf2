import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../context/appContexts';
import { useAppLock } from './appLockContext';

/** The app lock's switch, for a `ListCard`. */
export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const appLock = useAppLock();
  const isEnabled = useSyncExternalStore(appLock.subscribe, appLock.getStatus) !== 'disabled';

  async function enableLock(): Promise<void> {
    const result = await appLock.enableLock(t('appLock.row.prompt'));
    if (result === 'authenticated') {
      showToast(t('appLock.row.enabled'));
    } else if (result !== 'cancelled') {
      showToast(t(`appLock.row.${result}`), 'error');
    }
  }

  const toggleLock = useMutation({
    mutationFn: () => (isEnabled ? appLock.disableLock() : enableLock()),
    onError: () => showToast(t('errors.localWrite'), 'error'),
  });

  return (
    <ListRow
      icon="lock-outline"
      title={t('appLock.row.title')}
      description={t('appLock.row.description')}
      isOn={isEnabled}
      onPress={() => toggleLock.mutate()}
    />
  );
}
