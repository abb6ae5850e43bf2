import { getLength, smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { getBevelHeight } from '../engine/math';
import { drawStamp, type Stamp } from '../engine/stamp';
import type { PatternShader } from './ellipsoid';
import { varyScale, type Painter } from './painter';

interface DiscOptions {
  radius: number;
  /** From the centre to the edge. */
  colors: ColorRange;
  thickness?: number;
  elongation?: number;
  gloss?: number;
  skinColor?: Color;
  /** Cuts the disc into a half moon. */
  isHalved?: boolean;
  pattern?: PatternShader;
}

/** A round slice with a polar pattern. */
export function createDisc(options: DiscOptions): Painter {
  const {
    radius,
    colors,
    skinColor,
    isHalved,
    pattern,
    thickness = 7,
    elongation = 1,
    gloss = 0.6,
  } = options;
  const stamp: Stamp = {
    radius: radius * elongation * 1.05,
    gloss,
    maxTilt: 0.14,
    depthTolerance: 16,
    shader: fragment => {
      const noise = fragment.sampleNoise(radius * 1.2);
      const distance = (getLength(fragment.x / elongation, fragment.y) / radius) * (1 + noise * 0.045);
      const rimInset = (1 - distance) * radius;
      const inset = isHalved ? Math.min(rimInset, fragment.y + radius * 0.08) : rimInset;
      if (inset < 0) {
        return false;
      }
      fragment.setColorBetween(colors, distance * distance + noise * 0.3);
      fragment.height =
        2 + thickness * (0.5 + 0.5 * getBevelHeight(inset, 3)) + fragment.sampleNoise(5) * 0.2;
      pattern?.(fragment, distance);
      if (skinColor !== undefined) {
        fragment.mixColor(skinColor, smoothstep(1.8 + radius * 0.06, 0.8 + radius * 0.04, rimInset));
      }
      return true;
    },
  };
  return {
    radius: radius * Math.sqrt(elongation) * (isHalved ? 0.75 : 1),
    reach: radius * elongation,
    color: colors[1],
    arrangement: thickness < 10 && radius > 24 ? 'shingled' : undefined,
    paint: (canvas, placement) => drawStamp(canvas, varyScale(canvas, placement, 0.08), stamp),
  };
}

interface CrescentOptions {
  /** Half the length and half the greatest width. */
  length: number;
  width: number;
  /** From the inner edge to the outer edge. */
  colors: ColorRange;
  skinColor?: Color;
  bend?: number;
  thickness?: number;
  gloss?: number;
  /** Receives -1 at the inner edge and 1 at the outer edge. */
  pattern?: PatternShader;
}

/** A wedge lying on its side: apple, avocado, peach, squash and citrus segments. */
export function createCrescent(options: CrescentOptions): Painter {
  const { length, width, colors, skinColor, pattern, bend = 0.34, thickness = 12, gloss = 0.55 } = options;
  const stamp: Stamp = {
    radius: length * 1.08,
    gloss,
    maxTilt: 0.08,
    depthTolerance: 22,
    shader: fragment => {
      const along = fragment.x / length;
      const halfWidth = width * Math.sqrt(Math.max(0, 1 - along * along));
      const offset = fragment.y + bend * length * (along * along - 0.4);
      if (Math.abs(offset) >= halfWidth) {
        return false;
      }
      const across = offset / halfWidth;
      fragment.setColorBetween(colors, smoothstep(-0.8, 0.9, across + fragment.sampleNoise(14) * 0.3));
      fragment.height =
        thickness * (0.5 + 0.5 * getBevelHeight(halfWidth - Math.abs(offset), 3.5)) +
        offset * 0.2 +
        fragment.sampleNoise(6) * 0.25;
      pattern?.(fragment, across);
      if (skinColor !== undefined) {
        fragment.mixColor(skinColor, smoothstep(5, 2.5, halfWidth - offset));
      }
      return true;
    },
  };
  return {
    radius: Math.sqrt(length * width),
    reach: length * 0.9,
    color: colors[1],
    arrangement: length > 36 ? 'parallel' : undefined,
    paint: (canvas, placement) => drawStamp(canvas, varyScale(canvas, placement, 0.08), stamp),
  };
}

interface RingOptions {
  radius: number;
  /** Half the width of the ring's wall. */
  wallWidth: number;
  /** From the outside to the inside. */
  colors: ColorRange;
}

export function createRing({ radius, wallWidth, colors }: RingOptions): Painter {
  const stamp: Stamp = {
    radius: radius * 1.45,
    gloss: 0.7,
    maxTilt: 0.25,
    depthTolerance: 10,
    shader: fragment => {
      const distance = getLength(fragment.x / (1 + fragment.variation * 0.3), fragment.y);
      const across =
        (distance + fragment.sampleNoise(radius * 1.4) * radius * 0.1 - radius + wallWidth) / wallWidth;
      fragment.setColorBetween(colors, smoothstep(0.4, -0.8, across));
      fragment.height = 3 + wallWidth * getBevelHeight(1 - Math.abs(across), 0.7);
      return Math.abs(across) < 1;
    },
  };
  return {
    radius,
    reach: radius * 1.2,
    color: colors[0],
    paint: (canvas, placement) => drawStamp(canvas, varyScale(canvas, placement, 0.18), stamp),
  };
}
