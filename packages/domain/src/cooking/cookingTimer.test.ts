import { describe, expect, it } from 'vitest';

import {
  createCookingTimer,
  extendCookingTimer,
  getTimerRemainingSeconds,
  listTimerPresets,
} from './cookingTimer';

const timer = createCookingTimer(listTimerPresets('Simmer for 2 minutes.', 0)[0], 0);

describe('cooking timers', () => {
  it('gives equal durations in one step distinct ids', () => {
    const [first, second] = listTimerPresets('Fry for 2 minutes, turn and fry for 2 minutes.', 0);
    expect(first.id).not.toBe(second.id);
  });

  it.each([
    [0, 120],
    [119_999, 1],
    [120_000, 0],
    [3_600_000, 0],
  ])('has after %d ms %d seconds remaining', (nowMs, expected) => {
    expect(getTimerRemainingSeconds(timer, nowMs)).toBe(expected);
  });

  it('extends a running timer from its deadline', () => {
    expect(extendCookingTimer(timer, 60, 30_000).endsAtMs).toBe(180_000);
  });

  it('extends an expired timer from now', () => {
    expect(extendCookingTimer(timer, 60, 600_000).endsAtMs).toBe(660_000);
  });
});
