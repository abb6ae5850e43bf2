import type { Canvas } from '../engine/canvas';
import { createCircle, getArea, movePoint, type Point, type Region } from '../engine/geometry';
import { QUARTER_TURN } from '../engine/math';
import { limitReach, scalePainter, type Painter } from '../painters/painter';
import { getPainter, hasRole, type Component } from '../scene/scene';
import { drawDrizzle, drawDroplets, drawDusting, drawSwirl } from './drizzles';
import { drawFan, drawHeap } from './heaps';
import { drawMound } from './purees';
import { getFinish, MAX_EGG_HALF_COUNT, pickPoint, pickSpacedPoint, tossComponents } from './scatter';

const MAX_SPRINKLE_COUNT = 110;
/** Sauces and powders go over larger pieces than this, and under smaller ones. */
const DRIZZLE_LAYER_RADIUS = 12;
/** A topping of at least this many grams is a part of the meal, not a garnish. */
const SUBSTANTIAL_GRAMS = 18;

export function isSubstantial(component: Component): boolean {
  const isFood = hasRole(
    component,
    'vegetable',
    'fruit',
    'protein',
    'egg',
    'pulse',
    'leaf',
    'grain',
    'pasta',
    'noodle',
  );
  return isFood && component.grams >= SUBSTANTIAL_GRAMS && getPainter(component) !== undefined;
}

function getSprinkleCount(component: Component, painter: Painter, region: Region): number {
  if (component.cut === 'portion') {
    return 1;
  }
  const isCitrusSlice = hasRole(component, 'citrus') && component.cut !== 'grated';
  const coverage = Math.min(0.5, 0.025 + Math.sqrt(component.grams) * 0.03, painter.radius * 0.012);
  const count = Math.ceil((getArea(region) * coverage) / (Math.PI * painter.radius ** 2));
  return Math.min(
    count,
    isCitrusSlice ? 2 : MAX_SPRINKLE_COUNT,
    hasRole(component, 'egg') && component.cut === 'halved' ? MAX_EGG_HALF_COUNT : Infinity,
  );
}

function drawPourable(canvas: Canvas, component: Component, region: Region): void {
  const { color } = component.appearance;
  const size = Math.min(region.halfWidth, region.halfHeight);
  if (hasRole(component, 'spice', 'flour', 'meal')) {
    drawDusting(canvas, region, color);
  } else if (hasRole(component, 'oil')) {
    drawSwirl(canvas, region, color, 0.5);
    drawDroplets(canvas, region, { color, count: size / 12 });
  } else if (hasRole(component, 'cream') || component.cut === 'pureed') {
    const isSharedDish = size > 178;
    const radius = isSharedDish ? 36 : Math.min(56, size * 0.55);
    const occupied: Point[] = [];
    for (let count = isSharedDish ? 5 : 1; count > 0; count--) {
      const center = isSharedDish ? pickSpacedPoint(canvas.random, region, 55, occupied) : region;
      drawMound(canvas, createCircle(center, radius * canvas.random.nextFloat(0.75, 1.15)), {
        color,
        height: radius * 0.26,
        roughness: 0.7,
        swirlDepth: 1.8,
        gloss: 0.55,
      });
    }
  } else if (hasRole(component, 'sauce', 'liquid')) {
    drawDrizzle(canvas, region, color);
  }
}

/** Creams go first, then large pieces, sauces, powders and the finest sprinkles. */
function getLayerOrder(component: Component): number {
  if (hasRole(component, 'cream')) {
    return Number.MIN_SAFE_INTEGER;
  }
  return hasRole(component, 'herb') ? 0 : -(getPainter(component)?.radius ?? DRIZZLE_LAYER_RADIUS);
}

/** Spreads every topping over `region`, each in the way that suits it. */
export function drawToppings(canvas: Canvas, toppings: Component[], region: Region, scale = 1): void {
  const occupied: Point[] = [];
  for (const component of toppings.toSorted(
    (first, second) => getLayerOrder(first) - getLayerOrder(second),
  )) {
    const fullSizePainter = getPainter(component);
    if (!fullSizePainter) {
      drawPourable(canvas, component, region);
      continue;
    }
    const painter = limitReach(
      scalePainter(fullSizePainter, scale),
      Math.max(region.halfWidth, region.halfHeight) * 0.8,
    );
    for (let count = getSprinkleCount(component, painter, region); count > 0; count--) {
      // A random margin thins the sprinkles towards the edge.
      const margin =
        painter.reach * 0.7 + canvas.random.nextFloat(0, Math.min(region.halfWidth, region.halfHeight) * 0.3);
      const point =
        painter.radius < 8
          ? pickPoint(canvas.random, region, margin)
          : pickSpacedPoint(canvas.random, region, margin, occupied);
      painter.paint(canvas, { ...point, finish: getFinish(component) });
    }
  }
}

/** Arranges toppings on the level surface of a soup or porridge: a swirl, heaps along one side, then sprinkles. */
export function arrangeToppings(canvas: Canvas, toppings: Component[], surface: Region): void {
  const { random } = canvas;
  const radius = surface.halfWidth;
  const swirled = toppings.find(
    component => hasRole(component, 'cream', 'liquid', 'sauce') || component.cut === 'pureed',
  );
  const heaped = toppings.filter(isSubstantial);
  const sprinkled = toppings.filter(component => component !== swirled && !heaped.includes(component));
  const direction = random.nextAngle();
  if (swirled) {
    drawSwirl(canvas, surface, swirled.appearance.color);
  }

  // A single topping fills two heaps, so that it forms a crescent.
  const heaps = heaped.length === 1 && heaped[0].cut !== 'portion' ? [heaped[0], heaped[0]] : heaped;
  heaps.forEach((component, index) => {
    const angle = direction + (index - (heaps.length - 1) / 2) * 1.08;
    const heap = {
      ...movePoint(surface, angle, radius * 0.48),
      angle: angle + QUARTER_TURN,
      radius: radius * 0.37,
    };
    const painter = getPainter(component);
    if (painter?.arrangement) {
      drawFan(canvas, limitReach(scalePainter(painter, 1.35), radius * 0.34), {
        pose: heap,
        length: radius * 0.46,
        finish: getFinish(component),
      });
    } else if (component.cut === 'portion') {
      drawHeap(canvas, component, heap);
    } else {
      tossComponents(canvas, [component], createCircle(heap, radius * 0.44), { coverage: 0.72, scale: 1.15 });
    }
  });

  const stripeCenter = movePoint(surface, direction, radius * (heaps.length > 0 ? -0.16 : 0.3));
  const stripe = {
    ...stripeCenter,
    angle: direction,
    halfWidth: radius * 0.36,
    halfHeight: radius * 0.72,
    cornerRadius: radius * 0.36,
  };
  const isCentered = heaps.length === 0 && random.nextBoolean();
  drawToppings(canvas, sprinkled, isCentered ? createCircle(surface, radius * 0.58) : stripe, 1.12);
}
