import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

import { RequestError } from '../services/requestError';

export function describeRequestError(error: unknown, t: TFunction): string {
  if (!(error instanceof RequestError)) {
    return t('errors.request.internal_error');
  }
  if (error.code === 'rate_limited') {
    return t('errors.rateLimited', { count: Math.max(1, Math.ceil(error.retryAfterSec / 60)) });
  }
  return t(`errors.request.${error.code}`);
}

/** Translates by the name of the failed yup test. The schemas' own messages are for API clients. */
export function describeFieldError(error: FieldError, t: TFunction): string {
  const messages: Partial<Record<string, string>> = t('errors.validation', { returnObjects: true });
  return messages[error.type] ?? t('errors.invalidField');
}
