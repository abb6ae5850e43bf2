import { goalCollection, INITIAL_PLAN_PROGRESS, planEnrolmentCollection } from '@sorrel/domain';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

import { createPlan } from '../../test/support/exerciseFixtures';
import { buildGoal } from '../../test/support/goalFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { advancePlans, updatePlanEnrolment } from './exerciseActions';
import { completeContent, saveGoalToggle } from './goalActions';
import { completeGuidedSession } from './guidedSessionActions';

const NOW = new Date(2027, 0, 11, 12);
const plan = createPlan([{ workoutIds: ['legs', 'legs', 'arms', 'legs'] }, {}]);
const goal = buildGoal({ area: 'exercise', kind: 'workout', contentRef: 'legs' });
const { addPhone, createUserWithPhone } = await setUpStandInBackend({ plans: [plan] });

/** A user whose goal is the workout `legs`, with `sessionCount` sessions of the plan's first stage done. */
async function createEnrolledUser(sessionCount = 0) {
  const { user, phone } = await createUserWithPhone();
  await phone.session.records.saveRecord(goalCollection, goal);
  await updateEnrolment(phone, { sessionCount });
  return { user, phone };
}

function updateEnrolment({ session }, change) {
  return updatePlanEnrolment(session, { planId: plan.id, ...change }, NOW);
}

function findEnrolment({ session }) {
  return session.records.findRecord(planEnrolmentCollection, plan.id);
}

async function toggleGoal({ session }) {
  await saveGoalToggle(session, await session.records.findRecord(goalCollection, goal.id), NOW);
}

function finishGuidedWorkout({ session }, id, now = NOW) {
  return completeGuidedSession(
    session,
    { source: { kind: 'workout', id, completionId: id }, minutes: 6 },
    now,
  );
}

describe('ticking a workout goal', () => {
  it('advances a plan whose next workout it is', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it('does not advance a plan with another next workout', async () => {
    const { phone } = await createEnrolledUser(2);
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 2 });
  });

  it('does not advance a stopped plan', async () => {
    const { phone } = await createEnrolledUser();
    await updateEnrolment(phone, { isActive: false });
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 0 });
  });

  it('does not count a guided session again after an untick', async () => {
    const { phone } = await createEnrolledUser();
    await finishGuidedWorkout(phone, 'legs');
    await toggleGoal(phone);
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });
});

describe('a guided session of a ticked workout', () => {
  it('does not advance the plan again', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'legs');

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it('does not advance the plan again when it ends after midnight', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'legs', new Date(2027, 0, 12, 0, 3));

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it('advances the plan on the next day', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'legs', addDays(NOW, 1));

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 2 });
  });

  it('advances the plan when it is the second guided session of the day', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'legs');
    await finishGuidedWorkout(phone, 'legs');

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 2 });
  });

  it('advances a plan that was restarted after the tick', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await updateEnrolment(phone, INITIAL_PLAN_PROGRESS);
    await finishGuidedWorkout(phone, 'legs');

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });
});

describe('unticking a workout goal', () => {
  it('returns to the stage that the tick completed', async () => {
    const { phone } = await createEnrolledUser(3);
    await toggleGoal(phone);
    expect(await findEnrolment(phone)).toMatchObject({ stageIndex: 1, sessionCount: 0 });

    await toggleGoal(phone);
    expect(await findEnrolment(phone)).toMatchObject({ stageIndex: 0, sessionCount: 3 });
  });

  it('reverts a workout that was marked done', async () => {
    const { phone } = await createEnrolledUser();
    await completeContent(phone.session, { area: 'exercise', contentId: 'legs', minutes: 6 }, NOW);
    await advancePlans(phone.session, 'legs', NOW);
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 0 });
  });

  it('reverts a tick from another phone', async () => {
    const { user, phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await phone.synchronize();
    const otherPhone = await addPhone(user);
    await toggleGoal(otherPhone);

    expect(await findEnrolment(otherPhone)).toMatchObject({ sessionCount: 0 });
  });

  it('reverts the tick in a plan that was stopped since', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await updateEnrolment(phone, { isActive: false });
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ isActive: false, sessionCount: 0 });
  });

  it('lets the next tick advance the plan', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await toggleGoal(phone);
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it('keeps the guided session that ticked the goal', async () => {
    const { phone } = await createEnrolledUser();
    await finishGuidedWorkout(phone, 'legs');
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it('keeps a guided session of the same workout that followed the tick', async () => {
    const { phone } = await createEnrolledUser();
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'legs');
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 1 });
  });

  it("keeps the progress once the plan's next workout is finished", async () => {
    const { phone } = await createEnrolledUser(1);
    await toggleGoal(phone);
    await finishGuidedWorkout(phone, 'arms');
    await toggleGoal(phone);

    expect(await findEnrolment(phone)).toMatchObject({ sessionCount: 3 });
  });
});
