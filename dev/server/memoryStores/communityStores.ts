import isMatch from 'lodash/isMatch';

import type { FeedQuery, FeedStore } from '../../../server/src/features/community/feedStore';
import type { MessageStore, StoredMessage } from '../../../server/src/features/community/messageStore';
import type { ModerationStore } from '../../../server/src/features/community/moderationStore';
import { deleteRows, selectRows, updateRow, type MemoryTables } from './memoryTables';

function insertIfAbsent<Row>(table: Map<string, Row>, key: string, row: Row): void {
  table.set(key, table.get(key) ?? row);
}

function findNickname({ users }: MemoryTables, userId: string | null): string | null {
  return users.get(userId ?? '')?.profile?.nickname ?? null;
}

export function createMemoryMessageStore(tables: MemoryTables): MessageStore {
  let lastSequence = 0;
  return {
    async insert(kind, message) {
      lastSequence += 1;
      const row = { ...message, sequence: String(lastSequence), readCommentSequence: 0 };
      insertIfAbsent<StoredMessage>(tables[kind], message.id, row);
    },
    deleteById: async (kind, id) => {
      tables[kind].delete(id);
      deleteRows(tables.comments, comment => comment.postId === id);
    },
    hide: async (kind, id) => updateRow<StoredMessage>(tables[kind], id, { hidden: true }),
    markCommentsRead: async postId => updateRow(tables.posts, postId, { readCommentSequence: lastSequence }),
    insertHug: async hug => insertIfAbsent(tables.hugs, `${hug.postId}/${hug.userId}`, hug),
    deleteHug: async hug => deleteRows(tables.hugs, row => isMatch(row, hug)),
  };
}

export function createMemoryFeedStore(tables: MemoryTables): FeedStore {
  function selectVisible<Row extends StoredMessage>(
    table: Map<string, Row>,
    { viewerId, filter }: Omit<FeedQuery<string>, 'limit'>,
  ): (Row & { nickname: string | null })[] {
    return selectRows(table, row => isMatch(row, filter))
      .filter(
        row =>
          (!row.hidden || row.authorId === viewerId) && !tables.blocks.has(`${viewerId}/${row.authorId}`),
      )
      .map(row => ({ ...row, nickname: findNickname(tables, row.authorId) }));
  }

  return {
    async listPosts({ viewerId, filter, cursor = Infinity, limit }) {
      const posts = selectVisible(tables.posts, { viewerId, filter }).filter(
        post => Number(post.sequence) < Number(cursor),
      );
      return posts
        .reverse()
        .slice(0, limit)
        .map(post => {
          const comments = selectVisible(tables.comments, { viewerId, filter: { postId: post.id } });
          const unreadComments = comments.filter(
            ({ authorId, sequence }) => authorId !== viewerId && Number(sequence) > post.readCommentSequence,
          );
          return {
            ...post,
            hugs: selectRows(tables.hugs, hug => hug.postId === post.id).length,
            hugged: tables.hugs.has(`${post.id}/${viewerId}`),
            commentCount: comments.length,
            unreadCommentCount: unreadComments.length,
          };
        });
    },
    listComments: async query =>
      selectVisible(tables.comments, query)
        .filter(comment => Number(comment.sequence) > Number(query.cursor ?? 0))
        .slice(0, query.limit),
  };
}

export function createMemoryModerationStore(tables: MemoryTables): ModerationStore {
  const { reports, blocks } = tables;
  return {
    insertReport: async report =>
      insertIfAbsent(reports, `${report.postId}/${report.commentId}/${report.userId}`, report),
    countUnsettledReports: async (column, id) =>
      selectRows(reports, report => report[column] === id && !report.settled).length,
    insertBlock: async block => insertIfAbsent(blocks, `${block.userId}/${block.blockedUserId}`, block),
    listBlocks: async userId =>
      selectRows(blocks, block => block.userId === userId).map(({ id, blockedUserId }) => ({
        id,
        nickname: findNickname(tables, blockedUserId) ?? '',
      })),
    deleteBlock: async (userId, id) =>
      deleteRows(blocks, block => block.userId === userId && block.id === id),
  };
}
