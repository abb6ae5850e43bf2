import type { Database } from '../../database/connection';

export interface ErasureStore {
  hasHash(idHash: string): Promise<boolean>;
  /** Idempotent. */
  insertHash(idHash: string): Promise<void>;
}

export function createErasureStore(database: Database): ErasureStore {
  const tables = database.withTables<{ erasures: { idHash: string } }>();
  return {
    async hasHash(idHash) {
      const rows = await tables.selectFrom('erasures').selectAll().where('idHash', '=', idHash).execute();
      return rows.length > 0;
    },
    async insertHash(idHash) {
      await tables
        .insertInto('erasures')
        .values({ idHash })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  };
}
