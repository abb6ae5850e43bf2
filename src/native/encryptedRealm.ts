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

async function createEmptyRealm(): Promise<Realm> {
  Realm.deleteFile(REALM_CONFIGURATION);
  const keyBytes = [...crypto.getRandomValues(new Uint8Array(KEY_LENGTH_BYTES))];
  // Deleting the entry also discards its Android keystore key, which may be the cause of the reset.
  await keychainSecrets.deleteSecret(KEY_SECRET);
  await keychainSecrets.setSecret(KEY_SECRET, JSON.stringify(keyBytes));
  return openRealm(keyBytes);
}

async function openOrCreateRealm(): Promise<Realm> {
  if (!Realm.exists(REALM_CONFIGURATION)) {
    return createEmptyRealm();
  }
  const keyJson = await keychainSecrets.getSecret(KEY_SECRET);
  return keyJson === undefined ? createEmptyRealm() : openRealm(JSON.parse(keyJson) as number[]);
}

let pendingRealm: Promise<Realm> | undefined;

/**
 * Android can remount the app while the keychain is awaited, and two concurrent attempts would each store a key
 * of their own. A later attempt is safe, because Realm returns its cached instance for an open path.
 */
function joinOrStartAttempt(startAttempt: () => Promise<Realm>): Promise<Realm> {
  pendingRealm ??= startAttempt().finally(() => {
    pendingRealm = undefined;
  });
  return pendingRealm;
}

/** Replaces the database, queued writes included, with an empty one under a new key. The app then shows sign-in. */
export function resetEncryptedRealm(): Promise<Realm> {
  return joinOrStartAttempt(createEmptyRealm);
}

/**
 * Starts empty when there is no database, or when its key is permanently lost, as after a restore to another
 * phone. Any other failure rejects and changes nothing, so that a retry still finds the queued writes.
 */
export function openEncryptedRealm(): Promise<Realm> {
  return joinOrStartAttempt(openOrCreateRealm);
}
