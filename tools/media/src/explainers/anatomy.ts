import {
  applyOutline,
  drawCircle,
  drawEllipse,
  fillPath,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../covers/svg';
import { COLORS } from './theme';

/** An upper body from the front with one arm extended. The armpit is at 530, 215 and the wrist at 850, 272. */
export const TORSO = groupShapes(
  drawEllipse(430, 58, 44, 52, COLORS.skin),
  fillPath(
    'M408 95Q410 128 350 138Q296 146 290 210L268 430H322L345 250Q362 350 346 430H516Q500 340 520 256Q528 232 556 238L690 280L848 292L852 252L706 214L540 146Q450 132 452 95Z',
    COLORS.skin,
  ),
  drawEllipse(878, 274, 42, 27, COLORS.skin),
  strokePath(
    'M868 256L896 228M900 256L944 250M908 269L956 270M908 282L950 289M898 293L932 305',
    COLORS.skin,
    13,
  ),
  strokePath('M362 284Q388 314 418 288M442 288Q472 314 498 284', COLORS.skinOutline, 4),
);

const ARMPIT_NODE_POSITIONS = [
  [500, 182],
  [514, 218],
  [540, 194],
  [526, 168],
  [548, 220],
];

export function drawLymphNode(x: number, y: number, scale: number, color = COLORS.green): string {
  const outline = 'M-34 4C-38-34 34-38 36-2C37 22 14 26 2 17C-10 28-32 26-34 4Z';
  return placeShapes(x, y, scale, applyOutline(COLORS.card, 4, fillPath(outline, color)));
}

export function drawArmpitNodes(nodeCount = ARMPIT_NODE_POSITIONS.length): string {
  return groupShapes(
    ...ARMPIT_NODE_POSITIONS.slice(0, nodeCount).map(([x, y]) => drawLymphNode(x, y, 0.38, COLORS.primary)),
  );
}

export const BREAST_CHANNELS = strokePath(
  'M462 278Q476 236 514 218L540 194L526 168M484 280Q506 254 514 218H548M452 258Q464 206 500 182L526 168',
  COLORS.green,
  4,
);

export function drawCell(x: number, y: number, radius: number, kind: 'healthy' | 'cancer'): string {
  const [outlineColor, surfaceColor] =
    kind === 'cancer' ? [COLORS.cancer, COLORS.cancerSurface] : [COLORS.teal, COLORS.tealSurface];
  return (
    applyOutline(outlineColor, 3, drawCircle(x, y, radius, surfaceColor)) +
    drawCircle(x, y, radius * 0.32, outlineColor)
  );
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function drawCancerCluster(x: number, y: number, cellCount: number, cellRadius: number): string {
  return repeatShape(cellCount, index => {
    const distance = cellRadius * 1.05 * Math.sqrt(index);
    return drawCell(
      x + distance * Math.cos(index * GOLDEN_ANGLE),
      y + distance * Math.sin(index * GOLDEN_ANGLE),
      cellRadius,
      'cancer',
    );
  });
}
