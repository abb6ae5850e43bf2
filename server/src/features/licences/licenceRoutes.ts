import { activationSchema, licenceSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ADDRESS_RATE_LIMIT } from '../rateLimits/rateLimits';
import { activateLicence } from './activation';

export function registerLicenceRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/licence/activate',
    {
      config: { access: 'account', rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        summary: 'Start or renew the licence with a code',
        body: activationSchema,
        response: { 200: licenceSchema },
      },
    },
    request => activateLicence(dependencies, request.caller.userId, request.body.code),
  );
}
