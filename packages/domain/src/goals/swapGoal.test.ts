import fc from 'fast-check';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { describe, expect, it } from 'vitest';

import { profileArbitrary, PROPERTY_OPTIONS } from '../../../../test/support/goalArbitraries';
import { createSimulatedUser } from '../../../../test/support/simulatedUser';
import { AREAS, goalCollection } from './goal';
import { planGoals, swapGoal } from './planGoals';

/** The goal before the first swap and after each one. */
function swapRepeatedly(user, area, direction, swapCount: number) {
  user.openToday();
  const firstGoal = user.getGoal(area);
  const replacements = times(swapCount, () => {
    user.swapGoal(area, direction);
    return user.getGoal(area);
  });
  return [firstGoal, ...replacements];
}

/** Runs `predicate` for random profiles and areas, after up to eight days of good energy. */
function assertForUsers(predicate) {
  const property = fc.property(
    profileArbitrary,
    fc.constantFrom(...AREAS),
    fc.nat(8),
    (profile, area, dayCount) => {
      const user = createSimulatedUser(profile);
      user.runDays(dayCount, () => user.submitCheckIn({ energy: 4 }));
      predicate(user, area);
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
}

describe('swapGoal, for any profile and area', () => {
  it('gives a new item for each "something else"', () => {
    assertForUsers((user, area) => {
      const ids = swapRepeatedly(user, area, 'different', 3).map(goal => goal.contentRef);
      expect(ids).toEqual(uniq(ids));
    });
  });

  it('gives an easier or a shorter goal for "something gentler"', () => {
    assertForUsers((user, area) => {
      const [goal, gentler] = swapRepeatedly(user, area, 'gentler', 1);
      expect(gentler.kind === 'rest' || gentler.effort < goal.effort || gentler.minutes < goal.minutes).toBe(
        true,
      );
    });
  });

  it('ends with a rest goal when "something gentler" is repeated', () => {
    assertForUsers((user, area) => {
      expect(swapRepeatedly(user, area, 'gentler', 12).at(-1).kind).toBe('rest');
    });
  });

  it.each(['different', 'gentler'])('gives a %s goal that the next planning keeps', direction => {
    assertForUsers((user, area) => {
      swapRepeatedly(user, area, direction, 2);
      expect(planGoals(user.getContext())).toEqual([]);
    });
  });
});

describe('swapGoal', () => {
  it('keeps giving valid gentle goals after every gentle item was swapped away', () => {
    const user = createSimulatedUser();
    user.submitCheckIn({ energy: 1 });
    const lastGoal = swapRepeatedly(user, 'mind', 'different', 60).at(-1);
    expect(goalCollection.schema.validateSync(lastGoal)).toMatchObject({
      kind: 'mind_session',
      effort: 0,
      replacementCount: 60,
    });
  });

  it('keeps an item that was swapped away out of the next four weeks', () => {
    const user = createSimulatedUser();
    const [{ contentRef }] = swapRepeatedly(user, 'mind', 'different', 1);
    user.runDays(29);
    expect(user.listGoals('mind').map(goal => goal.contentRef)).not.toContain(contentRef);
  });

  it('starts each day with an exercise for fatigue, even when all of them were swapped away that week', () => {
    const user = createSimulatedUser({ therapyPhase: 'chemotherapy', sideEffects: ['fatigue'] });
    const firstGoals = [];
    user.runDays(21, () => {
      user.submitCheckIn({ energy: 1 });
      firstGoals.push(swapRepeatedly(user, 'exercise', 'different', 5)[0]);
    });
    expect(uniq(firstGoals.map(goal => goal.sideEffect))).toEqual(['fatigue']);
  });

  it('stays with exercises for fatigue after all of them were swapped away today', () => {
    const user = createSimulatedUser({ therapyPhase: 'chemotherapy', sideEffects: ['fatigue'] });
    user.submitCheckIn({ energy: 1 });
    const goals = swapRepeatedly(user, 'exercise', 'different', 60);
    expect(uniq(goals.map(goal => goal.sideEffect))).toEqual(['fatigue']);
  });

  it('refuses a done goal', () => {
    const user = createSimulatedUser();
    user.openToday();
    user.tickGoal('mind');
    expect(swapGoal(user.getGoal('mind'), 'different', user.getContext())).toBeUndefined();
  });

  it('refuses the rest goal of a warning day', () => {
    const user = createSimulatedUser();
    user.submitCheckIn({ hasWarningSign: true });
    expect(swapGoal(user.getGoal('exercise'), 'different', user.getContext())).toBeUndefined();
  });
});
