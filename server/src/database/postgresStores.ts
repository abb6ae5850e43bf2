import { sql } from 'kysely';

import { createUserStore } from '../features/accounts/userStore';
import { createFeedStore } from '../features/community/feedStore';
import { createMessageStore } from '../features/community/messageStore';
import { createModerationStore } from '../features/community/moderationStore';
import { createContentStore } from '../features/content/contentStore';
import { createErasureStore } from '../features/deletion/erasureStore';
import { createExportStore } from '../features/export/exportStore';
import { createFindingStore } from '../features/findings/findingStore';
import { createLicenceStore } from '../features/licences/licenceStore';
import { createPasswordResetStore } from '../features/passwordResets/passwordResetStore';
import { createAttemptStore } from '../features/rateLimits/attemptStore';
import { createRecordStore } from '../features/records/recordStore';
import { createSyncStateStore } from '../features/records/syncStateStore';
import { createSessionStore } from '../features/sessions/sessionStore';
import { createShareStore } from '../features/shares/shareStore';
import type { FeatureStores, Stores } from '../stores';
import type { Database } from './connection';

function createFeatureStores(database: Database): FeatureStores {
  return {
    attempts: createAttemptStore(database),
    content: createContentStore(database),
    erasures: createErasureStore(database),
    exportRows: createExportStore(database),
    findings: createFindingStore(database),
    licences: createLicenceStore(database),
    feeds: createFeedStore(database),
    messages: createMessageStore(database),
    moderation: createModerationStore(database),
    passwordResets: createPasswordResetStore(database),
    records: createRecordStore(database),
    sessions: createSessionStore(database),
    shares: createShareStore(database),
    syncStates: createSyncStateStore(database),
    users: createUserStore(database),
  };
}

export function createPostgresStores(database: Database): Stores {
  return {
    ...createFeatureStores(database),
    runTransaction: (lockKey, work) =>
      database.transaction().execute(async transaction => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(transaction);
        return work(createFeatureStores(transaction));
      }),
  };
}
