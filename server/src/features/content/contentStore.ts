import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export type ContentTable =
  | 'chat_topics'
  | 'community_groups'
  | 'courses'
  | 'exercises'
  | 'habits'
  | 'helplines'
  | 'ingredients'
  | 'library_items'
  | 'mind_sessions'
  | 'plans'
  | 'reading_links'
  | 'recipes'
  | 'workouts';

/** Editors change these rows, so everything but `id` is validated when it is read. */
export interface ContentRow {
  id: string;
}

export type ContentTables = Record<ContentTable, ContentRow[]>;

export interface ContentStore {
  getVersion(): Promise<string>;
  /** The rows that are not retired, in id order. */
  listRows(table: ContentTable): Promise<ContentRow[]>;
}

export function createContentStore(database: Database): ContentStore {
  const tables = database.withTables<{ contentVersion: { version: string } }>();
  return {
    async getVersion() {
      const { version } = await tables.selectFrom('contentVersion').select('version').executeTakeFirstOrThrow();
      return version;
    },
    async listRows(table) {
      const { rows } = await sql<ContentRow>`select * from ${sql.table(table)} where not retired order by id collate "C"`.execute(tables);
      return rows;
    },
  };
}
