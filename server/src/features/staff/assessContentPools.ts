import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { listContentItems } from '../content/contentItems';
import { createContentStore } from '../content/contentStore';
import {
  listExercisePools,
  listHabitPools,
  listMindSessionPools,
  listRecipePools,
  type ContentPool,
} from './contentPools';

/** Stores the items of each pool, so that the view `thin_pools` needs no suitability or derivation rule of its own. */
export function assessContentPools(database: Database): Promise<void> {
  const tables = database.withTables<{ poolAssessments: ContentPool }>();
  const store = createContentStore(database);
  return tables.transaction().execute(async transaction => {
    // Concurrent assessments would otherwise insert the same keys twice.
    await sql`lock table pool_assessments in exclusive mode`.execute(transaction);
    const pools = [
      ...listRecipePools(await listContentItems(store, 'recipes', console)),
      ...listExercisePools(await listContentItems(store, 'exercises', console)),
      ...listHabitPools(await listContentItems(store, 'habits', console)),
      ...listMindSessionPools(await listContentItems(store, 'mind-sessions', console)),
    ];
    await transaction.deleteFrom('poolAssessments').execute();
    await transaction.insertInto('poolAssessments').values(pools).execute();
  });
}
