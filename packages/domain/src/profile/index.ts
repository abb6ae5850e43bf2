export * from './addSideEffect';
export * from './armClearance';
export * from './impliedPrecautions';
export * from './profile';
export * from './profileEdit';
export * from './vocabulary';
