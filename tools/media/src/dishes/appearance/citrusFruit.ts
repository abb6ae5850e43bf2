import type { Color, ColorRange } from '../engine/color';
import { createEllipsoid } from '../painters/ellipsoid';
import { shadePeelPores } from '../painters/skinPatterns';
import { shadeCitrus } from '../painters/slicePatterns';
import { createCrescent, createDisc } from '../painters/slices';
import { createStrand } from '../painters/strands';
import { defineAppearance, type AppearanceTable, type Cuts } from './appearance';

function createCitrusCuts({
  radius,
  colors,
  peelColor,
}: {
  radius: number;
  colors: ColorRange;
  peelColor: Color;
}): Cuts {
  const wheel = { radius, colors, skinColor: peelColor, gloss: 0.9, pattern: shadeCitrus };
  return {
    default: createDisc({ ...wheel, radius: radius * 1.15, isHalved: true, thickness: 12 }),
    sliced: createDisc(wheel),
    grated: createStrand({ length: 17, radius: 1.4, colors: [peelColor, colors[0]], bend: 1.2 }),
    prop: createDisc({ ...wheel, radius: radius * 1.2, thickness: 24 }),
  };
}

const LEMON = createCitrusCuts({ radius: 37, colors: [0xf8e27a, 0xf4d648], peelColor: 0xf7cb16 });
const LIME = createCitrusCuts({ radius: 32, colors: [0xcfe07e, 0xb0cf52], peelColor: 0x4f9422 });
const ORANGE = createCitrusCuts({ radius: 43, colors: [0xfcae38, 0xf8941c], peelColor: 0xf58410 });
const ORANGE_SEGMENT = createCrescent({
  length: 35,
  width: 14,
  colors: [0xfdb244, 0xf88c18],
  gloss: 0.9,
  pattern: shadePeelPores,
});

export const CITRUS_FRUIT: AppearanceTable = {
  orange: defineAppearance('fruit', 0xfaa42c, { ...ORANGE, default: ORANGE_SEGMENT }),
  clementine: defineAppearance('fruit', 0xfa9c24, {
    default: ORANGE_SEGMENT,
    prop: createEllipsoid({
      length: 40,
      colors: [0xf98c14, 0xf47a10],
      irregularity: 0.02,
      pattern: shadePeelPores,
    }),
  }),
  lemon: defineAppearance('citrus', 0xf6e486, { ...LEMON, tintStrength: 0.5 }),
  lime: defineAppearance('citrus', 0xd8e494, { ...LIME, tintStrength: 0.5 }),
  'lemon-juice': defineAppearance('liquid', 0xf7e896, { prop: LEMON.prop, tintStrength: 0.5 }),
  'lime-juice': defineAppearance('liquid', 0xdfe8a0, { prop: LIME.prop, tintStrength: 0.5 }),
  'orange-juice': defineAppearance('liquid', 0xfcb02c, { prop: ORANGE.prop, tintStrength: 0.8 }),
  'lemon-zest': defineAppearance('spice', 0xf8dc48, {
    default: LEMON.grated,
    prop: LEMON.prop,
    tintStrength: 8,
  }),
  'orange-zest': defineAppearance('spice', 0xf89c24, {
    default: ORANGE.grated,
    prop: ORANGE.prop,
    tintStrength: 8,
  }),
};
