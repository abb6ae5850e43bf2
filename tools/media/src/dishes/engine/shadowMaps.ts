import { blurAndTranspose } from '../../shared/boxBlur';
import { getLength, smoothstep } from '../../shared/math';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type Canvas } from './canvas';

/** Shadows are soft, so their maps have half the canvas resolution. */
export const MAP_WIDTH = CANVAS_WIDTH / 2;
const MAP_HEIGHT = CANVAS_HEIGHT / 2;

/** Columns per row of the light rays. Several directions approximate a window. */
const RAY_SHEARS = [0.62, 0.75, 0.89, 1.05, 1.24];

export interface ShadowMaps {
  /** The share of the key light that reaches each texel. */
  visibility: Float32Array;
  /** The height field blurred at three radii. A pixel below them is occluded. */
  nearHeights: Float32Array;
  middleHeights: Float32Array;
  farHeights: Float32Array;
}

function downsampleHeights({ heights }: Canvas): Float32Array {
  const map = new Float32Array(MAP_WIDTH * MAP_HEIGHT);
  for (let row = 0; row < MAP_HEIGHT; row++) {
    for (let column = 0; column < MAP_WIDTH; column++) {
      const upper = row * 2 * CANVAS_WIDTH + column * 2;
      const lower = upper + CANVAS_WIDTH;
      map[row * MAP_WIDTH + column] =
        (heights[upper] + heights[upper + 1] + heights[lower] + heights[lower + 1]) / 4;
    }
  }
  return map;
}

function blurMap(map: Float32Array, radius: number): Float32Array {
  const transposed = new Float32Array(map.length);
  const blurred = new Float32Array(map.length);
  blurAndTranspose(map, transposed, MAP_WIDTH, radius);
  blurAndTranspose(transposed, blurred, MAP_HEIGHT, radius);
  return blurred;
}

/** Horizon mapping in linear time: each ray keeps the convex hull of the heights that it has passed. */
function addVisibility(
  visibility: Float32Array,
  heights: Float32Array,
  shear: number,
  texelSize: number,
): void {
  const stepLength = getLength(1, shear) * texelSize;
  const hullRows = new Int32Array(MAP_HEIGHT);
  const hullHeights = new Float32Array(MAP_HEIGHT);
  for (let startColumn = -Math.ceil(MAP_HEIGHT * shear); startColumn < MAP_WIDTH; startColumn++) {
    let top = -1;
    for (let row = Math.max(0, Math.ceil(-startColumn / shear)); row < MAP_HEIGHT; row++) {
      const column = startColumn + ((row * shear + 0.5) | 0);
      if (column >= MAP_WIDTH) {
        break;
      }
      const index = row * MAP_WIDTH + column;
      const height = heights[index];
      while (
        top > 0 &&
        (hullHeights[top - 1] - height) * (row - hullRows[top]) >=
          (hullHeights[top] - height) * (row - hullRows[top - 1])
      ) {
        top--;
      }
      const horizonSlope =
        top < 0 ? 0 : (hullHeights[top] - height - 0.4) / ((row - hullRows[top]) * stepLength);
      visibility[index] += smoothstep(1.6, 0.4, horizonSlope) / RAY_SHEARS.length;
      top++;
      hullRows[top] = row;
      hullHeights[top] = height;
    }
  }
}

export function computeShadowMaps(canvas: Canvas): ShadowMaps {
  const heights = downsampleHeights(canvas);
  const visibility = new Float32Array(heights.length);
  for (const shear of RAY_SHEARS) {
    addVisibility(visibility, heights, shear, 2 / canvas.columnsPerUnit);
  }
  const nearHeights = blurMap(heights, 2);
  const middleHeights = blurMap(nearHeights, 7);
  return {
    visibility: blurMap(visibility, 1),
    nearHeights,
    middleHeights,
    farHeights: blurMap(middleHeights, 20),
  };
}
