import { describe, expect, it } from 'vitest';

import { createSimulatedUser } from '../../../../test/support/simulatedUser';
import { assessDay } from './assessDay';
import { EFFORT } from './effort';

function openTodayAsNewUser(profile = {}) {
  const user = createSimulatedUser(profile);
  user.openToday();
  return user;
}

const listEfforts = user => user.listTodaysGoals().map(goal => goal.effort);
const listKinds = user => user.listTodaysGoals().map(goal => goal.kind);

describe('a gentle day', () => {
  it.each([{ energy: 1 }, { energy: 2 }, { symptoms: { joint_pain: 2 } }])(
    'follows the check-in %j',
    answers => {
      const user = openTodayAsNewUser();
      user.submitCheckIn(answers);
      expect(listEfforts(user)).toEqual([EFFORT.gentle, EFFORT.gentle, EFFORT.gentle]);
    },
  );

  it('leaves a done goal as it is', () => {
    const user = openTodayAsNewUser();
    user.tickGoal('exercise');
    const doneGoal = user.getGoal('exercise');
    user.submitCheckIn({ energy: 1 });
    expect(user.getGoal('exercise')).toEqual(doneGoal);
  });

  it('ends when the check-in is corrected', () => {
    const user = openTodayAsNewUser();
    const { contentRef } = user.getGoal('exercise');
    user.submitCheckIn({ energy: 1 });
    user.submitCheckIn({ energy: 4 });
    expect(user.getGoal('exercise')).toMatchObject({ contentRef, replacementCount: 2 });
  });

  it.each([
    ['chemotherapy', 1, undefined],
    ['chemotherapy', 0, 'chemotherapy_day'],
    ['chemotherapy', -4, 'after_chemotherapy'],
    ['chemotherapy', -5, undefined],
    ['surgery', -14, 'after_surgery'],
    ['surgery', -15, undefined],
    ['blood_test', -1, undefined],
  ])('with %s at day offset %i has the reason %s', (type, dayOffset, expectedReason) => {
    const user = createSimulatedUser();
    user.addAppointment(type, dayOffset);
    expect(assessDay(user.getContext()).gentleReason).toBe(expectedReason);
  });

  it('follows a warning day', () => {
    const user = createSimulatedUser();
    user.submitCheckIn({ hasWarningSign: true });
    user.advanceDays();
    expect(assessDay(user.getContext()).gentleReason).toBe('after_warning');
  });
});

describe('a rest goal', () => {
  it('replaces exercise after a severe symptom', () => {
    const user = openTodayAsNewUser();
    user.submitCheckIn({ symptoms: { joint_pain: 3 } });
    expect(listKinds(user)).toEqual(['recipe', 'rest', 'mind_session']);
  });

  it('also replaces nutrition after a warning sign', () => {
    const user = openTodayAsNewUser();
    user.submitCheckIn({ hasWarningSign: true });
    expect(listKinds(user)).toEqual(['rest', 'rest', 'mind_session']);
  });

  it('replaces a goal that another device swapped in without knowing of the warning', () => {
    const user = openTodayAsNewUser();
    const staleGoal = { ...user.getGoal('exercise'), replacementCount: 5 };
    user.submitCheckIn({ hasWarningSign: true });
    user.goalsById.set(staleGoal.id, staleGoal);
    user.openToday();
    expect(user.getGoal('exercise').kind).toBe('rest');
  });

  it('replaces nutrition and exercise on the day of an operation', () => {
    const user = openTodayAsNewUser();
    user.addAppointment('surgery');
    user.openToday();
    expect(listKinds(user)).toEqual(['rest', 'rest', 'mind_session']);
  });
});

describe('a treatment day', () => {
  it('has the mind session written for that treatment', () => {
    const user = createSimulatedUser({ therapyPhase: 'chemotherapy' });
    user.addAppointment('chemotherapy');
    user.openToday();
    expect(user.getGoal('mind').contentRef).toBe('in-the-infusion-chair');
  });
});
