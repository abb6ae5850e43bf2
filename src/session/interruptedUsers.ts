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

export async function listInterruptedUserIds(store: LocalStore): Promise<string[]> {
  const entries = await store.listEntries(INTERRUPTED_USERS_TABLE, {});
  return entries.map(({ key }) => key);
}

export async function wipeInterruptedUser(store: LocalStore, userId: string): Promise<void> {
  await new UserTables(store, userId).deleteAll();
  await deleteInterruptedUser(store, userId);
}

/** Deletes what other users' interrupted sessions left, unless it includes writes that the server lacks. */
export async function deleteOtherUsersData(store: LocalStore, currentUserId: string): Promise<void> {
  await deleteInterruptedUser(store, currentUserId);
  for (const userId of await listInterruptedUserIds(store)) {
    if (!(await hasQueuedWrites(new UserTables(store, userId)))) {
      await wipeInterruptedUser(store, userId);
    }
  }
}
