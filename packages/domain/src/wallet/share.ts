import { addHours } from 'date-fns/addHours';
import toLower from 'lodash/toLower';
import uniqBy from 'lodash/uniqBy';
import { array, boolean, number, object, string, type InferType } from 'yup';

import { createTimestampField } from '../schemaFields';

export const SHARE_LIFETIME_DAYS = [1, 7, 30] as const;
type ShareLifetimeDays = (typeof SHARE_LIFETIME_DAYS)[number];

const MAX_RECIPIENT_LABEL_LENGTH = 80;

/** The most findings that one link shows, `findingId` included. */
export const MAX_SHARE_PAGE_COUNT = 10;

/** The findings of a link, in the order in which the recipient sees them. */
export function listShareFindingIds({
  findingId,
  additionalFindingIds,
}: {
  findingId: string;
  additionalFindingIds?: string[];
}): string[] {
  return [findingId, ...(additionalFindingIds ?? [])];
}

export const shareOptionsSchema = object({
  recipientLabel: string().required().trim().max(MAX_RECIPIENT_LABEL_LENGTH),
  days: number<ShareLifetimeDays>().required().oneOf(SHARE_LIFETIME_DAYS),
});
export type ShareOptions = InferType<typeof shareOptionsSchema>;

export const shareRequestSchema = shareOptionsSchema
  .shape({
    findingId: string().required().uuid(),
    additionalFindingIds: array(string().required().uuid()).max(MAX_SHARE_PAGE_COUNT - 1),
  })
  .test('unique-findings', 'findingId and additionalFindingIds must not repeat an id', request => {
    const findingIds = listShareFindingIds(request);
    return uniqBy(findingIds, toLower).length === findingIds.length;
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
  additionalFindingIds: array(string().required().uuid()).required(),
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
