import './locales/i18n';

import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './components/ToastProvider';
import { DeviceContext, SessionManagerContext } from './context/appContexts';
import type { Device } from './device/device';
import { SessionSwitch } from './navigation/SessionSwitch';
import { AppLockProvider } from './screens/appLock/AppLockProvider';
import { SessionManager } from './session/sessionManager';

export function App({ device }: { device: Device }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(device));
  useEffect(() => {
    void sessionManager.restoreSession();
    // Android remounts the app in the same JavaScript runtime, for example after a change of text size.
    return () => sessionManager.dispose();
  }, [sessionManager]);

  return (
    <DeviceContext value={device}>
      <SessionManagerContext value={sessionManager}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppLockProvider>
              <ToastProvider>
                <SessionSwitch />
              </ToastProvider>
            </AppLockProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </SessionManagerContext>
    </DeviceContext>
  );
}
