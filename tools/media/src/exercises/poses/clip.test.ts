import { describe, expect, it } from 'vitest';

import { createTestClip } from './testClips';

describe('createClip', () => {
  it.each([
    ['an unknown channel', { sholder: 40 }, /sholder/],
    ['too many components', { elbow: [10, 20] }, /elbow/],
    ['an unknown hand contact', { hand: 'nose' }, /hand\.on/],
    ['a reference to a later key', { from: 1 }, /earlier key/],
  ])('rejects %s', (_, key, expectedMessage) => {
    expect(() => createTestClip(key)).toThrow(expectedMessage);
  });

  it('alternates sides from a symmetric start', () => {
    const clip = createTestClip({ shoulderL: 80 }, {}, { isPerSide: true });

    expect(clip).toMatchObject({ isFlipped: false, frameCount: 192 });
  });

  it('flips the picture from an asymmetric start', () => {
    const clip = createTestClip({ shoulderL: 80 }, { base: 'besideChair' }, { isPerSide: true });

    expect(clip).toMatchObject({ isFlipped: true, frameCount: 96 });
  });

  it.each([
    [{ position: 'standing' }, false],
    [{ position: 'seated' }, false],
    [{ position: 'lying' }, true],
    [{ position: 'floor' }, true],
    [{ traits: ['barefoot'] }, true],
  ])('for %j sets isBarefoot to %s', (exercise, expected) => {
    expect(createTestClip({}, {}, exercise).isBarefoot).toBe(expected);
  });

  it('puts a lying exercise on the bed', () => {
    expect(createTestClip({}, { base: 'supine' }, { position: 'lying' }).props).toEqual([{ type: 'bed' }]);
  });
});
