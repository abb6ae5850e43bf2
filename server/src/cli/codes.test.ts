import { afterAll, describe, expect, it } from 'vitest';

import { issueCode } from '../../../dev/server/testAccounts';
import { runScript } from '../../../test/support/runScript';
import { createUser, startPostgresServer } from '../../../test/support/testServer';

const server = await startPostgresServer();
afterAll(() => server.close());

function runCodes(...args) {
  return runScript('server/src/cli/codes.ts', args, {
    DATABASE_URL: server.databaseUrl,
    SECRET_KEY: server.settings.secretKey,
  });
}

async function activateCode(code) {
  const user = await createUser(server, { licenceDays: null });
  return user.sendRequest('POST', '/licence/activate', { code });
}

describe('the codes command', () => {
  it('prints one code a line', async () => {
    expect((await runCodes('issue', '--count', '3')).stdout).toMatch(/^([A-Z2-7]{16}\n){3}$/);
  });

  it('issues a code that activates', async () => {
    const { stdout } = await runCodes('issue', '--count', '1', '--days', '30');
    expect((await activateCode(stdout)).body.status).toBe('active');
  });

  it('reports the status of a code typed in groups', async () => {
    const groups = (await issueCode(server, 30)).toLowerCase().match(/.{4}/g);
    expect((await runCodes('status', ...groups)).stdout).toMatch(/^unused \(30 days/);
  });

  it('voids an unused code', async () => {
    const code = await issueCode(server);
    await runCodes('void', code);
    expect((await activateCode(code)).body.code).toBe('code_invalid');
  });

  it('refuses to void a used code', async () => {
    const code = await issueCode(server);
    await activateCode(code);
    expect(await runCodes('void', code)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('already used'),
    });
  });

  it('names an invalid option', async () => {
    expect(await runCodes('issue', '--count', 'many')).toMatchObject({
      exitCode: 1,
      stderr: '--count must be a whole number\n',
    });
  });
});
