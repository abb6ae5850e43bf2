import { createExerciseRoutine, createWorkoutRoutine, type Routine } from '@sorrel/domain';
import { useMemo } from 'react';

import { useContent } from '../../hooks/useContent';
import { usePersonalCatalog } from './usePersonalCatalog';

/** Undefined while the content is being read, and null when it has no such exercise or workout. */
export function useRoutine(kind: Routine['kind'], id: string | null): Routine | null | undefined {
  const catalog = usePersonalCatalog();
  const workouts = useContent('workouts');
  return useMemo(() => {
    if (!catalog || !workouts) {
      return undefined;
    }
    if (kind === 'workout') {
      const workout = workouts.find(candidate => candidate.id === id);
      return workout ? createWorkoutRoutine(workout, catalog) : null;
    }
    const exercise = id === null ? undefined : catalog.exercisesById.get(id);
    return exercise ? createExerciseRoutine(exercise, catalog) : null;
  }, [catalog, workouts, kind, id]);
}
