import { createExerciseRoutine, createWorkoutRoutine, type Routine } from '@sorrel/domain';
import { useMemo } from 'react';

import { useContent } from '../../hooks/useContent';
import { usePersonalCatalogue } from './usePersonalCatalogue';

/** Undefined while the content is being read, and null when it has no such exercise or workout. */
export function useRoutine(kind: Routine['kind'], id: string | null): Routine | null | undefined {
  const catalogue = usePersonalCatalogue();
  const workouts = useContent('workouts');
  return useMemo(() => {
    if (!catalogue || !workouts) {
      return undefined;
    }
    if (kind === 'workout') {
      const workout = workouts.find(candidate => candidate.id === id);
      return workout ? createWorkoutRoutine(workout, catalogue) : null;
    }
    const exercise = id === null ? undefined : catalogue.exercisesById.get(id);
    return exercise ? createExerciseRoutine(exercise, catalogue) : null;
  }, [catalogue, workouts, kind, id]);
}
