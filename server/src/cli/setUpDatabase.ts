import map from 'lodash/map';

import { withDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { checkContent } from '../features/content/checkContent';
import { loadContentTables } from '../features/content/contentSources';
import { seedContent } from '../features/content/seedContent';
import { assessContentPools } from '../features/staff/assessContentPools';
import { listSetupWarnings } from '../features/staff/listSetupWarnings';
import { environmentSchema, readEnvironment } from '../settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { DATABASE_URL } = readEnvironment(environmentSchema.pick(['DATABASE_URL']));
  const tables = loadContentTables();
  const faults = checkContent(tables);
  if (faults.length > 0) {
    throw new Error(`The content has faults, so nothing was seeded:\n${faults.join('\n')}`);
  }
  await withDatabase(DATABASE_URL, async database => {
    await migrateDatabase(database);
    await seedContent(database, tables);
    await assessContentPools(database);
    for (const warning of await listSetupWarnings(database)) {
      console.warn(warning);
    }
  });
  const rowCounts = map(tables, (rows, table) => `${rows.length} ${table}`);
  console.log(`The database is up to date: ${rowCounts.join(', ')}.`);
});
