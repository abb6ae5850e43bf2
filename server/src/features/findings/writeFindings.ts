import {
  isNewerEdit,
  MAX_FINDING_COUNT,
  type Finding,
  type FindingEdit,
  type FindingUpload,
} from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { FindingCipher, type EncryptedFinding } from './findingCipher';
import type { FindingStore } from './findingStore';
import { sanitizeImage } from './sanitizeImage';

/** Writes to one wallet run one at a time, so revision order is commit order and a cursor never skips a write. */
export function getWalletLockKey(userId: string): string {
  return `wallet:${userId}`;
}

async function writeRevision(
  findings: FindingStore,
  userId: string,
  finding: EncryptedFinding,
  now: Date,
): Promise<void> {
  // The time as a lower bound keeps revisions ahead of every device's cursor after a backup is restored.
  const revision = Math.max(Number(await findings.getLatestRevision(userId)) + 1, now.getTime());
  await findings.upsert({ ...finding, userId, revision: String(revision) });
}

function decryptUnlessDeleted(cipher: FindingCipher, row: EncryptedFinding): Finding {
  const finding = cipher.decryptFinding(row);
  if (!finding) {
    throw new ApiError('finding_deleted');
  }
  return finding;
}

/** A repeated upload of an id changes nothing, so a retry undoes neither an edit nor a deletion. */
export async function createFinding(
  { stores, clock, settings }: Dependencies,
  userId: string,
  { imageData: uploadedImageData, ...details }: FindingUpload,
): Promise<Finding> {
  const cipher = new FindingCipher(settings.secretKey, userId);
  const { imageData, thumbnailData } = await sanitizeImage(uploadedImageData);
  return stores.runTransaction(getWalletLockKey(userId), async ({ findings }) => {
    const row = await findings.find(userId, details.id);
    if (row) {
      return decryptUnlessDeleted(cipher, row);
    }
    if ((await findings.countFindings(userId)) >= MAX_FINDING_COUNT) {
      throw new ApiError('wallet_full');
    }
    const now = clock.now();
    const finding = { ...details, thumbnailData, createdAt: now.toISOString(), editedAt: null };
    await writeRevision(findings, userId, cipher.encryptFinding(finding), now);
    const encryptedImage = cipher.encryptImage(finding.id, Buffer.from(imageData, 'base64'));
    await findings.insertImage({ userId, findingId: finding.id, encryptedImage });
    return finding;
  });
}

export function editFinding(
  { stores, clock, settings }: Dependencies,
  userId: string,
  id: string,
  edit: FindingEdit,
): Promise<Finding> {
  const cipher = new FindingCipher(settings.secretKey, userId);
  return stores.runTransaction(getWalletLockKey(userId), async ({ findings }) => {
    const row = await findings.find(userId, id);
    if (!row) {
      throw new ApiError('not_found');
    }
    const stored = decryptUnlessDeleted(cipher, row);
    if (!isNewerEdit(edit, stored.editedAt)) {
      return stored;
    }
    const edited = { ...stored, ...edit };
    await writeRevision(findings, userId, cipher.encryptFinding(edited), clock.now());
    return edited;
  });
}

/** Also leaves a tombstone for an unknown id, because its upload can still be in flight. */
export function deleteFinding({ stores, clock }: Dependencies, userId: string, id: string): Promise<void> {
  return stores.runTransaction(getWalletLockKey(userId), async ({ findings, shares }) => {
    await writeRevision(
      findings,
      userId,
      { id, encryptedDetails: null, encryptedThumbnail: null },
      clock.now(),
    );
    await findings.deleteImage(userId, id);
    await shares.revokeByFinding(userId, id);
  });
}
