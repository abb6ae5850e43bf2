import { smoothstep } from '../../shared/math';
import { deepenColor, type Color, type ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import type { Painter } from '../painters/painter';
import {
  createCarvedMeat,
  createFillet,
  createGriddledSlab,
  createWholeEgg,
  PRAWN,
} from '../painters/portions';
import { shadeCoarseSurface, shadeFreckles, shadeLengthwiseGrain } from '../painters/skinPatterns';
import { shadeEggYolk } from '../painters/slicePatterns';
import { createDisc, createRing } from '../painters/slices';
import { createShreds } from '../painters/strands';
import { defineAppearance, shareAppearance, type Appearance, type AppearanceTable } from './appearance';

function createCrumb(colors: ColorRange, length = 12): Painter {
  return createEllipsoid({
    length,
    width: length * 0.75,
    height: length * 0.5,
    colors,
    irregularity: 0.45,
    pattern: shadeCoarseSurface,
  });
}

function createBall(colors: ColorRange): Painter {
  return createEllipsoid({ length: 33, colors, irregularity: 0.1, pattern: shadeCoarseSurface });
}

function createFishFlake(colors: ColorRange, size: number): Painter {
  return createChunk({
    size,
    elongation: 1.45,
    thickness: 0.7,
    colors,
    roundness: 0.6,
    roughness: 1.1,
    grainDepth: 0.9,
  });
}

function defineFish(
  colors: ColorRange,
  fillet: { width: number; seamColor: Color; skinColor?: Color },
): Appearance {
  return defineAppearance('protein', colors[0], {
    default: createFishFlake(colors, 21),
    balls: createBall(colors),
    portion: createFillet({ length: 132, colors, ...fillet }),
  });
}

function defineMeat({ colors, crustColors }: { colors: ColorRange; crustColors: ColorRange }): Appearance {
  const texture = { colors, roundness: 0.7, roughness: 1.2, grainDepth: 0.7 };
  const strip = createChunk({ ...texture, size: 14, elongation: 2.9 });
  return defineAppearance('protein', colors[0], {
    tintStrength: 0.6,
    default: createChunk({ ...texture, size: 21, elongation: 1.25 }),
    sliced: strip,
    balls: createBall(colors),
    batons: strip,
    grated: createShreds({ length: 56, radius: 6.5, roundness: 0.7, colors: [colors[1], colors[0]] }),
    portion: createCarvedMeat({ length: 138, width: 72, colors: crustColors, fleshColor: colors[0] }),
  });
}

function defineCurd(role: 'protein' | 'cheese', colors: ColorRange): Appearance {
  return defineAppearance(role, colors[0], {
    default: createChunk({ size: 20, colors, roughness: 0.4, roundness: 0.2 }),
    sliced: createGriddledSlab({ length: 60, width: 27, colors }),
    crumbled: createCrumb(colors, 16),
    grated: createCrumb(colors),
  });
}

function defineHardCheese(colors: ColorRange, shredLength: number): Appearance {
  return defineAppearance('cheese', colors[0], {
    default: createShreds({ length: shredLength, radius: 1.3 + shredLength * 0.05, colors }),
  });
}

function defineMince(colors: ColorRange): Appearance {
  const meatball = createBall([colors[1], deepenColor(colors[1], 0.45)]);
  const loafSlice = createDisc({
    radius: 62,
    elongation: 1.3,
    thickness: 9,
    colors,
    skinColor: deepenColor(colors[1], 1.2),
    gloss: 0.2,
    pattern: shadeFreckles,
  });
  return defineAppearance('protein', colors[0], {
    default: createCrumb(colors),
    balls: meatball,
    sliced: loafSlice,
  });
}

const WHITE_FISH: ColorRange = [0xfdf8ec, 0xf1e3c6];
const WHITE_CHEESE: ColorRange = [0xfffdf5, 0xf5efdc];

export const PROTEINS: AppearanceTable = {
  salmon: defineFish([0xfab484, 0xf0955c], { width: 60, seamColor: 0xffdcc0 }),
  trout: defineFish([0xf9b28c, 0xee9264], { width: 54, seamColor: 0xffdcc0, skinColor: 0x9a948a }),
  mackerel: defineFish([0xe6d0ac, 0xc4a078], { width: 46, seamColor: 0xa8845c, skinColor: 0x4c5a64 }),
  ...shareAppearance(
    ['cod', 'haddock', 'hake', 'pollock'],
    defineFish(WHITE_FISH, { width: 64, seamColor: 0xdfc9a0 }),
  ),
  plaice: defineFish(WHITE_FISH, { width: 72, seamColor: 0xe6d4b0 }),
  'sea-bass': defineFish(WHITE_FISH, { width: 54, seamColor: 0xdfc9a0, skinColor: 0x868c8c }),
  'smoked-haddock': defineFish([0xf9e4a4, 0xefc972], { width: 62, seamColor: 0xfdf3d2 }),
  'tuna-steak': defineFish([0xd9bca0, 0xb89272], { width: 72, seamColor: 0x9c7656 }),
  'tinned-tuna': defineAppearance('protein', 0xdcbca0, {
    default: createFishFlake([0xe6c6aa, 0xc89e80], 14),
  }),
  'tinned-salmon': defineAppearance('protein', 0xf2ac88, {
    default: createFishFlake([0xf7b490, 0xea9268], 15),
  }),
  'tinned-mackerel': defineAppearance('protein', 0xd0b08c, {
    default: createFishFlake([0xdfc29c, 0xb48e68], 16),
  }),
  'tinned-crab': defineAppearance('protein', 0xf6e0cc, { default: createFishFlake([0xfdf1e2, 0xf2b898], 9) }),
  'tinned-sardines': defineAppearance('protein', 0xbfa080, {
    default: createChunk({
      size: 15,
      elongation: 2.6,
      colors: [0xd2b48e, 0xa88a6a],
      skinColor: 0x69747c,
      roundness: 0.8,
      grainDepth: 0.8,
      gloss: 0.8,
    }),
  }),
  anchovy: defineAppearance('aromatic', 0x9c6c4c, {
    default: createChunk({
      size: 7,
      elongation: 3,
      thickness: 0.5,
      colors: [0xb88462, 0x8a5a40],
      skinColor: 0x8c9094,
    }),
  }),
  prawns: defineAppearance('protein', 0xf8b898, { default: PRAWN }),
  mussels: defineAppearance('protein', 0xe8b070, {
    default: createEllipsoid({
      length: 42,
      width: 23,
      height: 12,
      taper: 0.3,
      colors: [0x1e2230, 0x363a4c],
      gloss: 0.9,
      pattern: (fragment, distance) => {
        fragment.mixColor(0xb9c0c8, smoothstep(0.82, 0.72, distance));
        fragment.mixColor(0xf0a04c, smoothstep(0.66, 0.56, distance));
      },
    }),
  }),
  squid: defineAppearance('protein', 0xf6ecdc, {
    default: createRing({ radius: 26, wallWidth: 5.5, colors: [0xf3e2c8, 0xfefaf0] }),
  }),
  scallops: defineAppearance('protein', 0xf6e8d0, {
    default: createDisc({
      radius: 31,
      thickness: 20,
      colors: [0xdfa452, 0xfaeed6],
      pattern: shadeLengthwiseGrain,
    }),
  }),
  ...shareAppearance(
    ['chicken-breast', 'turkey-breast'],
    defineMeat({ colors: [0xf7e8cc, 0xe6c898], crustColors: [0xecc888, 0xd39c50] }),
  ),
  'chicken-thigh': defineMeat({ colors: [0xebd0a6, 0xd0a470], crustColors: [0xdfac62, 0xb87432] }),
  ...shareAppearance(
    ['pork-fillet', 'pork-loin'],
    defineMeat({ colors: [0xecd4b6, 0xd2ac82], crustColors: [0xd49c5a, 0xa8662e] }),
  ),
  ...shareAppearance(
    ['beef-steak', 'stewing-beef', 'lamb-leg'],
    defineMeat({ colors: [0x96664a, 0x643a24], crustColors: [0x74421f, 0x4e2a16] }),
  ),
  ...shareAppearance(['chicken-mince', 'turkey-mince', 'pork-mince'], defineMince([0xe8cca0, 0xc9a06c])),
  ...shareAppearance(['beef-mince', 'lamb-mince'], defineMince([0x8f5c38, 0x70421f])),
  'firm-tofu': defineCurd('protein', [0xf9ebc6, 0xeed29a]),
  'silken-tofu': defineAppearance('protein', 0xf9f2de, {
    default: createChunk({ size: 17, colors: [0xfefaec, 0xf5ecd4], roughness: 0.15, gloss: 0.7 }),
    crumbled: createCrumb([0xfdf5dc, 0xf3e4bc], 18),
  }),
  'smoked-tofu': defineCurd('protein', [0xe9c890, 0xc48c4c]),
  tempeh: defineCurd('protein', [0xe2c088, 0xb98444]),
  ...shareAppearance(['halloumi', 'paneer'], defineCurd('protein', [0xfdf6e0, 0xf2dca8])),
  egg: defineAppearance('egg', 0xf9d660, {
    tintStrength: 1.2,
    halved: createDisc({
      radius: 38,
      elongation: 1.3,
      thickness: 16,
      colors: [0xfffdf6, 0xfbf6e8],
      gloss: 0.35,
      pattern: shadeEggYolk,
    }),
    crumbled: createEllipsoid({
      length: 30,
      width: 17,
      height: 8,
      colors: [0xfde48a, 0xf8cb48],
      bend: 0.2,
      irregularity: 0.55,
      pattern: fragment => {
        fragment.height += fragment.sampleNoise(18, 8) * 2.6;
      },
    }),
    portion: createWholeEgg({ radius: 70, whiteHeight: 10 }),
    prop: createEllipsoid({
      length: 44,
      width: 33,
      taper: 0.12,
      colors: [0xe9bf94, 0xdca878],
      gloss: 0.2,
      irregularity: 0,
    }),
  }),
  'egg-yolk': defineAppearance('liquid', 0xf9c232, { tintStrength: 3.5 }),
  'egg-white': defineAppearance('liquid', 0xfcf8ec),
  cheddar: defineHardCheese([0xf6d274, 0xfbe6a2], 32),
  gouda: defineHardCheese([0xf5d684, 0xfbe9b0], 32),
  ...shareAppearance(['parmesan', 'italian-hard-cheese'], defineHardCheese([0xf7e6b0, 0xfff7dc], 13)),
  mozzarella: defineAppearance('cheese', 0xfbf3dc, {
    default: createChunk({
      size: 17,
      elongation: 1.3,
      thickness: 0.6,
      roundness: 0.6,
      roughness: 2.2,
      grainDepth: 0.5,
      colors: WHITE_CHEESE,
    }),
  }),
  ...shareAppearance(
    ['feta', 'goats-cheese'],
    defineAppearance('cheese', 0xfcf8ea, {
      default: createChunk({ size: 10.5, colors: WHITE_CHEESE, gloss: 0.15, roughness: 1.4 }),
    }),
  ),
};
