import { getLength } from '../../shared/math';
import { createCircle, ORIGIN, shrinkRegion, toWorldPoint } from '../engine/geometry';
import { FULL_TURN, getPeriodicOffset, getPulse } from '../engine/math';
import { drawDecal } from '../engine/stamp';
import { drawToppings } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole } from '../scene/scene';
import type { Stage } from '../stage';
import { drawPan, drawPlate } from '../tableware/vessels';
import { drawBakedToppings, drawSetMixture } from './bakes';
import { listGarnishes } from './contents';
import { drawFilledFold } from './wraps';

const WEDGE_COUNT = 6;

export function drawFoldedOmelette(stage: Stage): void {
  const { canvas, scene } = stage;
  drawPlate(stage);
  const axis = { ...ORIGIN, angle: canvas.random.nextOffset(0.7) + Math.PI };
  const pose = { ...axis, ...toWorldPoint(axis, 0, 92) };
  drawFilledFold(stage, {
    pose,
    radius: 222,
    color: getMixtureColor(scene.base.filter(({ ingredientId }) => !/tomato|passata/.test(ingredientId))),
    browning: 0.4,
  });
  const top = { ...axis, halfWidth: 160, halfHeight: 85, cornerRadius: 80 };
  drawToppings(canvas, [...filterByRole(scene.pieces, 'herb'), ...listGarnishes(scene)], top, 1.1);
}

/** A frittata or a thick savoury pancake, cut into wedges in its pan. */
export function drawFrittata(stage: Stage): void {
  const well = drawPan(stage);
  drawSetMixture(stage, { ...shrinkRegion(well, 3), level: well.level });
  drawDecal(stage.canvas, ORIGIN, {
    radius: well.halfWidth,
    shader: fragment => {
      const arcOffset =
        getPeriodicOffset(Math.atan2(fragment.y, fragment.x), FULL_TURN / WEDGE_COUNT) *
        getLength(fragment.x, fragment.y);
      const cut = getPulse(arcOffset + fragment.sampleNoise(30) * 2, 3.5);
      fragment.applyBrowning(cut * 0.3);
      fragment.height = -cut * 7;
      return cut > 0;
    },
  });
  drawBakedToppings(stage, createCircle(ORIGIN, 205), 1.1);
}
