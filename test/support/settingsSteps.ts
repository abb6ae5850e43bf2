import { readFile } from 'node:fs/promises';

import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import type { AppDriver } from './appDriver';
import { readArchive } from './ownDataFixtures';

export async function openSettings(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton(/^Settings/);
}

/** Starts on the export screen. Returns the archive that the share sheet received. */
export async function createExport(app: AppDriver) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Create my export'),
  ]);
  return readArchive(await readFile(await download.path()));
}

/** Starts on the screen that asks for the password. */
export async function confirmDeletion(app: AppDriver, password = TEST_PASSWORD) {
  await app.fillField('Password', password);
  await app.pressButton('Delete my data');
  await app.pressButton('Yes, delete for good');
}
