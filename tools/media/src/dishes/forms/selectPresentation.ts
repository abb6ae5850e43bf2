import type { DishForm } from '@sorrel/domain';

import type { Random } from '../engine/random';
import { isSubstantial } from '../layers/toppings';
import { filterByRole, findByRole, listComponents, rejectByRole, sumGrams, type Scene } from '../scene/scene';
import type { Presentation } from '../stage';
import { drawBake } from './bakes';
import { drawBiscuits } from './biscuits';
import { drawFlatbread, drawToast } from './breads';
import { drawBars, drawCake, drawMuffins } from './cakes';
import { drawMash, drawPlatedMeal, drawSectorBowl } from './composedDishes';
import { getSauceGrams, isCenterpiece, listSolids } from './contents';
import { drawLollies, drawPuddingGlasses, drawRamekins, drawScoops } from './desserts';
import { drawDip } from './dip';
import { drawColdDrink, drawHotDrink } from './drinks';
import { drawFoldedOmelette, drawFrittata } from './eggDishes';
import { drawLoaf } from './loaf';
import { drawMouldedPudding } from './mouldedPudding';
import { drawCrepes, drawPancakeStack } from './pancakes';
import { drawParcels } from './parcels';
import { drawBalls, drawPatties } from './patties';
import { drawPorridge } from './porridge';
import { drawSandwich } from './sandwiches';
import { drawCanapes, drawIceChips, drawNibbles } from './snacks';
import { drawChunkySoup, drawSmoothSoup, drawStew } from './soups';
import { drawStuffed, findShellComponent } from './stuffed';
import { drawStirFry, drawTossedDish, drawTraybake } from './tossedDishes';
import { drawCutRolls, drawWrap } from './wraps';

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
  toast: { view: 'close', draw: drawToast },
  wrap: { view: 'close', draw: drawWrap },
  flatbread: { view: 'close', draw: drawFlatbread },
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
const SANDWICH: Presentation = { view: 'oblique', draw: drawSandwich };
const PARCELS: Presentation = { view: 'wide', draw: drawParcels };
const CANAPES: Presentation = { view: 'round', draw: drawCanapes };
const NIBBLES: Presentation = { view: 'round', draw: drawNibbles };
const FRUIT_BOWL: Presentation = { view: 'round', utensil: 'spoon', draw: drawTossedDish };

function selectBowlVariant(scene: Scene): Presentation | undefined {
  const solids = listSolids(scene).filter(isSubstantial);
  if (scene.title.includes('ice chips')) {
    return { view: 'round', utensil: 'spoon', draw: drawIceChips };
  }
  if (/marbled eggs|poached pears/.test(scene.title)) {
    return CANAPES;
  }
  if (scene.meal === 'snack' && solids.length === 0) {
    return NIBBLES;
  }

  if (scene.meal !== 'main' && getSauceGrams(scene) > Math.max(60, sumGrams(scene.pieces))) {
    return PRESENTATIONS.porridge;
  }
  if (
    scene.meal === 'main' &&
    findByRole(solids, 'grain') &&
    !solids.some(isCenterpiece) &&
    !/bowl|bibimbap|roasted/.test(scene.title)
  ) {
    return PRESENTATIONS.stir_fry;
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
  return /omelet|omurice/.test(scene.title) && !/kuku|spanish|baked|open|flat/.test(scene.title)
    ? undefined
    : FRITTATA;
}

function selectPancakeVariant(scene: Scene): Presentation | undefined {
  const isSavoury =
    sumGrams(filterByRole(listSolids(scene), 'vegetable', 'leaf', 'pulse', 'protein', 'aromatic')) > 20;
  if (/dutch baby|okonomiyaki|uttapam|korean/.test(scene.title)) {
    return FRITTATA;
  }
  if (/crêpe|crepe|galette|dosa|bánh xèo|chilla|thin /.test(scene.title)) {
    return isSavoury ? PRESENTATIONS.omelette : { view: 'round', utensil: 'fork', draw: drawCrepes };
  }
  return isSavoury ? PRESENTATIONS.patties : undefined;
}

function selectPuddingVariant(scene: Scene): Presentation | undefined {
  if (scene.temperature === 'frozen') {
    return { view: 'oblique', draw: drawScoops };
  }
  if (/jelly|panna cotta|crème caramel|blancmange|summer pudding/.test(scene.title)) {
    return { view: 'oblique', draw: drawMouldedPudding };
  }
  if (scene.title.includes('squares')) {
    return PRESENTATIONS.bars;
  }
  if (sumGrams(filterByRole(listSolids(scene), 'fruit', 'driedFruit')) > getSauceGrams(scene) * 2) {
    return FRUIT_BOWL;
  }
  if (['bake', 'steam'].includes(scene.method) || scene.title.includes('mug cake')) {
    return { view: 'wide', draw: drawRamekins };
  }
  return scene.temperature === 'cold' ? undefined : PRESENTATIONS.porridge;
}

/** A bowl with little on top is more interesting from the side, where its glaze shows. */
function selectBowlView(scene: Scene, random: Random): Presentation | undefined {
  const isOblique = random.nextBoolean(scene.toppings.some(isSubstantial) ? 0.15 : 0.55);
  return isOblique ? { view: 'oblique', draw: PRESENTATIONS[scene.form].draw } : undefined;
}

function selectStuffedVariant(scene: Scene): Presentation | undefined {
  const components = listComponents(scene);
  if (
    sumGrams(filterByRole(components, 'flour', 'pastry')) > 24 ||
    /rolls|parcels|dolma|dumplings/.test(scene.title)
  ) {
    return PARCELS;
  }
  return findShellComponent(scene) ? undefined : CANAPES;
}

function selectPattyVariant(scene: Scene): Presentation | undefined {
  if (
    scene.title.includes('burger') &&
    findByRole([...scene.pieces, ...scene.sides, ...scene.toppings], 'bread')
  ) {
    return SANDWICH;
  }
  const isServedAlone =
    scene.sides.length === 0 && rejectByRole(scene.toppings, 'seed', 'spice', 'herb').length === 0;
  return isServedAlone && /balls|falafel|k[oö]ft|bites/.test(scene.title) ? PRESENTATIONS.balls : undefined;
}

function selectWrapVariant(scene: Scene): Presentation | undefined {
  if (findByRole(listComponents(scene), 'pastry')) {
    return PARCELS;
  }
  return /roll-up|rolls|pinwheel|sushi|[gk]imbap|onigirazu|maki/.test(scene.title)
    ? { view: 'oblique', draw: drawCutRolls }
    : undefined;
}

function selectFlatbreadVariant(scene: Scene): Presentation | undefined {
  if (scene.title.includes('chips')) {
    return NIBBLES;
  }
  return /quesadilla|gözleme|bolani/.test(scene.title) ? PRESENTATIONS.wrap : undefined;
}

function selectToastVariant(scene: Scene): Presentation | undefined {
  const isClosed =
    /(?<!open )sandwich|toastie|\brolls?\b|\bbuns?\b|burger|bánh mì|reuben|croque|sloppy|breakfast muffin/.test(
      scene.title,
    );
  return isClosed && findByRole(listComponents(scene), 'bread') ? SANDWICH : undefined;
}

/** Each returns a presentation that suits the scene better than its form's default, if there is one. */
const VARIANT_SELECTORS: Partial<
  Record<DishForm, (scene: Scene, random: Random) => Presentation | undefined>
> = {
  smooth_soup: selectBowlView,
  porridge: selectBowlView,
  toast: selectToastVariant,
  wrap: selectWrapVariant,
  flatbread: selectFlatbreadVariant,
  traybake: scene => (scene.title.includes('polenta chips') ? NIBBLES : undefined),
  loaf: scene =>
    scene.title.includes('pressed') && findByRole(listComponents(scene), 'bread') ? SANDWICH : undefined,
  bowl: selectBowlVariant,
  plate: selectPlateVariant,
  omelette: selectOmeletteVariant,
  pancakes: selectPancakeVariant,
  pudding: selectPuddingVariant,
  noodles: scene =>
    scene.meal === 'soup' || /broth|soup|ramen|laksa|\bpho\b/.test(scene.title)
      ? PRESENTATIONS.chunky_soup
      : undefined,
  patties: selectPattyVariant,
  cake: scene => (scene.title.includes('galette') ? PRESENTATIONS.flatbread : undefined),
  bars: scene => (/grissini|straws|snaps/.test(scene.title) ? PRESENTATIONS.biscuits : undefined),
  bake: scene => (/enchiladas|cannelloni/.test(scene.title) ? PARCELS : undefined),
  stuffed: selectStuffedVariant,
};

export function selectPresentation(scene: Scene, random: Random): Presentation {
  return VARIANT_SELECTORS[scene.form]?.(scene, random) ?? PRESENTATIONS[scene.form];
}
