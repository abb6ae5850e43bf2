import type { Database } from '../../database/connection';
import type { Hug, StoredComment, StoredPost } from '../community/messageStore';
import type { Report } from '../community/moderationStore';
import type { ActivationCode } from '../licences/licenceStore';
import type { Session } from '../sessions/sessionStore';

/** Lists a user's rows in the tables that only the export reads whole. */
export interface ExportStore {
  listRedeemedCodes(userId: string): Promise<ActivationCode[]>;
  listSessions(userId: string): Promise<Session[]>;
  /** Oldest first, including hidden posts. */
  listPosts(userId: string): Promise<StoredPost[]>;
  /** Oldest first, including hidden comments. */
  listComments(userId: string): Promise<StoredComment[]>;
  listHugs(userId: string): Promise<Hug[]>;
  listReports(userId: string): Promise<Report[]>;
}

export function createExportStore(database: Database): ExportStore {
  const tables = database.withTables<{
    activationCodes: ActivationCode;
    sessions: Session;
    posts: StoredPost;
    comments: StoredComment;
    hugs: Hug;
    reports: Report;
  }>();
  return {
    listRedeemedCodes: userId =>
      tables.selectFrom('activationCodes').selectAll().where('usedBy', '=', userId).execute(),
    listSessions: userId => tables.selectFrom('sessions').selectAll().where('userId', '=', userId).execute(),
    listPosts: userId =>
      tables.selectFrom('posts').selectAll().where('authorId', '=', userId).orderBy('createdAt').execute(),
    listComments: userId =>
      tables.selectFrom('comments').selectAll().where('authorId', '=', userId).orderBy('createdAt').execute(),
    listHugs: userId => tables.selectFrom('hugs').selectAll().where('userId', '=', userId).execute(),
    listReports: userId => tables.selectFrom('reports').selectAll().where('userId', '=', userId).execute(),
  };
}
