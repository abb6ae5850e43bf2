import { getLength } from '../../shared/math';
import type { ColorRange } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import { getDomeHeight } from '../engine/math';
import { drawStamp, type Stamp } from '../engine/stamp';
import { varyScale, type Painter } from './painter';

/** Adds a pattern to a shape. `distance` is 0 at the shape's centre and 1 at its outline. */
export type PatternShader = (fragment: Fragment, distance: number) => void;

export interface EllipsoidOptions {
  /** Semi-axes. `width` defaults to `length`, and `height` to 0.9 of `width`. */
  length: number;
  width?: number;
  height?: number;
  colors: ColorRange;
  gloss?: number;
  /** Noise on the outline, as a fraction of its radius. */
  irregularity?: number;
  /** Curves the long axis, as in a bean. */
  bend?: number;
  /** Narrows one end, as in an almond. */
  taper?: number;
  /** From 0 (an ellipse) to 1 (a capsule). */
  bluntness?: number;
  pattern?: PatternShader;
}

/** Grains, seeds, pulses, berries and whole fruit. */
export function createEllipsoid(options: EllipsoidOptions): Painter {
  const { length, width = length, height = width * 0.9, colors, pattern } = options;
  const { gloss = 0.4, irregularity = 0.06, bend = 0, taper = 0, bluntness = 0 } = options;
  const stamp: Stamp = {
    radius: length * (1.04 + irregularity * 0.7 + bend * 0.4),
    gloss,
    maxTilt: length > 30 ? 0.03 : 0.18,
    depthTolerance: height * 1.3 + 2,
    isSpherical: height > width * 0.7,
    shader: fragment => {
      const along = fragment.x / length;
      const across = (fragment.y - bend * length * (along * along - 0.4)) / (width * (1 - taper * along));
      const smoothDistance = getLength(along * (1 - bluntness * (1 - Math.abs(along))), across);
      if (smoothDistance > 1 + irregularity) {
        return false;
      }
      const noise = fragment.sampleNoise(length * 1.1);
      const distance = smoothDistance * (1 + noise * irregularity);
      if (distance > 1) {
        return false;
      }
      fragment.setColorBetween(colors, fragment.variation * 0.8 + noise * 0.5);
      fragment.height = height * getDomeHeight(distance);
      pattern?.(fragment, distance);
      return true;
    },
  };
  return {
    radius: Math.sqrt(length * width),
    reach: length,
    color: colors[0],
    paint: (canvas, placement) =>
      drawStamp(canvas, varyScale(canvas, placement, length > 40 ? 0.05 : 0.14), stamp),
  };
}

/** A flat, ragged speck: chopped herbs, crushed spices and crumbs. */
export function createFleck({ length, colors }: { length: number; colors: ColorRange }): Painter {
  return createEllipsoid({
    length,
    width: length * 0.62,
    height: length * 0.32,
    colors,
    gloss: 0.2,
    irregularity: 0.6,
  });
}
