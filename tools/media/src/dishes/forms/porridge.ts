import { drawLiquid } from '../layers/purees';
import { immerseComponents } from '../layers/scatter';
import { arrangeToppings } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, rejectByRole, sumGrams } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBowl, type Well } from '../tableware/vessels';

/** Fills `well` with a spoonable base, its grains and the pieces that were stirred in. */
export function drawSpoonable({ canvas, scene }: Stage, well: Well): void {
  const { level } = well;
  const grains = filterByRole(scene.pieces, 'grain');
  const others = rejectByRole(scene.pieces, 'grain', 'bread', 'pastry');
  const color = getMixtureColor([...scene.base, ...grains], others);
  const isSmooth = grains.length === 0;
  drawLiquid(canvas, well, {
    color,
    level,
    roughness: isSmooth ? 0.45 : 1.8,
    swirlDepth: isSmooth ? 2.6 : 1.5,
    gloss: 0.55,
  });
  immerseComponents(canvas, grains, well, { level, color, coverage: 0.9, sauceAmount: 0.1, scale: 1.1 });
  const coverage = Math.min(0.7, sumGrams(others) / (sumGrams([...scene.base, ...scene.pieces]) + 1));
  immerseComponents(canvas, others, well, { level: level + 1, color, coverage, sauceAmount: 0.12 });
}

export function drawPorridge(stage: Stage): void {
  const well = drawBowl(stage);
  drawSpoonable(stage, well);
  arrangeToppings(stage.canvas, [...stage.scene.toppings, ...stage.scene.sides], well);
}
