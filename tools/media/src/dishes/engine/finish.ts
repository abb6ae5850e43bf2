import { clampToUnit, smoothstep } from '../../shared/math';
import type { Color } from './color';
import type { Fragment } from './fragment';

/** What cooking does to the surface of a piece, applied after the piece's own shader. */
export interface Finish {
  /** From 0 (steamed or raw) to 1 (well roasted). */
  browning: number;
  sauceColor: Color;
  /** From 0 (dry) to 1 (hidden by sauce). */
  sauceAmount: number;
  /** Height of the liquid around the piece. Parts near it take `sauceColor`. */
  liquidLevel: number;
}

export const PLAIN_FINISH: Finish = { browning: 0, sauceColor: 0, sauceAmount: 0, liquidLevel: -Infinity };

export function applyFinish(fragment: Fragment, finish: Finish, worldHeight: number): void {
  if (finish.sauceAmount > 0) {
    const immersion = smoothstep(4.5, 0, worldHeight - finish.liquidLevel);
    const amount = immersion * 0.62 + finish.sauceAmount * (1 + fragment.sampleNoise(11) * 1.3);
    fragment.mixColor(finish.sauceColor, amount);
    // A film of sauce absorbs blue first: tomato on rice is orange, where a linear mix would be pink.
    const sauceBlue = (finish.sauceColor & 255) / 255;
    fragment.blue -= Math.max(0, fragment.blue - sauceBlue) * clampToUnit(amount) * 0.8;
    fragment.gloss = Math.max(fragment.gloss, 0.65);
  }
  if (finish.browning > 0) {
    const patch = smoothstep(-0.35, 0.8, fragment.sampleNoise(30) + fragment.sampleNoise(6) * 0.25);
    fragment.applyBrowning(finish.browning * (0.08 + patch * 0.8));
  }
}
