import { WORD_GROUP_NAMES } from '@sorrel/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { listContentFields, type ContentField } from './contentFields';

/** Copies the domain's schemas and vocabularies to the tables that the validation triggers read. */
export async function seedValidationRules(transaction: Database): Promise<void> {
  const tables = transaction.withTables<{ contentFields: ContentField; chatWordGroups: { name: string } }>();
  const wordGroups = [...WORD_GROUP_NAMES].map(name => ({ name }));
  // Concurrent seeding would otherwise insert the same keys twice.
  await sql`lock table content_fields in exclusive mode`.execute(tables);
  await tables.deleteFrom('contentFields').execute();
  await tables.insertInto('contentFields').values(listContentFields()).execute();
  await tables.deleteFrom('chatWordGroups').execute();
  await tables.insertInto('chatWordGroups').values(wordGroups).execute();
}
