export * from './compressImage';
export * from './finding';
export * from './share';
