import type { Block, ReportReason } from '@sorrel/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { User } from '../accounts/userStore';
import { rethrowInsertError } from './rethrowInsertError';

/** Exactly one of `postId` and `commentId` is set. */
export interface Report {
  postId: string | null;
  commentId: string | null;
  userId: string;
  reason: ReportReason;
  createdAt: Date;
  settled: boolean;
}

export interface StoredBlock {
  id: string;
  userId: string;
  blockedUserId: string;
}

export interface ModerationStore {
  /** Does nothing when the user has reported the message before. */
  insertReport(report: Report): Promise<void>;
  countUnsettledReports(column: 'postId' | 'commentId', messageId: string): Promise<number>;
  /** Does nothing when the user has blocked the member already. */
  insertBlock(block: StoredBlock): Promise<void>;
  listBlocks(userId: string): Promise<Block[]>;
  deleteBlock(userId: string, id: string): Promise<void>;
}

export function createModerationStore(database: Database): ModerationStore {
  const tables = database.withTables<{ reports: Report; blocks: StoredBlock; users: User }>();
  return {
    async insertReport(report) {
      await tables
        .insertInto('reports')
        .values(report)
        .onConflict(conflict => conflict.doNothing())
        .execute()
        .catch(rethrowInsertError);
    },
    async countUnsettledReports(column, messageId) {
      const { count } = await tables
        .selectFrom('reports')
        .select(({ fn }) => fn.countAll().as('count'))
        .where(column, '=', messageId)
        .where('settled', '=', false)
        .executeTakeFirstOrThrow();
      return Number(count);
    },
    async insertBlock(block) {
      await tables
        .insertInto('blocks')
        .values(block)
        .onConflict(conflict => conflict.doNothing())
        .execute()
        .catch(rethrowInsertError);
    },
    listBlocks: userId =>
      tables
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blocks.blockedUserId')
        .select(['blocks.id', sql<string>`users.profile ->> 'nickname'`.as('nickname')])
        .where('blocks.userId', '=', userId)
        .orderBy('users.nicknameKey')
        .execute(),
    async deleteBlock(userId, id) {
      await tables.deleteFrom('blocks').where('userId', '=', userId).where('id', '=', id).execute();
    },
  };
}
