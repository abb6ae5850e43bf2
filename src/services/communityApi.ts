import type {
  Block,
  Message,
  MessageDraft,
  MessageKind,
  MessagePage,
  Post,
  ReportReason,
} from '@sorrel/domain';

import type { ApiClient } from './apiClient';
import { hasErrorCode } from './requestError';

interface MessageReference {
  kind: MessageKind;
  id: string;
}

// With an explicit JSON body, no HTTP stack chooses a Content-Type that the API refuses.
const EMPTY_BODY = {};

/** The posts of `groupId`, or the user's own posts when it is undefined. */
export function fetchPosts(
  api: ApiClient,
  groupId: string | undefined,
  cursor: string | null,
): Promise<MessagePage<Post>> {
  const url = groupId === undefined ? '/community/my-posts' : `/community/groups/${groupId}/posts`;
  return api.requestBody({ url, params: { cursor } });
}

export function fetchPost(api: ApiClient, postId: string): Promise<Post> {
  return api.requestBody({ url: `/posts/${postId}` });
}

export function fetchComments(
  api: ApiClient,
  postId: string,
  cursor: string | null,
): Promise<MessagePage<Message>> {
  return api.requestBody({ url: `/posts/${postId}/comments`, params: { cursor } });
}

/** `parentId` is the group of a post, or the post of a comment. */
export function publishMessage(
  api: ApiClient,
  kind: MessageKind,
  parentId: string,
  draft: MessageDraft,
): Promise<Message> {
  const url = kind === 'posts' ? `/community/groups/${parentId}/posts` : `/posts/${parentId}/comments`;
  return api.requestBody({ method: 'POST', url, data: draft });
}

/** Also resolves if the message is already gone, as it is on a retry after a lost reply. */
export async function deleteMessage(api: ApiClient, { kind, id }: MessageReference): Promise<void> {
  try {
    await api.requestBody({ method: 'DELETE', url: `/${kind}/${id}` });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

export function markCommentsRead(api: ApiClient, postId: string): Promise<void> {
  return api.requestBody({ method: 'PUT', url: `/posts/${postId}/read`, data: EMPTY_BODY });
}

export function setHug(api: ApiClient, postId: string, isHugged: boolean): Promise<void> {
  const url = `/posts/${postId}/hug`;
  return api.requestBody(isHugged ? { method: 'PUT', url, data: EMPTY_BODY } : { method: 'DELETE', url });
}

export function reportMessage(
  api: ApiClient,
  { kind, id }: MessageReference,
  reason: ReportReason,
): Promise<void> {
  return api.requestBody({ method: 'POST', url: `/${kind}/${id}/report`, data: { reason } });
}

export function blockAuthor(api: ApiClient, { kind, id }: MessageReference): Promise<void> {
  return api.requestBody({ method: 'POST', url: `/${kind}/${id}/block-author`, data: EMPTY_BODY });
}

export function fetchBlocks(api: ApiClient): Promise<{ items: Block[] }> {
  return api.requestBody({ url: '/community/blocks' });
}

export function deleteBlock(api: ApiClient, blockId: string): Promise<void> {
  return api.requestBody({ method: 'DELETE', url: `/community/blocks/${blockId}` });
}
