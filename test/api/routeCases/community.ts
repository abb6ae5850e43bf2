import { randomUUID } from 'node:crypto';

import memoize from 'lodash/memoize';

import type { RouteCases } from '../routeCase';

const FEED_PATH = '/community/groups/chemotherapy/posts';
const draft = { body: 'Hello' };

// Memoised for each owner, because publishing is rate-limited.
const publishMessages = memoize(async owner => {
  const { body: post } = await owner.sendRequest('POST', FEED_PATH, draft);
  const { body: comment } = await owner.sendRequest('POST', `/posts/${post.id}/comments`, draft);
  return { posts: post.id, comments: comment.id };
});

function createMessageCase(route: string, payload?: object): RouteCases {
  const path = route.split(' ')[1];
  const kind = path.split('/')[1];
  const prepareRequest = async owner => ({
    url: path.replace('{id}', (await publishMessages(owner))[kind]),
    payload,
  });
  return { [route]: { access: 'activeLicence', prepareRequest } };
}

export const routeCases: RouteCases = {
  'GET /community/groups': { access: 'activeLicence' },
  'GET /community/groups/{id}/posts': { access: 'activeLicence', prepareRequest: () => ({ url: FEED_PATH }) },
  'POST /community/groups/{id}/posts': {
    access: 'activeLicence',
    prepareRequest: () => ({ url: FEED_PATH, payload: draft }),
  },
  'GET /community/my-posts': { access: 'activeLicence' },
  'GET /community/blocks': { access: 'activeLicence' },
  'DELETE /community/blocks/{id}': {
    access: 'activeLicence',
    prepareRequest: () => ({ url: `/community/blocks/${randomUUID()}` }),
  },
  ...createMessageCase('GET /posts/{id}'),
  ...createMessageCase('DELETE /posts/{id}'),
  ...createMessageCase('GET /posts/{id}/comments'),
  ...createMessageCase('POST /posts/{id}/comments', draft),
  ...createMessageCase('PUT /posts/{id}/read'),
  ...createMessageCase('PUT /posts/{id}/hug'),
  ...createMessageCase('DELETE /posts/{id}/hug'),
  ...createMessageCase('POST /posts/{id}/report', { reason: 'spam' }),
  ...createMessageCase('POST /posts/{id}/block-author'),
  ...createMessageCase('DELETE /comments/{id}'),
  ...createMessageCase('POST /comments/{id}/report', { reason: 'spam' }),
  ...createMessageCase('POST /comments/{id}/block-author'),
};
