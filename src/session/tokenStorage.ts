import type { TokenPair } from '@sorrel/domain';

import type { Device } from '../device/device';

const TOKENS_SECRET = 'tokens';

// The iOS keychain survives an uninstall; the local store does not. This marker tells the two cases apart.
const SIGNED_IN_MARKER = { table: 'device', key: 'isSignedIn' };

export async function saveTokens({ secrets, localStore }: Device, tokens: TokenPair): Promise<void> {
  await secrets.setSecret(TOKENS_SECRET, JSON.stringify(tokens));
  await localStore.commitWrites([{ ...SIGNED_IN_MARKER, value: 'true' }]);
}

export async function deleteTokens({ secrets, localStore }: Device): Promise<void> {
  await localStore.commitWrites([{ ...SIGNED_IN_MARKER, value: undefined }]);
  await secrets.deleteSecret(TOKENS_SECRET);
}

/** Deletes tokens left by an earlier installation. Rejects when the keychain cannot be read. */
export async function loadTokens(device: Device): Promise<TokenPair | undefined> {
  const json = await device.secrets.getSecret(TOKENS_SECRET);
  if (json === undefined) {
    return undefined;
  }
  if (!(await device.localStore.getValue(SIGNED_IN_MARKER.table, SIGNED_IN_MARKER.key))) {
    await deleteTokens(device);
    return undefined;
  }
  return JSON.parse(json) as TokenPair;
}
