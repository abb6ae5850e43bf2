import helmet from 'helmet';

import type { Api } from './api';

/** Uses helmet directly, because @fastify/helmet builds its middleware again for every request. */
export function registerSecurityHeaders(server: Api): void {
  const setSecurityHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, error => done(error as Error | undefined));
  });
}
