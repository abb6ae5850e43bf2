import { getLength, smoothstep } from '../../shared/math';
import { mixColors, WHITE } from '../engine/color';
import {
  createCircle,
  createCircleOutline,
  createSectorOutline,
  createTurnedOutline,
  movePoint,
  shrinkRegion,
  toWorldPoint,
  type Outline,
  type Point,
  type Region,
} from '../engine/geometry';
import { drawSideWall, type TopFace, type WallSample } from '../engine/sideWall';
import { drawCrust, drawInclusions, getCrumb, shadeCutFace } from '../layers/crumb';
import { drawToppings } from '../layers/toppings';
import { findByRole, rejectByRole } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBoard, drawParchment, drawPlate } from '../tableware/vessels';

interface Block {
  base: Point;
  outline: Outline;
  radius: number;
  length: number;
  elevation: number;
  /** How far the top rose in the oven. */
  rise: number;
  /** True where the wall touched the tin. Elsewhere it is a cut face. */
  isCrust?: (sample: WallSample) => boolean;
}

/** A baked solid in an oblique view. Returns its top face. */
export function drawBakedBlock({ canvas, scene }: Stage, { base, rise, isCrust, ...block }: Block): TopFace {
  const crumb = getCrumb(scene);
  const top = drawSideWall(canvas, base, {
    ...block,
    shader: (fragment, sample) => {
      const edgeDistance = Math.min(sample.depth, 1 - sample.depth) * block.length;
      shadeCutFace(fragment, crumb);
      fragment.applyBrowning(crumb.browning * (isCrust?.(sample) ? 0.95 : smoothstep(11, 2, edgeDistance)));
    },
  });
  drawCrust(canvas, crumb, top, {
    ...block,
    height: rise,
    bevelWidth: rise * 2.6,
    roughness: 0.8,
    cracking: Math.min(1, rise / 24) * Math.sign(crumb.browning),
  });
  const icing = findByRole(scene.toppings, 'cream');
  if (icing) {
    const layer = {
      outline: (x: number, y: number): number => block.outline(x, y) - 3,
      radius: block.radius,
      height: rise + 6,
      bevelWidth: 22,
      roughness: 1.1,
      wobble: 4,
    };
    drawCrust(canvas, { ...crumb, color: icing.appearance.color, browning: 0 }, top, layer);
  }
  return top;
}

/** Adds the inclusions and the toppings to a top face. Icing, which is drawn with the face, hides the inclusions. */
export function decorateTop({ canvas, scene }: Stage, region: Region): void {
  if (!findByRole(scene.toppings, 'cream')) {
    drawInclusions(canvas, getCrumb(scene), region, 1);
  }
  drawToppings(canvas, rejectByRole(scene.toppings, 'cream'), region, 1.15);
}

/** A round cake with a wedge cut out, which shows the crumb. */
export function drawCake(stage: Stage): void {
  const radius = 232;
  const base = { x: 0, y: 52 };
  const well = drawPlate(stage, createCircle({ x: 0, y: 44 }, 300));
  const gapAngle = Math.PI / 2 - stage.theme.side * stage.canvas.random.nextFloat(0.15, 0.4);
  const gap = createSectorOutline({ radius: radius * 2, angle: gapAngle, halfSpan: 0.55 });
  const disc = createCircleOutline(radius);
  const top = drawBakedBlock(stage, {
    base,
    outline: (x, y) => Math.min(disc(x, y), -gap(x, y)),
    radius,
    length: 118,
    elevation: well.level,
    rise: 9,
    isCrust: ({ outlineX, outlineY }) => getLength(outlineX, outlineY) > radius - 5,
  });
  for (const offset of [3.14, 2.15, -2.15, 1.16, -1.16]) {
    decorateTop(stage, createCircle(movePoint(top, gapAngle + offset, 132), 86));
  }
}

export function drawBars(stage: Stage): void {
  const { canvas } = stage;
  const board = drawBoard(stage, {
    y: 30,
    angle: canvas.random.pickItem([-0.2, 0.2]),
    halfWidth: 320,
    halfHeight: 275,
    cornerRadius: 30,
  });
  drawParchment(canvas, board);
  const halfHeight = /square|brownie|blondie/.test(stage.scene.title) ? 88 : 104;
  const centers = [-1, 1].flatMap(row =>
    [-1, 0, 1].map(column => toWorldPoint(board, column * 186, row * 128 + 12)),
  );
  for (const base of centers.sort((first, second) => first.y - second.y)) {
    const region = {
      ...base,
      angle: board.angle + canvas.random.nextOffset(0.08),
      halfWidth: 77,
      halfHeight,
      cornerRadius: 8,
    };
    const top = drawBakedBlock(stage, {
      base,
      outline: createTurnedOutline(region),
      radius: 132,
      length: 54,
      elevation: board.level + 3,
      rise: 3,
    });
    decorateTop(stage, { ...shrinkRegion(region, 3), x: top.x, y: top.y });
  }
}

const MUFFIN_POSITIONS: Point[] = [
  { x: -112, y: -62 },
  { x: 122, y: -48 },
  { x: -178, y: 168 },
  { x: 190, y: 182 },
  { x: 4, y: 232 },
];

export function drawMuffins(stage: Stage): void {
  const { canvas, scene, theme } = stage;
  const crumb = getCrumb(scene);
  const hasCase = /muffin|cake/.test(scene.title);
  const caseColor = canvas.random.pickItem([0xf0e4cc, 0xb98c5c, mixColors(theme.linenColor, WHITE, 0.3)]);
  const well = canvas.random.pickItem([drawBoard, drawPlate])(stage, createCircle({ x: 0, y: 62 }, 318));
  for (const base of canvas.random.nextBoolean()
    ? MUFFIN_POSITIONS
    : [
        { x: 0, y: -40 },
        { x: -140, y: 160 },
        { x: 136, y: 190 },
      ]) {
    const top = drawSideWall(canvas, base, {
      outline: createCircleOutline(98),
      radius: 98,
      length: hasCase ? 108 : 70,
      bottomScale: hasCase ? 0.74 : 0.94,
      elevation: well.level,
      shader: (fragment, { outlineX, outlineY, depth }) => {
        shadeCutFace(fragment, crumb);
        fragment.applyBrowning(crumb.browning * depth * 0.7);
        if (hasCase) {
          fragment.mixColor(caseColor, 0.88);
          fragment.scaleBrightness(
            0.97 + Math.sin(Math.atan2(outlineX, outlineY) * 30) * 0.06 - smoothstep(0.45, 0.1, depth) * 0.14,
          );
        }
      },
    });
    const radius = hasCase ? 114 : 102;
    const dome = { ...top, y: top.y - (hasCase ? 16 : 8) };
    // The dome is stretched along y, because a rounded top is foreshortened less than a flat one.
    drawCrust(canvas, crumb, dome, {
      outline: (x, y) => radius - getLength(x, y * 0.88),
      radius: radius * 1.14,
      height: hasCase ? 54 : 26,
      bevelWidth: radius * 0.9,
      roughness: 1.4,
      wobble: 8,
      cracking: 0.9,
    });
    decorateTop(stage, createCircle(dome, radius - 18));
  }
}
