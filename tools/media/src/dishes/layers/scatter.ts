import type { Canvas } from '../engine/canvas';
import { PLAIN_FINISH, type Finish } from '../engine/finish';
import {
  createBoxOutline,
  getArea,
  getDistance,
  shrinkRegion,
  toWorldPoint,
  type Point,
  type Region,
} from '../engine/geometry';
import type { Random } from '../engine/random';
import { limitReach, scalePainter, type Painter } from '../painters/painter';
import { getPainter, hasRole, type Component } from '../scene/scene';

const CANDIDATE_COUNT = 12;
/** Pieces smaller than this are placed without regard to their neighbours. */
const MIN_SPACED_RADIUS = 7;
const MAX_SEASONING_COUNT = 90;
const MAX_MEATBALL_COUNT = 14;
export const MAX_EGG_HALF_COUNT = 4;

export function pickPoint(random: Random, region: Region, margin = 0): Point {
  const inner = shrinkRegion(region, Math.min(margin, Math.min(region.halfWidth, region.halfHeight) - 4));
  const outline = createBoxOutline(inner);
  for (;;) {
    const [x, y] = [random.nextOffset(inner.halfWidth), random.nextOffset(inner.halfHeight)];
    if (outline(x, y) >= 0) {
      return toWorldPoint(inner, x, y);
    }
  }
}

/** Best-candidate sampling: returns a point far from those in `occupied`, and appends it to them. */
export function pickSpacedPoint(random: Random, region: Region, margin: number, occupied: Point[]): Point {
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => pickPoint(random, region, margin));
  const gaps = candidates.map(candidate =>
    occupied.reduce((gap, point) => Math.min(gap, getDistance(candidate, point)), Infinity),
  );
  const point = candidates[gaps.indexOf(Math.max(...gaps))];
  occupied.push(point);
  return point;
}

export function getFinish(component: Component, finish: Partial<Finish> = {}): Finish {
  return { ...PLAIN_FINISH, browning: component.browning, ...finish };
}

interface TossOptions {
  /** The total area of the pieces, as a fraction of the region's. */
  coverage: number;
  finish?: Partial<Finish>;
  scale?: number;
  maxReach?: number;
  /** The height at which pieces lie. By default they rest on one another. */
  getElevation?: (point: Point, painter: Painter) => number;
}

/** The share of the surface that a component takes grows more slowly than its weight. */
function getSurfaceWeight(component: Component): number {
  if (hasRole(component, 'aromatic')) {
    return component.grams ** 0.7 * (component.cut === 'default' ? 0.15 : 0.35);
  }
  if (hasRole(component, 'leaf') && component.cut !== 'cooked') {
    return component.grams ** 0.7 * 1.8;
  }
  return component.grams ** 0.7 * (component.cut === 'grated' || hasRole(component, 'cheese') ? 0.65 : 1);
}

function getMaxPieceCount(component: Component): number {
  if (component.cut === 'balls') {
    return hasRole(component, 'protein') ? MAX_MEATBALL_COUNT : Infinity;
  }
  if (hasRole(component, 'egg') && component.cut === 'halved') {
    return MAX_EGG_HALF_COUNT;
  }
  return hasRole(component, 'driedFruit', 'herb', 'seed', 'spice', 'nut', 'flour', 'citrus') &&
    component.grams < 15
    ? MAX_SEASONING_COUNT
    : Infinity;
}

/** Mixes the pieces of `components` over `region`, each in proportion to its weight. */
export function tossComponents(
  canvas: Canvas,
  components: Component[],
  region: Region,
  options: TossOptions,
): void {
  const { coverage, scale = 1, getElevation } = options;
  const totalWeight = components
    .filter(getPainter)
    .reduce((sum, component) => sum + getSurfaceWeight(component), 0);
  const pieces = components.flatMap(component => {
    const fullSizePainter =
      component.cut === 'portion' ? component.appearance.cuts.default : getPainter(component);
    if (!fullSizePainter) {
      return [];
    }
    const painter = limitReach(
      scalePainter(fullSizePainter, scale),
      options.maxReach ?? Math.min(region.halfWidth, region.halfHeight) * 0.75,
    );
    const area = (getArea(region) * coverage * getSurfaceWeight(component)) / totalWeight;
    const count = Math.min(
      area / (Math.PI * painter.radius ** 2),
      getMaxPieceCount(component) * Math.min(coverage, 1),
    );
    return Array.from({ length: Math.ceil(count) }, () => ({
      painter,
      finish: getFinish(component, options.finish),
    }));
  });

  // Small pieces tend to go first, so that they fill the gaps and do not bury the large ones.
  const orderedPieces = pieces
    .map(piece => ({ ...piece, order: Math.min(piece.painter.radius, 16) * canvas.random.nextFloat(0.4, 1) }))
    .sort((first, second) => first.order - second.order);
  const occupied: Point[] = [];
  for (const { painter, finish } of orderedPieces) {
    const margin = painter.reach * 0.85;
    const point =
      painter.radius < MIN_SPACED_RADIUS
        ? pickPoint(canvas.random, region, margin)
        : pickSpacedPoint(canvas.random, region, margin, occupied);
    painter.paint(canvas, { ...point, finish, elevation: getElevation?.(point, painter) });
  }
}

interface ImmersionOptions {
  level: number;
  color: number;
  coverage: number;
  /** How much of the liquid clings to the parts above its surface. */
  sauceAmount?: number;
  scale?: number;
}

/** Sinks pieces halfway into a liquid or a batter whose surface is at `level`. */
export function immerseComponents(
  canvas: Canvas,
  components: Component[],
  region: Region,
  options: ImmersionOptions,
): void {
  const { level, color, coverage, scale, sauceAmount = 0.12 } = options;
  const softened = components.map((component): Component =>
    hasRole(component, 'grain') ? { ...component, cut: 'swollen' } : component,
  );
  tossComponents(canvas, softened, region, {
    coverage,
    scale,
    finish: { sauceColor: color, sauceAmount, liquidLevel: level },
    getElevation: (_point, painter) =>
      level + 1 - canvas.random.nextFloat(0, Math.min(painter.radius * 0.24, 5)),
  });
}
