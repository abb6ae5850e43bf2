import { smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { createBoxOutline } from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import type { Painter } from './painter';

interface ChunkOptions {
  /** Half the side length. */
  size: number;
  colors: ColorRange;
  /** Length relative to width. Above 2 the piece is a baton. */
  elongation?: number;
  /** Height relative to `size`. */
  thickness?: number;
  /** Corner radius relative to `size`. */
  roundness?: number;
  /** Amplitude of the noise on the outline and the surface. */
  roughness?: number;
  gloss?: number;
  /** Peel along one side. */
  skinColor?: Color;
  /** Depth of muscle or fruit fibres along the piece. */
  grainDepth?: number;
}

/** A skewed, bevelled block: diced vegetables and fruit, tofu, cheese and pieces of meat. */
export function createChunk(options: ChunkOptions): Painter {
  const { size, colors, skinColor, elongation = 1, thickness = 0.95, roundness = 0.25 } = options;
  const { roughness = 0.6, gloss = 0.55, grainDepth = 0 } = options;
  return {
    radius: size * 1.08 * Math.sqrt(elongation),
    reach: size * (elongation + 0.2),
    color: colors[0],
    paint: (canvas, placement) => {
      const { random } = canvas;
      const halfWidth = size * elongation * random.nextFloat(0.85, 1.2);
      const halfHeight = size * random.nextFloat(0.76, 1);
      const [skew, taper] = [random.nextOffset(0.22), random.nextOffset(0.18) / halfWidth];
      const outline = createBoxOutline({ halfWidth, halfHeight, cornerRadius: halfHeight * roundness });
      const edgeBrowning = (placement.finish?.browning ?? 0) * 0.5;
      drawStamp(canvas, placement, {
        radius: halfWidth + size * 0.7,
        gloss,
        maxTilt: 0.28 / elongation,
        depthTolerance: size + 3,
        shader: fragment => {
          const { x, y } = fragment;
          const inset =
            outline(x + y * skew, y * (1 + taper * x)) + fragment.sampleNoise(9) * roughness * 1.7;
          if (inset < 0) {
            return false;
          }
          const tone = fragment.sampleNoise(14);
          const grain = grainDepth && fragment.sampleNoise(34, 3.4) * grainDepth;
          fragment.setColorBetween(colors, 0.15 + fragment.variation * 0.45 + tone * 0.6 - grain * 0.5);
          if (skinColor !== undefined) {
            fragment.mixColor(skinColor, smoothstep(4.5, 2.5, inset) * smoothstep(0.45, 0.7, y / halfHeight));
          }
          fragment.applyBrowning(edgeBrowning * getPulse(inset - 3, 5) * (0.7 + tone * 1.4));
          const bevel = getBevelHeight(
            Math.min(inset, (halfWidth - x) * 0.55 + 1),
            size * (0.12 + roundness * 0.75),
          );
          fragment.height =
            size * thickness * (0.45 + 0.45 * bevel) + fragment.sampleNoise(6) * roughness + grain;
          return true;
        },
      });
    },
  };
}
