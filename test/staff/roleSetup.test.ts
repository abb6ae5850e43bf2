import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { withMaintenanceDatabase } from '../../dev/server/databases';
import { withDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { seedContent } from '../../server/src/features/content/seedContent';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { createConsole, EDITOR_ROLE } from './staffConsole';

let database, url, drop, editorRole, moderatorRole, ownerRole;

// The real roles are shared with every other database of the cluster, so these tests create their own.
beforeEach(async () => {
  ({ database, url, drop } = await createTemporaryDatabase());
  const prefix = `sorrel_test_${randomBytes(8).toString('hex')}`;
  [editorRole, moderatorRole, ownerRole] = ['editor', 'moderator', 'owner'].map(name => `${prefix}_${name}`);
});

afterEach(async () => {
  await drop();
  await withMaintenanceDatabase(maintenance =>
    sql.raw(`drop role if exists ${editorRole}, ${moderatorRole}, ${ownerRole}`).execute(maintenance),
  );
});

function setUpRoles(connection) {
  return sql`call set_up_staff_roles(${editorRole}, ${moderatorRole})`.execute(connection);
}

async function countNoLoginRoles() {
  const { rows } =
    await sql`select from pg_roles where rolname in (${editorRole}, ${moderatorRole}) and not rolcanlogin`.execute(
      database,
    );
  return rows.length;
}

async function hasBlockedQuery() {
  const { rows } =
    await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
      database,
    );
  return rows.length > 0;
}

describe('set_up_staff_roles', () => {
  it('can be repeated', async () => {
    await setUpRoles(database);
    await setUpRoles(database);
    expect(await countNoLoginRoles()).toBe(2);
  });

  it('succeeds while another database creates the same roles', async () => {
    const other = await createTemporaryDatabase();
    try {
      const transaction = await other.database.startTransaction().execute();
      await setUpRoles(transaction);
      const blockedSetup = setUpRoles(database);
      await vi.waitUntil(hasBlockedQuery, { timeout: 30_000 });
      await transaction.commit().execute();
      await blockedSetup;
    } finally {
      await other.drop();
    }
    const { rows } =
      await sql`select has_table_privilege(${editorRole}, 'recipes', 'update') as can_update`.execute(
        database,
      );
    expect(rows).toEqual([{ canUpdate: true }]);
  });
});

describe('an owner without CREATEROLE', () => {
  let ownerUrl;

  beforeEach(async () => {
    await sql
      .raw(
        `
      create role ${ownerRole} nocreaterole role current_user;
      drop schema public cascade;
      create schema public authorization ${ownerRole};
    `,
      )
      .execute(database);
    ownerUrl = new URL(url);
    ownerUrl.searchParams.set('options', `--role=${ownerRole}`);
    await withDatabase(ownerUrl.href, migrateDatabase);
  });

  it('migrates, seeds and grants to roles that exist', async () => {
    const groups = loadCommunityGroups();
    await withDatabase(ownerUrl.href, connection => seedContent(connection, { community_groups: groups }));
    const { rows } = await createConsole(database, EDITOR_ROLE).runSql('select id from community_groups');
    expect(rows).toHaveLength(groups.length);
  });

  it('skips missing roles without an error', async () => {
    await withDatabase(ownerUrl.href, setUpRoles);
    expect(await countNoLoginRoles()).toBe(0);
  });
});
