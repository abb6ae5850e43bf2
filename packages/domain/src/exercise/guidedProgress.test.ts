import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import {
  advanceProgress,
  getRemainingSeconds,
  INITIAL_GUIDED_PROGRESS,
  seekToSegment,
  skipItem,
} from './guidedProgress';
import { buildTimeline } from './timeline';

// get_ready 10 s, work 40 s, rest 15 s, get_ready 10 s, work 40 s.
const timeline = buildTimeline(
  ['first', 'second'].map(id => ({ exercise: createExercise(id), dose: { sets: 1, amount: 10 } })),
);

function getProgressAfter(seconds) {
  return advanceProgress(timeline, INITIAL_GUIDED_PROGRESS, seconds);
}

describe('advanceProgress', () => {
  it('enters the next segment exactly at the boundary', () => {
    expect(getProgressAfter(10)).toMatchObject({ segmentIndex: 1, elapsedSeconds: 0 });
  });

  it('carries a late tick across several segments', () => {
    expect(getProgressAfter(67)).toMatchObject({ segmentIndex: 3, elapsedSeconds: 2 });
  });

  it('counts no time past the end', () => {
    expect(getProgressAfter(3600)).toMatchObject({ segmentIndex: timeline.length, activeSeconds: 115 });
  });

  it('ignores a clock that was set back', () => {
    const progress = getProgressAfter(20);
    expect(advanceProgress(timeline, progress, -3600)).toEqual(progress);
  });

  it('does not count an item as performed in its first two seconds', () => {
    expect(getProgressAfter(12).performedItemIndexes).toEqual([]);
  });

  it('does not count a skipped item as performed', () => {
    const progress = advanceProgress(timeline, skipItem(timeline, INITIAL_GUIDED_PROGRESS), 3600);
    expect(progress.performedItemIndexes).toEqual([1]);
  });
});

describe('skipItem', () => {
  it('omits the rest before the next item', () => {
    expect(skipItem(timeline, getProgressAfter(20)).segmentIndex).toBe(3);
  });

  it('finishes the session from the last item', () => {
    expect(skipItem(timeline, getProgressAfter(80)).segmentIndex).toBe(timeline.length);
  });

  it('adds no active time', () => {
    expect(skipItem(timeline, getProgressAfter(20)).activeSeconds).toBe(20);
  });
});

describe('seekToSegment', () => {
  it('restarts the first segment for a negative index', () => {
    expect(seekToSegment(timeline, getProgressAfter(5), -1)).toMatchObject({
      segmentIndex: 0,
      elapsedSeconds: 0,
    });
  });
});

describe('getRemainingSeconds', () => {
  it('includes the remainder of the current segment', () => {
    expect(getRemainingSeconds(timeline, getProgressAfter(20))).toBe(95);
  });
});
