import { sql } from 'kysely';

import type { Database } from '../../server/src/database/connection';

/** `users`, each table with a column named like a user id, and each table with a foreign key path to one of those. */
export async function listUserTables(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    with recursive user_tables (id) as (
      select pg_class.oid from pg_class join pg_attribute on attrelid = pg_class.oid
      where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace
        and (relname = 'users' or attname ~ '(user|owner|author|member)_id$')
      union
      select conrelid from pg_constraint join user_tables on confrelid = user_tables.id
    )
    select id::regclass::text as name from user_tables
  `.execute(database);
  return rows.map(({ name }) => name).sort();
}

/** The rows that contain `text` in any column, as JSON, by table. Tables without such a row are omitted. */
export async function findRowsContaining(
  database: Database,
  text: string,
): Promise<Record<string, object[]>> {
  const rowsByTable = {};
  const tables = await database.introspection.getTables();
  for (const { name } of tables.filter(table => !table.isView)) {
    const { rows } = await sql<{ content: object }>`
      select to_jsonb(candidate) as content from ${sql.table(name)} as candidate
      where strpos(candidate::text, ${text}) > 0 order by content
    `.execute(database);
    if (rows.length > 0) {
      rowsByTable[name] = rows.map(({ content }) => content);
    }
  }
  return rowsByTable;
}
