import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import { getPacedPlaybackRate, getSideLoopSeekTime } from './clipPlayback';

describe('getSideLoopSeekTime in a 10-second clip', () => {
  it.each([
    ['plays on without a side', null, 7, null],
    ['plays on within the first half', 'first', 4, null],
    ['restarts the first side before the dissolve', 'first', 4.9, 0],
    ['jumps forward to the second side', 'second', 1, 5],
    ['tolerates a seek that lands slightly early', 'second', 4.95, null],
    ['restarts the second side before the dissolve', 'second', 9.9, 5],
  ])('%s', (_title, side, currentSeconds, expected) => {
    expect(getSideLoopSeekTime(side, 10, currentSeconds)).toBe(expected);
  });
});

describe('getPacedPlaybackRate', () => {
  it.each([
    ['fits a loop to a 4-second repetition', {}, 5, 1.25],
    ['fits one side of a per-side clip', { isPerSide: true }, 8.4, 1],
    ['limits the rate', {}, 20, 1.3],
    ['keeps the pace of a timed exercise', { secondsPerRepetition: null }, 20, 1],
  ])('%s', (_title, fields, clipSeconds, expectedRate) => {
    expect(getPacedPlaybackRate(createExercise('bridge', fields), clipSeconds)).toBe(expectedRate);
  });
});
