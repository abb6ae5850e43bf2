import { accountSchema, passwordChangeSchema, profileEditSchema, profileSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { passwordQueue } from '../../load/jobQueues';
import { getAccount, saveProfile } from './accounts';
import { changePassword } from './changePassword';

export function registerAccountRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the account, its licence and its profile', response: { 200: accountSchema } },
    },
    request => getAccount(dependencies, request.caller.userId),
  );

  api.put(
    '/me/profile',
    {
      config: { access: 'anyLicence' },
      schema: { summary: 'Set the whole profile', body: profileSchema, response: { 200: profileSchema } },
    },
    request => saveProfile(dependencies, request.caller.userId, request.body),
  );

  api.patch(
    '/me/profile',
    {
      config: { access: 'anyLicence' },
      schema: {
        summary: 'Change some profile fields',
        body: profileEditSchema,
        response: { 200: profileSchema },
      },
    },
    request => saveProfile(dependencies, request.caller.userId, request.body),
  );

  api.post(
    '/me/password',
    {
      config: { access: 'account' },
      schema: { summary: 'Change the password and end the other sessions', body: passwordChangeSchema },
    },
    async (request, reply) => {
      await passwordQueue.runTask(() => changePassword(dependencies, request.caller, request.body));
      return reply.status(204).send();
    },
  );
}
