import { createColorRange, type Color, type ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid, createFleck, type EllipsoidOptions } from '../painters/ellipsoid';
import { scalePainter } from '../painters/painter';
import {
  createFusilli,
  createGnocchi,
  createMacaroni,
  createPastaShell,
  createPenne,
} from '../painters/pasta';
import { shadeCoarseSurface, shadeCrease } from '../painters/skinPatterns';
import { createRing } from '../painters/slices';
import { createStrand } from '../painters/strands';
import {
  defineAppearance,
  shareAppearance,
  type Appearance,
  type AppearanceTable,
  type BreadShape,
} from './appearance';

function defineGrain(options: EllipsoidOptions): Appearance {
  const { length, width = length, colors } = options;
  // Thin, sharply outlined grains in a liquid are off-putting, so swollen ones are plump and flat.
  const swollen = createEllipsoid({
    length: Math.min(length, 7),
    width: Math.min(width * 1.4, length, 5.2),
    height: 2.2,
    colors,
    irregularity: 0.3,
  });
  return defineAppearance('grain', colors[0], {
    default: createEllipsoid({ gloss: 0.35, ...options }),
    swollen,
  });
}

function defineFlakes(colors: ColorRange): Appearance {
  const flake = createEllipsoid({
    length: 9,
    width: 6.2,
    height: 2.4,
    colors,
    gloss: 0.2,
    irregularity: 0.2,
    pattern: shadeCrease,
  });
  return defineAppearance('grain', colors[0], { default: flake });
}

function defineBean(colors: ColorRange, length: number, blendedColor = colors[0]): Appearance {
  return defineAppearance('pulse', blendedColor, {
    default: createEllipsoid({
      length,
      width: length * 0.52,
      bend: 0.24,
      bluntness: 0.7,
      colors,
      gloss: 0.65,
      irregularity: 0.03,
    }),
  });
}

function defineLentil(colors: ColorRange): Appearance {
  return defineAppearance('pulse', colors[0], {
    tintStrength: 1.8,
    default: createEllipsoid({ length: 6.4, height: 3.4, colors, irregularity: 0.03 }),
  });
}

function defineNoodle(color: Color, noodle: { radius: number; roundness: number }): Appearance {
  return {
    ...defineAppearance('noodle', color, {
      default: createStrand({ length: 110, colors: [color, color], bend: 1.4, ...noodle }),
    }),
    noodle,
  };
}

function defineBread(shape: BreadShape, crumbColor: Color, crustColor: Color): Appearance {
  const crouton = createChunk({
    size: 18,
    colors: [crumbColor, 0xd09a4c],
    skinColor: crustColor,
    gloss: 0.08,
    roughness: 1.5,
    thickness: shape === 'flat' ? 0.4 : 0.95,
  });
  return {
    ...defineAppearance('bread', crumbColor, { default: scalePainter(crouton, shape === 'flat' ? 1.4 : 1) }),
    bread: { shape, crustColor },
  };
}

const WHITE_RICE: ColorRange = [0xfdf9ec, 0xf1e6cc];
const PASTA: ColorRange = [0xf7dc92, 0xebc268];

const DUMPLING = createEllipsoid({
  length: 28,
  width: 20,
  colors: [0xfaecc4, 0xefd69c],
  irregularity: 0.22,
  pattern: shadeCoarseSurface,
});

export const STAPLES: AppearanceTable = {
  ...shareAppearance(['oats', 'gluten-free-oats'], defineFlakes([0xe9d4a8, 0xd6b880])),
  'millet-flakes': defineFlakes([0xf2dfa4, 0xe4c880]),
  'flaked-rice': defineFlakes(WHITE_RICE),
  ...shareAppearance(
    ['basmati-rice', 'jasmine-rice', 'long-grain-rice', 'cooked-white-rice'],
    defineGrain({ length: 10, width: 3.3, colors: WHITE_RICE }),
  ),
  ...shareAppearance(
    ['risotto-rice', 'paella-rice', 'pudding-rice', 'sushi-rice'],
    defineGrain({ length: 8, width: 4.4, colors: WHITE_RICE }),
  ),
  ...shareAppearance(
    ['brown-rice', 'cooked-brown-rice'],
    defineGrain({ length: 9, width: 3.7, colors: [0xe9d3a6, 0xd2b27c] }),
  ),
  'wild-rice': defineGrain({ length: 11, width: 3.2, colors: [0xb99a70, 0x3c2418] }),
  'puffed-rice': defineGrain({ length: 10, width: 5.5, colors: [0xf5e4bc, 0xe6c88c], gloss: 0.1 }),
  quinoa: defineGrain({ length: 4.3, colors: [0xf3e0b0, 0xd9b474] }),
  ...shareAppearance(
    ['millet', 'couscous'],
    defineGrain({ length: 4, colors: [0xf8e4a6, 0xebcb7c], irregularity: 0.15 }),
  ),
  'giant-couscous': defineGrain({ length: 6.5, colors: [0xf6e2ac, 0xe6c67e], gloss: 0.55 }),
  buckwheat: defineGrain({ length: 6, width: 5, taper: 0.4, colors: [0xc49c6c, 0x96683e] }),
  ...shareAppearance(
    ['pearl-barley', 'pearled-spelt'],
    defineGrain({ length: 8, width: 5, colors: [0xecd8ac, 0xd0ae76], pattern: shadeCrease }),
  ),
  bulgur: defineGrain({ length: 5.2, width: 3.9, colors: [0xe8cc92, 0xcfa862], irregularity: 0.3 }),
  freekeh: defineGrain({ length: 7, width: 4, colors: [0xc4b078, 0x9c8a50], irregularity: 0.2 }),
  tapioca: defineGrain({ length: 6, colors: [0xfaf5e8, 0xece2cc], gloss: 0.9 }),
  orzo: defineGrain({ length: 11, width: 4.6, height: 3, colors: PASTA, gloss: 0.5 }),
  polenta: defineAppearance('meal', 0xf4d478, {
    tintStrength: 3,
    balls: createChunk({ size: 13, elongation: 4, colors: [0xf8d868, 0xecbc48] }),
  }),
  semolina: defineAppearance('meal', 0xf5e4b0, { tintStrength: 2, balls: DUMPLING }),
  'ground-rice': defineAppearance('meal', 0xf9f3e2),
  ...shareAppearance(
    ['spaghetti', 'gluten-free-spaghetti'],
    defineNoodle(0xf3d384, { radius: 4.2, roundness: 1 }),
  ),
  'wholewheat-spaghetti': defineNoodle(0xcfa468, { radius: 4.2, roundness: 1 }),
  linguine: defineNoodle(0xf4d68a, { radius: 5.2, roundness: 0.55 }),
  tagliatelle: defineNoodle(0xf6d680, { radius: 9.5, roundness: 0.25 }),
  'egg-noodles': defineNoodle(0xf1c968, { radius: 4, roundness: 1 }),
  'rice-noodles': defineNoodle(0xf9f1dc, { radius: 7, roundness: 0.3 }),
  'rice-vermicelli': defineNoodle(0xfaf4e2, { radius: 2.9, roundness: 1 }),
  'glass-noodles': defineNoodle(0xeadfc6, { radius: 3, roundness: 1 }),
  'soba-noodles': defineNoodle(0xbfa07c, { radius: 3.8, roundness: 0.8 }),
  'udon-noodles': defineNoodle(0xf9edcf, { radius: 7, roundness: 0.9 }),
  ...shareAppearance(
    ['penne', 'gluten-free-penne'],
    defineAppearance('pasta', PASTA[0], { default: createPenne(PASTA) }),
  ),
  'wholewheat-penne': defineAppearance('pasta', 0xd6ae72, { default: createPenne([0xd9b276, 0xc09254]) }),
  fusilli: defineAppearance('pasta', PASTA[0], { default: createFusilli(PASTA) }),
  macaroni: defineAppearance('pasta', PASTA[0], { default: createMacaroni(PASTA) }),
  'pasta-shells': defineAppearance('pasta', PASTA[0], { default: createPastaShell(PASTA) }),
  'soup-pasta': defineAppearance('pasta', PASTA[0], {
    default: createRing({ radius: 9, wallWidth: 3.3, colors: PASTA }),
  }),
  gnocchi: defineAppearance('pasta', 0xf6e2ac, { default: createGnocchi([0xf9e8b6, 0xefd28c]) }),
  'lasagne-sheet': defineAppearance('pastry', PASTA[0]),
  ...shareAppearance(
    ['filo-pastry', 'puff-pastry', 'shortcrust-pastry'],
    defineAppearance('pastry', 0xf0cf8a),
  ),
  'red-lentils': defineAppearance('pulse', 0xeeaa44, {
    tintStrength: 2.2,
    default: createEllipsoid({ length: 6, height: 2.6, colors: [0xf3b654, 0xe8963a], irregularity: 0.2 }),
  }),
  ...shareAppearance(['green-lentils', 'cooked-lentils'], defineLentil([0x9c7c48, 0x6e5430])),
  'puy-lentils': defineLentil([0x74683c, 0x44422c]),
  ...shareAppearance(['yellow-split-peas', 'moong-dal', 'chana-dal'], defineLentil([0xf2cc5e, 0xe4b040])),
  chickpeas: defineAppearance('pulse', 0xe6c88e, {
    default: createEllipsoid({
      length: 13,
      width: 11.5,
      colors: [0xf0cf90, 0xdfb066],
      irregularity: 0.16,
      taper: 0.12,
    }),
  }),
  'cannellini-beans': defineBean([0xf5e9cc, 0xe8d4a8], 16),
  'butter-beans': defineBean([0xf6ebcc, 0xe9d6a8], 22),
  'haricot-beans': defineBean([0xf3e4c2, 0xe6cfa0], 12),
  'black-eyed-beans': defineBean([0xebd8b2, 0xd2b488], 13),
  'kidney-beans': defineBean([0x8a2a24, 0x5e181a], 17, 0x8e4a3c),
  'black-beans': defineBean([0x33232a, 0x1e161c], 13, 0x6a4034),
  ...shareAppearance(['borlotti-beans', 'pinto-beans'], defineBean([0xc08c68, 0x9c6246], 16)),
  'wholemeal-bread': defineBread('tin', 0xdcb880, 0x86522a),
  ...shareAppearance(
    ['white-bread', 'gluten-free-bread', 'vegan-gluten-free-bread'],
    defineBread('tin', 0xf5e2b4, 0xb8762e),
  ),
  sourdough: defineBread('oval', 0xf0d9a4, 0x86481c),
  'rye-bread': defineBread('oval', 0xa27a50, 0x54321c),
  ...shareAppearance(['white-pitta', 'tortilla-wrap'], defineBread('flat', 0xf5e4ba, 0xdfbc7c)),
  ...shareAppearance(['wholemeal-pitta', 'wholemeal-wrap'], defineBread('flat', 0xdcba86, 0xbc9058)),
  'corn-tortilla': defineBread('flat', 0xf4d888, 0xdfb45c),
  'rice-paper': defineBread('flat', 0xf3eee2, 0xe8e0cf),
  bagel: defineBread('ring', 0xf3dfb0, 0xc07c30),
  'english-muffin': defineBread('round', 0xf5e4b8, 0xd2a058),
  'wholemeal-roll': defineBread('round', 0xe2ba7c, 0xb06c2a),
  'rice-cake': defineBread('round', 0xf7eed8, 0xe6d4ac),
  oatcake: defineBread('round', 0xdcc08c, 0xc4a068),
  'rye-crispbread': defineBread('cracker', 0xc49e68, 0x9c7444),
  breadcrumbs: defineAppearance('flour', 0xe6c484, {
    default: createFleck({ length: 4.5, colors: createColorRange(0xdfae5c) }),
  }),
  ...shareAppearance(
    ['plain-flour', 'self-raising-flour', 'strong-white-flour', 'gluten-free-flour', 'rice-flour'],
    defineAppearance('flour', 0xf6e6bc, { tintStrength: 0.8, balls: DUMPLING }),
  ),
  ...shareAppearance(['wholemeal-flour', 'spelt-flour', 'oat-bran'], defineAppearance('flour', 0xd9b884)),
  ...shareAppearance(['rye-flour', 'buckwheat-flour', 'wheat-bran'], defineAppearance('flour', 0xbb9868)),
  ...shareAppearance(
    ['gram-flour', 'masa-harina'],
    defineAppearance('flour', 0xf1d27c, { tintStrength: 1.4 }),
  ),
};
