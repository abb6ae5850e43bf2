export * from './libraryItem';
export * from './readingLink';
