import axios from 'axios';
import { sql } from 'kysely';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { afterAll, describe, expect, it } from 'vitest';

import { issueCode } from '../../dev/server/testAccounts';
import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { startServerProcess } from '../support/runScript';
import { createUser, startPostgresServer } from '../support/testServer';

const POLL_OPTIONS = { timeout: 30_000 };

// Creates the users and codes. The requests under test go to the production processes.
const observer = await startPostgresServer({ community_groups: loadCommunityGroups() });
const startServer = () => startServerProcess({ DATABASE_URL: observer.databaseUrl });
const servers = await Promise.all(times(2, startServer));
afterAll(async () => {
  await Promise.all(servers.map(server => server.stopProcess()));
  await observer.close();
});

function createClient(server, user) {
  const headers = { authorization: `Bearer ${user.tokens.accessToken}` };
  return axios.create({ baseURL: server.url, headers, proxy: false, validateStatus: null });
}

/** One client for each of `users`, alternating between the two processes. */
const createClients = users => users.map((user, index) => createClient(servers[index % 2], user));
const createUsers = (count, options) => Promise.all(times(count, () => createUser(observer, options)));

describe('two server processes on one database', () => {
  it('give a code to exactly one account', async () => {
    const code = await issueCode(observer);
    const clients = createClients(await createUsers(10, { licenceDays: null }));
    const responses = await Promise.all(clients.map(client => client.post('/licence/activate', { code })));
    expect(countBy(responses, 'status')).toEqual({ 200: 1, 409: 9 });
  });

  it('share the activation block', async () => {
    const user = await createUser(observer, { licenceDays: null });
    const clients = createClients(times(10, () => user));
    const responses = await Promise.all(
      clients.map(client => client.post('/licence/activate', { code: 'unknown' })),
    );
    expect(countBy(responses, 'status')).toEqual({ 400: 4, 429: 6 });
  });

  it('add up the reports of a post', async () => {
    const [author, ...reporters] = createClients(await createUsers(4));
    const { data: post } = await author.post('/community/groups/men/posts', { body: 'Hello' });
    await Promise.all(reporters.map(reporter => reporter.post(`/posts/${post.id}/report`, {})));
    expect((await author.get(`/posts/${post.id}`)).data.hidden).toBe(true);
  });

  it("both serve an editor's change without a restart", async () => {
    const clients = createClients(await createUsers(2));
    const fetchFirstTitles = () =>
      Promise.all(
        clients.map(async client => (await client.get('/content/community-groups')).data.items[0].title),
      );
    await fetchFirstTitles();
    await sql`update community_groups set title = 'Edited'`.execute(observer.database);
    expect(await fetchFirstTitles()).toEqual(['Edited', 'Edited']);
  });
});

describe('shutdown', () => {
  async function countWaitingQueries() {
    const { rows } =
      await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
        observer.database,
      );
    return rows.length;
  }

  it('answers a request in flight and then exits with status 0', async () => {
    const server = await startServer();
    const client = createClient(server, await createUser(observer));

    // The table lock holds the request until the server has stopped accepting new ones.
    const { response, exit } = await observer.database.transaction().execute(async transaction => {
      await sql`lock table users`.execute(transaction);
      const pendingResponse = client.get('/me');
      await expect.poll(countWaitingQueries, POLL_OPTIONS).toBeGreaterThan(0);
      const pendingExit = server.stopProcess();
      const isServing = () =>
        client.get('/health').then(
          ({ status }) => status === 200,
          () => false,
        );
      await expect.poll(isServing, POLL_OPTIONS).toBe(false);
      return { response: pendingResponse, exit: pendingExit };
    });

    expect((await response).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});
