import type { Mesh } from './mesh';

export const NO_MESH = -1;
const EDGE_TOLERANCE = 1e-6;

/** Records the nearest front-facing triangle at each sample. A reversed depth of 0 means none. */
export class DepthBuffer {
  readonly reversedDepth: Float32Array;
  readonly meshIndices: Int8Array;
  /** The triangle's first position in its mesh's `indices`. */
  readonly triangleOffsets: Int32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.reversedDepth = new Float32Array(width * height);
    this.meshIndices = new Int8Array(width * height).fill(NO_MESH);
    this.triangleOffsets = new Int32Array(width * height);
  }

  /** Forgets all triangles, and hides from then on whatever is behind `occluderReversedDepth`. */
  resetTo(occluderReversedDepth: Float32Array): void {
    this.reversedDepth.set(occluderReversedDepth);
    this.meshIndices.fill(NO_MESH);
  }

  drawMesh({ projected, indices }: Mesh, meshIndex: number): void {
    const { width, height, reversedDepth, meshIndices, triangleOffsets } = this;
    for (let triangle = 0; triangle < indices.length; triangle += 3) {
      const first = indices[triangle] * 3;
      const second = indices[triangle + 1] * 3;
      const third = indices[triangle + 2] * 3;
      const originX = projected[first];
      const originY = projected[first + 1];
      const secondX = projected[second] - originX;
      const secondY = projected[second + 1] - originY;
      const thirdX = projected[third] - originX;
      const thirdY = projected[third + 1] - originY;
      const signedArea = secondX * thirdY - secondY * thirdX;
      if (signedArea >= 0) {
        continue;
      }
      const inverseArea = 1 / signedArea;
      const originReversedDepth = projected[first + 2];
      const secondReversedDepth = projected[second + 2] - originReversedDepth;
      const thirdReversedDepth = projected[third + 2] - originReversedDepth;
      const left = Math.max(0, Math.ceil(originX + Math.min(0, secondX, thirdX))) | 0;
      const right = Math.min(width - 1, Math.floor(originX + Math.max(0, secondX, thirdX))) | 0;
      const top = Math.max(0, Math.ceil(originY + Math.min(0, secondY, thirdY))) | 0;
      const bottom = Math.min(height - 1, Math.floor(originY + Math.max(0, secondY, thirdY))) | 0;

      for (let y = top; y <= bottom; y++) {
        let hasEntered = false;
        for (let x = left; x <= right; x++) {
          const secondWeight = ((x - originX) * thirdY - (y - originY) * thirdX) * inverseArea;
          const thirdWeight = (secondX * (y - originY) - secondY * (x - originX)) * inverseArea;
          if (
            secondWeight < -EDGE_TOLERANCE ||
            thirdWeight < -EDGE_TOLERANCE ||
            secondWeight + thirdWeight > 1 + EDGE_TOLERANCE
          ) {
            if (hasEntered) {
              break;
            }
            continue;
          }
          hasEntered = true;
          const sample = y * width + x;
          const sampleReversedDepth =
            originReversedDepth + secondWeight * secondReversedDepth + thirdWeight * thirdReversedDepth;
          if (sampleReversedDepth > reversedDepth[sample]) {
            reversedDepth[sample] = sampleReversedDepth;
            meshIndices[sample] = meshIndex;
            triangleOffsets[sample] = triangle;
          }
        }
      }
    }
  }
}
