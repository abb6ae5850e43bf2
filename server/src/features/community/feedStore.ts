import type { Database } from '../../database/connection';
import { executeSql } from '../../database/executeSql';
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

/** `$1` is the viewer's id in every query below. */
function buildVisibilityCondition(table: 'posts' | 'comments'): string {
  return `(not ${table}.hidden or ${table}.author_id = $1)
    and not exists (select from blocks where user_id = $1 and blocked_user_id = ${table}.author_id)`;
}

const NICKNAME_COLUMN = `(select profile ->> 'nickname' from users where users.id = author_id) as nickname`;

// PostgreSQL plans each query with its parameter values, so it drops the condition of a null filter.
const LIST_POSTS_SQL = `
  select post.*, ${NICKNAME_COLUMN}, hug_totals.*, comment_totals.*
  from (
    select * from posts
    where (id = $4 or $4 is null) and (group_id = $5 or $5 is null) and (author_id = $6 or $6 is null)
      and ${buildVisibilityCondition('posts')} and sequence < $2
    order by sequence desc limit $3
  ) post,
  lateral (
    select count(*)::integer as hugs, count(*) filter (where user_id = $1) > 0 as hugged
    from hugs where post_id = post.id
  ) hug_totals,
  lateral (
    select count(*)::integer as comment_count, count(*) filter (
      where comments.sequence > post.read_comment_sequence and comments.author_id is distinct from $1
    )::integer as unread_comment_count
    from comments where post_id = post.id and ${buildVisibilityCondition('comments')}
  ) comment_totals
  order by post.sequence desc`;

const LIST_COMMENTS_SQL = `
  select *, ${NICKNAME_COLUMN} from comments
  where (id = $4 or $4 is null) and (post_id = $5 or $5 is null)
    and ${buildVisibilityCondition('comments')} and sequence > $2
  order by sequence limit $3`;

export function createFeedStore(database: Database): FeedStore {
  return {
    async listPosts({ viewerId, filter, cursor = Number.MAX_SAFE_INTEGER, limit }) {
      const parameters = [viewerId, cursor, limit, filter.id, filter.groupId, filter.authorId];
      const { rows } = await executeSql<PostRow>(database, LIST_POSTS_SQL, parameters);
      return rows;
    },

    async listComments({ viewerId, filter, cursor = 0, limit }) {
      const parameters = [viewerId, cursor, limit, filter.id, filter.postId];
      const { rows } = await executeSql<MessageRow>(database, LIST_COMMENTS_SQL, parameters);
      return rows;
    },
  };
}
