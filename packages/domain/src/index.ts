export * from './exercise';
export * from './library';
export * from './mind';
export * from './nutrition';
export * from './profile';
export * from './schemaFields';
export * from './suitability';
export * from './text';
