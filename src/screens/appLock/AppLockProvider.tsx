import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useDevice, useSessionManager } from '../../context/appContexts';
import { AppLock } from '../../session/appLock';
import { AppLockContext } from './appLockContext';
import { AppLockOverlay } from './AppLockOverlay';
import { AppLockScreen } from './AppLockScreen';

/** Hides `children` while the app is locked. They stay mounted, so typed text is kept and audio plays on. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const sessionManager = useSessionManager();
  const [appLock] = useState(() => new AppLock(device));
  const lockStatus = useSyncExternalStore(appLock.subscribe, appLock.getStatus);
  const sessionStatus = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState).status;

  useEffect(() => {
    void appLock.loadSetting();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        appLock.handleBackground();
      } else if (appState === 'active') {
        appLock.handleForeground();
      }
    });
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    // Without a session, the account's password protects the data.
    if (lockStatus === 'locked' && (sessionStatus === 'signedOut' || sessionStatus === 'interrupted')) {
      appLock.releaseLock();
    }
  }, [appLock, lockStatus, sessionStatus]);

  // Hiding in the background too keeps the content out of the first frame after a return.
  const isContentHidden = lockStatus !== 'disabled' && lockStatus !== 'unlocked';
  return (
    <AppLockContext value={appLock}>
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {lockStatus === 'locked' && sessionStatus === 'signedIn' && (
        <AppLockOverlay>
          <AppLockScreen />
        </AppLockOverlay>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
