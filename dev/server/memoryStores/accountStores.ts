import remove from 'lodash/remove';
import sortBy from 'lodash/sortBy';

import type { UserStore } from '../../../server/src/features/accounts/userStore';
import type { ErasureStore } from '../../../server/src/features/deletion/erasureStore';
import type { LicenceStore } from '../../../server/src/features/licences/licenceStore';
import type { PasswordResetStore } from '../../../server/src/features/passwordResets/passwordResetStore';
import type { AttemptStore } from '../../../server/src/features/rateLimits/attemptStore';
import type { SessionStore } from '../../../server/src/features/sessions/sessionStore';
import { deleteUserRows } from './deleteUserRows';
import { deleteRows, selectRows, updateRow, type MemoryTables } from './memoryTables';

export function createMemoryUserStore(tables: MemoryTables): UserStore {
  const { users } = tables;
  return {
    findById: async id => users.get(id),
    findByEmail: async email => selectRows(users, user => user.email === email)[0],
    async insert(user) {
      if (selectRows(users, ({ email }) => email === user.email).length > 0) {
        return false;
      }
      users.set(user.id, user);
      return true;
    },
    async updateProfile(id, columns) {
      if (selectRows(users, user => user.id !== id && user.nicknameKey === columns.nicknameKey).length > 0) {
        return false;
      }
      updateRow(users, id, columns);
      return true;
    },
    updatePasswordHash: async (id, passwordHash) => updateRow(users, id, { passwordHash }),
    async deleteById(id) {
      deleteUserRows(tables, id);
      return users.delete(id);
    },
  };
}

export function createMemoryErasureStore({ erasures }: MemoryTables): ErasureStore {
  return {
    hasHash: async idHash => erasures.has(idHash),
    insertHash: async idHash => void erasures.add(idHash),
  };
}

export function createMemorySessionStore({ sessions, licences }: MemoryTables): SessionStore {
  return {
    async findCaller(sessionId) {
      const userId = sessions.get(sessionId)?.userId;
      return userId ? { sessionId, userId, validUntil: licences.get(userId)?.validUntil ?? null } : undefined;
    },
    findByTokenHash: async (userId, hash) =>
      selectRows(sessions, session => session.userId === userId).find(
        session => session.tokenHash === hash || session.previousTokenHash === hash,
      ),
    insert: async session => void sessions.set(session.id, session),
    update: async session => updateRow(sessions, session.id, session),
    deleteById: async id => void sessions.delete(id),
    deleteByUser: async userId => deleteRows(sessions, session => session.userId === userId),
    deleteOthers: async (userId, keptSessionId) =>
      deleteRows(sessions, session => session.userId === userId && session.id !== keptSessionId),
  };
}

export function createMemoryPasswordResetStore({ passwordResets }: MemoryTables): PasswordResetStore {
  return {
    findByUser: async userId => passwordResets.get(userId),
    upsert: async reset => void passwordResets.set(reset.userId, reset),
    deleteByUser: async userId => void passwordResets.delete(userId),
  };
}

export function createMemoryLicenceStore({ activationCodes, licences }: MemoryTables): LicenceStore {
  return {
    findCode: async codeHash => activationCodes.get(codeHash),
    insertCodes: async codes => codes.forEach(code => activationCodes.set(code.codeHash, code)),
    async updateUnusedCode(codeHash, changes) {
      const code = activationCodes.get(codeHash);
      if (!code || code.usedAt || code.voidedAt) {
        return false;
      }
      updateRow(activationCodes, codeHash, changes);
      return true;
    },
    findLicence: async userId => licences.get(userId),
    upsertLicence: async licence => void licences.set(licence.userId, licence),
  };
}

export function createMemoryAttemptStore({ attempts }: MemoryTables): AttemptStore {
  return {
    listActive: async (key, now) =>
      sortBy(
        attempts.filter(attempt => attempt.key === key && attempt.expiresAt > now),
        'expiresAt',
      ),
    insert: async attempt => void attempts.push(attempt),
    deleteByKey: async key => void remove(attempts, attempt => attempt.key === key),
    deleteExpired: async now => void remove(attempts, attempt => attempt.expiresAt <= now),
  };
}
