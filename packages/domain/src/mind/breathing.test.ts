import range from 'lodash/range';
import { describe, expect, it } from 'vitest';

import { getBreathPhase } from './breathing';

describe('getBreathPhase', () => {
  it('alternates inhalation and exhalation with no hold between them', () => {
    const phases = range(8).map(elapsedSec => getBreathPhase('gentle', 1, elapsedSec));
    expect(phases.map(({ direction, count }) => `${direction} ${count}`)).toEqual([
      'inhale 1',
      'inhale 2',
      'inhale 3',
      'exhale 1',
      'exhale 2',
      'exhale 3',
      'exhale 4',
      'inhale 1',
    ]);
  });

  it('completes the last exhalation after the time is up', () => {
    expect(getBreathPhase('gentle', 1, 62)).toEqual({ direction: 'exhale', durationSec: 4, count: 4 });
  });

  it('starts no breath after the time is up', () => {
    expect(getBreathPhase('calming', 1, 60)).toBeNull();
  });
});
