import { createEnumField } from '@sorrel/domain';
import { number, object, type InferType } from 'yup';

/** `dropReply` commits the request and then closes the connection without a reply. */
export const FAILURE_MODES = ['none', 'slow', 'timeout', 'serverError', 'dropReply'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

/** The body of `PUT /dev/controls`, which the preview's controls send to the dev server. */
export const controlStateSchema = object({
  clockOffsetMs: number().required(),
  failureMode: createEnumField(FAILURE_MODES),
});
export type ControlState = InferType<typeof controlStateSchema>;
