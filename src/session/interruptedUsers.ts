import type { LocalStore } from '../device/localStore';
import { hasQueuedWrites } from '../storage/outbox';
import { UserTables } from '../storage/userTables';

const INTERRUPTED_USERS_TABLE = 'interruptedUsers';

export function saveInterruptedUser(store: LocalStore, userId: string): Promise<void> {
  return store.commitWrites([{ table: INTERRUPTED_USERS_TABLE, key: userId, value: 'true' }]);
}

function deleteInterruptedUser(store: LocalStore, userId: string): Promise<void> {
  return store.commitWrites([{ table: INTERRUPTED_USERS_TABLE, key: userId, value: undefined }]);
}

/** Deletes what other users' interrupted sessions left, unless it includes writes that the server lacks. */
export async function deleteOtherUsersData(store: LocalStore, currentUserId: string): Promise<void> {
  await deleteInterruptedUser(store, currentUserId);
  for (const { key: userId } of await store.listEntries(INTERRUPTED_USERS_TABLE, {})) {
    const tables = new UserTables(store, userId);
    if (!(await hasQueuedWrites(tables))) {
      await tables.deleteAll();
      await deleteInterruptedUser(store, userId);
    }
  }
}
