import { upsertShoppingRecipe } from '@sorrel/domain';

import { buildRecipe, buildShoppingItem } from '../../support/recipeFixtures';
import { createCollectionCases, type RouteCases } from '../routeCase';

const entry = upsertShoppingRecipe(undefined, buildRecipe(), 3, new Date('2027-01-11T09:00:00Z'));

export const routeCases: RouteCases = {
  ...createCollectionCases('shopping-recipes', entry),
  ...createCollectionCases('shopping-items', buildShoppingItem(), {
    isDeletable: true,
  }),
};
