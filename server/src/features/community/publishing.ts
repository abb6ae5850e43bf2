import { randomUUID } from 'node:crypto';

import type { Message, MessageDraft, MessageKind, Post } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { consumeAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { getPost, getVisibleMessage, presentMessage } from './feeds';
import type { StoredMessage } from './messageStore';

const PUBLISHING_RATE_LIMITS: Record<MessageKind, RateLimit> = {
  posts: { name: 'post', maxAttempts: 10, windowMin: 60 },
  comments: { name: 'comment', maxAttempts: 40, windowMin: 60 },
};

async function prepareMessage(
  dependencies: Dependencies,
  authorId: string,
  kind: MessageKind,
  draft: MessageDraft,
): Promise<StoredMessage> {
  const author = await dependencies.stores.users.findById(authorId);
  if (!author?.profile) {
    throw new ApiError('profile_required');
  }
  await consumeAttempt(dependencies, PUBLISHING_RATE_LIMITS[kind], authorId);
  return {
    id: draft.id ?? randomUUID(),
    authorId,
    body: draft.body.trim(),
    createdAt: dependencies.clock.now(),
    hidden: false,
  };
}

/** An insert with a known id is ignored, which is a harmless retry only for the same author. */
function requireOwnMessage<Published extends Message>(message: Published): Published {
  if (!message.mine) {
    throw new ApiError('invalid_request', 'body.id is already in use');
  }
  return message;
}

export async function publishPost(
  dependencies: Dependencies,
  authorId: string,
  groupId: string,
  draft: MessageDraft,
): Promise<Post> {
  const { content, feeds, messages } = dependencies.stores;
  const groups = await content.listRows('community_groups');
  if (!groups.some(group => group.id === groupId)) {
    throw new ApiError('not_found');
  }
  const message = await prepareMessage(dependencies, authorId, 'posts', draft);
  await messages.insert('posts', { ...message, groupId });
  return requireOwnMessage(await getPost(feeds, authorId, message.id));
}

export async function publishComment(
  dependencies: Dependencies,
  authorId: string,
  postId: string,
  draft: MessageDraft,
): Promise<Message> {
  const { feeds, messages } = dependencies.stores;
  await getPost(feeds, authorId, postId);
  const message = await prepareMessage(dependencies, authorId, 'comments', draft);
  await messages.insert('comments', { ...message, postId });
  const storedMessage = await getVisibleMessage(feeds, authorId, 'comments', message.id);
  return requireOwnMessage(presentMessage(storedMessage, authorId));
}

export async function deleteOwnMessage(
  { stores }: Dependencies,
  userId: string,
  kind: MessageKind,
  id: string,
): Promise<void> {
  const { authorId } = await getVisibleMessage(stores.feeds, userId, kind, id);
  if (authorId !== userId) {
    throw new ApiError('not_found');
  }
  await stores.messages.deleteById(kind, id);
}
