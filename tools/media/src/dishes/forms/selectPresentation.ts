import type { DishForm } from '@sorrel/domain';

import { isSubstantial } from '../layers/toppings';
import { filterByRole, findByRole, sumGrams, type Scene } from '../scene/scene';
import type { Presentation } from '../stage';
import { drawBake } from './bakes';
import { drawFlatbread, drawToast } from './breads';
import { drawBars, drawCake, drawMuffins } from './cakes';
import { drawMash, drawPlatedMeal, drawSectorBowl } from './composedDishes';
import { isCenterpiece, listSolids } from './contents';
import { drawLollies, drawPuddingGlasses, drawRamekins, drawScoops } from './desserts';
import { drawDip } from './dip';
import { drawColdDrink, drawHotDrink } from './drinks';
import { drawFoldedOmelette, drawFrittata } from './eggDishes';
import { drawLoaf } from './loaf';
import { drawCrepes, drawPancakeStack } from './pancakes';
import { drawBalls, drawBiscuits, drawPatties } from './patties';
import { drawPorridge } from './porridge';
import { drawChunkySoup, drawSmoothSoup, drawStew } from './soups';
import { drawStuffed, findShellComponent } from './stuffed';
import { drawStirFry, drawTossedDish, drawTraybake } from './tossedDishes';
import { drawWrap } from './wraps';

const PRESENTATIONS: Record<DishForm, Presentation> = {
  smooth_soup: { view: 'round', utensil: 'spoon', draw: drawSmoothSoup },
  chunky_soup: { view: 'round', utensil: 'spoon', draw: drawChunkySoup },
  stew: { view: 'round', utensil: 'spoon', draw: drawStew },
  porridge: { view: 'round', utensil: 'spoon', draw: drawPorridge },
  bowl: { view: 'round', utensil: 'fork', draw: drawSectorBowl },
  salad: { view: 'round', utensil: 'fork', draw: drawTossedDish },
  short_pasta: { view: 'round', utensil: 'fork', draw: drawTossedDish },
  noodles: { view: 'round', utensil: 'fork', draw: drawTossedDish },
  rice_dish: { view: 'round', utensil: 'fork', draw: drawTossedDish },
  stir_fry: { view: 'round', utensil: 'fork', draw: drawStirFry },
  plate: { view: 'round', utensil: 'fork', draw: drawPlatedMeal },
  mash: { view: 'round', utensil: 'spoon', draw: drawMash },
  bake: { view: 'wide', draw: drawBake },
  traybake: { view: 'wide', draw: drawTraybake },
  toast: { view: 'wide', draw: drawToast },
  wrap: { view: 'wide', draw: drawWrap },
  flatbread: { view: 'wide', draw: drawFlatbread },
  omelette: { view: 'round', utensil: 'fork', draw: drawFoldedOmelette },
  pancakes: { view: 'oblique', draw: drawPancakeStack },
  patties: { view: 'round', utensil: 'fork', draw: drawPatties },
  stuffed: { view: 'wide', draw: drawStuffed },
  dip: { view: 'round', draw: drawDip },
  cold_drink: { view: 'oblique', draw: drawColdDrink },
  hot_drink: { view: 'oblique', draw: drawHotDrink },
  pudding: { view: 'oblique', draw: drawPuddingGlasses },
  lollies: { view: 'wide', draw: drawLollies },
  muffins: { view: 'oblique', draw: drawMuffins },
  loaf: { view: 'oblique', draw: drawLoaf },
  cake: { view: 'oblique', draw: drawCake },
  biscuits: { view: 'round', draw: drawBiscuits },
  bars: { view: 'oblique', draw: drawBars },
  balls: { view: 'round', draw: drawBalls },
};

const FRITTATA: Presentation = { view: 'round', utensil: 'fork', draw: drawFrittata };
const FRUIT_BOWL: Presentation = { view: 'round', utensil: 'spoon', draw: drawTossedDish };

function selectBowlVariant(scene: Scene): Presentation | undefined {
  const solids = listSolids(scene).filter(isSubstantial);
  if (
    sumGrams(scene.base.filter(({ appearance }) => appearance.tintStrength > 0.3)) > sumGrams(scene.pieces)
  ) {
    return PRESENTATIONS.porridge;
  }
  return solids.length < 2 || !findByRole(solids, 'grain', 'noodle', 'pasta') ? FRUIT_BOWL : undefined;
}

function selectPlateVariant(scene: Scene): Presentation | undefined {
  const solids = listSolids(scene).filter(isSubstantial);
  if (solids.length === 0) {
    return PRESENTATIONS.mash;
  }
  const hasMainItem =
    solids.some(isCenterpiece) || (solids.length > 1 && findByRole(solids, 'protein', 'egg'));
  return hasMainItem ? undefined : PRESENTATIONS.salad;
}

function selectOmeletteVariant(scene: Scene): Presentation | undefined {
  if (findByRole(listSolids(scene), 'egg') ?? /scrambl/.test(scene.title)) {
    return PRESENTATIONS.salad;
  }
  return /omelet/.test(scene.title) && !/spanish|baked|open|flat/.test(scene.title) ? undefined : FRITTATA;
}

function selectPancakeVariant(scene: Scene): Presentation | undefined {
  const isSavoury =
    sumGrams(filterByRole(listSolids(scene), 'vegetable', 'leaf', 'pulse', 'protein', 'aromatic')) > 20;
  if (/crêpe|crepe|galette|dosa|thin /.test(scene.title)) {
    return isSavoury ? PRESENTATIONS.omelette : { view: 'round', utensil: 'fork', draw: drawCrepes };
  }
  return isSavoury ? PRESENTATIONS.patties : undefined;
}

function selectPuddingVariant(scene: Scene): Presentation | undefined {
  if (scene.temperature === 'frozen') {
    return { view: 'round', utensil: 'spoon', draw: drawScoops };
  }
  const body = scene.base.filter(({ appearance }) => appearance.tintStrength > 0.4);
  if (
    sumGrams(filterByRole(listSolids(scene), 'fruit', 'driedFruit')) > sumGrams(body) * 2.5 &&
    !/jell/.test(scene.title)
  ) {
    return FRUIT_BOWL;
  }
  if (['bake', 'steam'].includes(scene.method)) {
    return { view: 'wide', draw: drawRamekins };
  }
  return scene.temperature === 'cold' ? undefined : PRESENTATIONS.porridge;
}

/** Each returns a presentation that suits the scene better than its form's default, if there is one. */
const VARIANT_SELECTORS: Partial<Record<DishForm, (scene: Scene) => Presentation | undefined>> = {
  bowl: selectBowlVariant,
  plate: selectPlateVariant,
  omelette: selectOmeletteVariant,
  pancakes: selectPancakeVariant,
  pudding: selectPuddingVariant,
  noodles: scene =>
    scene.meal === 'soup' || /broth|soup|ramen|laksa|\bpho\b/.test(scene.title)
      ? PRESENTATIONS.chunky_soup
      : undefined,
  patties: scene =>
    /balls|falafel|kofta|köfte|bites/.test(scene.title) && scene.sides.length === 0
      ? PRESENTATIONS.balls
      : undefined,
  stuffed: scene => (findShellComponent(scene) ? undefined : PRESENTATIONS.bake),
};

export function selectPresentation(scene: Scene): Presentation {
  return VARIANT_SELECTORS[scene.form]?.(scene) ?? PRESENTATIONS[scene.form];
}
