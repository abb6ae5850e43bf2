import { deepenColor, type ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid, createFleck } from '../painters/ellipsoid';
import { createLeaf, createRosette, createSprig, createTrefoil, type LeafOptions } from '../painters/leaves';
import { scalePainter, type Painter } from '../painters/painter';
import { createShreds, createStalk, createStrand } from '../painters/strands';
import { PEA_PODS } from '../painters/wholeProduce';
import { defineAppearance, shareAppearance, type Appearance, type AppearanceTable } from './appearance';

function defineLeaf(leaf: LeafOptions, tintStrength = 2.5): Appearance {
  const wiltedColors: ColorRange = [deepenColor(leaf.colors[0], 0.12), deepenColor(leaf.colors[1], 0.35)];
  const shred = createLeaf({ ...leaf, length: 38, width: 11, serration: 0, ruffle: 1.4, ribWidth: 0.3 });
  return defineAppearance('leaf', leaf.colors[1], {
    tintStrength,
    default: createLeaf(leaf),
    sliced: shred,
    grated: shred,
    cooked: createLeaf({
      ...leaf,
      length: leaf.length * 0.7,
      width: leaf.width * 0.66,
      colors: wiltedColors,
      ruffle: 1.2,
      ribWidth: (leaf.ribWidth ?? 0.8) * 0.7,
      gloss: 0.55,
    }),
  });
}

function defineCabbage(colors: ColorRange, tintStrength = 0.8): Appearance {
  return defineAppearance('vegetable', colors[0], {
    tintStrength,
    default: createShreds({ length: 70, radius: 5, colors, bend: 0.6 }),
    wedges: createLeaf({ length: 70, width: 38, colors, ruffle: 3, ribColor: colors[1], ribWidth: 8 }),
  });
}

function defineHerb({
  colors,
  leaf,
  sprig,
}: {
  colors: ColorRange;
  leaf: Painter;
  sprig: Painter;
}): Appearance {
  return defineAppearance('herb', colors[1], {
    tintStrength: 4,
    default: leaf,
    chopped: createFleck({ length: 5.2, colors }),
    prop: sprig,
  });
}

function defineTrefoilHerb(colors: ColorRange): Appearance {
  const leaf = createTrefoil(
    createLeaf({ length: 12, width: 7.5, colors, serration: 0.22, gloss: 0.25, ribWidth: 0.6 }),
  );
  return defineHerb({
    colors,
    leaf,
    sprig: createSprig({ length: 100, leaf: scalePainter(leaf, 1.2), leafCount: 5, stalkColor: 0x6fa23c }),
  });
}

function defineRosetteHerb(options: LeafOptions): Appearance {
  const leaf = createLeaf(options);
  return defineHerb({ colors: options.colors, leaf: scalePainter(leaf, 0.85), sprig: createRosette(leaf) });
}

function defineSprigHerb(options: LeafOptions, leafCount: number): Appearance {
  const sprig = createSprig({
    length: 105,
    leaf: createLeaf({ ribWidth: 0.4, ...options }),
    leafCount,
    stalkColor: 0x6a6034,
  });
  return defineHerb({
    colors: options.colors,
    leaf: scalePainter(sprig, 0.85),
    sprig: scalePainter(sprig, 1.2),
  });
}

const DILL_COLOR = 0x43842a;
const DILL_BRANCH = createSprig({
  length: 26,
  leaf: createStalk({ length: 13, radius: 0.8, color: DILL_COLOR }),
  leafCount: 4,
  stalkColor: DILL_COLOR,
});
const DILL_FROND = createSprig({ length: 52, leaf: DILL_BRANCH, leafCount: 5, stalkColor: DILL_COLOR });
const DRIED_HERB = defineAppearance('herb', 0x77803e, {
  default: createFleck({ length: 2.6, colors: [0x4f5c26, 0x7c8440] }),
});

export const GREENS: AppearanceTable = {
  ...shareAppearance(
    ['spinach', 'frozen-spinach'],
    defineLeaf({ length: 44, width: 26, colors: [0x2c6c20, 0x5c9e36] }, 3.2),
  ),
  kale: defineLeaf({
    length: 42,
    width: 26,
    colors: [0x28592a, 0x548c3c],
    serration: 0.2,
    ruffle: 4.5,
    gloss: 0.25,
  }),
  'cavolo-nero': defineLeaf({ length: 48, width: 20, colors: [0x1f4626, 0x467638], ruffle: 4, gloss: 0.3 }),
  'spring-greens': defineLeaf({ length: 48, width: 24, colors: [0x37762a, 0x6ca83e], ruffle: 1.5 }),
  chard: defineLeaf({
    length: 48,
    width: 27,
    colors: [0x27601f, 0x528e32],
    ruffle: 2.5,
    ribColor: 0xcc3444,
    ribWidth: 3,
  }),
  watercress: defineLeaf({ length: 22, width: 17, colors: [0x2f7424, 0x62a43a] }, 3),
  rocket: defineLeaf({ length: 48, width: 12, colors: [0x357626, 0x68a63a], serration: 0.5 }),
  'pak-choi': defineLeaf(
    { length: 66, width: 34, colors: [0x2c7226, 0x5ea23c], ribColor: 0xecf4d2, ribWidth: 12 },
    1,
  ),
  ...shareAppearance(
    ['little-gem', 'romaine-lettuce'],
    defineLeaf(
      { length: 60, width: 30, colors: [0x6fae38, 0xb2d466], ruffle: 3, ribColor: 0xeef5cc, ribWidth: 5 },
      1,
    ),
  ),
  'round-lettuce': defineLeaf(
    { length: 54, width: 40, colors: [0x82bc44, 0xc0dc74], ruffle: 3, ribColor: 0xe6f2bc, ribWidth: 3 },
    1,
  ),
  'chinese-leaf': defineLeaf(
    { length: 50, width: 28, colors: [0xb4d070, 0xdde8a4], ruffle: 3, ribColor: 0xf9f9e6, ribWidth: 10 },
    0.6,
  ),
  chicory: defineLeaf(
    { length: 62, width: 21, colors: [0xe2e28a, 0xf1efb8], ribColor: 0xfdfcee, ribWidth: 13 },
    0.6,
  ),
  'white-cabbage': defineCabbage([0xd9e0a2, 0xf6f5d8]),
  'red-cabbage': defineCabbage([0x6a1c5e, 0xc788c4], 3),
  'savoy-cabbage': defineCabbage([0x6ca23a, 0xd0e08c]),
  'sweetheart-cabbage': defineCabbage([0x9cc45a, 0xe4eeb2]),
  basil: defineRosetteHerb({ length: 29, width: 17, colors: [0x2c7420, 0x5ea834], gloss: 0.6 }),
  mint: defineRosetteHerb({
    length: 24,
    width: 14,
    colors: [0x3c8a2c, 0x74b846],
    serration: 0.07,
    gloss: 0.2,
  }),
  sage: defineRosetteHerb({ length: 32, width: 12, colors: [0x5f7c4c, 0x8ca474], gloss: 0.1 }),
  parsley: defineTrefoilHerb([0x286a1e, 0x559a30]),
  coriander: defineTrefoilHerb([0x348024, 0x68ae3e]),
  dill: defineHerb({ colors: [0x38762a, 0x66a040], leaf: DILL_FROND, sprig: scalePainter(DILL_FROND, 1.7) }),
  chives: defineAppearance('herb', 0x5c9c36, {
    tintStrength: 3,
    default: createStrand({ length: 11, radius: 2, colors: [0x2f7a22, 0x66aa38], bend: 0 }),
  }),
  thyme: defineSprigHerb({ length: 6, width: 3, colors: [0x41622c, 0x7a9850] }, 20),
  rosemary: defineSprigHerb({ length: 15, width: 2.4, colors: [0x35582e, 0x66864e] }, 22),
  tarragon: defineSprigHerb({ length: 20, width: 3.8, colors: [0x447e2c, 0x78aa48] }, 9),
  ...shareAppearance(['dried-oregano', 'dried-thyme', 'dried-mint', 'mixed-herbs', 'zaatar'], DRIED_HERB),
  'bay-leaf': defineAppearance('invisible', 0x7c8a4a, {
    prop: createLeaf({ length: 42, width: 16, colors: [0x5f7438, 0x8a9a54], gloss: 0.3 }),
  }),
  nori: defineAppearance('herb', 0x2c3a24, {
    default: createChunk({
      size: 4,
      elongation: 4.5,
      thickness: 0.5,
      colors: [0x1c2a1c, 0x35462a],
      roughness: 0.3,
    }),
  }),
  peas: defineAppearance('pulse', 0x8cbc42, {
    tintStrength: 1.7,
    prop: PEA_PODS,
    default: createEllipsoid({ length: 8.5, colors: [0x62a428, 0x93c444], gloss: 0.6, irregularity: 0.03 }),
  }),
  edamame: defineAppearance('pulse', 0xa2c45a, {
    default: createEllipsoid({ length: 13, width: 9, bend: 0.1, colors: [0x7cb63a, 0xa4cc54], gloss: 0.6 }),
  }),
  'broad-beans': defineAppearance('pulse', 0x9cc060, {
    default: createEllipsoid({
      length: 16,
      width: 11.5,
      height: 7,
      bend: 0.14,
      colors: [0x80b648, 0xaace72],
      gloss: 0.5,
    }),
  }),
};
