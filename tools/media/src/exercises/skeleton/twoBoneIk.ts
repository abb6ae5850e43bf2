import { Matrix4, Quaternion, type Vector3 } from 'three';

import type { Skeleton } from './skeleton';

interface Chain {
  upper: number;
  lower: number;
  /** The child of `lower` whose joint must reach the target. */
  end: number;
  /** 1 when the middle joint points forwards (a knee), -1 when it points backwards (an elbow). */
  bendSign: number;
}

export function getRotationFromAxes(xAxis: Vector3, yAxis: Vector3): Quaternion {
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis)),
  );
}

/** Bends the chain towards the direction `pole`. Returns the distance by which it misses `target`. */
export function solveTwoBoneIk(
  skeleton: Skeleton,
  { upper, lower, end, bendSign }: Chain,
  target: Vector3,
  pole: Vector3,
): number {
  const upperLength = skeleton.offsets[lower].length();
  const lowerLength = skeleton.offsets[end].length();
  const toTarget = target.clone().sub(skeleton.positions[upper]);
  const reach = Math.min(toTarget.length(), upperLength + lowerLength - 1e-6);
  const direction = toTarget.clone().normalize();
  const bendDirection = pole.clone().projectOnPlane(direction).normalize();

  // Law of cosines.
  const along = (upperLength ** 2 - lowerLength ** 2 + reach ** 2) / (2 * reach);
  const across = Math.sqrt(Math.max(0, upperLength ** 2 - along ** 2));
  const toMiddle = direction.clone().multiplyScalar(along).addScaledVector(bendDirection, across);
  const hingeAxis = bendDirection.clone().cross(direction).multiplyScalar(bendSign);
  skeleton.setWorldRotation(upper, getRotationFromAxes(hingeAxis, toMiddle.clone().negate().normalize()));
  skeleton.setWorldRotation(
    lower,
    getRotationFromAxes(hingeAxis, toMiddle.addScaledVector(direction, -reach).normalize()),
  );
  return skeleton.positions[end].distanceTo(target);
}
