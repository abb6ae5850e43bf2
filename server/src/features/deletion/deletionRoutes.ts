import { deletionRequestSchema, deletionStatusRequestSchema, deletionStatusSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { passwordQueue } from '../../load/jobQueues';
import { confirmPassword } from '../accounts/accounts';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { eraseUser, isUserErased } from './eraseUser';

export function registerDeletionRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: { summary: 'Erase the account and its data', body: deletionRequestSchema },
    },
    async (request, reply) => {
      const { userId } = request.caller;
      await passwordQueue.runTask(() => confirmPassword(dependencies, userId, request.body.password));
      await eraseUser(dependencies.stores, userId);
      // Operators pass these ids to `npm run erase` after they restore a backup.
      request.log.info({ erasedUserId: userId }, 'Erased a user');
      return reply.status(204).send();
    },
  );

  // Public, because it is for a device whose session has ended. POST keeps the id out of proxy logs.
  api.post(
    '/auth/deletion-status',
    {
      config: { access: 'public', rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        summary: 'Check whether an account was erased; false for a live and an unknown id alike',
        body: deletionStatusRequestSchema,
        response: { 200: deletionStatusSchema },
      },
    },
    async ({ body }) => ({ isDeleted: await isUserErased(dependencies.stores.erasures, body.userId) }),
  );
}
