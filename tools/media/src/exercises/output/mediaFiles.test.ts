import { existsSync, statSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { loadExercises } from '../../../../../server/src/features/content/exercises/loadExercises';
import { loadPosedExercises } from '../poses/poseFiles';
import { isRecordedInManifest } from './manifest';
import { getMediaPaths } from './mediaFiles';

describe('content/media/exercises', () => {
  const posedExercises = loadPosedExercises();

  it('has exactly one pose entry for every exercise', () => {
    const exerciseIds = loadExercises().map(({ id }) => id);
    const posedIds = posedExercises.map(({ exercise }) => exercise.id);

    expect(posedIds.sort()).toEqual(exerciseIds.sort());
  });

  it('has a clip and a poster for every exercise', () => {
    const filePaths = loadExercises().flatMap(({ id }) => getMediaPaths(id));

    expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it('has no clip whose pose data changed after rendering', () => {
    const staleExercises = posedExercises.filter(posedExercise => !isRecordedInManifest(posedExercise));

    expect(staleExercises.map(({ exercise }) => exercise.id)).toEqual([]);
  });

  it('stays within 18 MB', () => {
    const filePaths = posedExercises.flatMap(({ exercise }) => getMediaPaths(exercise.id));

    expect(filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0)).toBeLessThanOrEqual(
      18_000_000,
    );
  });
});
