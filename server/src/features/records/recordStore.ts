import type { KeyRange, RecordChange } from '@sorrel/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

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
  const records = database
    .withTables<{ userRecords: StoredRecord & { userId: string } }>()
    .selectFrom('userRecords');
  const storedRecords = records.select(['collection', 'key', 'value', 'revision']);
  return {
    find: (userId, collection, key) =>
      storedRecords
        .where('userId', '=', userId)
        .where('collection', '=', collection)
        .where('key', '=', key)
        .executeTakeFirst(),

    async listValues(userId, collection, { from = '', before }) {
      const query = records
        .select('value')
        .where('userId', '=', userId)
        .where('collection', '=', collection)
        .where('key', '>=', from)
        .where('value', 'is not', null)
        .orderBy('key');
      const rows = await (before === undefined ? query : query.where('key', '<', before)).execute();
      return rows.map(row => row.value);
    },

    listChanges: (userId, revision, limit) =>
      storedRecords
        .where('userId', '=', userId)
        .where('revision', '>', revision)
        .orderBy('revision')
        .limit(limit)
        .execute(),

    async compareAndSet(userId, { collection, key, value }, expectedRevision, now) {
      // The row lock on the user makes revision order equal commit order, so a cursor never skips a write.
      // The time as a lower bound keeps revisions ahead of every device's cursor after a backup is restored.
      const result = await sql`
        with next as (
          update users set sync_revision = greatest(sync_revision + 1, ${now.getTime()})
          where id = ${userId} returning sync_revision
        )
        insert into user_records (user_id, collection, key, value, revision)
        select ${userId}, ${collection}, ${key}, ${value}, sync_revision from next
        on conflict (user_id, collection, key) do update set value = excluded.value, revision = excluded.revision
        where user_records.revision = ${expectedRevision ?? null}
      `.execute(database);
      return result.numAffectedRows === 1n;
    },
  };
}
