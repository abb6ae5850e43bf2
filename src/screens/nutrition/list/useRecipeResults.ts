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
  recipes: Recipe[];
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

  return useMemo(() => {
    if (!ordered) {
      return undefined;
    }
    const context = { profile, favouriteIds };
    const matches = search.findMatches(query, ordered);
    const recipes = filterRecipes(matches, filters, context);
    return {
      recipes,
      relaxations: recipes.length === 0 ? findFilterRelaxations(matches, filters, context) : [],
    };
  }, [ordered, search, query, filters, profile, favouriteIds]);
}
