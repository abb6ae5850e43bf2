import {
  createExerciseRoutine,
  createWorkoutRoutine,
  filterRoutines,
  orderRoutines,
  SIDE_EFFECTS,
  type Routine,
  type RoutineFilters,
  type SearchText,
  type SideEffect,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import intersection from 'lodash/intersection';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../../hooks/useAccount';
import { useContent } from '../../../hooks/useContent';
import { useFavouriteIds } from '../../../hooks/useFavourites';
import { useTextSearch } from '../../../hooks/useTextSearch';
import { usePersonalCatalogue } from '../usePersonalCatalogue';

const FEATURED_SYMPTOMS: SideEffect[] = [
  'fatigue',
  'sleep_disorders',
  'polyneuropathy',
  'osteoporosis',
  'lymphoedema',
];

interface RoutineSearchResult {
  routines: readonly Routine[];
  /** The matches that `isSuitableOnly` removes. */
  hiddenCount: number;
  /** The side effects that at least one routine is aimed at, the user's own first. */
  symptoms: SideEffect[];
}

function buildSearchText(routine: Routine, t: TFunction): SearchText {
  const details = [
    routine.category === 'side_effect' ? '' : t(`exercise.categories.${routine.category}`),
    ...routine.items.flatMap(({ exercise }) => [exercise.title, exercise.focus]),
    ...routine.symptoms.map(symptom => t(`vocabulary.sideEffects.${symptom}.title`)),
    ...routine.positions.map(position => t(`exercise.positions.${position}`)),
    ...routine.equipment.map(name => t(`exercise.equipment.${name}`)),
  ];
  return { title: routine.title, details: details.join(' ') };
}

function useOrderedRoutines(kind: Routine['kind']): Routine[] | undefined {
  const catalogue = usePersonalCatalogue();
  const workouts = useContent('workouts');
  const profile = useProfile();
  return useMemo(() => {
    if (!catalogue || !workouts) {
      return undefined;
    }
    const routines =
      kind === 'workout'
        ? workouts.map(workout => createWorkoutRoutine(workout, catalogue))
        : [...catalogue.exercisesById.values()].map(exercise => createExerciseRoutine(exercise, catalogue));
    return orderRoutines(routines, profile);
  }, [catalogue, workouts, kind, profile]);
}

/** Undefined while the content is being read. */
export function useRoutineSearch(
  kind: Routine['kind'],
  query: string,
  filters: RoutineFilters,
): RoutineSearchResult | undefined {
  const { t } = useTranslation();
  const { sideEffects } = useProfile();
  const favouriteIds = useFavouriteIds();
  const allRoutines = useOrderedRoutines(kind);
  const getSearchText = useCallback((routine: Routine) => buildSearchText(routine, t), [t]);
  const search = useTextSearch(allRoutines, getSearchText);

  // Do not defer `query`: FlashList mutates its layout during render and throws after an interrupted one.
  return useMemo(() => {
    if (!allRoutines) {
      return undefined;
    }
    const matches = search.findMatches(query);
    const routines = filterRoutines(matches, filters, favouriteIds);
    const unrestrictedCount = filterRoutines(
      matches,
      { ...filters, isSuitableOnly: false },
      favouriteIds,
    ).length;
    return {
      routines,
      hiddenCount: unrestrictedCount - routines.length,
      symptoms: intersection(
        [...sideEffects, ...FEATURED_SYMPTOMS, ...SIDE_EFFECTS],
        allRoutines.flatMap(routine => routine.symptoms),
      ),
    };
  }, [allRoutines, search, query, filters, favouriteIds, sideEffects]);
}
