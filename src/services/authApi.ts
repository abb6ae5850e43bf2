import type {
  DeletionStatus,
  LoginRequest,
  RegistrationRequest,
  ResetConfirmation,
  ResetRequest,
  TokenPair,
} from '@sorrel/domain';
import type { AxiosInstance } from 'axios';

import { sendRequest } from './sendRequest';

async function postJson<Body>(http: AxiosInstance, url: string, data: object): Promise<Body> {
  const response = await sendRequest<Body>(http, { method: 'POST', url, data });
  return response.data;
}

export function registerAccount(http: AxiosInstance, request: RegistrationRequest): Promise<TokenPair> {
  return postJson(http, '/auth/register', request);
}

export function logIn(http: AxiosInstance, request: LoginRequest): Promise<TokenPair> {
  return postJson(http, '/auth/login', request);
}

export function requestPasswordReset(http: AxiosInstance, request: ResetRequest): Promise<void> {
  return postJson(http, '/auth/reset', request);
}

export function confirmPasswordReset(
  http: AxiosInstance,
  confirmation: ResetConfirmation,
): Promise<TokenPair> {
  return postJson(http, '/auth/reset/confirm', confirmation);
}

export function rotateTokens(http: AxiosInstance, refreshToken: string): Promise<TokenPair> {
  return postJson(http, '/auth/refresh', { refreshToken });
}

export function fetchDeletionStatus(http: AxiosInstance, userId: string): Promise<DeletionStatus> {
  return postJson(http, '/auth/deletion-status', { userId });
}

export function revokeTokens(http: AxiosInstance, refreshToken: string): Promise<void> {
  return postJson(http, '/auth/logout', { refreshToken });
}
