import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import type { HealthProfile } from '../profile/profile';
import type { FitnessLevel, SideEffect } from '../profile/vocabulary';
import type { Equipment, ExerciseCategory, Position } from './exercise';
import { getDoseLevel } from './nextDose';
import { countReplacedItems, type Routine } from './routine';

/** The fields combine with AND. Null, false and an empty list match everything. */
export interface RoutineFilters {
  category: ExerciseCategory | null;
  symptom: SideEffect | null;
  levels: FitnessLevel[];
  /** A routine must use no other position, because the user may be unable to take one. */
  positions: Position[];
  /** A routine must use at least one of these. `none` matches a routine without equipment. */
  equipment: (Equipment | 'none')[];
  maxMinutes: number | null;
  isSuitableOnly: boolean;
  isFavouritesOnly: boolean;
}

export const DEFAULT_ROUTINE_FILTERS: RoutineFilters = {
  category: null,
  symptom: null,
  levels: [],
  positions: [],
  equipment: [],
  maxMinutes: null,
  isSuitableOnly: true,
  isFavouritesOnly: false,
};

function matchesEquipment({ equipment }: Routine, choice: Equipment | 'none'): boolean {
  return choice === 'none' ? equipment.length === 0 : equipment.includes(choice);
}

export function filterRoutines(
  routines: readonly Routine[],
  filters: RoutineFilters,
  favouriteIds: ReadonlySet<string>,
): Routine[] {
  const { category, symptom, levels, positions, equipment, maxMinutes } = filters;
  return routines.filter(
    routine =>
      (category === null || routine.category === category) &&
      (symptom === null || routine.symptoms.includes(symptom)) &&
      (levels.length === 0 || levels.includes(routine.level)) &&
      (positions.length === 0 || difference(routine.positions, positions).length === 0) &&
      (equipment.length === 0 || equipment.some(choice => matchesEquipment(routine, choice))) &&
      (maxMinutes === null || routine.minutes <= maxMinutes) &&
      (!filters.isSuitableOnly || routine.isSuitable) &&
      (!filters.isFavouritesOnly || favouriteIds.has(routine.id)),
  );
}

/** Orders by suitability, fewest replacements, nearest level, then side effects addressed (the user's first). */
export function orderRoutines(routines: readonly Routine[], profile: HealthProfile): Routine[] {
  return sortBy(routines, [
    routine => !routine.isSuitable,
    countReplacedItems,
    routine => Math.abs(routine.level - getDoseLevel(profile)),
    routine => -intersection(routine.symptoms, profile.sideEffects).length,
    routine => -routine.symptoms.length,
  ]);
}
