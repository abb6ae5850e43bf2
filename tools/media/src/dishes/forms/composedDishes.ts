import type { Finish } from '../engine/finish';
import { createCircle, movePoint, ORIGIN, shrinkRegion } from '../engine/geometry';
import { FULL_TURN, QUARTER_TURN } from '../engine/math';
import { drawHeap } from '../layers/heaps';
import { drawMound } from '../layers/purees';
import { getFinish, tossComponents } from '../layers/scatter';
import { drawToppings, isSubstantial } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import {
  filterByRole,
  findByRole,
  getPainter,
  hasRole,
  rejectByRole,
  sumGrams,
  type Component,
  type Scene,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlate, drawShallowBowl } from '../tableware/vessels';
import { drawCenterpieces } from './centerpieces';
import { getLightCoating, isCenterpiece, listGarnishes, listMashed, listSolids } from './contents';
import { drawEnrichment } from './porridge';
import { drawSkewers } from './skewers';
import { drawMixture } from './tossedDishes';

const MAX_BOWL_HEAP_COUNT = 6;
const MIN_MASH_GRAMS = 45;
const BREADING: Partial<Finish> = { sauceColor: 0xe8b45c, sauceAmount: 0.65, browning: 0.7 };
const MIN_POOLED_SAUCE_GRAMS = 35;

function isHeaped(component: Component): boolean {
  return isSubstantial(component) || hasRole(component, 'bread');
}

function listSprinkles(scene: Scene): Component[] {
  return [
    ...filterByRole(scene.pieces, 'herb', 'seed', 'nut', 'cheese', 'driedFruit'),
    ...listGarnishes(scene),
  ];
}

/** A bed of grains or noodles with each other ingredient in its own sector. */
export function drawSectorBowl(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawShallowBowl(stage);
  const solids = listSolids(scene).filter(isHeaped);
  const bed = findByRole(solids, 'grain', 'noodle', 'pasta') ?? solids[0];
  const others = solids.filter(component => component !== bed).slice(0, MAX_BOWL_HEAP_COUNT);
  drawMixture(stage, [bed], well);
  const startAngle = canvas.random.nextAngle();
  const step = Math.min(FULL_TURN / others.length, 1.95);
  others.forEach((component, index) => {
    const angle = startAngle + index * step;
    const radius = 128 - others.length * 8;
    const sauce = hasRole(component, 'protein') ? getLightCoating(scene) : undefined;
    drawHeap(
      canvas,
      component,
      { ...movePoint(ORIGIN, angle, 214 - radius), angle: angle + QUARTER_TURN, radius },
      sauce,
    );
  });
  drawToppings(canvas, listSprinkles(scene), createCircle(ORIGIN, 150));
}

/** A fillet or another main item, with the mash, the starch and the vegetables beside it. */
export function drawPlatedMeal(stage: Stage): void {
  const { canvas, scene } = stage;
  const solids = listSolids(scene).filter(isHeaped);
  const main = solids.find(isCenterpiece) ?? findByRole(solids, 'protein', 'egg') ?? solids[0];
  const mashed = sumGrams(listMashed(scene)) > MIN_MASH_GRAMS ? listMashed(scene) : [];
  const sauce = rejectByRole(scene.base, 'flour', 'egg', 'bread').filter(
    component => !mashed.includes(component) && !(mashed.length > 0 && hasRole(component, 'liquid')),
  );
  const sauceColor = getMixtureColor(sauce);
  const sides = solids.filter(component => component !== main && !component.ingredientId.endsWith('oats'));
  const isSkewered = /skewer|kebab|satay|souvlaki|shish|pinchos|yakitori/.test(scene.title);
  const direction = canvas.random.nextAngle();
  const slotCount = Math.min(3, sides.length + Math.sign(mashed.length));
  const radius = [0, 136, 114, 94][slotCount];
  const slots = Array.from({ length: slotCount }, (_, index) => {
    const angle = direction + Math.PI + (index - (slotCount - 1) / 2) * (slotCount > 2 ? 1.2 : 1.55);
    return { ...movePoint(ORIGIN, angle, 238 - radius), angle: angle + QUARTER_TURN, radius };
  });
  const mainRegion = {
    ...movePoint(ORIGIN, direction, slotCount > 0 ? 84 : 0),
    angle: direction,
    halfWidth: 104,
    halfHeight: 164,
    cornerRadius: 100,
  };

  drawPlate(stage);
  if (!isSkewered && sumGrams(sauce) > MIN_POOLED_SAUCE_GRAMS) {
    drawMound(canvas, mainRegion, { color: sauceColor, height: 3, roughness: 0.25, gloss: 0.85 });
  }
  if (mashed.length > 0) {
    drawMound(canvas, createCircle(slots[0], radius), {
      color: getMixtureColor(mashed),
      height: 30,
      roughness: 1.1,
      swirlDepth: 2.6,
    });
  }
  const freeSlots = slots.slice(Math.sign(mashed.length));
  freeSlots.forEach((slot, index) => {
    const group = index === freeSlots.length - 1 ? sides.slice(index) : [sides[index]];
    if (group.length > 1) {
      drawMixture(stage, group, createCircle(slot, radius * 1.12));
    } else {
      // Whole spears lie along the rim, not across it.
      drawHeap(canvas, group[0], {
        ...slot,
        angle: slot.angle + (group[0].cut === 'portion' ? QUARTER_TURN : 0),
      });
    }
  });
  const isBreaded = /schnitzel|katsu|crust|breaded|and chips/.test(scene.title);
  const glaze = isBreaded
    ? BREADING
    : { sauceColor, sauceAmount: filterByRole(sauce, 'sauce', 'spice').length > 1 ? 0.2 : 0.08 };
  if (isSkewered) {
    drawSkewers(canvas, main, mainRegion, getFinish(main, glaze));
  } else if (isCenterpiece(main)) {
    const elevation = canvas.getRestingHeight(mainRegion, 90, 0.8);
    getPainter(main)?.paint(canvas, {
      ...mainRegion,
      angle: direction + QUARTER_TURN,
      scale: slotCount > 0 ? 1.12 : 1.35,
      elevation,
      finish: getFinish(main, glaze),
    });
  } else {
    drawHeap(canvas, main, { ...mainRegion, angle: direction + QUARTER_TURN, radius: 124 }, glaze);
  }
  drawToppings(canvas, listSprinkles(scene), {
    ...shrinkRegion(mainRegion, -14),
    ...movePoint(ORIGIN, direction, 40),
  });
}

/** A swirled mound, with whatever is served on it piled in the middle. */
export function drawMash(stage: Stage): void {
  const { canvas, scene } = stage;
  const solids = listSolids(scene);
  // Steps may crush or beat a vegetable without the word "mash", so the heaviest one stands in.
  const crushed =
    sumGrams(listMashed(scene)) > MIN_MASH_GRAMS || findByRole(scene.base, 'meal') ? [] : solids.slice(0, 1);
  const mashed = [...listMashed(scene), ...crushed];
  const pile = solids.filter(
    component =>
      !crushed.includes(component) && !isCenterpiece(component) && !hasRole(component, 'aromatic', 'bread'),
  );
  const hasPile = sumGrams(pile) > 60;
  const gravy = scene.base.filter(component => !mashed.includes(component));
  const region = shrinkRegion(drawShallowBowl(stage), 22);
  drawMound(canvas, region, {
    color: getMixtureColor(hasPile ? mashed : [...mashed, ...gravy]),
    height: 30,
    roughness: scene.texture === 'smooth' ? 0.4 : 1.2,
    swirlDepth: 4.5,
  });
  drawEnrichment(stage, shrinkRegion(region, 40));
  const pileRegion = createCircle(movePoint(ORIGIN, canvas.random.nextAngle(), 36), 140);
  if (hasPile) {
    drawMound(canvas, shrinkRegion(pileRegion, 18), {
      color: getMixtureColor(gravy, pile),
      height: 4,
      roughness: 1,
      gloss: 0.8,
    });
    tossComponents(canvas, pile, pileRegion, {
      coverage: 1.25,
      finish: { sauceColor: getMixtureColor(gravy), sauceAmount: 0.14 },
    });
  } else {
    drawToppings(canvas, pile, shrinkRegion(region, 24));
  }
  drawCenterpieces(canvas, solids, pileRegion);
  drawToppings(canvas, listGarnishes(scene), pileRegion, 1.1);
}
