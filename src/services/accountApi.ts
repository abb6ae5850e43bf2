import type { ActivationRequest, Licence, Profile } from '@sorrel/domain';

import type { ApiClient } from './apiClient';

export function activateLicence(api: ApiClient, request: ActivationRequest): Promise<Licence> {
  return api.requestBody({ method: 'POST', url: '/licence/activate', data: request });
}

export function putProfile(api: ApiClient, profile: Profile): Promise<Profile> {
  return api.requestBody({ method: 'PUT', url: '/me/profile', data: profile });
}

export function patchProfile(api: ApiClient, changes: Partial<Profile>): Promise<Profile> {
  return api.requestBody({ method: 'PATCH', url: '/me/profile', data: changes });
}
