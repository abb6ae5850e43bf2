export * from './shoppingEdits';
export * from './shoppingItem';
export * from './shoppingLines';
export * from './shoppingRecipe';
