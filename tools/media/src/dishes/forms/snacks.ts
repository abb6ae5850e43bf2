import { createColorRange, deepenColor, mixColors, WHITE, type Color } from '../engine/color';
import { createCircle, movePoint, ORIGIN, shrinkRegion, type Point } from '../engine/geometry';
import { FULL_TURN } from '../engine/math';
import { drawMound } from '../layers/purees';
import { getFinish, pickSpacedPoint, tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { createChunk } from '../painters/chunk';
import { createEllipsoid } from '../painters/ellipsoid';
import type { Painter } from '../painters/painter';
import { shadeLengthwiseGrain } from '../painters/skinPatterns';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, getPainter, hasRole, rejectByRole, type Component, type Scene } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBoard, drawPlate, drawSmallBowl, type Well } from '../tableware/vessels';

const ICE_CHIP_COUNT = 70;
const CANAPE_COUNT = 7;
const CANAPE_REACH = 74;

/** Every component with pieces, however light, heaviest first. */
function listSnackPieces({ pieces, sides, toppings }: Scene): Component[] {
  return rejectByRole([...pieces, ...sides, ...toppings], 'herb', 'spice')
    .filter(getPainter)
    .sort((first, second) => second.grams - first.grams);
}

function drawSnackBowl(stage: Stage): Well {
  drawBoard(stage, createCircle(ORIGIN, 268));
  return drawSmallBowl(stage, ORIGIN, 226);
}

/** A bowl of nuts, seeds or chips, seen from close by. */
export function drawNibbles(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawSnackBowl(stage);
  const pieces = listSnackPieces(scene);
  const finish = { browning: scene.method === 'no_cook' ? 0 : 0.35 };
  tossComponents(canvas, pieces, well, { coverage: 2, scale: 1.6, finish });
  drawToppings(
    canvas,
    scene.toppings.filter(component => !pieces.includes(component)),
    shrinkRegion(well, 30),
  );
}

export function createIceCube(color: Color): Painter {
  return createChunk({
    size: 31,
    thickness: 0.5,
    colors: [mixColors(color, 0xf0faff, 0.65), color],
    gloss: 1,
    roughness: 0.2,
    roundness: 0.35,
  });
}

export function drawIceChips(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawSnackBowl(stage);
  const chip = createIceCube(mixColors(scene.baseColor, WHITE, 0.3));
  const occupied: Point[] = [];
  for (let index = 0; index < ICE_CHIP_COUNT; index++) {
    chip.paint(canvas, {
      ...pickSpacedPoint(canvas.random, well, 36, occupied),
      scale: canvas.random.nextFloat(0.65, 1),
    });
  }
}

/** The main ingredient as a few large halves or cups on a plate. In a stuffed dish, each holds the filling. */
export function drawCanapes(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawPlate(stage);
  const [holder] = listSnackPieces(scene);
  const { halved, sliced, default: whole } = holder.appearance.cuts;
  const { color } = holder.appearance;
  const wholeDriedFruit = createEllipsoid({
    length: 74,
    width: 42,
    height: 24,
    bluntness: 0.6,
    colors: createColorRange(deepenColor(color, 0.3)),
    gloss: 0.7,
    pattern: shadeLengthwiseGrain,
  });
  const painter = hasRole(holder, 'driedFruit') ? wholeDriedFruit : (halved ?? sliced ?? whole);
  // Poached fruit is peeled, so a coat of its own color hides the skin.
  const finish = getFinish(holder, {
    sauceColor: color,
    sauceAmount: scene.title.includes('poached') ? 0.75 : 0,
  });
  const spooned = filterByRole(scene.toppings, 'cream', 'sauce', 'protein');
  const garnishes = scene.toppings.filter(component => component !== holder && !spooned.includes(component));
  const fillingColor = getMixtureColor([...scene.base, ...spooned, ...filterByRole([holder], 'egg')]);
  for (let index = 0; index < CANAPE_COUNT; index++) {
    const angle = (index * FULL_TURN) / (CANAPE_COUNT - 1) + canvas.random.nextOffset(0.1);
    const center = movePoint(ORIGIN, angle, index === 0 ? 0 : 158);
    painter?.paint(canvas, {
      ...center,
      angle,
      scale: CANAPE_REACH / painter.reach,
      elevation: well.level,
      slope: ORIGIN,
      finish,
    });
    if (scene.form === 'stuffed') {
      drawMound(
        canvas,
        { ...center, angle, halfWidth: 44, halfHeight: 30, cornerRadius: 30 },
        { color: fillingColor, height: 12, roughness: 1.4 },
      );
    }
    drawToppings(canvas, garnishes, createCircle(center, 44), 1.2);
  }
}
