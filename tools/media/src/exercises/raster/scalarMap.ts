import { blurAndTranspose } from '../../shared/boxBlur';

/** A single-channel image. */
export class ScalarMap {
  readonly values: Float32Array;
  private readonly transposed: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height);
    this.transposed = new Float32Array(width * height);
  }

  /** Two box blurs, which approximate a Gaussian. */
  applyBlur(radius: number): void {
    for (let pass = 0; pass < 2; pass++) {
      blurAndTranspose(this.values, this.transposed, this.width, radius);
      blurAndTranspose(this.transposed, this.values, this.height, radius);
    }
  }

  /** Returns 0 outside the map. */
  sampleBilinear(x: number, y: number): number {
    const { values, width, height } = this;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
      return 0;
    }
    const column = x | 0;
    const row = y | 0;
    const index = row * width + column;
    const upper = values[index] + (values[index + 1] - values[index]) * (x - column);
    const lower = values[index + width] + (values[index + width + 1] - values[index + width]) * (x - column);
    return upper + (lower - upper) * (y - row);
  }
}
