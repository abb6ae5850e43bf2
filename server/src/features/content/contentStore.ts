import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';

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
  return {
    async getVersion() {
      const { rows } = await executeSql<{ version: string }>(database, 'select version from content_version');
      return rows[0]!.version;
    },
    async listRows(table) {
      const { rows } = await sql<ContentRow>`select * from ${sql.table(table)} where not retired order by id collate "C"`.execute(database);
      return rows;
    },
  };
}
