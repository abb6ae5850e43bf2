import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createRequester, createUser, startPostgresServer } from '../../../../test/support/testServer';
import { shareFinding, uploadFinding } from '../../../../test/support/walletFixtures';
import { migrateDatabase } from '../../database/migrate';

it('opens a link that was stored before the migration 0014_share_pages', async () => {
  const server = await startPostgresServer();
  onTestFinished(() => server.close());
  const user = await createUser(server);
  const share = await shareFinding(user, (await uploadFinding(user)).id);
  await sql`alter table shares drop column additional_finding_ids`.execute(server.database);
  await sql`delete from kysely_migration where name = '0014_share_pages'`.execute(server.database);

  await migrateDatabase(server.database);

  expect((await createRequester(server)('POST', share.path)).body).toContain('Blood test');
});
