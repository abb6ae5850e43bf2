import { createClip, type Clip, type ExerciseFacts } from './clip';
import { poseEntrySchema } from './poseSchema';

export const TEST_EXERCISE: ExerciseFacts = {
  id: 'test',
  position: 'standing',
  equipment: [],
  traits: [],
  isPerSide: false,
};

/** Creates a clip that moves from the base pose to `key` in 48 frames, and back in 48. */
export function createTestClip(key: object, entry: object = {}, exercise: Partial<ExerciseFacts> = {}): Clip {
  const validEntry = poseEntrySchema.validateSync({
    base: 'standing',
    presenter: 'bun',
    keys: [{}, key],
    ...entry,
  });
  return createClip(validEntry, { ...TEST_EXERCISE, ...exercise });
}
