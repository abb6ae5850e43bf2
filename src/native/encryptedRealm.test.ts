import { beforeEach, describe, expect, it } from '@jest/globals';

import { getGenericPassword, keychainEntries, setGenericPassword } from '../../test/native/fakeKeychain';
import { realmFiles } from '../../test/native/fakeRealm';
import { openEncryptedRealm } from './encryptedRealm';
import { createRealmStore } from './realmStore';

const ANDROID_WRONG_KEY_ERROR = new Error('Decryption failed: Authentication tag verification failed.');

async function openStore() {
  return createRealmStore(await openEncryptedRealm());
}

async function readQueuedWrite() {
  return (await openStore()).getValue('outbox', '1');
}

describe('openEncryptedRealm', () => {
  beforeEach(async () => {
    realmFiles.clear();
    await (await openStore()).commitWrites([{ table: 'outbox', key: '1', value: 'queued' }]);
  });

  it('reopens the database with the stored key', async () => {
    expect(await readQueuedWrite()).toBe('queued');
  });

  it('starts empty when the key is missing', async () => {
    keychainEntries.clear();
    expect(await readQueuedWrite()).toBeUndefined();
  });

  it('starts empty when another keystore encrypted the key', async () => {
    getGenericPassword.mockRejectedValueOnce(ANDROID_WRONG_KEY_ERROR);
    expect(await readQueuedWrite()).toBeUndefined();
  });

  it('keeps queued writes through a transient keychain error', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
    await expect(openEncryptedRealm()).rejects.toThrow('Keystore is busy');
    expect(await readQueuedWrite()).toBe('queued');
  });

  it('replaces the key of an earlier installation', async () => {
    const earlierKey = keychainEntries.get('realmKey');
    realmFiles.clear();
    await openEncryptedRealm();
    expect(keychainEntries.get('realmKey')).not.toBe(earlierKey);
  });

  it('opens one database for two concurrent calls on the first launch', async () => {
    realmFiles.clear();
    const [firstRealm, secondRealm] = await Promise.all([openEncryptedRealm(), openEncryptedRealm()]);
    expect(secondRealm).toBe(firstRealm);
  });

  it('creates no database when the key cannot be stored', async () => {
    realmFiles.clear();
    setGenericPassword.mockResolvedValueOnce(false);
    await expect(openEncryptedRealm()).rejects.toThrow('did not store');
    expect(realmFiles.size).toBe(0);
  });
});
