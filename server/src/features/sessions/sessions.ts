import { randomBytes, randomUUID } from 'node:crypto';

import type { TokenPair } from '@sorrel/domain';
import { addDays } from 'date-fns/addDays';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { computeKeyedHash } from '../../keys';
import type { FeatureStores } from '../../stores';
import type { User } from '../accounts/userStore';
import { isUserErased } from '../deletion/eraseUser';
import { signAccessToken } from './accessTokens';

const SESSION_IDLE_LIFETIME_DAYS = 180;

// `<user id>.<secret>`. The user id lets a device tell a deleted account from an ended session.
const REFRESH_TOKEN_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]+$/;

function parseUserId(refreshToken: string): string | undefined {
  return REFRESH_TOKEN_PATTERN.exec(refreshToken)?.[1];
}

function hashRefreshToken(secretKey: string, refreshToken: string): string {
  return computeKeyedHash(secretKey, 'refresh-token', refreshToken);
}

export async function startSession(
  { stores, clock, settings }: Pick<Dependencies, 'clock' | 'settings'> & { stores: FeatureStores },
  userId: string,
): Promise<TokenPair> {
  const id = randomUUID();
  const refreshToken = `${userId}.${randomBytes(32).toString('base64url')}`;
  await stores.sessions.insert({
    id,
    userId,
    tokenHash: hashRefreshToken(settings.secretKey, refreshToken),
    previousTokenHash: null,
    expiresAt: addDays(clock.now(), SESSION_IDLE_LIFETIME_DAYS),
  });
  return { accessToken: await signAccessToken(id, settings.secretKey, clock.now()), refreshToken, userId };
}

/** Undefined if the account was deleted, or its password replaced, after `passwordHash` was verified. */
export function startVerifiedSession(
  dependencies: Dependencies,
  { id, passwordHash }: Pick<User, 'id' | 'passwordHash'>,
): Promise<TokenPair | undefined> {
  return dependencies.stores.runTransaction(`user:${id}`, async stores => {
    const user = await stores.users.findById(id);
    return user?.passwordHash === passwordHash ? startSession({ ...dependencies, stores }, id) : undefined;
  });
}

/**
 * Rotates `refreshToken`. The successor is derived from it rather than random, so a retry after a lost
 * reply, or a delayed duplicate, yields the same successor and cannot sign the device out.
 */
export async function refreshSession(
  { stores, clock, settings }: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const { secretKey } = settings;
  const now = clock.now();
  const userId = parseUserId(refreshToken);
  if (!userId) {
    throw new ApiError('session_ended');
  }
  const tokenHash = hashRefreshToken(secretKey, refreshToken);
  const successor = `${userId}.${computeKeyedHash(secretKey, 'refresh-token-successor', refreshToken)}`;

  return stores.runTransaction(`user:${userId}`, async ({ erasures, sessions }) => {
    const session = await sessions.findByTokenHash(userId, tokenHash);
    if (!session || session.expiresAt <= now) {
      throw new ApiError((await isUserErased(erasures, userId)) ? 'account_deleted' : 'session_ended');
    }
    await sessions.update({
      ...session,
      tokenHash: hashRefreshToken(secretKey, successor),
      previousTokenHash: tokenHash,
      expiresAt: addDays(now, SESSION_IDLE_LIFETIME_DAYS),
    });
    return {
      accessToken: await signAccessToken(session.id, secretKey, now),
      refreshToken: successor,
      userId,
    };
  });
}

export async function endSession({ stores, settings }: Dependencies, refreshToken: string): Promise<void> {
  const userId = parseUserId(refreshToken);
  const tokenHash = hashRefreshToken(settings.secretKey, refreshToken);
  const session = userId && (await stores.sessions.findByTokenHash(userId, tokenHash));
  if (session) {
    await stores.sessions.deleteById(session.id);
  }
}
