import { drawLeaf } from '../natureMotifs';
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

export const CARE_MOTIFS = {
  clipboard: ({ near, light, far, accent }) =>
    groupShapes(
      drawRectangle(-74, -192, 148, 192, near, 12),
      drawRectangle(-62, -178, 124, 166, light, 5),
      drawRectangle(-30, -202, 60, 30, accent, 9),
      repeatShape(3, index =>
        placeShapes(
          0,
          index * 44 - 134,
          1,
          strokePath('M-46 0l8 8l14-17', near, 6),
          strokePath('M-6 0H44', far, 9),
        ),
      ),
    ),
  calendar: ({ near, light, far, accent, dark }) =>
    groupShapes(
      drawRectangle(-90, -176, 180, 176, near, 14),
      drawRectangle(-83, -132, 166, 125, light, 8),
      strokePath('M-46-190v30M46-190v30', dark, 11),
      repeatShape(12, index =>
        drawRectangle(
          (index % 4) * 37 - 69,
          Math.floor(index / 4) * 36 - 118,
          27,
          26,
          index === 6 ? accent : far,
          7,
        ),
      ),
    ),
  telephone: ({ near, dark, light, accent }) =>
    groupShapes(
      strokePath('M-26-124v30M26-124v30', dark, 10),
      fillPath('M-44-102H44Q80-50 80-12Q80 0 68 0H-68Q-80 0-80-12Q-80-50-44-102Z', near),
      fillPath(
        'M-94-112Q-96-158 0-158T94-112Q94-102 84-102H60Q50-102 48-126H-48Q-50-102-60-102H-84Q-94-102-94-112Z',
        accent,
      ),
      repeatShape(9, index =>
        drawRectangle((index % 3) * 22 - 30, Math.floor(index / 3) * 21 - 78, 16, 14, light, 4),
      ),
    ),
  thermometer: ({ near, light, accent, dark }) =>
    rotateShapes(
      12,
      strokePath('M0-6V-40', dark, 10),
      fillPath('M-9-28L-24-110V-176a24 24 0 0 1 48 0V-110L9-28Z', near),
      drawRectangle(-13, -160, 26, 54, light, 5),
      drawRectangle(-7, -184, 14, 13, accent, 4),
    ),
  magnifier: ({ dark, light, accent, far }) =>
    groupShapes(
      strokePath('M20-80L66-12', accent, 22),
      applyOutline(dark, 12, drawCircle(-14, -128, 60, light)),
      strokePath('M-52-130a38 38 0 0 1 36-36', far, 9),
    ),
  microscope: ({ dark, near, accent, light }) =>
    groupShapes(
      strokePath('M14-140C90-120 84-30 20-18', near, 22),
      drawRectangle(-70, -20, 146, 20, dark, 9),
      strokePath('M-62-54H56', dark, 10),
      placeShapes(
        -26,
        -72,
        1,
        rotateShapes(
          22,
          drawRectangle(-10, -140, 20, 140, dark, 4),
          drawRectangle(-20, -116, 40, 94, accent, 8),
          strokePath('M-8-100v56', light, 5),
        ),
      ),
    ),
  flask: ({ dark, light, middle }) =>
    groupShapes(
      applyOutline(dark, 6, fillPath('M-22-186V-120L-74-24Q-84-3-60-3H60Q84-3 74-24L22-120V-186Z', light)),
      fillPath('M-36-78H36L66-22Q70-12 58-12H-58Q-70-12-66-22Z', middle),
      strokePath('M-30-188H30', dark, 11),
      drawCircle(-16, -38, 8, light),
      drawCircle(16, -56, 5, light),
      drawCircle(2, -102, 6, middle),
    ),
  helix: ({ near, accent, middle }) =>
    groupShapes(
      strokePath('M-40-190H40M-28-170H28M-30-120H30M-42-100H42M-30-80H30M-28-30H28M-40-10H40', middle, 7),
      strokePath('M-44-200C-44-144 44-150 44-100S-44-56-44 0', near, 13),
      strokePath('M44-200C44-144-44-150-44-100S44-56 44 0', accent, 13),
    ),
  stethoscope: ({ dark, near, accent }) =>
    groupShapes(
      strokePath('M-56-192Q-84-186-76-140M-16-192Q12-186 4-140', dark, 7),
      strokePath('M-76-140C-68-68-4-68 4-140M-36-86V-56C-36 10 62 10 62-56V-84', near, 12),
      drawCircle(-54, -192, 8, accent),
      drawCircle(-18, -192, 8, accent),
      applyOutline(dark, 7, drawCircle(62, -104, 22, accent)),
    ),
  blisterPack: ({ near, light, accent }) =>
    groupShapes(
      applyOutline(near, 6, drawRectangle(-58, -164, 116, 160, light, 14)),
      repeatShape(8, index =>
        drawRectangle(
          (index % 2) * 48 - 42,
          Math.floor(index / 2) * 35 - 146,
          36,
          19,
          index < 2 ? '#cbd5e1' : accent,
          9,
        ),
      ),
    ),
  toothbrush: ({ near, light, accent }) =>
    groupShapes(
      rotateShapes(
        10,
        applyOutline(near, 3, drawRectangle(-30, -196, 26, 44, light, 4)),
        strokePath('M-28-181h20M-28-167h20', near, 3),
        strokePath('M0-30V-196', accent, 13),
      ),
      fillPath('M-48-104H48L38 0H-38Z', near),
      strokePath('M-28-84L-23-22', light, 6),
    ),
  supplementJar: ({ dark, accent, light, near }) =>
    groupShapes(
      drawRectangle(-58, -146, 116, 146, accent, 22),
      drawRectangle(-46, -176, 92, 34, dark, 7),
      drawRectangle(-58, -108, 116, 76, light),
      strokePath('M-18-58L18-82', near, 24),
      strokePath('M5-73L18-82', light, 14),
    ),
  dropperBottle: ({ dark, near, light, accent }) =>
    groupShapes(
      drawRectangle(-13, -198, 26, 60, accent, 13),
      drawRectangle(-48, -130, 96, 130, near, 24),
      drawRectangle(-25, -154, 50, 28, dark, 5),
      drawRectangle(-35, -96, 70, 74, light, 7),
      placeShapes(-12, -36, 0.54, drawLeaf(near, 26)),
    ),
  pumpBottle: ({ dark, middle, light }) =>
    groupShapes(
      strokePath('M0-150V-186M16-188H-34l-8 10', dark, 11),
      drawRectangle(-20, -160, 40, 26, dark, 5),
      drawRectangle(-48, -140, 96, 140, middle, 24),
      fillPath('M0-108C44-56 22-38 0-38S-44-56 0-108Z', light),
    ),
  heart: ({ accent, light }) =>
    groupShapes(
      fillPath('M0 0C-40-34-92-70-92-120C-92-176-22-190 0-138C22-190 92-176 92-120C92-70 40-34 0 0Z', accent),
      strokePath('M-70-118Q-68-146-44-148', light, 7),
    ),
  speechBubbles: ({ near, accent, light }) =>
    groupShapes(
      drawRectangle(-96, -204, 144, 96, near, 30),
      fillPath('M-70-112v40l44-40Z', near),
      repeatShape(3, index => drawCircle(index * 32 - 56, -158, 9, light)),
      drawRectangle(-24, -124, 122, 84, accent, 28),
      fillPath('M74-44v34l-40-34Z', accent),
      strokePath('M4-94H70M4-70H46', light, 8),
    ),
  key: ({ accent, dark }) =>
    placeShapes(
      -44,
      -10,
      1,
      rotateShapes(
        26,
        strokePath('M0-116V0M0-10H36M0-44H28', accent, 19),
        applyOutline(accent, 19, drawRectangle(-34, -186, 68, 68, 'none', 26)),
        strokePath('M-13-96H13', dark, 9),
      ),
    ),
} satisfies Record<string, Motif>;
