import type { AppDriver } from './appDriver';

/** A shipped recipe for 2 servings with 300 g flour. */
export const FLATBREAD_TITLE = 'Soft yoghurt flatbreads with herby chickpeas';

export function getRecipeCards(app: AppDriver) {
  return app.getByRole('button', /^[^·]+\. \d+ min\. /);
}

export async function searchRecipes(app: AppDriver, query: string) {
  await app.openTab('Nutrition');
  await app.getByRole('searchbox').fill(query);
}

export async function openRecipe(app: AppDriver, title: string) {
  await searchRecipes(app, title);
  await getRecipeCards(app).filter({ hasText: title }).click();
}
