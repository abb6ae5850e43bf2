import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from '../device/device';

// Android's message for an entry that was encrypted by another phone's keystore. The failure is permanent,
// but it has the same error code, E_INTERNAL_ERROR, as a transient one.
const WRONG_KEY_MESSAGE = 'Authentication tag verification failed';

/** `getSecret` reports a permanently unreadable entry as missing, and rejects on any other failure. */
export const keychainSecrets: SecretStore = {
  async getSecret(name) {
    try {
      const credentials = await getGenericPassword({ service: name });
      return credentials ? credentials.password : undefined;
    } catch (error) {
      if (error instanceof Error && error.message.includes(WRONG_KEY_MESSAGE)) {
        return undefined;
      }
      throw error;
    }
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      // Tokens can rotate during background audio, while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
