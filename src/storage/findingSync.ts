import type { ApiClient } from '../services/apiClient';
import {
  fetchFindingPage,
  sendFindingDeletion,
  sendFindingEdit,
  sendFindingUpload,
} from '../services/findingsApi';
import { hasErrorCode } from '../services/requestError';
import {
  createFindingCacheDeletions,
  createFindingCacheWrite,
  createImageCacheWrite,
  findUploadEntry,
  type FindingRepository,
} from './findingRepository';
import type { FindingWrite, Outbox, OutboxEntry } from './outbox';

interface FindingSyncDependencies {
  api: ApiClient;
  outbox: Outbox;
  findings: FindingRepository;
}

export function isUpload({ write }: OutboxEntry): boolean {
  return write.kind === 'finding' && write.action === 'upload';
}

/** The server can edit only a finding that it has. */
export function isBlockedByUpload(outbox: Outbox, { write }: OutboxEntry): boolean {
  return (
    write.kind === 'finding' && write.action === 'edit' && findUploadEntry(outbox, write.id) !== undefined
  );
}

/** Removes a deleted finding from the cache and the outbox, so an image that is still queued is never sent. */
async function purgeFinding(outbox: Outbox, id: string): Promise<void> {
  const entries = outbox.listEntries().filter(({ write }) => write.kind === 'finding' && write.id === id);
  for (const entry of entries) {
    await outbox.removeEntry(entry, createFindingCacheDeletions(id));
  }
}

async function sendWrite(
  { api, outbox }: FindingSyncDependencies,
  entry: OutboxEntry,
  write: FindingWrite,
): Promise<void> {
  const { id } = write;
  switch (write.action) {
    case 'upload': {
      const imageData = await outbox.readAttachment(entry, 'imageData');
      if (imageData === undefined) {
        throw new Error(`Outbox entry ${entry.key} has no imageData attachment`);
      }
      const finding = await sendFindingUpload(api, { id, ...write.details, imageData });
      return outbox.removeEntry(entry, [
        createFindingCacheWrite(finding),
        createImageCacheWrite(id, imageData),
      ]);
    }
    case 'edit':
      return outbox.removeEntry(entry, [createFindingCacheWrite(await sendFindingEdit(api, id, write.edit))]);
    case 'delete':
      await sendFindingDeletion(api, id);
      return purgeFinding(outbox, id);
  }
}

export async function pushFindingWrite(
  dependencies: FindingSyncDependencies,
  entry: OutboxEntry,
  write: FindingWrite,
): Promise<void> {
  try {
    await sendWrite(dependencies, entry, write);
  } catch (error) {
    // An edit gets `not_found` when the user discarded the refused upload before it.
    const isObsolete =
      hasErrorCode(error, 'finding_deleted') || (write.action === 'edit' && hasErrorCode(error, 'not_found'));
    if (!isObsolete) {
      throw error;
    }
    await purgeFinding(dependencies.outbox, write.id);
  }
}

/** Sends no request while the device already has `walletRevision`. */
export async function pullFindings(
  { api, findings }: FindingSyncDependencies,
  walletRevision: string,
): Promise<void> {
  let cursor = await findings.getCursor();
  let hasMore = cursor === undefined || Number(cursor) < Number(walletRevision);
  while (hasMore) {
    const page = await fetchFindingPage(api, cursor);
    await findings.cachePage(page);
    ({ cursor, hasMore } = page);
  }
}
