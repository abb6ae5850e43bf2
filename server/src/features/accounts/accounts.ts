import { randomUUID } from 'node:crypto';

import {
  applyProfileEdit,
  normalizeEmail,
  normalizeNickname,
  profileSchema,
  type Account,
  type LoginRequest,
  type Profile,
  type ProfileEdit,
} from '@sorrel/domain';
import max from 'lodash/max';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { presentLicence, type LicencePeriod } from '../licences/activation';
import { clearAttempts, consumeAttempt } from '../rateLimits/rateLimits';
import { hashPassword, PASSWORD_RATE_LIMIT, verifyPassword } from './passwords';
import type { User } from './userStore';

/** The user with these credentials, if any. Rate-limited per e-mail address. */
export async function findUserByCredentials(
  dependencies: Dependencies,
  credentials: LoginRequest,
): Promise<User | undefined> {
  const email = normalizeEmail(credentials.email);
  await consumeAttempt(dependencies, PASSWORD_RATE_LIMIT, email);
  const user = await dependencies.stores.users.findByEmail(email);
  if (!(await verifyPassword(credentials.password, user?.passwordHash))) {
    return undefined;
  }
  await clearAttempts(dependencies, PASSWORD_RATE_LIMIT, email);
  return user;
}

/** For a signed-in user. Refuses with a 403, because a client answers a 401 by refreshing its tokens. */
export async function confirmPassword(
  dependencies: Dependencies,
  userId: string,
  password: string,
): Promise<void> {
  const { email } = await getAccount(dependencies, userId);
  if (!(await findUserByCredentials(dependencies, { email, password }))) {
    throw new ApiError('wrong_password');
  }
}

export async function registerUser(
  { stores, clock }: Dependencies,
  credentials: LoginRequest,
): Promise<User> {
  const user: User = {
    id: randomUUID(),
    email: normalizeEmail(credentials.email),
    passwordHash: await hashPassword(credentials.password),
    profile: null,
    profileTimestamps: {},
    nicknameKey: null,
    consentedAt: clock.now(),
    createdAt: clock.now(),
  };
  if (!(await stores.users.insert(user))) {
    throw new ApiError('email_taken');
  }
  return user;
}

export function presentAccount(
  user: Pick<User, 'id' | 'email' | 'createdAt' | 'profile' | 'profileTimestamps'>,
  licence: LicencePeriod | undefined,
  now: Date,
): Account {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    licence: licence ? presentLicence(licence, now) : null,
    profile: user.profile,
    profileEditedAt: max(Object.values(user.profileTimestamps)),
  };
}

export async function getAccount({ stores, clock }: Dependencies, userId: string): Promise<Account> {
  const [user, licence] = await Promise.all([
    stores.users.findById(userId),
    stores.licences.findLicence(userId),
  ]);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return presentAccount(user, licence, clock.now());
}

function toFirstProfile({ previous, editedAt, ...fields }: ProfileEdit): Profile {
  if (!profileSchema.isValidSync(fields, { strict: true })) {
    throw new ApiError('profile_required');
  }
  return fields;
}

/** Merges `edit` into the stored profile. Without a stored profile, `edit` must have every field. */
export function saveProfile({ stores }: Dependencies, userId: string, edit: ProfileEdit): Promise<Profile> {
  return stores.runTransaction(`user:${userId}`, async ({ users }) => {
    const user = await users.findById(userId);
    if (!user) {
      throw new ApiError('unauthenticated');
    }
    const merged = applyProfileEdit(user.profile ?? toFirstProfile(edit), edit, user.profileTimestamps);
    const profile = { ...merged.profile, nickname: normalizeNickname(merged.profile.nickname) };
    const nicknameKey = profile.nickname.toLowerCase();
    if (
      !(await users.updateProfile(userId, { profile, profileTimestamps: merged.timestamps, nicknameKey }))
    ) {
      throw new ApiError('nickname_taken');
    }
    return profile;
  });
}
