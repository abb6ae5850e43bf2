import { createTimeZoneField } from '@sorrel/domain';
import { object } from 'yup';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { renderQueue } from '../../load/jobQueues';
import { limitExportTransfers } from '../../load/transferHooks';
import { consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { createExportStream } from './exportArchive';

export const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxAttempts: 30, windowMin: 60 };

const exportQuerySchema = object({ timeZone: createTimeZoneField().optional() });

export function registerExportRoutes(api: Api, dependencies: Dependencies): void {
  api.get(
    '/me/export',
    {
      config: { access: 'account' },
      preParsing: limitExportTransfers,
      schema: { summary: 'Download all own data as a ZIP archive', querystring: exportQuerySchema },
    },
    async ({ caller, query: { timeZone = 'UTC' } }, reply) => {
      const archiveStream = await renderQueue.runTask(async () => {
        await consumeAttempt(dependencies, EXPORT_RATE_LIMIT, caller.userId);
        return createExportStream(dependencies, caller.userId, timeZone);
      });
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="sorrel-export.zip"')
        .send(archiveStream);
    },
  );
}
