import { createCircle, movePoint, ORIGIN, shrinkRegion } from '../engine/geometry';
import { QUARTER_TURN } from '../engine/math';
import { drawDroplets } from '../layers/drizzles';
import { drawHeap } from '../layers/heaps';
import { drawLiquid } from '../layers/purees';
import { immerseComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { filterByRole, hasRole, sumGrams, type Component } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBoard, drawPlate, drawSmallBowl } from '../tableware/vessels';
import { listSolids } from './contents';

const DIPPER_HEAP_COUNT = 4;

/** A swirled bowl. Bread or vegetable sticks from the recipe lie around it on a plate. */
export function drawDip(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const isDipper = (component: Component): boolean =>
    hasRole(component, 'bread') || component.cut === 'batons' || component.ingredientId === 'radishes';
  const dippers = [...scene.sides, ...[...scene.pieces, ...scene.toppings].filter(isDipper)];
  const pieces = listSolids(scene).filter(
    component => !dippers.includes(component) && !scene.base.includes(component),
  );
  const toppings = scene.toppings.filter(component => !dippers.includes(component));
  const direction = canvas.random.nextAngle();
  const hasDippers = dippers.length > 0;
  const plate = hasDippers ? drawPlate(stage) : drawBoard(stage, createCircle(ORIGIN, 268));
  for (let index = 0; hasDippers && index < DIPPER_HEAP_COUNT; index++) {
    const angle = direction + (index - 1.5) * 0.78;
    drawHeap(canvas, dippers[index % dippers.length], {
      ...movePoint(plate, angle, 178),
      angle: angle + QUARTER_TURN,
      radius: 76,
    });
  }
  const well = drawSmallBowl(
    stage,
    movePoint(plate, direction, hasDippers ? -66 : -16),
    hasDippers ? 182 : 222,
  );
  drawLiquid(canvas, well, {
    color,
    level: well.level,
    roughness: scene.texture === 'smooth' ? 0.5 : 1.4,
    swirlDepth: 5,
    gloss: 0.5,
  });
  const share = sumGrams(pieces) / (sumGrams([...pieces, ...scene.base]) + 1);
  immerseComponents(canvas, pieces, well, {
    level: well.level + 2,
    color,
    coverage: share * (0.5 + share),
    sauceAmount: 0.4 * (1 - share),
    scale: 0.8,
  });
  for (const { appearance } of filterByRole(scene.base, 'oil')) {
    drawDroplets(canvas, shrinkRegion(well, 30), { color: appearance.color, count: 18 });
  }
  drawToppings(canvas, toppings, createCircle(well, well.halfWidth * 0.66));
}
