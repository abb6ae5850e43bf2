import { workoutSchema, type Workout } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadWorkouts(): Workout[] {
  return loadYamlEntries('workouts', workoutSchema);
}
