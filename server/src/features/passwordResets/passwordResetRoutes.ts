import { resetConfirmationSchema, resetRequestSchema, tokenPairSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { passwordQueue } from '../../load/jobQueues';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { startVerifiedSession } from '../sessions/sessions';
import { confirmPasswordReset, createPasswordReset } from './passwordResets';

export function registerPasswordResetRoutes(api: Api, dependencies: Dependencies): void {
  const config = { access: 'public', rateLimit: ADDRESS_RATE_LIMIT } as const;

  api.post(
    '/auth/reset',
    { config, schema: { summary: 'Mail a reset code', body: resetRequestSchema } },
    async (request, reply) => {
      const mail = await createPasswordReset(dependencies, request.body.email);
      if (mail) {
        // Not awaited: SMTP latency or failure would reveal that the address has an account.
        dependencies.mailer.sendMail(mail).catch((error: NodeJS.ErrnoException) => {
          request.log.error({ errorCode: error.code }, 'Sending a reset mail failed');
        });
      }
      return reply.status(202).send({});
    },
  );

  api.post(
    '/auth/reset/confirm',
    {
      config,
      schema: {
        summary: 'Set a new password with a reset code, and sign in',
        body: resetConfirmationSchema,
        response: { 200: tokenPairSchema },
      },
    },
    async request => {
      const user = await passwordQueue.runTask(() => confirmPasswordReset(dependencies, request.body));
      const tokens = await startVerifiedSession(dependencies, user);
      if (!tokens) {
        throw new ApiError('reset_code_invalid');
      }
      return tokens;
    },
  );
}
