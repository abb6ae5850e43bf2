import { getLength, smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { createBoxOutline } from '../engine/geometry';
import { getBevelHeight } from '../engine/math';
import { drawStamp, type Stamp } from '../engine/stamp';
import { createEllipsoid } from './ellipsoid';
import { placePart, resolvePlacement, varyScale, type Painter } from './painter';
import { createStalk } from './strands';

const OUTER_LOBE_COUNT = 5;

interface FloretOptions {
  colors: ColorRange;
  stalkColor: Color;
  stalkLength?: number;
  /** Brightness variation between buds. */
  budContrast: number;
}

export function createFloret({ colors, stalkColor, stalkLength = 36, budContrast }: FloretOptions): Painter {
  const stalk = createStalk({ length: stalkLength, radius: 7.5, color: stalkColor });
  const lobe = createEllipsoid({
    length: 15,
    colors,
    gloss: 0.2,
    irregularity: 0.25,
    pattern: fragment => {
      const bud = fragment.sampleNoise(3.4);
      fragment.scaleBrightness(1 + bud * budContrast);
      fragment.height += bud * 1.5;
    },
  });
  return {
    radius: 30,
    reach: 16 + stalkLength * 0.55,
    color: colors[0],
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, varyScale(canvas, placement), 16);
      const head = placePart(group, { x: stalkLength / 2 - 14 });
      stalk.paint(canvas, placePart(head, { x: -stalkLength / 2 }));
      for (let index = 0; index < OUTER_LOBE_COUNT + 2; index++) {
        const isOuter = index < OUTER_LOBE_COUNT;
        const branch = placePart(head, { angle: isOuter ? (index - 2) * 0.75 : (index - 5.5) * 1.8 });
        lobe.paint(canvas, {
          ...placePart(branch, { x: isOuter ? 20 : 9, height: isOuter ? 6 : 12 }),
          depthTolerance: 3,
        });
      }
    },
  };
}

const MUSHROOM_STALK = createBoxOutline({ halfWidth: 8, halfHeight: 16, cornerRadius: 4 });

export function createMushroomSlice({ capColor }: { capColor: Color }): Painter {
  const stamp: Stamp = {
    radius: 33,
    gloss: 0.7,
    maxTilt: 0.22,
    depthTolerance: 12,
    shader: fragment => {
      const { x, y } = fragment;
      const noise = fragment.sampleNoise(11);
      const domeInset = (1 - getLength(x / 28, (y - 2) / 25)) * 25;
      const inset = Math.max(Math.min(domeInset, 9 - y + noise * 3), MUSHROOM_STALK(x, y - 10));
      fragment.setColor(0xe6cda2);
      fragment.mixColor(0xb47c42, 0.3 + noise * 0.8);
      // The gills are one band: two separate spots would look like a face.
      fragment.mixColor(0x6f4422, smoothstep(-1, 8, y) * smoothstep(6, 10, Math.abs(x)) * 0.75);
      fragment.mixColor(capColor, smoothstep(7, 1, domeInset + noise * 3) * smoothstep(14, 8, y) * 0.9);
      fragment.height = 5 + 4 * getBevelHeight(inset, 3) + noise * 0.5;
      return inset > 0;
    },
  };
  return {
    radius: 22,
    reach: 28,
    color: capColor,
    paint: (canvas, placement) => drawStamp(canvas, varyScale(canvas, placement), stamp),
  };
}
