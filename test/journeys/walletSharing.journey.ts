import sharp from 'sharp';

import { expect, test } from '../support/journey';
import { readPdfPages } from '../support/readPdfPages';
import { checkScreen } from '../support/screenChecks';
import { createUser } from '../support/testServer';
import { shareFinding, uploadPages } from '../support/walletFixtures';
import { decodeQrCode, openWallet, uploadLetter } from '../support/walletSteps';

const PAPER_SIZES = [{ format: 'A4' }, { format: 'Letter' }, { format: 'A4', landscape: true }];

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
    await app.checkScreen('share-links-empty');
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
    for (const paper of PAPER_SIZES) {
      const pdf = await page.pdf(paper);
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), JSON.stringify(paper)).toHaveLength(1);
    }
  });
});

test.describe('a letter of three pages', () => {
  const TITLES = ['Clinic letter', 'Clinic letter, page 2', 'Clinic letter, page 3'];
  let user;
  let findingIds;

  test.beforeEach(async ({ app: _app, server }) => {
    user = await createUser(server);
    findingIds = [];
    for (const title of TITLES) {
      findingIds.push((await uploadLetter(user, { title })).id);
    }
    await uploadLetter(user, { title: 'Blood test', date: '2026-12-14' });
  });

  function shareAllPages() {
    return shareFinding(user, findingIds[0], { additionalFindingIds: findingIds.slice(1) });
  }

  async function openSecondPage(app) {
    await app.signIn(user.email);
    await openWallet(app);
    await app.pressButton(/^Clinic letter, page 2/);
  }

  async function openLink(page, url) {
    await page.goto(url);
    await page.getByRole('button', { name: 'View finding' }).click();
    await expect(page.getByText(/^This link works until/)).toBeVisible();
    await page.waitForLoadState();
  }

  test('its other pages are offered unticked', async ({ app, page }) => {
    await openSecondPage(app);
    await app.pressButton('Share');
    await expect(app.getByRole('checkbox', /^Clinic letter/)).toHaveCount(2);
    await expect(page.getByRole('checkbox', { name: /^Clinic letter/, checked: true })).toHaveCount(0);
    await app.checkScreen('share-form-letter');
  });

  test("one link shows the ticked findings in the wallet's order", async ({ app, page }) => {
    await openSecondPage(app);
    await app.pressButton('Share');
    await app.getByRole('checkbox', /^Clinic letter\./).click();
    await app.pressButton('Add other findings');
    await app.getByRole('checkbox', /^Blood test/).click();
    await app.checkScreen('share-picker');
    await app.pressButton('Done');
    await app.fillField('Who is it for?', 'My GP');
    await app.checkScreen('share-form-pages');
    await app.pressButton('Create link to 3 pages');

    await openLink(page, await app.getByText(/^http.*\/s\//).innerText());
    await expect(page.getByRole('heading')).toHaveText([TITLES[0], TITLES[1], 'Blood test']);
  });

  test('no eleventh page can be ticked', async ({ app, page }) => {
    await uploadPages(user, 9, { date: '2026-11-02' });
    await openSecondPage(app);
    await app.pressButton('Share');
    await app.pressButton('Add other findings');
    const sheet = page.getByRole('dialog');
    for (let pageNumber = 1; pageNumber <= 9; pageNumber++) {
      await sheet.getByRole('checkbox', { name: new RegExp(`^Page ${pageNumber}`) }).click();
    }
    await expect(sheet.getByRole('checkbox', { name: /^Blood test/ })).toBeDisabled();
  });

  test('"New link" starts with the pages of the earlier link', async ({ app }) => {
    await shareAllPages();
    await openSecondPage(app);
    await app.getByRole('button', 'New link').scrollIntoViewIfNeeded();
    await app.checkScreen('share-history-pages');
    await app.pressButton('New link');
    await expect(app.getByRole('button', 'Create link to 3 pages')).toBeVisible();
  });

  test('each page downloads under its own file name', async ({ page }) => {
    await openLink(page, (await shareAllPages()).url);
    await checkScreen(page, 'share-pages');
    await page.setViewportSize({ width: 1280, height: 844 });
    await checkScreen(page, 'share-pages-desktop');

    for (const pageNumber of [1, 2, 3]) {
      const download = page.waitForEvent('download');
      await page.getByRole('link', { name: `Download ${pageNumber} of 3` }).click();
      expect((await download).suggestedFilename()).toBe(`finding-2027-01-04-${pageNumber}.jpg`);
    }
  });

  test('each page prints on one sheet', async ({ page }) => {
    await openLink(page, (await shareAllPages()).url);
    for (const paper of PAPER_SIZES) {
      expect(await readPdfPages(await page.pdf(paper)), JSON.stringify(paper)).toEqual(
        TITLES.map(title => expect.stringContaining(`${title} Dated`)),
      );
    }
  });
});
