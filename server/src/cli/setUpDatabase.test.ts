import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { runScript } from '../../../test/support/runScript';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase';

const { url, database, drop } = await createTemporaryDatabase();
const result = await runScript('server/src/cli/setUpDatabase.ts', [], { DATABASE_URL: url });
afterAll(drop);

async function countRows(table) {
  const { rows } = await sql`select count(*)::integer from ${sql.table(table)}`.execute(database);
  return rows[0].count;
}

describe('the db:setup command', () => {
  it('finds no fault in the shipped content', () => {
    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('seeds the content', async () => {
    expect(await countRows('recipes')).toBeGreaterThan(0);
  });

  it.each(['users', 'activation_codes'])('creates no %s', async table => {
    expect(await countRows(table)).toBe(0);
  });
});
