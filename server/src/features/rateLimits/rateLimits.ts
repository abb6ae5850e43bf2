import { addMinutes } from 'date-fns/addMinutes';

import type { Dependencies } from '../../dependencies';
import { RateLimitError } from '../../http/apiError';
import { computeKeyedHash } from '../../keys';

/** Per IP address and server process. Loose, because a whole clinic can share one address. */
export const ADDRESS_RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

/** A sliding-window limit per subject (a user id or an e-mail address), counted in the database. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMin: number;
}

export function getAttemptKey(secretKey: string, limitName: string, subject: string): string {
  return `${limitName}:${computeKeyedHash(secretKey, 'rate-limit', subject)}`;
}

/** Counts one attempt by `subject`, or throws `RateLimitError` when `limit` is reached. */
export async function consumeAttempt(
  { stores, clock, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const key = getAttemptKey(settings.secretKey, limit.name, subject);
  await stores.runTransaction(key, async ({ attempts }) => {
    const activeAttempts = await attempts.listActive(key, now);
    const [earliestAttempt] = activeAttempts;
    if (earliestAttempt && activeAttempts.length >= limit.maxAttempts) {
      throw new RateLimitError(earliestAttempt.expiresAt, now);
    }
    await attempts.insert({ key, expiresAt: addMinutes(now, limit.windowMin) });
    await attempts.deleteExpired(now);
  });
}

export async function clearAttempts(
  { stores, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await stores.attempts.deleteByKey(getAttemptKey(settings.secretKey, limit.name, subject));
}
