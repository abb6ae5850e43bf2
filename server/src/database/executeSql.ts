import { CompiledQuery, type QueryResult } from 'kysely';

import type { Database } from './connection';

/**
 * Runs `text` without the query builder, whose cost is significant on the most frequent requests.
 * `text` must never contain request input: pass it in `parameters`, as `$1` and so on. Row keys are camel case.
 */
export function executeSql<Row>(
  database: Database,
  text: string,
  parameters: unknown[] = [],
): Promise<QueryResult<Row>> {
  return database.executeQuery<Row>(CompiledQuery.raw(text, parameters));
}
