import { describe, expect, it } from 'vitest';

import { createPlan } from '../../../../test/support/exerciseFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { getPlanState, orderPlanStates } from './planState';

describe('getPlanState', () => {
  it.each([
    ['new', { planId: 'another-plan' }],
    ['active', {}],
    ['stopped', { isActive: false }],
    ['finished', { stageIndex: 2 }],
  ])('is %s for an enrolment with %j', (expectedStatus, fields) => {
    const enrolment = { planId: 'plan', isActive: true, stageIndex: 1, sessionCount: 0, ...fields };
    expect(getPlanState(createPlan([{}, {}]), [enrolment]).status).toBe(expectedStatus);
  });
});

describe('orderPlanStates', () => {
  const states = [
    createPlan([{}, {}], { id: 'demanding', level: 2 }),
    createPlan([{}, { clearance: { question: 'Cleared?', precaution: null } }], { id: 'recovery' }),
    createPlan([{}, {}], { id: 'weekly' }),
  ].map(plan => getPlanState(plan, []));

  it.each([
    ['surgery_recovery', ['recovery', 'weekly', 'demanding']],
    ['aftercare', ['weekly', 'recovery', 'demanding']],
  ])('orders the plans for %s at level 1', (therapyPhase, expectedIds) => {
    const profile = createHealthProfile({ therapyPhase, fitnessLevel: 1 });
    expect(orderPlanStates(states, profile).map(({ plan }) => plan.id)).toEqual(expectedIds);
  });
});
