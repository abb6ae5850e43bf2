import argon2 from 'argon2';

import type { RateLimit } from '../rateLimits/rateLimits';

/** Counted per e-mail address, wherever a password is checked. */
export const PASSWORD_RATE_LIMIT: RateLimit = { name: 'password', maxAttempts: 10, windowMin: 15 };

// The argon2id parameters that OWASP recommends.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** Keyboards encode accented letters differently, so passwords are compared in one Unicode form. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, password.normalize('NFKC'));
}
