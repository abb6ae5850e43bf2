import { describe, expect, it } from 'vitest';

import { findScriptSegmentIndex } from './transcript';

describe('findScriptSegmentIndex', () => {
  it.each([
    [0, -1],
    [3, 0],
    [19, 0],
    [19.9, 1],
    [500, 1],
  ])('maps %d s to index %d', (positionSec, expectedIndex) => {
    expect(findScriptSegmentIndex([{ startSec: 3 }, { startSec: 20 }], positionSec)).toBe(expectedIndex);
  });

  it('returns -1 for a script without timings', () => {
    expect(findScriptSegmentIndex([{ startSec: null }], 10)).toBe(-1);
  });
});
