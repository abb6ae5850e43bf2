import { text } from 'node:stream/consumers';

import { string } from 'yup';

import { withDatabase } from '../database/connection';
import { createPostgresStores } from '../database/postgresStores';
import { eraseUser } from '../features/deletion/eraseUser';
import { environmentSchema, readEnvironment } from '../settings';
import { runCommand } from './runCommand';

const USAGE = 'Usage: erase < FILE, where FILE holds one user id per line';

const userIdSchema = string().required().uuid();

function parseUserIds(input: string): string[] {
  const lines = input.split('\n').map(line => line.trim().toLowerCase());
  const invalidIndex = lines.findIndex(line => line !== '' && !userIdSchema.isValidSync(line));
  if (invalidIndex !== -1) {
    throw new Error(`Line ${invalidIndex + 1} is not a user id (UUID). Nothing was erased.`);
  }
  return lines.filter(line => line !== '');
}

runCommand(async () => {
  if (process.argv.length > 2) {
    throw new Error(USAGE);
  }
  const { DATABASE_URL } = readEnvironment(environmentSchema.pick(['DATABASE_URL']));
  const userIds = parseUserIds(await text(process.stdin));
  await withDatabase(DATABASE_URL, async database => {
    const stores = createPostgresStores(database);
    for (const userId of userIds) {
      const isErased = await eraseUser(stores, userId);
      console.log(`${userId} ${isErased ? 'erased' : 'not found'}`);
    }
  });
});
