export * from './exclusions';
export * from './suitability';
