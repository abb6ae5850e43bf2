import type { Stores } from '../../stores';

/**
 * Deletes the user's row. In the same transaction, the foreign keys delete the user's private rows and
 * unlink their posts, comments and spent activation codes. False when `userId` does not exist.
 */
export function eraseUser(stores: Stores, userId: string): Promise<boolean> {
  return stores.runTransaction(`user:${userId}`, ({ users }) => users.deleteById(userId));
}
