import { getLength, smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import type { Pose } from '../engine/geometry';
import { getDomeHeight, getPeriodicOffset } from '../engine/math';
import { createEllipsoid } from './ellipsoid';
import { placePart, resolvePlacement, type Painter } from './painter';
import { shadeLengthwiseGrain, shadeRootRings } from './skinPatterns';
import { createDisc } from './slices';
import { createStalk } from './strands';

type Part = Partial<Pose & { height: number; scale: number }> & { painter: Painter };

/** One object made of several painters, drawn in order. */
export function combinePainters(reach: number, parts: Part[]): Painter {
  return {
    radius: reach * 0.6,
    reach,
    color: parts[0].painter.color,
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, placement, reach / 2);
      for (const { painter, ...offset } of parts) {
        painter.paint(canvas, placePart(group, offset));
      }
    },
  };
}

/** A root or a bulb with three trimmed stalks at its thick end. */
export function addStalks(
  root: Painter,
  { color, length = 44, radius = 2.8 }: { color: Color; length?: number; radius?: number },
): Painter {
  const painter = createStalk({ length, radius, color });
  const x = 24 - root.reach - length / 2;
  const stalks = [-0.26, 0.24, 0].map(angle => ({
    painter,
    x,
    y: (-angle * length) / 2,
    angle: angle + Math.PI,
    height: 2,
  }));
  return combinePainters(root.reach + length / 2, [...stalks, { painter: root, x: 14 }]);
}

export const GINGER_SLICE = createDisc({
  radius: 20,
  elongation: 1.35,
  colors: [0xf5df86, 0xebc962],
  skinColor: 0xb98e54,
  pattern: shadeLengthwiseGrain,
});
const GINGER_KNOB = createEllipsoid({
  length: 52,
  width: 22,
  colors: [0xd9b884, 0xb8905c],
  gloss: 0.2,
  irregularity: 0.25,
  pattern: shadeRootRings,
});

export const GINGER_ROOT = combinePainters(60, [
  { painter: GINGER_KNOB, x: 34, y: -22, angle: -0.7, scale: 0.6 },
  { painter: GINGER_KNOB, x: 2, y: -24, angle: -1.1, scale: 0.55 },
  { painter: GINGER_KNOB, x: 12 },
  { painter: GINGER_SLICE, x: -56, y: 16, angle: 1.1, height: 4 },
  { painter: GINGER_SLICE, x: -32, y: 3, angle: 1.5, height: 14, scale: 0.9 },
]);

const PEA_POD = createEllipsoid({
  length: 72,
  width: 16,
  height: 8,
  bend: 0.08,
  colors: [0x6aa834, 0x4f9028],
  pattern: (fragment, distance) => {
    const pea =
      Math.abs(fragment.x) < 54
        ? getDomeHeight(getLength(getPeriodicOffset(fragment.x + 9, 18), fragment.y) / 9)
        : 0;
    fragment.mixColor(0x356c1c, smoothstep(0.85, 0.7, distance));
    fragment.mixColor(0x93c846, smoothstep(0, 0.3, pea));
    fragment.height += pea * 7 - smoothstep(0.85, 0.6, distance) * 5;
  },
});

export const PEA_PODS = combinePainters(72, [
  { painter: PEA_POD, y: -18, angle: -0.12 },
  { painter: PEA_POD, x: 8, y: 18, angle: 0.14 },
]);

/** A halved fruit with its stone or its seeds in the middle. */
export function createCutHalf(options: {
  length: number;
  width: number;
  colors: ColorRange;
  skinColor: Color;
  coreColor: Color;
}): Painter {
  const { length, width, colors, skinColor, coreColor } = options;
  return createEllipsoid({
    length,
    width,
    height: 20,
    colors,
    taper: (length - width) / length / 1.3,
    irregularity: 0.02,
    pattern: (fragment, distance) => {
      const coreDistance = getLength(fragment.x + (length - width) * 0.6, fragment.y) / (width * 0.48);
      fragment.setColorBetween(colors, distance * distance);
      fragment.mixColor(coreColor, smoothstep(1.05, 0.95, coreDistance));
      fragment.mixColor(skinColor, smoothstep(0.88, 0.94, distance));
      fragment.height = 20 * smoothstep(1.05, 0.9, distance) + getDomeHeight(coreDistance) * 6;
    },
  });
}
