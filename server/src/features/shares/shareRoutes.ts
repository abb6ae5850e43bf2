import { createdShareSchema, shareRequestSchema, shareSchema } from '@sorrel/domain';
import { array, object } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { uuidParamsSchema } from '../../http/routeSchemas';
import { createShare, listShares } from './shares';

export function registerShareRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/shares',
    {
      config: { access: 'activeLicence' },
      schema: {
        summary: 'Create an expiring link to an own finding',
        body: shareRequestSchema,
        response: { 201: createdShareSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await createShare(dependencies, caller.userId, body)),
  );

  // A link can outlive the licence, so listing and revoking stay available.
  const config = { access: 'anyLicence' } as const;

  api.get(
    '/shares',
    {
      config,
      schema: {
        summary: 'List own shares, newest first',
        response: { 200: object({ items: array(shareSchema).required() }) },
      },
    },
    async ({ caller }) => ({ items: await listShares(dependencies, caller.userId) }),
  );

  api.delete(
    '/shares/:id',
    { config, schema: { summary: 'Revoke an own share', params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      if (!(await dependencies.stores.shares.revokeById(caller.userId, params.id))) {
        throw new ApiError('not_found');
      }
      return reply.status(204).send();
    },
  );
}
