import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Fills the window above everything else, including a sheet or dialog that was open when the app locked. */
export function AppLockOverlay({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') {
    // iOS refuses to present a `Modal` while another one is open.
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('appLock.screen.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
