import { isForeignKeyViolation } from '../../database/connection';
import { ApiError } from '../../http/apiError';

/** Throws `not_found` if the referenced message or member was deleted between the visibility check and the insert. */
export function rethrowInsertError(error: unknown): never {
  throw isForeignKeyViolation(error) ? new ApiError('not_found') : error;
}
