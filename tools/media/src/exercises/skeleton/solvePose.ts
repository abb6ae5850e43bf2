import { Quaternion, Vector3 } from 'three';

import { multiplyRotations, rotateZ, toVector } from '../math';
import { BONES, LIMBS, SIDE_SIGN, SIDES, TRUNK, type Side } from './bones';
import type { Anchor, FramePose, LimbBlend, LimbState } from './channels';
import { pinFoot, standOnFeet } from './footPins';
import { pinHand } from './handPins';
import { setArmAngles, setLegAngles, setTrunkAngles } from './jointAngles';
import { Skeleton } from './skeleton';

const ANCHOR_BONES: Record<Exclude<Anchor, 'feet'>, number[]> = {
  pelvis: [TRUNK.pelvis],
  neck: [TRUNK.neck],
  ankles: SIDES.map(side => LIMBS[side].foot),
  knees: SIDES.map(side => LIMBS[side].shin),
};

export interface SolvedPose {
  pose: FramePose;
  skeleton: Skeleton;
  /** The distance by which each limb misses its pin, in metres. */
  pinErrors: { limb: string; distance: number }[];
}

/** Solves each state of `blend` and mixes the results in joint space, so that the limb moves in an arc. */
function solveLimb<Pin>(
  skeleton: Skeleton,
  blend: LimbBlend<Pin>,
  solveState: (state: LimbState<Pin>) => number,
): number {
  const pinError = solveState(blend[0]);
  if (blend.length === 1) {
    return pinError;
  }
  const firstRotations = skeleton.localRotations.map(rotation => rotation.clone());
  const firstOffsets = skeleton.offsets.map(offset => offset.clone());
  solveState(blend[1]);
  firstRotations.forEach((rotation, bone) => {
    skeleton.localRotations[bone].slerp(rotation, blend[0].weight);
    skeleton.offsets[bone].lerp(firstOffsets[bone], blend[0].weight);
  });
  skeleton.updateTransforms();
  return 0;
}

function solveLeg(skeleton: Skeleton, side: Side, pose: FramePose): number {
  return solveLimb(skeleton, pose.legs[side], ({ channels, pin }) => {
    setLegAngles(skeleton, side, channels);
    return pin ? pinFoot(skeleton, side, pin, channels) : 0;
  });
}

function solveArm(skeleton: Skeleton, side: Side, pose: FramePose): number {
  const { clavicle } = LIMBS[side];
  return solveLimb(skeleton, pose.arms[side], ({ channels, pin }) => {
    skeleton.offsets[clavicle].copy(BONES[clavicle].offset);
    setArmAngles(skeleton, side, channels);
    return pin ? pinHand(skeleton, side, pin, channels) : 0;
  });
}

function placeRoot(skeleton: Skeleton, pose: FramePose, anchor: Anchor): void {
  if (anchor === 'feet') {
    standOnFeet(skeleton, pose);
    return;
  }
  // Ankles and knees are located by the leg's joint angles, before any pin is applied.
  for (const side of SIDES) {
    solveLimb(skeleton, pose.legs[side], ({ channels }) => {
      setLegAngles(skeleton, side, channels);
      return 0;
    });
  }
  const translation = toVector(pose.trunk.at);
  for (const bone of ANCHOR_BONES[anchor]) {
    translation.addScaledVector(skeleton.positions[bone], -1 / ANCHOR_BONES[anchor].length);
  }
  skeleton.translateRoot(translation);
}

/** The cap follows the upper arm's direction by the shortest arc from the bind pose, without its twist. */
function alignShoulderCap({ localRotations }: Skeleton, side: Side): void {
  const { upperArm, shoulderCap } = LIMBS[side];
  const bindRotation = rotateZ(SIDE_SIGN[side] * 47);
  const swing = new Quaternion().setFromUnitVectors(
    new Vector3(0, -1, 0).applyQuaternion(bindRotation),
    new Vector3(0, -1, 0).applyQuaternion(localRotations[upperArm]),
  );
  localRotations[shoulderCap].copy(
    multiplyRotations(localRotations[upperArm].clone().invert(), swing, bindRotation),
  );
}

export function solvePose(pose: FramePose, anchor: Anchor): SolvedPose {
  const skeleton = new Skeleton();
  setTrunkAngles(skeleton, pose.trunk);
  skeleton.updateTransforms();
  placeRoot(skeleton, pose, anchor);

  // A hand may rest on a leg or on the other arm, so what it rests on is solved first.
  const isLeftHandDependent = pose.arms.left.some(({ pin }) => pin?.frame.isOpposite);
  const armOrder = isLeftHandDependent ? SIDES.toReversed() : SIDES;
  const pinErrors = [
    ...SIDES.map(side => ({ limb: `${side} foot`, distance: solveLeg(skeleton, side, pose) })),
    ...armOrder.map(side => ({ limb: `${side} hand`, distance: solveArm(skeleton, side, pose) })),
  ];
  SIDES.forEach(side => alignShoulderCap(skeleton, side));
  skeleton.updateTransforms();
  return { pose, skeleton, pinErrors };
}
