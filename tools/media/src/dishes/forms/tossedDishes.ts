import { movePoint, ORIGIN, shrinkRegion, type Region } from '../engine/geometry';
import { drawGrainMound } from '../layers/grains';
import { drawHeap } from '../layers/heaps';
import { drawNoodleNest } from '../layers/noodles';
import { drawLiquid, drawMound } from '../layers/purees';
import { getFinish, tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import {
  filterByRole,
  findByRole,
  getPainter,
  hasRole,
  rejectByRole,
  sumGrams,
  type Component,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawPan, drawPlate, drawShallowBowl, drawTray, type Well } from '../tableware/vessels';
import { drawCenterpieces } from './centerpieces';
import {
  getCoating,
  getLightCoating,
  getSauceGrams,
  isCenterpiece,
  listGarnishes,
  listSolids,
} from './contents';

/** From this `sauceAmount`, there is enough sauce to pool under the food. */
const POOLING_SAUCE_AMOUNT = 0.38;

/** Noodles, or pieces so small and so many that the other pieces lie on them. */
function isBed(component: Component): boolean {
  const isFine = (getPainter(component)?.radius ?? Infinity) < 8;
  return (
    component.grams > 50 && (hasRole(component, 'noodle') || (isFine && !hasRole(component, 'aromatic')))
  );
}

function drawBed({ canvas, scene }: Stage, bed: Component, region: Region): void {
  const isServedPlain = scene.sides.includes(bed) || (scene.form === 'bowl' && hasRole(bed, 'grain'));
  const finish = getFinish(bed, isServedPlain ? {} : getCoating(scene));
  const painter = getPainter(bed);
  if (hasRole(bed, 'noodle')) {
    drawNoodleNest(canvas, bed, {
      center: region,
      radius: region.halfWidth,
      elevation: canvas.getHeight(region) + 8,
      height: 30,
      finish,
    });
  } else if (painter) {
    drawGrainMound(canvas, painter, { center: region, radius: region.halfWidth, finish });
  }
}

/** Piles `solids` in a circular region: a bed of grains, noodles, leaves or pasta, then the rest mixed over it. */
export function drawMixture(stage: Stage, solids: Component[], region: Region): void {
  const { canvas, scene } = stage;
  const beds = solids.filter(isBed);
  // Lentils on rice look better than pale grains on dark lentils.
  const bed = findByRole(beds, 'grain', 'noodle') ?? beds.at(0);
  const leaves = bed ? [] : filterByRole(solids, 'leaf').filter(({ cut }) => cut !== 'cooked');
  const pasta = filterByRole(solids, 'pasta');
  const underlay = [...(bed ? [bed] : []), ...leaves, ...pasta];
  const others = solids.filter(component => !underlay.includes(component));
  if (bed) {
    drawBed(stage, bed, region);
  }
  tossComponents(canvas, leaves, shrinkRegion(region, -14), { coverage: 1.7 });
  tossComponents(canvas, pasta, region, { coverage: 2.1, finish: getCoating(scene), scale: 1.1 });
  const share = sumGrams(others) / (sumGrams(solids) + sumGrams(leaves) * 2 + 1);
  const isSlaw = /slaw|remoulade|grated|beansprouts|thoran/.test(scene.title);
  const pileCoverage = isSlaw ? 4 : 1.75;
  const coverage = underlay.length > 0 ? share * 0.95 : pileCoverage;
  tossComponents(canvas, others, shrinkRegion(region, underlay.length > 0 ? 12 : 0), {
    coverage,
    finish: getLightCoating(scene),
    scale: 1.18,
  });
  if (bed && hasRole(bed, 'grain') && others.length > 0) {
    // A few grains on top show that the pieces are stirred in.
    tossComponents(canvas, [bed], shrinkRegion(region, -12), { coverage: 0.1, finish: getCoating(scene) });
  }
}

function drawSaucePool({ canvas, scene }: Stage, region: Region): void {
  const { sauceColor, sauceAmount } = getCoating(scene);
  if (sauceAmount > POOLING_SAUCE_AMOUNT) {
    drawMound(canvas, shrinkRegion(region, 16), { color: sauceColor, height: 4, roughness: 0.8, gloss: 0.8 });
  }
}

function drawServingDish(stage: Stage): Well {
  const isFromPan = ['rice_dish', 'stir_fry'].includes(stage.scene.form);
  return stage.canvas.random.pickItem([drawShallowBowl, drawShallowBowl, isFromPan ? drawPan : drawPlate])(
    stage,
  );
}

/** Salads, pasta, noodles and rice dishes. */
export function drawTossedDish(stage: Stage): void {
  const region = shrinkRegion(drawServingDish(stage), 6);
  drawSaucePool(stage, region);
  drawMixture(stage, listSolids(stage.scene), region);
  drawToppings(
    stage.canvas,
    filterByRole(listSolids(stage.scene).filter(isCenterpiece), 'egg'),
    shrinkRegion(region, 100),
    1.2,
  );
  drawToppings(stage.canvas, listGarnishes(stage.scene), shrinkRegion(region, 34), 1.1);
}

/** A stir-fry lies beside its rice, if it has any. */
export function drawStirFry(stage: Stage): void {
  const { canvas, scene } = stage;
  const solids = listSolids(scene);
  const rice = findByRole(solids, 'grain');
  if (!rice || scene.title.includes('fried rice')) {
    drawTossedDish(stage);
    return;
  }
  drawShallowBowl(stage);
  const direction = canvas.random.nextAngle();
  const region = {
    ...movePoint(ORIGIN, direction, -66),
    angle: direction,
    halfWidth: 158,
    halfHeight: 196,
    cornerRadius: 158,
  };
  drawHeap(canvas, rice, { ...movePoint(ORIGIN, direction, 78), angle: 0, radius: 146 });
  drawSaucePool(stage, region);
  tossComponents(canvas, rejectByRole(solids, 'grain'), region, {
    coverage: 1.7,
    finish: getLightCoating(scene),
    scale: 1.1,
  });
  drawToppings(canvas, listGarnishes(scene), shrinkRegion(region, 16));
}

export function drawTraybake(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawTray(stage);
  const solids = listSolids(scene);
  const { sauceColor, sauceAmount } = getCoating(scene);
  if (sauceAmount > POOLING_SAUCE_AMOUNT && getSauceGrams(scene) > 100 && scene.meal === 'main') {
    drawLiquid(canvas, shrinkRegion(well, 6), { color: sauceColor, level: well.level + 4, roughness: 2 });
  }
  tossComponents(
    canvas,
    solids.filter(({ cut }) => cut !== 'portion'),
    well,
    { coverage: 1.05, finish: getLightCoating(scene), scale: 1.35 },
  );
  for (const spears of filterByRole(solids, 'vegetable').filter(({ cut }) => cut === 'portion')) {
    drawHeap(canvas, spears, { ...well, radius: solids.length > 1 ? 170 : 340 });
  }
  drawCenterpieces(canvas, solids, well);
  drawToppings(canvas, listGarnishes(scene), shrinkRegion(well, 20), 1.15);
}
