import {
  activityCollection,
  createExerciseRoutine,
  createPersonalCatalogue,
  goalCollection,
  planEnrolmentCollection,
} from '@sorrel/domain';
import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';

import { createExercise, createPlan, EMPTY_EXERCISE_HISTORY } from '../../test/support/exerciseFixtures';
import { buildGoal } from '../../test/support/goalFixtures';
import { createHealthProfile } from '../../test/support/healthProfiles';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { updatePlanEnrolment } from './exerciseActions';
import {
  completeGuidedSession,
  isCheckpointResumable,
  loadCheckpoint,
  saveCheckpoint,
} from './guidedSessionActions';

const NOW = new Date(2027, 0, 11, 12);
const plan = createPlan([{ workoutIds: ['legs', 'arms'] }, {}]);
const { createUserWithPhone } = await setUpStandInBackend({ plans: [plan] });

const exercise = createExercise('bridge');
const source = { kind: 'exercise', id: 'bridge', completionId: 'bridge' };

function createRoutine(fitnessLevel) {
  const catalogue = createPersonalCatalogue(
    [exercise],
    createHealthProfile({ fitnessLevel }),
    EMPTY_EXERCISE_HISTORY,
  );
  return createExerciseRoutine(exercise, catalogue);
}

async function createInterruptedPhone() {
  const { phone } = await createUserWithPhone();
  const progress = { segmentIndex: 2, elapsedSeconds: 7, activeSeconds: 57, performedItemIndexes: [0] };
  await saveCheckpoint(phone.session, { source, routine: createRoutine(1), progress }, NOW);
  return phone;
}

describe('a checkpoint', () => {
  it('survives an app restart, at the start of its segment', async () => {
    const phone = await createInterruptedPhone();
    await phone.restartApp();
    expect((await loadCheckpoint(phone.session)).progress).toMatchObject({
      segmentIndex: 2,
      elapsedSeconds: 0,
    });
  });

  it.each([
    ['is resumable after two hours', 1, 2, true],
    ['is not resumable after three hours', 1, 3, false],
    ['is not resumable after the dose changes', 2, 0, false],
  ])('%s', async (_title, fitnessLevel, hourCount, expected) => {
    const checkpoint = await loadCheckpoint((await createInterruptedPhone()).session);
    expect(isCheckpointResumable(checkpoint, createRoutine(fitnessLevel), addHours(NOW, hourCount))).toBe(
      expected,
    );
  });

  it('is deleted when the session finishes', async () => {
    const { session } = await createInterruptedPhone();
    await completeGuidedSession(session, { source, minutes: 2 }, NOW);
    expect(await loadCheckpoint(session)).toBeNull();
  });
});

describe('completeGuidedSession', () => {
  it.each([
    [1, 20],
    [20, 1],
  ])('records the longer of two attempts on one day, of %i and %i minutes', async (...attemptMinutes) => {
    const { session } = (await createUserWithPhone()).phone;
    for (const minutes of attemptMinutes) {
      await completeGuidedSession(session, { source, minutes }, NOW);
    }
    expect(await session.records.listRecords(activityCollection)).toMatchObject([{ minutes: 20 }]);
  });

  describe('with a session of 10 minutes that is the goal of 11 January', () => {
    async function finishSessionAt(endTime) {
      const { session } = (await createUserWithPhone()).phone;
      await session.records.saveRecord(goalCollection, buildGoal({ area: 'exercise', contentRef: 'bridge' }));
      await completeGuidedSession(session, { source, minutes: 10 }, endTime);
      return session.records;
    }

    it('ticks that goal when the session ends at 00:05', async () => {
      const records = await finishSessionAt(new Date(2027, 0, 12, 0, 5));
      expect(await records.listRecords(goalCollection)).toMatchObject([{ date: '2027-01-11', done: true }]);
    });

    it('counts for 12 January when the session ends at 00:15', async () => {
      const records = await finishSessionAt(new Date(2027, 0, 12, 0, 15));
      expect(await records.listRecords(activityCollection)).toMatchObject([{ date: '2027-01-12' }]);
    });
  });

  it.each([
    ['advances an active plan by its next workout', true, 'legs', 1],
    ['does not advance a plan by another workout', true, 'arms', 0],
    ['does not advance a stopped plan', false, 'legs', 0],
  ])('%s', async (_title, isActive, id, expectedCount) => {
    const { session } = (await createUserWithPhone()).phone;
    await updatePlanEnrolment(session, { planId: plan.id, isActive }, NOW);
    await completeGuidedSession(
      session,
      { source: { kind: 'workout', id, completionId: id }, minutes: 6 },
      NOW,
    );
    expect((await session.records.findRecord(planEnrolmentCollection, plan.id)).sessionCount).toBe(
      expectedCount,
    );
  });
});
