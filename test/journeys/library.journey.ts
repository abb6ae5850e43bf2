import { expect, test } from '../support/journey';
import { waitUntilPlayedPast } from '../support/playbackSteps';

test.beforeEach(async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('More');
  await app.pressButton(/^Library/);
});

test('the topic and format filters combine', async ({ app }) => {
  await expect(app.getByRole('heading', 'Browse by topic')).toBeVisible();
  await app.checkScreen('library');
  await app.pressButton(/^Your body\./);
  await app.checkScreen('library-topic');
  await app.getByRole('checkbox', 'Watch').click();
  await expect(app.getByRole('button', /\d min (read|listen|video)/)).toHaveText([/Why lymphoedema happens/]);
});

test('a search without matches offers to clear itself', async ({ app }) => {
  await app.getByRole('searchbox').fill('xylophone');
  await expect(app.getByText('Nothing found')).toBeVisible();
  await app.checkScreen('library-no-matches');
  await app.pressButton('Clear search and filters');
  await expect(app.getByRole('heading', 'Browse by topic')).toBeVisible();
});

test('a favourite is listed under Favourites', async ({ app }) => {
  await app.getByRole('searchbox').fill('brain fog');
  await app.pressButton(/^Finding your way through brain fog/);
  await app.pressButton('Add to favourites');
  await app.pressButton('Back');
  await app.pressButton('Clear the search');
  await app.getByRole('checkbox', 'Favourites').click();
  await expect(app.getByRole('button', /\d min (read|listen|video)/)).toHaveText([/brain fog/]);
});

for (const [format, chipLabel, title] of [
  ['audio', 'Listen', /^The first days after diagnosis/],
  ['video', 'Watch', /^What breast cancer is/],
]) {
  test(`an item of the format ${format} plays`, async ({ app }) => {
    await app.getByRole('checkbox', chipLabel).click();
    await app.pressButton(title);
    await app.pressButton('Play');
    await app.pressButton('Forward 15 seconds');
    await waitUntilPlayedPast(app, 16);
    await expect(app.getByText('The voice is synthetic.')).toBeVisible();
    await app.checkScreen(`library-${format}`);
  });
}

test('a video that is not downloaded shows its transcript offline', async ({ app }) => {
  await app.getByRole('checkbox', 'Watch').click();
  await expect(app.getByRole('button', /^What breast cancer is/)).toBeVisible();
  await app.setOffline(true);
  await app.pressButton(/^What breast cancer is/);
  await expect(app.getByText('This recording needs a connection the first time.')).toBeVisible();
  await expect(app.getByRole('heading', 'Transcript')).toBeVisible();
  await app.checkScreen('library-video-offline');
});

test("an article's source opens in the web view", async ({ app }) => {
  await app.getByRole('checkbox', 'Read').click();
  await app
    .getByRole('button', /\d min read/)
    .first()
    .click();
  const sourceLink = app.getByRole('link').first();
  await sourceLink.scrollIntoViewIfNeeded();
  await app.checkScreen('library-sources');
  await sourceLink.click();
  await expect(app.getByText(/^https:\/\//)).toBeVisible();
});

test('More reading asks for a connection and opens the page once online', async ({ app }) => {
  await app.pressButton(/^Articles from other websites/);
  await expect(app.getByRole('link', /^More about DCIS/)).toBeVisible();
  await app.checkScreen('library-more-reading');
  await app.setOffline(true);
  await app.getByRole('link', /^More about DCIS/).click();
  await expect(app.getByRole('heading', 'Connection needed')).toBeVisible();
  await app.checkScreen('library-page-offline');

  await app.setOffline(false);
  await expect(app.getByText(/^https:\/\/www\.macmillan\.org\.uk\//)).toBeVisible();
  await app.checkScreen('library-page');
});

test('a web page that fails to load opens on a retry', async ({ app }) => {
  await app.setPreviewControls({ isWebPageFailing: true });
  await app.pressButton(/^Articles from other websites/);
  await app.getByRole('link', /^More about DCIS/).click();
  await expect(app.getByRole('heading', 'This page could not be opened')).toBeVisible();
  await app.checkScreen('library-page-failed');

  await app.setPreviewControls({ isWebPageFailing: false });
  await app.pressButton('Try again');
  await expect(app.getByText(/^https:\/\/www\.macmillan\.org\.uk\//)).toBeVisible();
});
