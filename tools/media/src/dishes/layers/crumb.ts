import { smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import type { Outline, Region } from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawStamp, type Placement } from '../engine/stamp';
import { getMixtureColor } from '../scene/mixtureColor';
import {
  filterByRole,
  getPainter,
  hasRole,
  rejectByRole,
  sumGrams,
  type Component,
  type Scene,
} from '../scene/scene';
import { tossComponents } from './scatter';

/** A batter or dough once it has set, with the pieces that were folded into it. */
interface Crumb {
  color: Color;
  browning: number;
  inclusions: Component[];
  /** The colors of the inclusions that show on a cut face. */
  fleckColors: Color[];
  inclusionCoverage: number;
}

function toInclusion(component: Component): Component {
  const { chopped, diced, cooked } = component.appearance.cuts;
  if (component.cut === 'grated') {
    return component;
  }
  const smallCut = (chopped && 'chopped') ?? (diced && 'diced') ?? (cooked && 'cooked');
  return { ...component, cut: smallCut ?? 'default' };
}

export function getCrumb(scene: Scene): Crumb {
  const bulkSeeds = filterByRole(scene.toppings, 'seed').filter(({ grams }) => grams > 8);
  const inclusions = rejectByRole(
    [...scene.pieces, ...bulkSeeds],
    'bread',
    'pastry',
    'cheese',
    'noodle',
    'protein',
  ).map(toInclusion);
  const binders = [...scene.pieces, ...bulkSeeds].filter(
    component =>
      hasRole(component, 'pastry', 'seed', 'grain', 'pulse', 'protein', 'cheese') ||
      component.cut === 'grated',
  );
  const flecks = filterByRole(
    [...inclusions, ...filterByRole(scene.toppings, 'driedFruit', 'nut')],
    'fruit',
    'driedFruit',
    'nut',
    'vegetable',
    'leaf',
    'herb',
  ).filter(({ grams }) => grams > 1.5);
  return {
    // Beaten egg colors a batter less than it colors an omelette.
    color: getMixtureColor([
      ...scene.base.map(part => (hasRole(part, 'egg') ? { ...part, grams: part.grams * 0.4 } : part)),
      ...binders.map(binder => ({ ...binder, grams: binder.grams * 0.4 })),
    ]),
    browning: ['no_cook', 'steam', 'microwave', 'simmer'].includes(scene.method) ? 0 : 0.5,
    inclusions,
    fleckColors: flecks.slice(0, 3).flatMap(component => getPainter(component)?.color ?? []),
    inclusionCoverage: (0.75 * sumGrams(inclusions)) / (sumGrams(inclusions) + sumGrams(scene.base) + 1),
  };
}

/** Colors a cut face: pores and flecks. Returns the depth of the pore at the fragment. */
export function shadeCutFace(fragment: Fragment, { color, fleckColors }: Crumb): number {
  const pore = smoothstep(0.1, 0.6, fragment.sampleNoise(5.5));
  fragment.setColor(color);
  fragment.applyBrowning(0.04 + pore * 0.16);
  for (let index = 0; index < fleckColors.length; index++) {
    fragment.mixColor(
      fleckColors[index],
      smoothstep(0.36, 0.44, fragment.sampleNoise(23 - index * 5)) * 0.92,
    );
  }
  return pore;
}

interface Crust {
  outline: Outline;
  /** Bounding radius of `outline`. */
  radius: number;
  height: number;
  bevelWidth: number;
  roughness: number;
  /** Noise on the outline, in world units. */
  wobble?: number;
  /** From 0 to 1: how much the surface split as it rose. */
  cracking?: number;
  /** A pan browns the centre, and an oven browns the edge. */
  isPanCooked?: boolean;
}

/** The browned top of a cake, biscuit, muffin, pancake or patty. */
export function drawCrust(canvas: Canvas, crumb: Crumb, placement: Placement, crust: Crust): void {
  const { outline, height, bevelWidth, roughness, wobble = 0, cracking = 0, isPanCooked } = crust;
  drawStamp(canvas, placement, {
    radius: crust.radius + wobble,
    gloss: 0.25,
    depthTolerance: 40,
    shader: fragment => {
      const swell = fragment.sampleNoise(42);
      const inset = outline(fragment.x, fragment.y) + swell * wobble;
      if (inset < 0) {
        return false;
      }
      const lump = fragment.sampleNoise(11);
      const crack =
        cracking && getPulse(fragment.sampleNoise(70), 0.09) * smoothstep(8, 40, inset) * cracking;
      const heat = isPanCooked
        ? smoothstep(3, 26, inset + swell * 14) * 1.1
        : 0.65 + smoothstep(36, 0, inset) * 0.45;
      fragment.setColor(crumb.color);
      fragment.applyBrowning(
        crumb.browning * heat * (1 + swell * 0.45 + lump * 0.16 * (1 + roughness)) * (1 - crack * 0.85),
      );
      fragment.height =
        3 + height * getBevelHeight(inset, bevelWidth) + (lump + swell * 1.5) * roughness - crack * 1.8;
      return true;
    },
  });
}

/** Presses the crumb's inclusions into the crust that is already drawn in `region`. */
export function drawInclusions(canvas: Canvas, crumb: Crumb, region: Region, scale = 0.85): void {
  const ceiling = canvas.getHeight(region) + 2;
  const grains = filterByRole(crumb.inclusions, 'grain');
  // Grains stay small and take the crumb's color, or pale flakes on a dark crust would pass for nuts.
  const groups = [
    { components: grains, sauceAmount: 0.55, scale: Math.min(scale, 0.8) },
    { components: rejectByRole(crumb.inclusions, 'grain'), sauceAmount: 0.16, scale },
  ];
  for (const { components, sauceAmount, scale: groupScale } of groups) {
    tossComponents(canvas, components, region, {
      coverage: (crumb.inclusionCoverage * sumGrams(components)) / sumGrams(crumb.inclusions),
      maxReach: 14,
      scale: groupScale,
      finish: { sauceColor: crumb.color, sauceAmount, browning: crumb.browning * 0.9 },
      getElevation: (point, painter) =>
        Math.min(ceiling, canvas.getHeight(point)) - Math.min(5, painter.radius * 0.2),
    });
  }
}
