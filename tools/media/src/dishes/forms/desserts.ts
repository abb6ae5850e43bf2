import { smoothstep } from '../../shared/math';
import { createColorRange, deepenColor, mixColors, WHITE } from '../engine/color';
import {
  createBoxOutline,
  createCircle,
  createLine,
  shrinkRegion,
  toWorldPoint,
  type Point,
  type Pose,
} from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { drawTube } from '../engine/tube';
import { drawLiquid, drawMound } from '../layers/purees';
import { drawToppings } from '../layers/toppings';
import { createEllipsoid } from '../painters/ellipsoid';
import { findByRole, getPainter, listComponents } from '../scene/scene';
import type { Stage } from '../stage';
import { drawDeepBowl, drawGlass } from '../tableware/cups';
import { drawBoard, drawPlate, drawPlatter, drawSmallBowl } from '../tableware/vessels';
import { drawSetMixture } from './bakes';
import { listGarnishes } from './contents';
import { drawSpoonable, getSpoonableColor } from './porridge';

const SCOOP_POSITIONS: Point[] = [
  { x: -42, y: -150 },
  { x: 98, y: -92 },
  { x: -108, y: -14 },
  { x: 38, y: 42 },
];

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

/** Three ramekins of a baked or steamed custard. */
export function drawRamekins(stage: Stage): void {
  const board = drawBoard(stage, { halfHeight: 240 });
  for (const position of [-1, 0, 1]) {
    const well = drawSmallBowl(stage, toWorldPoint(board, position * 176, position === 0 ? -96 : 96), 128);
    drawSetMixture(stage, well);
    drawToppings(stage.canvas, listGarnishes(stage.scene), shrinkRegion(well, 24));
  }
}

export function drawScoops(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = scene.baseColor;
  const scoop = createEllipsoid({
    length: 80,
    height: 54,
    colors: [mixColors(color, WHITE, 0.12), color],
    gloss: 0.3,
    irregularity: 0.12,
    pattern: (fragment, distance) => {
      const ripple = fragment.sampleNoise(34, 9) * (1.8 + distance * distance * 3);
      fragment.scaleBrightness(1 + ripple * 0.02);
      fragment.height += ripple + fragment.sampleNoise(5) * 0.3;
    },
  });
  drawPlate(stage, createCircle({ x: 0, y: 150 }, 225));
  const well = drawDeepBowl(stage, { base: { x: 0, y: 190 }, radius: 218, length: 195, bottomScale: 0.55 });
  drawLiquid(canvas, shrinkRegion(well, 22), { color, level: well.level, roughness: 0.4 });
  for (const [index, position] of SCOOP_POSITIONS.entries()) {
    // The ragged skirt that a scoop leaves.
    drawMound(canvas, createCircle({ x: position.x, y: position.y + 38 }, 88), {
      color,
      height: 9,
      roughness: 5,
      gloss: 0.3,
    });
    scoop.paint(canvas, {
      ...position,
      angle: canvas.random.nextOffset(0.5),
      elevation: well.level + 10 + index * 4,
    });
    drawToppings(
      canvas,
      [...scene.toppings, ...scene.pieces],
      createCircle({ x: position.x, y: position.y - 34 }, 70),
      1.2,
    );
  }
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
