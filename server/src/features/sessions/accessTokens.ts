import { webcrypto } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { errors, jwtVerify, SignJWT } from 'jose';
import memoize from 'lodash/memoize';

import { deriveKey } from '../../keys';

const ACCESS_TOKEN_LIFETIME_MIN = 15;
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

/** The session id in `token`, or undefined when the token is invalid or expired. */
export async function verifyAccessToken(
  token: string,
  secretKey: string,
  now: Date,
): Promise<string | undefined> {
  try {
    const key = await getSigningKey(secretKey);
    const { payload } = await jwtVerify<{ sid: string }>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
