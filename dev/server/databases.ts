import { sql } from 'kysely';

import { withDatabase, type Database } from '../../server/src/database/connection';
import { environment } from '../environment';

export const DEV_DATABASE_URL = environment.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/sorrel_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of the database `name` on the same PostgreSQL server as the dev database. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Creating or dropping a database needs a connection to another one. */
export function withMaintenanceDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  return withDatabase(getDatabaseUrl('postgres'), work);
}

const UNDEFINED_DATABASE = '3D000';

export async function ensureDevDatabase(): Promise<void> {
  try {
    await withDatabase(DEV_DATABASE_URL, database => sql`select 1`.execute(database));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code !== UNDEFINED_DATABASE) {
      const { host } = new URL(DEV_DATABASE_URL);
      throw new Error(
        `Cannot connect to PostgreSQL at ${host} (${message || code}): start it, or set DATABASE_URL.`,
        { cause: error },
      );
    }
    const name = getDatabaseName(DEV_DATABASE_URL);
    await withMaintenanceDatabase(database =>
      sql`create database ${sql.id(name)}`.execute(database.withoutPlugins()),
    );
  }
}
