import type { ReactElement } from 'react';

import { App } from './src/App';
import { EncryptedRealmProvider } from './src/native/EncryptedRealmProvider';
import { usePhoneDevice } from './src/native/usePhoneDevice';

function AppWithPhoneDevice(): ReactElement {
  return <App device={usePhoneDevice()} />;
}

export function PhoneApp(): ReactElement {
  return (
    <EncryptedRealmProvider>
      <AppWithPhoneDevice />
    </EncryptedRealmProvider>
  );
}
