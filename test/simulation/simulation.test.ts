import { describe, expect, it } from 'vitest';

import { loadShippedCatalogue } from '../../dev/server/shippedCatalogue';
import { buildGoal } from '../support/goalFixtures';
import { createSimulatedUser } from '../support/simulatedUser';
import { auditGoal } from './goalOracle';
import { MAX_FORCED_REPEAT_RATIO, runSimulation } from './runSimulation';

const catalogue = loadShippedCatalogue();

describe('a simulation of 40 profiles over 90 days', () => {
  const report = runSimulation(catalogue, { seed: 1, profileCount: 40, dayCount: 90 });

  it('finds no violation', () => {
    expect(report.violations).toEqual([]);
  });

  it('forces a repeat for under 0.1 % of goals', () => {
    expect(report.forcedRepeatCount / report.goalCount).toBeLessThan(MAX_FORCED_REPEAT_RATIO);
  });

  it('produces every kind of goal', () => {
    expect(Object.keys(report.goalCountsByKind).sort()).toEqual([
      'exercise',
      'habit',
      'mind_session',
      'recipe',
      'rest',
      'workout',
    ]);
  });
});

describe('auditGoal', () => {
  const listFindingKinds = (user, fields) =>
    auditGoal(buildGoal({ date: user.date, ...fields }), user, false).map(({ kind }) => kind);
  const findExercise = predicate => ({
    area: 'exercise',
    kind: 'exercise',
    contentRef: catalogue.exercises.find(predicate).id,
  });

  it('reports an excluded movement', () => {
    const goal = findExercise(({ traits }) => traits.join() === 'arm_load');
    expect(listFindingKinds(createSimulatedUser({ precautions: ['port_or_picc'] }), goal)).toEqual([
      'unsuitable goals',
    ]);
  });

  it('reports an exercise on a day with fever', () => {
    const user = createSimulatedUser();
    user.submitCheckIn({ hasWarningSign: true });
    expect(
      listFindingKinds(
        user,
        findExercise(({ level }) => level === 1),
      ),
    ).toEqual(['unsuitable goals']);
  });

  it('reports a rest goal without a cause', () => {
    expect(listFindingKinds(createSimulatedUser(), { kind: 'rest', contentRef: null })).toEqual([
      'empty areas',
    ]);
  });

  it('reports a repeat on the seventh day', () => {
    const user = createSimulatedUser();
    user.openToday();
    const { contentRef } = user.getGoal('mind');
    user.advanceDays(7);
    expect(listFindingKinds(user, { contentRef })).toEqual(['avoidable repeats']);
  });

  it('reports a long goal on a low day', () => {
    const user = createSimulatedUser();
    user.submitCheckIn({ energy: 1 });
    expect(listFindingKinds(user, { ...user.getGoal('mind'), minutes: 12 })).toEqual([
      'long goals on low days',
    ]);
  });

  it('reports an exercise that is not tagged fatigue for the profile of acceptance check 3', () => {
    const user = createSimulatedUser({ therapyPhase: 'chemotherapy', sideEffects: ['fatigue'] });
    const goal = findExercise(({ symptoms, level }) => level === 1 && !symptoms.includes('fatigue'));
    expect(listFindingKinds(user, goal)).toEqual(['acceptance check 3 failures']);
  });

  it('counts forced repeats when the catalogue has only three mind sessions', () => {
    const smallCatalogue = { ...catalogue, mindSessions: catalogue.mindSessions.slice(0, 3) };
    expect(
      runSimulation(smallCatalogue, { seed: 1, profileCount: 1, dayCount: 14 }).forcedRepeatCount,
    ).toBeGreaterThan(0);
  });
});
