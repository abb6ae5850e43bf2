export * from './articleRecipes';
export * from './nutritionPages';
export * from './recipeBenefits';
export * from './recipeFilters';
export * from './recipeOrder';
export * from './recipeSearchText';
export * from './textSearch';
