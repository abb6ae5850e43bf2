export * from './cookingTimer';
export * from './scaleIngredients';
