import type { Color, ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import { createEllipsoid, createFleck, type EllipsoidOptions } from '../painters/ellipsoid';
import { createRosette } from '../painters/leaves';
import {
  shadeBrownEdge,
  shadeCrease,
  shadeKernelLobes,
  shadeLengthwiseGrain,
} from '../painters/skinPatterns';
import { defineAppearance, shareAppearance, type Appearance, type AppearanceTable } from './appearance';

const PALE_KERNEL: ColorRange = [0xf3dfb2, 0xe0bc80];

function defineNut(options: EllipsoidOptions, kernelColors = PALE_KERNEL): Appearance {
  const whole = createEllipsoid({ gloss: 0.2, ...options });
  const chopped = createChunk({
    size: 6.5,
    colors: kernelColors,
    skinColor: options.colors[1],
    gloss: 0.2,
    roughness: 1.4,
  });
  return defineAppearance('nut', kernelColors[0], { default: whole, chopped, prop: whole });
}

function defineSeed(options: EllipsoidOptions, blendedColor = options.colors[0]): Appearance {
  const seed = createEllipsoid({ height: options.length * 0.32, ...options });
  return defineAppearance('seed', blendedColor, { default: seed, prop: seed });
}

/** A powder has no pieces. As a topping it is dusted on, and as a prop it fills a small bowl. */
function definePowder(color: Color, tintStrength: number): Appearance {
  return defineAppearance('spice', color, { tintStrength });
}

const CHOCOLATE: ColorRange = [0x4a2818, 0x2e180f];

export const NUTS_AND_SPICES: AppearanceTable = {
  almonds: defineNut({
    length: 17,
    width: 10,
    height: 7,
    taper: 0.3,
    colors: [0xb8733a, 0x93502a],
    pattern: shadeLengthwiseGrain,
  }),
  'flaked-almonds': defineNut({
    length: 15,
    width: 9,
    height: 2,
    taper: 0.3,
    colors: [0xf9ebc8, 0xedd09a],
    pattern: shadeBrownEdge,
  }),
  walnuts: defineNut(
    {
      length: 20,
      width: 15,
      height: 9,
      irregularity: 0.25,
      colors: [0xcf9c5a, 0xa56a35],
      pattern: shadeKernelLobes,
    },
    [0xdcb67c, 0xb47c42],
  ),
  pecans: defineNut(
    { length: 22, width: 12, height: 8, colors: [0xa45c2c, 0x7c3e1e], pattern: shadeKernelLobes },
    [0xc8945a, 0x94562a],
  ),
  cashews: defineNut({ length: 18, width: 7.5, bend: 0.55, colors: [0xf2dcaa, 0xe2bc7c] }),
  hazelnuts: defineNut({ length: 11, colors: [0xd9a868, 0x9c5c2c], pattern: shadeLengthwiseGrain }),
  pistachios: defineNut({ length: 12, width: 7, colors: [0xa2b850, 0x86764a] }, [0xb4c662, 0x84a43c]),
  'pine-nuts': defineNut({ length: 9, width: 4, taper: 0.25, colors: [0xf5e0ac, 0xdcb068] }),
  peanuts: defineNut({ length: 11, width: 7.5, colors: [0xe9c484, 0xd2a05a], pattern: shadeCrease }),
  chestnuts: defineNut(
    { length: 18, width: 16, colors: [0xa87446, 0x7c4e2c], pattern: shadeLengthwiseGrain },
    [0xb98e60, 0x94683e],
  ),
  'ground-almonds': defineAppearance('flour', 0xf0dcac),
  'ground-linseed': defineAppearance('flour', 0xb48e58, {
    default: createFleck({ length: 2.4, colors: [0xb08448, 0x7c5228] }),
  }),
  'pumpkin-seeds': defineSeed(
    { length: 10, width: 5.4, taper: 0.3, colors: [0x55652a, 0x8b8e40], gloss: 0.55 },
    0x9ca05c,
  ),
  'sunflower-seeds': defineSeed({ length: 8, width: 3.8, taper: 0.35, colors: [0xdfcba0, 0xbfa270] }),
  'sesame-seeds': defineSeed({ length: 3.5, width: 1.9, taper: 0.3, colors: [0xfbeecb, 0xe0be80] }),
  'hemp-seeds': defineSeed({ length: 3, width: 2.3, colors: [0xefe6c0, 0xa8a868] }),
  'chia-seeds': defineSeed({ length: 2.2, width: 1.5, colors: [0x2c2622, 0x6a6056] }, 0xb0a698),
  'poppy-seeds': defineSeed({ length: 1.6, colors: [0x2a2c38, 0x50546a] }, 0xa8a4a0),
  'nigella-seeds': defineSeed({ length: 2.6, width: 1.6, colors: [0x161414, 0x2c2828] }, 0xa8a4a0),
  'mustard-seeds': defineSeed({ length: 2, colors: [0x3a2218, 0x64381e] }, 0xc8a860),
  ...shareAppearance(
    ['cumin-seeds', 'caraway-seeds'],
    defineSeed({ length: 4.6, width: 1.4, colors: [0x8a6234, 0x5e3e20] }),
  ),
  'fennel-seeds': defineSeed({ length: 5, width: 1.8, colors: [0xa8a45c, 0x86803e] }),
  'desiccated-coconut': defineSeed({
    length: 5,
    width: 1.7,
    colors: [0xfffdf6, 0xf5ecd8],
    irregularity: 0.4,
    gloss: 0.1,
  }),
  ...shareAppearance(
    ['dark-chocolate', 'vegan-dark-chocolate'],
    defineAppearance('nut', 0x54301c, {
      tintStrength: 4,
      default: createChunk({ size: 8, colors: CHOCOLATE, gloss: 0.45 }),
      grated: createFleck({ length: 4.5, colors: CHOCOLATE }),
      prop: createChunk({ size: 22, colors: CHOCOLATE, thickness: 0.6, roughness: 0.15, roundness: 0.1 }),
    }),
  ),
  cocoa: definePowder(0x643822, 26),
  'black-pepper': defineAppearance('spice', 0x60402a, {
    default: createFleck({ length: 1.7, colors: [0x2a1d16, 0x60402a] }),
  }),
  'chilli-flakes': defineAppearance('seed', 0xc0401a, {
    tintStrength: 8,
    default: createFleck({ length: 3, colors: [0xa8200e, 0xdb5a1c] }),
  }),
  turmeric: definePowder(0xf6b812, 70),
  saffron: defineAppearance('sauce', 0xf8b818, { tintStrength: 900 }),
  'curry-powder': definePowder(0xdc9c1c, 35),
  ...shareAppearance(['paprika', 'smoked-paprika', 'chilli-powder'], definePowder(0xc8461a, 26)),
  ...shareAppearance(['ground-cumin', 'ground-coriander'], definePowder(0xb0803a, 8)),
  ...shareAppearance(['garam-masala', 'ras-el-hanout', 'five-spice'], definePowder(0xb0682a, 14)),
  ...shareAppearance(
    ['cinnamon', 'nutmeg', 'allspice', 'ground-cloves', 'mixed-spice'],
    definePowder(0xa2602c, 9),
  ),
  'ground-ginger': definePowder(0xd6a858, 8),
  sumac: definePowder(0x8c2630, 5),
  cardamom: definePowder(0xa8845a, 3),
  'cinnamon-stick': defineAppearance('spice', 0xb87840, {
    tintStrength: 3,
    prop: createChunk({
      size: 10,
      elongation: 7,
      thickness: 1.5,
      roundness: 0.6,
      colors: [0xa8622e, 0x7c421e],
      gloss: 0.1,
      roughness: 0.2,
      grainDepth: 1.2,
    }),
  }),
  'star-anise': defineAppearance('spice', 0xa87040, {
    prop: createRosette(
      createEllipsoid({
        length: 13,
        width: 6,
        taper: 0.5,
        colors: [0x7c4020, 0x542a16],
        pattern: shadeCrease,
      }),
    ),
  }),
};
