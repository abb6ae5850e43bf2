import { existsSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import { getCueUrl, getDueCue, SPOKEN_CUES } from './spokenCues';
import { buildTimeline } from './timeline';

const workSegment = { kind: 'work', seconds: 40, itemIndex: 0, setNumber: 1, side: null };

function listOpeningCues(exercises, sets) {
  const timeline = buildTimeline(exercises.map(exercise => ({ exercise, dose: { sets, amount: 10 } })));
  return timeline.map(segment => getDueCue(segment, sets, 0)).join(' ');
}

describe('getDueCue', () => {
  it('announces sides, rests and the last set', () => {
    expect(listOpeningCues([createExercise('lunge', { isPerSide: true })], 2)).toBe(
      'get-ready begin change-sides begin rest last-set change-sides begin',
    );
  });

  it('announces the next exercise', () => {
    expect(listOpeningCues([createExercise('first'), createExercise('second')], 1)).toBe(
      'get-ready begin rest next-exercise begin',
    );
  });

  it('announces the middle of a long set', () => {
    expect(getDueCue(workSegment, 1, 20)).toBe('halfway');
  });

  it('omits halfway in a short set', () => {
    expect(getDueCue({ ...workSegment, seconds: 15 }, 1, 10)).toBe('begin');
  });
});

describe('getCueUrl', () => {
  it.each(SPOKEN_CUES)('points to a shipped file for %s', cue => {
    expect(existsSync(`content${getCueUrl(cue)}`)).toBe(true);
  });
});
