import { Vector3 } from 'three';

import { toVector } from '../math';
import type { Holder } from '../poses/poseSchema';
import { LIMBS, SIDE_SIGN, SIDES, type Side } from '../skeleton/bones';
import type { Skeleton } from '../skeleton/skeleton';

const THIGH_RADIUS_ABOVE_KNEE = 0.058;

function getGripPoint(skeleton: Skeleton, side: Side, clearance: number): Vector3 {
  return skeleton.toWorldPoint(LIMBS[side].hand, toVector([-0.012 - clearance, -0.086, 0], SIDE_SIGN[side]));
}

function getSolePoints(skeleton: Skeleton, side: Side, clearance: number): Vector3[] {
  return [0.055, -0.055].map(x =>
    skeleton.toWorldPoint(LIMBS[side].foot, new Vector3(x, -0.07 - clearance, 0.085)),
  );
}

/** A closed loop around the outside of both thighs. */
function getKneeLoop(skeleton: Skeleton, clearance: number): Vector3[] {
  const points = SIDES.flatMap(side =>
    [0, 1, 2, 3, 4].map(step => {
      const radius = SIDE_SIGN[side] * (THIGH_RADIUS_ABOVE_KNEE + clearance);
      return skeleton.toWorldPoint(
        LIMBS[side].thigh,
        new Vector3().setFromCylindricalCoords(radius, (step * Math.PI) / 4, -0.33),
      );
    }),
  );
  return [...points, points[0]];
}

export function getCentre(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
}

/** Where the axis of a prop of radius `clearance` passes `holder`, from the presenter's left to right. */
export function getHolderPoints(skeleton: Skeleton, holder: Holder, clearance: number): Vector3[] {
  switch (holder) {
    case 'handL':
      return [getGripPoint(skeleton, 'left', clearance)];
    case 'handR':
      return [getGripPoint(skeleton, 'right', clearance)];
    case 'hands':
      return SIDES.map(side => getGripPoint(skeleton, side, clearance));
    case 'footL':
      return getSolePoints(skeleton, 'left', clearance);
    case 'footR':
      return getSolePoints(skeleton, 'right', clearance);
    case 'knees':
      return getKneeLoop(skeleton, clearance);
    default:
      return [toVector(holder)];
  }
}
