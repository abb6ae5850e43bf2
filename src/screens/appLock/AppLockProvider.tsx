import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { LockableContent } from '../../components/LockableContent';
import { useDevice, useSessionManager } from '../../context/appContexts';
import { ContentHiddenContext } from '../../context/contentHiddenContext';
import { AppLock } from '../../session/appLock';
import { AppLockContext } from './appLockContext';
import { AppLockOverlay } from './AppLockOverlay';
import { AppLockScreen } from './AppLockScreen';

/** Hides `children`, with their sheets and dialogs, while the app is locked. */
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
      <ContentHiddenContext value={isContentHidden}>
        <LockableContent>{children}</LockableContent>
      </ContentHiddenContext>
      {lockStatus === 'locked' && sessionStatus === 'signedIn' && (
        <AppLockOverlay>
          <AppLockScreen />
        </AppLockOverlay>
      )}
    </AppLockContext>
  );
}
