export * from './exercise';
export * from './movementTraits';
