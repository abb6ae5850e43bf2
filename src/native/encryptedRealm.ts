import Realm, { type Configuration } from 'realm';

import { keychainSecrets } from './keychainSecrets';
import { ENTRY_SCHEMA } from './realmStore';

const KEY_SECRET = 'realmKey';
const KEY_LENGTH_BYTES = 64;

const REALM_CONFIGURATION: Configuration = {
  path: 'sorrel.realm',
  schema: [ENTRY_SCHEMA],
  excludeFromIcloudBackup: true,
};

function openRealm(keyBytes: number[]): Realm {
  return new Realm({ ...REALM_CONFIGURATION, encryptionKey: Uint8Array.from(keyBytes) });
}

/** Replaces the database, queued writes included, with an empty one under a new key. The app then shows sign-in. */
export async function resetEncryptedRealm(): Promise<Realm> {
  Realm.deleteFile(REALM_CONFIGURATION);
  const keyBytes = [...crypto.getRandomValues(new Uint8Array(KEY_LENGTH_BYTES))];
  // Deleting the entry also discards its Android keystore key, which may be the cause of the reset.
  await keychainSecrets.deleteSecret(KEY_SECRET);
  await keychainSecrets.setSecret(KEY_SECRET, JSON.stringify(keyBytes));
  return openRealm(keyBytes);
}

/**
 * Starts empty when there is no database, or when its key is permanently lost, as after a restore to another
 * phone. Any other failure rejects and changes nothing, so that a retry still finds the queued writes.
 */
export async function openEncryptedRealm(): Promise<Realm> {
  if (!Realm.exists(REALM_CONFIGURATION)) {
    return resetEncryptedRealm();
  }
  const keyJson = await keychainSecrets.getSecret(KEY_SECRET);
  return keyJson === undefined ? resetEncryptedRealm() : openRealm(JSON.parse(keyJson) as number[]);
}
