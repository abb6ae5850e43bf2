import type { KeyRange, RecordChange } from '@sorrel/domain';

import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';

export interface StoredRecord extends RecordChange {
  /** A decimal integer that increases with each of the user's writes, in commit order. */
  revision: string;
}

export interface RecordStore {
  find(userId: string, collection: string, key: string): Promise<StoredRecord | undefined>;
  /** The values in key order, without deleted records. */
  listValues(userId: string, collection: string, range: KeyRange): Promise<unknown[]>;
  /** The records written after `revision`, in revision order. */
  listChanges(userId: string, revision: string, limit: number): Promise<StoredRecord[]>;
  /** Writes only if the record's revision is still `expectedRevision` (undefined for a new record). */
  compareAndSet(
    userId: string,
    change: RecordChange,
    expectedRevision: string | undefined,
    now: Date,
  ): Promise<boolean>;
}

export function createRecordStore(database: Database): RecordStore {
  return {
    async find(userId, collection, key) {
      const { rows } = await executeSql<StoredRecord>(
        database,
        'select collection, key, value, revision from user_records where user_id = $1 and collection = $2 and key = $3',
        [userId, collection, key],
      );
      return rows[0];
    },

    async listValues(userId, collection, { from = '', before = null }) {
      const { rows } = await executeSql<Pick<StoredRecord, 'value'>>(
        database,
        `select value from user_records
         where user_id = $1 and collection = $2 and key >= $3 and (key < $4 or $4 is null) and value is not null
         order by key`,
        [userId, collection, from, before],
      );
      return rows.map(row => row.value);
    },

    async listChanges(userId, revision, limit) {
      const { rows } = await executeSql<StoredRecord>(
        database,
        `select collection, key, value, revision from user_records
         where user_id = $1 and revision > $2 order by revision limit $3`,
        [userId, revision, limit],
      );
      return rows;
    },

    async compareAndSet(userId, { collection, key, value }, expectedRevision, now) {
      // The row lock on the user makes revision order equal commit order, so a cursor never skips a write.
      // The time as a lower bound keeps revisions ahead of every device's cursor after a backup is restored.
      const result = await executeSql(
        database,
        `with next as (
           update users set sync_revision = greatest(sync_revision + 1, $6) where id = $1 returning sync_revision
         )
         insert into user_records (user_id, collection, key, value, revision)
         select $1, $2, $3, $4, sync_revision from next
         on conflict (user_id, collection, key) do update set value = excluded.value, revision = excluded.revision
         where user_records.revision = $5`,
        [userId, collection, key, value, expectedRevision ?? null, now.getTime()],
      );
      return result.numAffectedRows === 1n;
    },
  };
}
