import { createCircle, movePoint, shrinkRegion } from '../engine/geometry';
import { QUARTER_TURN } from '../engine/math';
import { drawDroplets } from '../layers/drizzles';
import { drawHeap } from '../layers/heaps';
import { drawLiquid } from '../layers/purees';
import { immerseComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { filterByRole, hasRole, sumGrams } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBowl, drawPlate, drawSmallBowl } from '../tableware/vessels';

const DIPPER_HEAP_COUNT = 4;

/** A swirled bowl. Bread or vegetable sticks from the recipe lie around it on a plate. */
export function drawDip(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const dippers = [
    ...scene.sides,
    ...scene.pieces.filter(component => hasRole(component, 'bread') || component.cut === 'batons'),
  ];
  const pieces = scene.pieces.filter(component => !dippers.includes(component));
  const direction = canvas.random.nextAngle();
  const plate = dippers.length > 0 ? drawPlate(stage) : undefined;
  for (let index = 0; plate && index < DIPPER_HEAP_COUNT; index++) {
    const angle = direction + (index - 1.5) * 0.78;
    drawHeap(canvas, dippers[index % dippers.length], {
      ...movePoint(plate, angle, 178),
      angle: angle + QUARTER_TURN,
      radius: 76,
    });
  }
  const well = plate ? drawSmallBowl(stage, movePoint(plate, direction, -66), 182) : drawBowl(stage);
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
  drawToppings(canvas, scene.toppings, createCircle(well, well.halfWidth * 0.66));
}
