import { COLLECTIONS, type RecordChange, type SyncPage } from '@sorrel/domain';

import { patchProfile } from '../services/accountApi';
import type { ApiClient } from '../services/apiClient';
import { isRefusal } from '../services/requestError';
import { fetchSyncPage, sendRecordChange } from '../services/syncApi';
import type { AccountRepository } from './accountRepository';
import type { ContentRepository } from './contentRepository';
import type { FindingRepository } from './findingRepository';
import { isBlockedByUpload, isUpload, pullFindings, pushFindingWrite } from './findingSync';
import type { Outbox, OutboxEntry } from './outbox';
import { createRecordCacheWrite, type RecordRepository } from './recordRepository';

export interface SyncDependencies {
  api: ApiClient;
  outbox: Outbox;
  account: AccountRepository;
  records: RecordRepository;
  content: ContentRepository;
  findings: FindingRepository;
}

/** Takes the key from `storedValue`, because the server lower-cases an upper-case UUID in `change`. */
function toConfirmedChange(change: RecordChange, storedValue: unknown): RecordChange {
  const collection = COLLECTIONS.find(({ name }) => name === change.collection);
  const key = collection && storedValue !== null ? collection.getKey(storedValue) : change.key;
  return { ...change, key, value: storedValue };
}

async function sendEntry(dependencies: SyncDependencies, entry: OutboxEntry): Promise<void> {
  const { api, outbox, account } = dependencies;
  const { write } = entry;
  switch (write.kind) {
    case 'record': {
      const confirmedChange = toConfirmedChange(write.change, await sendRecordChange(api, write.change));
      return outbox.removeEntry(entry, [createRecordCacheWrite(confirmedChange)]);
    }
    case 'profile':
      await account.cacheEditedProfile(await patchProfile(api, write.changes));
      return outbox.removeEntry(entry);
    case 'finding':
      return pushFindingWrite(dependencies, entry, write);
  }
}

/** Images go last, so that a slow upload never delays a small write. */
function findNextEntry(outbox: Outbox): OutboxEntry | undefined {
  const sendableEntries = outbox
    .listEntries()
    .filter(entry => !entry.refusalCode && !isBlockedByUpload(outbox, entry));
  return sendableEntries.find(entry => !isUpload(entry)) ?? sendableEntries[0];
}

async function pushOutbox(dependencies: SyncDependencies): Promise<void> {
  const { outbox } = dependencies;
  for (let entry = findNextEntry(outbox); entry; entry = findNextEntry(outbox)) {
    try {
      await sendEntry(dependencies, entry);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await outbox.setRefusalCode(entry, error.code);
    }
  }
}

async function pullPage({ api, account, records }: SyncDependencies): Promise<SyncPage> {
  const accountAtStart = account.getCachedAccount();
  const page = await fetchSyncPage(api, await records.getSyncCursor());
  await records.cacheSyncPage(page);
  // An activation or a profile saved during the request is newer than the account in this page.
  if (account.getCachedAccount() === accountAtStart) {
    await account.cacheAccount(page.account);
  }
  return page;
}

async function pullChanges(dependencies: SyncDependencies): Promise<void> {
  let page = await pullPage(dependencies);
  while (page.hasMore) {
    page = await pullPage(dependencies);
  }
  if (page.account.licence?.status === 'active') {
    await dependencies.content.updateContent(page.contentVersion);
  }
  await pullFindings(dependencies, page.walletRevision);
}

/** One sync: push the outbox in order, pull the records, then update the content and the wallet. */
export async function synchronize(dependencies: SyncDependencies): Promise<void> {
  try {
    await pushOutbox(dependencies);
  } catch (error) {
    // An image that keeps timing out must not hold back a renewed licence or another device's precaution.
    const failedEntry = findNextEntry(dependencies.outbox);
    if (failedEntry && isUpload(failedEntry)) {
      await pullChanges(dependencies);
    }
    throw error;
  }
  await pullChanges(dependencies);
}
