import {
  communityGroupSchema,
  createContentIdField,
  createDraftSchema,
  messageSchema,
  postSchema,
} from '@sorrel/domain';
import sortBy from 'lodash/sortBy';
import { array, object, string } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { cursorQuerySchema, uuidParamsSchema } from '../../http/routeSchemas';
import { listContentItems } from '../content/contentItems';
import { getCommentPage, getPost, getPostPage } from './feeds';
import { publishComment, publishPost } from './publishing';

const config = { access: 'activeLicence' } as const;

const groupParamsSchema = object({ id: createContentIdField() });
const nextCursorField = string().nullable().defined();
const postPageSchema = object({ items: array(postSchema).required(), nextCursor: nextCursorField });
const commentPageSchema = object({ items: array(messageSchema).required(), nextCursor: nextCursorField });

function registerFeedRoutes(api: Api, dependencies: Dependencies): void {
  const { content, feeds } = dependencies.stores;

  api.get(
    '/community/groups',
    {
      config,
      schema: {
        summary: 'List the groups',
        response: { 200: object({ items: array(communityGroupSchema).required() }) },
      },
    },
    async request => {
      const groups = await listContentItems(content, 'community-groups', request.log);
      return { items: sortBy(groups, group => group.sortIndex) };
    },
  );

  api.get(
    '/community/groups/:id/posts',
    {
      config,
      schema: {
        summary: "List a group's posts, newest first",
        params: groupParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    ({ caller, params, query }) =>
      getPostPage(feeds, { viewerId: caller.userId, filter: { groupId: params.id }, ...query }),
  );

  api.post(
    '/community/groups/:id/posts',
    {
      config,
      schema: {
        summary: 'Publish a post',
        params: groupParamsSchema,
        body: createDraftSchema('posts'),
        response: { 201: postSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.status(201).send(await publishPost(dependencies, caller.userId, params.id, body)),
  );

  api.get(
    '/community/my-posts',
    {
      config,
      schema: {
        summary: 'List own posts, newest first',
        querystring: cursorQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    ({ caller, query }) =>
      getPostPage(feeds, { viewerId: caller.userId, filter: { authorId: caller.userId }, ...query }),
  );

  api.get(
    '/posts/:id',
    { config, schema: { summary: 'Get a post', params: uuidParamsSchema, response: { 200: postSchema } } },
    ({ caller, params }) => getPost(feeds, caller.userId, params.id),
  );
}

function registerCommentRoutes(api: Api, dependencies: Dependencies): void {
  const { feeds, messages } = dependencies.stores;

  api.get(
    '/posts/:id/comments',
    {
      config,
      schema: {
        summary: "List a post's comments, oldest first",
        params: uuidParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    ({ caller, params, query }) => getCommentPage(feeds, caller.userId, params.id, query.cursor),
  );

  api.post(
    '/posts/:id/comments',
    {
      config,
      schema: {
        summary: 'Publish a comment',
        params: uuidParamsSchema,
        body: createDraftSchema('comments'),
        response: { 201: messageSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.status(201).send(await publishComment(dependencies, caller.userId, params.id, body)),
  );

  api.put(
    '/posts/:id/read',
    { config, schema: { summary: 'Mark the comments on an own post as read', params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      const post = await getPost(feeds, caller.userId, params.id);
      if (post.mine) {
        await messages.markCommentsRead(post.id);
      }
      return reply.status(204).send();
    },
  );
}

function registerHugRoutes(api: Api, { stores: { feeds, messages } }: Dependencies): void {
  api.put(
    '/posts/:id/hug',
    { config, schema: { summary: 'Give a post a hug', params: uuidParamsSchema } },
    async ({ caller: { userId }, params }, reply) => {
      const post = await getPost(feeds, userId, params.id);
      await messages.insertHug({ postId: post.id, userId });
      return reply.status(204).send();
    },
  );

  api.delete(
    '/posts/:id/hug',
    { config, schema: { summary: 'Take a hug back', params: uuidParamsSchema } },
    async ({ caller: { userId }, params }, reply) => {
      await messages.deleteHug({ postId: params.id, userId });
      return reply.status(204).send();
    },
  );
}

export function registerPostRoutes(api: Api, dependencies: Dependencies): void {
  registerFeedRoutes(api, dependencies);
  registerCommentRoutes(api, dependencies);
  registerHugRoutes(api, dependencies);
}
