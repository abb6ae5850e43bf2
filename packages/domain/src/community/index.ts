export * from './group';
export * from './messages';
