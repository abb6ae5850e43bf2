export * from './articleRecipes';
export * from './nutritionPages';
export * from './recipeFilters';
export * from './recipeOrder';
export * from './recipeSearchText';
export * from './textSearch';
