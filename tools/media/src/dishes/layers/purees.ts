import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import { createColorRange, type Color } from '../engine/color';
import { createBoxOutline, getBoundingRadius, type Region } from '../engine/geometry';
import { getBevelHeight } from '../engine/math';
import { drawStamp } from '../engine/stamp';

interface LiquidOptions {
  color: Color;
  level: number;
  /** 0 for a broth, about 0.5 for a smooth soup and 2 for a thick stew. */
  roughness: number;
  /** Depth of the spiral that a spoon leaves. */
  swirlDepth?: number;
  gloss?: number;
}

/** A level surface that fills `region`. */
export function drawLiquid(
  canvas: Canvas,
  region: Region,
  { color, level, roughness, swirlDepth = 0, gloss = 0.7 }: LiquidOptions,
): void {
  const outline = createBoxOutline(region);
  const colors = createColorRange(color);
  drawStamp(
    canvas,
    { ...region, elevation: level },
    {
      radius: getBoundingRadius(region) + 4,
      gloss,
      depthTolerance: 60,
      shader: fragment => {
        const { x, y } = fragment;
        const lump = fragment.sampleNoise(15);
        const inset = outline(x, y) + lump * roughness * 1.4;
        if (inset < 0) {
          return false;
        }
        const swell = fragment.sampleNoise(85);
        const distance = getLength(x, y);
        const swirl =
          swirlDepth &&
          Math.sin(distance / 8.5 + Math.atan2(y, x) + swell * 3) *
            smoothstep(0, 40, Math.min(distance, inset * 1.5));
        fragment.setColorBetween(
          colors,
          0.3 +
            swell * 0.4 +
            lump * 0.1 * roughness +
            smoothstep(12, 0, inset) * 0.5 -
            swirl * swirlDepth * 0.07,
        );
        fragment.height =
          swell * roughness * 1.5 + lump * roughness + swirl * swirlDepth + 2 * getBevelHeight(inset, 4) - 2;
        return true;
      },
    },
  );
}

interface MoundOptions {
  color: Color;
  height: number;
  roughness: number;
  swirlDepth?: number;
  gloss?: number;
}

/** A soft heap with an irregular outline: mash, a spread, a dollop or a scoop. */
export function drawMound(canvas: Canvas, region: Region, options: MoundOptions): void {
  const { color, height, roughness, swirlDepth = 0, gloss = 0.45 } = options;
  const outline = createBoxOutline(region);
  const colors = createColorRange(color);
  const size = Math.min(region.halfWidth, region.halfHeight);
  const wobble = Math.min(size * 0.16, 14);
  drawStamp(
    canvas,
    { ...region, elevation: canvas.getRestingHeight(region, size * 0.8, 0.8) + 1 },
    {
      radius: getBoundingRadius(region) + wobble,
      gloss,
      depthTolerance: 30,
      shader: fragment => {
        const { x, y } = fragment;
        const swell = fragment.sampleNoise(28 + size * 0.3);
        const inset = outline(x, y) + swell * wobble;
        if (inset < 0) {
          return false;
        }
        const lump = fragment.sampleNoise(13) * roughness;
        const distance = getLength(x, y);
        const swirl =
          swirlDepth &&
          Math.sin(distance / (3 + size * 0.03) + Math.atan2(y, x) + swell * 2.5) *
            smoothstep(0, size * 0.25, distance);
        fragment.setColorBetween(colors, 0.25 + swell * 0.3 - lump * 0.15 - swirl * 0.2);
        fragment.height =
          height * getBevelHeight(inset, Math.min(size, height * 2.2)) +
          (lump + swirl * swirlDepth + swell * 2) * smoothstep(0, 8, inset);
        return true;
      },
    },
  );
}
