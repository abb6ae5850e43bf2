import type {
  Account,
  ActivationRequest,
  DeletionRequest,
  Licence,
  PasswordChange,
  Profile,
  ProfileEdit,
} from '@sorrel/domain';

import type { ApiClient } from './apiClient';

export function activateLicence(api: ApiClient, request: ActivationRequest): Promise<Licence> {
  return api.requestBody({ method: 'POST', url: '/licence/activate', data: request });
}

export function putProfile(api: ApiClient, profile: Profile): Promise<Profile> {
  return api.requestBody({ method: 'PUT', url: '/me/profile', data: profile });
}

export function patchProfile(api: ApiClient, edit: ProfileEdit): Promise<Profile> {
  return api.requestBody({ method: 'PATCH', url: '/me/profile', data: edit });
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.requestBody({ method: 'GET', url: '/me' });
}

export function changePassword(api: ApiClient, change: PasswordChange): Promise<void> {
  return api.requestBody({ method: 'POST', url: '/me/password', data: change });
}

export function requestDeletion(api: ApiClient, request: DeletionRequest): Promise<void> {
  return api.requestBody({ method: 'POST', url: '/me/deletion', data: request });
}

export function getExportPath(timeZone: string): string {
  return `/me/export?timeZone=${encodeURIComponent(timeZone)}`;
}
