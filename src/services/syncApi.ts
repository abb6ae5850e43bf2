import type { ContentType, RecordChange, SyncPage } from '@sorrel/domain';

import type { ApiClient } from './apiClient';

const CONTENT_TIMEOUT_MS = 120_000;

/** Returns the value that the server stored after merging, or null for a deleted record. */
export async function sendRecordChange(
  api: ApiClient,
  { collection, key, value }: RecordChange,
): Promise<unknown> {
  if (value === null) {
    await api.requestBody({ method: 'DELETE', url: `/${collection}/${encodeURIComponent(key)}` });
    return null;
  }
  return api.requestBody({ method: 'PUT', url: `/${collection}`, data: value });
}

export function fetchSyncPage(api: ApiClient, cursor: string | undefined): Promise<SyncPage> {
  return api.requestBody({ url: '/sync', params: { cursor } });
}

interface ContentDownload {
  items: unknown[];
  etag: string;
}

/** Undefined when the content still matches `etag`. */
export async function fetchContent(
  api: ApiClient,
  type: ContentType,
  etag: string | undefined,
): Promise<ContentDownload | undefined> {
  const response = await api.requestResponse<{ items: unknown[] }>({
    url: `/content/${type}`,
    headers: { 'If-None-Match': etag },
    timeout: CONTENT_TIMEOUT_MS,
    validateStatus: status => status === 200 || status === 304,
  });
  return response.status === 304
    ? undefined
    : { items: response.data.items, etag: String(response.headers.etag) };
}
