import { blockSchema, MESSAGE_KINDS, reportSchema, type MessageKind } from '@sorrel/domain';
import { array, object } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { uuidParamsSchema } from '../../http/routeSchemas';
import { blockAuthor, reportMessage } from './moderation';
import { deleteOwnMessage } from './publishing';

const config = { access: 'activeLicence' } as const;

function registerMessageRoutes(api: Api, dependencies: Dependencies, kind: MessageKind): void {
  api.delete(
    `/${kind}/:id`,
    { config, schema: { summary: `Delete one of the own ${kind}`, params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      await deleteOwnMessage(dependencies, caller.userId, kind, params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    `/${kind}/:id/report`,
    {
      config,
      schema: {
        summary: 'Report it to the moderators',
        params: uuidParamsSchema,
        body: reportSchema,
      },
    },
    async ({ caller, params, body }, reply) => {
      await reportMessage(dependencies, caller.userId, kind, params.id, body.reason ?? 'other');
      return reply.status(204).send();
    },
  );

  api.post(
    `/${kind}/:id/block-author`,
    { config, schema: { summary: 'Block its author', params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      await blockAuthor(dependencies, caller.userId, kind, params.id);
      return reply.status(204).send();
    },
  );
}

export function registerModerationRoutes(api: Api, dependencies: Dependencies): void {
  const { moderation } = dependencies.stores;
  for (const kind of MESSAGE_KINDS) {
    registerMessageRoutes(api, dependencies, kind);
  }

  api.get(
    '/community/blocks',
    {
      config,
      schema: {
        summary: 'List the blocked members',
        response: { 200: object({ items: array(blockSchema).required() }) },
      },
    },
    async ({ caller }) => ({ items: await moderation.listBlocks(caller.userId) }),
  );

  api.delete(
    '/community/blocks/:id',
    { config, schema: { summary: 'Unblock a member', params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      await moderation.deleteBlock(caller.userId, params.id);
      return reply.status(204).send();
    },
  );
}
