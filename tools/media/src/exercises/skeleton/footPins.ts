import { Vector3, type Quaternion } from 'three';

import { multiplyRotations, rotateAbout, rotateX, rotateY, rotateZ, toVector, X_AXIS } from '../math';
import {
  ANKLE_TO_TOE_JOINT,
  LIMBS,
  SHIN_LENGTH,
  SIDE_SIGN,
  SIDES,
  THIGH_LENGTH,
  TRUNK,
  type Side,
} from './bones';
import type { FootPin, FramePose, LimbChannels } from './channels';
import type { Skeleton } from './skeleton';
import { solveTwoBoneIk } from './twoBoneIk';

const TOE_JOINT_HEIGHT = 0.015;
const ANKLE_TO_HEEL = [0, -0.062, -0.04];
/** Slightly less than full length, so that a standing knee is not locked. */
const STANDING_LEG_LENGTH = THIGH_LENGTH + SHIN_LENGTH - 0.001;
/** Where the pelvis is relative to the left ankle when standing on that leg alone. */
const ANKLE_TO_BALANCE_POINT = [-0.06, 0, 0.005];
/** How far above its pinned position the ankle of a fully released leg is assumed to be. */
const RELEASE_HEIGHT = 0.3;

function getFootPlacement(
  side: Side,
  [x, y, z, yaw, roll]: FootPin,
  { heel: [heel] }: LimbChannels,
): { ankle: Vector3; heading: Quaternion; rotation: Quaternion } {
  const sign = SIDE_SIGN[side];
  const heading = rotateY(sign * yaw);
  const rotation = multiplyRotations(heading, rotateX(heel), rotateZ(-sign * roll));
  // A raised heel pivots the foot about the toe joint, and raised toes pivot it about the heel.
  const pivot = toVector(heel >= 0 ? ANKLE_TO_TOE_JOINT : ANKLE_TO_HEEL);
  const ankle = new Vector3(sign * x, y + TOE_JOINT_HEIGHT, z)
    .add(pivot.clone().sub(toVector(ANKLE_TO_TOE_JOINT)).applyQuaternion(heading))
    .sub(pivot.applyQuaternion(rotation));
  return { ankle, heading, rotation };
}

/** Returns the distance by which the foot misses its pin. */
export function pinFoot(skeleton: Skeleton, side: Side, pin: FootPin, channels: LimbChannels): number {
  const { thigh, shin, foot, toes } = LIMBS[side];
  const { ankle, heading, rotation } = getFootPlacement(side, pin, channels);
  const legAxis = ankle.clone().sub(skeleton.positions[thigh]).normalize();
  // The knee follows the toes, then swings by `kneeOut`.
  const pole = legAxis
    .clone()
    .cross(X_AXIS.clone().applyQuaternion(heading))
    .applyQuaternion(rotateAbout(legAxis, -SIDE_SIGN[side] * channels.kneeOut[0]));
  const pinError = solveTwoBoneIk(
    skeleton,
    { upper: thigh, lower: shin, end: foot, bendSign: 1 },
    ankle,
    pole,
  );
  skeleton.localRotations[toes].copy(rotateX(-Math.max(0, channels.heel[0]) - channels.toes[0]));
  skeleton.setWorldRotation(foot, rotation);
  return pinError;
}

/** Moves the pelvis over the planted feet, as high as the legs allow, and offsets it by the `at` channel. */
export function standOnFeet(skeleton: Skeleton, pose: FramePose): void {
  const supports = SIDES.flatMap(side =>
    pose.legs[side].flatMap(({ pin, channels, weight }) =>
      pin
        ? [{ side, weight, load: weight * channels.load[0], ...getFootPlacement(side, pin, channels) }]
        : [],
    ),
  );
  const totalLoad = supports.reduce((sum, { load }) => sum + load, 0);
  if (totalLoad === 0) {
    throw new Error('anchor "feet" requires a pinned foot with load above 0 in every key');
  }
  const [offsetX, offsetY, offsetZ] = pose.trunk.at;
  const centre = new Vector3(offsetX, 0, offsetZ);
  for (const { side, ankle, load } of supports) {
    const balancePoint = toVector(ANKLE_TO_BALANCE_POINT, SIDE_SIGN[side])
      .applyQuaternion(rotateY(pose.trunk.body[1]))
      .add(ankle);
    centre.addScaledVector(balancePoint, load / totalLoad);
  }
  skeleton.translateRoot(centre.sub(skeleton.positions[TRUNK.pelvis]).setY(0));

  const rises = supports.map(({ side, ankle, weight }) => {
    const toAnkle = ankle.clone().sub(skeleton.positions[LIMBS[side].thigh]);
    const legHeight = Math.sqrt(Math.max(0, STANDING_LEG_LENGTH ** 2 - toAnkle.x ** 2 - toAnkle.z ** 2));
    return toAnkle.y + legHeight + (1 - weight) * RELEASE_HEIGHT;
  });
  skeleton.translateRoot(new Vector3(0, Math.min(...rises) + offsetY, 0));
}
