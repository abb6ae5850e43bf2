import { sql } from 'kysely';

export const EDITOR_ROLE = 'sorrel_editor';
export const MODERATOR_ROLE = 'sorrel_moderator';

async function executeAsRole(transaction, role, statements) {
  let result = await sql`set local role ${sql.id(role)}`.execute(transaction);
  for (const statement of statements) {
    result = await sql.raw(statement).execute(transaction);
  }
  return result;
}

/** Each method runs its statements in one transaction under `role`, and returns the result of the last. */
export function createConsole(database, role) {
  return {
    runSql(...statements) {
      return database.transaction().execute(transaction => executeAsRole(transaction, role, statements));
    },
    async dryRunSql(...statements) {
      const transaction = await database.startTransaction().execute();
      try {
        return await executeAsRole(transaction, role, statements);
      } finally {
        await transaction.rollback().execute();
      }
    },
  };
}
