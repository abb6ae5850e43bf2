import { Readable } from 'node:stream';

import { listShareFindingIds } from '@sorrel/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ServerBusyError } from '../../http/apiError';
import { handleError } from '../../http/errorHandler';
import { limitImageTransfers } from '../../load/transferHooks';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { readSharedFindings } from './readSharedFindings';
import { renderBusyPage, renderFindingsPage, renderLandingPage, renderUnavailablePage } from './sharePages';
import { STYLESHEET_HASH } from './sharePageStyles';
import { findLiveShare } from './shares';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src '${STYLESHEET_HASH}'`,
  'img-src data:',
  'font-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const tokenParamsSchema = object({ token: string().defined() });

function sendPage(reply: FastifyReply, status: number, html: string | Readable): FastifyReply {
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('x-robots-tag', 'noindex, nofollow')
    .send(html);
}

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof ServerBusyError) {
    sendPage(reply.header('retry-after', error.retryAfterSec), 503, renderBusyPage());
  } else {
    handleError(error, request, reply);
  }
}

function registerPages(pages: Api, dependencies: Dependencies): void {
  const config = { access: 'public', rateLimit: ADDRESS_RATE_LIMIT } as const;

  // Chat previews and mail scanners send GET, so this page reveals nothing and counts no view.
  pages.get(
    '/s/:token',
    { config, schema: { summary: 'Get the neutral HTML page of a share link', params: tokenParamsSchema } },
    async ({ params }, reply) => {
      const share = await findLiveShare(dependencies, params.token);
      return share
        ? sendPage(reply, 200, renderLandingPage())
        : sendPage(reply, 404, renderUnavailablePage());
    },
  );

  pages.post(
    '/s/:token',
    {
      config,
      // After parsing, so that a client without a link cannot hold a slot by withholding the body.
      preHandler: limitImageTransfers,
      errorHandler: handlePageError,
      schema: { summary: 'Get the shared findings as HTML and count the view', params: tokenParamsSchema },
    },
    async ({ params }, reply) => {
      const share = await findLiveShare(dependencies, params.token);
      if (!share) {
        return sendPage(reply, 404, renderUnavailablePage());
      }
      await dependencies.stores.shares.incrementViews(share.id);
      const findings = readSharedFindings(dependencies, share, params.token);
      const htmlChunks = renderFindingsPage(findings, listShareFindingIds(share).length, share.expiresAt);
      // Backpressure keeps the memory of a request independent of its page count.
      return sendPage(reply, 200, Readable.from(htmlChunks, { objectMode: false }));
    },
  );
}

export function registerSharePageRoutes(api: Api, dependencies: Dependencies): void {
  // A scope of its own, so that only these routes accept a form. The form has no fields to parse.
  api.register(async (pages: Api) => {
    pages.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async () => undefined,
    );
    registerPages(pages, dependencies);
  });
}
