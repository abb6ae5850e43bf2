import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';
import { renderQueue } from '../../load/jobQueues';
import { assessContentPools } from './assessContentPools';

const POLL_INTERVAL_MS = 5000;

async function assessIfStale(database: Database, log: FastifyBaseLogger): Promise<void> {
  const { rows: currentPools } = await executeSql(
    database,
    'select from content_pools where not is_stale limit 1',
  );
  if (currentPools.length === 0) {
    await renderQueue.runTask(() => assessContentPools(database, log));
  }
}

/**
 * Keeps the view `content_pools` current. It polls, because a LISTEN would miss the changes made while it was
 * disconnected. Returns the function that stops it and waits for an assessment in progress.
 */
export function watchContentPools(database: Database, log: FastifyBaseLogger): () => Promise<void> {
  let activeRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    activeRun ??= assessIfStale(database, log)
      .catch((error: Error) => log.warn({ reason: error.message }, 'Assessing the content pools failed'))
      .finally(() => {
        activeRun = undefined;
      });
  }, POLL_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await activeRun;
  };
}
