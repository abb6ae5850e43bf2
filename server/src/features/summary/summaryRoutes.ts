import { summaryFileSchema, summaryRequestSchema } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { renderQueue } from '../../load/jobQueues';
import { consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { loadSummary } from './loadSummary';
import { renderSummary } from './renderSummary';

const SUMMARY_RATE_LIMIT: RateLimit = { name: 'summary', maxAttempts: 20, windowMin: 10 };

export function registerSummaryRoutes(api: Api, dependencies: Dependencies): void {
  api.post(
    '/summary',
    {
      config: { access: 'anyLicence' },
      schema: {
        summary: 'Render own check-ins, activity and open questions as a PDF for a doctor; stores nothing',
        body: summaryRequestSchema,
        response: { 200: summaryFileSchema },
      },
    },
    async ({ caller, body }) => {
      const pdf = await renderQueue.runTask(async () => {
        await consumeAttempt(dependencies, SUMMARY_RATE_LIMIT, caller.userId);
        return renderSummary(await loadSummary(dependencies, caller.userId, body));
      });
      return { fileName: `Sorrel-summary-${body.today}.pdf`, data: pdf.toString('base64') };
    },
  );
}
