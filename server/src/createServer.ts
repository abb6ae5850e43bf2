import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';

import type { Dependencies } from './dependencies';
import { registerMediaRoutes } from './features/content/contentRoutes';
import { registerAccessControl } from './http/accessControl';
import type { Api, YupTypeProvider } from './http/api';
import { ApiError } from './http/apiError';
import { handleError } from './http/errorHandler';
import { registerJsonParser } from './http/jsonParser';
import { openApiOptions } from './http/openApi';
import { BatchedLogStream, RequestLogController } from './http/requestLog';
import { registerSecurityHeaders } from './http/securityHeaders';
import { compileValidator } from './http/validation';
import { registerRoutes } from './routes';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export function createServer(dependencies: Dependencies): Api {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // TLS ends at a reverse proxy on the same host or private network.
    trustProxy: 'loopback, uniquelocal',
    frameworkErrors: handleError,
    logController: new RequestLogController(),
    logger: {
      level: dependencies.settings.logLevel,
      stream: new BatchedLogStream(),
      // Logs the route pattern, because the URL itself can hold a token.
      serializers: { req: request => ({ method: request.method, url: request.routeOptions.url }) },
    },
  }).withTypeProvider<YupTypeProvider>();

  server.removeContentTypeParser('text/plain');
  registerJsonParser(server);
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(() => data => JSON.stringify(data));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) => handleError(new ApiError('not_found'), request, reply));

  registerSecurityHeaders(server);
  server.register(rateLimit, { global: false });
  server.register(swagger, openApiOptions);
  registerMediaRoutes(server);
  server.register(async (api: Api) => {
    registerAccessControl(api, dependencies);
    registerRoutes(api, dependencies);
  });
  return server;
}
