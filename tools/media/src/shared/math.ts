export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Eases from 0 at `start` to 1 at `end`. Unlike three's version, `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clampToUnit((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Math.hypot is several times slower, which matters in per-pixel loops. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}
