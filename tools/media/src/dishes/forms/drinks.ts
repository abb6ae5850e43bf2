import { smoothstep } from '../../shared/math';
import { mixColors, WHITE } from '../engine/color';
import { createCircle, createLine, shrinkRegion, type Point } from '../engine/geometry';
import { drawTube } from '../engine/tube';
import { drawClarity, drawDroplets, drawSwirl } from '../layers/drizzles';
import { drawLiquid } from '../layers/purees';
import { pickSpacedPoint } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import type { Stage } from '../stage';
import { drawGlass, drawMug } from '../tableware/cups';
import { drawBoard, drawPlate, type Well } from '../tableware/vessels';
import { isClear } from './contents';
import { createIceCube } from './snacks';

const GLASS_SHAPES = [
  { radius: 138, length: 350, bottomScale: 0.76 },
  { radius: 158, length: 290, bottomScale: 0.84 },
  { radius: 130, length: 360, bottomScale: 0.94 },
];
const MUG_SHAPES = [
  { radius: 168, length: 240, bottomScale: 0.92 },
  { radius: 192, length: 205, bottomScale: 0.62 },
];
const ICE_CUBE_COUNT = 4;

function drawStraw({ canvas, theme }: Stage, well: Well): void {
  const start = { x: well.x + theme.side * 48, y: well.y - 20 };
  drawTube(canvas, {
    curve: createLine(start, { x: start.x + theme.side * 85, y: start.y - 235 }),
    length: 250,
    getRadius: () => 10,
    getElevation: progress => well.level - 8 + progress * 30,
    gloss: 0.3,
    material: 'tableware',
    shader: fragment => {
      fragment.setColor(0xfaf6ee);
      fragment.mixColor(0x6f9a80, smoothstep(-0.2, 0.2, Math.sin((fragment.x + fragment.y) * 0.14)));
    },
  });
}

function drawIce({ canvas, scene }: Stage, well: Well): void {
  const cube = createIceCube(scene.baseColor);
  const occupied: Point[] = [];
  for (let index = 0; index < ICE_CUBE_COUNT; index++) {
    cube.paint(canvas, { ...pickSpacedPoint(canvas.random, well, 46, occupied), elevation: well.level - 3 });
  }
}

export function drawColdDrink(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const shape = canvas.random.pickItem(GLASS_SHAPES);
  const base = { x: 0, y: shape.length / 2 - 5 };
  const isThick = !isClear(scene);
  canvas.random.pickItem([drawBoard, drawPlate])(stage, createCircle(base, 178));
  const well = drawGlass(stage, {
    ...shape,
    base,
    color,
    shadeContents: (fragment, { depth, normalX }) => {
      const glow = isThick ? smoothstep(0.2, 0.1, depth) * 0.2 : (1 - normalX * normalX) * depth * 0.3;
      // A clear drink shows the table behind it, and light gathers low in the glass.
      fragment.mixColor(stage.theme.tableColor, isThick ? 0 : 0.2 * (1 - normalX * normalX));
      fragment.scaleBrightness(isThick ? 1 : 1 + smoothstep(0.1, 0.2, fragment.sampleNoise(60, 90)) * 0.07);
      fragment.mixColor(WHITE, glow + smoothstep(0.6, 0.75, fragment.sampleNoise(4.5)) * 0.22);
    },
  });
  drawLiquid(canvas, well, {
    color,
    level: well.level,
    roughness: isThick ? 0.4 : 0.05,
    swirlDepth: isThick ? 1.6 : 0.3,
  });
  if (!isThick) {
    drawClarity(canvas, well);
  }
  if (!isThick && scene.base.some(({ ingredientId }) => ingredientId === 'ice')) {
    drawIce(stage, well);
  }
  drawToppings(canvas, scene.toppings, shrinkRegion(well, 24), 1.25);
  if (canvas.random.nextBoolean(0.7)) {
    drawStraw(stage, well);
  }
}

export function drawHotDrink(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const shape = canvas.random.pickItem(MUG_SHAPES);
  const base = { x: 0, y: shape.length / 2 };
  drawPlate(stage, createCircle({ x: 0, y: base.y - 10 }, 240));
  const well = drawMug(stage, { ...shape, base });
  drawLiquid(canvas, well, { color, level: well.level, roughness: 0.05, swirlDepth: 0.35, gloss: 0.9 });
  if (isClear(scene) || scene.title.includes('juice')) {
    drawClarity(canvas, well);
  } else {
    const frothColor = mixColors(color, WHITE, 0.35);
    drawSwirl(canvas, well, frothColor);
    drawDroplets(canvas, well, { color: frothColor, count: 14 });
  }
  drawToppings(canvas, scene.toppings, shrinkRegion(well, 44), 1.35);
}
