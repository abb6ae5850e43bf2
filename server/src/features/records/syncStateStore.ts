import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';
import type { User } from '../accounts/userStore';

/** What every sync reports, whether or not anything changed. */
export interface SyncState extends Pick<
  User,
  'id' | 'email' | 'createdAt' | 'profile' | 'profileTimestamps'
> {
  /** Null without a licence, as is `validUntil`. */
  activatedAt: Date | null;
  validUntil: Date | null;
  contentVersion: string;
  /** The latest revision of the user's records, or '0'. */
  recordRevision: string;
  walletRevision: string;
}

export interface SyncStateStore {
  find(userId: string): Promise<SyncState | undefined>;
}

export function createSyncStateStore(database: Database): SyncStateStore {
  return {
    async find(userId) {
      const { rows } = await executeSql<SyncState>(
        database,
        `select id, email, created_at, profile, profile_timestamps, activated_at, valid_until,
           (select version from content_version) as content_version,
           (select coalesce(max(revision), 0) from user_records where user_id = $1) as record_revision,
           (select coalesce(max(revision), 0) from findings where user_id = $1) as wallet_revision
         from users left join licences on licences.user_id = users.id
         where users.id = $1`,
        [userId],
      );
      return rows[0];
    },
  };
}
