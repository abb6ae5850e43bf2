import { createHmac, hkdfSync } from 'node:crypto';

import type { SecretKeys } from './settings';

const KEY_LENGTH_BYTES = 32;

/** Derives an independent key from `SECRET_KEY`. Stored data depends on `purpose`, so never rename one. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', purpose, KEY_LENGTH_BYTES));
}

/** Without `SECRET_KEY`, a database dump cannot be used to test guesses against the result. */
export function computeKeyedHash(secretKey: string, purpose: string, value: string): string {
  return createHmac('sha256', deriveKey(secretKey, purpose)).update(value).digest('base64url');
}

/** Tries the current key, then the previous ones, because a rotation cannot recompute a keyed hash. */
export async function findWithAnyKey<Row>(
  { secretKey, previousSecretKeys }: SecretKeys,
  findRow: (secretKey: string) => Promise<Row | undefined>,
): Promise<Row | undefined> {
  for (const key of [secretKey, ...previousSecretKeys]) {
    const row = await findRow(key);
    if (row) {
      return row;
    }
  }
  return undefined;
}
