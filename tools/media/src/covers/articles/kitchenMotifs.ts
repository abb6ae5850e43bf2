import { drawGlass } from '../foodMotifs';
import { drawLeaf } from '../natureMotifs';
import {
  applyOutline,
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatShape,
  rotateShapes,
  strokePath,
} from '../svg';
import type { Motif } from './motif';

export const KITCHEN_MOTIFS = {
  casserole: ({ accent, dark, middle }) =>
    groupShapes(
      strokePath('M-94-76H94', dark, 13),
      drawRectangle(-78, -98, 156, 98, accent, 22),
      strokePath('M-78-100H78M-18-102v-18h36v18', dark, 10),
      strokePath('M-44-130c-14-20 14-30 0-52M0-146c-14-20 14-30 0-52M44-130c-14-20 14-30 0-52', middle, 5),
    ),
  teapot: ({ near, dark, accent, light }) =>
    groupShapes(
      strokePath('M-52-104C-112-116-108-34-58-36', dark, 11),
      fillPath('M54-24Q92-36 104-114H84Q76-76 52-78Z', near),
      fillPath('M-44-124H44Q84-30 50 0H-50Q-84-30-44-124Z', near),
      strokePath('M-42-126H42M-12-128v-16h24v16', accent, 10),
      placeShapes(0, -34, 0.5, drawLeaf(light, -30), drawLeaf(light, 30)),
    ),
  tin: ({ near, light }) =>
    groupShapes(
      drawRectangle(-52, -134, 104, 130, near),
      strokePath('M-52-134H52M-52-6H52', '#94a3b8', 13),
      placeShapes(-14, -38, 0.7, drawLeaf(light, 24)),
    ),
  milk: ({ near, accent }) =>
    groupShapes(
      applyOutline(
        '#8fb8c4',
        4,
        fillPath('M-24-182H24V-156L48-112V-14Q48-2 36-2H-36Q-48-2-48-14V-112L-24-156Z', '#ffffff'),
      ),
      drawRectangle(-30, -198, 60, 20, accent, 6),
      drawRectangle(-48, -94, 96, 56, near),
      fillPath('M0-86C24-58 12-48 0-48S-24-58 0-86Z', '#ffffff'),
    ),
  banana: () =>
    groupShapes(
      fillPath('M-94-54Q30-30 68-132L84-126C104-10-30 36-94-40Z', '#f7cb3d'),
      strokePath('M-76-40Q50-4 76-112', '#dfa722', 4),
      strokePath('M76-128l4-18M-94-48l-3-1', '#7a5227', 13),
    ),
  pear: () =>
    groupShapes(
      strokePath('M0-150l-6-28', '#7a5227', 7),
      placeShapes(0, -160, 0.5, drawLeaf('#2f8a4b', 62)),
      fillPath('M0-156C34-156 28-112 48-86C82-36 50 0 0 0S-82-36-48-86C-28-112-34-156 0-156Z', '#aac545'),
      strokePath('M-40-42Q-44-60-30-78', '#e3efad', 7),
    ),
  crackers: () =>
    repeatShape(2, index =>
      placeShapes(
        index * 64 - 32,
        index * 12 - 66,
        1,
        rotateShapes(
          index * 16 - 14,
          applyOutline('#c8964f', 5, drawRectangle(-50, -50, 100, 100, '#f0d197', 12)),
          repeatShape(9, hole =>
            drawCircle((hole % 3) * 26 - 26, Math.floor(hole / 3) * 26 - 26, 3.5, '#b98543'),
          ),
        ),
      ),
    ),
  tofu: ({ near }) =>
    groupShapes(
      applyOutline(
        '#d6c59c',
        4,
        drawRectangle(-72, -76, 70, 62, '#fffaea', 8),
        drawRectangle(2, -76, 70, 62, '#f8efd4', 8),
        drawRectangle(-36, -138, 70, 62, '#fffaea', 8),
      ),
      drawRectangle(-94, -14, 188, 14, near, 7),
      placeShapes(0, -138, 0.36, drawLeaf('#2f8a4b', -50), drawLeaf('#43b05c', 40)),
    ),
  soyaPods: () =>
    repeatShape(2, index =>
      rotateShapes(
        index * 40 - 18,
        fillPath('M0 0C-40-30-34-140 0-180C30-140 34-30 0 0Z', '#3f9a4d'),
        repeatShape(3, bean => drawEllipse(-1, -48 - bean * 38, 14, 17, '#b5df85')),
      ),
    ),
  leafyGreens: () =>
    repeatShape(3, index =>
      placeShapes(
        0,
        -14,
        1.7,
        rotateShapes(
          index * 28 - 28,
          drawLeaf(index === 1 ? '#43b05c' : '#2f8a4b', 0),
          strokePath('M0 8V-78M-10-52L0-38L10-52', '#a3d483', 2.5),
        ),
      ),
    ),
  iceLolly: () =>
    rotateShapes(
      10,
      strokePath('M0-60V-9', '#c8964f', 18),
      drawRectangle(-48, -198, 96, 146, '#f9c846', 18),
      drawRectangle(-48, -112, 96, 60, '#8b7fd6', 10),
      drawRectangle(-48, -144, 96, 42, '#fffaea'),
    ),
  smoothie: ({ near }) =>
    groupShapes(placeShapes(0, -84, 1.2, drawGlass('#d5b8e8')), strokePath('M10-136L20-190L48-200', near, 8)),
} satisfies Record<string, Motif>;
