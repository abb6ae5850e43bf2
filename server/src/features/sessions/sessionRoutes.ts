import { loginSchema, refreshRequestSchema, registrationSchema, tokenPairSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { passwordQueue } from '../../load/jobQueues';
import { findUserByCredentials, registerUser } from '../accounts/accounts';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { endSession, refreshSession, startSession, startVerifiedSession } from './sessions';

export function registerSessionRoutes(api: Api, dependencies: Dependencies): void {
  const config = { access: 'public', rateLimit: ADDRESS_RATE_LIMIT } as const;

  api.post(
    '/auth/register',
    {
      config,
      schema: { summary: 'Create an account', body: registrationSchema, response: { 201: tokenPairSchema } },
    },
    async (request, reply) => {
      const user = await passwordQueue.runTask(() => registerUser(dependencies, request.body));
      return reply.status(201).send(await startSession(dependencies, user.id));
    },
  );

  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: loginSchema, response: { 200: tokenPairSchema } } },
    async request => {
      const user = await passwordQueue.runTask(() => findUserByCredentials(dependencies, request.body));
      const tokens = user && (await startVerifiedSession(dependencies, user));
      if (!tokens) {
        throw new ApiError('wrong_credentials');
      }
      return tokens;
    },
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Rotate the tokens',
        body: refreshRequestSchema,
        response: { 200: tokenPairSchema },
      },
    },
    request => refreshSession(dependencies, request.body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { config, schema: { summary: 'Sign out', body: refreshRequestSchema } },
    async (request, reply) => {
      await endSession(dependencies, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
