import type { TokenPair } from '@sorrel/domain';
import { QueryClient } from '@tanstack/react-query';

import type { Device } from '../device/device';
import { affectsReminders, ReminderReconciler } from '../notifications/reminderReconciler';
import { ApiClient, type TokenListener } from '../services/apiClient';
import { AccountRepository } from '../storage/accountRepository';
import { ContentRepository } from '../storage/contentRepository';
import { FindingRepository } from '../storage/findingRepository';
import { MediaCache } from '../storage/mediaCache';
import { Outbox, type PendingWrite } from '../storage/outbox';
import { RecordRepository } from '../storage/recordRepository';
import { synchronize, type SyncDependencies } from '../storage/synchronize';
import { SyncScheduler } from '../storage/syncScheduler';
import { UserTables, type ChangeListener } from '../storage/userTables';

/** Everything that belongs to one signed-in user. None of it outlives the session. */
export interface UserSession extends SyncDependencies {
  tables: UserTables;
  media: MediaCache;
  reminders: ReminderReconciler;
  sync: SyncScheduler;
  queryClient: QueryClient;
}

export function createQueryClient(): QueryClient {
  // `networkMode: 'always'`: queries read the device, and an online-only mutation must fail at once
  // instead of pausing and running unasked when the connection returns.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function getAffectedQueryKey(write: PendingWrite): string[] {
  switch (write.kind) {
    case 'record':
      return ['records', write.change.collection];
    case 'profile':
      return ['account'];
    case 'finding':
      return ['findings'];
  }
}

/** Reads only the device, so a returning user never waits for the network. */
export async function openUserSession(
  device: Device,
  tokens: TokenPair,
  tokenListener: TokenListener,
): Promise<UserSession> {
  const queryClient = createQueryClient();
  const notifyChange: ChangeListener = queryKey => {
    // Invalidation alone would reuse a first read that is still in flight, and miss this change.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
    if (affectsReminders(queryKey)) {
      void session.reminders.requestReconciliation();
    }
  };

  const api = new ApiClient(device.http, tokens, tokenListener);
  const tables = new UserTables(device.localStore, tokens.userId);
  const sync = new SyncScheduler(
    () => synchronize(session),
    () => notifyChange(['syncStatus']),
  );
  const outbox = new Outbox(tables, {
    onEntryChange(write) {
      notifyChange(getAffectedQueryKey(write));
      notifyChange(['syncStatus']);
    },
    onEntryAdded: () => void sync.requestSync(),
  });
  const records = new RecordRepository(tables, outbox, notifyChange);
  const session: UserSession = {
    api,
    tables,
    sync,
    outbox,
    queryClient,
    account: new AccountRepository(tables, outbox, device.clock, notifyChange),
    records,
    reminders: new ReminderReconciler(device, records, () => notifyChange(['reminderStatus'])),
    content: new ContentRepository(tables, api, notifyChange),
    findings: new FindingRepository(tables, outbox, api, notifyChange),
    media: new MediaCache(device),
  };

  await Promise.all([
    outbox.loadEntries(),
    session.account.loadAccount(),
    session.content.loadVersion(),
    session.media.loadIndex(),
  ]);
  return session;
}
