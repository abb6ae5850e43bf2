import { expect, test } from '../support/journey';
import { createLetterPhoto, createNoiseImage } from '../support/letterPhoto';
import { createUser } from '../support/testServer';
import { createRotatedJpeg, readImageMetadata } from '../support/walletFixtures';
import { openWallet, pickPhoto, uploadLetter } from '../support/walletSteps';

async function listStoredTitles(user) {
  const { body } = await user.sendRequest('GET', '/findings');
  return body.items.map(finding => finding.title);
}

async function startAdding(app) {
  const user = await app.signInAsNewUser();
  await openWallet(app);
  await app.pressButton('Add a finding');
  return user;
}

test('Acceptance check 7: Save a finding', async ({ app, page }) => {
  const user = await app.signInAsNewUser();
  await openWallet(app);
  await expect(app.getByText('Your letters, all in one place')).toBeVisible();
  await app.checkScreen('wallet-empty');
  await app.pressButton('Add a finding');
  await app.checkScreen('wallet-photo');
  await pickPhoto(app, 'Take a photo', await createLetterPhoto());
  await app.fillField('Title', 'Blood results');
  await app.checkScreen('wallet-form');
  await app.pressButton('Save');
  await expect.poll(() => listStoredTitles(user)).toEqual(['Blood results']);

  await page.reload();
  await openWallet(app);
  const thumbnailUri = await app
    .getByRole('button', 'Blood results. 11 January 2027')
    .locator('img')
    .getAttribute('src');
  // The photo is stored sideways with orientation 6, so a portrait thumbnail is an upright one.
  expect(await readImageMetadata(thumbnailUri.split(',')[1])).toMatchObject({ width: 180, height: 240 });
});

test('two pages added offline wait, and upload when the connection returns', async ({ app }) => {
  const user = await startAdding(app);
  await app.setOffline(true);
  await pickPhoto(app, 'Take a photo', await createRotatedJpeg());
  await app.fillField('Title', ' Clinic letter ');
  await app.pressButton('Save and add the next page');
  await expect(app.getByText('Now page 2')).toBeVisible();
  await pickPhoto(app, 'Take a photo', await createRotatedJpeg());
  await app.pressButton('Save');
  await expect(app.getByText('Waiting to upload')).toHaveCount(2);
  await app.checkScreen('wallet-offline');

  await app.setOffline(false);
  await expect(app.getByText('Waiting to upload')).toHaveCount(0);
  expect(await listStoredTitles(user)).toEqual(['Clinic letter', 'Clinic letter, page 2']);
});

test('a denied camera shows the settings hint and leaves the gallery', async ({ app }) => {
  await startAdding(app);
  await app.setPreviewControls({ isCameraDenied: true });
  await app.pressButton('Take a photo');
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();
  await app.checkScreen('wallet-camera-denied');

  await pickPhoto(app, 'Choose from gallery', await createRotatedJpeg());
  await expect(app.getByRole('textbox', 'Title')).toBeVisible();
});

test('a photo that cannot be compressed legibly is refused', async ({ app }) => {
  await startAdding(app);
  await pickPhoto(app, 'Choose from gallery', await createNoiseImage(1600, 1600, 100).jpeg().toBuffer());
  await expect(app.getByText('Image too large')).toBeVisible();
});

test('leaving with an unsaved photo asks first', async ({ app }) => {
  await startAdding(app);
  await pickPhoto(app, 'Take a photo', await createRotatedJpeg());
  await expect(app.getByRole('textbox', 'Title')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByText('Leave without saving?')).toBeVisible();
});

test.describe('with three findings', () => {
  let user;

  test.beforeEach(async ({ app, server }) => {
    user = await createUser(server);
    await uploadLetter(user, {
      title: 'Pathology report',
      date: '2026-11-18',
      note: 'Ask about the margins',
    });
    await uploadLetter(user, { title: 'Blood test', date: '2027-01-04' });
    await uploadLetter(user, { title: 'Letter from the breast clinic to my GP', date: '2027-01-02' });
    await app.signIn(user.email);
    await openWallet(app);
    await expect(app.getByText('3 findings')).toBeVisible();
  });

  test('search matches a word of the note', async ({ app }) => {
    await app.checkScreen('wallet-list');
    await app.getByRole('searchbox', 'Search your findings').fill('MARGIN');
    await expect(app.getByRole('button', /\. \d+ \w+ 202\d$/)).toHaveText([/Pathology report/]);
  });

  test('the buttons zoom and move the photo', async ({ app }) => {
    await app.pressButton(/^Pathology report/);
    await app.pressButton('Enlarge the photo');
    const photo = app.page.getByLabel('Photo of the finding');
    await app.checkScreen('wallet-viewer');
    await app.pressButton('Zoom in');
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: -195, width: 780 });
    await app.pressButton('Show more to the left');
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 780 });
    await app.checkScreen('wallet-viewer-zoomed');
  });

  test('an edit shows in the list', async ({ app }) => {
    await app.pressButton(/^Pathology report/);
    await app.checkScreen('wallet-detail');
    await app.pressButton('Edit');
    await app.fillField('Title', 'Biopsy report');
    await app.checkScreen('wallet-edit');
    await app.pressButton('Save');
    await expect(app.getByRole('heading', 'Biopsy report')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getByRole('button', 'Biopsy report. 18 November 2026')).toBeVisible();
  });

  test('a confirmed deletion removes the finding', async ({ app }) => {
    await app.pressButton(/^Pathology report/);
    await app.pressButton('Delete finding');
    await app.checkScreen('wallet-delete');
    await app.pressButton('Delete');
    await expect(app.getByText('2 findings')).toBeVisible();
    await expect.poll(() => listStoredTitles(user)).not.toContain('Pathology report');
  });
});
