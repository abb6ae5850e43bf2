import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import times from 'lodash/times';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { createUser, startPostgresServer } from '../support/testServer';
import { createConsole, MODERATOR_ROLE } from './staffConsole';

const server = await startPostgresServer({ community_groups: loadCommunityGroups() });
afterAll(() => server.close());
const moderator = createConsole(server.database, MODERATOR_ROLE);
const createUsers = count => Promise.all(times(count, () => createUser(server)));
const [reader, ...reporters] = await createUsers(4);
const FEED_PATH = '/community/groups/chemotherapy/posts';

describe.each(['post', 'comment'])('moderating a %s', kind => {
  let author, message, listPath;

  beforeEach(async () => {
    author = await createUser(server);
    const { body: parentPost } = await author.sendRequest('POST', FEED_PATH, { body: 'Hello' });
    listPath = kind === 'post' ? FEED_PATH : `/posts/${parentPost.id}/comments`;
    message = (await author.sendRequest('POST', listPath, { body: 'Buy my tea' })).body;
  });

  const reportMessage = users =>
    Promise.all(
      users.map(user => user.sendRequest('POST', `/${kind}s/${message.id}/report`, { reason: 'spam' })),
    );
  const callFunction = name => moderator.runSql(`select ${name}('${kind}', '${message.id}')`);
  const findRow = async view =>
    (await moderator.runSql(`select * from ${view} where id = '${message.id}'`)).rows[0];
  const isVisible = async () =>
    (await reader.sendRequest('GET', listPath)).body.items.some(({ id }) => id === message.id);

  it('queues it with its nickname and reasons from the first report', async () => {
    await reportMessage(reporters.slice(0, 1));
    expect(await findRow('moderation_queue')).toMatchObject({
      kind,
      nickname: author.profile.nickname,
      body: 'Buy my tea',
      hidden: false,
      reportCount: 1,
      reasons: ['spam'],
    });
  });

  it.each(['moderation_queue', 'community_messages'])(
    'shows no user id or e-mail address in %s',
    async view => {
      await reportMessage(reporters);
      const rowText = JSON.stringify(await findRow(view));
      const privateValues = [author, ...reporters].flatMap(user => [user.id, user.email]);
      expect(privateValues.filter(value => rowText.includes(value))).toEqual([]);
    },
  );

  it('hides it from other members', async () => {
    await callFunction('hide_message');
    expect(await isVisible()).toBe(false);
  });

  it('restores it after three reports', async () => {
    await reportMessage(reporters);
    await callFunction('restore_message');
    expect(await isVisible()).toBe(true);
  });

  it.each(['hide_message', 'restore_message'])('removes it from the queue with %s', async name => {
    await reportMessage(reporters);
    await callFunction(name);
    expect(await findRow('moderation_queue')).toBeUndefined();
  });

  it('does not count settled reports towards hiding it again', async () => {
    await reportMessage(reporters);
    await callFunction('restore_message');
    await reportMessage([...reporters, reader]);
    expect(await findRow('moderation_queue')).toMatchObject({ hidden: false, reportCount: 1 });
  });

  it('keeps it queued while hidden after the reporters delete their accounts', async () => {
    const formerMembers = await createUsers(3);
    await reportMessage(formerMembers);
    await sql`delete from users where id = any(${formerMembers.map(user => user.id)})`.execute(
      server.database,
    );
    expect(await findRow('moderation_queue')).toMatchObject({ hidden: true, reportCount: 0 });
  });
});

describe('hide_message', () => {
  it('rejects an unknown id', async () => {
    await expect(moderator.runSql(`select hide_message('post', '${randomUUID()}')`)).rejects.toThrow(
      'No post has the id',
    );
  });

  it('rejects an unknown kind', async () => {
    await expect(moderator.runSql(`select hide_message('reply', '${randomUUID()}')`)).rejects.toThrow(
      "kind must be 'post' or 'comment'",
    );
  });
});
