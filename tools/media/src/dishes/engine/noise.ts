import { Random } from './random';

const TEXTURE_SIZE = 512;
const INDEX_MASK = TEXTURE_SIZE - 1;
const TEXELS_PER_UNIT = 16;
/** Keeps texel coordinates positive, so that truncation equals `Math.floor`. */
const COORDINATE_BIAS = TEXTURE_SIZE * 1024;
const OCTAVES = [
  { cellCount: 23, amplitude: 0.95 },
  { cellCount: 53, amplitude: 0.46 },
  { cellCount: 107, amplitude: 0.22 },
];

function applyQuinticFade(ratio: number): number {
  return ratio ** 3 * (ratio * (ratio * 6 - 15) + 10);
}

/** Returns Perlin noise that repeats after `cellCount` cells. */
function createGradientNoise(cellCount: number): (x: number, y: number) => number {
  const random = new Random(`noise-${cellCount}`);
  const angles = Array.from({ length: cellCount ** 2 }, () => random.nextAngle());
  const [cosines, sines] = [angles.map(Math.cos), angles.map(Math.sin)];
  return (x, y) => {
    let sum = 0;
    for (let corner = 0; corner < 4; corner++) {
      const column = Math.floor(x) + (corner & 1);
      const row = Math.floor(y) + (corner >> 1);
      const index = (row % cellCount) * cellCount + (column % cellCount);
      const weight = applyQuinticFade(1 - Math.abs(x - column)) * applyQuinticFade(1 - Math.abs(y - row));
      sum += weight * (cosines[index] * (x - column) + sines[index] * (y - row));
    }
    return sum;
  };
}

function createNoiseTexture(): Float32Array {
  const texels = new Float32Array(TEXTURE_SIZE ** 2);
  for (const { cellCount, amplitude } of OCTAVES) {
    const sampleOctave = createGradientNoise(cellCount);
    const step = cellCount / TEXTURE_SIZE;
    for (let index = 0; index < texels.length; index++) {
      texels[index] +=
        amplitude * sampleOctave((index % TEXTURE_SIZE) * step, Math.floor(index / TEXTURE_SIZE) * step);
    }
  }
  return texels;
}

const TEXTURE = createNoiseTexture();

/** Fractal noise in about [-1, 1] with features one unit wide. The octaves are precomputed for speed. */
export function sampleNoise(x: number, y: number): number {
  const texelX = x * TEXELS_PER_UNIT + COORDINATE_BIAS;
  const texelY = y * TEXELS_PER_UNIT + COORDINATE_BIAS;
  const column = texelX | 0;
  const row = texelY | 0;
  const left = column & INDEX_MASK;
  const right = (column + 1) & INDEX_MASK;
  const top = (row & INDEX_MASK) * TEXTURE_SIZE;
  const bottom = ((row + 1) & INDEX_MASK) * TEXTURE_SIZE;
  const upper = TEXTURE[top + left] + (TEXTURE[top + right] - TEXTURE[top + left]) * (texelX - column);
  const lower =
    TEXTURE[bottom + left] + (TEXTURE[bottom + right] - TEXTURE[bottom + left]) * (texelX - column);
  return upper + (lower - upper) * (texelY - row);
}
