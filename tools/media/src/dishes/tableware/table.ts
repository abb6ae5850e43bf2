import { smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import { getLuminance } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import { createBoxOutline } from '../engine/geometry';
import { getBevelHeight, getPeriodicOffset, getPulse } from '../engine/math';
import { sampleNoise } from '../engine/noise';
import { drawStamp } from '../engine/stamp';
import type { Theme } from './themes';

const PLANK_WIDTH = 190;
const TILE_SIZE = 170;
/** Large enough to fill every camera's view. */
const TABLE_RADIUS = 1000;

export function shadeWoodGrain(fragment: Fragment, plankIndex = 0): void {
  const across = fragment.y + sampleNoise(fragment.x / 420 + plankIndex * 7, fragment.y / 130) * 18;
  const grain = sampleNoise(fragment.x / 420 + plankIndex * 9, across / 13);
  fragment.scaleBrightness(1 + grain * 0.11 + sampleNoise(fragment.x / 160, across / 3.2) * 0.06);
}

const SURFACE_SHADERS: Record<Theme['surface'], (fragment: Fragment) => void> = {
  plaster: fragment => fragment.scaleBrightness(1 + fragment.sampleNoise(120) * 0.035),
  wood: fragment => {
    shadeWoodGrain(fragment, Math.floor(fragment.y / PLANK_WIDTH));
    fragment.scaleBrightness(1 - getPulse(getPeriodicOffset(fragment.y, PLANK_WIDTH), 2.2) * 0.3);
  },
  marble: fragment => {
    const vein = fragment.sampleNoise(420, 240) + fragment.sampleNoise(50) * 0.07;
    fragment.mixColor(0xaaa8a8, getPulse(vein, 0.035) * 0.2 + getPulse(vein, 0.3) * 0.1);
  },
  tiles: fragment => {
    const groutDistance = Math.min(
      Math.abs(getPeriodicOffset(fragment.x, TILE_SIZE)),
      Math.abs(getPeriodicOffset(fragment.y, TILE_SIZE)),
    );
    fragment.scaleBrightness(1 + fragment.sampleNoise(140) * 0.03);
    fragment.height = smoothstep(1, 6, groutDistance) * 1.2 - 1.2;
  },
};

export function drawTable(canvas: Canvas, { surface, tableColor }: Theme): void {
  const shadeSurface = SURFACE_SHADERS[surface];
  drawStamp(
    canvas,
    { x: 0, y: canvas.random.nextOffset(80), angle: canvas.random.nextOffset(0.25), elevation: 0 },
    {
      radius: TABLE_RADIUS,
      isBackground: true,
      gloss: 0,
      material: 'tableware',
      depthTolerance: Infinity,
      shader: fragment => {
        fragment.setColor(tableColor);
        fragment.height = 0;
        shadeSurface(fragment);
        return true;
      },
    },
  );
}

/** Each returns how much of the accent color is at a point of the cloth. */
const LINEN_PATTERNS: ((x: number, y: number) => number)[] = [
  () => 0,
  x => smoothstep(7, 5, Math.abs(Math.abs(x) - 135)) * 0.7 + getPulse(Math.abs(x) - 117, 3) * 0.7,
  x => getPulse(getPeriodicOffset(x, 34), 4) * 0.5,
  (x, y) =>
    (smoothstep(15, 13, Math.abs(getPeriodicOffset(x, 56))) +
      smoothstep(15, 13, Math.abs(getPeriodicOffset(y, 56)))) *
    0.22,
];

export function drawLinen(canvas: Canvas, { linenColor, side }: Theme): void {
  const { random } = canvas;
  const outline = createBoxOutline({ halfWidth: 175, halfHeight: 290, cornerRadius: 5 });
  const getPattern = random.pickItem(LINEN_PATTERNS);
  const accentColor = getLuminance(linenColor) > 0.8 ? 0x8a9aa4 : 0xfaf6ec;
  const phase = random.nextAngle();
  const placement = {
    x: -side * 240,
    y: random.nextFloat(40, 140),
    angle: random.nextFloat(0.25, 0.6) * random.pickItem([1, -1]),
    elevation: 0,
  };
  drawStamp(canvas, placement, {
    radius: 350,
    isBackground: true,
    gloss: 0,
    material: 'tableware',
    shader: fragment => {
      if (Math.abs(fragment.x) > 185) {
        return false;
      }
      const fold =
        Math.sin(fragment.x / 21 + phase + Math.sin(fragment.y / 150 + fragment.x / 60) * 1.8) *
        Math.sin(fragment.x / 83 + fragment.y / 210 + phase);
      const x = fragment.x + fold * 5;
      const y = fragment.y + fold * 4;
      const inset = outline(x, y);
      fragment.setColor(linenColor);
      fragment.mixColor(accentColor, getPattern(x, y));
      fragment.scaleBrightness(1 + (sampleNoise(x / 2, y / 14) + sampleNoise(x / 14, y / 2)) * 0.028);
      fragment.height =
        2 + (fold + 1) * (fold + 1) * 2.2 + smoothstep(11, 8, inset) * getBevelHeight(inset, 3);
      return inset > 0;
    },
  });
}
