export * from './libraryFilters';
export * from './libraryItem';
export * from './readingLink';
export * from './sources';
