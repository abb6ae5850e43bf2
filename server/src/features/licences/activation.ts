import { computeValidUntil, getLicenceStatus, type Licence } from '@sorrel/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { Dependencies } from '../../dependencies';
import { ApiError, RateLimitError } from '../../http/apiError';
import { getAttemptKey } from '../rateLimits/rateLimits';
import { findActivationCode, getCodeStatus } from './activationCodes';
import type { ActivationCode, LicenceStore, StoredLicence } from './licenceStore';

const MAX_FAILURES = 5;
const FAILURE_WINDOW_MIN = 10;
const BLOCK_DURATION_MIN = 15;

const ERROR_CODES_BY_STATUS = { used: 'code_used', void: 'code_invalid', expired: 'code_expired' } as const;

export type LicencePeriod = Pick<StoredLicence, 'activatedAt' | 'validUntil'>;

export function presentLicence({ activatedAt, validUntil }: LicencePeriod, now: Date): Licence {
  return {
    activatedAt: activatedAt.toISOString(),
    validUntil: validUntil.toISOString(),
    status: getLicenceStatus(validUntil, now),
  };
}

async function redeemCode(
  store: LicenceStore,
  userId: string,
  code: ActivationCode | undefined,
  now: Date,
): Promise<StoredLicence | ApiError> {
  if (!code) {
    return new ApiError('code_invalid');
  }
  const { codeHash } = code;
  const current = await store.findLicence(userId);
  // A retry after a lost reply must neither fail nor extend the licence twice.
  if (code.usedBy === userId && current && getLicenceStatus(current.validUntil, now) === 'active') {
    return current;
  }
  const status = getCodeStatus(code, now);
  if (status !== 'unused') {
    return new ApiError(ERROR_CODES_BY_STATUS[status]);
  }
  if (!(await store.updateUnusedCode(codeHash, { usedAt: now, usedBy: userId }))) {
    return new ApiError('code_used');
  }
  const validUntil = computeValidUntil(current?.validUntil, code.durationDays, now);
  const licence = { userId, codeHash, activatedAt: now, validUntil };
  await store.upsertLicence(licence);
  return licence;
}

export async function activateLicence(
  { stores, clock, settings }: Dependencies,
  userId: string,
  code: string,
): Promise<Licence> {
  const now = clock.now();
  const failureKey = getAttemptKey(settings.secretKey, 'activation-failure', userId);
  const blockKey = getAttemptKey(settings.secretKey, 'activation-block', userId);

  // Refusals are returned, not thrown, so that the transaction commits the failure count.
  const result = await stores.runTransaction(`user:${userId}`, async ({ attempts, licences }) => {
    const [block] = await attempts.listActive(blockKey, now);
    if (block) {
      return new RateLimitError(block.expiresAt, now);
    }
    const storedCode = await findActivationCode(licences, settings, code);
    const redemption = await redeemCode(licences, userId, storedCode, now);
    if (!(redemption instanceof ApiError)) {
      return redemption;
    }
    await attempts.insert({ key: failureKey, expiresAt: addMinutes(now, FAILURE_WINDOW_MIN) });
    const failures = await attempts.listActive(failureKey, now);
    if (failures.length < MAX_FAILURES) {
      return redemption;
    }
    const blockedUntil = addMinutes(now, BLOCK_DURATION_MIN);
    await attempts.insert({ key: blockKey, expiresAt: blockedUntil });
    return new RateLimitError(blockedUntil, now);
  });

  if (result instanceof ApiError) {
    throw result;
  }
  return presentLicence(result, now);
}
