import { webcrypto } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { errors, jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize';
import { LRUCache } from 'lru-cache';

import { deriveKey } from '../../keys';

const ACCESS_TOKEN_LIFETIME_MIN = 15;
const MAX_CACHED_TOKEN_COUNT = 20_000;
const ALGORITHM = 'HS256';

// Memoised because importing the key costs as much as verifying a token.
const getSigningKey = memoize((secretKey: string) =>
  webcrypto.subtle.importKey(
    'raw',
    deriveKey(secretKey, 'access-token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export async function signAccessToken(sessionId: string, secretKey: string, now: Date): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MIN))
    .sign(await getSigningKey(secretKey));
}

interface AccessTokenClaims {
  sessionId: string;
  expiresAt: Date;
}

/** Undefined when `token` is invalid or expired. */
export async function verifyAccessToken(
  token: string,
  secretKey: string,
  now: Date,
): Promise<AccessTokenClaims | undefined> {
  try {
    const key = await getSigningKey(secretKey);
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return { sessionId: payload.sid, expiresAt: fromUnixTime(payload.exp) };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

/** A phone sends one token with many requests, so its signature is verified once. Its expiry is checked each time. */
export class AccessTokenVerifier {
  private readonly claimsByToken = new LRUCache<string, AccessTokenClaims>({ max: MAX_CACHED_TOKEN_COUNT });

  constructor(private readonly secretKey: string) {}

  /** Undefined when `token` is invalid or expired. */
  async getSessionId(token: string, now: Date): Promise<string | undefined> {
    const claims = this.claimsByToken.get(token) ?? (await verifyAccessToken(token, this.secretKey, now));
    if (!claims || claims.expiresAt <= now) {
      return undefined;
    }
    this.claimsByToken.set(token, claims);
    return claims.sessionId;
  }
}
