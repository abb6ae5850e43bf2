import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createUser, startPostgresServer } from '../../../../test/support/testServer';
import { migrateDatabase } from '../../database/migrate';

it('edits a profile that was stored before the migration 0021_profile_timestamps', async () => {
  const server = await startPostgresServer();
  onTestFinished(() => server.close());
  const user = await createUser(server);
  await sql`alter table users drop column profile_timestamps`.execute(server.database);
  await sql`delete from kysely_migration where name = '0021_profile_timestamps'`.execute(server.database);

  await migrateDatabase(server.database);

  const edit = { fitnessLevel: 3, editedAt: '2027-01-11T09:00:00.000Z' };
  const { body } = await user.sendRequest('PATCH', '/me/profile', edit);
  expect(body).toEqual({ ...user.profile, fitnessLevel: 3 });
});
