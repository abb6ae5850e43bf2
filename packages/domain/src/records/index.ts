export * from './activity';
export * from './collection';
export * from './collections';
export * from './favourite';
export * from './preference';
export * from './progress';
export * from './sync';
