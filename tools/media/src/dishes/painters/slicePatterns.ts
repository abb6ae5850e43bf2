import { getLength, smoothstep } from '../../shared/math';
import type { Color } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import { FULL_TURN, getPeriodicOffset, getPulse } from '../engine/math';
import { sampleNoise } from '../engine/noise';
import type { PatternShader } from './ellipsoid';

/** Ovals around a slice's centre. The sizes are fractions of the slice's radius. */
interface SeedRing {
  count: number;
  radius: number;
  length: number;
  width: number;
}

const CUCUMBER_SEEDS: SeedRing = { count: 11, radius: 0.38, length: 0.13, width: 0.05 };
const TOMATO_CHAMBERS: SeedRing = { count: 4, radius: 0.52, length: 0.26, width: 0.36 };
const TOMATO_SEEDS: SeedRing = { count: 15, radius: 0.5, length: 0.1, width: 0.045 };
const BANANA_SEEDS: SeedRing = { count: 6, radius: 0.2, length: 0.06, width: 0.04 };
const KIWI_SEEDS: SeedRing = { count: 19, radius: 0.42, length: 0.07, width: 0.035 };

function getPolarAngle(fragment: Fragment): number {
  return Math.atan2(fragment.y, fragment.x);
}

function getSeedCoverage(ring: SeedRing, distance: number, angle: number): number {
  const tangentialOffset = getPeriodicOffset(angle, FULL_TURN / ring.count) * distance;
  const radialOffset = distance - ring.radius - 0.03 * Math.sin(angle * 7);
  return smoothstep(1, 0.7, getLength(radialOffset / ring.length, tangentialOffset / ring.width));
}

export function shadeCucumber(fragment: Fragment, distance: number): void {
  const angle = getPolarAngle(fragment);
  const seed = getSeedCoverage(CUCUMBER_SEEDS, distance, angle);
  fragment.mixColor(
    0xbcd78c,
    smoothstep(0.62, 0.5, distance + 0.07 * Math.sin(angle * 3)) * smoothstep(0.05, 0.2, distance) * 0.8,
  );
  fragment.mixColor(0xf7f8dc, seed);
  fragment.height += seed * 0.4;
}

/** The faint seeds of a courgette, an aubergine or an okra pod. */
export function shadeSoftSeeds(fragment: Fragment, distance: number): void {
  fragment.applyBrowning(getSeedCoverage(CUCUMBER_SEEDS, distance, getPolarAngle(fragment)) * 0.18);
}

export function shadeTomato(fragment: Fragment, distance: number): void {
  const angle = getPolarAngle(fragment);
  const chamber = getSeedCoverage(TOMATO_CHAMBERS, distance, angle);
  fragment.mixColor(0xbf2f14, chamber);
  fragment.mixColor(0xf0b840, getSeedCoverage(TOMATO_SEEDS, distance, angle) * chamber);
  fragment.height += chamber * (fragment.sampleNoise(6) * 0.9 - 0.7);
}

export function shadeBanana(fragment: Fragment, distance: number): void {
  const angle = getPolarAngle(fragment);
  fragment.mixColor(0xe6c672, smoothstep(0.65, 0.1, distance + 0.14 * Math.sin(angle * 3)) * 0.8);
  fragment.mixColor(0x77552f, getSeedCoverage(BANANA_SEEDS, distance, angle) * 0.6);
}

export function shadeKiwi(fragment: Fragment, distance: number): void {
  const angle = getPolarAngle(fragment);
  fragment.mixColor(0xd5e58a, Math.sin(angle * 30) * 0.3 * smoothstep(0.9, 0.4, distance));
  fragment.mixColor(0xf3f3c4, smoothstep(0.33, 0.22, distance));
  fragment.mixColor(0x1f1a12, getSeedCoverage(KIWI_SEEDS, distance, angle));
}

export function shadeFig(fragment: Fragment, distance: number): void {
  const pulp = smoothstep(0.76, 0.62, distance + sampleNoise(getPolarAngle(fragment) * 6, 3) * 0.08);
  fragment.mixColor(0xb8303c, pulp);
  fragment.mixColor(0xf0b878, pulp * smoothstep(0.15, 0.5, fragment.sampleNoise(2.4)) * 0.8);
}

export function shadeCitrus(fragment: Fragment, distance: number): void {
  const angle = getPolarAngle(fragment);
  const membraneOffset = getPeriodicOffset(angle, FULL_TURN / 9) * distance;
  const pith = Math.max(
    getPulse(membraneOffset, 0.045),
    smoothstep(0.78, 0.83, distance - Math.abs(membraneOffset) * 0.12),
  );
  fragment.mixColor(0xfff8dc, pith * 0.9);
  fragment.height += (1 - pith) * sampleNoise(angle * 12, distance * 4) * 0.4;
}

export function shadeEggYolk(fragment: Fragment): void {
  const yolk = smoothstep(23, 21, getLength(fragment.x + 5, fragment.y) + fragment.sampleNoise(9));
  fragment.mixColor(0xf9bc2e, yolk);
  fragment.mixColor(0xfddc6c, yolk * (0.35 + fragment.sampleNoise(7) * 0.6));
  fragment.height += yolk * (fragment.sampleNoise(4) * 0.6 - 1);
  fragment.gloss *= 1 - yolk;
}

/** Concentric layers, as in a leek, an onion or a beetroot. */
export function createLayerPattern({ color, spacing }: { color: Color; spacing: number }): PatternShader {
  return (fragment, distance) => {
    const boundary = getPulse(getPeriodicOffset(distance, spacing), spacing * 0.3);
    fragment.mixColor(color, boundary * 0.55);
    fragment.height -= boundary * 0.35;
  };
}
