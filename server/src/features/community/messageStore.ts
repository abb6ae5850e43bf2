import type { MessageKind } from '@sorrel/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { rethrowInsertError } from './rethrowInsertError';

export interface StoredMessage {
  id: string;
  /** Null once the author's account is deleted. */
  authorId: string | null;
  body: string;
  createdAt: Date;
  hidden: boolean;
}
export type StoredPost = StoredMessage & { groupId: string };
export type StoredComment = StoredMessage & { postId: string };

export interface Hug {
  postId: string;
  userId: string;
}

export interface MessageStore {
  /** Does nothing when a message with the same id exists. */
  insert(kind: MessageKind, message: StoredPost | StoredComment): Promise<void>;
  deleteById(kind: MessageKind, id: string): Promise<void>;
  hide(kind: MessageKind, id: string): Promise<void>;
  markCommentsRead(postId: string): Promise<void>;
  /** Does nothing when the hug exists. */
  insertHug(hug: Hug): Promise<void>;
  deleteHug(hug: Hug): Promise<void>;
}

export function createMessageStore(database: Database): MessageStore {
  const tables = database.withTables<{ posts: StoredMessage; comments: StoredMessage; hugs: Hug }>();
  return {
    async insert(kind, message) {
      await tables
        .insertInto(kind)
        .values(message)
        .onConflict(conflict => conflict.doNothing())
        .execute()
        .catch(rethrowInsertError);
    },
    async deleteById(kind, id) {
      await tables.deleteFrom(kind).where('id', '=', id).execute();
    },
    async hide(kind, id) {
      await tables.updateTable(kind).set({ hidden: true }).where('id', '=', id).execute();
    },
    async markCommentsRead(postId) {
      await sql`
        update posts
        set read_comment_sequence = (select coalesce(max(sequence), 0) from comments where post_id = posts.id)
        where id = ${postId}
      `.execute(tables);
    },
    async insertHug(hug) {
      await tables
        .insertInto('hugs')
        .values(hug)
        .onConflict(conflict => conflict.doNothing())
        .execute()
        .catch(rethrowInsertError);
    },
    async deleteHug({ postId, userId }) {
      await tables.deleteFrom('hugs').where('postId', '=', postId).where('userId', '=', userId).execute();
    },
  };
}
