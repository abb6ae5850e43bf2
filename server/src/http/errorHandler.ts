import { API_ERRORS, type ApiErrorBody, type ApiErrorCode } from '@sorrel/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, RateLimitError, ServerBusyError } from './apiError';

const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

/** The messages of Fastify and its plugins can quote the request, so they are replaced. */
function describeFrameworkError(error: FastifyError, status: number): ApiErrorBody {
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return { code: 'invalid_request', message: 'The request body is not valid JSON' };
  }
  const code = CODES_BY_STATUS[status] ?? 'invalid_request';
  return { code, message: API_ERRORS[code].message };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof RateLimitError || error instanceof ServerBusyError) {
    reply.header('retry-after', error.retryAfterSec);
  }
  if (error instanceof ApiError) {
    reply.status(API_ERRORS[error.code].status).send({ code: error.code, message: error.message });
    return;
  }
  if (error.statusCode && error.statusCode < 500) {
    reply
      .status(error.statusCode)
      .type('application/json')
      .send(describeFrameworkError(error, error.statusCode));
    return;
  }
  // Only the stack is logged: the other fields of a database error can quote a row.
  request.log.error({ stack: error.stack }, 'Request failed');
  reply.status(500).send({ code: 'internal_error', message: API_ERRORS.internal_error.message });
}
