import { CANVAS_WIDTH, MATERIALS, type Canvas, type Material } from './canvas';
import { applyFinish, type Finish } from './finish';
import type { Shader } from './fragment';
import type { Point } from './geometry';

/** Where and how one shape lies. */
export interface Placement extends Point {
  /** Random by default. */
  angle?: number;
  scale?: number;
  /** Height of the underside. By default the shape rests on what is already drawn. */
  elevation?: number;
  /** Height gradient along the local axes. Random up to `maxTilt` by default. */
  slope?: Point;
  /** Overrides the stamp's own `depthTolerance`. */
  depthTolerance?: number;
  finish?: Finish;
}

export interface Stamp {
  /** Bounding radius in local units. */
  radius: number;
  shader: Shader;
  gloss?: number;
  material?: Material;
  maxTilt?: number;
  /** How far below the drawn surface a pixel still passes the depth test. At 0, round pieces merge. */
  depthTolerance?: number;
  /** A sphere keeps its outline in an oblique view, so it is not foreshortened. */
  isSpherical?: boolean;
  /** Fills only empty pixels, so that nothing is shaded under the dish. */
  isBackground?: boolean;
}

/** Sets the fragment's local coordinates and calls `visitPixel` for each pixel in the bounding circle. */
function rasterize(
  canvas: Canvas,
  placement: Placement,
  stamp: Stamp,
  visitPixel: (index: number) => void,
): void {
  const { x, y, scale = 1, angle = canvas.random.nextAngle() } = placement;
  const { fragment } = canvas;
  const cosine = Math.cos(angle) / scale;
  const sine = Math.sin(angle) / scale;
  const radius = stamp.radius * scale;
  const verticalScale = stamp.isSpherical ? canvas.camera.foreshortening : 1;
  const unitsPerColumn = 1 / canvas.columnsPerUnit;
  const lastRow = canvas.toRow(y + radius / verticalScale);
  for (let row = canvas.toRow(y - radius / verticalScale); row <= lastRow; row++) {
    const offsetY = (canvas.toWorldY(row) - y) * verticalScale;
    const halfChord = Math.sqrt(Math.max(0, radius * radius - offsetY * offsetY));
    const firstColumn = canvas.toColumn(x - halfChord);
    const lastColumn = canvas.toColumn(x + halfChord);
    let offsetX = canvas.toWorldX(firstColumn) - x;
    for (let column = firstColumn; column <= lastColumn; column++, offsetX += unitsPerColumn) {
      if (stamp.isBackground && canvas.shapeIds[row * CANVAS_WIDTH + column] !== 0) {
        continue;
      }
      fragment.x = offsetX * cosine + offsetY * sine;
      fragment.y = offsetY * cosine - offsetX * sine;
      visitPixel(row * CANVAS_WIDTH + column);
    }
  }
}

/** Draws a solid shape with a depth test. */
export function drawStamp(canvas: Canvas, placement: Placement, stamp: Stamp): void {
  const { fragment, heights, random } = canvas;
  const { shader, gloss = 0.4, maxTilt = 0 } = stamp;
  const { scale = 1, finish } = placement;
  const slopeX = placement.slope?.x ?? random.nextOffset(maxTilt);
  const slopeY = placement.slope?.y ?? random.nextOffset(maxTilt);
  const elevation = placement.elevation ?? canvas.getRestingHeight(placement, stamp.radius * scale * 0.65);
  const depthTolerance = (placement.depthTolerance ?? stamp.depthTolerance ?? 0) * scale;
  const materialCode = MATERIALS[stamp.material ?? 'food'];
  canvas.beginShape();
  rasterize(canvas, placement, stamp, index => {
    fragment.gloss = gloss;
    if (!shader(fragment)) {
      return;
    }
    const height = elevation + (fragment.height + fragment.x * slopeX + fragment.y * slopeY) * scale;
    if (height > heights[index] - depthTolerance) {
      if (finish) {
        applyFinish(fragment, finish, height);
      }
      canvas.writePixel(index, height, materialCode);
    }
  });
}

/** Alters food that is already drawn: the shader starts from the pixel's color, and its height is added. */
export function drawDecal(canvas: Canvas, placement: Placement, stamp: Stamp): void {
  const { fragment, heights, materials } = canvas;
  fragment.variation = canvas.random.nextFloat();
  rasterize(canvas, placement, stamp, index => {
    if (materials[index] !== MATERIALS.food) {
      return;
    }
    canvas.readSurface(index);
    fragment.height = 0;
    if (stamp.shader(fragment)) {
      canvas.writeSurface(index);
      heights[index] += fragment.height;
    }
  });
}
