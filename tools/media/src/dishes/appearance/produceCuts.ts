import type { Color, ColorRange } from '../engine/color';
import { createChunk } from '../painters/chunk';
import type { Painter } from '../painters/painter';
import { createCrescent, createDisc } from '../painters/slices';
import { createShreds } from '../painters/strands';
import type { Cuts, Shell } from './appearance';

interface ProduceOptions {
  colors: ColorRange;
  /** Set if the skin stays on. */
  skinColor?: Color;
  /** Half the side length of a chunk. */
  size?: number;
  gloss?: number;
  prop?: Painter;
  /** Half the length and half the width of the produce when it is stuffed. */
  shellSize?: readonly [number, number];
}

/** The cuts that a knife or a grater makes of any firm vegetable or fruit. */
export function createProduceCuts({
  colors,
  skinColor,
  size = 20,
  gloss = 0.55,
  prop,
  shellSize,
}: ProduceOptions): Cuts & { shell?: Shell } {
  const strandColors: ColorRange = [colors[1], colors[0]];
  return {
    default: createChunk({ size, colors, skinColor, gloss, roundness: 0.35 }),
    diced: createChunk({ size: size * 0.68, colors, skinColor, gloss, roughness: 0.4 }),
    sliced: createDisc({ radius: size * 1.6, colors, skinColor, gloss, elongation: 1.12 }),
    grated: createShreds({ length: 44, radius: 2.5, colors: strandColors }),
    prop,
    ribbons: createChunk({
      size: 14,
      elongation: 4,
      thickness: 0.3,
      roughness: 0.3,
      roundness: 0.5,
      colors,
      skinColor,
      grainDepth: 0.3,
    }),
    wedges: createCrescent({ length: 58, width: 19, colors, skinColor, gloss, bend: 0.24 }),
    batons: createChunk({
      size: 9.5,
      elongation: 5,
      colors,
      skinColor,
      gloss,
      roundness: 0.5,
      thickness: 1.4,
      roughness: 0.4,
    }),
    shell: shellSize && {
      length: shellSize[0],
      width: shellSize[1],
      fleshColors: colors,
      skinColor: skinColor ?? colors[1],
    },
  };
}
