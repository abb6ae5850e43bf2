import { TEST_PROFILE } from '../../../dev/server/testAccounts';
import type { RouteCases } from '../routeCase';

export const routeCases: RouteCases = {
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'POST /auth/register': { access: 'public' },
  'POST /auth/login': { access: 'public' },
  'POST /auth/refresh': { access: 'public' },
  'POST /auth/logout': { access: 'public' },
  'POST /auth/deletion-status': {
    access: 'public',
    prepareRequest: owner => ({ payload: { userId: owner.id } }),
  },
  'POST /auth/reset': { access: 'public' },
  'POST /auth/reset/confirm': { access: 'public' },
  'POST /licence/activate': {
    access: 'account',
    prepareRequest: () => ({ payload: { code: 'A'.repeat(16) } }),
  },
  'GET /me': { access: 'account' },
  'PUT /me/profile': {
    access: 'anyLicence',
    prepareRequest: owner => ({ payload: { ...TEST_PROFILE, id: owner.id, userId: owner.id } }),
  },
  'PATCH /me/profile': {
    access: 'anyLicence',
    prepareRequest: owner => ({ payload: { fitnessLevel: 3, id: owner.id, userId: owner.id } }),
  },
  'GET /sync': { access: 'account' },
  'GET /content/{type}': { access: 'activeLicence', prepareRequest: () => ({ url: '/content/recipes' }) },
};
