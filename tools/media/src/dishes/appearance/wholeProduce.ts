import { smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import { scalePainter, type Painter } from '../painters/painter';
import { shadeFreckles, shadeLengthwiseGrain, shadeRootRings } from '../painters/skinPatterns';
import { createCrescent, createDisc } from '../painters/slices';
import { createStalk } from '../painters/strands';
import { addStalks, combinePainters, createCutHalf } from '../painters/wholeProduce';

function createTuber(length: number, width: number, colors: ColorRange): Painter {
  return createEllipsoid({ length, width, colors, gloss: 0.15, irregularity: 0.14, pattern: shadeFreckles });
}

/** The slices keep a potato from looking like an egg. */
function createSlicedTuber(skinColors: ColorRange, fleshColors: ColorRange): Painter {
  const slice = createDisc({ radius: 25, elongation: 1.3, colors: fleshColors, skinColor: skinColors[1] });
  const tuber = createChunk({
    size: 36,
    elongation: 1.3,
    roundness: 0.95,
    roughness: 0.9,
    colors: skinColors,
    gloss: 0.1,
  });
  return combinePainters(70, [
    { painter: tuber, x: 22 },
    { painter: slice, x: -58, y: 8, angle: 1.3, height: 2 },
    { painter: slice, x: -38, y: 3, angle: 1.45, height: 10 },
    { painter: slice, x: -16, angle: 1.57, height: 22 },
  ]);
}

function createTaproot(colors: ColorRange): Painter {
  return addStalks(
    createEllipsoid({ length: 78, width: 17, taper: 0.62, colors, gloss: 0.2, pattern: shadeRootRings }),
    { color: 0x5f9a34 },
  );
}

function createBellPepper(colors: ColorRange): Painter {
  return createEllipsoid({
    length: 50,
    colors,
    gloss: 0.9,
    pattern: (fragment, distance) => {
      fragment.height +=
        Math.abs(Math.sin(Math.atan2(fragment.y, fragment.x) * 2)) * distance * 8 -
        smoothstep(0.5, 0.2, distance) * 8;
      fragment.mixColor(0x4c7c28, smoothstep(0.27, 0.22, distance));
    },
  });
}

function createRindWedge(colors: ColorRange, skinColor: Color): Painter {
  return scalePainter(createCrescent({ length: 48, width: 15, colors, skinColor }), 1.8);
}

/** Vegetables and large fruit as they lie uncooked beside a dish. */
export const WHOLE_PRODUCE = {
  carrot: createTaproot([0xfb9a32, 0xee7418]),
  parsnip: createTaproot([0xf3e2b0, 0xe0c488]),
  potato: createSlicedTuber([0xc9a064, 0xa87c44], [0xfaecb8, 0xf2d98c]),
  sweetPotato: createSlicedTuber([0xbb6c48, 0x9c5038], [0xfba850, 0xf08a2c]),
  swede: createTuber(54, 50, [0xe2c07c, 0x8e5468]),
  celeriac: addStalks(createTuber(52, 50, [0xdccb9c, 0xb8a470]), { color: 0x7fa848, radius: 5, length: 36 }),
  beetroot: addStalks(createTuber(42, 38, [0x7a2040, 0x54182e]), { color: 0xa82c50, length: 62 }),
  leek: addStalks(createStalk({ length: 110, radius: 15, color: 0xdfe8b4 }), {
    color: 0x5c9440,
    length: 84,
    radius: 10,
  }),
  fennel: addStalks(
    createEllipsoid({ length: 46, width: 42, colors: [0xf3f4d8, 0xd9e4ac], pattern: shadeLengthwiseGrain }),
    { color: 0x9cc060, length: 50, radius: 8 },
  ),
  celery: createChunk({
    size: 15,
    elongation: 5.5,
    colors: [0xc4dc8c, 0x9cc05a],
    grainDepth: 1.2,
    roughness: 0.2,
  }),
  aubergine: addStalks(
    createEllipsoid({
      length: 82,
      width: 35,
      taper: -0.25,
      colors: [0x46203e, 0x2c142a],
      gloss: 0.9,
      irregularity: 0.02,
    }),
    { color: 0x5f8438, length: 22, radius: 7 },
  ),
  redPepper: createBellPepper([0xdc2c16, 0xc41c10]),
  yellowPepper: createBellPepper([0xfbc624, 0xf2aa12]),
  butternutSquash: createCutHalf({
    length: 84,
    width: 44,
    colors: [0xf9a430, 0xfbb648],
    skinColor: 0xe6c48c,
    coreColor: 0xe07c1c,
  }),
  avocado: createCutHalf({
    length: 58,
    width: 40,
    colors: [0xefe898, 0xa2c44c],
    skinColor: 0x2f421c,
    coreColor: 0x86502c,
  }),
  papaya: createCutHalf({
    length: 74,
    width: 42,
    colors: [0xf8782e, 0xfba04a],
    skinColor: 0xb4b440,
    coreColor: 0x3a2c22,
  }),
  mango: createRindWedge([0xfdc83c, 0xf9a41c], 0xc8502c),
  pumpkin: createRindWedge([0xfbb444, 0xf5901e], 0xd2600f),
  cantaloupe: createRindWedge([0xf79a48, 0xfcbc70], 0xa4b470),
  honeydew: createRindWedge([0xe6efb8, 0xbfdc86], 0xe9d868),
  watermelon: createRindWedge([0xe83c48, 0xf7747a], 0x3f8438),
  pineapple: createRindWedge([0xfbe88a, 0xf7cf40], 0x96782c),
};
