import { TEST_PASSWORD } from '../../../dev/server/testAccounts';
import type { RouteCases } from '../routeCase';

export const routeCases: RouteCases = {
  'GET /me/export': {
    access: 'account',
    prepareRequest: owner => ({ url: `/me/export?userId=${owner.id}` }),
  },
  'POST /me/password': {
    access: 'account',
    prepareRequest: owner => ({
      payload: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD, userId: owner.id },
    }),
  },
  // The correct password would delete the callers that all route cases share.
  'POST /me/deletion': {
    access: 'account',
    prepareRequest: owner => ({ payload: { password: 'not the password', userId: owner.id } }),
  },
};
