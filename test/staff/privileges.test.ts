import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { ROW_SCHEMAS } from '../../server/src/features/staff/contentFields';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { createConsole, EDITOR_ROLE, MODERATOR_ROLE } from './staffConsole';

const { database, drop } = await createTemporaryDatabase();
afterAll(drop);

async function listNames(query) {
  return (await query.execute(database)).rows.map(row => row.name).sort();
}

const CONTENT_TABLES = Object.keys(ROW_SCHEMAS).sort();
const EDITOR_RELATIONS = [
  ...CONTENT_TABLES,
  'broken_references',
  'chat_word_groups',
  'content_fields',
  'content_pools',
  'content_references',
  'content_rows',
  'thin_pools',
];
const MODERATOR_RELATIONS = ['community_messages', 'moderation_queue'];
const SELECT_RELATIONS = sql`select table_name as name from information_schema.tables where table_schema = 'public'`;
const allRelations = await listNames(SELECT_RELATIONS);

it('finds the private tables in the schema', () => {
  expect(allRelations).toEqual(expect.arrayContaining(['users', 'user_records', 'findings', 'reports']));
});

describe.each([
  { role: EDITOR_ROLE, readable: EDITOR_RELATIONS, writable: CONTENT_TABLES, definerFunctions: [] },
  {
    role: MODERATOR_ROLE,
    readable: MODERATOR_RELATIONS,
    writable: [],
    definerFunctions: ['hide_message', 'restore_message'],
  },
])('$role', ({ role, readable, writable, definerFunctions }) => {
  const staff = createConsole(database, role);

  // A select without columns succeeds with a privilege on any one column.
  it.each(allRelations.filter(name => !readable.includes(name)))(
    'cannot read any column of %s',
    async name => {
      await expect(staff.runSql(`select from ${name}`)).rejects.toThrow('permission denied');
    },
  );

  it.each(readable)('can read %s', async name => {
    await expect(staff.runSql(`select * from ${name}`)).resolves.toMatchObject({ rows: [] });
  });

  it('can write only to its own tables', async () => {
    expect(
      await listNames(
        sql`${SELECT_RELATIONS} and has_any_column_privilege(${role}, format('%I.%I', table_schema, table_name), 'insert, update')`,
      ),
    ).toEqual(writable);
  });

  it('can delete from no table', async () => {
    expect(
      await listNames(
        sql`${SELECT_RELATIONS} and has_table_privilege(${role}, format('%I.%I', table_schema, table_name), 'delete, truncate')`,
      ),
    ).toEqual([]);
  });

  it('can execute only its own security definer functions', async () => {
    expect(
      await listNames(
        sql`select proname as name from pg_proc where prosecdef and has_function_privilege(${role}, oid, 'execute')`,
      ),
    ).toEqual(definerFunctions);
  });

  it('sees a comment on every table, view and column', async () => {
    const uncommented = await listNames(sql`
      select relation::text as name from unnest(${readable}::regclass[]) relation where obj_description(relation, 'pg_class') is null
      union all
      select attrelid::regclass || '.' || attname from pg_attribute
      where attrelid = any(${readable}::regclass[]) and attnum > 0 and not attisdropped and col_description(attrelid, attnum) is null
    `);
    expect(uncommented).toEqual([]);
  });
});
