import { randomUUID } from 'node:crypto';

import times from 'lodash/times';
import { beforeEach, expect, it } from 'vitest';

import { describeApi } from '../../../../test/support/describeApi';
import { createUser } from '../../../../test/support/testServer';
import { loadCommunityGroups } from '../content/communityGroups/loadCommunityGroups';

const FEED_PATH = '/community/groups/chemotherapy/posts';

const listItems = async (user, path) => (await user.sendRequest('GET', path)).body.items;
const listFeedIds = async user => (await listItems(user, FEED_PATH)).map(({ id }) => id);

describeApi(
  'community',
  server => {
    let author;
    let reader;
    let post;
    const getPost = user => user.sendRequest('GET', `/posts/${post.id}`);
    const reportPost = user => user.sendRequest('POST', `/posts/${post.id}/report`, { reason: 'spam' });
    const addComment = async user =>
      (await user.sendRequest('POST', `/posts/${post.id}/comments`, { body: 'Same here' })).body;
    const createUsers = count => Promise.all(times(count, () => createUser(server)));

    beforeEach(async () => {
      [author, reader] = await createUsers(2);
      post = (await author.sendRequest('POST', FEED_PATH, { body: '  Hello  ' })).body;
    });

    it('trims a post', () => {
      expect(post.body).toBe('Hello');
    });

    it("shows the nickname and never the author's id", async () => {
      const { body } = await getPost(reader);
      expect(body).toMatchObject({ nickname: author.profile.nickname, mine: false });
      expect(JSON.stringify(body)).not.toContain(author.id);
    });

    it.each([
      ['blank text', ' \n\u200b', 400],
      ['2,000 emoji', '🌱'.repeat(2000), 201],
      ['2,001 letters', 'a'.repeat(2001), 400],
    ])('applies the length limits to %s', async (_description, body, expectedStatus) => {
      expect((await author.sendRequest('POST', FEED_PATH, { body })).status).toBe(expectedStatus);
    });

    it('refuses a post to an unknown group', async () => {
      expect(
        (await author.sendRequest('POST', '/community/groups/unknown/posts', { body: 'Hello' })).status,
      ).toBe(404);
    });

    it('publishes a retried draft once', async () => {
      const draft = { id: randomUUID(), body: 'Hello' };
      await reader.sendRequest('POST', FEED_PATH, draft);
      await reader.sendRequest('POST', FEED_PATH, draft);
      expect(await listItems(reader, '/community/my-posts')).toHaveLength(1);
    });

    it("refuses the id of another member's post", async () => {
      const { status } = await reader.sendRequest('POST', FEED_PATH, { id: post.id, body: 'Hello' });
      expect(status).toBe(400);
    });

    it('refuses the eleventh post in an hour', async () => {
      await Promise.all(times(9, () => author.sendRequest('POST', FEED_PATH, { body: 'Hello' })));
      expect((await author.sendRequest('POST', FEED_PATH, { body: 'Hello' })).status).toBe(429);
    });

    it('pages a feed, newest first, without gaps or repeats', async () => {
      const path = '/community/groups/men/posts';
      for (const body of times(25, String)) {
        server.clock.advanceBy({ hours: 1 });
        await author.sendRequest('POST', path, { body });
      }
      const { items, nextCursor } = (await reader.sendRequest('GET', path)).body;
      const olderItems = await listItems(reader, `${path}?cursor=${nextCursor}`);
      expect([...items, ...olderItems].map(({ body }) => body)).toEqual(times(25, String).reverse());
    });

    it('counts one hug for each user', async () => {
      await Promise.all(times(3, () => reader.sendRequest('PUT', `/posts/${post.id}/hug`)));
      expect((await getPost(reader)).body).toMatchObject({ hugs: 1, hugged: true });
    });

    it('takes a hug back', async () => {
      await reader.sendRequest('PUT', `/posts/${post.id}/hug`);
      await reader.sendRequest('DELETE', `/posts/${post.id}/hug`);
      expect((await getPost(reader)).body).toMatchObject({ hugs: 0, hugged: false });
    });

    it("marks only other members' comments as new", async () => {
      await Promise.all([addComment(reader), addComment(author)]);
      expect((await getPost(author)).body).toMatchObject({ commentCount: 2, newCommentCount: 1 });
    });

    it('clears the new comments only when the author reads them', async () => {
      await addComment(reader);
      const newCommentCounts = [];
      for (const user of [reader, author]) {
        await user.sendRequest('PUT', `/posts/${post.id}/read`);
        newCommentCounts.push((await getPost(author)).body.newCommentCount);
      }
      expect(newCommentCounts).toEqual([1, 0]);
    });

    it('deletes an own post', async () => {
      await author.sendRequest('DELETE', `/posts/${post.id}`);
      expect((await getPost(author)).status).toBe(404);
    });

    it("does not delete another member's post", async () => {
      await reader.sendRequest('DELETE', `/posts/${post.id}`);
      expect((await getPost(reader)).status).toBe(200);
    });

    it('hides nothing after three reports from one person', async () => {
      await Promise.all(times(3, () => reportPost(reader)));
      expect(await listFeedIds(reader)).toContain(post.id);
    });

    it('hides a post from the feed and by id after three simultaneous reports', async () => {
      await Promise.all((await createUsers(3)).map(reportPost));
      expect(await listFeedIds(reader)).not.toContain(post.id);
      expect((await getPost(reader)).status).toBe(404);
    });

    it('shows the author that a hidden post awaits review', async () => {
      await Promise.all((await createUsers(3)).map(reportPost));
      expect((await getPost(author)).body.hidden).toBe(true);
    });

    it('hides a comment after three reports', async () => {
      const comment = await addComment(reader);
      await Promise.all(
        (await createUsers(3)).map(user => user.sendRequest('POST', `/comments/${comment.id}/report`, {})),
      );
      expect(await listItems(author, `/posts/${post.id}/comments`)).toEqual([]);
    });

    it('refuses a report of an own post', async () => {
      expect((await reportPost(author)).body.code).toBe('own_message');
    });

    it("hides a blocked member's posts", async () => {
      await reader.sendRequest('POST', `/posts/${post.id}/block-author`);
      expect(await listFeedIds(reader)).not.toContain(post.id);
    });

    it("hides a blocked member's comments", async () => {
      await author.sendRequest('POST', `/comments/${(await addComment(reader)).id}/block-author`);
      expect((await getPost(author)).body.commentCount).toBe(0);
    });

    it("shows a member's posts again after unblocking", async () => {
      await reader.sendRequest('POST', `/posts/${post.id}/block-author`);
      const [block] = await listItems(reader, '/community/blocks');
      await reader.sendRequest('DELETE', `/community/blocks/${block.id}`);
      expect(await listFeedIds(reader)).toContain(post.id);
    });
  },
  { community_groups: loadCommunityGroups() },
);
