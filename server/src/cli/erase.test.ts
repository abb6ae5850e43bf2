import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { TEST_PASSWORD } from '../../../dev/server/testAccounts';
import { runScript, startServerProcess } from '../../../test/support/runScript';
import { createUser, startPostgresServer } from '../../../test/support/testServer';

const PINO_INFO_LEVEL = 30;

const server = await startPostgresServer();
afterAll(() => server.close());

function runErase(input: string, args: string[] = []) {
  return runScript('server/src/cli/erase.ts', args, { DATABASE_URL: server.databaseUrl }, input);
}

describe('the erase command', () => {
  it('erases a user, ignoring case, blank lines and Windows line endings', async () => {
    const { id } = await createUser(server);
    const { stdout } = await runErase(`\r\n ${id.toUpperCase()}\r\n`);
    expect(stdout).toBe(`${id} erased\n`);
    expect(await server.stores.users.findById(id)).toBeUndefined();
  });

  it('continues after an id that does not exist', async () => {
    const { id } = await createUser(server);
    const unknownId = randomUUID();
    expect(await runErase(`${unknownId}\n${id}`)).toMatchObject({
      exitCode: 0,
      stdout: `${unknownId} not found\n${id} erased\n`,
    });
  });

  it('erases nobody when a line is malformed', async () => {
    const { id, email } = await createUser(server);
    const result = await runErase(`${id}\n${email}\n`);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Line 2 is not a user id') });
    expect(await server.stores.users.findById(id)).toBeDefined();
  });

  it('refuses an id passed as an argument', async () => {
    expect(await runErase('', [randomUUID()])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage'),
    });
  });
});

describe("the production server's log", () => {
  it('holds the id of an erased user at info level', async () => {
    const user = await createUser(server);
    const { url, child, stopProcess } = await startServerProcess({ DATABASE_URL: server.databaseUrl });
    onTestFinished(() => stopProcess());
    const log = text(child.stdout);

    await fetch(`${url}/me/deletion`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.tokens.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ password: TEST_PASSWORD }),
    });
    await stopProcess();

    const line = (await log).split('\n').find(candidate => candidate.includes('erasedUserId'));
    expect(JSON.parse(line)).toMatchObject({ level: PINO_INFO_LEVEL, erasedUserId: user.id });
  });
});
