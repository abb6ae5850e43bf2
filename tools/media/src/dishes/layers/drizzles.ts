import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import { createColorRange, WHITE, type Color } from '../engine/color';
import {
  createBoxOutline,
  getArea,
  getBoundingRadius,
  shrinkRegion,
  toWorldPoint,
  type Region,
} from '../engine/geometry';
import { FULL_TURN, getDomeHeight, getPeriodicOffset } from '../engine/math';
import { drawDecal } from '../engine/stamp';
import { drawTube } from '../engine/tube';
import { pickPoint } from './scatter';

const DUSTING_OVERSHOOT = 60;
const AREA_PER_SPECK = 130;

/** A spiral of cream or purée, stirred into a level surface. */
export function drawSwirl(canvas: Canvas, region: Region, color: Color, widthScale = 1): void {
  const radius = Math.min(region.halfWidth, region.halfHeight) * 0.82;
  const pitch = radius / canvas.random.nextFloat(2, 3.2);
  drawDecal(
    canvas,
    { x: region.x, y: region.y },
    {
      radius,
      shader: fragment => {
        const { x, y } = fragment;
        const distance = getLength(x, y);
        const offset = getPeriodicOffset(
          distance + (Math.atan2(y, x) / FULL_TURN) * pitch + fragment.sampleNoise(90) * pitch * 0.28,
          pitch,
        );
        const halfWidth =
          pitch *
          widthScale *
          (0.17 + fragment.sampleNoise(70) * 0.16) *
          smoothstep(radius, radius * 0.7, distance);
        const amount = smoothstep(0, 4, halfWidth - Math.abs(offset));
        fragment.mixColor(color, amount * 0.92);
        fragment.height = amount * 0.5;
        return true;
      },
    },
  );
}

/** A zigzag of syrup or dressing over whatever is in `region`. */
export function drawDrizzle(canvas: Canvas, region: Region, color: Color): void {
  const { random } = canvas;
  const size = Math.min(region.halfWidth, region.halfHeight) * 0.78;
  const pose = { x: region.x, y: region.y, angle: random.nextAngle() };
  const sweep = Math.PI * (2.5 + size / 45);
  const phase = random.nextAngle();
  const colors = createColorRange(color);
  drawTube(canvas, {
    curve: progress => {
      const along = (progress * 2 - 1) * 0.85;
      const across =
        Math.sin(progress * sweep) * getDomeHeight(along) * (0.85 + 0.15 * Math.sin(progress * 11 + phase));
      return toWorldPoint(
        pose,
        (along - (Math.sin(progress * sweep * 2) * 1.3) / sweep + across * across * 0.15) * size,
        across * size,
      );
    },
    length: sweep * size * 0.6,
    getRadius: progress =>
      (4 + Math.sin(progress * 37 + phase) * 1.2) * smoothstep(-0.02, 0.08, Math.min(progress, 1 - progress)),
    roundness: 0.5,
    stiffness: 3,
    gloss: 0.95,
    depthTolerance: 8,
    shader: (fragment, distance) => fragment.setColorBetween(colors, distance * 0.7),
  });
}

/** Beads of oil or melted butter. */
export function drawDroplets(
  canvas: Canvas,
  region: Region,
  { color, count }: { color: Color; count: number },
): void {
  for (let index = 0; index < count; index++) {
    const radius = 2.5 + canvas.random.nextFloat() ** 2 * 8;
    drawDecal(canvas, pickPoint(canvas.random, region, 18), {
      radius,
      shader: fragment => {
        const distance = getLength(fragment.x, fragment.y) / radius;
        fragment.mixColor(color, smoothstep(1, 0.8, distance) * 0.62);
        fragment.gloss = 0.9;
        fragment.height = getDomeHeight(distance) * radius * 0.07;
        return true;
      },
    });
  }
}

/** Makes a surface look transparent: darker where it is deep, with the reflection of a window. */
export function drawClarity(canvas: Canvas, region: Region): void {
  const radius = region.halfWidth;
  drawDecal(
    canvas,
    { ...region, angle: 0 },
    {
      radius,
      shader: fragment => {
        const [x, y] = [fragment.x / radius, fragment.y / radius];
        const distance = getLength(x, y);
        fragment.applyBrowning(smoothstep(1.05, 0.2, getLength(x + 0.1, y + 0.12)) * 0.24);
        fragment.mixColor(
          WHITE,
          smoothstep(0.82, 1, distance) * 0.25 +
            smoothstep(0.09, 0.06, Math.abs(distance - 0.72)) * smoothstep(0.78, 0.95, -x - y) * 0.35,
        );
        return true;
      },
    },
  );
}

/** Sifted powder as evenly spread specks. On a round, pale dish a spot resembles a breast, and a stripe a scar. */
export function drawDusting(canvas: Canvas, region: Region, color: Color): void {
  const dustedRegion = shrinkRegion(region, -DUSTING_OVERSHOOT);
  for (let count = getArea(dustedRegion) / AREA_PER_SPECK; count > 0; count--) {
    const radius = 1 + canvas.random.nextFloat() ** 3 * 1.5;
    drawDecal(canvas, pickPoint(canvas.random, dustedRegion, canvas.random.nextFloat(0, DUSTING_OVERSHOOT)), {
      radius,
      shader: fragment => {
        fragment.mixColor(
          color,
          smoothstep(radius + 0.4, radius - 0.6, getLength(fragment.x, fragment.y)) * 0.7,
        );
        return true;
      },
    });
  }
}

/** Patches of melted, browned cheese. */
export function drawMeltedCheese(canvas: Canvas, region: Region, color: Color): void {
  const outline = createBoxOutline(region);
  drawDecal(canvas, region, {
    radius: getBoundingRadius(region),
    shader: fragment => {
      const thickness =
        fragment.sampleNoise(52) + 0.22 - smoothstep(30, 0, outline(fragment.x, fragment.y)) * 1.2;
      const amount = smoothstep(0, 0.16, thickness);
      fragment.mixColor(color, amount * 0.88);
      fragment.applyBrowning(amount * smoothstep(0.1, 0.9, fragment.sampleNoise(19) + thickness * 0.4) * 0.8);
      fragment.height = smoothstep(0, 0.4, thickness) * 3;
      fragment.gloss = 0.65;
      return amount > 0;
    },
  });
}
