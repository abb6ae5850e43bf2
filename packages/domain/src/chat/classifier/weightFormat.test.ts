import { describe, expect, it } from 'vitest';

import { parseWeights, serialiseWeights } from './weightFormat';

describe('parseWeights', () => {
  it('restores the output of serialiseWeights, rounded to one decimal', () => {
    const weights = new Map(Object.entries({ fever: 1.52, ', no': -0.38, '$leg+$swollen': 1.49 }));
    expect(Object.fromEntries(parseWeights(serialiseWeights(weights)))).toEqual({
      fever: 1.5,
      ', no': -0.4,
      '$leg+$swollen': 1.5,
    });
  });
});
