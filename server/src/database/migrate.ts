import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Migrator, sql, type Migration } from 'kysely';

import type { Database } from './connection';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
      await sql.raw(statements).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter(fileName => fileName.endsWith('.sql'));
  return Object.fromEntries(
    fileNames.map(fileName => [path.basename(fileName, '.sql'), createMigration(fileName)]),
  );
}

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error as Error;
  }
}
