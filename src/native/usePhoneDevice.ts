import { useRealm } from '@realm/react';
import { useState } from 'react';

import type { Device } from '../device/device';
import { createPhoneDevice } from './phoneDevice';

/** Call below `EncryptedRealmProvider`. */
export function usePhoneDevice(): Device {
  const realm = useRealm();
  const [device] = useState(() => createPhoneDevice(realm));
  return device;
}
