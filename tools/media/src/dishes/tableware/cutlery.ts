import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import { createLine, toWorldPoint, type Pose } from '../engine/geometry';
import { getBevelHeight, getPeriodicOffset } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { drawTube } from '../engine/tube';

export type Utensil = 'spoon' | 'fork' | 'chopsticks';

interface Head {
  getInset: (x: number, y: number) => number;
  getHeight: (x: number, y: number) => number;
}

function getSpoonDistance(x: number, y: number): number {
  return getLength(x / (35 - (y + 145) * 0.09), (y + 145) / 52);
}

const HEADS: Record<'spoon' | 'fork', Head> = {
  spoon: {
    getInset: (x, y) => (1 - getSpoonDistance(x, y)) * 35,
    getHeight: (x, y) => 9 * getSpoonDistance(x, y) ** 2 - 4,
  },
  fork: {
    getInset: (x, y) => {
      const inset = Math.min(5 + 19 * smoothstep(-70, -125, y) - Math.abs(x), -60 - y, y + 195);
      const tineWidth = 1.2 + 3.2 * smoothstep(-200, -150, y) + 3 * smoothstep(-136, -130, y);
      return y < -130 ? Math.min(inset, tineWidth - Math.abs(getPeriodicOffset(x + 6.5, 13))) : inset;
    },
    getHeight: (_x, y) => (y + 125) ** 2 * 0.0012,
  },
};

function drawChopsticks(canvas: Canvas, pose: Pose): void {
  const color = canvas.random.pickItem([0x6a4228, 0xcfa870, 0x33292a]);
  for (const side of [-1, 1]) {
    drawTube(canvas, {
      curve: createLine(toWorldPoint(pose, side * 7, -205), toWorldPoint(pose, side * 15, 215)),
      length: 420,
      getRadius: progress => 3 + progress * 4,
      getElevation: () => 9,
      gloss: 0.4,
      material: 'tableware',
      shader: fragment => fragment.setColor(color),
    });
  }
}

export function drawUtensil(canvas: Canvas, utensil: Utensil, pose: Pose, color: Color): void {
  if (utensil === 'chopsticks') {
    drawChopsticks(canvas, pose);
    return;
  }
  const head = HEADS[utensil];
  drawStamp(
    canvas,
    { ...pose, elevation: 9 },
    {
      radius: 205,
      gloss: 0,
      material: 'metal',
      depthTolerance: 30,
      shader: fragment => {
        const { x, y } = fragment;
        if (Math.abs(x) > 42) {
          return false;
        }
        const handleWidth = 5 + 8 * smoothstep(-70, 170, y);
        const handleInset =
          y > 178 ? handleWidth - getLength(x, y - 178) : Math.min(handleWidth - Math.abs(x), y + 110);
        const headInset = head.getInset(x, y);
        fragment.setColor(color);
        fragment.height =
          headInset > 0
            ? head.getHeight(x, y) + 1.5 * getBevelHeight(Math.max(headInset, handleInset), 2)
            : 3.5 + 2.8 * getBevelHeight(handleInset, handleWidth * 0.9) + Math.sin((y + 60) / 55) * 3;
        return headInset > 0 || handleInset > 0;
      },
    },
  );
}
