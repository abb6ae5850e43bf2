import { describe, expect, it } from 'vitest';

import { LIMBS, TRUNK } from '../skeleton/bones';
import { createTestClip } from './testClips';
import { solveFrame } from './timeline';

const getPosition = (clip, frame, bone) => solveFrame(clip, frame).skeleton.positions[bone];

describe('solveFrame', () => {
  const march = createTestClip({ hipL: 60, kneeL: 80 }, { secondSide: 'alternate' });

  it('keeps the planted foot still while the other is released', () => {
    expect(
      getPosition(march, 30, LIMBS.right.toes).distanceTo(getPosition(march, 0, LIMBS.right.toes)),
    ).toBeLessThan(0.001);
  });

  it('releases a foot without a jump', () => {
    expect(
      getPosition(march, 1, LIMBS.left.toes).distanceTo(getPosition(march, 0, LIMBS.left.toes)),
    ).toBeLessThan(0.002);
  });

  it('shifts the pelvis towards the standing leg', () => {
    expect(getPosition(march, 48, TRUNK.pelvis).x).toBeLessThan(-0.03);
  });

  it('mirrors the second side', () => {
    const leftKnee = getPosition(march, 48, LIMBS.left.shin);
    const rightKnee = getPosition(march, 144, LIMBS.right.shin);

    expect(rightKnee.distanceTo(leftKnee.setX(-leftKnee.x))).toBeLessThan(0.001);
  });

  it('closes the loop on the first pose', () => {
    expect(
      getPosition(march, march.frameCount, LIMBS.right.shin).distanceTo(
        getPosition(march, 0, LIMBS.right.shin),
      ),
    ).toBeLessThan(0.001);
  });

  it('lifts a stepping foot by stepHeight', () => {
    const step = createTestClip({ footL: [0.11, 0, 0.45] }, { stepHeight: 0.1 });

    expect(getPosition(step, 24, LIMBS.left.toes).y - getPosition(step, 0, LIMBS.left.toes).y).toBeCloseTo(
      0.1,
    );
  });

  it('keeps a hand on the hip while the body leans', () => {
    const hinge = createTestClip({}, { keys: [{ hand: 'hip' }, { body: 40 }] });
    const [upright, leaning] = [0, 48].map(frame => {
      const { skeleton } = solveFrame(hinge, frame);
      return skeleton.toLocalPoint(TRUNK.pelvis, skeleton.positions[LIMBS.left.hand]);
    });

    expect(leaning.distanceTo(upright)).toBeLessThan(0.001);
  });

  it('rests a hand further out on a fuller hip', () => {
    const [slimX, fullerX] = ['bun', 'fuller'].map(
      presenter => getPosition(createTestClip({ hand: 'hip' }, { presenter }), 48, LIMBS.left.hand).x,
    );

    expect(fullerX - slimX).toBeGreaterThan(0.02);
  });
});
