import type { Canvas } from '../engine/canvas';
import type { Finish } from '../engine/finish';
import { createArc, createCircle, type Pose } from '../engine/geometry';
import { QUARTER_TURN } from '../engine/math';
import { limitReach, scalePainter, type Painter } from '../painters/painter';
import { getPainter, hasRole, type Component } from '../scene/scene';
import { drawBread } from './bread';
import { drawGrainMound } from './grains';
import { drawNoodleNest } from './noodles';
import { drawMound } from './purees';
import { getFinish, tossComponents } from './scatter';

interface Fan {
  pose: Pose;
  length: number;
  bend?: number;
  finish?: Finish;
  elevation?: number;
}

/** Overlapping slices, or long pieces side by side, in a row along `pose`. */
export function drawFan(
  canvas: Canvas,
  painter: Painter,
  { pose, length, bend = 0.5, finish, ...fan }: Fan,
): void {
  const isShingled = painter.arrangement !== 'parallel';
  const spacing = isShingled
    ? painter.radius * 0.85
    : Math.max(17, (painter.radius ** 2 / painter.reach) * 1.45);
  const count = Math.max(2, Math.round(length / spacing) + 1);
  const curve = createArc(pose, length, isShingled ? bend : 0);
  const elevation = fan.elevation ?? canvas.getRestingHeight(pose, length / 2 + 10, 0.9) + 3;
  for (let index = 0; index < count; index++) {
    const splay = (index - count / 2) * Math.min(0.09, 4 / painter.reach) + canvas.random.nextOffset(0.04);
    const slope = { x: 0, y: isShingled ? 0.2 : 0.05 };
    painter.paint(canvas, {
      ...curve(index / (count - 1)),
      angle: pose.angle + QUARTER_TURN + splay,
      elevation,
      slope,
      finish,
      depthTolerance: 40,
    });
  }
}

/** One ingredient by itself, in the way that it naturally lies: fanned, mounded, coiled or piled. */
export function drawHeap(
  canvas: Canvas,
  component: Component,
  heap: Pose & { radius: number },
  sauce?: Partial<Finish>,
): void {
  const { radius } = heap;
  const painter = getPainter(component);
  const finish = getFinish(component, sauce);
  if (!painter) {
    drawMound(canvas, createCircle(heap, radius * 0.8), {
      color: component.appearance.color,
      height: 20,
      roughness: 0.3,
      swirlDepth: 2,
    });
  } else if (hasRole(component, 'bread')) {
    drawBread(canvas, component, { ...heap, angle: heap.angle + QUARTER_TURN, scale: radius / 150 });
  } else if (hasRole(component, 'noodle')) {
    drawNoodleNest(canvas, component, {
      center: heap,
      radius: radius * 1.1,
      elevation: canvas.getRestingHeight(heap, radius, 0.8),
      height: 22,
      finish,
    });
  } else if (hasRole(component, 'grain', 'pulse')) {
    drawGrainMound(canvas, painter, {
      center: heap,
      radius: radius * (hasRole(component, 'grain') ? 1.08 : 0.9),
      finish,
    });
  } else if (painter.arrangement) {
    drawFan(canvas, limitReach(scalePainter(painter, 1.3), radius * 1.1), {
      pose: heap,
      length: radius * 1.3,
      finish,
    });
  } else if (component.cut === 'portion') {
    limitReach(painter, radius * 1.4).paint(canvas, {
      ...heap,
      finish,
      elevation: canvas.getRestingHeight(heap, radius, 0.8),
    });
  } else {
    tossComponents(canvas, [component], createCircle(heap, radius * 1.12), {
      coverage: 1.3,
      finish: sauce,
      scale: 1.15,
    });
  }
}
