import { isKeyInRange } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

import type { RecordStore } from '../../../server/src/features/records/recordStore';
import { selectRows, type MemoryTables } from './memoryTables';

export function createMemoryRecordStore({ userRecords }: MemoryTables): RecordStore {
  let lastRevision = 0;
  return {
    find: async (userId, collection, key) => userRecords.get(`${userId}/${collection}/${key}`),
    async listValues(userId, collection, range) {
      const rows = selectRows(userRecords, row => row.userId === userId && row.collection === collection);
      return sortBy(rows, row => row.key)
        .filter(row => row.value !== null && isKeyInRange(row.key, range))
        .map(row => row.value);
    },
    async listChanges(userId, revision, limit) {
      const rows = selectRows(
        userRecords,
        row => row.userId === userId && Number(row.revision) > Number(revision),
      );
      return sortBy(rows, row => Number(row.revision)).slice(0, limit);
    },
    async compareAndSet(userId, change, expectedRevision) {
      const primaryKey = `${userId}/${change.collection}/${change.key}`;
      if (userRecords.get(primaryKey)?.revision !== expectedRevision) {
        return false;
      }
      lastRevision += 1;
      userRecords.set(primaryKey, { ...change, userId, revision: String(lastRevision) });
      return true;
    },
  };
}
