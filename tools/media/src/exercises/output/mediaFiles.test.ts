import { existsSync, statSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { loadPosedExercises } from '../poses/poseFiles';
import { isRecordedInManifest } from './manifest';
import { getMediaPaths } from './mediaFiles';

describe('content/media/exercises', () => {
  const renderedExercises = loadPosedExercises().filter(({ exercise }) =>
    getMediaPaths(exercise.id).every(existsSync),
  );

  it('has no clip whose pose data changed after rendering', () => {
    const staleExercises = renderedExercises.filter(posedExercise => !isRecordedInManifest(posedExercise));

    expect(staleExercises.map(({ exercise }) => exercise.id)).toEqual([]);
  });

  it('stays within 18 MB', () => {
    const filePaths = renderedExercises.flatMap(({ exercise }) => getMediaPaths(exercise.id));

    expect(filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0)).toBeLessThanOrEqual(
      18_000_000,
    );
  });
});
