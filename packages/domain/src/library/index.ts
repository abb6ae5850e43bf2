export * from './libraryItem';
