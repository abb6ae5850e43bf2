export * from './account';
export * from './credentials';
export * from './licence';
