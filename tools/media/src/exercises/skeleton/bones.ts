// Metres. Y is up, the figure faces +Z and +X is its left. With no rotation it stands, palms to thighs.
import type { Vector3 } from 'three';

import { toVector } from '../math';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export const SIDE_SIGN: Record<Side, number> = { left: 1, right: -1 };
export const OPPOSITE_SIDE: Record<Side, Side> = { left: 'right', right: 'left' };

export const THIGH_LENGTH = 0.41;
export const SHIN_LENGTH = 0.395;
export const ANKLE_TO_TOE_JOINT = [0, -0.06, 0.125];

/** From the thumb to the little finger. `base` is relative to the left wrist. */
export const FINGERS = [
  { base: [-0.007, -0.018, 0.014], lengths: [0.04, 0.03, 0.022], radius: 0.0105 },
  { base: [0, -0.088, 0.027], lengths: [0.037, 0.023, 0.017], radius: 0.0086 },
  { base: [0.002, -0.091, 0.008], lengths: [0.04, 0.026, 0.018], radius: 0.0086 },
  { base: [0.001, -0.088, -0.0105], lengths: [0.037, 0.024, 0.017], radius: 0.0082 },
  { base: [-0.002, -0.08, -0.028], lengths: [0.03, 0.019, 0.015], radius: 0.0075 },
];

interface Bone {
  name: string;
  parent: number;
  offset: Vector3;
}

export type LimbBoneName =
  | 'clavicle'
  | 'upperArm'
  | 'shoulderCap'
  | 'forearm'
  | 'forearmTwist'
  | 'hand'
  | 'thigh'
  | 'shin'
  | 'foot'
  | 'toes';
type LimbBones = Record<LimbBoneName, number> & { fingers: number[][] };

/** Parents precede their children. */
export const BONES: Bone[] = [];

function addBone(name: string, parent: number, offset: Vector3): number {
  return BONES.push({ name, parent, offset }) - 1;
}

const pelvis = addBone('pelvis', -1, toVector([0, 0.93, 0]));
const spine = addBone('spine', pelvis, toVector([0, 0.09, -0.01]));
const chest = addBone('chest', spine, toVector([0, 0.15, 0]));
const neck = addBone('neck', chest, toVector([0, 0.235, -0.015]));
const head = addBone('head', neck, toVector([0, 0.085, 0.015]));

function addLimbBones(side: Side): LimbBones {
  const addLimbBone = (name: string, parent: number, offset: number[]): number =>
    addBone(`${side} ${name}`, parent, toVector(offset, SIDE_SIGN[side]));

  const clavicle = addLimbBone('clavicle', chest, [0.02, 0.185, 0]);
  const upperArm = addLimbBone('upper arm', clavicle, [0.135, -0.02, -0.008]);
  const shoulderCap = addLimbBone('shoulder', upperArm, [0, 0, 0]);
  const forearm = addLimbBone('forearm', upperArm, [0, -0.28, 0]);
  const forearmTwist = addLimbBone('wrist', forearm, [0, -0.24, 0]);
  const hand = addLimbBone('hand', forearmTwist, [0, 0, 0]);
  const fingers = FINGERS.map(({ base, lengths }) => {
    const proximal = addLimbBone('finger', hand, base);
    const middle = addLimbBone('finger', proximal, [0, -lengths[0], 0]);
    return [proximal, middle, addLimbBone('fingertip', middle, [0, -lengths[1], 0])];
  });
  const thigh = addLimbBone('thigh', pelvis, [0.088, -0.05, 0]);
  const shin = addLimbBone('shin', thigh, [0, -THIGH_LENGTH, 0]);
  const foot = addLimbBone('foot', shin, [0, -SHIN_LENGTH, 0]);
  const toes = addLimbBone('toes', foot, ANKLE_TO_TOE_JOINT);
  return { clavicle, upperArm, shoulderCap, forearm, forearmTwist, hand, fingers, thigh, shin, foot, toes };
}

/** Indices into BONES. */
export const TRUNK = { pelvis, spine, chest, neck, head };
export const LIMBS: Record<Side, LimbBones> = { left: addLimbBones('left'), right: addLimbBones('right') };
