import { hash } from 'node:crypto';

import type { Stores } from '../../stores';
import type { ErasureStore } from './erasureStore';

/** Needs no key, because a user id has 122 random bits. */
function hashUserId(userId: string): string {
  return hash('sha256', userId, 'base64url');
}

/**
 * Deletes the user's row. In the same transaction, the foreign keys delete the user's private rows and
 * unlink their posts, comments and spent activation codes. False when `userId` does not exist. The erasure
 * is recorded then too, because a restored backup can predate an account that phones still hold.
 */
export function eraseUser(stores: Stores, userId: string): Promise<boolean> {
  return stores.runTransaction(`user:${userId}`, async ({ erasures, users }) => {
    await erasures.insertHash(hashUserId(userId));
    return users.deleteById(userId);
  });
}

/**
 * False for a live and an unknown `userId` alike. The result therefore never confirms that an account
 * exists, and a server that is connected to the wrong database makes no phone wipe its queued writes.
 */
export function isUserErased(erasures: ErasureStore, userId: string): Promise<boolean> {
  return erasures.hasHash(hashUserId(userId));
}
