import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import {
  createBoxOutline,
  createCircle,
  getBoundingRadius,
  shrinkRegion,
  toWorldPoint,
  type Region,
} from '../engine/geometry';
import { getBevelHeight, QUARTER_TURN } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { drawBread, shadeBlisters } from '../layers/bread';
import { drawFan } from '../layers/heaps';
import { drawMound } from '../layers/purees';
import { getFinish, tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { limitReach, scalePainter } from '../painters/painter';
import { getMixtureColor } from '../scene/mixtureColor';
import {
  filterByRole,
  findByRole,
  getPainter,
  listComponents,
  omitComponent,
  rejectByRole,
  sumGrams,
  type Component,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawBoard, drawPlatter } from '../tableware/vessels';
import { drawBakedToppings } from './bakes';
import { getLightCoating, isCenterpiece, listSolids } from './contents';

const MIN_SPREAD_GRAMS = 12;

/** Covers `region` with a spread, then the main topping, then the others. */
function drawOpenTopping(stage: Stage, region: Region, spread: Component[]): void {
  const { canvas, scene } = stage;
  const solids = rejectByRole(listSolids(scene), 'bread', 'pastry');
  if (sumGrams(spread) > MIN_SPREAD_GRAMS) {
    const roughness = findByRole(spread, 'vegetable', 'pulse', 'protein') ? 2.4 : 0.7;
    drawMound(canvas, region, { color: getMixtureColor(spread), height: 7, roughness });
  }
  const main = solids.find(component => isCenterpiece(component) || getPainter(component)?.arrangement);
  const mainPainter = main && getPainter(main);
  const others = solids.filter(component => component !== main);
  tossComponents(canvas, others, region, {
    coverage: Math.min(1.3, sumGrams(others) / 95),
    finish: getLightCoating(scene),
    scale: 1.15,
  });
  if (mainPainter?.arrangement && main) {
    const painter = limitReach(scalePainter(mainPainter, 1.25), region.halfWidth * 0.9);
    for (const x of region.halfWidth > painter.reach * 2.2 ? [-0.45, 0.45] : [0]) {
      const pose = { ...toWorldPoint(region, x * region.halfWidth, 0), angle: region.angle + QUARTER_TURN };
      drawFan(canvas, painter, {
        pose,
        length: region.halfHeight * 1.35,
        bend: 0.1,
        finish: getFinish(main),
      });
    }
  } else if (main) {
    mainPainter?.paint(canvas, { x: region.x, y: region.y, scale: 1.25 });
  }
  drawBakedToppings(stage, region);
}

export function drawToast(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawPlatter(stage);
  const bread = findByRole(listComponents(scene), 'bread');
  const isSoaked = /french toast|eggy|torrija|pain perdu/.test(scene.title);
  const spreadToppings = filterByRole(scene.toppings, 'cream', 'sauce')
    .filter(({ grams }) => !isSoaked && grams > MIN_SPREAD_GRAMS)
    .slice(0, 1);
  const mixture = isSoaked
    ? []
    : rejectByRole(scene.base, 'oil', 'flour').filter(({ appearance }) => appearance.tintStrength > 0.5);
  const spread = spreadToppings.length > 0 ? spreadToppings : mixture;
  const toppingStage = { ...stage, scene: omitComponent(scene, spreadToppings.at(0)) };
  const isRound = ['round', 'ring'].includes(bread?.appearance.bread?.shape ?? '');
  for (const side of [-1, 1]) {
    const pose = {
      ...toWorldPoint(well, side * 142, side * canvas.random.nextOffset(18)),
      angle: well.angle + canvas.random.nextOffset(0.14),
    };
    if (bread) {
      drawBread(canvas, bread, { ...pose, elevation: well.level + 2 }, isSoaked ? 0.7 : 0.35);
    }
    drawOpenTopping(
      toppingStage,
      isRound
        ? { ...createCircle(pose, 118), ...pose }
        : { ...pose, halfWidth: 108, halfHeight: 140, cornerRadius: 84 },
      spread,
    );
  }
}

export function drawDough(
  canvas: Canvas,
  region: Region,
  { color, elevation }: { color: Color; elevation: number },
): void {
  const outline = createBoxOutline(region);
  drawStamp(
    canvas,
    { ...region, elevation },
    {
      radius: getBoundingRadius(region) + 12,
      gloss: 0.2,
      depthTolerance: 30,
      shader: fragment => {
        const inset = outline(fragment.x, fragment.y) + fragment.sampleNoise(130) * 12;
        fragment.height = 3 + 11 * getBevelHeight(inset, 18) + shadeBlisters(fragment, color, 0.8);
        return inset > 0;
      },
    },
  );
}

/** One large bread under its toppings, or a stack of three plain ones. */
export function drawFlatbread(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawBoard(stage, { halfHeight: 240 });
  const bread = findByRole(listComponents(scene), 'bread', 'pastry');
  // Without a ready-made bread, the base is the dough, except for strongly colored sauces.
  const spread = bread
    ? rejectByRole(scene.base, 'oil', 'flour')
    : filterByRole([...scene.base, ...scene.toppings], 'liquid', 'sauce').filter(
        ({ appearance }) => appearance.tintStrength > 1,
      );
  const color =
    bread?.appearance.color ?? getMixtureColor(scene.base.filter(component => !spread.includes(component)));
  if (bread || sumGrams([...spread, ...scene.toppings]) > 40) {
    const region = {
      ...well,
      angle: well.angle + QUARTER_TURN,
      halfWidth: 208,
      halfHeight: canvas.random.pickItem([215, 285]),
      cornerRadius: 205,
    };
    drawDough(canvas, region, { color, elevation: well.level });
    const toppings = scene.toppings.filter(component => !spread.includes(component) && component !== bread);
    drawOpenTopping({ ...stage, scene: { ...scene, toppings } }, shrinkRegion(region, 36), spread);
    return;
  }
  for (const index of [0, 1, 2]) {
    const region = createCircle(toWorldPoint(well, (index - 1) * 118, index === 1 ? -26 : 22), 178);
    drawDough(canvas, region, { color, elevation: well.level + index * 11 });
    drawToppings(canvas, [...scene.pieces, ...scene.toppings], shrinkRegion(region, 24), 0.7);
  }
}
