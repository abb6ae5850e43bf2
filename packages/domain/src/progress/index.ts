export * from './bestStreak';
export * from './completions';
export * from './dayLog';
export * from './periodTotals';
export * from './summaryRequest';
export * from './trends';
export * from './weekReview';
