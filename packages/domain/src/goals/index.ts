export * from './goal';
export * from './goalCandidates';
export * from './planGoals';
export * from './streak';
