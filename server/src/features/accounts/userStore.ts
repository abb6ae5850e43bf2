import type { Profile, ProfileTimestamps } from '@sorrel/domain';

import { isUniqueViolation, type Database } from '../../database/connection';

export interface User {
  id: string;
  email: string;
  passwordHash: string;
  profile: Profile | null;
  profileTimestamps: ProfileTimestamps;
  nicknameKey: string | null;
  consentedAt: Date;
  createdAt: Date;
}

export interface UserStore {
  findById(id: string): Promise<User | undefined>;
  findByEmail(email: string): Promise<User | undefined>;
  /** False when `user.email` is taken. */
  insert(user: User): Promise<boolean>;
  /** False when `columns.nicknameKey` is taken. */
  updateProfile(
    id: string,
    columns: Pick<User, 'profile' | 'profileTimestamps' | 'nicknameKey'>,
  ): Promise<boolean>;
  updatePasswordHash(id: string, passwordHash: string): Promise<void>;
  /** Cascades to every row that refers to the user. False when `id` does not exist. */
  deleteById(id: string): Promise<boolean>;
}

export function createUserStore(database: Database): UserStore {
  const tables = database.withTables<{ users: User }>();
  return {
    findById: id => tables.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
    findByEmail: email =>
      tables.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),
    async insert(user) {
      const result = await tables
        .insertInto('users')
        .values(user)
        .onConflict(conflict => conflict.column('email').doNothing())
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },
    async updateProfile(id, columns) {
      try {
        await tables.updateTable('users').set(columns).where('id', '=', id).execute();
        return true;
      } catch (error) {
        if (isUniqueViolation(error)) {
          return false;
        }
        throw error;
      }
    },
    async updatePasswordHash(id, passwordHash) {
      await tables.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    },
    async deleteById(id) {
      const result = await tables.deleteFrom('users').where('id', '=', id).executeTakeFirst();
      return result.numDeletedRows === 1n;
    },
  };
}
