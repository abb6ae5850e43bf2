import { clampToUnit, smoothstep } from '../../shared/math';

export const FULL_TURN = 2 * Math.PI;
export const QUARTER_TURN = Math.PI / 2;
export const GOLDEN_ANGLE = 2.39996;

/** Height of a unit hemisphere at `distance` from its axis. */
export function getDomeHeight(distance: number): number {
  const squaredHeight = 1 - distance * distance;
  return squaredHeight > 0 ? Math.sqrt(squaredHeight) : 0;
}

/** Height of a rounded edge: 0 at the outline, 1 once `inset` reaches `bevelWidth`. */
export function getBevelHeight(inset: number, bevelWidth: number): number {
  return inset >= bevelWidth ? 1 : getDomeHeight(1 - clampToUnit(inset / bevelWidth));
}

/** A smooth pulse: 1 where `offset` is 0, and 0 from `halfWidth` on either side. */
export function getPulse(offset: number, halfWidth: number): number {
  return smoothstep(halfWidth, 0, Math.abs(offset));
}

/** Signed distance from `value` to the nearest multiple of `period`. */
export function getPeriodicOffset(value: number, period: number): number {
  return value - Math.floor(value / period + 0.5) * period;
}
