import { test as baseTest, expect } from '@playwright/test';

import { eraseUser } from '../../server/src/features/deletion/eraseUser';
import { AppDriver } from './appDriver';
import { startPreviewServer } from './previewServer';
import { getShippedContent, startPostgresServer } from './testServer';

/** A Monday morning in the browser's time zone. Every journey starts here, whatever the real time is. */
export const START_TIME = new Date('2027-01-11T09:00:00Z');

interface WorkerFixtures {
  server: Awaited<ReturnType<typeof startPostgresServer>>;
  previewUrl: string;
}

/** A worker's journeys share one database, in which nicknames and e-mail addresses are unique. */
async function deleteUserData({ database, stores }: WorkerFixtures['server']) {
  for (const { id } of await database.selectFrom('users').select('id').execute()) {
    await eraseUser(stores, id);
  }
  await database.deleteFrom('posts').execute();
}

/** A browser test against the real server and PostgreSQL. It fails on any console error. */
export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startPostgresServer(getShippedContent());
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, server, previewUrl }, provide) {
    // Retried, because it can deadlock with a write of the previous journey that is still running.
    await expect(() => deleteUserData(server)).toPass();
    server.clock.setTime(START_TIME);
    server.failureSwitch.mode = 'none';
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      // The browser itself logs each refused request; the app's handling of those is what journeys test.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text());
      }
    });
    await provide(new AppDriver(page, server, previewUrl));
    expect(errors, 'Console errors').toEqual([]);
  },
});

export { expect };
