import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { runScript, startServerProcess } from '../../test/support/runScript';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase';

const { url: DATABASE_URL, drop } = await createTemporaryDatabase();
afterAll(drop);

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      messages.push(await text(stream));
      acceptMessage();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, messages };
}

function postJson(url, body) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('the production server', () => {
  it('refuses to start and names each missing or invalid setting', async () => {
    const { exitCode, stderr } = await runScript('server/src/main.ts', [], {
      DATABASE_URL,
      SECRET_KEY: 'short',
    });
    expect(exitCode).toBe(1);
    expect(stderr.match(/[A-Z]+_[A-Z]+/g).sort()).toEqual([
      'MAIL_FROM',
      'PUBLIC_URL',
      'SECRET_KEY',
      'SMTP_URL',
    ]);
  });

  it('delivers a reset code by SMTP', async () => {
    const smtp = await startSmtpServer();
    const server = await startServerProcess({ DATABASE_URL, SMTP_URL: smtp.url });
    onTestFinished(() => server.stopProcess());
    await postJson(`${server.url}/auth/register`, {
      email: 'smtp@example.com',
      password: 'long enough',
      consent: true,
    });

    await postJson(`${server.url}/auth/reset`, { email: 'smtp@example.com' });

    await expect
      .poll(() => smtp.messages[0], { timeout: 30_000 })
      .toMatch(/To: smtp@example.com.*\r\n\d{8}\r\n/s);
  });

  it('logs neither bodies nor URL parameters', async () => {
    const server = await startServerProcess({ DATABASE_URL });
    const log = text(server.child.stdout);
    await postJson(`${server.url}/auth/login?token=secret`, {
      email: 'secret@example.com',
      password: 'secret password',
    });
    await server.stopProcess();

    expect(await log).toContain('/auth/login');
    expect(await log).not.toContain('secret');
  });
});
