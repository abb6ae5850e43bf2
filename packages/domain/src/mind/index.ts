export * from './breathing';
export * from './course';
export * from './mindSession';
export * from './playback';
export * from './programme';
export * from './sessionFilters';
export * from './transcript';
