import { createCollectionCases, type RouteCases } from '../routeCase';

const timestamp = '2027-01-11T09:00:00.000Z';

export const routeCases: RouteCases = {
  ...createCollectionCases('arm-clearances', { precaution: 'no_arm_raising', updatedAt: timestamp }),
  ...createCollectionCases('exercise-feedback', {
    exerciseId: 'wall-push-up',
    entries: [{ feedback: 'hurt', createdAt: timestamp }],
    restoredAt: null,
  }),
  ...createCollectionCases('plan-enrolments', {
    planId: 'shoulder-recovery',
    isActive: true,
    stageIndex: 0,
    sessionCount: 2,
    updatedAt: timestamp,
  }),
};
