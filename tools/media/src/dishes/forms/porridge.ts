import { getColorDistance, getLuminance, mixColors, type Color } from '../engine/color';
import { createCircle, type Region } from '../engine/geometry';
import { drawSwirl } from '../layers/drizzles';
import { drawLiquid } from '../layers/purees';
import { immerseComponents } from '../layers/scatter';
import { arrangeToppings } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, getPainter, hasRole, rejectByRole, sumGrams, type Scene } from '../scene/scene';
import type { Stage } from '../stage';
import { drawDeepBowl } from '../tableware/cups';
import { drawBowl, drawPlate, type Well } from '../tableware/vessels';

const ENRICHMENT_ID_PATTERN =
  /-cream$|creme-fraiche|yoghurt|coconut-milk|olive-oil|sesame-oil|^butter$|^ghee$|honey$|syrup/;

/** Grains release their starch, so they count in full. */
export function getSpoonableColor({ base, pieces }: Scene): Color {
  return getMixtureColor([...base, ...filterByRole(pieces, 'grain')], rejectByRole(pieces, 'grain'));
}

/** Fills `well` with a spoonable base, its grains and the pieces that were stirred in. */
export function drawSpoonable({ canvas, scene }: Stage, well: Well): void {
  const { level } = well;
  const grains = filterByRole(scene.pieces, 'grain');
  const others = rejectByRole(scene.pieces, 'grain', 'bread', 'pastry');
  const color = getSpoonableColor(scene);
  const isSmooth = grains.length === 0;
  drawLiquid(canvas, well, {
    color,
    level,
    roughness: isSmooth ? 0.45 : 1.8,
    swirlDepth: isSmooth ? 2.6 : 1.5,
    gloss: 0.55,
  });
  immerseComponents(canvas, grains, well, {
    level: level - 0.5,
    color,
    coverage: 0.7,
    sauceAmount: getLuminance(color) < 0.65 ? 0.6 : 0.1,
    scale: 1.1,
  });
  const coverage = Math.min(0.7, sumGrams(others) / (sumGrams([...scene.base, ...scene.pieces]) + 1));
  immerseComponents(canvas, others, well, { level: level + 1, color, coverage, sauceAmount: 0.12 });
}

/** A bowl that suits the camera: from above, or on a plate in an oblique view. */
export function drawServingBowl(stage: Stage): Well {
  if (stage.canvas.camera.foreshortening === 1) {
    return drawBowl(stage);
  }
  drawPlate(stage, createCircle({ x: 0, y: 100 }, 275));
  return drawDeepBowl(stage, { base: { x: 0, y: 160 }, radius: 248, length: 215, bottomScale: 0.6 });
}

/** Marbles a plain surface with the cream, the oil or the syrup that was stirred into it. */
export function drawEnrichment({ canvas, scene }: Stage, region: Region): void {
  if (scene.toppings.some(component => !getPainter(component) && !hasRole(component, 'spice'))) {
    return;
  }
  const enrichment = scene.base.find(
    ({ ingredientId, appearance }) =>
      ENRICHMENT_ID_PATTERN.test(ingredientId) && getColorDistance(appearance.color, scene.baseColor) > 0.2,
  );
  if (enrichment) {
    drawSwirl(
      canvas,
      region,
      mixColors(enrichment.appearance.color, scene.baseColor, 0.15),
      hasRole(enrichment, 'oil', 'sauce') ? 0.55 : 1,
    );
  }
}

export function drawPorridge(stage: Stage): void {
  const well = drawServingBowl(stage);
  drawSpoonable(stage, well);
  drawEnrichment(stage, well);
  arrangeToppings(stage.canvas, [...stage.scene.toppings, ...stage.scene.sides], well);
}
