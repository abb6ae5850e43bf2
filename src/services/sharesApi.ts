import type { CreatedShare, Share, ShareRequest } from '@sorrel/domain';

import type { ApiClient } from './apiClient';

export async function fetchShares(api: ApiClient): Promise<Share[]> {
  const { items } = await api.requestBody<{ items: Share[] }>({ url: '/shares' });
  return items;
}

export function createShare(api: ApiClient, request: ShareRequest): Promise<CreatedShare> {
  return api.requestBody({ method: 'POST', url: '/shares', data: request });
}

export function revokeShare(api: ApiClient, id: string): Promise<void> {
  return api.requestBody({ method: 'DELETE', url: `/shares/${id}` });
}
