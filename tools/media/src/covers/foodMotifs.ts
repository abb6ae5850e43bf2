import { drawLeaf } from './natureMotifs';
import {
  applyOpacity,
  applyOutline,
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  getNoise,
  groupShapes,
  placeShapes,
  repeatShape,
  rotateShapes,
  strokePath,
} from './svg';

// Each motif is centred on the origin.

export const BROCCOLI = groupShapes(
  strokePath('M0 52V0M0 30L-26-2M0 30L26-2', '#a3d483', 19),
  drawCircle(-36, -12, 25, '#2f8a4b'),
  drawCircle(36, -12, 25, '#2f8a4b'),
  drawCircle(-15, -36, 27, '#43b05c'),
  drawCircle(18, -34, 26, '#389c52'),
  drawCircle(0, -10, 22, '#2f8a4b'),
  repeatShape(12, index => drawCircle(index * 8 - 44, -8 - getNoise(index) * 30, 2.6, '#7fd08b')),
);

export const TOMATO = groupShapes(
  drawEllipse(0, 0, 44, 39, '#e5533d'),
  strokePath('M-30-4Q-28-16-20-21', '#f7a08f', 5),
  placeShapes(
    0,
    -30,
    0.22,
    repeatShape(5, index => drawLeaf('#2f8a4b', index * 72)),
  ),
);

export const CARROT = rotateShapes(
  35,
  placeShapes(0, -44, 0.42, drawLeaf('#43b05c', -30), drawLeaf('#43b05c', 30), drawLeaf('#2f8a4b', 0)),
  fillPath('M-21-36Q0-58 21-36Q18 30 3 74Q0 79-3 74Q-18 30-21-36Z', '#f58a1f'),
  strokePath('M-17-16h14M4 6h11M-11 30h10', '#d46a0c', 3),
);

export const ORANGE_SLICE = groupShapes(
  drawCircle(0, 0, 44, '#f59e0b'),
  drawCircle(0, 0, 38, '#fff3d6'),
  drawCircle(0, 0, 34, '#fbb83d'),
  repeatShape(4, index => rotateShapes(index * 45, strokePath('M-35 0H35', '#fff3d6', 3))),
);

export const BERRIES = repeatShape(5, index =>
  rotateShapes(
    index * 72,
    drawCircle(0, -25, 15, index % 2 ? '#4c4f9e' : '#6366b8'),
    drawCircle(3, -29, 3.5, '#2e2f66'),
  ),
);

export const AUBERGINE = groupShapes(
  fillPath('M22-52C54-40 44 10 16 42C-14 74-66 44-44 8C-30-12-4-14 22-52Z', '#6b3f8f'),
  strokePath('M-32 24Q-28 10-14 2', '#a883c6', 5),
  placeShapes(
    30,
    -52,
    0.3,
    drawLeaf('#43b05c', 160),
    drawLeaf('#2f8a4b', 220),
    strokePath('M0 0L24-44', '#2f8a4b', 24),
  ),
);

export const SALMON = rotateShapes(
  -12,
  drawRectangle(-66, -26, 132, 60, '#8d9aa5', 18),
  drawRectangle(-66, -32, 132, 58, '#f39572', 18),
  repeatShape(5, index => strokePath(`M${index * 23 - 50}-25q16 22 0 44`, '#fdd5c0', 3.5)),
);

export const EGG =
  applyOutline('#e7dcc5', 2, fillPath('M0-44C36-44 50 42 0 42S-36-44 0-44Z', '#ffffff')) +
  drawCircle(0, 8, 19, '#f9c846');

export const BEANS = repeatShape(7, index =>
  rotateShapes(
    index * 60,
    placeShapes(
      0,
      index === 6 ? 0 : -32,
      1,
      rotateShapes(
        index * 25,
        strokePath('M-8 2Q0-5 8 2', '#9c3f32', 14),
        strokePath('M-5-3Q0-6 4-4', '#cf8373', 2),
      ),
    ),
  ),
);

export const BREAD = groupShapes(
  applyOutline('#99602e', 7, fillPath('M-42 48V-12C-68-58 68-58 42-12V48Z', '#dfb97f')),
  repeatShape(16, index =>
    drawEllipse(
      (index % 4) * 18 - 31 + getNoise(index) * 9,
      Math.floor(index / 4) * 19 - 28 + getNoise(index + 5) * 10,
      3,
      1.7,
      '#a9753d',
    ),
  ),
);

export const WHEAT = groupShapes(
  strokePath('M0 90V-40', '#c08a2e', 3.5),
  repeatShape(5, index =>
    placeShapes(0, 30 - index * 18, 0.3, drawLeaf('#e2ae4a', -38), drawLeaf('#d39b35', 38)),
  ),
  placeShapes(0, -50, 0.3, drawLeaf('#e2ae4a', 0)),
);

export const AVOCADO = groupShapes(
  applyOutline(
    '#2f6b3a',
    6,
    fillPath('M0-56C24-56 24-24 36-2C62 66-62 66-36-2C-24-24-24-56 0-56Z', '#d3e58c'),
  ),
  drawCircle(0, 14, 20, '#99602e'),
);

export const ALMONDS = repeatShape(3, index =>
  rotateShapes(
    index * 120 + 20,
    placeShapes(0, -6, 0.48, drawLeaf('#bd7c42', 0), strokePath('M-8-24V-66M8-24V-66', '#99602e', 3)),
  ),
);

export const OIL_BOTTLE = groupShapes(
  drawRectangle(-10, -112, 20, 22, '#99602e', 4),
  fillPath('M-13-94H13V-56Q40-40 40-12V78Q40 90 28 90H-28Q-40 90-40 78V-12Q-40-40-13-56Z', '#c9b932'),
  drawRectangle(-40, 0, 80, 62, '#fffbeb'),
  placeShapes(-6, 38, 0.32, drawLeaf('#2f8a4b', 50), drawLeaf('#43b05c', -10)),
  drawEllipse(-8, 43, 8, 10, '#5b6b23'),
);

export const OIL_SPOON = groupShapes(
  strokePath('M20 0L130-14', '#94a3b8', 11),
  drawEllipse(-14, 2, 46, 25, '#94a3b8'),
  drawEllipse(-14, 0, 37, 17, '#e3cf45'),
);

export const CHEESE = groupShapes(
  fillPath('M-60-6L30-44Q56-32 60-6Z', '#fde68a'),
  drawRectangle(-60, -7, 120, 48, '#f9c846', 4),
  drawCircle(-28, 18, 8, '#e5a823'),
  drawCircle(10, 10, 6, '#e5a823'),
  drawCircle(36, 24, 9, '#e5a823'),
);

export function drawGlass(liquidColor: string): string {
  return groupShapes(
    applyOutline('#8fb8c4', 3, fillPath('M-44-70H44L35 64Q34 70 28 70H-28Q-34 70-35 64Z', '#e6f4f8')),
    fillPath('M-38-42H38L31 62H-31Z', liquidColor),
    applyOpacity(0.7, strokePath('M-25-26L-21 44', '#ffffff', 5)),
  );
}

export function drawMug(liquidColor: string): string {
  return groupShapes(
    strokePath('M40-22C82-26 82 26 40 24', '#0f766e', 11),
    drawRectangle(-44, -44, 88, 90, '#0f766e', 14),
    drawEllipse(0, -39, 44, 11, '#ccfbf1'),
    drawEllipse(0, -38, 37, 7, liquidColor),
  );
}

export function drawBowl(foodColor: string): string {
  return groupShapes(
    drawRectangle(-30, 34, 60, 14, '#0f766e', 5),
    fillPath('M-80-24H80C78 62-78 62-80-24Z', '#14a394'),
    drawEllipse(0, -24, 80, 20, '#ccfbf1'),
    drawEllipse(0, -23, 71, 15, foodColor),
  );
}
