export * from './articleRecipes';
export * from './recipeOrder';
export * from './textSearch';
