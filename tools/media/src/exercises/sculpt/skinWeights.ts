import { Vector3 } from 'three';

import { smoothstep } from '../../shared/math';
import { BIND_POSE } from '../skeleton/bindPose';
import { FINGERS, LIMBS, OPPOSITE_SIDE, TRUNK, type Side } from '../skeleton/bones';
import type { BodyFields } from './bodyFields';
import { fingerFields, measurePalm } from './extremityFields';

export interface BoneWeight {
  bone: number;
  weight: number;
}

/** Splits `total` along `bones`; `transitions[i]` is the share that passes from bone i to the later ones. */
function distributeWeight(total: number, bones: number[], transitions: number[]): BoneWeight[] {
  let remainder = total;
  return bones.map((bone, index) => {
    const weight = remainder * (1 - (transitions[index] ?? 0));
    remainder -= weight;
    return { bone, weight };
  });
}

function getTrunkWeights(total: number, side: Side, { x, y, z }: Vector3): BoneWeight[] {
  const clavicleShare = smoothstep(0.03, 0.15, x) * smoothstep(1.22, 1.35, y) * smoothstep(1.44, 1.41, y);
  return distributeWeight(
    total,
    [LIMBS[side].clavicle, ...Object.values(TRUNK)],
    [
      1 - clavicleShare,
      smoothstep(0.94, 1.09, y),
      smoothstep(1.08, 1.24, y),
      smoothstep(1.37, 1.44, y + z * 0.3),
      smoothstep(1.445, 1.485, y + z * 0.55),
    ],
  );
}

function getArmWeights(total: number, side: Side, point: Vector3): BoneWeight[] {
  const { shoulderCap, upperArm, forearm, forearmTwist, hand, fingers } = LIMBS[side];
  const fingerDistances = fingerFields.map(field => field(point.x, point.y, point.z));
  const finger = fingerDistances.indexOf(Math.min(...fingerDistances));
  const { lengths } = FINGERS[finger];
  const alongArm = -BIND_POSE.toLocalPoint(LIMBS.left.upperArm, point).y;
  const alongFinger = -BIND_POSE.toLocalPoint(LIMBS.left.fingers[finger][0], point).y;
  const thumbShare = smoothstep(-0.008, 0.008, measurePalm(point.x, point.y, point.z) - fingerDistances[0]);
  return distributeWeight(
    total,
    [shoulderCap, upperArm, forearm, forearmTwist, hand, ...fingers[finger]],
    [
      smoothstep(0, 0.2, alongArm),
      smoothstep(0.245, 0.315, alongArm),
      smoothstep(0.3, 0.52, alongArm),
      smoothstep(0.5, 0.54, alongArm),
      finger === 0
        ? smoothstep(-0.005, 0.03, alongFinger) * thumbShare
        : smoothstep(-0.012, 0.01, alongFinger),
      smoothstep(-0.007, 0.007, alongFinger - lengths[0]),
      smoothstep(-0.006, 0.006, alongFinger - lengths[0] - lengths[1]),
    ],
  );
}

function getToeShare(point: Vector3): number {
  return smoothstep(0.105, 0.145, BIND_POSE.toLocalPoint(LIMBS.left.foot, point).z);
}

function getLegWeights(total: number, side: Side, point: Vector3): BoneWeight[] {
  const { thigh, shin, foot, toes } = LIMBS[side];
  const alongLeg = -BIND_POSE.toLocalPoint(LIMBS.left.thigh, point).y;
  const oppositeShare = 0.5 * smoothstep(0.035, 0, point.x) * smoothstep(0.76, 0.81, point.y);
  return distributeWeight(
    total,
    [LIMBS[OPPOSITE_SIDE[side]].thigh, thigh, shin, foot, toes],
    [
      1 - oppositeShare,
      smoothstep(0.36, 0.46, alongLeg),
      smoothstep(0.77, 0.825, alongLeg),
      getToeShare(point),
    ],
  );
}

function getArmShare({ torso, arm }: BodyFields, point: Vector3): number {
  const { x, y, z } = point;
  if (y < 0.78) {
    return 0;
  }
  if (x > 0.3) {
    return 1;
  }
  const alongArm = -BIND_POSE.toLocalPoint(LIMBS.left.upperArm, point).y;
  return smoothstep(-0.05, 0.06, alongArm) * smoothstep(-0.04, 0.04, torso(x, y, z) - arm(x, y, z));
}

/** The boundary slants along the groin and is wider over the buttock. */
function getLegShare({ x, y, z }: Vector3): number {
  const rear = smoothstep(0.04, -0.08, z);
  const belowGroin = 0.88 - y + 0.55 * (1 - rear * 0.6) * (Math.min(x, 0.14) - 0.088);
  return Math.max(smoothstep(-0.06 - 0.03 * rear, 0.07 + 0.05 * rear, belowGroin), smoothstep(0.81, 0.74, y));
}

function mirrorToLeft({ x, y, z }: Vector3): { side: Side; point: Vector3 } {
  return { side: x > 0 ? 'left' : 'right', point: new Vector3(Math.abs(x), y, z) };
}

export function getBodyWeights(fields: BodyFields, vertex: Vector3): BoneWeight[] {
  const { side, point } = mirrorToLeft(vertex);
  const armShare = getArmShare(fields, point);
  const legShare = (1 - armShare) * getLegShare(point);
  return [
    ...getTrunkWeights(1 - armShare - legShare, side, point),
    ...getArmWeights(armShare, side, point),
    ...getLegWeights(legShare, side, point),
  ];
}

export function getShoeWeights(vertex: Vector3): BoneWeight[] {
  const { side, point } = mirrorToLeft(vertex);
  return distributeWeight(1, [LIMBS[side].foot, LIMBS[side].toes], [getToeShare(point)]);
}
