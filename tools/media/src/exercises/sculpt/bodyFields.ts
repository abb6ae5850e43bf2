import { smoothstep } from '../../shared/math';
import { BIND_POSE } from '../skeleton/bindPose';
import { LIMBS } from '../skeleton/bones';
import { BUILDS, TRUNK_BACKS, TRUNK_HEIGHTS, type Build, type BuildName } from './builds';
import {
  attachToBone,
  blendUnion,
  createCapsule,
  createLoft,
  createUnion,
  measureEllipsoid,
  type Field,
  type LoftRow,
} from './distanceFields';
import { fingerFields, measureFoot, measurePalm } from './extremityFields';
import { createHeadField } from './headFields';

/** Fields in the bind pose. All but `body` describe the left half only (x >= 0). */
export type BodyFields = Record<'body' | 'torso' | 'arm' | 'head', Field>;

const LEG_ROWS = [
  [-70, 30, 30, -30],
  [0, 78, 74, -80],
  [80, 87, 86, -86],
  [200, 76, 79, -73],
  [330, 57, 59, -54],
  [410, 49, 51, -46],
  [470, 48, 42, -56],
  [550, 54, 42, -69],
  [660, 40, 33, -48],
  [760, 27, 27, -30],
  [820, 28, 30, -32],
];
const ARM_ROWS = [
  [-60, 43, 44, -44],
  [0, 43, 44, -44],
  [50, 44, 46, -46],
  [130, 40, 44, -44],
  [220, 35, 37, -37],
  [280, 32, 30, -33],
  [340, 34, 37, -36],
  [430, 24, 29, -28],
  [500, 16.5, 23, -23],
  [530, 15, 23, -23],
];
const SHIRT_THICKNESS = 0.004;
const SLEEVE_LENGTH = 0.115;
const SHOULDER = BIND_POSE.positions[LIMBS.left.upperArm];

/** Negative where the shirt covers the left half of the body. */
export const measureShirt: Field = (x, y, z) => {
  const alongArm = (x - SHOULDER.x - y + SHOULDER.y) * Math.SQRT1_2;
  const acrossArm = (x - SHOULDER.x + y - SHOULDER.y) * Math.SQRT1_2;
  const hem = 0.945 + 0.5 * Math.min(x * x, 0.03) - y;
  const cuff = acrossArm > -0.075 ? alongArm - SLEEVE_LENGTH : -1;
  const neckline = y - (1.385 - 0.42 * z + 4.5 * Math.min(x * x, 0.007));
  return Math.max(hem, cuff, neckline, y - 1.435);
};

/** The scale fades out towards the wrist or ankle, where the shared hand or foot joins. */
function scaleLimb(rows: LoftRow[], scale: number): LoftRow[] {
  const end = rows[rows.length - 1][0];
  return rows.map(([position, ...extents]) => {
    const rowScale = 1 + (scale - 1) * smoothstep(end, end * 0.3, position);
    return [position, ...extents.map(extent => extent * rowScale)];
  });
}

function createTorsoField({ halfWidths, fronts, bust, buttockOffset, neckScale }: Build): Field {
  const trunk = createLoft(
    TRUNK_HEIGHTS.map((height, row) => [height, halfWidths[row], fronts[row], TRUNK_BACKS[row]]),
  );
  const trapezius = createCapsule([0.02, 1.385, -0.035], [0.105, -0.042, 0.015], 0.035, 0.03 * neckScale);
  const neck = createCapsule([0, 1.38, -0.028], [0, 0.13, 0.022], 0.044 * neckScale, 0.039 * neckScale);
  return (x, y, z) => {
    // Rounding |x| avoids a crease along the centre line.
    const roundedX = Math.sqrt(x * x + 0.0009);
    let distance = trunk(x, y, z);
    if (bust) {
      const { radius } = bust;
      const breast = measureEllipsoid(
        roundedX - bust.x,
        y - bust.y,
        z - bust.z,
        radius,
        radius,
        radius * 0.92,
      );
      distance = blendUnion(distance, breast, 0.035);
    }
    const buttock = measureEllipsoid(roundedX - buttockOffset, y - 0.89, z + 0.045, 0.082, 0.092, 0.08);
    distance = blendUnion(distance, buttock, 0.02);
    return blendUnion(blendUnion(distance, trapezius(x, y, z), 0.02), neck(x, y, z), 0.02);
  };
}

function createBodyFields(build: Build): BodyFields {
  const { armScale } = build;
  const torso = createTorsoField(build);
  const head = createHeadField(build.jawScale);
  const legLoft = createLoft(scaleLimb(LEG_ROWS, build.legScale));
  const armLoft = createLoft(scaleLimb(ARM_ROWS, armScale));
  const leg = attachToBone(LIMBS.left.thigh, (x, y, z) => legLoft(x, -y, z));
  const arm = attachToBone(LIMBS.left.upperArm, (x, y, z) =>
    y > 0 ? measureEllipsoid(x, y, z, 0.043 * armScale, 0.042, 0.044 * armScale) : armLoft(x, -y, z),
  );
  const [thumb, ...otherFingers] = fingerFields;
  const fingers = createUnion(otherFingers);

  // Each part is evaluated only in the region that it can reach.
  const body: Field = (signedX, y, z) => {
    const x = Math.abs(signedX);
    let distance = torso(x, y, z);
    if (y < 1.05) {
      distance = blendUnion(distance, leg(x, y, z), 0.022);
    }
    if (y < 0.2) {
      distance = blendUnion(distance, measureFoot(x, y, z), 0.016);
    }
    if (y > 0.75) {
      distance = blendUnion(distance, arm(x, y, z), 0.02);
    }
    if (y > 1.36) {
      distance = blendUnion(distance, head(x, y, z), 0.012);
    }
    if (x > 0.44) {
      distance = blendUnion(distance, measurePalm(x, y, z), 0.008);
      distance = blendUnion(distance, thumb(x, y, z), 0.01);
      distance = blendUnion(distance, fingers(x, y, z), 0.005);
    }
    return distance - SHIRT_THICKNESS * smoothstep(0.003, -0.003, measureShirt(x, y, z));
  };
  return { body, torso, arm, head };
}

const fieldsByBuild: Partial<Record<BuildName, BodyFields>> = {};

export function getBodyFields(buildName: BuildName): BodyFields {
  return (fieldsByBuild[buildName] ??= createBodyFields(BUILDS[buildName]));
}
