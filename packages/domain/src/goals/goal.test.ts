import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../../../../test/support/goalArbitraries';
import { buildGoal } from '../../../../test/support/goalFixtures';
import { goalCollection, setGoalDone } from './goal';

const { merge: mergeGoals } = goalCollection;
const getTime = (minute: number) => new Date(Date.UTC(2027, 0, 11, 9, minute));

const goalArbitrary = fc
  .tuple(
    fc.constantFrom('first', 'second', null),
    fc.nat(2),
    fc.constantFrom(undefined, true, false),
    fc.nat(3),
  )
  .map(([contentRef, replacementCount, done, minute]) => {
    const goal = buildGoal({ contentRef, replacementCount });
    return done === undefined ? goal : setGoalDone(goal, done, getTime(minute));
  });

function assertForGoalPairs(predicate) {
  fc.assert(fc.property(goalArbitrary, goalArbitrary, predicate), { ...PROPERTY_OPTIONS, numRuns: 1000 });
}

describe('merging goals', () => {
  it('gives the same result when a write is retried', () => {
    assertForGoalPairs((stored, incoming) => {
      const merged = mergeGoals(stored, incoming);
      expect(mergeGoals(merged, incoming)).toEqual(merged);
    });
  });

  it('lets a done goal beat an undone goal with another item', () => {
    assertForGoalPairs((stored, incoming) => {
      fc.pre(stored.contentRef !== incoming.contentRef && stored.done !== incoming.done);
      expect(mergeGoals(stored, incoming).done).toBe(true);
    });
  });

  it('keeps the later replacement of two undone goals', () => {
    assertForGoalPairs((stored, incoming) => {
      fc.pre(!stored.done && !incoming.done);
      expect(mergeGoals(stored, incoming).replacementCount).toBe(
        Math.max(stored.replacementCount, incoming.replacementCount),
      );
    });
  });

  it('keeps the first stored of two new goals', () => {
    expect(
      mergeGoals(buildGoal({ contentRef: 'first' }), buildGoal({ contentRef: 'second' })).contentRef,
    ).toBe('first');
  });

  it('keeps a tick when another device makes the same goal later', () => {
    expect(mergeGoals(setGoalDone(buildGoal(), true, getTime(0)), buildGoal()).done).toBe(true);
  });

  it('accepts an untick from a device whose clock is behind', () => {
    const ticked = setGoalDone(buildGoal(), true, getTime(30));
    expect(mergeGoals(ticked, setGoalDone(ticked, false, getTime(0))).done).toBe(false);
  });
});
