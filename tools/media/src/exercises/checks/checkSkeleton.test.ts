import { describe, expect, it } from 'vitest';

import { loadPosedExercises } from '../poses/poseFiles';
import { createTestClip, TEST_EXERCISE } from '../poses/testClips';
import { checkSkeleton } from './checkSkeleton';

const findProblems = (key, entry = {}, exercise = {}) =>
  checkSkeleton(createTestClip(key, entry), { ...TEST_EXERCISE, ...exercise });

describe('checkSkeleton', () => {
  it.each([
    ['left foot distance from its pin', { at: [0, 0.04, 0] }],
    ['left hand distance from its pin', { hand: 'floor' }],
    ['left hip flexion', { hipL: 150 }],
    ['left hip extension', { hipL: -45 }],
    ['left hip abduction', { hipL: [0, 75] }],
    ['left hip rotation', { hipL: [0, 0, 88] }],
    ['left knee flexion', { kneeL: 165 }],
    ['left ankle dorsiflexion', { ankleL: 45 }],
    ['left shoulder extension', { shoulder: [75, -90] }],
    ['left shoulder rotation', { shoulder: [40, 45, 150] }],
    ['left elbow extension', { elbow: -20 }],
    ['left wrist bend', { wrist: 110 }],
    ['spine rotation', { spine: [0, 70] }],
    ['left upper arm speed', { shoulder: 80, move: 0.2 }],
    ['left hand depth in the body', { handL: { on: 'air', at: [0, -0.1, 0.02] } }],
  ])('reports %s beyond its limit', (name, key) => {
    expect(findProblems(key)).toContainEqual(expect.stringContaining(name));
  });

  it.each([
    ['arm_above_90', { shoulder: 95 }, {}],
    ['arm_above_90', { hand: { on: 'wall', at: [0.2, 1.8, 0.25] } }, {}],
    ['prone', {}, { base: 'prone' }],
    ['spinal_flexion', { spine: 20 }, {}],
    ['deep_spinal_flexion', { spine: 40 }, {}],
    ['spinal_extension', { spine: -15 }, {}],
    ['twist', { spine: [0, 25] }, {}],
    ['inversion', { body: 110 }, {}],
    ['arm_weight_bearing', {}, { base: 'allFours' }],
    ['free_weights', {}, { props: [{ type: 'dumbbells', heldBy: ['handL'] }] }],
    ['arm_load', {}, { props: [{ type: 'band', heldBy: ['hands'] }] }],
  ])('requires the trait %s for %j %j', (trait, key, entry) => {
    expect(findProblems(key, entry)).toContainEqual(expect.stringContaining(`trait ${trait} is missing`));
  });

  it('requires no trait for an arm at shoulder height', () => {
    expect(findProblems({ shoulder: 90 })).toEqual([]);
  });

  it('accepts a raised arm when the exercise has the trait', () => {
    expect(findProblems({ shoulder: 120 }, {}, { traits: ['arm_above_90'] })).toEqual([]);
  });

  it('reports equipment that the clip does not show', () => {
    expect(findProblems({}, {}, { equipment: ['stick'] })).toEqual(['equipment "stick" has no prop']);
  });

  it('reports a clip longer than 20 seconds', () => {
    expect(findProblems({ hold: 8 }, { secondSide: 'flip' })).toEqual(['duration is 24.0 s, limit 20']);
  });
});

describe('content/poses', () => {
  it.each(loadPosedExercises())('$exercise.id passes the skeleton checks', ({ clip, exercise }) => {
    expect(checkSkeleton(clip, exercise)).toEqual([]);
  });
});
