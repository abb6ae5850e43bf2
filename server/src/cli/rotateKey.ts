import { withDatabase } from '../database/connection';
import { ENCRYPTED_COLUMNS } from '../features/keyRotation/encryptedColumns';
import { reencryptColumn } from '../features/keyRotation/reencryptColumn';
import { environmentSchema, readEnvironment, readSecretKeys } from '../settings';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { DATABASE_URL } = readEnvironment(environmentSchema.pick(['DATABASE_URL']));
  const keys = readSecretKeys();
  if (keys.previousSecretKeys.length === 0 || keys.previousSecretKeys.includes(keys.secretKey)) {
    throw new Error(
      'Set SECRET_KEY to the new key and PREVIOUS_SECRET_KEYS to the old ones. Nothing was changed.',
    );
  }
  await withDatabase(DATABASE_URL, async database => {
    let unreadableCount = 0;
    for (const column of ENCRYPTED_COLUMNS) {
      const { reencrypted, current, unreadable } = await reencryptColumn(database, keys, column);
      console.log(
        `${column.table}.${column.name}: ${reencrypted} re-encrypted, ${current} already current, ${unreadable} unreadable`,
      );
      unreadableCount += unreadable;
    }
    if (unreadableCount > 0) {
      throw new Error(
        `${unreadableCount} values match no key and are unchanged. Add their key to PREVIOUS_SECRET_KEYS and run this again.`,
      );
    }
  });
});
