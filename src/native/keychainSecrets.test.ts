import { describe, expect, it } from '@jest/globals';
import { setGenericPassword } from 'react-native-keychain';

import { keychainSecrets } from './keychainSecrets';

describe('keychainSecrets', () => {
  it('keeps secrets of different names apart', async () => {
    await keychainSecrets.setSecret('first', '1');
    await keychainSecrets.setSecret('second', '2');
    expect(await keychainSecrets.getSecret('first')).toBe('1');
  });

  it('returns undefined for a deleted secret', async () => {
    await keychainSecrets.setSecret('first', '1');
    await keychainSecrets.deleteSecret('first');
    expect(await keychainSecrets.getSecret('first')).toBeUndefined();
  });

  it('stores secrets that do not migrate to another phone', async () => {
    await keychainSecrets.setSecret('first', '1');
    const [, , options] = setGenericPassword.mock.lastCall;
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });
});
