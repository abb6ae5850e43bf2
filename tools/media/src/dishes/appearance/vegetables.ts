import { getDomeHeight } from '../engine/math';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import { scalePainter } from '../painters/painter';
import { getCellDistance, shadeWrinkles } from '../painters/skinPatterns';
import { createLayerPattern, shadeBanana, shadeSoftSeeds } from '../painters/slicePatterns';
import { createCrescent, createDisc } from '../painters/slices';
import { createAsparagusSpear, createShreds } from '../painters/strands';
import { createFloret, createMushroomSlice } from '../painters/vegetables';
import { defineAppearance, shareAppearance, type AppearanceTable } from './appearance';
import { WHOLE_PRODUCE } from './wholeProduce';
const FENNEL_LAYERS = createLayerPattern({ color: 0xc2cc84, spacing: 0.5 });

export const VEGETABLES: AppearanceTable = {
  celery: defineAppearance('aromatic', 0xcbd490, {
    tintStrength: 0.5,
    default: createChunk({
      size: 8.5,
      elongation: 1.4,
      roundness: 0.5,
      colors: [0xd9e6a4, 0xa2c45e],
      roughness: 0.3,
    }),
    prop: WHOLE_PRODUCE.celery,
    batons: createChunk({ size: 10, elongation: 5, colors: [0xcfe29a, 0xa2c45e], grainDepth: 0.8 }),
  }),
  fennel: defineAppearance('vegetable', 0xe4e6b8, {
    default: createCrescent({ length: 36, width: 7, colors: [0xf9f9e4, 0xd3dfa0], bend: 0.5, thickness: 5 }),
    prop: WHOLE_PRODUCE.fennel,
    wedges: createCrescent({ length: 52, width: 22, colors: [0xf6f2d2, 0xdfe4ac], pattern: FENNEL_LAYERS }),
  }),
  'artichoke-hearts': defineAppearance('vegetable', 0xcfc888, {
    default: createCrescent({
      length: 33,
      width: 17,
      colors: [0xeae0a8, 0xb9b46a],
      bend: 0.15,
      pattern: createLayerPattern({ color: 0x8f8c48, spacing: 0.4 }),
    }),
  }),
  asparagus: defineAppearance('vegetable', 0x9cb850, {
    default: createAsparagusSpear(80),
    portion: createAsparagusSpear(235),
  }),
  'green-beans': defineAppearance('vegetable', 0x7ca83e, {
    default: createEllipsoid({
      length: 48,
      width: 6.6,
      bluntness: 1,
      bend: 0.12,
      colors: [0x4f8f28, 0x78b23e],
      gloss: 0.55,
    }),
  }),
  'runner-beans': defineAppearance('vegetable', 0x7ca83e, {
    default: createChunk({
      size: 10,
      elongation: 3.2,
      thickness: 0.7,
      colors: [0x78b040, 0x4a8a28],
      roundness: 0.5,
    }),
  }),
  ...shareAppearance(
    ['mangetout', 'sugar-snap-peas'],
    defineAppearance('vegetable', 0x84b444, {
      default: createEllipsoid({
        length: 46,
        width: 12,
        height: 7,
        bend: 0.14,
        colors: [0x7cb83c, 0x559a2a],
        gloss: 0.7,
        pattern: (fragment, distance) => {
          fragment.height += Math.sin(fragment.x * 0.45) * (1 - distance) * 1.6;
        },
      }),
    }),
  ),
  broccoli: defineAppearance('vegetable', 0x7ea640, {
    tintStrength: 1.3,
    default: createFloret({ colors: [0x35741f, 0x5c9a2e], stalkColor: 0x9fc655, budContrast: 0.4 }),
  }),
  'long-stem-broccoli': defineAppearance('vegetable', 0x7ea640, {
    default: scalePainter(
      createFloret({
        colors: [0x2f6c20, 0x548e2c],
        stalkColor: 0x7fb442,
        stalkLength: 130,
        budContrast: 0.4,
      }),
      0.85,
    ),
  }),
  cauliflower: defineAppearance('vegetable', 0xf3ead0, {
    default: createFloret({ colors: [0xfbf4dc, 0xf0e2b8], stalkColor: 0xe6e2b8, budContrast: 0.05 }),
    grated: createEllipsoid({ length: 6, colors: [0xfbf4dc, 0xf0e2b8], irregularity: 0.4 }),
  }),
  'brussels-sprouts': defineAppearance('vegetable', 0x9cb450, {
    default: createDisc({
      radius: 23,
      thickness: 15,
      elongation: 1.15,
      colors: [0xf0eaa4, 0x8db442],
      skinColor: 0x4a8226,
      pattern: createLayerPattern({ color: 0x7fa23a, spacing: 0.24 }),
    }),
    grated: createShreds({ length: 42, radius: 3.4, colors: [0x6fa234, 0xdfe69a], bend: 0.8 }),
  }),
  mushrooms: defineAppearance('vegetable', 0xb0916c, {
    tintStrength: 1.4,
    default: createMushroomSlice({ capColor: 0xa06c3a }),
  }),
  ...shareAppearance(
    ['chestnut-mushrooms', 'shiitake-mushrooms'],
    defineAppearance('vegetable', 0xa07e58, {
      tintStrength: 1.5,
      default: createMushroomSlice({ capColor: 0x6c3e1c }),
    }),
  ),
  'portobello-mushroom': defineAppearance('vegetable', 0x8a6a4a, {
    default: scalePainter(createMushroomSlice({ capColor: 0x54301a }), 1.4),
    shell: { length: 104, width: 100, skinColor: 0x5c3820, fleshColors: [0x8a623c, 0x54341e] },
  }),
  'oyster-mushrooms': defineAppearance('vegetable', 0xc4aa84, {
    default: createEllipsoid({
      length: 34,
      width: 16,
      height: 7,
      taper: 0.6,
      colors: [0xe4cfa8, 0xb8925e],
      irregularity: 0.2,
      pattern: shadeWrinkles,
    }),
  }),
  okra: defineAppearance('vegetable', 0x8aa848, {
    default: createDisc({
      radius: 14,
      thickness: 11,
      colors: [0xf0ecc0, 0x9cc056],
      skinColor: 0x4a8428,
      pattern: shadeSoftSeeds,
    }),
  }),
  'corn-on-the-cob': defineAppearance('vegetable', 0xf7d24c, {
    default: createEllipsoid({
      length: 72,
      width: 34,
      height: 26,
      colors: [0xfbd640, 0xf3bc26],
      gloss: 0.7,
      pattern: fragment => {
        fragment.height += getDomeHeight(getCellDistance(fragment, 10) * 1.7) * 2.4;
      },
    }),
  }),
  sweetcorn: defineAppearance('pulse', 0xf7d455, {
    tintStrength: 1.2,
    default: createEllipsoid({
      length: 8.5,
      width: 7,
      height: 5.5,
      taper: 0.25,
      colors: [0xfdd83e, 0xf5bc22],
      gloss: 0.7,
    }),
  }),
  beansprouts: defineAppearance('vegetable', 0xf0ead0, {
    default: createShreds({ length: 70, radius: 3.2, colors: [0xebe0b4, 0xfefbec], bend: 0.4 }),
  }),
  plantain: defineAppearance('vegetable', 0xefc860, {
    default: createDisc({
      radius: 25,
      elongation: 1.5,
      thickness: 10,
      colors: [0xf8d262, 0xe6a63a],
      pattern: shadeBanana,
    }),
  }),
  capers: defineAppearance('seed', 0x74803a, {
    default: createEllipsoid({ length: 6.5, width: 5.5, colors: [0x5c6c2c, 0x808a3e], gloss: 0.7 }),
  }),
  jackfruit: defineAppearance('protein', 0xdfc498, {
    default: createChunk({
      size: 10,
      elongation: 3,
      colors: [0xe8cfa0, 0xcfa870],
      roundness: 0.7,
      roughness: 1.5,
      grainDepth: 1.3,
    }),
  }),
};
