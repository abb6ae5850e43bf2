export * from './dayProfile';
export * from './goal';
export * from './goalContext';
export * from './habit';
export * from './planGoals';
export * from './streak';
export * from './todayPrompts';
export { EFFORT } from './effort';
