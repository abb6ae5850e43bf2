import type { UserStore } from './features/accounts/userStore';
import type { FeedStore } from './features/community/feedStore';
import type { MessageStore } from './features/community/messageStore';
import type { ModerationStore } from './features/community/moderationStore';
import type { ContentStore } from './features/content/contentStore';
import type { ErasureStore } from './features/deletion/erasureStore';
import type { ExportStore } from './features/export/exportStore';
import type { FindingStore } from './features/findings/findingStore';
import type { LicenceStore } from './features/licences/licenceStore';
import type { PasswordResetStore } from './features/passwordResets/passwordResetStore';
import type { AttemptStore } from './features/rateLimits/attemptStore';
import type { RecordStore } from './features/records/recordStore';
import type { SyncStateStore } from './features/records/syncStateStore';
import type { SessionStore } from './features/sessions/sessionStore';
import type { ShareStore } from './features/shares/shareStore';

/** Stores only keep and return rows. Every rule lives in the code that calls them. */
export interface FeatureStores {
  attempts: AttemptStore;
  content: ContentStore;
  erasures: ErasureStore;
  exportRows: ExportStore;
  findings: FindingStore;
  licences: LicenceStore;
  feeds: FeedStore;
  messages: MessageStore;
  moderation: ModerationStore;
  passwordResets: PasswordResetStore;
  records: RecordStore;
  sessions: SessionStore;
  shares: ShareStore;
  syncStates: SyncStateStore;
  users: UserStore;
}

export interface Stores extends FeatureStores {
  /**
   * Runs `work` in one transaction. Transactions with the same `lockKey` run one after another, across
   * processes. `work` must use only the stores passed to it, or it can deadlock the connection pool.
   */
  runTransaction<Result>(lockKey: string, work: (stores: FeatureStores) => Promise<Result>): Promise<Result>;
}
