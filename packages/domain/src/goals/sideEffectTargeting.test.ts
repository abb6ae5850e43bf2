import chunk from 'lodash/chunk';
import { describe, expect, it } from 'vitest';

import { createSimulatedUser } from '../../../../test/support/simulatedUser';
import { SIDE_EFFECTS } from '../profile/vocabulary';
import { isSuitable } from '../suitability/suitability';

/** Marks a suitable recipe that does not help with nausea as the only favourite. */
function createUserWithUntargetedFavourite() {
  const user = createSimulatedUser({ sideEffects: ['nausea'] });
  const { id: favouriteId } = user.catalogue.recipes.find(
    recipe =>
      isSuitable(recipe, user.profile) && recipe.minutes <= 10 && !recipe.helpsWith.includes('nausea'),
  );
  user.favouriteIds.add(favouriteId);
  return { user, favouriteId };
}

describe('goals that are not aimed at a side effect', () => {
  it.each(SIDE_EFFECTS)('give each week strength, stretching and coordination with %s', sideEffect => {
    const user = createSimulatedUser({ sideEffects: [sideEffect] });
    user.runDays(28);
    for (const weekGoals of chunk(user.listGoals('exercise'), 7)) {
      expect(weekGoals.map(goal => goal.category)).toEqual(
        expect.arrayContaining(['strength', 'stretching', 'coordination']),
      );
    }
  });

  it('leave most of each week to the side effect', () => {
    const user = createSimulatedUser({ sideEffects: ['anxiety'] });
    user.runDays(28);
    for (const weekGoals of chunk(user.listGoals('exercise'), 7)) {
      expect(weekGoals.filter(goal => goal.sideEffect === 'anxiety').length).toBeGreaterThanOrEqual(4);
    }
  });

  it('bring back a favourite', () => {
    const { user, favouriteId } = createUserWithUntargetedFavourite();
    user.runDays(28);
    expect(user.listGoals('nutrition').map(goal => goal.contentRef)).toContain(favouriteId);
  });

  it('are not chosen on gentle days', () => {
    const { user, favouriteId } = createUserWithUntargetedFavourite();
    for (let dayIndex = 0; dayIndex < 28; dayIndex += 1) {
      user.submitCheckIn({ energy: 1 });
      user.advanceDays();
    }
    expect(user.listGoals('nutrition').map(goal => goal.contentRef)).not.toContain(favouriteId);
  });

  it('never replace an exercise for fatigue', () => {
    const user = createSimulatedUser({ sideEffects: ['fatigue'] });
    user.catalogue.exercises
      .filter(({ symptoms }) => !symptoms.includes('fatigue'))
      .forEach(({ id }) => user.favouriteIds.add(id));
    user.runDays(28);
    expect(user.listGoals('exercise').filter(goal => goal.sideEffect !== 'fatigue')).toEqual([]);
  });
});
