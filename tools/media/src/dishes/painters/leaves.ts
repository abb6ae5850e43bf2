import { smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { getPulse, GOLDEN_ANGLE } from '../engine/math';
import { drawStamp, type Stamp } from '../engine/stamp';
import { placePart, resolvePlacement, varyScale, type Painter } from './painter';
import { createStalk } from './strands';

export interface LeafOptions {
  /** Half the length and half the greatest width. */
  length: number;
  width: number;
  colors: ColorRange;
  /** Depth of the teeth or lobes, as a fraction of `width`. */
  serration?: number;
  /** Height of the ruffles of kale, lettuce and wilted leaves. */
  ruffle?: number;
  ribColor?: Color;
  ribWidth?: number;
  gloss?: number;
}

/** A cupped, veined leaf. */
export function createLeaf(options: LeafOptions): Painter {
  const {
    length,
    width,
    colors,
    serration = 0,
    ruffle = 0,
    ribColor = 0xb5d47a,
    ribWidth = 1.2,
    gloss = 0.45,
  } = options;
  const stamp: Stamp = {
    radius: length * 1.08,
    gloss,
    maxTilt: 0.2,
    depthTolerance: 25,
    shader: fragment => {
      const progress = (fragment.x / length) * 0.5 + 0.5;
      if (progress <= 0 || progress >= 1) {
        return false;
      }
      const offset = fragment.y - ((fragment.variation - 0.5) * 0.5 * fragment.x * fragment.x) / length;
      const noise = fragment.sampleNoise(11);
      const arch = 4 * progress * (1 - progress);
      const profile = Math.sqrt(arch) * (1.25 - progress * 0.65 - progress * progress * 0.1);
      const halfWidth =
        width * profile * (1.08 + serration * Math.sin(progress * 34) + noise * (0.08 + ruffle * 0.1));
      const across = Math.abs(offset) / halfWidth;
      if (across >= 1 || halfWidth <= 0) {
        return false;
      }
      const vein = Math.abs(
        Math.sin((progress * 5.5 - (Math.abs(offset) / width) * 1.3 + (offset > 0 ? 0.4 : 0)) * Math.PI),
      );
      fragment.setColorBetween(colors, fragment.variation * 0.65 + noise * 0.3 + across * 0.2);
      fragment.mixColor(
        ribColor,
        getPulse(offset, ribWidth * (0.1 + 3 * (1 - progress) ** 2)) * 0.8 + smoothstep(0.18, 0, vein) * 0.18,
      );
      const cup = width * 0.26 * (across * (2 - across * 1.3) * profile + arch);
      fragment.height = 4 + cup + Math.sqrt(vein) * length * 0.016 + noise * ruffle;
      return true;
    },
  };
  return {
    radius: Math.sqrt(length * width),
    reach: length * 0.75,
    color: colors[0],
    paint: (canvas, placement) => drawStamp(canvas, varyScale(canvas, placement, 0.17), stamp),
  };
}

function createLeafGroup(leaf: Painter, leaves: { angle: number; scale: number }[]): Painter {
  return {
    radius: leaf.radius * Math.sqrt(leaves.length),
    reach: leaf.reach * 2,
    color: leaf.color,
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, placement, leaf.reach);
      leaves.forEach(({ angle, scale }, index) => {
        const stalkEnd = placePart(group, { angle, scale, height: 1 + index * 2 });
        leaf.paint(canvas, placePart(stalkEnd, { x: leaf.reach * 1.15 }));
      });
    },
  };
}

/** The tip of a basil or mint shoot. */
export function createRosette(leaf: Painter): Painter {
  return createLeafGroup(
    leaf,
    [0, 1, 2, 3, 4].map(index => ({ angle: index * GOLDEN_ANGLE, scale: 1 - index * 0.13 })),
  );
}

/** A three-lobed leaf: parsley and coriander. */
export function createTrefoil(leaf: Painter): Painter {
  return createLeafGroup(
    leaf,
    [-0.95, 0.95, 0].map(angle => ({ angle, scale: 1 })),
  );
}

interface SprigOptions {
  length: number;
  leaf: Painter;
  leafCount: number;
  stalkColor: Color;
}

/** Alternate leaves along a stalk. With a sprig as `leaf`, the result is a frond of dill. */
export function createSprig({ length, leaf, leafCount, stalkColor }: SprigOptions): Painter {
  const stalk = createStalk({ length, radius: 0.6 + length * 0.007, color: stalkColor });
  return {
    radius: length * 0.36,
    reach: length * 0.55,
    color: leaf.color,
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, placement, length / 3);
      stalk.paint(canvas, group);
      for (let index = 1; index <= leafCount; index++) {
        const progress = index / leafCount;
        const angle = (index % 2 ? 0.7 : -0.7) * (1.1 - progress ** 4) + canvas.random.nextOffset(0.2);
        const node = placePart(group, {
          x: length * (progress * 0.85 - 0.37),
          angle,
          scale: 1.1 - progress * 0.35,
        });
        leaf.paint(canvas, placePart(node, { x: leaf.reach }));
      }
    },
  };
}
