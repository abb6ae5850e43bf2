import path from 'node:path';
import { createGunzip } from 'node:zlib';

import staticFiles from '@fastify/static';
import { CONTENT_TYPES, createEnumField } from '@sorrel/domain';
import { object } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ContentCache } from './contentCache';
import { CONTENT_DIRECTORY } from './contentFiles';

const contentParamsSchema = object({ type: createEnumField(CONTENT_TYPES) });

export function registerContentRoutes(api: Api, { stores }: Dependencies): void {
  const cache = new ContentCache(stores.content, api.log);

  api.get(
    '/content/:type',
    {
      config: { access: 'activeLicence' },
      schema: { summary: 'List all items of a content type; supports If-None-Match', params: contentParamsSchema },
    },
    async ({ params, headers }, reply) => {
      const { etag, gzippedBody } = await cache.getResponse(params.type);
      reply.headers({ etag, vary: 'accept-encoding' });
      if (headers['if-none-match'] === etag) {
        return reply.status(304).send();
      }
      reply.type('application/json; charset=utf-8');
      if (headers['accept-encoding']?.includes('gzip')) {
        return reply.header('content-encoding', 'gzip').send(gzippedBody);
      }
      return reply.send(createGunzip().end(gzippedBody));
    },
  );
}

/** Media files hold nothing personal and need no token, so native players and proxies can fetch them. */
export function registerMediaRoutes(server: Api): void {
  server.register(staticFiles, { root: path.join(CONTENT_DIRECTORY, 'media'), prefix: '/media/', index: false, maxAge: '1d' });
}
