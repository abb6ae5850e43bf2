import { boolean, number, object, string, type InferType, type ObjectSchema } from 'yup';

import { createEnumField, createTimestampField } from '../schemaFields';
import { countCodePoints } from '../text';

/** Posts and comments are both messages: they are written, deleted, reported and hidden in the same way. */
export const MESSAGE_KINDS = ['posts', 'comments'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MAX_MESSAGE_LENGTHS: Record<MessageKind, number> = { posts: 2000, comments: 1000 };

export const DELETED_AUTHOR_NICKNAME = 'former member';

export const REPORT_REASONS = ['unkind', 'harmful_advice', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;

export interface MessageDraft {
  /** A client-made UUID. With it, a retry after a lost reply does not publish twice. */
  id?: string;
  body: string;
}

export function createDraftSchema(kind: MessageKind): ObjectSchema<MessageDraft> {
  const maxLength = MAX_MESSAGE_LENGTHS[kind];
  return object({
    id: string().uuid(),
    body: string()
      .defined()
      .test({
        name: 'required',
        message: 'body must not be blank',
        skipAbsent: true,
        test: body => VISIBLE_CHARACTER_PATTERN.test(body),
      })
      .test({
        name: 'max',
        message: `body must have at most ${maxLength} characters`,
        skipAbsent: true,
        test: body => countCodePoints(body.trim()) <= maxLength,
      }),
  });
}

export const reportSchema = object({ reason: createEnumField(REPORT_REASONS).optional() });

export const messageSchema = object({
  id: string().required(),
  nickname: string().required(),
  body: string().required(),
  createdAt: createTimestampField(),
  mine: boolean().required(),
  /** Awaiting a moderator. Only its author still receives a hidden message. */
  hidden: boolean().required(),
});
export type Message = InferType<typeof messageSchema>;

export const postSchema = messageSchema.shape({
  groupId: string().required(),
  hugs: number().required(),
  hugged: boolean().required(),
  commentCount: number().required(),
  /** Comments by others that the author has not read. Always 0 unless `mine` is true. */
  newCommentCount: number().required(),
});
export type Post = InferType<typeof postSchema>;

export interface MessagePage<Item extends Message> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** `id` identifies the block, not the member. */
export const blockSchema = object({ id: string().required(), nickname: string().required() });
export type Block = InferType<typeof blockSchema>;
