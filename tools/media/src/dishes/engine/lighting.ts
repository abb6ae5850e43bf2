import { clampToUnit, smoothstep } from '../../shared/math';
import { CANVAS_HEIGHT, CANVAS_WIDTH, MATERIALS, type Canvas } from './canvas';
import { computeShadowMaps, MAP_WIDTH, type ShadowMaps } from './shadowMaps';

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Towards the key light, at the upper left. */
const LIGHT_DIRECTION: Vector = { x: -0.48, y: -0.54, z: 0.69 };
const HALFWAY_DIRECTION: Vector = { x: -0.261, y: -0.294, z: 0.919 };
const KEY_INTENSITY = 0.89;
const AMBIENT_INTENSITY = 0.41;
/** Light wraps around food, which is translucent. */
const FOOD_LIGHT_WRAP = 0.2;
const LINEAR_VALUES = Float32Array.from({ length: 256 }, (_, value) => (value / 255) ** 2);

function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Height difference per pixel along `stride`, using only neighbours that belong to the same shape. */
function getHeightGradient({ heights, shapeIds }: Canvas, index: number, stride: number): number {
  const before = index >= stride && shapeIds[index - stride] === shapeIds[index] ? index - stride : index;
  const after =
    index + stride < shapeIds.length && shapeIds[index + stride] === shapeIds[index] ? index + stride : index;
  return (heights[after] - heights[before]) * (after - before > stride ? 0.5 : 1);
}

function updateNormal(normal: Vector, canvas: Canvas, index: number): void {
  const slopeX = getHeightGradient(canvas, index, 1) * canvas.columnsPerUnit;
  const slopeY = getHeightGradient(canvas, index, CANVAS_WIDTH) * canvas.rowsPerUnit;
  normal.z = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
  normal.x = -slopeX * normal.z;
  normal.y = -slopeY * normal.z;
}

function getAmbientVisibility(maps: ShadowMaps, mapIndex: number, height: number): number {
  return (
    (1 - 0.42 * clampToUnit((maps.nearHeights[mapIndex] - height) * 0.3)) *
    (1 - 0.36 * clampToUnit((maps.middleHeights[mapIndex] - height) * 0.09)) *
    (1 - 0.25 * clampToUnit((maps.farHeights[mapIndex] - height) * 0.04))
  );
}

function getSpecular(normal: Vector, gloss: number): number {
  const alignment = getDotProduct(normal, HALFWAY_DIRECTION);
  if (alignment < 0.9) {
    return 0;
  }
  return (
    smoothstep(0.965, 0.994, alignment) * gloss * gloss * 0.55 + smoothstep(0.9, 1, alignment) * gloss * 0.05
  );
}

/** Bands of light and dark stand in for reflections. */
function getMetalBrightness(normal: Vector, row: number): number {
  const facing = smoothstep(-0.3, 0.3, -normal.x * 0.8 - normal.y * 0.6);
  return (
    (0.32 + 0.85 * facing + 0.2 * Math.sin(normal.x * 9 + normal.y * 11 + row / 75)) *
    (0.55 + 0.45 * normal.z)
  );
}

/** Compresses highlights and encodes with a gamma of 2. */
function applyToneCurve(linear: number): number {
  const compressed = linear < 0.75 ? linear : 1 - 0.25 / (1 + (linear - 0.75) * (4 + (linear - 0.75) * 12));
  return (255 * Math.sqrt(compressed)) | 0;
}

/** Lights the whole G-buffer once and returns RGB pixels. */
export function lightCanvas(canvas: Canvas): Uint8Array {
  const { colors, glosses, heights, materials } = canvas;
  const maps = computeShadowMaps(canvas);
  const pixels = new Uint8Array(colors);
  const normal: Vector = { ...LIGHT_DIRECTION };
  for (let row = 0; row < CANVAS_HEIGHT; row++) {
    for (let column = 0; column < CANVAS_WIDTH; column++) {
      const index = row * CANVAS_WIDTH + column;
      if (materials[index] === MATERIALS.unlit) {
        continue;
      }
      updateNormal(normal, canvas, index);
      const isFood = materials[index] === MATERIALS.food;
      const isMetal = materials[index] === MATERIALS.metal;
      const mapIndex = (row >> 1) * MAP_WIDTH + (column >> 1);
      const visibility = maps.visibility[mapIndex];
      const falloff = 1.07 - column * (0.11 / CANVAS_WIDTH) - row * (0.09 / CANVAS_HEIGHT);
      const wrap = isFood ? FOOD_LIGHT_WRAP : 0;
      const diffuse = clampToUnit((getDotProduct(normal, LIGHT_DIRECTION) + wrap) / (1 + wrap));
      const key = isMetal ? getMetalBrightness(normal, row) : diffuse * visibility * KEY_INTENSITY * falloff;
      const skyLight = getAmbientVisibility(maps, mapIndex, heights[index]) * (0.62 + 0.38 * normal.z);
      const ambient = isMetal ? 0 : AMBIENT_INTENSITY * skyLight * falloff;
      const specular = getSpecular(normal, glosses[index] * (1 / 255)) * visibility;
      // Shaded food is lit by its own color, which keeps its shadows saturated.
      const bounce = isFood && key + ambient < 1 ? (1 - key - ambient) * 0.48 : 0;
      const red = LINEAR_VALUES[colors[index * 3]];
      const green = LINEAR_VALUES[colors[index * 3 + 1]];
      const blue = LINEAR_VALUES[colors[index * 3 + 2]];
      pixels[index * 3] = applyToneCurve(red * (key * 1.01 + ambient * 1.07 + bounce * red) + specular);
      pixels[index * 3 + 1] = applyToneCurve(
        green * (key + ambient * 1.02 + bounce * green * 0.86) + specular,
      );
      pixels[index * 3 + 2] = applyToneCurve(
        blue * (key * 0.99 + ambient * 0.95 + bounce * blue * 0.6) + specular,
      );
    }
  }
  return pixels;
}
