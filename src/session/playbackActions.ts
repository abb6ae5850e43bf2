import { getNextTimestamp, progressCollection, type Progress } from '@sorrel/domain';

import type { UserSession } from './userSession';

/** Saves where playback resumes, in whole seconds. It never completes the content or undoes a completion. */
export async function savePlaybackPosition(
  { records }: UserSession,
  { contentId, positionSec }: Pick<Progress, 'contentId' | 'positionSec'>,
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(progressCollection, contentId);
  const wholePositionSec = Math.floor(positionSec);
  if (wholePositionSec !== (stored?.positionSec ?? 0)) {
    await records.saveRecord(progressCollection, {
      contentId,
      completedAt: null,
      positionSec: wholePositionSec,
      updatedAt: getNextTimestamp(now, stored?.updatedAt),
    });
  }
}
