export * from './foodTraits';
export * from './recipe';
