// The left hand, foot and shoe, which are the same for every build.
import { FINGERS, LIMBS } from '../skeleton/bones';
import {
  attachToBone,
  blendIntersection,
  blendUnion,
  createCapsule,
  createLoft,
  createUnion,
  measureEllipsoid,
  type Field,
} from './distanceFields';

const metacarpals = FINGERS.slice(1).map(({ base: [x, y, z] }) =>
  createCapsule([0, -0.012, z * 0.42], [x, y + 0.016, z * 0.55], 0.0105, 0.009),
);

export const measurePalm = attachToBone(LIMBS.left.hand, (x, y, z) =>
  metacarpals.reduce(
    (distance, metacarpal) => blendUnion(distance, metacarpal(x, y, z), 0.009),
    measureEllipsoid(x + 0.006, y + 0.04, z, 0.015, 0.04, 0.029),
  ),
);

export const fingerFields = FINGERS.map(({ lengths, radius }, finger) =>
  createUnion(
    lengths.map((length, joint) => {
      const isThumbBase = finger === 0 && joint === 0;
      const startRadius = isThumbBase ? 0.016 : radius * (1 - 0.08 * joint);
      const phalanx = createCapsule([0, 0, 0], [0, -length, 0], startRadius, radius * (0.92 - 0.08 * joint));
      return attachToBone(LIMBS.left.fingers[finger][joint], phalanx);
    }),
  ),
);

const footLoft = createLoft([
  [-52, 14, -40, -66],
  [-30, 29, -5, -78],
  [20, 31, 8, -76],
  [70, 37, -23, -75],
  [120, 43, -45, -76],
  [142, 38, -54, -74],
]);

const measureToes = createUnion(
  [0.0118, 0.0079, 0.0076, 0.0073, 0.007].map((radius, toe) => {
    const x = toe === 0 ? -0.027 : -0.021 + toe * 0.0145;
    return createCapsule([x, -0.061, 0.12], [0, radius - 0.014, 0.054 - toe * toe * 0.0016], radius, radius);
  }),
);

export const measureFoot = attachToBone(LIMBS.left.foot, (x, y, z) =>
  blendUnion(footLoft(x, z, y), measureToes(x, y, z), 0.008),
);

const shoeLoft = createLoft([
  [-64, 16, -20, -80],
  [-40, 36, 14, -90],
  [30, 40, 20, -95],
  [80, 46, -12, -95],
  [130, 50, -32, -90],
  [175, 39, -40, -85],
  [198, 16, -52, -76],
]);

const measureLeftShoe = attachToBone(LIMBS.left.foot, (x, y, z) => {
  const aboveSole = blendIntersection(shoeLoft(x, z, y), -0.075 - y, 0.006);
  return blendIntersection(aboveSole, y - 0.004 - z * 0.2, 0.006);
});

export const measureShoes: Field = (x, y, z) => measureLeftShoe(Math.abs(x), y, z);
