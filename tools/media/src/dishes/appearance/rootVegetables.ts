import type { ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import { shadeFreckles, shadeGarlicCloves } from '../painters/skinPatterns';
import { createLayerPattern } from '../painters/slicePatterns';
import { createCrescent, createDisc, createRing } from '../painters/slices';
import { createStalk, createStrand } from '../painters/strands';
import { GINGER_ROOT, GINGER_SLICE } from '../painters/wholeProduce';
import { defineAppearance, shareAppearance, type AppearanceTable, type Cuts } from './appearance';
import { createProduceCuts } from './produceCuts';
import { WHOLE_PRODUCE } from './wholeProduce';

function createOnionCuts(colors: ColorRange): Cuts {
  const pattern = createLayerPattern({ color: colors[0], spacing: 0.5 });
  return {
    default: createChunk({
      size: 6.5,
      colors: [colors[1], colors[0]],
      thickness: 0.6,
      gloss: 0.8,
      roughness: 0.3,
    }),
    sliced: createCrescent({
      length: 30,
      width: 5.5,
      colors: [colors[1], colors[0]],
      bend: 0.42,
      thickness: 4,
      gloss: 0.5,
    }),
    wedges: createCrescent({ length: 36, width: 16, colors: [colors[1], colors[0]], pattern, gloss: 0.8 }),
  };
}

const CARROT_COLORS: ColorRange = [0xfb9a32, 0xee7418];
const POTATO_COLORS: ColorRange = [0xf9e7ac, 0xefcf7e];
const SWEET_POTATO_COLORS: ColorRange = [0xf89a34, 0xe8741c];

export const ROOT_VEGETABLES: AppearanceTable = {
  ...shareAppearance(
    ['onion', 'shallot'],
    defineAppearance('aromatic', 0xe8cf98, { ...createOnionCuts([0xd8a858, 0xf2dcac]), tintStrength: 0.5 }),
  ),
  'red-onion': defineAppearance('aromatic', 0xc39a8c, {
    ...createOnionCuts([0x8e2c66, 0xe8bcd6]),
    tintStrength: 0.5,
  }),
  'spring-onion': defineAppearance('herb', 0xa9c872, {
    default: createRing({ radius: 8.5, wallWidth: 2.7, colors: [0x4e9a2a, 0xd5eaa0] }),
  }),
  leek: defineAppearance('vegetable', 0xcfd68e, {
    tintStrength: 0.8,
    prop: WHOLE_PRODUCE.leek,
    default: createDisc({
      radius: 19,
      colors: [0xf0f0bc, 0xb2cc68],
      pattern: createLayerPattern({ color: 0x8fb04a, spacing: 0.27 }),
    }),
  }),
  garlic: defineAppearance('spice', 0xf0e2bc, {
    // A whole bulb, because loose cloves could be taken for nuts.
    prop: createEllipsoid({
      length: 38,
      colors: [0xfaf4e6, 0xeadccc],
      gloss: 0.2,
      irregularity: 0.1,
      pattern: shadeGarlicCloves,
    }),
  }),
  ginger: defineAppearance('spice', 0xe8c27c, {
    tintStrength: 1.2,
    default: createStrand({ length: 34, radius: 1.9, colors: [0xe5bf5c, 0xf6e094], bend: 0.2 }),
    sliced: GINGER_SLICE,
    prop: GINGER_ROOT,
  }),
  lemongrass: defineAppearance('spice', 0xdfdc9a, {
    prop: createStalk({ length: 170, radius: 7, color: 0xcdd28a }),
  }),
  carrot: defineAppearance('vegetable', 0xf58e24, {
    ...createProduceCuts({ colors: CARROT_COLORS, size: 16 }),
    tintStrength: 1.5,
    sliced: createDisc({
      radius: 20,
      colors: CARROT_COLORS,
      elongation: 1.15,
      pattern: createLayerPattern({ color: 0xfdb85c, spacing: 0.52 }),
    }),
    prop: WHOLE_PRODUCE.carrot,
  }),
  celeriac: defineAppearance(
    'vegetable',
    0xefe2bc,
    createProduceCuts({ colors: [0xf7edcc, 0xe8d6a2], prop: WHOLE_PRODUCE.celeriac }),
  ),
  parsnip: defineAppearance(
    'vegetable',
    0xf1dfa8,
    createProduceCuts({ colors: [0xf8e9b8, 0xebcf8a], prop: WHOLE_PRODUCE.parsnip, size: 17 }),
  ),
  swede: defineAppearance(
    'vegetable',
    0xf2bf5c,
    createProduceCuts({ colors: [0xf8cf6e, 0xedb048], prop: WHOLE_PRODUCE.swede }),
  ),
  turnip: defineAppearance('vegetable', 0xf2ead2, createProduceCuts({ colors: [0xfaf4e0, 0xecdfbe] })),
  kohlrabi: defineAppearance(
    'vegetable',
    0xe9ecc4,
    createProduceCuts({ colors: [0xf4f5d8, 0xdbe4ac], shellSize: [92, 88] }),
  ),
  mooli: defineAppearance('vegetable', 0xf4efdf, createProduceCuts({ colors: [0xfdfaf0, 0xece6d0] })),
  ...shareAppearance(
    ['beetroot', 'cooked-beetroot'],
    defineAppearance('vegetable', 0xa8184c, {
      ...createProduceCuts({ colors: [0x9e1c48, 0x6c1034], prop: WHOLE_PRODUCE.beetroot, gloss: 0.8 }),
      tintStrength: 4,
    }),
  ),
  potato: defineAppearance('vegetable', 0xf6e4ac, {
    ...createProduceCuts({ colors: POTATO_COLORS, size: 23, prop: WHOLE_PRODUCE.potato, gloss: 0.35 }),
    balls: createEllipsoid({ length: 33, height: 20, colors: POTATO_COLORS }),
    shell: { length: 135, width: 92, skinColor: 0xa9733a, fleshColors: POTATO_COLORS },
  }),
  'new-potatoes': defineAppearance('vegetable', 0xf3dfa0, {
    default: createEllipsoid({
      length: 33,
      width: 25,
      height: 20,
      colors: [0xf3d382, 0xe0b05a],
      irregularity: 0.1,
      pattern: shadeFreckles,
    }),
    halved: createDisc({
      radius: 24,
      elongation: 1.3,
      thickness: 16,
      colors: POTATO_COLORS,
      skinColor: 0xcf9f54,
      gloss: 0.4,
    }),
    sliced: createDisc({
      radius: 24,
      elongation: 1.2,
      colors: POTATO_COLORS,
      skinColor: 0xcf9f54,
      gloss: 0.4,
    }),
  }),
  'sweet-potato': defineAppearance('vegetable', 0xf2902e, {
    ...createProduceCuts({ colors: SWEET_POTATO_COLORS, size: 22, prop: WHOLE_PRODUCE.sweetPotato }),
    tintStrength: 1.4,
    shell: { length: 165, width: 80, skinColor: 0x92462c, fleshColors: SWEET_POTATO_COLORS },
  }),
  radishes: defineAppearance('vegetable', 0xf0cdd0, {
    default: createDisc({ radius: 21, thickness: 4, colors: [0xfffaf5, 0xf5dde2], skinColor: 0xcf1f4e }),
    prop: createEllipsoid({ length: 25, width: 22, colors: [0xdc2a54, 0xc01c48], taper: 0.15 }),
  }),
  'water-chestnuts': defineAppearance('vegetable', 0xf5eed8, {
    default: createDisc({ radius: 17, colors: [0xfcf7e6, 0xefe4c6] }),
  }),
};
