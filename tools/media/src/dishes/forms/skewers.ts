import type { Canvas } from '../engine/canvas';
import type { Finish } from '../engine/finish';
import { createLine, toWorldPoint, type Pose } from '../engine/geometry';
import { drawTube } from '../engine/tube';
import type { Component } from '../scene/scene';

const PIECES_PER_SKEWER = 6;
const PIECE_SPACING = 47;

/** Three skewers of `component` along the y axis of `pose`. */
export function drawSkewers(canvas: Canvas, component: Component, pose: Pose, finish: Finish): void {
  const elevation = canvas.getRestingHeight(pose, 90, 0.8) + 2;
  for (const x of [-62, 0, 62]) {
    const shift = canvas.random.nextOffset(12);
    drawTube(canvas, {
      curve: createLine(toWorldPoint(pose, x, shift - 180), toWorldPoint(pose, x, shift + 200)),
      length: 380,
      getRadius: () => 3.2,
      getElevation: () => elevation + 10,
      material: 'tableware',
      depthTolerance: 20,
      shader: fragment => fragment.setColor(0xd9b47c),
    });
    for (let index = 0; index < PIECES_PER_SKEWER; index++) {
      const point = toWorldPoint(pose, x, shift + (index - (PIECES_PER_SKEWER - 1) / 2) * PIECE_SPACING);
      component.appearance.cuts.default?.paint(canvas, {
        ...point,
        angle: pose.angle + canvas.random.nextOffset(0.3),
        scale: 1.2,
        elevation,
        finish,
      });
    }
  }
}
