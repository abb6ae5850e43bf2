import { drawFlower } from '../natureMotifs';
import {
  applyOutline,
  drawCircle,
  drawRectangle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatShape,
  rotateShapes,
  strokePath,
} from '../svg';
import type { Motif } from './motif';

export const HOME_MOTIFS = {
  armchair: ({ near, middle, dark, accent }) =>
    groupShapes(
      strokePath('M-62-30l-8 27M62-30l8 27', dark, 9),
      drawRectangle(-70, -184, 140, 150, near, 36),
      drawRectangle(-34, -134, 68, 58, accent, 14),
      drawRectangle(-70, -80, 140, 36, middle, 12),
      strokePath('M-80-98V-42H80V-98', dark, 28),
    ),
  lamp: ({ dark, accent, near }) =>
    groupShapes(
      drawCircle(0, -140, 120, 'url(#glow)'),
      strokePath('M0-130V-70M30-124v28', dark, 5),
      fillPath('M-12-88H12Q56-30 26 0H-26Q-56-30-12-88Z', near),
      fillPath('M-36-200H36L64-120H-64Z', accent),
    ),
  bed: ({ dark, light, near, accent }) =>
    groupShapes(
      drawRectangle(-100, -62, 200, 34, light, 8),
      drawRectangle(-92, -88, 54, 28, accent, 14),
      drawRectangle(-40, -80, 140, 58, near, 14),
      drawRectangle(-44, -82, 26, 60, light, 9),
      strokePath('M-102-4V-124M102-4V-84M-102-24H102', dark, 11),
    ),
  books: ({ near, accent, dark, light }) =>
    groupShapes(
      ...[dark, accent, near].map((color, index) =>
        placeShapes(
          (index % 2) * 14 - 7,
          index * -39,
          1,
          drawRectangle(-84, -38, 168, 38, color, 9),
          drawRectangle(-58, -30, 138, 22, light, 4),
        ),
      ),
      fillPath('M24-98h20v40l-10-9l-10 9Z', dark),
    ),
  clock: ({ near, light, dark, accent }) =>
    placeShapes(
      0,
      -92,
      1,
      strokePath('M-40 60L-54 87M40 60L54 87', dark, 11),
      applyOutline(near, 14, drawCircle(0, 0, 76, light)),
      repeatShape(12, index => rotateShapes(index * 30, strokePath('M0-60v7', accent, 5))),
      strokePath('M-26-18L0 0L36-28', dark, 7),
    ),
  fan: ({ dark, light, middle, near }) =>
    groupShapes(
      strokePath('M0-60V-8M-42-7H42', near, 15),
      placeShapes(
        0,
        -128,
        1,
        applyOutline(near, 6, drawCircle(0, 0, 74, light)),
        repeatShape(4, index =>
          rotateShapes(index * 90, fillPath('M0 0C-50-50-6-74 22-60Q36-40 0 0Z', middle)),
        ),
        drawCircle(0, 0, 10, dark),
      ),
    ),
  mirror: ({ accent, dark, light, sky }) =>
    groupShapes(
      strokePath('M-40-30L-54-4M40-30L54-4', dark, 9),
      applyOutline(accent, 11, drawRectangle(-56, -200, 112, 176, sky, 46)),
      strokePath('M-28-122L14-166M-22-92L28-144', light, 7),
    ),
  woollyHat: ({ near, middle, accent }) =>
    groupShapes(
      fillPath('M-74-40Q-78-110-60-148Q0-162 60-148Q78-110 74-40Z', middle),
      strokePath('M-60-92l20-18l20 18l20-18l20 18l20-18l20 18', accent, 9),
      drawRectangle(-84, -54, 168, 54, near, 14),
      repeatShape(8, index => strokePath(`M${index * 19 - 66}-42v30`, middle, 4)),
    ),
  shirt: ({ dark, near, light, accent }) =>
    groupShapes(
      strokePath('M-10-198a11 11 0 1 1 10 12v12L-44-154H44L0-174', dark, 5),
      fillPath('M-24-166L-64-152L-98-96L-68-80L-56-100V-4H56V-100L68-80L98-96L64-152L24-166L0-138Z', near),
      fillPath('M-24-168L0-138L24-168L38-158L20-122L0-138L-20-122L-38-158Z', accent),
      repeatShape(4, index => drawCircle(0, index * 27 - 108, 4.5, light)),
    ),
  socks: ({ near, accent, light }) =>
    groupShapes(
      ...[near, accent].map((color, index) =>
        placeShapes(
          index * 74 - 30,
          index * 10 - 12,
          1,
          fillPath('M-14-180H42V-56Q42-36 24-24L-22 0C-58 12-76-30-46-48L-14-72Z', color),
          strokePath('M-6-158H34M-6-140H34', light, 7),
        ),
      ),
    ),
  suitcase: ({ dark, accent, light }) =>
    groupShapes(
      strokePath('M-28-130v-26h56v26', dark, 11),
      drawRectangle(-98, -132, 196, 132, accent, 18),
      drawRectangle(-66, -132, 15, 132, dark),
      drawRectangle(51, -132, 15, 132, dark),
      rotateShapes(-10, drawRectangle(-14, -84, 50, 34, light, 6)),
    ),
  bag: ({ dark, accent, light, near }) =>
    groupShapes(
      rotateShapes(-8, drawRectangle(-42, -166, 54, 80, near, 5)),
      fillPath('M-76-126H76L66 0H-66Z', accent),
      strokePath('M-36-110C-42-216 42-216 36-110', dark, 8),
      strokePath('M-58-62H58M-56-40H56', light, 8),
    ),
  laptop: ({ dark, light, near, accent, far }) =>
    groupShapes(
      drawRectangle(-84, -132, 168, 122, dark, 10),
      drawRectangle(-75, -123, 150, 100, light, 4),
      drawRectangle(-102, -14, 204, 14, near, 7),
      drawRectangle(-60, -104, 44, 60, accent, 6),
      strokePath('M2-98H58M2-74H58M2-50H36', far, 9),
    ),
  coins: () =>
    groupShapes(
      ...[3, 7, 5].map((coinCount, column) =>
        repeatShape(coinCount, row =>
          applyOutline(
            '#c9861a',
            3,
            drawRectangle(column * 64 - 96 + (row % 2) * 4, -21 * (row + 1), 58, 21, '#f9c846', 7),
          ),
        ),
      ),
    ),
  envelope: ({ near, middle, light, far }) =>
    groupShapes(
      fillPath('M-90-104L0-180L90-104V-4H-90Z', near),
      drawRectangle(-66, -156, 132, 130, light, 6),
      strokePath('M-42-128H42M-42-104H20', far, 8),
      fillPath('M-90-104L0-48L90-104V0H-90Z', middle),
      strokePath('M-86-4L0-60L86-4', near, 4),
    ),
  toyBlocks: ({ near, accent, middle, light }) =>
    groupShapes(
      drawRectangle(-82, -76, 76, 76, near, 9),
      drawRectangle(4, -76, 76, 76, middle, 9),
      drawRectangle(-40, -153, 76, 76, accent, 9),
      fillPath('M-46-154L-2-204L42-154Z', near),
      fillPath('M-64-22L-44-58L-24-22ZM26-54h32v32h-32ZM-2-138l22 23l-22 23l-22-23Z', light),
    ),
  vase: palette =>
    groupShapes(
      repeatShape(3, index =>
        placeShapes(
          0,
          -56,
          index === 1 ? 0.58 : 0.46,
          rotateShapes(
            index * 30 - 30,
            drawFlower({ ...palette, light: palette.accent, accent: palette.dark }),
          ),
        ),
      ),
      fillPath('M-22-84H22Q16-66 32-48Q48-20 24 0H-24Q-48-20-32-48Q-16-66-22-84Z', palette.near),
    ),
} satisfies Record<string, Motif>;
