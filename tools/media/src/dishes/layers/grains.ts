import { getLength } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import { deepenColor, mixColors } from '../engine/color';
import type { Finish } from '../engine/finish';
import { getDistance, movePoint, type Point } from '../engine/geometry';
import { GOLDEN_ANGLE } from '../engine/math';
import { sampleNoise } from '../engine/noise';
import { drawStamp } from '../engine/stamp';
import type { Painter } from '../painters/painter';

const GRAIN_COVERAGE = 1.5;

interface GrainMound {
  center: Point;
  radius: number;
  finish?: Finish;
}

/** A mound of single grains or pulses over a solid core that hides the gaps. */
export function drawGrainMound(
  canvas: Canvas,
  painter: Painter,
  { center, radius, finish }: GrainMound,
): void {
  const { random } = canvas;
  const floor = canvas.getRestingHeight(center, radius * 0.9, 0.85) + 3;
  const getMoundHeight = (distance: number): number =>
    floor + Math.min(30, radius * 0.3) * (1 - (distance / radius) ** 2);
  const coreColor = deepenColor(
    mixColors(painter.color, finish?.sauceColor ?? 0, finish?.sauceAmount ?? 0),
    0.25,
  );
  drawStamp(
    canvas,
    { x: center.x, y: center.y, elevation: -1.5 },
    {
      radius: radius * 0.92,
      gloss: 0,
      shader: fragment => {
        fragment.setColor(coreColor);
        fragment.height = getMoundHeight(getLength(fragment.x, fragment.y));
        return true;
      },
    },
  );

  const count = Math.ceil((radius / painter.radius) ** 2 * GRAIN_COVERAGE);
  for (let index = count; index > 0; index--) {
    const angle = index * GOLDEN_ANGLE;
    const lobe = 0.97 + 0.1 * sampleNoise(Math.cos(angle) * 1.6 + center.x, Math.sin(angle) * 1.6 + floor);
    const spiralPoint = movePoint(center, angle, radius * lobe * Math.sqrt(index / count));
    const point = movePoint(spiralPoint, random.nextAngle(), random.nextFloat(0, painter.radius));
    const clump = sampleNoise(point.x / 26, point.y / 26) * 6;
    const elevation = getMoundHeight(getDistance(point, center)) + clump + random.nextFloat(0, 2.5);
    painter.paint(canvas, { ...point, elevation, finish, depthTolerance: 1.5 });
  }
}
