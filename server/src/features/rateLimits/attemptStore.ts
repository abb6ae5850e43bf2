import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export interface Attempt {
  key: string;
  expiresAt: Date;
}

export interface AttemptStore {
  /** The attempts of `key` that expire after `now`, earliest expiry first. */
  listActive(key: string, now: Date): Promise<Attempt[]>;
  insert(attempt: Attempt): Promise<void>;
  deleteByKey(key: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export function createAttemptStore(database: Database): AttemptStore {
  const tables = database.withTables<{ attempts: Attempt }>();
  return {
    listActive: (key, now) =>
      tables
        .selectFrom('attempts')
        .selectAll()
        .where('key', '=', key)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt')
        .execute(),
    async insert(attempt) {
      await tables.insertInto('attempts').values(attempt).execute();
    },
    async deleteByKey(key) {
      await tables.deleteFrom('attempts').where('key', '=', key).execute();
    },
    async deleteExpired(now) {
      // `skip locked` keeps concurrent transactions from waiting on, or deadlocking over, the same rows.
      await sql`
        delete from attempts
        where ctid in (select ctid from attempts where expires_at <= ${now} for update skip locked)
      `.execute(tables);
    },
  };
}
