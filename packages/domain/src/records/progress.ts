import min from 'lodash/min';
import { object, type InferType } from 'yup';

import { createContentIdField, createIntegerField, createTimestampField } from '../schemaFields';
import type { Collection } from './collection';

const progressSchema = object({
  contentId: createContentIdField(),
  /** The first completion. A replay never changes it. */
  completedAt: createTimestampField().nullable(),
  positionSec: createIntegerField(0, 86_400),
  /** Orders positions from different devices. A write without it counts as the latest. */
  updatedAt: createTimestampField().optional(),
});
export type Progress = InferType<typeof progressSchema>;

function mergeProgress(stored: Progress, incoming: Progress): Progress {
  const isIncomingStale = incoming.updatedAt && stored.updatedAt && incoming.updatedAt < stored.updatedAt;
  const latest = isIncomingStale ? stored : incoming;
  return { ...latest, completedAt: min([stored.completedAt, incoming.completedAt]) ?? null };
}

export const progressCollection: Collection<Progress> = {
  name: 'progress',
  schema: progressSchema,
  isDeletable: false,
  getKey: progress => progress.contentId,
  merge: mergeProgress,
};
