import { eraseUser } from '../../server/src/features/deletion/eraseUser';
import { expect, test } from '../support/journey';

function countStoredEntries(page, userId: string) {
  return page.evaluate(async prefix => {
    const getResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('localStore'));
    const keys = await getResult(database.transaction('entries').objectStore('entries').getAllKeys());
    return keys.filter(([table]) => table.startsWith(prefix)).length;
  }, userId);
}

test('a phone whose session has ended wipes a deleted account at launch', async ({ app, page, server }) => {
  const user = await app.signInAsNewUser();
  await app.setOffline(true);
  await page.reload();
  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
  await server.stores.sessions.deleteByUser(user.id);
  await app.setOffline(false);
  await expect(app.getByRole('button', 'Sign in')).toBeVisible();
  expect(await countStoredEntries(page, user.id)).toBeGreaterThan(0);

  await eraseUser(server.stores, user.id);
  await page.reload();

  await expect.poll(() => countStoredEntries(page, user.id)).toBe(0);
});
