import { API_ERRORS, type ApiErrorCode } from '@sorrel/domain';

/** A refusal that the client sees as `{ code, message }`. `message` must never contain request input. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code].message,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSec: number;

  constructor(retryAt: Date, now: Date) {
    super('rate_limited');
    this.retryAfterSec = Math.ceil((retryAt.getTime() - now.getTime()) / 1000);
  }
}

export class ServerBusyError extends ApiError {
  readonly retryAfterSec = 2;

  constructor() {
    super('server_busy');
  }
}
