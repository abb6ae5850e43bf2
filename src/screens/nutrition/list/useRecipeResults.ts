import {
  filterRecipes,
  findFilterRelaxations,
  getRecipeSearchText,
  orderRecipes,
  type FilterRelaxation,
  type Recipe,
  type RecipeFilter,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useDayProfile } from '../../../hooks/useDayProfile';
import { useToday } from '../../../hooks/useClock';
import { useContent } from '../../../hooks/useContent';
import { useFavouriteIds } from '../../../hooks/useFavourites';
import { useTextSearch } from '../../../hooks/useTextSearch';

interface RecipeResults {
  recipes: readonly Recipe[];
  /** Empty unless `recipes` is empty. */
  relaxations: FilterRelaxation[];
}

/** Undefined until the catalogue is on the device. */
export function useRecipeResults(query: string, filters: readonly RecipeFilter[]): RecipeResults | undefined {
  const catalogue = useContent('recipes');
  const profile = useDayProfile();
  const favouriteIds = useFavouriteIds();
  const today = useToday();
  const search = useTextSearch(catalogue, getRecipeSearchText);
  const ordered = useMemo(
    () => catalogue && orderRecipes(catalogue, profile, today),
    [catalogue, profile, today],
  );

  const context = useMemo(() => ({ profile, favouriteIds }), [profile, favouriteIds]);
  // Filtered before the search, so that a keystroke does not test suitability again.
  const filtered = useMemo(
    () => ordered && filterRecipes(ordered, filters, context),
    [ordered, filters, context],
  );

  return useMemo(() => {
    if (!filtered) {
      return undefined;
    }
    const recipes = search.findMatches(query, filtered);
    return {
      recipes,
      relaxations:
        recipes.length === 0
          ? findFilterRelaxations(search.findMatches(query, ordered), filters, context)
          : [],
    };
  }, [ordered, filtered, search, query, filters, context]);
}
