import { getLength, smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { createBoxOutline, toWorldPoint } from '../engine/geometry';
import { getBevelHeight, getDomeHeight, getPeriodicOffset, getPulse } from '../engine/math';
import { drawStamp, type Stamp } from '../engine/stamp';
import { drawTube } from '../engine/tube';
import { resolvePlacement, type Painter } from './painter';

interface PortionOptions {
  /** Half the length and half the width. */
  length: number;
  width: number;
  colors: ColorRange;
}

function createPortion({ length, width, colors }: PortionOptions, shader: Stamp['shader']): Painter {
  const stamp: Stamp = { radius: length * 1.2, gloss: 0.65, depthTolerance: 40, shader };
  return {
    radius: Math.sqrt(length * width),
    reach: length,
    color: colors[0],
    paint: (canvas, placement) => drawStamp(canvas, placement, stamp),
  };
}

/** A cooked fish fillet that parts into flakes along chevrons. */
export function createFillet(options: PortionOptions & { seamColor: Color; skinColor?: Color }): Painter {
  const { length, width, colors, seamColor, skinColor } = options;
  const outline = createBoxOutline({ halfWidth: length, halfHeight: width, cornerRadius: width * 0.5 });
  return createPortion(options, fragment => {
    const { x, y } = fragment;
    const warp = fragment.sampleNoise(34);
    const flakeOffset = getPeriodicOffset(x + getLength(y - 8, 12) * 0.7 + warp * 5, 24);
    const seam = getPulse(flakeOffset, 3.6) * (0.55 + fragment.sampleNoise(30) * 0.9);
    const inset = outline(x, (y + x * x * 0.0005) * (1 + x * 0.0014)) + warp * 6 - seam * 1.5;
    if (inset < 0) {
      return false;
    }
    fragment.setColorBetween(colors, 0.35 + warp * 0.7 + flakeOffset * 0.02);
    fragment.mixColor(seamColor, seam * 0.6 + smoothstep(9, 0, inset) * 0.5);
    fragment.applyBrowning(getPulse(inset - 16, 14) * 0.1);
    if (skinColor !== undefined && y > 0) {
      fragment.mixColor(skinColor, smoothstep(15, 9, inset) * (0.8 + Math.sin(x * 0.4 + warp * 5) * 0.2));
    }
    fragment.height =
      10 +
      19 * getBevelHeight(inset, 16) -
      seam * 1.8 +
      flakeOffset * 0.07 +
      fragment.sampleNoise(6) * 0.5 +
      warp * 2.5;
    return true;
  });
}

/** A cooked breast, steak or loin, carved so that each slice shows `fleshColor`. */
export function createCarvedMeat(options: PortionOptions & { fleshColor: Color }): Painter {
  const { length, width, colors, fleshColor } = options;
  const sliceWidth = 35;
  return createPortion(options, fragment => {
    const { x, y } = fragment;
    const cutPosition = x + y * 0.3 + y * y * 0.002;
    const sliceOffset = getPeriodicOffset(cutPosition, sliceWidth);
    const sliceShift = Math.sin((cutPosition - sliceOffset) * 0.11) * 5;
    const noise = fragment.sampleNoise(24);
    const distance =
      getLength(x / length, (y + sliceShift) / (width * (1 - (0.2 * x) / length))) + noise * 0.04;
    const cutInset = sliceWidth / 2 - Math.abs(sliceOffset);
    if (distance > 1 - smoothstep(5, 0, cutInset) * 0.07) {
      return false;
    }
    const cutFace = smoothstep(1, 3, sliceOffset - distance ** 4 * 10);
    const fibre = fragment.sampleNoise(5);
    fragment.setColorBetween(colors, 0.4 + noise * 0.9 + fibre * 0.35);
    fragment.mixColor(fleshColor, cutFace * 0.95);
    fragment.height =
      6 +
      18 * getBevelHeight(1 - distance, 0.35) +
      5 * getBevelHeight(cutInset, 3) -
      cutFace * sliceOffset * 0.4 +
      fibre * 0.6;
    return true;
  });
}

/** A slab of tofu, halloumi or cauliflower with griddle marks. */
export function createGriddledSlab(options: PortionOptions): Painter {
  const outline = createBoxOutline({ halfWidth: options.length, halfHeight: options.width, cornerRadius: 9 });
  const slab = createPortion(options, fragment => {
    const noise = fragment.sampleNoise(16);
    const inset = outline(fragment.x, fragment.y) + noise * 2;
    const mark = getPulse(getPeriodicOffset(fragment.x + fragment.y * 0.7, 27), 6) * smoothstep(2, 8, inset);
    fragment.setColorBetween(options.colors, smoothstep(0, 10, inset) * (0.5 + noise));
    fragment.applyBrowning(mark * (0.7 + noise * 0.6));
    fragment.height = 8 + 7 * getBevelHeight(inset, 4) - mark * 0.7 + fragment.sampleNoise(5) * 0.3;
    return inset > 0;
  });
  return { ...slab, radius: slab.radius * 1.2, arrangement: 'parallel' };
}

/** A fried, poached or baked egg with a set yolk. */
export function createWholeEgg({ radius, whiteHeight }: { radius: number; whiteHeight: number }): Painter {
  const colors: ColorRange = [0xfffdf6, 0xf5ecd8];
  return createPortion({ length: radius, width: radius, colors }, fragment => {
    const distance = getLength(fragment.x, fragment.y * 1.1) / radius + fragment.sampleNoise(60) * 0.16;
    const yolkDistance = getLength(fragment.x - 7, fragment.y) / 28;
    fragment.setColorBetween(colors, distance * distance + fragment.sampleNoise(18) * 0.5);
    fragment.mixColor(0xf6ac20, smoothstep(1.06, 0.94, yolkDistance));
    fragment.mixColor(0xfcd052, smoothstep(0.95, 0.1, yolkDistance) * 0.7);
    fragment.height =
      4 +
      whiteHeight * getDomeHeight(distance) +
      9 * getDomeHeight(yolkDistance) +
      fragment.sampleNoise(16) * 0.8;
    return distance < 1;
  });
}

export const PRAWN: Painter = {
  radius: 30,
  reach: 38,
  color: 0xf58a5a,
  paint: (canvas, placement) => {
    const group = resolvePlacement(canvas, placement, 24);
    drawTube(canvas, {
      curve: progress => {
        const radius = (26 - progress * 5) * group.scale;
        return toWorldPoint(group, Math.cos(progress * 4.5) * radius, Math.sin(progress * 4.5) * radius);
      },
      length: 105,
      getRadius: progress => (14 - progress * progress * 9) * group.scale,
      getElevation: () => group.elevation,
      roundness: 0.8,
      gloss: 0.8,
      depthTolerance: 16,
      finish: group.finish,
      shader: fragment => {
        fragment.setColor(0xfde6d6);
        fragment.mixColor(0xf68a56, smoothstep(9, -9, fragment.y) * 0.8 + smoothstep(75, 100, fragment.x));
        fragment.mixColor(0xe5582e, getPulse(getPeriodicOffset(fragment.x + 7, 15), 3.5) * 0.55);
      },
    });
  },
};
