import { userInfo } from 'node:os';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

// A JavaScript Date would shift a calendar date by the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);
// psql defaults to the operating-system user, whereas pg reads only $USER, which services often lack.
pg.defaults.user ??= userInfo().username;

/** Each store declares the tables it uses with `withTables`. */
export type Database = Kysely<Record<never, never>>;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An unhandled error event ends the process. A query on a lost connection rejects by itself,
  // and the pool opens a new connection for the next one.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError).on('connect', client => client.on('error', ignoreError));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function withDatabase<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl);
  try {
    return await work(database);
  } finally {
    await database.destroy();
  }
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}
