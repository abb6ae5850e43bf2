export * from './shoppingEdits';
export * from './shoppingItem';
export * from './shoppingLines';
export * from './shoppingList';
export * from './shoppingRecipe';
