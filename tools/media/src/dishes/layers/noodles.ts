import type { Canvas } from '../engine/canvas';
import { createColorRange } from '../engine/color';
import type { Finish } from '../engine/finish';
import { getDistance, movePoint, type Point } from '../engine/geometry';
import { FULL_TURN } from '../engine/math';
import { drawTube } from '../engine/tube';
import type { Component } from '../scene/scene';

const TWIRL_COUNT = 5;

interface NoodleNest {
  center: Point;
  radius: number;
  elevation: number;
  /** Height of the nest's centre above its edge. */
  height: number;
  finish: Finish;
}

/** Loops around the centre, with a few tighter twirls on top. */
export function drawNoodleNest(canvas: Canvas, { appearance }: Component, nest: NoodleNest): void {
  const { random } = canvas;
  const { radius: strandRadius = 4, roundness = 1 } = appearance.noodle ?? {};
  const colors = createColorRange(appearance.color);
  const strandCount = Math.round((nest.radius * 3.4) / strandRadius);
  for (let index = 0; index < strandCount; index++) {
    const isTwirl = index > strandCount * 0.55;
    const center = isTwirl
      ? movePoint(nest.center, (index * FULL_TURN) / TWIRL_COUNT + random.nextOffset(0.12), nest.radius * 0.4)
      : movePoint(nest.center, random.nextAngle(), random.nextFloat(0, nest.radius * 0.16));
    const loopRadius =
      nest.radius * (isTwirl ? random.nextFloat(0.12, 0.46) : 0.86 * Math.sqrt(random.nextFloat(0.03, 1)));
    const [startAngle, sweep, phase] = [random.nextAngle(), random.nextFloat(2.2, 4.2), random.nextAngle()];
    const lift = random.nextFloat(6, 14) + (isTwirl ? 6 : 0);
    drawTube(canvas, {
      curve: progress =>
        movePoint(
          center,
          startAngle + progress * sweep,
          loopRadius + Math.sin(progress * 6 + phase) * nest.radius * 0.04,
        ),
      length: loopRadius * sweep,
      getRadius: () => strandRadius,
      getElevation: (progress, point) => {
        const dome = nest.height * (1 - (getDistance(point, nest.center) / nest.radius) ** 2);
        return (
          nest.elevation +
          Math.max(
            0,
            dome +
              lift * Math.sqrt(Math.abs(Math.sin(progress * Math.PI))) -
              8 +
              Math.sin(progress * 9 + phase) * 2,
          )
        );
      },
      roundness,
      gloss: 0.55,
      finish: nest.finish,
      shader: fragment => fragment.setColorBetween(colors, fragment.variation * 0.6),
    });
  }
}
