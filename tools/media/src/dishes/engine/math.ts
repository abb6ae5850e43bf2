export const FULL_TURN = 2 * Math.PI;
export const QUARTER_TURN = Math.PI / 2;
export const GOLDEN_ANGLE = 2.39996;

export function clampToUnit(value: number): number {
  if (value < 0) {
    return 0;
  }
  return value > 1 ? 1 : value;
}

/** Hermite interpolation: 0 at `start`, 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const ratio = clampToUnit((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

/** `Math.hypot` guards against overflow, which makes it several times slower in a pixel loop. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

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
