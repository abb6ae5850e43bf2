import { describe, expect, it } from 'vitest';

import { findStepDurations } from './stepDurations';

describe('findStepDurations', () => {
  it.each([
    ['45 seconds', 45],
    ['1 minute', 60],
    ['5 mins', 300],
    ['8 to 10 minutes', 480],
    ['8–10 minutes', 480],
    ['1,5 Hours', 5400],
    ['1 hour 15 minutes', 4500],
  ])('reads "%s" as %d seconds', (label, seconds) => {
    expect(findStepDurations(`Simmer for ${label}, until soft.`)).toEqual([{ label, seconds }]);
  });

  it('lists several durations in reading order', () => {
    const durations = findStepDurations('Bake for 12 minutes. Cool for 10 minutes.');
    expect(durations.map(duration => duration.label)).toEqual(['12 minutes', '10 minutes']);
  });

  it.each(['Heat the oven to 200 °C.', 'Eat within 24 hours.', 'Stir every 2 to 3 minutes.'])(
    'finds no duration in "%s"',
    step => {
      expect(findStepDurations(step)).toEqual([]);
    },
  );
});
