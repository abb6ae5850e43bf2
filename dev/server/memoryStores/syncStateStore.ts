import maxBy from 'lodash/maxBy';

import type { SyncStateStore } from '../../../server/src/features/records/syncStateStore';
import { selectRows, type MemoryTables } from './memoryTables';

export const MEMORY_CONTENT_VERSION = 'in-memory';

function getLatestRevision(table: Map<string, { userId: string; revision: string }>, userId: string): string {
  const rows = selectRows(table, row => row.userId === userId);
  return maxBy(rows, row => Number(row.revision))?.revision ?? '0';
}

export function createMemorySyncStateStore(tables: MemoryTables): SyncStateStore {
  return {
    async find(userId) {
      const user = tables.users.get(userId);
      const licence = tables.licences.get(userId);
      return (
        user && {
          ...user,
          activatedAt: licence?.activatedAt ?? null,
          validUntil: licence?.validUntil ?? null,
          contentVersion: MEMORY_CONTENT_VERSION,
          recordRevision: getLatestRevision(tables.userRecords, userId),
          walletRevision: getLatestRevision(tables.findings, userId),
        }
      );
    },
  };
}
