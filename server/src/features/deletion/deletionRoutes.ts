import { deletionRequestSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { confirmPassword } from '../accounts/accounts';
import { eraseUser } from './eraseUser';

export function registerDeletionRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: { summary: 'Erase the account and its data', body: deletionRequestSchema },
    },
    async (request, reply) => {
      const { userId } = request.caller;
      await confirmPassword(dependencies, userId, request.body.password);
      await eraseUser(dependencies.stores, userId);
      // Operators pass these ids to `npm run erase` after they restore a backup.
      request.log.info({ erasedUserId: userId }, 'Erased a user');
      return reply.status(204).send();
    },
  );
}
