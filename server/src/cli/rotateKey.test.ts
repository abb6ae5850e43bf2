import axios from 'axios';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { DEV_SECRET_KEY } from '../../../dev/server/devServer';
import { issueCode, TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { runScript, startServerProcess } from '../../../test/support/runScript';
import { createUser, startPostgresServer } from '../../../test/support/testServer';
import { shareFinding, uploadFinding } from '../../../test/support/walletFixtures';
import { ENCRYPTED_COLUMNS } from '../features/keyRotation/encryptedColumns';

const NEW_KEY = '1'.repeat(64);
const OTHER_KEY = '2'.repeat(64);

async function startServerWithFinding() {
  const server = await startPostgresServer();
  const user = await createUser(server);
  const { id } = await uploadFinding(user);
  const environment = {
    DATABASE_URL: server.databaseUrl,
    SECRET_KEY: NEW_KEY,
    PREVIOUS_SECRET_KEYS: `${OTHER_KEY},${DEV_SECRET_KEY}`,
  };
  const rotateKey = (overrides = {}) =>
    runScript('server/src/cli/rotateKey.ts', [], { ...environment, ...overrides });
  const finding = (await user.sendRequest('GET', `/findings/${id}`)).body;
  return { server, user, finding, environment, rotateKey };
}

describe('after a key rotation', async () => {
  const { server, user, finding, environment, rotateKey } = await startServerWithFinding();
  const share = await shareFinding(user, finding.id);
  const [redeemedCode, voidedCode] = [await issueCode(server), await issueCode(server)];
  await user.sendRequest('DELETE', `/findings/${(await uploadFinding(user)).id}`);
  const rotation = await rotateKey();
  const newServer = await startServerProcess(environment);
  afterAll(async () => {
    await newServer.stopProcess();
    await server.close();
  });
  const http = axios.create({ baseURL: newServer.url, proxy: false, validateStatus: null });
  const { data: tokens } = await http.post('/auth/login', { email: user.email, password: TEST_PASSWORD });
  const authorize = ({ accessToken }) => ({ headers: { authorization: `Bearer ${accessToken}` } });

  it('the command has succeeded', () => {
    expect(rotation).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('1 re-encrypted') });
  });

  it('a finding is unchanged', async () => {
    expect((await http.get(`/findings/${finding.id}`, authorize(tokens))).data).toEqual(finding);
  });

  it('a recipient label is unchanged', async () => {
    expect((await http.get('/shares', authorize(tokens))).data.items).toMatchObject([
      { recipientLabel: 'My GP' },
    ]);
  });

  it('a live link shows its image', async () => {
    expect((await http.post(share.path)).data).toContain(finding.imageData);
  });

  it('an unused code can be redeemed', async () => {
    expect((await http.post('/licence/activate', { code: redeemedCode }, authorize(tokens))).status).toBe(
      200,
    );
  });

  it('an unused code can be voided', async () => {
    const { stdout } = await runScript('server/src/cli/codes.ts', ['void', voidedCode], environment);
    expect(stdout).toBe('void\n');
  });

  it('an access token that was signed with the old key is refused', async () => {
    expect((await http.get('/me', authorize(user.tokens))).status).toBe(401);
  });

  it('an earlier refresh token gets session_ended, which keeps the queued writes', async () => {
    const { data } = await http.post('/auth/refresh', { refreshToken: user.tokens.refreshToken });
    expect(data.code).toBe('session_ended');
  });

  it('a second run finds the values current', async () => {
    expect(await rotateKey()).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('0 re-encrypted, 1 already current'),
    });
  });

  it('no binary column of the schema was left out', async () => {
    const { rows } = await sql`
      select table_name as table, column_name as name from information_schema.columns
      where table_schema = 'public' and data_type = 'bytea' order by 1, 2
    `.execute(server.database);
    expect(ENCRYPTED_COLUMNS).toMatchObject(rows);
  });
});

it.each([
  ['is empty', '', 'Nothing was changed'],
  ['holds the new key', NEW_KEY, 'Nothing was changed'],
  ['is malformed', 'abc', '64 hexadecimal digits'],
  ['lacks the old key', OTHER_KEY, '3 values match no key'],
])('fails and leaves a finding readable when PREVIOUS_SECRET_KEYS %s', async (_case, keys, message) => {
  const { server, user, finding, rotateKey } = await startServerWithFinding();
  onTestFinished(() => server.close());
  expect(await rotateKey({ PREVIOUS_SECRET_KEYS: keys })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
  expect((await user.sendRequest('GET', `/findings/${finding.id}`)).body).toEqual(finding);
});
