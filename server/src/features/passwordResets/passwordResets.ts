import { randomInt } from 'node:crypto';

import {
  normalizeEmail,
  normalizeResetCode,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MIN,
  type ResetConfirmation,
} from '@sorrel/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { computeKeyedHash } from '../../keys';
import type { Mail } from '../../mailer';
import { hashPassword, PASSWORD_RATE_LIMIT } from '../accounts/passwords';
import type { User } from '../accounts/userStore';
import { clearAttempts, consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';

const RESET_RATE_LIMIT: RateLimit = { name: 'reset', maxAttempts: 5, windowMin: 60 };
const MAX_FAILURES_PER_CODE = 5;

function hashResetCode(secretKey: string, code: string): string {
  return computeKeyedHash(secretKey, 'reset-code', normalizeResetCode(code));
}

function composeResetMail(to: string, code: string): Mail {
  const paragraphs = [
    'Hello,',
    'Enter this code in the Sorrel app to choose a new password:',
    code,
    `It works once, for ${RESET_CODE_LIFETIME_MIN} minutes.`,
    'If you did not ask for it, you can ignore this message.\nYour password stays as it is.',
  ];
  return { to, subject: 'Your code for a new password', text: paragraphs.join('\n\n') };
}

/** Stores a new reset code and returns the mail that carries it, or undefined for an unknown address. */
export async function createPasswordReset(
  dependencies: Dependencies,
  typedEmail: string,
): Promise<Mail | undefined> {
  const { stores, clock, settings } = dependencies;
  const email = normalizeEmail(typedEmail);
  await consumeAttempt(dependencies, RESET_RATE_LIMIT, email);
  const user = await stores.users.findByEmail(email);
  if (!user) {
    return undefined;
  }
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  // An account deletion takes the same lock, so it cannot remove the user between the check and the upsert.
  return stores.runTransaction(`user:${user.id}`, async ({ passwordResets, users }) => {
    if (!(await users.findById(user.id))) {
      return undefined;
    }
    await passwordResets.upsert({
      userId: user.id,
      codeHash: hashResetCode(settings.secretKey, code),
      failureCount: 0,
      expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MIN),
    });
    return composeResetMail(email, code);
  });
}

/** Sets the new password, ends every session of the user, and returns the user's id and new password hash. */
export async function confirmPasswordReset(
  dependencies: Dependencies,
  confirmation: ResetConfirmation,
): Promise<Pick<User, 'id' | 'passwordHash'>> {
  const { stores, clock, settings } = dependencies;
  // Hashing first makes the response time the same for known and unknown addresses.
  const passwordHash = await hashPassword(confirmation.password);
  const user = await stores.users.findByEmail(normalizeEmail(confirmation.email));
  if (!user) {
    throw new ApiError('reset_code_invalid');
  }

  const isConfirmed = await stores.runTransaction(
    `user:${user.id}`,
    async ({ passwordResets, sessions, users }) => {
      const reset = await passwordResets.findByUser(user.id);
      if (!reset || reset.expiresAt <= clock.now() || reset.failureCount >= MAX_FAILURES_PER_CODE) {
        return false;
      }
      if (reset.codeHash !== hashResetCode(settings.secretKey, confirmation.code)) {
        await passwordResets.upsert({ ...reset, failureCount: reset.failureCount + 1 });
        return false;
      }
      await passwordResets.deleteByUser(user.id);
      await users.updatePasswordHash(user.id, passwordHash);
      await sessions.deleteByUser(user.id);
      return true;
    },
  );
  if (!isConfirmed) {
    throw new ApiError('reset_code_invalid');
  }
  await clearAttempts(dependencies, PASSWORD_RATE_LIMIT, user.email);
  return { id: user.id, passwordHash };
}
