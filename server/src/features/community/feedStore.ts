import { sql, type RawBuilder } from 'kysely';
import map from 'lodash/map';

import type { Database } from '../../database/connection';
import type { StoredMessage } from './messageStore';

export interface MessageRow extends StoredMessage {
  sequence: string;
  /** Null once the author's account is deleted. */
  nickname: string | null;
}

export interface PostRow extends MessageRow {
  groupId: string;
  hugs: number;
  hugged: boolean;
  commentCount: number;
  /** Comments by anyone but the viewer, after the last one that the post's author read. */
  unreadCommentCount: number;
}

export interface FeedQuery<Column extends string> {
  viewerId: string;
  /** Columns and the values that they must have. */
  filter: Partial<Record<Column, string>>;
  /** The `sequence` of the last row of the previous page. */
  cursor?: string;
  limit: number;
}
export type PostQuery = FeedQuery<'id' | 'groupId' | 'authorId'>;
type CommentQuery = FeedQuery<'id' | 'postId'>;

/** Reads messages as one viewer sees them: without blocked authors, and without the hidden messages of others. */
export interface FeedStore {
  /** Newest first. */
  listPosts(query: PostQuery): Promise<PostRow[]>;
  /** Oldest first. */
  listComments(query: CommentQuery): Promise<MessageRow[]>;
}

function buildVisibilityCondition(alias: string, viewerId: string): RawBuilder<boolean> {
  const authorId = sql.ref(`${alias}.author_id`);
  return sql`
    (not ${sql.ref(`${alias}.hidden`)} or ${authorId} = ${viewerId})
    and not exists (select from blocks where user_id = ${viewerId} and blocked_user_id = ${authorId})`;
}

function buildFilterCondition({ filter, viewerId }: FeedQuery<string>): RawBuilder<unknown> {
  const equalities = map(filter, (value, column) => sql`${sql.ref(`message.${column}`)} = ${value}`);
  return sql.join([...equalities, buildVisibilityCondition('message', viewerId)], sql` and `);
}

const NICKNAME_COLUMN = sql`(select profile ->> 'nickname' from users where users.id = message.author_id) as nickname`;

export function createFeedStore(database: Database): FeedStore {
  return {
    async listPosts(query) {
      const { viewerId, cursor = Number.MAX_SAFE_INTEGER, limit } = query;
      const { rows } = await sql<PostRow>`
        select message.*, ${NICKNAME_COLUMN}, hug_totals.*, comment_totals.*
        from (
          select * from posts message
          where ${buildFilterCondition(query)} and sequence < ${cursor}
          order by sequence desc limit ${limit}
        ) message,
        lateral (
          select count(*)::integer as hugs, count(*) filter (where user_id = ${viewerId}) > 0 as hugged
          from hugs where post_id = message.id
        ) hug_totals,
        lateral (
          select count(*)::integer as comment_count, count(*) filter (
            where comments.sequence > message.read_comment_sequence and comments.author_id is distinct from ${viewerId}
          )::integer as unread_comment_count
          from comments where post_id = message.id and ${buildVisibilityCondition('comments', viewerId)}
        ) comment_totals
        order by message.sequence desc
      `.execute(database);
      return rows;
    },

    async listComments(query) {
      const { rows } = await sql<MessageRow>`
        select message.*, ${NICKNAME_COLUMN} from comments message
        where ${buildFilterCondition(query)} and sequence > ${query.cursor ?? 0}
        order by sequence limit ${query.limit}
      `.execute(database);
      return rows;
    },
  };
}
