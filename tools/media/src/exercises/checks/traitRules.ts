import type { MovementTrait } from '@sorrel/domain';
import { Vector3 } from 'three';

import { Z_AXIS } from '../math';
import type { Prop } from '../poses/poseSchema';
import type { FrameSample } from '../poses/timeline';
import { LIMBS, SIDES, TRUNK } from '../skeleton/bones';
import { measureShoulder } from '../skeleton/handPins';
import type { SolvedPose } from '../skeleton/solvePose';
import { formatFrameTime } from './measurements';

interface TraitRule {
  trait: MovementTrait;
  condition: string;
  isMet: (solved: SolvedPose, props: Prop[]) => boolean;
}

/** 1 when the chest faces the floor, 0 when it is upright. */
function getForwardLean({ skeleton }: SolvedPose): number {
  return -skeleton.toWorldDirection(TRUNK.chest, Z_AXIS).y;
}

function isProne({ skeleton }: SolvedPose): boolean {
  return skeleton.toWorldDirection(TRUNK.pelvis, Z_AXIS).y < -0.8 && skeleton.positions[TRUNK.pelvis].y < 0.2;
}

function isHeadBelowHeart({ skeleton }: SolvedPose): boolean {
  const head = skeleton.toWorldPoint(TRUNK.head, new Vector3(0, 0.08, 0));
  const heart = skeleton.toWorldPoint(TRUNK.chest, new Vector3(0, 0.06, 0.02));
  return head.y < heart.y - 0.04;
}

function isWeightOnArms(solved: SolvedPose): boolean {
  const { skeleton, pose } = solved;
  const lean = getForwardLean(solved);
  return SIDES.some(side => {
    const [shoulder, elbow, wrist] = (['upperArm', 'forearm', 'hand'] as const).map(
      bone => skeleton.positions[LIMBS[side][bone]].y,
    );
    const [{ pin }] = pose.arms[side];
    const isPinnedToWorld = pin?.frame.bone === 'world';
    const isOnWall = isPinnedToWorld && pin.target.palm[2] > 0.9;
    const lowestJoint = Math.min(elbow, wrist);
    const isPropping = (isPinnedToWorld || lowestJoint < 0.06) && shoulder - lowestJoint > 0.2;
    return (isOnWall && lean > 0.25) || (isPropping && lean > 0.6);
  });
}

const hasDumbbells = (props: Prop[]): boolean => props.some(({ type }) => type === 'dumbbells');
const hasBandInHand = (props: Prop[]): boolean =>
  props.some(
    ({ type, heldBy }) => type === 'band' && heldBy?.some(holder => String(holder).startsWith('hand')),
  );

const TRAIT_RULES: TraitRule[] = [
  {
    trait: 'arm_above_90',
    condition: 'an elbow is above its shoulder',
    isMet: ({ skeleton }) => SIDES.some(side => measureShoulder(skeleton, side).elevation > 90.5),
  },
  { trait: 'prone', condition: 'the body lies face down', isMet: isProne },
  {
    trait: 'spinal_flexion',
    condition: 'the spine bends forwards or sideways by more than 15 degrees',
    isMet: ({ pose }) => Math.max(pose.trunk.spine[0], Math.abs(pose.trunk.spine[2])) > 15,
  },
  {
    trait: 'deep_spinal_flexion',
    condition: 'the spine bends forwards by more than 35 degrees',
    isMet: ({ pose }) => pose.trunk.spine[0] > 35,
  },
  {
    trait: 'spinal_extension',
    condition: 'the spine arches by more than 8 degrees',
    isMet: ({ pose }) => pose.trunk.spine[0] < -8,
  },
  {
    trait: 'twist',
    condition: 'the spine rotates by more than 15 degrees',
    isMet: ({ pose }) => Math.abs(pose.trunk.spine[1]) > 15,
  },
  { trait: 'inversion', condition: 'the head is below the heart', isMet: isHeadBelowHeart },
  { trait: 'arm_weight_bearing', condition: 'the arms carry body weight', isMet: isWeightOnArms },
  { trait: 'free_weights', condition: 'dumbbells are held', isMet: (_, props) => hasDumbbells(props) },
  {
    trait: 'arm_load',
    condition: 'dumbbells or a band are held',
    isMet: (_, props) => hasDumbbells(props) || hasBandInHand(props),
  },
];

/** An exercise may have more traits than its clip shows, but never fewer. */
export function findMissingTraits(samples: FrameSample[], props: Prop[], traits: MovementTrait[]): string[] {
  return TRAIT_RULES.filter(({ trait }) => !traits.includes(trait)).flatMap(({ trait, condition, isMet }) => {
    const sample = samples.find(candidate => isMet(candidate, props));
    return sample ? [`trait ${trait} is missing: ${condition} at ${formatFrameTime(sample.frame)}`] : [];
  });
}
