import { MathUtils, type Vector3 } from 'three';

import { toVector } from '../math';
import { BONES, LIMBS, OPPOSITE_SIDE, SIDE_SIGN, TRUNK, type Side } from './bones';
import type { HandPin, LimbChannels, PinFrame } from './channels';
import { setShoulderAngles } from './jointAngles';
import type { Skeleton } from './skeleton';
import { getRotationFromAxes, solveTwoBoneIk } from './twoBoneIk';

/** The point of the left palm's surface that a pin places. */
const WRIST_TO_PALM = [-0.019, -0.06, 0];
/** How far the shoulder blade slides towards a pin beyond reach, so that a straight arm needs no exact pin. */
const MAX_SHOULDER_GLIDE = 0.03;

/** Returns null for the world frame. */
export function getFrameBone({ bone, isOpposite }: PinFrame, handSide: Side): number | null {
  const bones = { ...TRUNK, ...LIMBS[isOpposite ? OPPOSITE_SIDE[handSide] : handSide] };
  return bone === 'world' ? null : bones[bone];
}

/** The elevation and plane of the `shoulder` channel, measured from the posed arm. */
export function measureShoulder(skeleton: Skeleton, side: Side): { elevation: number; plane: number } {
  const { x, y, z } = skeleton.getLimbDirection(LIMBS[side].upperArm, TRUNK.chest);
  return {
    elevation: MathUtils.radToDeg(Math.atan2(Math.hypot(x, z), -y)),
    plane: MathUtils.radToDeg(Math.atan2(z, SIDE_SIGN[side] * x)),
  };
}

function reachWithArm(
  skeleton: Skeleton,
  side: Side,
  wrist: Vector3,
  pole: Vector3,
  shrug: number[],
): number {
  const { clavicle, upperArm, forearm, forearmTwist } = LIMBS[side];
  const chain = { upper: upperArm, lower: forearm, end: forearmTwist, bendSign: -1 };

  // The clavicle depends on the arm's direction, so a first solution places it for the second.
  solveTwoBoneIk(skeleton, chain, wrist, pole);
  const { elevation, plane } = measureShoulder(skeleton, side);
  setShoulderAngles(skeleton, side, [elevation, plane, 0], shrug);
  skeleton.updateTransforms(clavicle);
  const pinError = solveTwoBoneIk(skeleton, chain, wrist, pole);

  const glide = Math.min(pinError, MAX_SHOULDER_GLIDE);
  const toWrist = wrist.clone().sub(skeleton.positions[upperArm]).setLength(glide);
  skeleton.offsets[clavicle]
    .copy(BONES[clavicle].offset)
    .add(skeleton.toLocalDirection(TRUNK.chest, toWrist));
  skeleton.updateTransforms(clavicle);
  return pinError - glide;
}

/** Returns the distance by which the hand misses its pin. */
export function pinHand(
  skeleton: Skeleton,
  side: Side,
  { frame, target }: HandPin,
  channels: LimbChannels,
): number {
  const { forearm, forearmTwist, hand } = LIMBS[side];
  const sign = SIDE_SIGN[side];
  const frameBone = getFrameBone(frame, side);
  const [contact, palm, fingers] = [target.at, target.palm, target.fingers].map(vector =>
    frameBone === null
      ? toVector(vector, sign)
      : skeleton.toWorldDirection(frameBone, toVector(vector, sign)),
  );
  if (frameBone !== null) {
    contact.add(skeleton.positions[frameBone]);
  }
  const xAxis = palm.normalize().multiplyScalar(-sign);
  const rotation = getRotationFromAxes(xAxis, fingers.projectOnPlane(xAxis).normalize().negate());
  const wrist = contact.sub(toVector(WRIST_TO_PALM, sign).applyQuaternion(rotation));
  const pole = skeleton.toWorldDirection(TRUNK.chest, toVector(target.elbow, sign));
  const pinError = reachWithArm(skeleton, side, wrist, pole, channels.shrug);

  // The part of the hand's rotation about the forearm's axis belongs to the twist bone.
  const relativeRotation = skeleton.rotations[forearm].clone().invert().multiply(rotation);
  skeleton.localRotations[forearmTwist].set(0, relativeRotation.y, 0, relativeRotation.w).normalize();
  skeleton.updateTransforms(forearmTwist);
  skeleton.setWorldRotation(hand, rotation);
  return pinError;
}
