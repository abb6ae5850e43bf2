import helmet from 'helmet';

import type { Api } from './api';

const setDocumentHeaders = helmet();

// A browser cannot navigate to a route that needs a bearer token, so the headers that govern only documents are
// left out there. They would be a fifth of the bytes of a sync.
const setTokenRouteHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Uses helmet directly, because @fastify/helmet builds its middleware again for every request. */
export function registerSecurityHeaders(server: Api): void {
  server.addHook('onRequest', (request, reply, done) => {
    const { access = 'public' } = request.routeOptions.config;
    const setHeaders = access === 'public' ? setDocumentHeaders : setTokenRouteHeaders;
    setHeaders(request.raw, reply.raw, error => done(error as Error | undefined));
  });
}
