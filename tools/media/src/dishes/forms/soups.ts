import { deepenColor, mixColors } from '../engine/color';
import { createCircle, movePoint, ORIGIN, shrinkRegion } from '../engine/geometry';
import { drawBread } from '../layers/bread';
import { drawClarity, drawDroplets } from '../layers/drizzles';
import { drawHeap } from '../layers/heaps';
import { drawNoodleNest } from '../layers/noodles';
import { drawLiquid } from '../layers/purees';
import { getFinish, immerseComponents } from '../layers/scatter';
import { arrangeToppings, drawToppings } from '../layers/toppings';
import {
  filterByRole,
  findByRole,
  hasRole,
  rejectByRole,
  sumGrams,
  type Component,
  type Scene,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawBowl, drawPan, type Well } from '../tableware/vessels';
import { drawCenterpieces } from './centerpieces';
import { getSauceGrams, isCenterpiece, isClear, listGarnishes, listPepper, listSolids } from './contents';
import { drawEnrichment, drawServingBowl } from './porridge';

/** Bread that is served with a soup lies on the linen, partly under the bowl. */
function drawSideBread({ canvas, scene, theme }: Stage): void {
  const bread = findByRole(scene.sides, 'bread');
  if (bread && scene.texture !== 'smooth') {
    drawBread(canvas, bread, {
      x: -theme.side * 315,
      y: 40,
      angle: canvas.random.nextOffset(0.4),
      scale: 0.72,
      elevation: 12,
    });
  }
}

function drawCookingFat({ canvas, scene }: Stage, well: Well): void {
  const oil = findByRole(scene.base, 'oil');
  if (oil) {
    drawDroplets(canvas, well, {
      color: mixColors(deepenColor(scene.baseColor, 0.5), oil.appearance.color, 0.5),
      count: 26,
    });
  }
}

export function drawSmoothSoup(stage: Stage): void {
  const { canvas, scene } = stage;
  drawSideBread(stage);
  const well = drawServingBowl(stage);
  const swirlDepth = scene.toppings.length > 1 ? 0.8 : canvas.random.nextFloat(0.9, 2);
  drawLiquid(canvas, well, { color: scene.baseColor, level: well.level, roughness: 0.35, swirlDepth });
  drawEnrichment(stage, well);
  arrangeToppings(canvas, [...scene.toppings, ...listPepper(scene)], well);
}

export function drawChunkySoup(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const eggs = filterByRole(listSolids(scene), 'egg').filter(({ cut }) => cut !== 'crumbled');
  const solids = rejectByRole(listSolids(scene), 'bread').filter(component => !eggs.includes(component));
  drawSideBread(stage);
  const well = drawBowl(stage);
  const { level } = well;
  drawLiquid(canvas, well, { color, level, roughness: 0.3, gloss: 0.85 });
  if (isClear(scene) && getSauceGrams(scene) < 35) {
    drawClarity(canvas, well);
  }
  const pieces = rejectByRole(solids, 'noodle');
  // A first layer lies almost under the surface, which gives the broth depth.
  immerseComponents(canvas, pieces, well, { level: level - 3, color, coverage: 0.3, sauceAmount: 0.5 });
  drawCookingFat(stage, well);
  for (const noodle of filterByRole(solids, 'noodle')) {
    const finish = getFinish(noodle, { sauceColor: color, sauceAmount: 0.1, liquidLevel: level + 2 });
    drawNoodleNest(canvas, noodle, { center: well, radius: 195, elevation: level - 5, height: 4, finish });
  }
  const surfaceLevel = solids.length > pieces.length ? level + 10 : level;
  immerseComponents(canvas, pieces, shrinkRegion(well, 6), {
    level: surfaceLevel,
    color,
    coverage: Math.min(0.7, sumGrams(pieces) / 320),
    scale: 1.12,
  });
  drawToppings(canvas, [...eggs, ...listGarnishes(scene)], shrinkRegion(well, 40), 1.1);
}

/** Barley and the like are cooked in a stew. Rice and couscous go beside it. */
function isServedApart(component: Component, scene: Scene): boolean {
  const isAccompaniment =
    scene.sides.includes(component) || /rice|^couscous|bulgur/.test(component.ingredientId);
  return hasRole(component, 'grain', 'noodle') && isAccompaniment && component.grams > 70;
}

export function drawStew(stage: Stage): void {
  const { canvas, scene, theme } = stage;
  const color = scene.baseColor;
  const solids = rejectByRole(listSolids(scene), 'bread');
  const starch = solids.find(component => isServedApart(component, scene));
  const pieces = solids.filter(component => component !== starch && !isCenterpiece(component));
  drawSideBread(stage);
  const well = !starch && canvas.random.nextBoolean(0.45) ? drawPan(stage) : drawBowl(stage);
  const { level } = well;
  drawLiquid(canvas, well, { color, level, roughness: 1.6 });
  immerseComponents(canvas, pieces, well, { level: level - 2, color, coverage: 0.35, sauceAmount: 0.5 });
  drawCookingFat(stage, well);
  immerseComponents(canvas, pieces, well, {
    level: level + 2,
    color,
    coverage: 0.8,
    sauceAmount: 0.22,
    scale: 1.2,
  });
  const starchDirection = (theme.side > 0 ? Math.PI : 0) + canvas.random.nextOffset(0.8);
  if (starch) {
    drawHeap(canvas, starch, { ...movePoint(ORIGIN, starchDirection, 108), angle: 0, radius: 122 });
  }
  const center = movePoint(ORIGIN, starchDirection, starch ? -62 : 0);
  drawCenterpieces(canvas, solids, createCircle(center, starch ? 150 : 225));
  drawToppings(canvas, listGarnishes(scene), createCircle(center, starch ? 140 : 175), 1.1);
}
