import { addHours } from 'date-fns/addHours';
import { boolean, number, object, string, type InferType } from 'yup';

import { createTimestampField } from '../schemaFields';

export const SHARE_LIFETIME_DAYS = [1, 7, 30] as const;
type ShareLifetimeDays = (typeof SHARE_LIFETIME_DAYS)[number];

const MAX_RECIPIENT_LABEL_LENGTH = 80;

export const shareRequestSchema = object({
  findingId: string().required().uuid(),
  recipientLabel: string().required().trim().max(MAX_RECIPIENT_LABEL_LENGTH),
  days: number<ShareLifetimeDays>().required().oneOf(SHARE_LIFETIME_DAYS),
});
export type ShareRequest = InferType<typeof shareRequestSchema>;

/** `url` holds the token. The server keeps only its hash, so no later reply can repeat it. */
export const createdShareSchema = object({
  id: string().required().uuid(),
  url: string().required(),
});
export type CreatedShare = InferType<typeof createdShareSchema>;

export const shareSchema = object({
  id: string().required().uuid(),
  findingId: string().required().uuid(),
  recipientLabel: string().required(),
  createdAt: createTimestampField(),
  expiresAt: createTimestampField(),
  revoked: boolean().required(),
  views: number().required().integer(),
});
export type Share = InferType<typeof shareSchema>;

/** A day is 24 hours, so the result does not depend on a time zone. */
export function getShareExpiry(createdAt: Date, days: ShareLifetimeDays): Date {
  return addHours(createdAt, days * 24);
}

type ShareStatus = 'live' | 'expired' | 'revoked';

export function getShareStatus(
  share: { revoked: boolean; expiresAt: Date | string },
  now: Date,
): ShareStatus {
  if (share.revoked) {
    return 'revoked';
  }
  return now < new Date(share.expiresAt) ? 'live' : 'expired';
}
