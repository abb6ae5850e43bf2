import {
  findingEditSchema,
  findingPageSchema,
  findingSchema,
  findingUploadSchema,
  findingWithImageSchema,
  MAX_IMAGE_DATA_LENGTH,
} from '@sorrel/domain';
import type { FastifyError } from 'fastify';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { cursorQuerySchema, uuidParamsSchema } from '../../http/routeSchemas';
import { renderQueue } from '../../load/jobQueues';
import { limitImageTransfers } from '../../load/transferHooks';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { listFindingChanges, readFindingWithImage } from './readFindings';
import { createFinding, deleteFinding, editFinding } from './writeFindings';

const MAX_DETAILS_BYTES = 64 * 1024;

/** Only the image can make an upload exceed the body limit. */
function rethrowUploadError(error: FastifyError): never {
  throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? new ApiError('image_too_large') : error;
}

export function registerFindingRoutes(api: Api, dependencies: Dependencies): void {
  // Findings are the user's own data, and writes queued before the licence expired are still accepted.
  const config = { access: 'anyLicence' } as const;

  api.get(
    '/findings',
    {
      config,
      preParsing: limitImageTransfers,
      schema: {
        summary: 'List own findings changed after a cursor, with thumbnails only',
        querystring: cursorQuerySchema,
        response: { 200: findingPageSchema },
      },
    },
    ({ caller, query }) => listFindingChanges(dependencies, caller.userId, query.cursor),
  );

  api.get(
    '/findings/:id',
    {
      config,
      preParsing: limitImageTransfers,
      schema: {
        summary: 'Get an own finding with its full image',
        params: uuidParamsSchema,
        response: { 200: findingWithImageSchema },
      },
    },
    async ({ caller, params }) => {
      const finding = await readFindingWithImage(dependencies, caller.userId, params.id);
      if (!finding) {
        throw new ApiError('not_found');
      }
      return finding;
    },
  );

  api.post(
    '/findings',
    {
      config: { ...config, rateLimit: ADDRESS_RATE_LIMIT },
      bodyLimit: MAX_IMAGE_DATA_LENGTH + MAX_DETAILS_BYTES,
      errorHandler: rethrowUploadError,
      preParsing: limitImageTransfers,
      schema: {
        summary: 'Store a finding under a client-made id',
        body: findingUploadSchema,
        response: { 201: findingSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const finding = await renderQueue.runTask(() => createFinding(dependencies, caller.userId, body));
      return reply.status(201).send(finding);
    },
  );

  api.patch(
    '/findings/:id',
    {
      config,
      schema: {
        summary: 'Edit the title, date and note of an own finding',
        params: uuidParamsSchema,
        body: findingEditSchema,
        response: { 200: findingSchema },
      },
    },
    ({ caller, params, body }) => editFinding(dependencies, caller.userId, params.id, body),
  );

  api.delete(
    '/findings/:id',
    { config, schema: { summary: 'Delete an own finding and revoke its shares', params: uuidParamsSchema } },
    async ({ caller, params }, reply) => {
      await deleteFinding(dependencies, caller.userId, params.id);
      return reply.status(204).send();
    },
  );
}
