import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';
import type { StoredLicence } from '../licences/licenceStore';

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  previousTokenHash: string | null;
  expiresAt: Date;
}

/** The signed-in user behind a request. */
export interface Caller {
  sessionId: string;
  userId: string;
  /** Null without a licence. */
  validUntil: Date | null;
}

export interface SessionStore {
  findCaller(sessionId: string): Promise<Caller | undefined>;
  /** Matches the current or the previous token hash. */
  findByTokenHash(userId: string, tokenHash: string): Promise<Session | undefined>;
  insert(session: Session): Promise<void>;
  update(session: Session): Promise<void>;
  deleteById(id: string): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
  deleteOthers(userId: string, keptSessionId: string): Promise<void>;
}

export function createSessionStore(database: Database): SessionStore {
  const tables = database.withTables<{ sessions: Session; licences: StoredLicence }>();
  return {
    async findCaller(sessionId) {
      const { rows } = await executeSql<Caller>(
        database,
        'select id as session_id, user_id, valid_until from sessions left join licences using (user_id) where id = $1',
        [sessionId],
      );
      return rows[0];
    },
    findByTokenHash: (userId, tokenHash) =>
      tables
        .selectFrom('sessions')
        .selectAll()
        .where('userId', '=', userId)
        .where(expression => expression.or({ tokenHash, previousTokenHash: tokenHash }))
        .executeTakeFirst(),
    async insert(session) {
      await tables.insertInto('sessions').values(session).execute();
    },
    async update(session) {
      await tables.updateTable('sessions').set(session).where('id', '=', session.id).execute();
    },
    async deleteById(id) {
      await tables.deleteFrom('sessions').where('id', '=', id).execute();
    },
    async deleteByUser(userId) {
      await tables.deleteFrom('sessions').where('userId', '=', userId).execute();
    },
    async deleteOthers(userId, keptSessionId) {
      await tables
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', '!=', keptSessionId)
        .execute();
    },
  };
}
