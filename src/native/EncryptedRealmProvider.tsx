import { RealmProvider } from '@realm/react';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type Realm from 'realm';

import { StorageErrorScreen } from '../screens/startup/StorageErrorScreen';
import { openEncryptedRealm, resetEncryptedRealm } from './encryptedRealm';

type RealmState = { status: 'opening' | 'failed' } | { status: 'open'; realm: Realm };

function toRealmState(pendingRealm: Promise<Realm>): Promise<RealmState> {
  return pendingRealm.then(
    realm => ({ status: 'open', realm }),
    () => ({ status: 'failed' }),
  );
}

export function EncryptedRealmProvider({ children }: { children: ReactNode }): ReactNode {
  const [state, setState] = useState<RealmState>({ status: 'opening' });
  useEffect(() => void toRealmState(openEncryptedRealm()).then(setState), []);

  function reopenRealm(openRealm: () => Promise<Realm>): void {
    setState({ status: 'opening' });
    void toRealmState(openRealm()).then(setState);
  }

  switch (state.status) {
    case 'opening':
      return null;
    case 'open':
      return <RealmProvider realm={state.realm}>{children}</RealmProvider>;
    case 'failed':
      return (
        <SafeAreaProvider>
          <KeyboardProvider>
            <StorageErrorScreen
              onRetry={() => reopenRealm(openEncryptedRealm)}
              onReset={() => reopenRealm(resetEncryptedRealm)}
            />
          </KeyboardProvider>
        </SafeAreaProvider>
      );
  }
}
