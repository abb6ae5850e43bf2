export * from './compressImage';
export * from './finding';
export * from './findingPages';
export * from './share';
