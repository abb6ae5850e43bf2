import { Fragment } from './fragment';
import { movePoint, type Point } from './geometry';
import { GOLDEN_ANGLE } from './math';
import type { Random } from './random';

/** A third larger than the output, for antialiasing. */
export const CANVAS_WIDTH = 960;
export const CANVAS_HEIGHT = 720;
const PIXEL_COUNT = CANVAS_WIDTH * CANVAS_HEIGHT;
const WORLD_WIDTH = 800;
const HEIGHT_SAMPLE_COUNT = 12;

/** How the lighting pass treats a pixel. `unlit` is for side walls, whose shading is part of their color. */
export const MATERIALS = { tableware: 0, food: 1, metal: 2, unlit: 3 } as const;
export type Material = keyof typeof MATERIALS;

export interface Camera {
  center: Point;
  /** At 1 the picture is 800 world units wide. */
  zoom: number;
  /** Vertical scale: 1 looks straight down, and less is an oblique view. */
  foreshortening: number;
}

/** A G-buffer: shapes write color, height and gloss, and the lighting pass reads them once. */
export class Canvas {
  readonly colors = new Uint8ClampedArray(PIXEL_COUNT * 3);
  readonly heights = new Float32Array(PIXEL_COUNT);
  readonly glosses = new Uint8Array(PIXEL_COUNT);
  readonly materials = new Uint8Array(PIXEL_COUNT);
  readonly shapeIds = new Uint16Array(PIXEL_COUNT);
  readonly fragment = new Fragment();
  readonly columnsPerUnit: number;
  readonly rowsPerUnit: number;
  shapeId = 0;

  constructor(
    readonly camera: Camera,
    readonly random: Random,
  ) {
    this.columnsPerUnit = (CANVAS_WIDTH / WORLD_WIDTH) * camera.zoom;
    this.rowsPerUnit = this.columnsPerUnit * camera.foreshortening;
  }

  /** Assigns a new shape id. Normals are never computed across two shapes. */
  beginShape(): void {
    this.shapeId++;
    this.fragment.variation = this.random.nextFloat();
  }

  /** The result is clamped to the canvas. */
  toColumn(x: number): number {
    const column = Math.round((x - this.camera.center.x) * this.columnsPerUnit + CANVAS_WIDTH / 2);
    return Math.max(0, Math.min(CANVAS_WIDTH - 1, column));
  }

  /** The result is clamped to the canvas. */
  toRow(y: number): number {
    const row = Math.round((y - this.camera.center.y) * this.rowsPerUnit + CANVAS_HEIGHT / 2);
    return Math.max(0, Math.min(CANVAS_HEIGHT - 1, row));
  }

  toWorldX(column: number): number {
    return (column - CANVAS_WIDTH / 2) / this.columnsPerUnit + this.camera.center.x;
  }

  toWorldY(row: number): number {
    return (row - CANVAS_HEIGHT / 2) / this.rowsPerUnit + this.camera.center.y;
  }

  getHeight(point: Point): number {
    return this.heights[this.toRow(point.y) * CANVAS_WIDTH + this.toColumn(point.x)];
  }

  /** The height at which a piece comes to rest: the `quantile` of the heights within `radius` of `center`. */
  getRestingHeight(center: Point, radius: number, quantile = 0.6): number {
    const samples = new Float32Array(HEIGHT_SAMPLE_COUNT);
    for (let index = 0; index < HEIGHT_SAMPLE_COUNT; index++) {
      const distance = radius * Math.sqrt(index / HEIGHT_SAMPLE_COUNT);
      samples[index] = this.getHeight(movePoint(center, index * GOLDEN_ANGLE, distance));
    }
    return samples.sort()[Math.round(quantile * (HEIGHT_SAMPLE_COUNT - 1))];
  }

  /** Loads a pixel's color and gloss into the fragment. */
  readSurface(index: number): void {
    this.fragment.red = this.colors[index * 3] / 255;
    this.fragment.green = this.colors[index * 3 + 1] / 255;
    this.fragment.blue = this.colors[index * 3 + 2] / 255;
    this.fragment.gloss = this.glosses[index] / 255;
  }

  /** Stores the fragment's color and gloss in a pixel. */
  writeSurface(index: number): void {
    this.colors[index * 3] = (this.fragment.red * 255 + 0.5) | 0;
    this.colors[index * 3 + 1] = (this.fragment.green * 255 + 0.5) | 0;
    this.colors[index * 3 + 2] = (this.fragment.blue * 255 + 0.5) | 0;
    this.glosses[index] = this.fragment.gloss * 255;
  }

  writePixel(index: number, height: number, materialCode: number): void {
    this.writeSurface(index);
    this.heights[index] = height;
    this.materials[index] = materialCode;
    this.shapeIds[index] = this.shapeId;
  }
}
