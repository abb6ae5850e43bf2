import type { SyncPage } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/apiError';
import { cursorQuerySchema } from '../../http/routeSchemas';
import { presentAccount } from '../accounts/accounts';

const PAGE_SIZE = 500;

async function getSyncPage(
  { stores, clock }: Dependencies,
  userId: string,
  cursor: string,
): Promise<SyncPage> {
  const state = await stores.syncStates.find(userId);
  if (!state) {
    throw new ApiError('unauthenticated');
  }
  const { activatedAt, validUntil, contentVersion, recordRevision, walletRevision } = state;
  const licence = activatedAt && validUntil ? { activatedAt, validUntil } : undefined;
  const hasChanges = BigInt(recordRevision) > BigInt(cursor);
  const records = hasChanges ? await stores.records.listChanges(userId, cursor, PAGE_SIZE) : [];
  return {
    account: presentAccount(state, licence, clock.now()),
    contentVersion,
    walletRevision,
    items: records.map(({ collection, key, value }) => ({ collection, key, value })),
    cursor: records.at(-1)?.revision ?? cursor,
    hasMore: records.length === PAGE_SIZE,
  };
}

export function registerSyncRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/sync',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get the account and the own records written after a cursor',
        querystring: cursorQuerySchema,
      },
    },
    ({ caller, query: { cursor = '0' } }) => getSyncPage(dependencies, caller.userId, cursor),
  );
}
