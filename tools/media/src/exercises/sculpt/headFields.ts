import { smoothstep } from '../../shared/math';
import { TRUNK } from '../skeleton/bones';
import {
  attachToBone,
  blendIntersection,
  blendUnion,
  createCapsule,
  measureEllipsoid,
  type Field,
} from './distanceFields';

export const HEAD_SCALE = 1.07;

const noseBridge = createCapsule([0, 0.062, 0.087], [0, -0.026, 0.012], 0.003, 0.0075);

function attachToHead(field: Field): Field {
  return attachToBone(TRUNK.head, field, HEAD_SCALE);
}

export function createHeadField(jawScale: number): Field {
  return attachToHead((x, y, z) => {
    const skull = measureEllipsoid(x, y - 0.085, z - 0.004, 0.072, 0.085, 0.089);
    const face = measureEllipsoid(x, y - 0.036, z - 0.033, 0.059 * jawScale, 0.068, 0.06);
    const chin = measureEllipsoid(x, y + 0.007, z - 0.062, 0.025 * jawScale * jawScale, 0.02, 0.022);
    const nostrils = measureEllipsoid(x, y - 0.033, z - 0.092, 0.014, 0.006, 0.008);
    const ear = measureEllipsoid(x - 0.069, y - 0.052, z - 0.002, 0.008, 0.021, 0.013);
    let distance = blendUnion(blendUnion(skull, face, 0.02), chin, 0.022);
    distance = blendUnion(distance, noseBridge(x, y, z), 0.01);
    return blendUnion(blendUnion(distance, nostrils, 0.005), ear, 0.005);
  });
}

/** The height of the hairline, which rises from the nape over the ears to a parting at `partingX`. */
function getHairline(x: number, z: number, partingX: number, fringeSlope: number): number {
  const fromParting = Math.abs(x - partingX);
  const forehead = 0.056 + fringeSlope * (0.012 - 0.42 * fromParting - 3 * fromParting * fromParting);
  return -0.002 + 0.074 * smoothstep(-0.045, 0.005, z) + smoothstep(0.01, 0.07, z) * forehead;
}

const measureBun: Field = (x, y, z) => {
  const strands = 0.0005 * Math.sin(Math.atan2(x, y - 0.075 + z * 0.3) * 22) * smoothstep(0.09, 0.03, z);
  const volume = measureEllipsoid(x, y - 0.09, z + 0.002, 0.083, 0.094, 0.102) + strands;
  const coils = 0.0005 * Math.sin((x + y * 0.6 - z * 0.5) * 330);
  const knot = measureEllipsoid(x, y - 0.168, z + 0.062, 0.043, 0.038, 0.041) + coils;
  return blendUnion(blendIntersection(volume, (getHairline(x, z, 0.018, 1) - y) * 0.7, 0.012), knot, 0.008);
};

const measureCroppedHair: Field = (x, y, z) => {
  const volume = measureEllipsoid(x, y - 0.091, z - 0.003, 0.079, 0.091, 0.098);
  return blendIntersection(volume, (getHairline(x, z, 0, 0.15) - y) * 0.7, 0.008);
};

const measureCurls: Field = (x, y, z) => {
  const texture = 0.0022 * Math.sin(x * 260) * Math.sin(y * 260) * Math.sin(z * 260);
  const volume = measureEllipsoid(x, y - 0.104, z - 0.003, 0.098, 0.098, 0.108) + texture;
  return blendIntersection(volume, (getHairline(x, z, 0, 0.4) - y) * 0.7, 0.02);
};

const measureBob: Field = (x, y, z) => {
  const strands = 0.0005 * Math.sin(Math.atan2(x - 0.02, z) * 30) * smoothstep(0.18, 0.14, y);
  const crown = measureEllipsoid(x, y - 0.092, z, 0.084, 0.094, 0.101);
  const sides = measureEllipsoid(x, y - 0.04, z + 0.008, 0.089, 0.08, 0.086);
  const edge = 0.002 + smoothstep(0.025, 0.055, z) * getHairline(x, z, 0.025, 1);
  return blendIntersection(blendUnion(crown, sides, 0.012) + strands, (edge - y) * 0.5, 0.01);
};

const measureHeadscarf: Field = (x, y, z) => {
  const aboveHem = y - 0.072 - 0.56 * z;
  const folds = 0.0014 * Math.sin((aboveHem + x * 0.25) * 250) - 0.003 * smoothstep(0.03, 0.022, aboveHem);
  const volume = measureEllipsoid(x, y - 0.09, z + 0.003, 0.082, 0.094, 0.101) + folds;
  const knot = measureEllipsoid(x, y - 0.028, z + 0.088, 0.026, 0.02, 0.02);
  const tails = measureEllipsoid(
    Math.abs(x) - 0.018 + (y + 0.01) * 0.3,
    y + 0.012,
    z + 0.096,
    0.016,
    0.04,
    0.008,
  );
  return blendUnion(blendUnion(blendIntersection(volume, -aboveHem * 0.8, 0.006), knot, 0.008), tails, 0.006);
};

export const HAIRSTYLE_FIELDS = {
  bun: attachToHead(measureBun),
  cropped: attachToHead(measureCroppedHair),
  curls: attachToHead(measureCurls),
  bob: attachToHead(measureBob),
  headscarf: attachToHead(measureHeadscarf),
};
export type Hairstyle = keyof typeof HAIRSTYLE_FIELDS;
