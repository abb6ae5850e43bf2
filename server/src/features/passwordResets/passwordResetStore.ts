import type { Database } from '../../database/connection';

export interface PasswordReset {
  userId: string;
  codeHash: string;
  failureCount: number;
  expiresAt: Date;
}

export interface PasswordResetStore {
  findByUser(userId: string): Promise<PasswordReset | undefined>;
  upsert(reset: PasswordReset): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
}

export function createPasswordResetStore(database: Database): PasswordResetStore {
  const tables = database.withTables<{ passwordResets: PasswordReset }>();
  return {
    findByUser: userId =>
      tables.selectFrom('passwordResets').selectAll().where('userId', '=', userId).executeTakeFirst(),
    async upsert(reset) {
      await tables
        .insertInto('passwordResets')
        .values(reset)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(reset))
        .execute();
    },
    async deleteByUser(userId) {
      await tables.deleteFrom('passwordResets').where('userId', '=', userId).execute();
    },
  };
}
