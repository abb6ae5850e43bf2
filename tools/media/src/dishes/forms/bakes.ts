import { getLength, smoothstep } from '../../shared/math';
import { createColorRange, getLuminance, type Color } from '../engine/color';
import { PLAIN_FINISH } from '../engine/finish';
import {
  createBoxOutline,
  getBoundingRadius,
  shrinkRegion,
  toWorldPoint,
  type Region,
} from '../engine/geometry';
import { getBevelHeight, getPeriodicOffset, getPulse } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { drawCrust, getCrumb } from '../layers/crumb';
import { drawMeltedCheese } from '../layers/drizzles';
import { drawFan } from '../layers/heaps';
import { drawLiquid } from '../layers/purees';
import { getFinish, immerseComponents, pickPoint, tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { createEllipsoid } from '../painters/ellipsoid';
import { scalePainter } from '../painters/painter';
import { shadeCoarseSurface } from '../painters/skinPatterns';
import { getMixtureColor } from '../scene/mixtureColor';
import {
  filterByRole,
  findByRole,
  getPainter,
  hasRole,
  listComponents,
  rejectByRole,
  sumGrams,
  type Component,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawBakingDish, type Well } from '../tableware/vessels';
import { drawCenterpieces } from './centerpieces';
import { isCenterpiece, listGarnishes, listSolids } from './contents';

const CRUMBLE_PIECE_COUNT = 620;
const PASTRY_RIM_WIDTH = 34;

function drawCrumble({ canvas, scene }: Stage, well: Well): void {
  const components = listComponents(scene);
  const filling = filterByRole(listSolids(scene), 'fruit', 'vegetable', 'pulse', 'protein');
  const color = getMixtureColor(filling);
  const colors = createColorRange(getMixtureColor(filterByRole(components, 'flour', 'grain', 'oil')));
  const clump = createEllipsoid({
    length: 14,
    width: 11,
    height: 7,
    colors,
    gloss: 0.1,
    irregularity: 0.45,
    pattern: shadeCoarseSurface,
  });
  drawLiquid(canvas, well, { color, level: well.level - 4, roughness: 1.5, gloss: 0.9 });
  immerseComponents(canvas, filling, well, {
    level: well.level - 6,
    color,
    coverage: 0.7,
    sauceAmount: 0.25,
  });
  for (let index = 0; index < CRUMBLE_PIECE_COUNT; index++) {
    const { random } = canvas;
    const finish = { ...PLAIN_FINISH, browning: random.nextFloat(0.4, 0.9) };
    clump.paint(canvas, {
      ...pickPoint(random, well, random.nextFloat(22, 52)),
      scale: random.nextFloat(0.55, 1.4),
      elevation: well.level + random.nextFloat(6, 12),
      finish,
    });
  }
  tossComponents(canvas, filterByRole(scene.pieces, 'grain', 'nut', 'seed'), shrinkRegion(well, 36), {
    coverage: 0.14,
    finish: { browning: 0.4 },
  });
}

/** A scored lid, or only the crimped rim of an open tart. */
function drawPastry(
  { canvas }: Stage,
  well: Well,
  { pastry, hasLid }: { pastry: Component; hasLid: boolean },
): void {
  const outline = createBoxOutline(shrinkRegion(well, -8));
  drawStamp(
    canvas,
    { ...well, elevation: well.level + 12 },
    {
      radius: getBoundingRadius(well) + 10,
      gloss: 0.45,
      depthTolerance: 40,
      shader: fragment => {
        const { x, y } = fragment;
        const inset = outline(x, y);
        if (inset < 0 || (!hasLid && inset > PASTRY_RIM_WIDTH)) {
          return false;
        }
        const rim = getBevelHeight(Math.min(inset, PASTRY_RIM_WIDTH - inset), 14);
        const crimp = rim && Math.sin(Math.atan2(y, x) * 46) * rim;
        const scoreDistance = Math.min(
          Math.abs(getPeriodicOffset(x + y, 120)),
          Math.abs(getPeriodicOffset(x - y, 120)),
        );
        const puff = smoothstep(0, 26, scoreDistance) * smoothstep(PASTRY_RIM_WIDTH, 60, inset);
        fragment.setColor(pastry.appearance.color);
        fragment.applyBrowning(
          0.12 +
            puff * 0.34 +
            rim * 0.22 +
            crimp * 0.12 +
            fragment.sampleNoise(38) * 0.22 -
            getPulse(scoreDistance, 5) * 0.1,
        );
        fragment.height = rim * 9 + crimp * 2 + puff * 6 + fragment.sampleNoise(22, 8) * 0.7;
        return true;
      },
    },
  );
}

/** Mash ridged with a fork, or smooth white sauce. One corner is left open to show the filling. */
function drawTopLayer(
  { canvas, theme }: Stage,
  region: Region,
  { color, ridgeHeight }: { color: Color; ridgeHeight: number },
): void {
  const outline = createBoxOutline(region);
  drawStamp(
    canvas,
    { ...region, elevation: canvas.getRestingHeight(region, 150, 0.8) },
    {
      radius: getBoundingRadius(region) + 12,
      gloss: 0.3,
      depthTolerance: 40,
      shader: fragment => {
        const { x, y } = fragment;
        const swell = fragment.sampleNoise(70);
        const inset = Math.min(outline(x, y), getLength(x - theme.side * 205, y - 110) - 135) + swell * 12;
        const lump = fragment.sampleNoise(16);
        const ridge = ridgeHeight * Math.sin((y + Math.sin(x / 38) * 9 + swell * 12) / 3.4);
        fragment.setColor(color);
        fragment.applyBrowning(smoothstep(-0.5, 1.2, ridge * 0.35 + swell + lump * 0.5) * 0.8);
        fragment.height = getBevelHeight(inset, 20) * (12 + ridge * 1.5 + lump * 1.6 + swell * 4);
        return inset > 0;
      },
    },
  );
}

function drawShingledRows({ canvas }: Stage, well: Well, component: Component): void {
  const painter = getPainter(component);
  const outline = createBoxOutline(well);
  for (let row = -2; painter && row <= 2; row++) {
    const y = row * well.halfHeight * 0.38;
    let halfLength = well.halfWidth;
    while (halfLength > 40 && outline(halfLength, y) < 42) {
      halfLength -= 5;
    }
    const pose = { ...toWorldPoint(well, 0, y), angle: well.angle + row * Math.PI };
    const finish = getFinish(component, { browning: 0.75 });
    drawFan(canvas, scalePainter(painter, 47 / painter.reach), {
      pose,
      length: halfLength * 2,
      bend: 0,
      elevation: well.level + 10,
      finish,
    });
  }
}

/** A batter or custard that has set around its pieces. */
export function drawSetMixture({ canvas, scene }: Stage, well: Well): void {
  const crumb = {
    ...getCrumb(scene),
    color: getMixtureColor([...scene.base, ...filterByRole(scene.pieces, 'grain', 'cheese')]),
  };
  const pieces = listSolids(scene).filter(
    component => !isCenterpiece(component) && !hasRole(component, 'pastry'),
  );
  const crust = {
    outline: createBoxOutline(well),
    radius: getBoundingRadius(well),
    height: 6,
    bevelWidth: 14,
    roughness: 1,
  };
  drawCrust(
    canvas,
    { ...crumb, browning: crumb.browning * 0.62 },
    { ...well, elevation: well.level - 8 },
    crust,
  );
  const immersion = { level: well.level, color: crumb.color };
  immerseComponents(canvas, filterByRole(pieces, 'grain'), shrinkRegion(well, 8), {
    ...immersion,
    level: well.level + 2,
    coverage: 0.4,
  });
  const others = rejectByRole(pieces, 'grain');
  immerseComponents(canvas, others, shrinkRegion(well, 12), {
    ...immersion,
    coverage: Math.min(0.55, sumGrams(others) / 240),
    scale: 1.1,
  });
}

function drawSaucyFilling({ canvas, scene }: Stage, well: Well, excluded: Component[]): void {
  const pieces = listSolids(scene).filter(
    component => !isCenterpiece(component) && !excluded.includes(component) && !hasRole(component, 'cheese'),
  );
  const color = getMixtureColor(
    scene.base.filter(component => !excluded.includes(component)),
    pieces,
  );
  drawLiquid(canvas, well, { color, level: well.level - 4, roughness: 1.8 });
  immerseComponents(canvas, pieces, well, {
    level: well.level - 3,
    color,
    coverage: 1.1,
    sauceAmount: 0.2,
    scale: 1.15,
  });
}

/** Melts the cheese over `region` and scatters the other garnishes on it. Feta keeps its shape. */
export function drawBakedToppings({ canvas, scene }: Stage, region: Region, scale = 1): void {
  const cheeses = filterByRole([...scene.toppings, ...scene.pieces], 'cheese');
  const melted = cheeses.filter(
    ({ ingredientId }) => scene.method !== 'no_cook' && !['feta', 'goats-cheese'].includes(ingredientId),
  );
  const hasLid = findByRole(listComponents(scene), 'pastry') && scene.title.includes('pie');
  if (melted.length > 0 && !hasLid && !listSolids(scene).some(isCenterpiece)) {
    drawMeltedCheese(canvas, region, getMixtureColor(melted));
  }
  drawToppings(
    canvas,
    listGarnishes(scene).filter(component => !melted.includes(component)),
    shrinkRegion(region, 10),
    scale,
  );
}

export function drawBake(fullStage: Stage): void {
  // What is served alongside is not in the baking dish.
  const { meal, title, pieces } = fullStage.scene;
  const bakedPieces = meal === 'main' && !title.includes('rice') ? rejectByRole(pieces, 'grain') : pieces;
  const stage = { ...fullStage, scene: { ...fullStage.scene, pieces: bakedPieces, sides: [] } };
  const { canvas, scene } = stage;
  const well = drawBakingDish(stage);
  const solids = listSolids(scene);
  const isLasagne = scene.title.includes('lasagne');
  const pastry = isLasagne ? undefined : findByRole(listComponents(scene), 'pastry');
  const mashed = filterByRole(scene.base, 'vegetable', 'meal');
  const sliced = solids.find(
    component => component.grams > 70 && getPainter(component)?.arrangement === 'shingled',
  );
  const isSet =
    sumGrams(filterByRole(scene.base, 'egg', 'flour')) > 22 || ['breakfast', 'dessert'].includes(scene.meal);

  if (/crumble|crisp\b|cobbler|streusel/.test(scene.title)) {
    drawCrumble(stage, well);
  } else if (isLasagne) {
    const dairy = scene.base.filter(({ appearance }) => getLuminance(appearance.color) > 0.85);
    drawSaucyFilling(stage, well, dairy);
    drawTopLayer(stage, shrinkRegion(well, 16), {
      color: getMixtureColor([...dairy, ...filterByRole(solids, 'pastry')]),
      ridgeHeight: 0,
    });
  } else if (sumGrams(mashed) > 100 && !findByRole(solids, 'pasta', 'pastry')) {
    drawSaucyFilling(stage, well, [
      ...mashed,
      ...scene.base.filter(({ ingredientId }) => /milk|butter/.test(ingredientId)),
    ]);
    drawTopLayer(stage, shrinkRegion(well, 20), { color: getMixtureColor(mashed), ridgeHeight: 1 });
  } else if (sliced && hasRole(sliced, 'vegetable')) {
    drawSaucyFilling(stage, well, [sliced]);
    drawShingledRows(stage, well, sliced);
  } else if (isSet && !solids.some(isCenterpiece)) {
    drawSetMixture(stage, well);
  } else {
    drawSaucyFilling(stage, well, []);
  }
  if (pastry) {
    drawPastry(stage, well, { pastry, hasLid: !/tart|quiche|galette|flan/.test(scene.title) });
  } else if (!/\bpie\b/.test(scene.title)) {
    drawCenterpieces(canvas, solids, well);
  }
  drawBakedToppings(stage, shrinkRegion(well, pastry ? PASTRY_RIM_WIDTH : 4), 1.1);
}
