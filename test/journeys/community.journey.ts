import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';
import { createUser } from '../support/testServer';

async function openCommunity(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton(/^Community/);
}

async function openGroup(app: AppDriver, title: string) {
  await openCommunity(app);
  await app.pressButton(new RegExp(`^${title}`));
}

async function publishPost(user, groupId: string, body: string) {
  return (await user.sendRequest('POST', `/community/groups/${groupId}/posts`, { body })).body;
}

test('Acceptance check 10: Report threshold', async ({ app, server }) => {
  const post = await publishPost(await createUser(server), 'radiotherapy', 'Buy my tea.');
  for (const reporter of [await createUser(server), await createUser(server)]) {
    await reporter.sendRequest('POST', `/posts/${post.id}/report`, { reason: 'spam' });
  }
  await app.signInAsNewUser();
  await openGroup(app, 'Radiotherapy');

  await app.pressButton(/^Report or block/);
  await app.getByRole('radio', /^Advertising/).click();
  await app.checkScreen('community-report');
  await app.pressButton('Send report');

  await expect(app.getByText('No posts here yet')).toBeVisible();
  await app.checkScreen('community-empty-group');
});

test('the group of the own therapy comes first', async ({ app }) => {
  await app.signInAsNewUser({ profile: { therapyPhase: 'antihormonal' } });
  await openCommunity(app);
  await expect(app.getByRole('button', /^(Newly diagnosed|Antihormonal therapy)/)).toContainText([
    'Antihormonal',
    'Newly',
  ]);
  await app.checkScreen('community');
});

test('the house rules come before the first post', async ({ app }) => {
  await app.signInAsNewUser();
  await openGroup(app, 'Younger people');
  await app.pressButton('Write a post');
  await expect(app.getByText('Nobody watches around the clock')).toBeVisible();
  await app.checkScreen('community-rules');
});

test('a draft survives a lost reply and is published once', async ({ app, server }) => {
  await app.signInAsNewUser();
  await openGroup(app, 'Food and movement');
  await app.pressButton('Write a post');
  await app.pressButton('I agree');
  await app.fillField(
    'What would you like to share?',
    'Cold melon was the only thing that tasted right today.',
  );
  server.failureSwitch.mode = 'dropReply';
  await app.pressButton('Post');
  await expect(app.getByText('We could not reach Sorrel.')).toBeVisible();
  await app.checkScreen('community-draft-failed');

  server.failureSwitch.mode = 'none';
  await app.pressButton('Post');
  await expect(app.getByRole('article')).toHaveText([/Cold melon/]);
});

test('a hug and a reply show on the post', async ({ app, server }) => {
  await publishPost(
    await createUser(server),
    'chemotherapy',
    'Second cycle on Thursday. What do you pack for the day?',
  );
  await app.signInAsNewUser();
  await openGroup(app, 'Chemotherapy');
  await app.pressButton('Give a hug');
  await app.pressButton('Reply');
  await app.pressButton('Write a reply');
  await app.pressButton('I agree');
  await app.fillField('Your reply', 'Warm socks and a long charging cable.');
  await app.pressButton('Send reply');
  await expect(app.getByRole('article')).toHaveCount(2);
  await app.checkScreen('community-post');
  await app.pressButton('Back');

  await expect(app.getByRole('article')).toHaveText([/Hugged · 1.*1 reply/]);
  await app.checkScreen('community-group');
});

test('a new reply is marked until the post is opened', async ({ app, server }) => {
  const post = await publishPost(await app.signInAsNewUser(), 'men', 'Anyone else here?');
  await (await createUser(server)).sendRequest('POST', `/posts/${post.id}/comments`, { body: 'Yes.' });
  await openCommunity(app);
  await app.pressButton('1 new reply');
  await expect(app.getByRole('article')).toContainText('1 new reply');
  await app.checkScreen('community-my-posts');

  await app.pressButton('1 reply');
  await expect(app.getByRole('article')).toHaveCount(2);
  await app.pressButton('Back');
  await expect(app.getByText('1 new reply')).toBeHidden();
});

test('replies stay new while their last page has not been loaded', async ({ app, server }) => {
  const user = await app.signInAsNewUser();
  const post = await publishPost(user, 'men', 'Anyone else here?');
  const replier = await createUser(server);
  for (let replyNumber = 1; replyNumber <= 21; replyNumber += 1) {
    await replier.sendRequest('POST', `/posts/${post.id}/comments`, { body: `Reply ${replyNumber}.` });
  }
  await openCommunity(app);
  await app.pressButton('21 new replies');
  await app.pressButton('21 replies');
  await expect(app.getByText('Reply 1.')).toBeVisible();
  await app.pressButton('Back');

  expect((await user.sendRequest('GET', `/posts/${post.id}`)).body.newCommentCount).toBe(21);
});

test('a blocked member can be unblocked', async ({ app, server }) => {
  await publishPost(await createUser(server), 'surgery', 'Home again.');
  await app.signInAsNewUser();
  await openGroup(app, 'Surgery');
  await app.pressButton(/^Report or block/);
  await app.pressButton(/^Block /);
  await expect(app.getByText('No posts here yet')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Blocked members');
  await expect(app.getByRole('switch')).toBeVisible();
  await app.checkScreen('community-blocked');

  await app.getByRole('switch').click();
  await expect(app.getByText('You have not blocked anyone')).toBeVisible();
  await app.checkScreen('community-blocked-empty');
});

test('a group says that it needs a connection', async ({ app }) => {
  await app.signInAsNewUser();
  await app.setOffline(true);
  await openGroup(app, 'Chemotherapy');
  await expect(app.getByRole('heading', 'Connection needed')).toBeVisible();
  await app.checkScreen('community-offline');
});

test('deleting a post succeeds on the retry after a lost reply', async ({ app, server }) => {
  await publishPost(await app.signInAsNewUser(), 'radiotherapy', 'I said too much here.');
  await openGroup(app, 'Radiotherapy');
  await app.pressButton('Delete my post');
  server.failureSwitch.mode = 'dropReply';
  await app.pressButton('Delete');
  await expect(app.getByText('We could not reach Sorrel.')).toBeVisible();

  server.failureSwitch.mode = 'none';
  await app.pressButton('Delete');
  await expect(app.getByText('No posts here yet')).toBeVisible();
});

test('a group offers a retry after a server error', async ({ app, server }) => {
  await app.signInAsNewUser();
  await openCommunity(app);
  await expect(app.getByRole('button', /^Chemotherapy/)).toBeVisible();
  server.failureSwitch.mode = 'serverError';
  await app.pressButton(/^Chemotherapy/);
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await app.checkScreen('community-error');
});

test('"My posts" is empty before the first post', async ({ app }) => {
  await app.signInAsNewUser();
  await openCommunity(app);
  await app.pressButton('My posts');
  await expect(app.getByText('You have not posted yet')).toBeVisible();
  await app.checkScreen('community-my-posts-empty');
});

test('a post without comments says so', async ({ app, server }) => {
  await publishPost(await createUser(server), 'surgery', 'Home again.');
  await app.signInAsNewUser();
  await openGroup(app, 'Surgery');
  await app.pressButton('Reply');
  await expect(app.getByText('No replies yet')).toBeVisible();
  await app.checkScreen('community-post-empty');
});

test('a post that was deleted after the list loaded says so', async ({ app, server }) => {
  const author = await createUser(server);
  const post = await publishPost(author, 'surgery', 'Home again.');
  await app.signInAsNewUser();
  await openGroup(app, 'Surgery');
  await expect(app.getByRole('article')).toBeVisible();
  await author.sendRequest('DELETE', `/posts/${post.id}`);
  await app.pressButton('Reply');
  await expect(app.getByText('This post is no longer here')).toBeVisible();
  await app.checkScreen('community-post-deleted');
});
