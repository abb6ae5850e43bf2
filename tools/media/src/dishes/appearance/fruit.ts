import { smoothstep } from '../../shared/math';
import { mixColors, type Color, type ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid, type EllipsoidOptions } from '../painters/ellipsoid';
import type { Painter } from '../painters/painter';
import {
  shadeBlueberryCrown,
  shadeDrupelets,
  shadeFreckles,
  shadeStalkHollow,
  shadeStrawberryCore,
  shadeStrawberrySeeds,
  shadeWrinkles,
} from '../painters/skinPatterns';
import { shadeBanana, shadeFig, shadeKiwi } from '../painters/slicePatterns';
import { createCrescent, createDisc } from '../painters/slices';
import { defineAppearance, shareAppearance, type Appearance, type AppearanceTable } from './appearance';
import { createProduceCuts } from './produceCuts';
import { WHOLE_PRODUCE } from './wholeProduce';

interface OrchardFruitOptions {
  colors: ColorRange;
  /** Unset for peeled and tinned fruit, which has no whole form to show. */
  skinColors?: ColorRange;
  /** Radius of the whole fruit. */
  radius: number;
  taper?: number;
  blendedColor?: Color;
}

function defineOrchardFruit({
  colors,
  skinColors,
  radius,
  taper = 0,
  blendedColor = colors[1],
}: OrchardFruitOptions): Appearance {
  const skinColor = skinColors?.[0];
  const slice = createCrescent({
    length: radius * (0.95 + taper * 0.4),
    width: 8 + radius * 0.15,
    colors,
    skinColor,
    gloss: 0.7,
  });
  return defineAppearance('fruit', blendedColor, {
    ...createProduceCuts({ colors, skinColor, size: 18, gloss: 0.7, shellSize: [92 * (1 + taper), 86] }),
    default: slice,
    sliced: slice,
    wedges: slice,
    halved: createDisc({
      radius: radius * 0.9,
      elongation: 1.05 + taper,
      thickness: 18,
      colors,
      skinColor,
      gloss: 0.8,
      pattern: (fragment, distance) => {
        const hollow = smoothstep(0.42, 0.15, distance);
        fragment.applyBrowning(hollow * 0.3);
        fragment.height -= hollow * 6;
      },
    }),
    prop:
      skinColors &&
      createEllipsoid({
        length: radius * (1.05 + taper),
        width: radius,
        taper,
        colors: skinColors,
        gloss: 0.5,
        irregularity: 0.03,
        pattern: taper ? shadeFreckles : shadeStalkHollow,
      }),
  });
}

function defineBerry(blendedColor: Color, options: EllipsoidOptions, tintStrength = 2): Appearance {
  const berry = createEllipsoid({ gloss: 0.8, irregularity: 0.03, ...options });
  return defineAppearance('fruit', blendedColor, { tintStrength, default: berry, prop: berry });
}

function defineSoftFruit(colors: ColorRange, prop: Painter, tintStrength = 1.2): Appearance {
  const cuts = createProduceCuts({ colors, size: 20, gloss: 0.85, shellSize: [160, 88] });
  return defineAppearance('fruit', colors[0], {
    ...cuts,
    tintStrength,
    sliced: cuts.wedges,
    prop,
  });
}

function defineDriedFruit(colors: ColorRange, length: number): Appearance {
  const whole = createEllipsoid({
    length,
    width: length * 0.82,
    height: length * 0.45,
    colors,
    gloss: 0.35,
    irregularity: 0.35,
    pattern: shadeWrinkles,
  });
  const piece =
    length > 12
      ? createChunk({
          size: 10,
          elongation: 1.3,
          thickness: 0.7,
          colors: [mixColors(colors[0], 0xc8843c, 0.3), colors[0]],
          roundness: 0.8,
          roughness: 1.6,
        })
      : whole;
  return defineAppearance('driedFruit', colors[0], { default: piece });
}
const BANANA_SLICE = createDisc({
  radius: 30,
  thickness: 8,
  colors: [0xfbeebb, 0xf3df9c],
  skinColor: 0xe6cb80,
  gloss: 0.5,
  pattern: shadeBanana,
});
const KIWI_SLICE = createDisc({ radius: 35, colors: [0xa9cc44, 0x74ac2a], gloss: 0.9, pattern: shadeKiwi });
const FIG_HALF = createDisc({
  radius: 30,
  elongation: 1.2,
  thickness: 14,
  colors: [0xf0d8b0, 0xf2e4bc],
  skinColor: 0x54284a,
  pattern: shadeFig,
});

export const FRUIT: AppearanceTable = {
  apple: defineOrchardFruit({ colors: [0xfbf1c8, 0xf1dc9c], skinColors: [0xcc2e26, 0xe2702e], radius: 52 }),
  'cooking-apple': defineOrchardFruit({
    colors: [0xf8efc4, 0xebd896],
    skinColors: [0x8fba3c, 0xb9cc52],
    radius: 54,
  }),
  pear: defineOrchardFruit({
    colors: [0xfbf3d2, 0xeedfa6],
    skinColors: [0xa9b544, 0xcdbb52],
    radius: 46,
    taper: 0.38,
  }),
  'tinned-pears': defineOrchardFruit({ colors: [0xfaf0cc, 0xefdca0], radius: 46, taper: 0.38 }),
  ...shareAppearance(
    ['peach', 'nectarine'],
    defineOrchardFruit({ colors: [0xf9a43c, 0xfcc254], skinColors: [0xd9482c, 0xf5a040], radius: 48 }),
  ),
  'tinned-peaches': defineOrchardFruit({ colors: [0xf9a82c, 0xfcbc40], radius: 48 }),
  plum: defineOrchardFruit({
    colors: [0xf2b04a, 0xd85a3c],
    skinColors: [0x6c1c3e, 0x8e2c4c],
    radius: 36,
    blendedColor: 0xbc3c54,
  }),
  apricot: defineOrchardFruit({ colors: [0xfbb040, 0xf89e2c], skinColors: [0xf28c28, 0xf8ac3c], radius: 34 }),
  'tinned-apricots': defineOrchardFruit({ colors: [0xfbb040, 0xf89e2c], radius: 34 }),
  persimmon: defineOrchardFruit({
    colors: [0xfba63a, 0xf58a20],
    skinColors: [0xee7014, 0xf58c22],
    radius: 44,
  }),
  banana: defineAppearance('fruit', 0xf0dc9e, {
    default: BANANA_SLICE,
    prop: createEllipsoid({
      length: 118,
      width: 27,
      bend: 0.3,
      colors: [0xf8d848, 0xeec430],
      gloss: 0.25,
      irregularity: 0.02,
      pattern: fragment => {
        fragment.mixColor(0x5c4a20, smoothstep(106, 114, Math.abs(fragment.x)));
      },
    }),
  }),
  strawberries: defineAppearance('fruit', 0xe64450, {
    tintStrength: 1.3,
    default: createEllipsoid({
      length: 31,
      width: 24,
      height: 12,
      taper: 0.3,
      colors: [0xf2574a, 0xee4a40],
      gloss: 0.9,
      pattern: shadeStrawberryCore,
    }),
    prop: createEllipsoid({
      length: 32,
      width: 25,
      taper: 0.3,
      colors: [0xdc1c22, 0xe8362a],
      gloss: 0.8,
      pattern: shadeStrawberrySeeds,
    }),
  }),
  raspberries: defineBerry(0xd42a5a, {
    length: 20,
    width: 18,
    colors: [0xd41c44, 0xe63c5a],
    gloss: 0.6,
    irregularity: 0.1,
    pattern: shadeDrupelets,
  }),
  blackberries: defineBerry(0x6c2058, {
    length: 22,
    width: 17,
    colors: [0x261630, 0x46203f],
    irregularity: 0.1,
    pattern: shadeDrupelets,
  }),
  blueberries: defineBerry(0x6c3076, {
    length: 13.5,
    colors: [0x28305a, 0x566a9c],
    gloss: 0.3,
    pattern: shadeBlueberryCrown,
  }),
  gooseberries: defineBerry(0xc8cc74, { length: 17, width: 15, colors: [0xb4cc62, 0xd0d880] }, 1),
  cranberries: defineBerry(0xbc1c38, { length: 12, width: 10.5, colors: [0xc4142c, 0x961028] }),
  cherries: defineBerry(0x9c1c40, { length: 17, colors: [0x9c1028, 0x640c20] }),
  grapes: defineBerry(0x9c5078, { length: 19, width: 15, colors: [0x7c2c54, 0xa84c64], gloss: 0.55 }, 1),
  'tinned-lychees': defineBerry(0xf5ecdc, { length: 20, width: 18, colors: [0xfbf4e8, 0xf0e0d0] }, 0.7),
  fig: defineAppearance('fruit', 0xb46a5c, { default: FIG_HALF, prop: FIG_HALF }),
  kiwi: defineAppearance('fruit', 0x9cc244, { default: KIWI_SLICE, prop: KIWI_SLICE }),
  mango: defineSoftFruit([0xfdbc2c, 0xf9a01a], WHOLE_PRODUCE.mango, 1.6),
  papaya: defineSoftFruit([0xfa8c44, 0xf26c2c], WHOLE_PRODUCE.papaya),
  pineapple: defineSoftFruit([0xfbdf62, 0xf4c638], WHOLE_PRODUCE.pineapple),
  'cantaloupe-melon': defineSoftFruit([0xfcb468, 0xf79a48], WHOLE_PRODUCE.cantaloupe),
  'honeydew-melon': defineSoftFruit([0xdcebaa, 0xbfdc86], WHOLE_PRODUCE.honeydew),
  watermelon: defineSoftFruit([0xf75c60, 0xe83c48], WHOLE_PRODUCE.watermelon),
  'passion-fruit': defineAppearance('seed', 0xf7b828, {
    default: createEllipsoid({
      length: 8,
      width: 7,
      height: 3,
      colors: [0xfbc02c, 0xf5a41c],
      gloss: 1,
      irregularity: 0.3,
      pattern: (fragment, distance) => {
        fragment.mixColor(0x3a2a14, smoothstep(0.42, 0.28, distance) * Math.round(fragment.variation));
      },
    }),
  }),
  rhubarb: defineAppearance('fruit', 0xe27480, {
    tintStrength: 1.3,
    default: createChunk({
      size: 12,
      elongation: 2.4,
      colors: [0xee8288, 0xcf3654],
      gloss: 0.85,
      grainDepth: 0.6,
      roughness: 0.3,
    }),
  }),
  raisins: defineDriedFruit([0x74402a, 0x4c2622], 10),
  sultanas: defineDriedFruit([0x9c5c28, 0x6c3a20], 9),
  'dried-cranberries': defineDriedFruit([0xa01830, 0x701024], 10),
  dates: defineDriedFruit([0x7c4420, 0x4e2412], 30),
  'dried-apricots': defineDriedFruit([0xf29a28, 0xdf7a16], 24),
  prunes: defineDriedFruit([0x50291f, 0x2a1618], 24),
  'dried-figs': defineDriedFruit([0xa8743c, 0x7a4a26], 26),
};
