import { randomBytes, randomUUID } from 'node:crypto';

import {
  getShareExpiry,
  getShareStatus,
  listShareFindingIds,
  type CreatedShare,
  type Share,
  type ShareRequest,
} from '@sorrel/domain';
import trimEnd from 'lodash/trimEnd';

import type { Dependencies } from '../../dependencies';
import { createUserCipher } from '../../encryption';
import { ApiError } from '../../http/apiError';
import { computeKeyedHash, findWithAnyKey } from '../../keys';
import { getWalletLockKey } from '../findings/writeFindings';
import { consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';
import type { StoredShare } from './shareStore';

const TOKEN_LENGTH_BYTES = 32;
const SHARE_RATE_LIMIT: RateLimit = { name: 'share', maxAttempts: 100, windowMin: 60 };

function hashToken(secretKey: string, token: string): string {
  return computeKeyedHash(secretKey, 'share-token', token);
}

export function getLabelContext(shareId: string): string {
  return `shares/${shareId}/recipientLabel`;
}

export async function createShare(
  dependencies: Dependencies,
  ownerId: string,
  { findingId, additionalFindingIds = [], recipientLabel, days }: ShareRequest,
): Promise<CreatedShare> {
  const { stores, clock, settings } = dependencies;
  await consumeAttempt(dependencies, SHARE_RATE_LIMIT, ownerId);
  const id = randomUUID();
  // Hexadecimal, because messaging apps drop a trailing dash or underscore when they detect a link.
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('hex');
  const cipher = createUserCipher(settings.secretKey, ownerId);
  const createdAt = clock.now();

  // The lock keeps a concurrent deletion of a finding from missing this share.
  await stores.runTransaction(getWalletLockKey(ownerId), async ({ findings, shares }) => {
    for (const sharedId of listShareFindingIds({ findingId, additionalFindingIds })) {
      const finding = await findings.find(ownerId, sharedId);
      if (!finding?.encryptedDetails) {
        throw new ApiError('not_found');
      }
    }
    await shares.insert({
      id,
      ownerId,
      findingId,
      additionalFindingIds,
      encryptedRecipientLabel: cipher.encrypt(Buffer.from(recipientLabel), getLabelContext(id)),
      tokenHash: hashToken(settings.secretKey, token),
      createdAt,
      expiresAt: getShareExpiry(createdAt, days),
      revoked: false,
      views: 0,
    });
  });
  return { id, url: `${trimEnd(settings.publicUrl, '/')}/s/${token}` };
}

/** Every share of the owner, newest first, including expired and revoked ones. */
export async function listShares({ stores, settings }: Dependencies, ownerId: string): Promise<Share[]> {
  const cipher = createUserCipher(settings.secretKey, ownerId);
  const rows = await stores.shares.listByOwner(ownerId);
  return rows.map(row => ({
    id: row.id,
    findingId: row.findingId,
    additionalFindingIds: row.additionalFindingIds,
    recipientLabel: cipher.decrypt(row.encryptedRecipientLabel, getLabelContext(row.id)).toString(),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    revoked: row.revoked,
    views: row.views,
  }));
}

export async function findLiveShare(
  { stores, clock, settings }: Dependencies,
  token: string,
): Promise<StoredShare | undefined> {
  const share = await findWithAnyKey(settings, key => stores.shares.findByTokenHash(hashToken(key, token)));
  return share && getShareStatus(share, clock.now()) === 'live' ? share : undefined;
}
