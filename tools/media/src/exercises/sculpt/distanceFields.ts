import { Matrix4, Vector3 } from 'three';

import { clampToUnit, getLength } from '../../shared/math';
import { BIND_POSE } from '../skeleton/bindPose';

/** A signed distance in metres: negative inside the shape. */
export type Field = (x: number, y: number, z: number) => number;

/** A cross-section in millimetres: position along the Y axis, half width, front and back. */
export type LoftRow = readonly number[];

const LOFT_STEP_MILLIMETRES = 2;
const LOFT_SMOOTHING_PASSES = 110;

export function blendUnion(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

export function blendIntersection(first: number, second: number, radius: number): number {
  return -blendUnion(-first, -second, radius);
}

export function measureEllipsoid(
  x: number,
  y: number,
  z: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
): number {
  const scaledLength = getLength(x / radiusX, y / radiusY, z / radiusZ);
  const gradient = getLength(x / (radiusX * radiusX), y / (radiusY * radiusY), z / (radiusZ * radiusZ));
  return gradient === 0
    ? -Math.min(radiusX, radiusY, radiusZ)
    : (scaledLength * (scaledLength - 1)) / gradient;
}

/** A tapered capsule from `start` to `start + span`. */
export function createCapsule(
  start: number[],
  span: number[],
  startRadius: number,
  endRadius: number,
): Field {
  const [startX, startY, startZ] = start;
  const [spanX, spanY, spanZ] = span;
  const squaredLength = spanX * spanX + spanY * spanY + spanZ * spanZ;
  return (pointX, pointY, pointZ) => {
    const x = pointX - startX;
    const y = pointY - startY;
    const z = pointZ - startZ;
    const fraction = clampToUnit((x * spanX + y * spanY + z * spanZ) / squaredLength);
    const radius = startRadius + (endRadius - startRadius) * fraction;
    return getLength(x - spanX * fraction, y - spanY * fraction, z - spanZ * fraction) - radius;
  };
}

export function createUnion(fields: Field[]): Field {
  return (x, y, z) => {
    let distance = Infinity;
    for (const field of fields) {
      distance = Math.min(distance, field(x, y, z));
    }
    return distance;
  };
}

/** Moves `field` from the frame of `bone` into the bind pose. */
export function attachToBone(bone: number, field: Field, scale = 1): Field {
  const matrix = new Matrix4()
    .compose(BIND_POSE.positions[bone], BIND_POSE.rotations[bone], new Vector3().setScalar(scale))
    .invert().elements;
  return (x, y, z) =>
    scale *
    field(
      matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
      matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
      matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14],
    );
}

function createProfile(rows: LoftRow[], column: number): Float64Array {
  const start = rows[0][0];
  const length = rows[rows.length - 1][0] - start;
  const stepCount = Math.round(length / LOFT_STEP_MILLIMETRES);
  let profile = Float64Array.from({ length: stepCount + 1 }, (_, step) => {
    const position = start + (length * step) / stepCount;
    const upperIndex = rows.findIndex((row, index) => index > 0 && row[0] >= position);
    const [lower, upper] = [rows[upperIndex - 1], rows[upperIndex]];
    const fraction = (position - lower[0]) / (upper[0] - lower[0]);
    return (lower[column] + (upper[column] - lower[column]) * fraction) / 1000;
  });
  for (let pass = 0; pass < LOFT_SMOOTHING_PASSES; pass++) {
    profile = profile.map((value, step, values) =>
      step > 0 && step < stepCount ? (values[step - 1] + value + values[step + 1]) / 3 : value,
    );
  }
  return profile;
}

function sampleProfile(profile: Float64Array, fraction: number): number {
  const position = fraction * (profile.length - 1);
  const index = Math.min(Math.floor(position), profile.length - 2);
  return profile[index] + (profile[index + 1] - profile[index]) * (position - index);
}

/** A tube of elliptical cross-sections along the Y axis. */
export function createLoft(rows: LoftRow[]): Field {
  const start = rows[0][0] / 1000;
  const end = rows[rows.length - 1][0] / 1000;
  const [halfWidths, fronts, backs] = [1, 2, 3].map(column => createProfile(rows, column));
  return (x, y, z) => {
    const fraction = clampToUnit((y - start) / (end - start));
    const front = sampleProfile(fronts, fraction);
    const back = sampleProfile(backs, fraction);
    const halfWidth = sampleProfile(halfWidths, fraction);
    const radialDistance = measureEllipsoid(x, 0, z - (front + back) / 2, halfWidth, 1, (front - back) / 2);
    return blendIntersection(radialDistance, Math.max(start - y, y - end), 0.012);
  };
}
