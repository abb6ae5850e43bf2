import { sql, type RawBuilder } from 'kysely';
import mapKeys from 'lodash/mapKeys';
import snakeCase from 'lodash/snakeCase';
import uniq from 'lodash/uniq';

import type { Database } from '../../database/connection';
import { seedValidationRules } from '../staff/seedValidationRules';
import type { ContentRow, ContentTables } from './contentStore';

function joinColumns(columns: string[], qualifier = ''): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.ref(`${qualifier}${column}`)));
}

async function seedTable(database: Database, tableName: string, rows: ContentRow[]): Promise<void> {
  const table = sql.table(tableName);
  const records = rows.map(row => mapKeys({ ...row, retired: false }, (_value, name) => snakeCase(name)));
  const columns = uniq(records.flatMap(record => Object.keys(record)));

  await sql`
    insert into ${table} as stored (${joinColumns(columns)})
    select ${joinColumns(columns)} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)})
    on conflict (id) do update set (${joinColumns(columns)}) = (${joinColumns(columns, 'excluded.')})
    where stored.edited_at is null
  `.execute(database);
  await sql`
    update ${table} set retired = true where edited_at is null and id <> all(${rows.map(row => row.id)})
  `.execute(database);
}

/** Inserts, updates and retires rows to match `tables`. Rows that an editor added or changed are left alone. */
export function seedContent(database: Database, tables: Partial<ContentTables>): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`set local sorrel.seeding = 'on'`.execute(transaction);
    await seedValidationRules(transaction);
    for (const [tableName, rows] of Object.entries(tables)) {
      await seedTable(transaction, tableName, rows);
    }
  });
}
