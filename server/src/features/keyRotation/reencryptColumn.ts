import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createUserCipher } from '../../encryption';
import type { SecretKeys } from '../../settings';
import type { EncryptedColumn } from './encryptedColumns';

type Outcome = 'reencrypted' | 'current' | 'unreadable';

interface RowKey {
  userId: string;
  id: string;
}

async function reencryptValue(
  database: Database,
  { secretKey, previousSecretKeys }: SecretKeys,
  { table, name, userIdColumn, idColumn, getContext }: EncryptedColumn,
  { userId, id }: RowKey,
): Promise<Outcome> {
  const rowFilter = sql`${sql.ref(userIdColumn)} = ${userId} and ${sql.ref(idColumn)} = ${id}`;
  const { rows } = await sql<{ value: Buffer }>`
    select ${sql.ref(name)} as value from ${sql.table(table)} where ${rowFilter}
  `.execute(database);

  /** Undefined when `key` fails authentication. */
  function decryptValue(key: string): Buffer | undefined {
    try {
      return createUserCipher(key, userId).decrypt(rows[0]!.value, getContext(id));
    } catch {
      return undefined;
    }
  }

  if (decryptValue(secretKey)) {
    return 'current';
  }
  const plaintext = previousSecretKeys.map(decryptValue).find(result => result !== undefined);
  if (!plaintext) {
    return 'unreadable';
  }
  const value = createUserCipher(secretKey, userId).encrypt(plaintext, getContext(id));
  await sql`update ${sql.table(table)} set ${sql.ref(name)} = ${value} where ${rowFilter}`.execute(database);
  return 'reencrypted';
}

/**
 * Encrypts each value of `column` with `keys.secretKey` and counts the outcomes. Each value is committed by
 * itself, so a repeated call resumes an interrupted one. No server may be running.
 */
export async function reencryptColumn(
  database: Database,
  keys: SecretKeys,
  column: EncryptedColumn,
): Promise<Record<Outcome, number>> {
  const { rows: rowKeys } = await sql<RowKey>`
    select ${sql.ref(column.userIdColumn)} as user_id, ${sql.ref(column.idColumn)} as id
    from ${sql.table(column.table)} where ${sql.ref(column.name)} is not null
  `.execute(database);
  const counts = { reencrypted: 0, current: 0, unreadable: 0 };
  for (const rowKey of rowKeys) {
    const outcome = await reencryptValue(database, keys, column, rowKey);
    counts[outcome] += 1;
  }
  return counts;
}
