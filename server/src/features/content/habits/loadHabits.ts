import { habitSchema, type Habit } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadHabits(): Habit[] {
  return loadYamlEntries('habits', habitSchema);
}
