import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import axios from 'axios';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { buildGoal } from '../support/goalFixtures';
import { startServerProcess } from '../support/runScript';
import { createRequester, createUser, startPostgresServer } from '../support/testServer';
import { buildUpload } from '../support/walletFixtures';

const original = await startPostgresServer();
const restored = await startPostgresServer();
const workingDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-restore-'));
afterAll(() => Promise.all([original.close(), restored.close(), rm(workingDirectory, { recursive: true })]));

/** Runs the shell block below `heading` in the operator's manual. */
async function runDocumentedCommands(heading: string, databaseUrl: string) {
  const manual = await readFile('docs/operating.md', 'utf8');
  const [, commands] = new RegExp(`## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual);
  const script = commands.replace(/sorrel\.dump|server\.log/g, fileName =>
    path.join(workingDirectory, fileName),
  );
  await promisify(execFile)('bash', ['-eo', 'pipefail', '-c', script], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function deleteAccountAndSaveLog(user) {
  const server = await startServerProcess({ DATABASE_URL: original.databaseUrl });
  const log = text(server.child.stdout);
  const headers = { authorization: `Bearer ${user.tokens.accessToken}` };
  await axios.post(`${server.url}/me/deletion`, { password: TEST_PASSWORD }, { headers, proxy: false });
  await server.stopProcess();
  await writeFile(path.join(workingDirectory, 'server.log'), await log);
}

describe('the documented backup and restore', async () => {
  const [keptUser, erasedUser] = [await createUser(original), await createUser(original)];
  const finding = await buildUpload();
  let sharePath;

  beforeAll(async () => {
    await keptUser.sendRequest('PUT', '/goals', buildGoal());
    await keptUser.sendRequest('POST', '/findings', finding);
    const { body: share } = await keptUser.sendRequest('POST', '/shares', {
      findingId: finding.id,
      recipientLabel: 'GP',
      days: 7,
    });
    sharePath = new URL(share.url).pathname;

    await runDocumentedCommands('Back up', original.databaseUrl);
    await deleteAccountAndSaveLog(erasedUser);
    await sql`drop schema public cascade; create schema public`.execute(restored.database);
    await runDocumentedCommands('Restore', restored.databaseUrl);
  });

  it.each(['/sync', '/findings/:id'])('restores the reply of GET %s', async route => {
    const url = route.replace(':id', finding.id);
    const { body: tokens } = await createRequester(restored)('POST', '/auth/login', {
      email: keptUser.email,
      password: TEST_PASSWORD,
    });
    const { body: expectedBody } = await keptUser.sendRequest('GET', url);
    expect(await createRequester(restored, tokens.accessToken)('GET', url)).toMatchObject({
      status: 200,
      body: expectedBody,
    });
  });

  it('erases an account that was deleted after the backup', async () => {
    expect(await restored.stores.users.findById(erasedUser.id)).toBeUndefined();
  });

  it('leaves no share link working', async () => {
    expect((await createRequester(restored)('GET', sharePath)).body).toContain('Link no longer available.');
  });
});
