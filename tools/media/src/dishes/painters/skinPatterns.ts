import { getLength, smoothstep } from '../../shared/math';
import type { Fragment } from '../engine/fragment';
import { getDomeHeight, getPeriodicOffset, getPulse } from '../engine/math';

/** Distance from the fragment to the nearest point of a hexagonal grid, as a fraction of `spacing`. */
export function getCellDistance(fragment: Fragment, spacing: number): number {
  const rowPeriod = spacing * Math.sqrt(3);
  const offsetX = Math.abs(getPeriodicOffset(fragment.x, spacing));
  const offsetY = Math.abs(getPeriodicOffset(fragment.y, rowPeriod));
  return (
    Math.min(getLength(offsetX, offsetY), getLength(spacing / 2 - offsetX, rowPeriod / 2 - offsetY)) / spacing
  );
}

/** The groove along a chickpea, an oat flake or a barley grain. */
export function shadeCrease(fragment: Fragment): void {
  const crease = getPulse(fragment.y - fragment.variation * 1.5, 1.3) * smoothstep(-7, 3, fragment.x);
  fragment.height -= crease * 0.6;
  fragment.applyBrowning(crease * 0.25);
}

export function shadeLengthwiseGrain(fragment: Fragment): void {
  const grain = fragment.sampleNoise(16, 1.8);
  fragment.scaleBrightness(1 + grain * 0.12);
  fragment.height += grain * 0.3;
}

export function shadeWrinkles(fragment: Fragment): void {
  const wrinkle = fragment.sampleNoise(10, 3.5);
  fragment.scaleBrightness(1 + wrinkle * 0.2);
  fragment.height += wrinkle * 1.3;
}

/** The lobes of a walnut or pecan half. */
export function shadeKernelLobes(fragment: Fragment): void {
  const groove = getPulse(getPeriodicOffset(fragment.y + fragment.sampleNoise(6) * 4, 8), 2.4);
  fragment.applyBrowning(groove * 0.55);
  fragment.height -= groove * 2.2;
}

export function shadeBrownEdge(fragment: Fragment, distance: number): void {
  fragment.applyBrowning(smoothstep(0.72, 1, distance) * 0.6);
}

export function shadeBlueberryCrown(fragment: Fragment): void {
  const x = fragment.x - fragment.variation * 6;
  const distance = getLength(x, fragment.y) + Math.sin(Math.atan2(fragment.y, x) * 5) * 0.6;
  fragment.mixColor(0x15142a, smoothstep(4, 2.6, distance));
  fragment.height += getPulse(distance - 4, 1.8) * 0.9 - smoothstep(4, 2, distance) * 1.6;
}

export function shadeDrupelets(fragment: Fragment): void {
  const bump = getDomeHeight(getCellDistance(fragment, 8) * 1.8);
  fragment.scaleBrightness(0.72 + bump * 0.34);
  fragment.height += bump * 3;
}

export function shadeStrawberrySeeds(fragment: Fragment): void {
  const cellDistance = getCellDistance(fragment, 8);
  fragment.mixColor(0xf3cf6a, smoothstep(0.17, 0.08, cellDistance));
  fragment.height -= smoothstep(0.35, 0, cellDistance) * 0.8;
  fragment.mixColor(
    0x4c8a2c,
    smoothstep(-19, -21, fragment.x - Math.abs(getPeriodicOffset(fragment.y, 10)) * 1.6 + 4),
  );
}

export function shadeStrawberryCore(fragment: Fragment, distance: number): void {
  const core = getLength((fragment.x + 8) / 26, fragment.y / 9);
  const ray = smoothstep(0.7, 1, Math.sin(Math.atan2(fragment.y, fragment.x + 6) * 15));
  fragment.mixColor(
    0xffe0d2,
    smoothstep(1.25, 0.65, core) * 0.8 + ray * 0.3 * smoothstep(0.95, 0.6, distance),
  );
  fragment.mixColor(0xf58a7a, smoothstep(0.5, 0.1, core) * 0.8);
  fragment.mixColor(0xd4141e, smoothstep(0.68, 0.97, distance));
  fragment.height = 5 + 7 * getDomeHeight(Math.max(0, distance - 0.84) / 0.16);
}

export function shadePeelPores(fragment: Fragment): void {
  fragment.height += fragment.sampleNoise(3) * 0.22;
}

/** The hollow around the stalk of a whole fruit. */
export function shadeStalkHollow(fragment: Fragment): void {
  const [x, y] = [fragment.x - 10, fragment.y];
  const distance = getLength(x, y);
  fragment.scaleBrightness(1 + Math.sin(Math.atan2(y, x) * 17 + fragment.sampleNoise(20) * 6) * 0.03);
  fragment.mixColor(0xb9b048, smoothstep(20, 2, distance) * 0.7);
  fragment.mixColor(0x4a3018, smoothstep(3.5, 2, getLength(Math.max(Math.abs(x - 5) - 6, 0), y)));
  fragment.height -= smoothstep(20, 0, distance) * 8;
}

export function shadeGarlicCloves(fragment: Fragment, distance: number): void {
  const groove = getPulse(Math.sin(Math.atan2(fragment.y, fragment.x) * 4), 0.5) * distance;
  fragment.mixColor(0xc4a4a8, groove * 0.5);
  fragment.mixColor(0xcdb48c, smoothstep(0.2, 0.08, distance));
  fragment.height += smoothstep(0.3, 0, distance) * 9 - groove * 3;
}

/** The rings across a carrot or a piece of ginger. */
export function shadeRootRings(fragment: Fragment): void {
  const ring = smoothstep(0.15, 0.5, fragment.sampleNoise(5, 40));
  fragment.applyBrowning(ring * 0.14);
  fragment.height -= ring * 0.7;
}

export function shadeFreckles(fragment: Fragment): void {
  fragment.applyBrowning(smoothstep(0.45, 0.7, fragment.sampleNoise(3.5)) * 0.5);
  fragment.height += fragment.sampleNoise(9) * 0.6;
}

/** The coarse surface of mince, curds and crumbs. */
export function shadeCoarseSurface(fragment: Fragment): void {
  const lump = fragment.sampleNoise(7);
  fragment.applyBrowning(-lump * 0.2);
  fragment.height += lump * 1.8;
}
