import type { Finding, FindingEdit, FindingPage, FindingUpload, FindingWithImage } from '@sorrel/domain';

import type { ApiClient } from './apiClient';

/** Enough for 700 KB at 50 kbit/s. */
const IMAGE_TIMEOUT_MS = 120_000;

export function fetchFindingPage(api: ApiClient, cursor: string | undefined): Promise<FindingPage> {
  return api.requestBody({ url: '/findings', params: { cursor }, timeout: IMAGE_TIMEOUT_MS });
}

export function fetchFindingWithImage(api: ApiClient, id: string): Promise<FindingWithImage> {
  return api.requestBody({ url: `/findings/${id}`, timeout: IMAGE_TIMEOUT_MS });
}

export function sendFindingUpload(api: ApiClient, upload: FindingUpload): Promise<Finding> {
  return api.requestBody({ method: 'POST', url: '/findings', data: upload, timeout: IMAGE_TIMEOUT_MS });
}

export function sendFindingEdit(api: ApiClient, id: string, edit: FindingEdit): Promise<Finding> {
  return api.requestBody({ method: 'PATCH', url: `/findings/${id}`, data: edit });
}

export function sendFindingDeletion(api: ApiClient, id: string): Promise<void> {
  return api.requestBody({ method: 'DELETE', url: `/findings/${id}` });
}
