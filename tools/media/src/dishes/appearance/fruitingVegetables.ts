import type { ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import type { Painter } from '../painters/painter';
import { shadeStalkHollow, shadeWrinkles } from '../painters/skinPatterns';
import { shadeCucumber, shadeSoftSeeds, shadeTomato } from '../painters/slicePatterns';
import { createCrescent, createDisc, createRing } from '../painters/slices';
import { defineAppearance, type Appearance, type AppearanceTable } from './appearance';
import { createProduceCuts } from './produceCuts';
import { WHOLE_PRODUCE } from './wholeProduce';

function definePepper(colors: ColorRange, prop?: Painter): Appearance {
  const strip = createCrescent({ length: 46, width: 8, colors, bend: 0.3, gloss: 0.9 });
  return defineAppearance('vegetable', colors[0], {
    tintStrength: 1.3,
    default: createChunk({
      size: 17,
      elongation: 1.3,
      thickness: 0.6,
      roundness: 0.45,
      colors,
      gloss: 0.9,
      roughness: 0.3,
    }),
    diced: createChunk({ size: 10, colors, gloss: 0.9, roughness: 0.3 }),
    sliced: { ...strip, arrangement: undefined },
    batons: strip,
    prop,
    shell: { length: 112, width: 92, skinColor: colors[1], fleshColors: colors },
  });
}

function defineChilli(colors: ColorRange): Appearance {
  return defineAppearance('herb', colors[0], {
    default: createRing({ radius: 9, wallWidth: 2.3, colors }),
    prop: createEllipsoid({
      length: 62,
      width: 10,
      bend: 0.25,
      taper: 0.5,
      colors: [colors[0], colors[0]],
      gloss: 0.9,
    }),
  });
}

function defineOlive(colors: ColorRange): Appearance {
  return defineAppearance('vegetable', colors[1], {
    default: createRing({ radius: 13, wallWidth: 4.4, colors }),
    prop: createEllipsoid({ length: 17, width: 12.5, colors, gloss: 0.9 }),
  });
}

const TOMATO_FLESH: ColorRange = [0xf57a54, 0xe83f24];
const TOMATO_SKIN: ColorRange = [0xe3290f, 0xea4818];
const CUCUMBER_SLICE = {
  radius: 33,
  colors: [0xe9f3c6, 0xcde39a],
  skinColor: 0x2c6420,
  pattern: shadeCucumber,
} as const;
const COURGETTE_SLICE = {
  radius: 32,
  colors: [0xf3e9ae, 0xd3d672],
  skinColor: 0x35621e,
  pattern: shadeSoftSeeds,
} as const;

export const FRUITING_VEGETABLES: AppearanceTable = {
  'red-chilli': defineChilli([0xcf1a10, 0xf46a3a]),
  'green-chilli': defineChilli([0x3f8a1e, 0xa5cc5a]),
  'red-pepper': definePepper([0xe8482a, 0xcb2010], WHOLE_PRODUCE.redPepper),
  'roasted-peppers': definePepper([0xdd4420, 0xb81e0e]),
  'yellow-pepper': definePepper([0xfbcb30, 0xf2aa12], WHOLE_PRODUCE.yellowPepper),
  'green-pepper': definePepper([0x74a838, 0x3d7c20]),
  'butternut-squash': defineAppearance('vegetable', 0xf7a42a, {
    ...createProduceCuts({
      colors: [0xfbb03a, 0xf08e1e],
      size: 22,
      shellSize: [170, 92],
      prop: WHOLE_PRODUCE.butternutSquash,
    }),
    tintStrength: 1.5,
  }),
  pumpkin: defineAppearance('vegetable', 0xf59a24, {
    ...createProduceCuts({
      colors: [0xfaa630, 0xec8018],
      size: 22,
      shellSize: [110, 104],
      prop: WHOLE_PRODUCE.pumpkin,
    }),
    tintStrength: 1.5,
  }),
  courgette: defineAppearance('vegetable', 0xb4c866, {
    ...createProduceCuts({
      colors: [0xeeeab0, 0xb9cf6a],
      skinColor: 0x35621e,
      size: 18,
      shellSize: [185, 54],
    }),
    default: createDisc({ ...COURGETTE_SLICE, isHalved: true, thickness: 10 }),
    sliced: createDisc(COURGETTE_SLICE),
    prop: createDisc(COURGETTE_SLICE),
  }),
  aubergine: defineAppearance('vegetable', 0xcdb488, {
    ...createProduceCuts({
      colors: [0xe3c88e, 0xbd9354],
      skinColor: 0x3f1834,
      size: 21,
      gloss: 0.75,
      shellSize: [175, 82],
      prop: WHOLE_PRODUCE.aubergine,
    }),
    sliced: createDisc({
      radius: 42,
      colors: [0xecd197, 0xd4aa66],
      skinColor: 0x3a162f,
      pattern: shadeSoftSeeds,
    }),
  }),
  tomato: defineAppearance('vegetable', 0xdf4a26, {
    tintStrength: 1.3,
    default: createChunk({
      size: 13,
      colors: [0xf05a38, 0xd42c16],
      gloss: 0.9,
      roundness: 0.5,
      roughness: 0.9,
    }),
    sliced: createDisc({
      radius: 42,
      colors: TOMATO_FLESH,
      skinColor: 0xd11f10,
      gloss: 0.9,
      pattern: shadeTomato,
    }),
    halved: createDisc({
      radius: 38,
      thickness: 20,
      colors: TOMATO_FLESH,
      skinColor: 0xd11f10,
      gloss: 0.9,
      pattern: shadeTomato,
    }),
    wedges: createCrescent({
      length: 36,
      width: 16,
      colors: [0xc93a18, 0xf25e3c],
      skinColor: 0xd11f10,
      gloss: 0.9,
    }),
    prop: createEllipsoid({
      length: 46,
      colors: TOMATO_SKIN,
      gloss: 0.9,
      irregularity: 0.02,
      pattern: shadeStalkHollow,
    }),
    shell: { length: 88, width: 84, skinColor: 0xd42812, fleshColors: TOMATO_FLESH },
  }),
  'cherry-tomatoes': defineAppearance('vegetable', 0xe04824, {
    tintStrength: 1.3,
    default: createDisc({
      radius: 21,
      thickness: 14,
      elongation: 1.08,
      colors: TOMATO_FLESH,
      skinColor: 0xd11f10,
      gloss: 1,
      pattern: shadeTomato,
    }),
    cooked: createEllipsoid({
      length: 23,
      width: 20,
      height: 15,
      colors: [0xe8401a, 0xd62c12],
      gloss: 0.9,
      irregularity: 0.12,
      pattern: fragment => {
        fragment.height += fragment.sampleNoise(20, 7);
      },
    }),
    prop: createEllipsoid({ length: 22, colors: TOMATO_SKIN, gloss: 1, irregularity: 0.02 }),
  }),
  'sun-dried-tomatoes': defineAppearance('vegetable', 0xb03a1c, {
    tintStrength: 3,
    default: createEllipsoid({
      length: 19,
      width: 9,
      height: 5,
      colors: [0xa82c16, 0x7e1e10],
      gloss: 0.8,
      irregularity: 0.3,
      pattern: shadeWrinkles,
    }),
  }),
  cucumber: defineAppearance('vegetable', 0xc2dc96, {
    ...createProduceCuts({ colors: [0xe4f0c0, 0xb9d888], skinColor: 0x2c6420, size: 18, gloss: 0.75 }),
    tintStrength: 0.7,
    default: createDisc({ ...CUCUMBER_SLICE, isHalved: true }),
    sliced: createDisc(CUCUMBER_SLICE),
    prop: createDisc(CUCUMBER_SLICE),
  }),
  gherkin: defineAppearance('vegetable', 0x9ca04c, {
    default: createDisc({
      radius: 14,
      colors: [0xc9c878, 0x9ca54c],
      skinColor: 0x56682a,
      pattern: shadeSoftSeeds,
    }),
  }),
  avocado: defineAppearance('vegetable', 0xb2cb5c, {
    tintStrength: 1.6,
    prop: WHOLE_PRODUCE.avocado,
    default: createCrescent({
      length: 62,
      width: 14,
      colors: [0xf0e896, 0x9cc246],
      skinColor: 0x5f9a2e,
      gloss: 0.4,
    }),
    diced: createChunk({
      size: 15,
      colors: [0xe2e488, 0x8fba40],
      roundness: 0.4,
      gloss: 0.4,
      roughness: 0.3,
    }),
    shell: { length: 125, width: 86, skinColor: 0x2f3f1c, fleshColors: [0xe6e48c, 0x9cc246] },
  }),
  'black-olives': defineOlive([0x2c1c22, 0x5c3c40]),
  'green-olives': defineOlive([0x7c8a2c, 0xb0b054]),
};
