import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { getDatabaseUrl, withMaintenanceDatabase } from '../../dev/server/databases';
import { connectDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';

/** A new, migrated database without content. */
export async function createTemporaryDatabase() {
  const name = `sorrel_test_${randomBytes(8).toString('hex')}`;
  await withMaintenanceDatabase(maintenance => sql`create database ${sql.id(name)}`.execute(maintenance));
  const url = getDatabaseUrl(name);
  const database = connectDatabase(url);
  await migrateDatabase(database);

  async function drop() {
    await database.destroy();
    await withMaintenanceDatabase(maintenance =>
      sql`drop database ${sql.id(name)} with (force)`.execute(maintenance),
    );
  }
  return { url, database, drop };
}
