// The limits catch impossible poses. They are not clinical advice.
import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

import { multiplyRotations, rotateAbout, Y_AXIS, Z_AXIS } from '../math';
import { LIMBS, SIDE_SIGN, SIDES, TRUNK, type Side } from '../skeleton/bones';
import type { Skeleton } from '../skeleton/skeleton';
import type { SolvedPose } from '../skeleton/solvePose';
import type { Measurement } from './measurements';

type JointAngle = [name: string, degrees: number, limit: number];

const toDegrees = (radians: number): number => MathUtils.radToDeg(radians);
const getArcsine = (sine: number): number => toDegrees(Math.asin(MathUtils.clamp(sine, -1, 1)));

/** The unsigned part of `rotation` that is about the bone's own axis. */
function getTwist({ y, w }: Quaternion): number {
  return toDegrees(new Quaternion(0, y, 0, w).normalize().angleTo(new Quaternion()));
}

/** Twist is undefined opposite the direction it is measured from, so the arm's is measured from mid-range. */
function getMidRangeArmRotation(side: Side): Quaternion {
  return rotateAbout(new Vector3(-1, 0, SIDE_SIGN[side]).normalize(), 75);
}

function getArmAngles(skeleton: Skeleton, side: Side): JointAngle[] {
  const { upperArm, forearm, forearmTwist, hand } = LIMBS[side];
  const armDirection = skeleton.getLimbDirection(upperArm, TRUNK.chest);
  const fromMidRange = multiplyRotations(skeleton.rotations[TRUNK.chest], getMidRangeArmRotation(side))
    .invert()
    .multiply(skeleton.rotations[upperArm]);
  const forearmDirection = skeleton.getLimbDirection(forearm, upperArm);
  const elbowFlexion = toDegrees(Math.atan2(forearmDirection.z, -forearmDirection.y));
  return [
    ['shoulder extension', getArcsine(-armDirection.z), 60],
    ['shoulder adduction', getArcsine(-SIDE_SIGN[side] * armDirection.x), 55],
    ['shoulder rotation', getTwist(fromMidRange), 130],
    ['elbow flexion', elbowFlexion, 150],
    ['elbow extension', -elbowFlexion, 5],
    ['forearm rotation', getTwist(skeleton.localRotations[forearmTwist]), 130],
    ['wrist bend', 180 - toDegrees(skeleton.getLimbDirection(hand, forearm).angleTo(Y_AXIS)), 95],
  ];
}

function getLegAngles(skeleton: Skeleton, side: Side): JointAngle[] {
  const { thigh, shin, foot } = LIMBS[side];
  const thighDirection = skeleton.getLimbDirection(thigh, TRUNK.pelvis);
  const shinDirection = skeleton.getLimbDirection(shin, thigh);
  const hipAngles = new Euler().setFromQuaternion(skeleton.localRotations[thigh], 'XZY');
  const abduction = getArcsine(SIDE_SIGN[side] * thighDirection.x);
  const kneeFlexion = toDegrees(Math.atan2(-shinDirection.z, -shinDirection.y));
  const dorsiflexion = toDegrees(skeleton.getLimbDirection(shin, foot).angleTo(Z_AXIS)) - 90;
  return [
    ['hip flexion', thighDirection.z > 0 ? 90 + getArcsine(thighDirection.y) : 0, 140],
    ['hip extension', getArcsine(-thighDirection.z), 35],
    ['hip abduction', abduction, 65],
    ['hip adduction', -abduction, 35],
    ['hip rotation', Math.abs(toDegrees(hipAngles.y)), 80],
    ['knee flexion', kneeFlexion, 155],
    ['knee extension', -kneeFlexion, 5],
    ['ankle dorsiflexion', dorsiflexion, 35],
    ['ankle plantar flexion', -dorsiflexion, 65],
  ];
}

export function measureJointAngles({ skeleton, pose }: SolvedPose): Measurement[] {
  const { spine, neck } = pose.trunk;
  const trunkAngles: JointAngle[] = [
    ['spine flexion', spine[0], 60],
    ['spine extension', -spine[0], 40],
    ['spine rotation', Math.abs(spine[1]), 55],
    ['spine side bend', Math.abs(spine[2]), 35],
    ['neck flexion', neck[0], 55],
    ['neck extension', -neck[0], 45],
    ['neck rotation', Math.abs(neck[1]), 75],
    ['neck side bend', Math.abs(neck[2]), 45],
  ];
  const limbAngles = SIDES.flatMap(side =>
    [...getArmAngles(skeleton, side), ...getLegAngles(skeleton, side)].map(
      ([name, value, limit]): JointAngle => [`${side} ${name}`, value, limit],
    ),
  );
  return [...trunkAngles, ...limbAngles].map(([name, value, limit]) => ({
    name,
    value,
    limit,
    unit: 'degrees',
  }));
}
