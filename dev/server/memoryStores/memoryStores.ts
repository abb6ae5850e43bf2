import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';

import type { ContentTables } from '../../../server/src/features/content/contentStore';
import type { FeatureStores, Stores } from '../../../server/src/stores';
import {
  createMemoryAttemptStore,
  createMemoryErasureStore,
  createMemoryLicenceStore,
  createMemoryPasswordResetStore,
  createMemorySessionStore,
  createMemoryUserStore,
} from './accountStores';
import {
  createMemoryFeedStore,
  createMemoryMessageStore,
  createMemoryModerationStore,
} from './communityStores';
import { createMemoryExportStore } from './exportStore';
import { MemoryTables } from './memoryTables';
import { createMemoryRecordStore } from './recordStore';
import { createMemorySyncStateStore, MEMORY_CONTENT_VERSION } from './syncStateStore';
import { createMemoryFindingStore, createMemoryShareStore } from './walletStores';

/** The stores of the stand-in backend. Transactions run one at a time and do not roll back. */
export function createMemoryStores(content: Partial<ContentTables>): Stores {
  const tables = new MemoryTables();
  const mutex = new Mutex();
  const stores: FeatureStores = {
    attempts: createMemoryAttemptStore(tables),
    content: {
      getVersion: async () => MEMORY_CONTENT_VERSION,
      listRows: async table => sortBy(content[table], row => row.id),
    },
    erasures: createMemoryErasureStore(tables),
    exportRows: createMemoryExportStore(tables),
    findings: createMemoryFindingStore(tables),
    licences: createMemoryLicenceStore(tables),
    feeds: createMemoryFeedStore(tables),
    messages: createMemoryMessageStore(tables),
    moderation: createMemoryModerationStore(tables),
    passwordResets: createMemoryPasswordResetStore(tables),
    records: createMemoryRecordStore(tables),
    sessions: createMemorySessionStore(tables),
    shares: createMemoryShareStore(tables),
    syncStates: createMemorySyncStateStore(tables),
    users: createMemoryUserStore(tables),
  };
  return { ...stores, runTransaction: (_lockKey, work) => mutex.runExclusive(() => work(stores)) };
}
