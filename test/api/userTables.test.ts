import { COLLECTIONS } from '@sorrel/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createUserWithData, downloadExport, OWN_DATA_CONTENT } from '../support/ownDataFixtures';
import { createRequester, startPostgresServer } from '../support/testServer';
import { findRowsContaining, listUserTables } from '../support/userTables';

const server = await startPostgresServer(OWN_DATA_CONTENT);
const { database } = server;
afterAll(() => server.close());

const userTables = await listUserTables(database);

const readDataFile = (name: string) => archive => archive.readJson(`data/${name}.json`);

/** Where the export holds each table's rows. A new table also needs a row in `createUserWithData`. */
const EXPORT_READERS = {
  activation_codes: readDataFile('redeemed-codes'),
  blocks: readDataFile('blocks'),
  comments: readDataFile('comments'),
  finding_images: archive => Object.keys(archive.files).filter(path => path.endsWith('.jpg')),
  findings: readDataFile('findings'),
  hugs: readDataFile('hugs'),
  licences: archive => [archive.readJson('data/account.json').licence.validUntil],
  password_resets: readDataFile('password-resets'),
  posts: readDataFile('posts'),
  reports: readDataFile('reports'),
  sessions: readDataFile('sessions'),
  shares: readDataFile('shares'),
  user_records: archive => COLLECTIONS.flatMap(({ name }) => archive.readJson(`data/${name}.json`)),
  users: archive => [archive.readJson('data/account.json')],
};

/** Uses the user's first session, because `user.sendRequest` adds a session row. */
function requestDeletion(user) {
  return createRequester(server, user.tokens.accessToken)('POST', '/me/deletion', {
    password: TEST_PASSWORD,
  });
}

async function createTemporaryTable(name: string, columns: string) {
  await sql`create table ${sql.table(name)} (${sql.raw(columns)})`.execute(database);
  onTestFinished(() => sql`drop table if exists ${sql.table(name)} cascade`.execute(database));
}

describe('listUserTables', () => {
  it('finds a new table that refers to a user through another table', async () => {
    await createTemporaryTable('attachments', 'post uuid references posts');
    expect(await listUserTables(database)).toContain('attachments');
  });

  it('finds a new table whose user id has no foreign key', async () => {
    await createTemporaryTable('notes', 'user_id uuid');
    expect(await listUserTables(database)).toContain('notes');
  });
});

describe('createUserWithData', () => {
  it('fills every table that refers to a user', async () => {
    const { user } = await createUserWithData(server);
    expect(Object.keys(await findRowsContaining(database, user.id)).sort()).toEqual(userTables);
  });
});

describe('the export', async () => {
  const { user } = await createUserWithData(server);
  const archive = await downloadExport(user);
  const rowsByTable = await findRowsContaining(database, user.id);

  it('covers every table that refers to a user', () => {
    expect(Object.keys(EXPORT_READERS)).toEqual(userTables);
  });

  it.each(userTables)('has one item for each own row of %s', table => {
    // Being blocked is the other member's private data.
    const ownRows = rowsByTable[table].filter(row => row.blocked_user_id !== user.id);
    expect(EXPORT_READERS[table](archive)).toHaveLength(ownRows.length);
  });
});

describe('the deletion', () => {
  it.each([
    ['id', user => user.id],
    ['e-mail address', user => user.email],
    ['nickname', user => user.profile.nickname],
  ])("leaves the user's %s in no table", async (_name, getIdentifier) => {
    const { user } = await createUserWithData(server);
    expect(await findRowsContaining(database, getIdentifier(user))).toHaveProperty('users');

    await requestDeletion(user);

    expect(await findRowsContaining(database, getIdentifier(user))).toEqual({});
  });

  it("changes none of an unrelated user's rows", async () => {
    const { user } = await createUserWithData(server);
    const { user: unrelatedUser } = await createUserWithData(server);
    const expectedRows = await findRowsContaining(database, unrelatedUser.id);

    await requestDeletion(user);

    expect(await findRowsContaining(database, unrelatedUser.id)).toEqual(expectedRows);
  });

  it('erases nothing when one table refuses', async () => {
    const { user } = await createUserWithData(server);
    await createTemporaryTable('holds', 'user_id uuid references users deferrable initially deferred');
    await sql`insert into holds values (${user.id})`.execute(database);
    const expectedRows = await findRowsContaining(database, user.id);

    const { status } = await requestDeletion(user);

    expect(status).toBe(500);
    expect(await findRowsContaining(database, user.id)).toEqual(expectedRows);
  });
});
