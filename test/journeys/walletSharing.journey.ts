import sharp from 'sharp';

import { expect, test } from '../support/journey';
import { checkScreen } from '../support/screenChecks';
import { createUser } from '../support/testServer';
import { shareFinding } from '../support/walletFixtures';
import { decodeQrCode, openWallet, uploadLetter } from '../support/walletSteps';

test.describe('the owner', () => {
  let user;

  test.beforeEach(async ({ app, server }) => {
    user = await createUser(server);
    await uploadLetter(user);
    await app.signIn(user.email);
    await openWallet(app);
    await app.pressButton(/^Blood test/);
  });

  async function createLink(app, lifetime = '1 day') {
    await app.pressButton('Share');
    await app.fillField('Who is it for?', 'My GP');
    await app.getByRole('radio', lifetime).click();
    await app.checkScreen('share-form');
    await app.pressButton('Create link');
    return app.getByText(/^http.*\/s\//).innerText();
  }

  test('Acceptance check 8: Revoke a share', async ({ app, page }) => {
    const url = await createLink(app);
    await app.checkScreen('share-link');
    await app.pressButton('Done');
    await app.getByText('Not opened').scrollIntoViewIfNeeded();
    await app.checkScreen('share-history');
    await app.pressButton('Revoke');
    await app.pressButton('Revoke link');
    await expect(app.getByText(/^Revoked$/)).toBeVisible();

    await page.goto(url);
    await expect(app.getByText('Link no longer available.')).toBeVisible();
    await app.checkScreen('share-page-unavailable');
  });

  test('Acceptance check 12: Offline sharing', async ({ app, page }) => {
    await app.setOffline(true);
    await app.pressButton('Share');
    await app.fillField('Who is it for?', 'My GP');
    await app.getByRole('button', 'Create link').click({ force: true });
    await expect(app.getByText('Connection needed')).toBeVisible();
    await app.checkScreen('share-offline');

    const syncResponse = page.waitForResponse(/\/sync/);
    await app.setOffline(false);
    await syncResponse;
    await expect(app.getByRole('button', 'Create link')).toBeEnabled();
    expect((await user.sendRequest('GET', '/shares')).body.items).toEqual([]);
  });

  test('the QR code decodes to the link, on screen and as a sent image', async ({ app, page }) => {
    const url = await createLink(app);
    expect(await decodeQrCode(await app.getByRole('img', 'QR code of the link').screenshot())).toBe(url);

    const download = page.waitForEvent('download');
    await app.pressButton('Send QR code');
    expect(await decodeQrCode(await (await download).path())).toBe(url);
  });

  test('a link can be revoked after the licence has expired', async ({ app }) => {
    await app.advanceClock({ days: 80 });
    await createLink(app, '30 days');
    await app.advanceClock({ days: 11 });
    await app.pressButton(/^Shared links/);
    await expect(app.getByRole('group', 'My GP')).toContainText('Blood test');
    await app.checkScreen('share-links');
    await app.pressButton('Revoke');
    await app.pressButton('Revoke link');
    await expect(app.getByText('No link is working now')).toBeVisible();
  });
});

test.describe('the recipient', () => {
  async function openSharedFinding(page, server, title) {
    const user = await createUser(server);
    const { url } = await shareFinding(user, (await uploadLetter(user, { title })).id);
    await page.goto(url);
    await checkScreen(page, 'share-page-landing');
    await page.getByRole('button', { name: 'View finding' }).click();
    await expect(page.getByRole('heading')).toHaveText(title);
  }

  test('downloads the photo', async ({ page, server }) => {
    await openSharedFinding(page, server, 'Blood test <b>before</b> cycle 2');
    await checkScreen(page, 'share-page');
    await page.setViewportSize({ width: 1280, height: 844 });
    await checkScreen(page, 'share-page-desktop');

    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download' }).click();
    expect(await sharp(await (await download).path()).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
  });

  test('prints one sheet, also with the longest title', async ({ page, server }) => {
    await openSharedFinding(page, server, 'W'.repeat(120));
    for (const paper of [{ format: 'A4' }, { format: 'Letter' }, { format: 'A4', landscape: true }]) {
      const pdf = await page.pdf(paper);
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), JSON.stringify(paper)).toHaveLength(1);
    }
  });
});
