import type { Color, ColorRange } from './color';
import { sampleNoise } from './noise';

/** The inputs and outputs of a shader for one pixel. One instance is reused to avoid allocation. */
export class Fragment {
  /** Input: position in the shape's local coordinates. */
  x = 0.5;
  y = 0.5;
  /** Input: a random value from 0 to 1 that is constant over one shape. */
  variation = 0.5;

  red = 0.5;
  green = 0.5;
  blue = 0.5;
  /** Height above the shape's elevation. */
  height = 0.5;
  /** From 0 (matt) to 1 (wet). */
  gloss = 0.5;

  /** Noise in about [-1, 1], with features of `sizeX` by `sizeY` units, that differs for each shape. */
  sampleNoise(sizeX: number, sizeY = sizeX): number {
    return sampleNoise(this.x / sizeX + this.variation * 211 + sizeX, this.y / sizeY + this.variation * 347);
  }

  setColor(color: Color): void {
    this.red = (color >> 16) * (1 / 255);
    this.green = ((color >> 8) & 255) * (1 / 255);
    this.blue = (color & 255) * (1 / 255);
  }

  setColorBetween(colors: ColorRange, amount: number): void {
    this.setColor(colors[0]);
    this.mixColor(colors[1], amount);
  }

  /** Moves the color towards `color`. `amount` is clamped to [0, 1]. */
  mixColor(color: Color, amount: number): void {
    if (amount > 0) {
      const weight = amount < 1 ? amount : 1;
      this.red += ((color >> 16) * (1 / 255) - this.red) * weight;
      this.green += (((color >> 8) & 255) * (1 / 255) - this.green) * weight;
      this.blue += ((color & 255) * (1 / 255) - this.blue) * weight;
    }
  }

  scaleBrightness(factor: number): void {
    this.red *= factor;
    this.green *= factor;
    this.blue *= factor;
  }

  /** Absorbs blue, then green, then red: pale food turns golden at an `amount` of 0.4 and brown at 1. */
  applyBrowning(amount: number): void {
    if (amount > 0) {
      this.red /= 1 + amount * amount * 0.42;
      this.green /= 1 + amount * (0.35 + amount * 0.85);
      this.blue /= 1 + amount * (1.3 + amount * 2);
    }
  }
}

/** Sets the fragment's outputs. Returns false if the fragment is outside the shape. */
export type Shader = (fragment: Fragment) => boolean;
