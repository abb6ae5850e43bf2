import {
  DELETED_AUTHOR_NICKNAME,
  type Message,
  type MessageKind,
  type MessagePage,
  type Post,
} from '@sorrel/domain';

import { ApiError } from '../../http/apiError';
import type { FeedStore, MessageRow, PostQuery, PostRow } from './feedStore';

const PAGE_SIZE = 20;

/** Lists the fields one by one, because a row also holds the author's id. */
export function presentMessage(row: MessageRow, viewerId: string): Message {
  return {
    id: row.id,
    nickname: row.nickname ?? DELETED_AUTHOR_NICKNAME,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    mine: row.authorId === viewerId,
    hidden: row.hidden,
  };
}

function presentPost(row: PostRow, viewerId: string): Post {
  const message = presentMessage(row, viewerId);
  const { groupId, hugs, hugged, commentCount, unreadCommentCount } = row;
  return {
    groupId,
    hugs,
    hugged,
    commentCount,
    newCommentCount: message.mine ? unreadCommentCount : 0,
    // Last, because V8 is slow to add properties to an object that starts as a spread.
    ...message,
  };
}

function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw new ApiError('not_found');
  }
  return row;
}

/** Throws `not_found` unless the viewer can see the message. */
export async function getVisibleMessage(
  feeds: FeedStore,
  viewerId: string,
  kind: MessageKind,
  id: string,
): Promise<MessageRow> {
  const query = { viewerId, filter: { id }, limit: 1 };
  return getOnlyRow(await (kind === 'posts' ? feeds.listPosts(query) : feeds.listComments(query)));
}

/** Throws `not_found` unless the viewer can see the post. */
export async function getPost(feeds: FeedStore, viewerId: string, id: string): Promise<Post> {
  return presentPost(getOnlyRow(await feeds.listPosts({ viewerId, filter: { id }, limit: 1 })), viewerId);
}

function getNextCursor(rows: MessageRow[]): string | null {
  return rows[PAGE_SIZE - 1]?.sequence ?? null;
}

export async function getPostPage(
  feeds: FeedStore,
  query: Omit<PostQuery, 'limit'>,
): Promise<MessagePage<Post>> {
  const rows = await feeds.listPosts({ ...query, limit: PAGE_SIZE });
  return { items: rows.map(row => presentPost(row, query.viewerId)), nextCursor: getNextCursor(rows) };
}

export async function getCommentPage(
  feeds: FeedStore,
  viewerId: string,
  postId: string,
  cursor: string | undefined,
): Promise<MessagePage<Message>> {
  await getPost(feeds, viewerId, postId);
  const rows = await feeds.listComments({ viewerId, filter: { postId }, cursor, limit: PAGE_SIZE });
  return { items: rows.map(row => presentMessage(row, viewerId)), nextCursor: getNextCursor(rows) };
}
