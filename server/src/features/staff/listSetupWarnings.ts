import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** Problems that an operator or editor must resolve, but that must not stop a release. */
export async function listSetupWarnings(database: Database): Promise<string[]> {
  const { rows } = await sql<{ warning: string }>`
    select format('The role %s does not exist. See docs/staff.md.', role_name) as warning
    from unnest(array['sorrel_editor', 'sorrel_moderator']) role_name where to_regrole(role_name) is null
    union all
    select format('%s "%s": %s refers to "%s", which %s.', table_name, id, field, target_id, problem)
    from broken_references
  `.execute(database);
  return rows.map(row => row.warning);
}
