import type { Canvas } from '../engine/canvas';
import { movePoint, toWorldPoint, type Region } from '../engine/geometry';
import { FULL_TURN, QUARTER_TURN } from '../engine/math';
import { getFinish } from '../layers/scatter';
import { getPainter, hasRole, type Component } from '../scene/scene';
import { isCenterpiece } from './contents';

const EGG_COUNT = 3;

/** Lays the fillets or whole eggs among `components` on the food in `region`. A wide vessel gets two fillets. */
export function drawCenterpieces(canvas: Canvas, components: Component[], region: Region): void {
  const { random } = canvas;
  for (const component of components.filter(isCenterpiece)) {
    const startAngle = random.nextAngle();
    const eggPoints = Array.from({ length: EGG_COUNT }, (_, index) =>
      movePoint(region, startAngle + (index * FULL_TURN) / EGG_COUNT, region.halfHeight * 0.52),
    );
    const filletPoints = (region.halfWidth > region.halfHeight ? [-105, 105] : [0]).map(x =>
      toWorldPoint(region, x, random.nextOffset(18)),
    );
    for (const point of hasRole(component, 'egg') ? eggPoints : filletPoints) {
      const angle = region.angle + QUARTER_TURN + random.nextFloat(0.1, 0.45);
      getPainter(component)?.paint(canvas, {
        ...point,
        angle,
        elevation: canvas.getRestingHeight(point, 70, 0.7) - 4,
        finish: getFinish(component),
      });
    }
  }
}
