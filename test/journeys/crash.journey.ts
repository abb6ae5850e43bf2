import { expect, test } from '../support/journey';

test.beforeEach(async ({ app, page }) => {
  await app.signInAsNewUser();
  // React logs the error that the boundary catches.
  page.removeAllListeners('console');
  // A null post makes the Community screen throw while it renders.
  await page.route('**/community/my-posts*', async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [null], nextCursor: null } }),
  );
  await app.openTab('More');
  await app.pressButton(/^Community/);
  await expect(app.getByRole('heading', 'This page could not be shown')).toBeVisible();
});

test('a crashed screen leads back to the working app', async ({ app }) => {
  await app.checkScreen('crash');
  await app.pressButton('Back');
  await app.openTab('Today');

  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
});

test('a crashed screen recovers on retry once the cause is gone', async ({ app, page }) => {
  await page.unrouteAll();
  await app.pressButton('Try again');

  await expect(app.getByRole('heading', 'Community')).toBeVisible();
});
