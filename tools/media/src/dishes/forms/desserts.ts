import { createColorRange, deepenColor, WHITE } from '../engine/color';
import {
  createBoxOutline,
  createCircle,
  createLine,
  movePoint,
  ORIGIN,
  shrinkRegion,
  toWorldPoint,
  type Pose,
} from '../engine/geometry';
import { FULL_TURN, getBevelHeight, getPulse, smoothstep } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { drawTube } from '../engine/tube';
import { drawMound } from '../layers/purees';
import { drawToppings } from '../layers/toppings';
import { findByRole, getPainter, listComponents } from '../scene/scene';
import type { Stage } from '../stage';
import { drawGlass } from '../tableware/cups';
import { drawBoard, drawPlate, drawPlatter, drawShallowBowl, drawSmallBowl } from '../tableware/vessels';
import { drawSetMixture } from './bakes';
import { listGarnishes } from './contents';
import { drawSpoonable, getSpoonableColor } from './porridge';

const SCOOP_COUNT = 3;

/** Two glasses of a cold pudding. */
export function drawPuddingGlasses(stage: Stage): void {
  const { canvas, scene, theme } = stage;
  const speckled = findByRole(scene.pieces, 'seed', 'grain');
  const isLayered = /layer|trifle|fool|cranachan|parfait|cheesecake|ripple|mess/.test(scene.title);
  const fruitLayer = isLayered ? findByRole(listComponents(scene), 'fruit') : undefined;
  const speckColor = speckled && getPainter(speckled)?.color;
  canvas.random.pickItem([drawBoard, drawPlate])(stage, {
    x: 0,
    y: 115,
    angle: -theme.side * 0.3,
    halfWidth: 300,
    halfHeight: 225,
    cornerRadius: 225,
  });
  for (const base of [
    { x: theme.side * 128, y: 30 },
    { x: -theme.side * 104, y: 185 },
  ]) {
    const well = drawGlass(stage, {
      base,
      radius: 146,
      length: 190,
      bottomScale: 0.76,
      color: getSpoonableColor(scene),
      shadeContents: (fragment, { depth }) => {
        if (fruitLayer) {
          fragment.mixColor(
            deepenColor(fruitLayer.appearance.color, 0.2),
            smoothstep(0.17, 0.13, Math.abs(depth - 0.52 + fragment.sampleNoise(50) * 0.14)),
          );
        }
        if (speckColor !== undefined) {
          fragment.mixColor(speckColor, smoothstep(0.35, 0.55, fragment.sampleNoise(5)) * 0.6);
        }
      },
    });
    drawSpoonable(stage, well);
    drawToppings(canvas, [...scene.toppings, ...scene.sides], shrinkRegion(well, 22), 1.15);
  }
}

/** Two ramekins of a baked or steamed custard. */
export function drawRamekins(stage: Stage): void {
  const board = drawBoard(stage);
  for (const side of [-1, 1]) {
    const well = drawSmallBowl(stage, toWorldPoint(board, side * 146, side * 52), 152);
    drawSetMixture(stage, well);
    drawToppings(stage.canvas, listGarnishes(stage.scene), shrinkRegion(well, 24));
  }
}

export function drawScoops(stage: Stage): void {
  const { canvas, scene } = stage;
  drawShallowBowl(stage);
  const startAngle = canvas.random.nextAngle();
  for (let index = 0; index < SCOOP_COUNT; index++) {
    const center = movePoint(ORIGIN, startAngle + (index * FULL_TURN) / SCOOP_COUNT, 104);
    drawMound(canvas, createCircle(center, 108), {
      color: scene.baseColor,
      height: 8,
      roughness: 4,
      gloss: 0.3,
    });
    drawMound(canvas, createCircle(center, 92), {
      color: scene.baseColor,
      height: 58,
      roughness: 1.7,
      swirlDepth: 0.7,
      gloss: 0.3,
    });
  }
  drawToppings(canvas, [...scene.toppings, ...scene.pieces], createCircle(ORIGIN, 150), 1.1);
}

function drawLolly({ canvas, scene }: Stage, pose: Pose, elevation: number): void {
  const colors = createColorRange(scene.baseColor);
  const outline = createBoxOutline({ halfWidth: 60, halfHeight: 160, cornerRadius: 54 });
  drawTube(canvas, {
    curve: createLine(toWorldPoint(pose, 0, 60), toWorldPoint(pose, 0, 172)),
    length: 112,
    getRadius: () => 13,
    getElevation: () => elevation + 12,
    roundness: 0.15,
    gloss: 0.1,
    material: 'tableware',
    shader: fragment => fragment.setColor(0xe6c898),
  });
  drawStamp(
    canvas,
    { ...pose, elevation },
    {
      radius: 190,
      gloss: 0.6,
      depthTolerance: 20,
      shader: fragment => {
        const { x, y } = fragment;
        const inset = Math.min(outline(x * (1 - y * 0.0005), y + 20), 82 - y);
        const groove = getPulse(Math.abs(x) - 20, 10) * smoothstep(26, 38, inset);
        const frost = fragment.sampleNoise(40);
        fragment.setColorBetween(colors, 0.4 + frost * 0.5 + groove * 0.3);
        fragment.mixColor(WHITE, smoothstep(16, 0, inset) * 0.14);
        fragment.height = 12 + 20 * getBevelHeight(inset, 18) - groove * 4 + fragment.sampleNoise(6) * 0.2;
        return inset > 0;
      },
    },
  );
  const face = {
    ...toWorldPoint(pose, 0, -55),
    angle: pose.angle,
    halfWidth: 46,
    halfHeight: 108,
    cornerRadius: 40,
  };
  drawToppings(canvas, scene.toppings, face, 0.75);
}

export function drawLollies(stage: Stage): void {
  const { random } = stage.canvas;
  const well = drawPlatter(stage);
  for (const x of random.pickItem([
    [-165, 0, 165],
    [-213, -71, 71, 213],
  ])) {
    drawLolly(
      stage,
      { ...toWorldPoint(well, x, random.nextOffset(16)), angle: well.angle + random.nextOffset(0.07) },
      well.level + 4,
    );
  }
}
