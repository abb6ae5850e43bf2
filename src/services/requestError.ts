import { API_ERRORS, type ApiErrorCode } from '@sorrel/domain';

/** `unreachable` covers no connection, a timeout, and a reply that is not from our API. */
export type RequestErrorCode = ApiErrorCode | 'unreachable';

const RETRYABLE_STATUSES = [401, 429, 500, 503];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSec = 0,
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the server rejected the request itself, so that an automatic retry would fail again. */
export function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    error.code !== 'unreachable' &&
    !RETRYABLE_STATUSES.includes(API_ERRORS[error.code].status)
  );
}
