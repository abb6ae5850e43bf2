// Converts channels to local bone rotations. Rotations are written for the left side and mirrored.
import { MathUtils, Quaternion, Vector3 } from 'three';

import { multiplyRotations, rotateAbout, rotateX, rotateY, rotateZ, toVector } from '../math';
import { FINGERS, LIMBS, SIDE_SIGN, TRUNK, type Side } from './bones';
import type { LimbChannels, TrunkChannels } from './channels';
import type { Skeleton } from './skeleton';

const FIST_ANGLES = [80, 95, 60];
const PINCH_ANGLES = [48, 55, 30];
/** Where a fingertip is at PINCH_ANGLES, relative to its knuckle. */
const PINCH_TIP_OFFSET = [-0.066, 0, 0];

function setRotation(skeleton: Skeleton, side: Side, bone: number, ...rotations: Quaternion[]): void {
  const { x, y, z, w } = multiplyRotations(...rotations);
  skeleton.localRotations[bone].set(x, SIDE_SIGN[side] * y, SIDE_SIGN[side] * z, w);
}

function getTrunkRotation([flexion, rotation, sideBend]: number[], share: number): Quaternion {
  return multiplyRotations(rotateY(rotation * share), rotateX(flexion * share), rotateZ(-sideBend * share));
}

export function setTrunkAngles({ localRotations }: Skeleton, channels: TrunkChannels): void {
  const tuckAngle = 22 * channels.chinTuck[0];
  localRotations[TRUNK.pelvis].copy(getTrunkRotation(channels.body, 1));
  localRotations[TRUNK.spine].copy(getTrunkRotation(channels.spine, 0.5));
  localRotations[TRUNK.chest].copy(getTrunkRotation(channels.spine, 0.5));
  localRotations[TRUNK.neck].copy(getTrunkRotation(channels.neck, 0.55)).multiply(rotateX(-0.8 * tuckAngle));
  localRotations[TRUNK.head].copy(getTrunkRotation(channels.neck, 0.45)).multiply(rotateX(tuckAngle));
}

/** The clavicle rises and comes forward with the arm, as the shoulder blade does. */
export function setShoulderAngles(
  skeleton: Skeleton,
  side: Side,
  [elevation, plane, rotation]: number[],
  [shrugUp, shrugForward]: number[],
): void {
  const planeRadians = MathUtils.degToRad(plane);
  const clavicleRotation = multiplyRotations(
    rotateY(-11 * Math.sin(planeRadians) * Math.sin(MathUtils.degToRad(elevation)) - shrugForward),
    rotateZ(-5 + 0.06 * elevation + 0.26 * Math.max(0, elevation - 90) + shrugUp),
  );
  const swing = rotateAbout(new Vector3(-Math.sin(planeRadians), 0, Math.cos(planeRadians)), elevation);
  setRotation(skeleton, side, LIMBS[side].clavicle, clavicleRotation);
  setRotation(skeleton, side, LIMBS[side].upperArm, clavicleRotation.invert(), swing, rotateY(rotation));
}

function getThumbRotation({ grip: [grip], spread: [spread], pinch }: LimbChannels): Quaternion {
  const rotation = multiplyRotations(
    rotateY(-57 * grip),
    rotateX(-30 - 22 * spread - 8 * grip),
    rotateY(-55),
  );
  const restDirection = new Vector3(0, -1, 0).applyQuaternion(rotation);
  const direction = restDirection.clone();
  pinch.forEach((amount, index) => {
    const toFingertip = toVector(FINGERS[index + 1].base)
      .add(toVector(PINCH_TIP_OFFSET))
      .sub(toVector(FINGERS[0].base));
    direction.addScaledVector(toFingertip.normalize().sub(restDirection), amount);
  });
  return rotation.premultiply(new Quaternion().setFromUnitVectors(restDirection, direction.normalize()));
}

function setFingerAngles(skeleton: Skeleton, side: Side, channels: LimbChannels): void {
  const [thumb, ...fingers] = LIMBS[side].fingers;
  const [grip] = channels.grip;
  fingers.forEach((bones, finger) => {
    const fanAngle = (finger - 1.3) * (1 + 11 * channels.spread[0]);
    bones.forEach((bone, joint) => {
      const curl = FIST_ANGLES[joint] * grip + channels.knuckles[joint];
      const flexion = MathUtils.lerp(curl, PINCH_ANGLES[joint], channels.pinch[finger]);
      setRotation(skeleton, side, bone, rotateX(joint === 0 ? fanAngle : 0), rotateZ(-flexion));
    });
  });
  setRotation(skeleton, side, thumb[0], getThumbRotation(channels));
  setRotation(skeleton, side, thumb[1], rotateZ(-8 - 35 * grip));
  setRotation(skeleton, side, thumb[2], rotateZ(-50 * grip));
}

export function setArmAngles(skeleton: Skeleton, side: Side, channels: LimbChannels): void {
  const { clavicle, forearm, forearmTwist, hand } = LIMBS[side];
  setShoulderAngles(skeleton, side, channels.shoulder, channels.shrug);
  setRotation(skeleton, side, forearm, rotateX(-channels.elbow[0]));
  setRotation(skeleton, side, forearmTwist, rotateY(-channels.forearm[0]));
  setRotation(skeleton, side, hand, rotateZ(-channels.wrist[0]), rotateX(-channels.wrist[1]));
  setFingerAngles(skeleton, side, channels);
  skeleton.updateTransforms(clavicle);
}

export function setLegAngles(skeleton: Skeleton, side: Side, channels: LimbChannels): void {
  const { thigh, shin, foot, toes } = LIMBS[side];
  const [flexion, abduction, rotation] = channels.hip;
  setRotation(skeleton, side, thigh, rotateX(-flexion), rotateZ(abduction), rotateY(rotation));
  setRotation(skeleton, side, shin, rotateX(channels.knee[0]));
  setRotation(skeleton, side, foot, rotateX(-channels.ankle[0]), rotateY(channels.ankle[1]));
  setRotation(skeleton, side, toes, rotateX(-channels.toes[0]));
  skeleton.updateTransforms(thigh);
}
