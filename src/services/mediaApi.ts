import type { AxiosInstance } from 'axios';

import { RequestError } from './requestError';
import { sendRequest } from './sendRequest';

export interface MediaMetadata {
  /** Changes when the file is replaced. Empty when the host sends neither ETag nor Last-Modified. */
  version: string;
  sizeBytes: number | undefined;
}

/** Undefined when `url` is unreachable or refuses HEAD. Sends no credentials, because it can be on any host. */
export async function fetchMediaMetadata(
  http: AxiosInstance,
  url: string,
): Promise<MediaMetadata | undefined> {
  try {
    const { headers } = await sendRequest(http, {
      method: 'HEAD',
      url,
      headers: { 'Cache-Control': 'no-cache' },
    });
    return {
      version: String(headers.etag ?? headers['last-modified'] ?? ''),
      sizeBytes: Number(headers['content-length']) || undefined,
    };
  } catch (error) {
    if (error instanceof RequestError) {
      return undefined;
    }
    throw error;
  }
}
