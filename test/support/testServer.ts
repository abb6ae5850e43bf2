import { randomUUID } from 'node:crypto';

import type { Profile } from '@sorrel/domain';
import type { InjectOptions } from 'fastify';
import once from 'lodash/once';

import { startDevServer, type DevServer } from '../../dev/server/devServer';
import { createMemoryStores } from '../../dev/server/memoryStores/memoryStores';
import { RecordingMailer } from '../../dev/server/recordingMailer';
import { createTestAccount, TEST_PROFILE } from '../../dev/server/testAccounts';
import { createPostgresStores } from '../../server/src/database/postgresStores';
import { loadContentTables } from '../../server/src/features/content/contentSources';
import { seedContent } from '../../server/src/features/content/seedContent';
import { startSession } from '../../server/src/features/sessions/sessions';
import { createTemporaryDatabase } from './temporaryDatabase';

export const getShippedContent = once(loadContentTables);

/** The real server on a temporary PostgreSQL database. */
export async function startPostgresServer(content = {}) {
  const { url: databaseUrl, database, drop } = await createTemporaryDatabase();
  await seedContent(database, content);
  const mailer = new RecordingMailer();
  const server = await startDevServer({ stores: createPostgresStores(database), mailer });
  return { ...server, mailer, database, databaseUrl, close: () => server.close().then(drop) };
}

/** The stand-in backend: the same routes on in-memory stores. */
export async function startMemoryServer(content = {}) {
  const mailer = new RecordingMailer();
  return { ...(await startDevServer({ stores: createMemoryStores(content), mailer })), mailer };
}

/** Returns a function that sends one request to `server`, as the holder of `accessToken` if there is one. */
export function createRequester(server: DevServer, accessToken?: string) {
  return async function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
    headers = {},
  ) {
    const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const response = await server.api.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson =
      String(response.headers['content-type']).includes('json') && !response.headers['content-encoding'];
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  };
}

/** A signed-in user with a unique address and nickname. Pass `licenceDays: null` or `profile: null` to omit either. */
export async function createUser(server: DevServer, { licenceDays = 90, profile = {} } = {}) {
  const suffix = randomUUID().slice(0, 6);
  const email = `wren.${suffix}@example.com`;
  const fullProfile: Profile | null =
    profile && licenceDays ? { ...TEST_PROFILE, nickname: `Wren ${suffix}`, ...profile } : null;
  const id = await createTestAccount(server, { email, licenceDays, profile: fullProfile });
  const tokens = await startSession(server, id);

  /** Uses a new session each time, so it keeps working after the clock moves. */
  async function sendRequest(method: InjectOptions['method'], url: string, payload?: object, headers = {}) {
    const { accessToken } = await startSession(server, id);
    return createRequester(server, accessToken)(method, url, payload, headers);
  }
  return { id, email, profile: fullProfile, tokens, sendRequest };
}
