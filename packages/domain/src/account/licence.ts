import { millisecondsInDay } from 'date-fns/constants';
import { object, string, type InferType } from 'yup';

import { createEnumField, createTimestampField } from '../schemaFields';

export const ACTIVATION_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
export const ACTIVATION_CODE_LENGTH = 16;
const EXPIRY_NOTICE_DAYS = 14;

/** Ignores case, spaces and dashes, and reads 0 as O and 1 as I. */
export function normalizeActivationCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

export const activationSchema = object({ code: string().required().max(100) });
export type ActivationRequest = InferType<typeof activationSchema>;

export const licenceSchema = object({
  activatedAt: createTimestampField(),
  validUntil: createTimestampField(),
  status: createEnumField(['active', 'expired'] as const),
});
export type Licence = InferType<typeof licenceSchema>;

export function getLicenceStatus(validUntil: Date, now: Date): Licence['status'] {
  return now > validUntil ? 'expired' : 'active';
}

export function isLicenceEndingSoon(validUntil: Date, now: Date): boolean {
  return validUntil.getTime() - now.getTime() <= EXPIRY_NOTICE_DAYS * millisecondsInDay;
}

/** A renewal starts when the running licence ends, so an early renewal loses no days. */
export function computeValidUntil(
  currentValidUntil: Date | undefined,
  durationDays: number,
  now: Date,
): Date {
  const startMs = Math.max(now.getTime(), currentValidUntil?.getTime() ?? 0);
  return new Date(startMs + durationDays * millisecondsInDay);
}
