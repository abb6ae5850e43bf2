import { smoothstep } from '../../shared/math';
import type { Color, ColorRange } from '../engine/color';
import { createArc, movePoint } from '../engine/geometry';
import { drawTube } from '../engine/tube';
import { createEllipsoid } from './ellipsoid';
import { placePart, resolvePlacement, type Painter } from './painter';

const SHREDS_PER_CLUMP = 3;

interface StrandOptions {
  length: number;
  radius: number;
  /** From the edge to the centre line. */
  colors: ColorRange;
  bend?: number;
  /** Height of the cross-section relative to its width. A ribbon has about 0.25. */
  roundness?: number;
  /** How much narrower the ends are than the middle, from 0 to 1. */
  taper?: number;
  gloss?: number;
}

/** Shreds, strips, ribbons and beans. */
export function createStrand({
  length,
  radius,
  colors,
  bend = 0.5,
  roundness = 0.75,
  taper = 0,
  gloss = 0.55,
}: StrandOptions): Painter {
  return {
    radius: Math.sqrt((length * radius * 2) / Math.PI),
    reach: length * 0.42,
    color: colors[0],
    paint: (canvas, { x, y, angle = canvas.random.nextAngle(), scale = 1, elevation, finish }) => {
      const { random } = canvas;
      const strandLength = length * scale * random.nextFloat(0.7, 1.15);
      const strandRadius = radius * scale * random.nextFloat(0.85, 1.15);
      drawTube(canvas, {
        curve: createArc({ x, y, angle }, strandLength, bend * random.nextFloat(0.4, 1.2)),
        length: strandLength,
        getRadius: progress => strandRadius * (1 - taper * (2 * progress - 1) ** 2),
        getElevation:
          elevation === undefined ? undefined : progress => elevation + 1 + Math.sin(progress * 3) * 2,
        stiffness: 8,
        depthTolerance: radius + 3,
        roundness,
        gloss,
        finish,
        shader: (fragment, distance) =>
          fragment.setColorBetween(
            colors,
            smoothstep(0.85, 0.1, distance) * (0.25 + fragment.variation * 0.75),
          ),
      });
    },
  };
}

/** A few flat, pointed strands that lie together, as they fall from a grater. Single round ones look like worms. */
export function createShreds(options: StrandOptions): Painter {
  const strand = createStrand({ bend: 0.12, roundness: 0.3, gloss: 0.3, taper: 0.75, ...options });
  return {
    ...strand,
    radius: strand.radius * Math.sqrt(SHREDS_PER_CLUMP),
    paint: (canvas, placement) => {
      const { random } = canvas;
      const angle = random.nextAngle();
      for (let index = 0; index < SHREDS_PER_CLUMP; index++) {
        const point = movePoint(placement, random.nextAngle(), options.radius * 2.6);
        strand.paint(canvas, { ...placement, ...point, angle: angle + random.nextOffset(0.4) });
      }
    },
  };
}

/** A straight stalk of exactly `length`, for sprigs and florets. */
export function createStalk({
  length,
  radius,
  color,
}: {
  length: number;
  radius: number;
  color: Color;
}): Painter {
  return {
    radius: Math.sqrt((length * radius * 2) / Math.PI),
    reach: length / 2,
    color,
    arrangement: 'parallel',
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, placement, length / 3);
      drawTube(canvas, {
        curve: createArc(group, length * group.scale, 0),
        length: length * group.scale,
        getRadius: progress => radius * group.scale * (1.1 - progress * 0.25),
        getElevation: () => group.elevation,
        depthTolerance: 14,
        finish: group.finish,
        shader: fragment => {
          fragment.setColor(color);
          fragment.scaleBrightness(1.1 - (fragment.x / length) * 0.2 + fragment.sampleNoise(30, 3) * 0.1);
        },
      });
    },
  };
}

const ASPARAGUS_SCALE = createEllipsoid({
  length: 10,
  width: 4.5,
  height: 3,
  colors: [0x5d8a2a, 0x55652e],
  taper: 0.3,
});

export function createAsparagusSpear(length: number): Painter {
  const stalk = createStalk({ length, radius: 8, color: 0x68a030 });
  return {
    ...stalk,
    paint: (canvas, placement) => {
      const group = resolvePlacement(canvas, placement, length / 4);
      stalk.paint(canvas, group);
      for (let index = 0; index < 14; index++) {
        const distanceFromTip = index < 10 ? index * 3.2 : 30 + (index - 9) * length * 0.14;
        const side = (index % 3) - 1;
        const part = {
          x: length / 2 + 4 - distanceFromTip,
          y: side * Math.min(index, 4.5),
          angle: side * 0.2,
          height: 10,
        };
        ASPARAGUS_SCALE.paint(canvas, placePart(group, part));
      }
    },
  };
}
