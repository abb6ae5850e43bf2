import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { iterateContentItems, listContentItems } from '../content/contentItems';
import { createContentStore } from '../content/contentStore';
import {
  listExercisePools,
  listHabitPools,
  listMindSessionPools,
  listRecipePools,
  type ContentPool,
} from './contentPools';

/** Stores the items of each pool, so that the view `thin_pools` needs no suitability or derivation rule of its own. */
export function assessContentPools(
  database: Database,
  log: Pick<FastifyBaseLogger, 'warn'> = console,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // Concurrent assessments would otherwise insert the same keys twice.
    await sql`lock table pool_assessments in exclusive mode`.execute(transaction);
    const store = createContentStore(transaction);
    // Read before the rows, so that a change during the assessment leaves the result stale.
    const contentVersion = await store.getVersion();
    const pools = [
      ...(await listRecipePools(iterateContentItems(store, 'recipes', log))),
      ...listExercisePools(await listContentItems(store, 'exercises', log)),
      ...listHabitPools(await listContentItems(store, 'habits', log)),
      ...listMindSessionPools(await listContentItems(store, 'mind-sessions', log)),
    ];
    const tables = transaction.withTables<{ poolAssessments: ContentPool & { contentVersion: string } }>();
    await tables.deleteFrom('poolAssessments').execute();
    await tables
      .insertInto('poolAssessments')
      .values(pools.map(pool => ({ ...pool, contentVersion })))
      .execute();
  });
}
