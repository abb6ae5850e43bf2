import type { SummaryRequest } from '@sorrel/domain';
import { toByteArray } from 'base64-js';

import type { SharedFile } from '../../../device/sharing';
import { RequestError } from '../../../services/requestError';
import { fetchSummaryFile } from '../../../services/summaryApi';
import type { UserSession } from '../../../session/userSession';

/** Sends the outbox first, and fails rather than return a summary that lacks a queued entry. */
export async function createSummaryFile(
  { api, sync, outbox }: UserSession,
  request: SummaryRequest,
): Promise<SharedFile> {
  const hasUnsentEntries = (): boolean =>
    outbox.listEntries().some(({ write, refusalCode }) => write.kind !== 'finding' && !refusalCode);

  if (hasUnsentEntries()) {
    await sync.requestSync();
  }
  if (hasUnsentEntries()) {
    throw new RequestError('unreachable');
  }
  const { fileName, data } = await fetchSummaryFile(api, request);
  return { fileName, mimeType: 'application/pdf', content: new Uint8Array(toByteArray(data)) };
}
