import { listShareFindingIds, type FindingWithImage } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { readFindingWithImage } from '../findings/readFindings';
import { findLiveShare } from './shares';
import type { StoredShare } from './shareStore';

/**
 * Decrypts each finding of `share` only when the consumer asks for it. Ends early if the link expires or is
 * revoked meanwhile, so that a paused download does not outlive it.
 */
export async function* readSharedFindings(
  dependencies: Dependencies,
  share: StoredShare,
  token: string,
): AsyncGenerator<FindingWithImage> {
  for (const findingId of listShareFindingIds(share)) {
    const liveShare = await findLiveShare(dependencies, token);
    const finding = liveShare && (await readFindingWithImage(dependencies, share.ownerId, findingId));
    if (!finding) {
      return;
    }
    yield finding;
  }
}
