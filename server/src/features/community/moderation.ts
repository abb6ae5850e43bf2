import { randomUUID } from 'node:crypto';

import type { MessageKind, ReportReason } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { getVisibleMessage } from './feeds';
import type { FeedStore, MessageRow } from './feedStore';

const REPORTS_TO_HIDE = 3;
const REPORT_RATE_LIMIT: RateLimit = { name: 'report', maxAttempts: 30, windowMin: 60 };
const REPORT_COLUMNS = { posts: 'postId', comments: 'commentId' } as const;

async function getMessageOfOtherMember(
  feeds: FeedStore,
  userId: string,
  kind: MessageKind,
  id: string,
): Promise<MessageRow> {
  const message = await getVisibleMessage(feeds, userId, kind, id);
  if (message.authorId === userId) {
    throw new ApiError('own_message');
  }
  return message;
}

export async function reportMessage(
  dependencies: Dependencies,
  userId: string,
  kind: MessageKind,
  id: string,
  reason: ReportReason,
): Promise<void> {
  const { stores, clock } = dependencies;
  const message = await getMessageOfOtherMember(stores.feeds, userId, kind, id);
  await consumeAttempt(dependencies, REPORT_RATE_LIMIT, userId);
  const column = REPORT_COLUMNS[kind];
  const target = { postId: null, commentId: null, [column]: message.id };

  // The lock makes simultaneous reports count each other.
  await stores.runTransaction(`message:${message.id}`, async ({ messages, moderation }) => {
    await moderation.insertReport({ ...target, userId, reason, createdAt: clock.now(), settled: false });
    if ((await moderation.countUnsettledReports(column, message.id)) >= REPORTS_TO_HIDE) {
      await messages.hide(kind, message.id);
    }
  });
}

export async function blockAuthor(
  { stores }: Dependencies,
  userId: string,
  kind: MessageKind,
  id: string,
): Promise<void> {
  const { authorId } = await getMessageOfOtherMember(stores.feeds, userId, kind, id);
  if (!authorId) {
    throw new ApiError('not_found');
  }
  await stores.moderation.insertBlock({ id: randomUUID(), userId, blockedUserId: authorId });
}
