export * from './addSideEffect';
export * from './impliedPrecautions';
export * from './profile';
export * from './vocabulary';
