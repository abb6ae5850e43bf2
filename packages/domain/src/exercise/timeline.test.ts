import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import { buildTimeline, getGuidedMinutes } from './timeline';

function createItem(sets: number, amount: number, overrides = {}) {
  return {
    exercise: createExercise('squat', { secondsPerRepetition: 4, ...overrides }),
    dose: { sets, amount },
  };
}

describe('buildTimeline', () => {
  it('rests between sets but not after the last', () => {
    expect(buildTimeline([createItem(2, 10)])).toEqual([
      { kind: 'get_ready', seconds: 10, itemIndex: 0, setNumber: 1, side: null },
      { kind: 'work', seconds: 40, itemIndex: 0, setNumber: 1, side: null },
      { kind: 'rest', seconds: 30, itemIndex: 0, setNumber: 2, side: null },
      { kind: 'work', seconds: 40, itemIndex: 0, setNumber: 2, side: null },
    ]);
  });

  it('uses the amount of a timed exercise as its seconds', () => {
    const item = createItem(1, 25, { doseUnit: 'seconds', secondsPerRepetition: null });
    expect(buildTimeline([item]).at(-1)).toMatchObject({ kind: 'work', seconds: 25 });
  });

  it('includes both sides in each set of a per-side exercise', () => {
    const segments = buildTimeline([createItem(2, 5, { isPerSide: true })]);
    expect(segments.map(({ kind, setNumber, side }) => [kind, setNumber, side])).toEqual([
      ['get_ready', 1, 'first'],
      ['work', 1, 'first'],
      ['switch_sides', 1, 'second'],
      ['work', 1, 'second'],
      ['rest', 2, 'first'],
      ['work', 2, 'first'],
      ['switch_sides', 2, 'second'],
      ['work', 2, 'second'],
    ]);
  });

  it('assigns the rest between exercises to the next item', () => {
    expect(buildTimeline([createItem(1, 5), createItem(1, 5)]).slice(2)).toMatchObject([
      { kind: 'rest', seconds: 15, itemIndex: 1 },
      { kind: 'get_ready', seconds: 10, itemIndex: 1 },
      { kind: 'work', itemIndex: 1 },
    ]);
  });

  it('extends get_ready when the position changes', () => {
    const segments = buildTimeline([
      createItem(1, 5, { position: 'lying' }),
      createItem(1, 5, { position: 'standing' }),
    ]);
    expect(segments.at(-2)).toMatchObject({ kind: 'get_ready', seconds: 25 });
  });
});

describe('getGuidedMinutes', () => {
  it('includes preparation and rests', () => {
    // 10 s preparation, 3 sets of 40 s and 2 rests of 30 s are 190 s.
    expect(getGuidedMinutes([createItem(3, 10)])).toBe(3);
  });

  it('returns at least 1', () => {
    expect(getGuidedMinutes([createItem(1, 2)])).toBe(1);
  });
});
