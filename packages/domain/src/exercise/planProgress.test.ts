import { describe, expect, it } from 'vitest';

import { createPlan } from '../../../../test/support/exerciseFixtures';
import {
  completePlanSession,
  confirmClearance,
  getCompletedFraction,
  getNextWorkoutId,
  getPendingClearance,
  INITIAL_PLAN_PROGRESS,
  listClearedPrecautions,
  returnToPreviousStage,
} from './planProgress';

describe('a weekly plan', () => {
  const plan = createPlan([{ workoutIds: ['legs', 'arms'] }, { workoutIds: ['balance'] }]);

  it('starts with the first workout', () => {
    expect(getNextWorkoutId(plan, INITIAL_PLAN_PROGRESS)).toBe('legs');
  });

  it('offers the second workout after one session', () => {
    expect(getNextWorkoutId(plan, completePlanSession(plan, INITIAL_PLAN_PROGRESS))).toBe('arms');
  });

  it('enters the next stage after the last session of a stage', () => {
    expect(completePlanSession(plan, { stageIndex: 0, sessionCount: 1 })).toEqual({
      stageIndex: 1,
      sessionCount: 0,
    });
  });

  it('has no next workout after the last stage', () => {
    const progress = completePlanSession(plan, { stageIndex: 1, sessionCount: 0 });
    expect(getNextWorkoutId(plan, progress)).toBeNull();
  });

  it('ignores a session once it is complete', () => {
    const progress = { stageIndex: 2, sessionCount: 0 };
    expect(completePlanSession(plan, progress)).toEqual(progress);
  });

  it('ignores a clearance that no stage requires', () => {
    expect(confirmClearance(plan, INITIAL_PLAN_PROGRESS)).toEqual(INITIAL_PLAN_PROGRESS);
  });
});

describe('a plan whose second stage requires clearance', () => {
  const clearance = { question: 'May you lift your arm?', precaution: 'no_arm_raising' } as const;
  const plan = createPlan([{ workoutIds: ['low', 'breath'] }, { workoutIds: ['overhead'], clearance }]);

  it('reports the clearance as pending', () => {
    expect(getPendingClearance(plan, INITIAL_PLAN_PROGRESS)).toEqual(clearance);
  });

  it('does not advance on completed sessions', () => {
    expect(completePlanSession(plan, { stageIndex: 0, sessionCount: 99 })).toEqual({
      stageIndex: 0,
      sessionCount: 100,
    });
  });

  it('repeats the workouts of the first stage', () => {
    expect(getNextWorkoutId(plan, { stageIndex: 0, sessionCount: 3 })).toBe('breath');
  });

  it('advances when the user confirms the clearance', () => {
    expect(getNextWorkoutId(plan, confirmClearance(plan, INITIAL_PLAN_PROGRESS))).toBe('overhead');
  });
});

describe('listClearedPrecautions', () => {
  const precautions = ['no_arm_raising', 'no_arm_loading'];
  const plan = createPlan([
    {},
    ...precautions.map(precaution => ({ clearance: { question: 'Cleared?', precaution } })),
  ]);

  it('omits the precautions of stages that are not yet cleared', () => {
    expect(listClearedPrecautions(plan, { stageIndex: 1, sessionCount: 0 }, precautions)).toEqual([
      'no_arm_raising',
    ]);
  });

  it('omits precautions that the user has lifted', () => {
    expect(listClearedPrecautions(plan, { stageIndex: 2, sessionCount: 0 }, ['no_arm_loading'])).toEqual([
      'no_arm_loading',
    ]);
  });
});

describe('getCompletedFraction', () => {
  const firstStage = { workoutIds: ['legs', 'arms'] };
  const progress = { stageIndex: 0, sessionCount: 1 };

  it('includes the sessions of the current week', () => {
    expect(getCompletedFraction(createPlan([firstStage, {}]), progress)).toBe(0.25);
  });

  it('ignores sessions that repeat until clearance', () => {
    const plan = createPlan([firstStage, { clearance: { question: 'Cleared?', precaution: null } }]);
    expect(getCompletedFraction(plan, progress)).toBe(0);
  });
});

describe('returnToPreviousStage', () => {
  it('restarts the previous stage', () => {
    expect(returnToPreviousStage({ stageIndex: 2, sessionCount: 5 })).toEqual({
      stageIndex: 1,
      sessionCount: 0,
    });
  });
});
