import { MathUtils, Quaternion, Vector3 } from 'three';

export const X_AXIS: Readonly<Vector3> = new Vector3(1, 0, 0);
export const Y_AXIS: Readonly<Vector3> = new Vector3(0, 1, 0);
export const Z_AXIS: Readonly<Vector3> = new Vector3(0, 0, 1);

export function toVector([x, y, z]: readonly number[], xSign = 1): Vector3 {
  return new Vector3(xSign * x, y, z);
}

export function rotateAbout(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
}

export const rotateX = (degrees: number): Quaternion => rotateAbout(X_AXIS, degrees);
export const rotateY = (degrees: number): Quaternion => rotateAbout(Y_AXIS, degrees);
export const rotateZ = (degrees: number): Quaternion => rotateAbout(Z_AXIS, degrees);

export function multiplyRotations(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((product, rotation) => product.multiply(rotation), new Quaternion());
}
