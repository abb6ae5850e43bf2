import { randomInt } from 'node:crypto';

import { ACTIVATION_CODE_ALPHABET, ACTIVATION_CODE_LENGTH, normalizeActivationCode } from '@sorrel/domain';
import { addYears } from 'date-fns/addYears';
import times from 'lodash/times';

import { computeKeyedHash, findWithAnyKey } from '../../keys';
import type { SecretKeys } from '../../settings';
import type { ActivationCode, LicenceStore } from './licenceStore';

export const DEFAULT_LICENCE_DAYS = 90;
const CODE_LIFETIME_YEARS = 1;

function hashActivationCode(secretKey: string, code: string): string {
  return computeKeyedHash(secretKey, 'activation-code', normalizeActivationCode(code));
}

export function findActivationCode(
  store: LicenceStore,
  keys: SecretKeys,
  code: string,
): Promise<ActivationCode | undefined> {
  return findWithAnyKey(keys, key => store.findCode(hashActivationCode(key, code)));
}

export function getCodeStatus(code: ActivationCode, now: Date): 'used' | 'void' | 'expired' | 'unused' {
  if (code.usedAt) {
    return 'used';
  }
  if (code.voidedAt) {
    return 'void';
  }
  return code.expiresAt <= now ? 'expired' : 'unused';
}

function generateCode(): string {
  return times(
    ACTIVATION_CODE_LENGTH,
    () => ACTIVATION_CODE_ALPHABET[randomInt(ACTIVATION_CODE_ALPHABET.length)],
  ).join('');
}

interface IssueOptions {
  secretKey: string;
  count: number;
  durationDays: number;
  now: Date;
}

/** Returns the new codes in plain text. Only their hashes are stored. */
export async function issueActivationCodes(
  store: LicenceStore,
  { secretKey, count, durationDays, now }: IssueOptions,
): Promise<string[]> {
  const codes = times(count, generateCode);
  await store.insertCodes(
    codes.map(code => ({
      codeHash: hashActivationCode(secretKey, code),
      durationDays,
      expiresAt: addYears(now, CODE_LIFETIME_YEARS),
      usedAt: null,
      usedBy: null,
      voidedAt: null,
    })),
  );
  return codes;
}
