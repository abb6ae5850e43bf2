import type { SyncPage } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { cursorQuerySchema } from '../../http/routeSchemas';
import { getAccount } from '../accounts/accounts';

const PAGE_SIZE = 500;

export function registerSyncRoutes(api: Api, dependencies: Dependencies): void {
  const { stores } = dependencies;

  api.get(
    '/sync',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get the account and the own records written after a cursor',
        querystring: cursorQuerySchema,
      },
    },
    async ({ caller, query: { cursor = '0' } }): Promise<SyncPage> => {
      const [account, contentVersion, walletRevision, records] = await Promise.all([
        getAccount(dependencies, caller.userId),
        stores.content.getVersion(),
        stores.findings.getLatestRevision(caller.userId),
        stores.records.listChanges(caller.userId, cursor, PAGE_SIZE),
      ]);
      return {
        account,
        contentVersion,
        walletRevision,
        items: records.map(({ collection, key, value }) => ({ collection, key, value })),
        cursor: records.at(-1)?.revision ?? cursor,
        hasMore: records.length === PAGE_SIZE,
      };
    },
  );
}
