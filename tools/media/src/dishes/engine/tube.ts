import { clampToUnit, getLength } from '../../shared/math';
import { CANVAS_WIDTH, MATERIALS, type Canvas, type Material } from './canvas';
import { applyFinish, type Finish } from './finish';
import type { Fragment } from './fragment';
import type { Curve, Point } from './geometry';
import { getDomeHeight } from './math';

const SEGMENT_LENGTH = 6;

interface Tube {
  curve: Curve;
  /** Approximate length of `curve`. It sets the segment count and the range of `fragment.x`. */
  length: number;
  getRadius: (progress: number) => number;
  /** `fragment.x` runs along the tube. `distance` is 0 on the centre line and 1 at the edge. */
  shader: (fragment: Fragment, distance: number) => void;
  /** By default the tube is draped over what is already drawn. */
  getElevation?: (progress: number, point: Point) => number;
  /** Number of smoothing passes over the draped heights. */
  stiffness?: number;
  /** Height of the cross-section relative to its width. */
  roundness?: number;
  gloss?: number;
  depthTolerance?: number;
  material?: Material;
  finish?: Finish;
}

interface Vertex extends Point {
  elevation: number;
  radius: number;
  progress: number;
}

function drapeCurve(canvas: Canvas, points: Point[], stiffness: number): number[] {
  let heights = points
    .map(point => canvas.getHeight(point))
    .map((height, index, all) => Math.max(height, all[index - 1] ?? height, all[index + 1] ?? height));
  for (let pass = 0; pass < stiffness; pass++) {
    heights = heights.map(
      (height, index, all) => (height + (all[index - 1] ?? height) + (all[index + 1] ?? height)) / 3,
    );
  }
  return heights;
}

function drawSegment(canvas: Canvas, tube: Tube, start: Vertex, end: Vertex): void {
  const { fragment, heights, shapeIds } = canvas;
  const { shader, finish, length, roundness = 1, gloss = 0.6, depthTolerance = 0 } = tube;
  const materialCode = MATERIALS[tube.material ?? 'food'];
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const inverseSquaredLength = 1 / (deltaX * deltaX + deltaY * deltaY + Number.EPSILON);
  const margin = Math.max(start.radius, end.radius);
  const firstColumn = canvas.toColumn(Math.min(start.x, end.x) - margin);
  const lastColumn = canvas.toColumn(Math.max(start.x, end.x) + margin);
  const lastRow = canvas.toRow(Math.max(start.y, end.y) + margin);
  for (let row = canvas.toRow(Math.min(start.y, end.y) - margin); row <= lastRow; row++) {
    const offsetY = canvas.toWorldY(row) - start.y;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const offsetX = canvas.toWorldX(column) - start.x;
      const ratio = clampToUnit((offsetX * deltaX + offsetY * deltaY) * inverseSquaredLength);
      const radius = start.radius + (end.radius - start.radius) * ratio;
      const offset = getLength(offsetX - ratio * deltaX, offsetY - ratio * deltaY);
      if (offset >= radius) {
        continue;
      }
      const index = row * CANVAS_WIDTH + column;
      const elevation = start.elevation + (end.elevation - start.elevation) * ratio;
      const height = elevation + radius * roundness * (getDomeHeight(offset / radius) + 0.5);
      // The tolerance does not apply within one tube, or each segment's cap would cover the previous segment.
      if (height <= heights[index] - (shapeIds[index] === canvas.shapeId ? 0 : depthTolerance)) {
        continue;
      }
      fragment.x = (start.progress + (end.progress - start.progress) * ratio) * length;
      fragment.y = offsetY * deltaX > offsetX * deltaY ? offset : -offset;
      fragment.gloss = gloss;
      shader(fragment, offset / radius);
      if (finish) {
        applyFinish(fragment, finish, height);
      }
      canvas.writePixel(index, height, materialCode);
    }
  }
}

/** Draws a chain of capsules along a curve. */
export function drawTube(canvas: Canvas, tube: Tube): void {
  const { getElevation } = tube;
  const segmentCount = Math.max(4, Math.round(tube.length / SEGMENT_LENGTH));
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => tube.curve(index / segmentCount));
  const elevations = getElevation
    ? points.map((point, index) => getElevation(index / segmentCount, point))
    : drapeCurve(canvas, points, tube.stiffness ?? 6);
  const vertices = points.map(({ x, y }, index): Vertex => {
    const progress = index / segmentCount;
    return { x, y, elevation: elevations[index], radius: tube.getRadius(progress), progress };
  });
  canvas.beginShape();
  for (let index = 0; index < segmentCount; index++) {
    drawSegment(canvas, tube, vertices[index], vertices[index + 1]);
  }
}
