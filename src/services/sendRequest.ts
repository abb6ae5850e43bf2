import { API_ERRORS, type ApiErrorBody } from '@sorrel/domain';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { hasErrorCode, RequestError } from './requestError';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_BUSY_RETRY_COUNT = 2;

function toRequestError(response: AxiosResponse<Partial<ApiErrorBody> | null> | undefined): RequestError {
  const code = response?.data?.code;
  if (code && code in API_ERRORS) {
    return new RequestError(code, Number(response.headers['retry-after']) || 0);
  }
  // The error body of a binary request is not parsed, but its 401 must still trigger a token refresh.
  return new RequestError(response?.status === 401 ? 'unauthenticated' : 'unreachable');
}

async function sendAttempt<Body>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  try {
    const response = await http.request<Body>({ timeout: DEFAULT_TIMEOUT_MS, ...config });
    // A captive portal, common on hospital Wi-Fi, answers any request with 200 and its own page.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new RequestError('unreachable');
    }
    return response;
  } catch (error) {
    throw isAxiosError<ApiErrorBody>(error) ? toRequestError(error.response) : error;
  }
}

/**
 * Sends a request without credentials. Every network or HTTP failure rejects with a `RequestError`.
 * `server_busy` means that the server did not process the request, so any method is safe to repeat.
 */
export async function sendRequest<Body>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendAttempt<Body>(http, config);
    } catch (error) {
      if (!hasErrorCode(error, 'server_busy') || retryCount === MAX_BUSY_RETRY_COUNT) {
        throw error;
      }
      const jitteredDelayMs = error.retryAfterSec * 1000 * (1 + Math.random());
      await new Promise<void>(resolve => setTimeout(resolve, jitteredDelayMs));
    }
  }
}
