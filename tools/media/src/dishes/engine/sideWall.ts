import { smoothstep } from '../../shared/math';
import type { Canvas } from './canvas';
import type { Fragment } from './fragment';
import type { Outline, Point } from './geometry';
import { drawStamp } from './stamp';

/** Height gained per unit of wall length on screen. It sets the length of the cast shadow. */
const HEIGHT_PER_WALL_UNIT = 0.5;
const MIN_MARCH_STEP = 0.5;

/** A point on a side wall. */
export interface WallSample {
  /** 0 at the top edge and 1 at the bottom edge. */
  depth: number;
  /** -1 where the wall faces left, 0 where it faces the viewer and 1 where it faces right. */
  normalX: number;
  /** The point of the outline above this one. */
  outlineX: number;
  outlineY: number;
}

interface SideWall {
  outline: Outline;
  /** Bounding radius of `outline`. */
  radius: number;
  length: number;
  /** Size of the bottom relative to the top. */
  bottomScale?: number;
  /** Narrows towards the bottom as a bowl does, not along a straight line. */
  isCurved?: boolean;
  elevation: number;
  shader: (fragment: Fragment, sample: WallSample) => void;
}

/** The centre and height of the top face of an extruded solid. */
export interface TopFace extends Point {
  angle: 0;
  elevation: number;
  depthTolerance: number;
}

function shadeWall(fragment: Fragment, { depth, normalX }: WallSample): void {
  const shade = smoothstep(-0.75, 1.1, normalX) * 0.2 + smoothstep(0.8, 1, depth) * 0.06;
  fragment.red *= 0.99 - shade * 0.85;
  fragment.green *= 0.98 - shade;
  fragment.blue *= 0.97 - shade * 1.12;
}

/**
 * Extrudes `outline` up the screen from `base`, for oblique views of glasses and cakes, and returns where
 * the top face belongs. A height field cannot hold a vertical wall, so the wall is shaded here.
 */
export function drawSideWall(canvas: Canvas, base: Point, wall: SideWall): TopFace {
  const { outline, radius, length, bottomScale = 1, elevation, shader } = wall;
  const marchLength = length + radius * Math.abs(1 - bottomScale) * 1.5;
  const sample: WallSample = { depth: 0.5, normalX: 0.5, outlineX: 0.5, outlineY: 0.5 };

  // Sphere tracing from the top edge downwards finds the first cross-section that holds the pixel.
  function traceWall(x: number, y: number): boolean {
    for (let depth = 0; depth <= 1;) {
      const scale = 1 + (bottomScale - 1) * (wall.isCurved ? depth * depth * depth : depth);
      sample.outlineX = x / scale;
      sample.outlineY = (y - depth * length) / scale;
      const inset = outline(sample.outlineX, sample.outlineY) * scale;
      if (inset >= 0) {
        sample.depth = depth;
        return true;
      }
      depth += Math.max(-inset, MIN_MARCH_STEP) / marchLength;
    }
    return false;
  }

  drawStamp(
    canvas,
    { x: base.x, y: base.y - length / 2, angle: 0, elevation },
    {
      radius: radius + length / 2,
      material: 'unlit',
      depthTolerance: Infinity,
      shader: fragment => {
        if (Math.abs(fragment.x) > radius || !traceWall(fragment.x, fragment.y + length / 2)) {
          return false;
        }
        const { outlineX, outlineY } = sample;
        sample.normalX = (outline(outlineX - 1, outlineY) - outline(outlineX + 1, outlineY)) / 2;
        shader(fragment, sample);
        shadeWall(fragment, sample);
        fragment.height = (1 - sample.depth) * length * HEIGHT_PER_WALL_UNIT;
        return true;
      },
    },
  );
  return {
    x: base.x,
    y: base.y - length,
    angle: 0,
    elevation: elevation + length * HEIGHT_PER_WALL_UNIT,
    depthTolerance: Infinity,
  };
}
