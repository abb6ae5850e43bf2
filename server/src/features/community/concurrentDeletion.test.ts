import { afterAll, expect, it, vi } from 'vitest';

import { createUser, startPostgresServer } from '../../../../test/support/testServer';
import { loadCommunityGroups } from '../content/communityGroups/loadCommunityGroups';

const server = await startPostgresServer({ community_groups: loadCommunityGroups() });
afterAll(() => server.close());

function deletePostAfterNextRead(postId) {
  const { feeds, messages } = server.stores;
  vi.spyOn(feeds, 'listPosts').mockImplementationOnce(async query => {
    const rows = await feeds.listPosts(query);
    await messages.deleteById('posts', postId);
    return rows;
  });
}

it.each([
  ['POST', 'comments', { body: 'Same here' }],
  ['PUT', 'hug', {}],
  ['POST', 'report', { reason: 'spam' }],
])(
  'answers %s /posts/:id/%s with 404 when the post is deleted during the request',
  async (method, path, body) => {
    const author = await createUser(server);
    const reader = await createUser(server);
    const post = (await author.sendRequest('POST', '/community/groups/men/posts', { body: 'Hello' })).body;
    deletePostAfterNextRead(post.id);

    expect((await reader.sendRequest(method, `/posts/${post.id}/${path}`, body)).status).toBe(404);
  },
);
