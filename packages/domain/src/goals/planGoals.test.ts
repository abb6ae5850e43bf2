import fc from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { describe, expect, it } from 'vitest';

import { profileArbitrary, PROPERTY_OPTIONS } from '../../../../test/support/goalArbitraries';
import { createSimulatedUser } from '../../../../test/support/simulatedUser';
import { AREAS, goalCollection } from './goal';
import { planGoals } from './planGoals';

function listWeeks(goals) {
  return range(goals.length - 6).map(index => goals.slice(index, index + 7));
}

describe('planGoals, for any profile', () => {
  const assertForProfiles = predicate =>
    fc.assert(fc.property(profileArbitrary, predicate), { ...PROPERTY_OPTIONS, numRuns: 50 });

  it('makes one linked goal per area', () => {
    assertForProfiles(profile => {
      const goals = planGoals(createSimulatedUser(profile).getContext());
      expect(goals).toMatchObject(AREAS.map(area => ({ area, contentRef: expect.any(String) })));
    });
  });

  it('makes only goals that the server accepts', () => {
    assertForProfiles(profile => {
      const user = createSimulatedUser(profile);
      user.runDays(5, () => AREAS.forEach(area => user.tickGoal(area)));
      const goals = [...user.goalsById.values()];
      expect(goals.filter(goal => !goalCollection.schema.isValidSync(goal, { strict: true }))).toEqual([]);
    });
  });

  it('makes the same goals whatever the order of the catalogue', () => {
    assertForProfiles(profile => {
      const context = createSimulatedUser(profile).getContext();
      const catalogue = Object.fromEntries(
        Object.entries(context.catalogue).map(([type, items]) => [type, [...items].reverse()]),
      );
      expect(planGoals({ ...context, catalogue })).toEqual(planGoals(context));
    });
  });

  it.each([{}, { energy: 1 }, { hasWarningSign: true }, { symptoms: { sore_mouth: 2 } }])(
    'changes nothing on a second call after the check-in %j',
    answers => {
      assertForProfiles(profile => {
        const user = createSimulatedUser(profile);
        user.runDays(1);
        user.submitCheckIn(answers);
        expect(planGoals(user.getContext())).toEqual([]);
      });
    },
  );
});

describe('planGoals', () => {
  it('lets side effects take turns, starting with fatigue', () => {
    const user = createSimulatedUser({ sideEffects: ['joint_pain', 'fatigue'] });
    user.runDays(4);
    expect(user.listGoals('exercise').map(goal => goal.sideEffect)).toEqual([
      'fatigue',
      'joint_pain',
      'fatigue',
      'joint_pain',
    ]);
  });

  it('repeats the least recent item when every item is recent', () => {
    const user = createSimulatedUser();
    user.catalogue = { ...user.catalogue, mindSessions: user.catalogue.mindSessions.slice(0, 3) };
    user.runDays(6);
    const ids = user.listGoals('mind').map(goal => goal.contentRef);
    expect(ids).toEqual([...uniq(ids), ...uniq(ids)]);
  });

  it('gives a rest goal when no item suits', () => {
    const user = createSimulatedUser();
    user.catalogue = { ...user.catalogue, mindSessions: [] };
    user.openToday();
    expect(user.getGoal('mind')).toMatchObject({ kind: 'rest', contentRef: null });
  });

  it('replaces an undone goal whose exercise hurt', () => {
    const user = createSimulatedUser();
    user.openToday();
    const { contentRef } = user.getGoal('exercise');
    user.addFeedback(contentRef, 'hurt');
    user.openToday();
    expect(user.getGoal('exercise').contentRef).not.toBe(contentRef);
  });

  it('never gives the harder version of an exercise that hurt', () => {
    const user = createSimulatedUser();
    const { id, harderId } = user.catalogue.exercises.find(exercise => exercise.harderId);
    const exercises = user.catalogue.exercises.filter(exercise => [id, harderId].includes(exercise.id));
    user.catalogue = { ...user.catalogue, exercises };
    user.addFeedback(id, 'hurt');
    user.openToday();
    expect(user.getGoal('exercise').kind).toBe('rest');
  });

  it.each([[[]], [['fatigue']]])(
    'includes strength, stretching and coordination in every week for side effects %j',
    sideEffects => {
      const user = createSimulatedUser({ sideEffects });
      user.runDays(90);
      for (const week of listWeeks(user.listGoals('exercise'))) {
        expect(week.map(goal => goal.category)).toEqual(
          expect.arrayContaining(['strength', 'stretching', 'coordination']),
        );
      }
    },
  );

  it('includes no kind of dish more than twice in a week', () => {
    const user = createSimulatedUser();
    user.runDays(90);
    const weeklyCounts = listWeeks(user.listGoals('nutrition')).flatMap(week =>
      Object.values(countBy(week, 'category')),
    );
    expect(Math.max(...weeklyCounts)).toBeLessThanOrEqual(2);
  });

  it('alternates recipes and habits', () => {
    const user = createSimulatedUser();
    user.runDays(4);
    expect(user.listGoals('nutrition').map(goal => goal.kind)).toEqual([
      'recipe',
      'habit',
      'recipe',
      'habit',
    ]);
  });

  it('brings a favourite recipe back at least five times in 90 days', () => {
    const user = createSimulatedUser();
    user.runDays(1);
    const { contentRef } = user.listGoals('nutrition')[0];
    user.favouriteIds.add(contentRef);
    user.runDays(90);
    expect(user.listGoals('nutrition').filter(goal => goal.contentRef === contentRef).length).toBeGreaterThan(
      5,
    );
  });
});
