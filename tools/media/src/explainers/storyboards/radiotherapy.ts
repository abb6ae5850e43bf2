import {
  applyOpacity,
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
} from '../../covers/svg';
import { drawArmpitNodes, TORSO } from '../anatomy';
import { drawCallout, drawCard, drawIcon, drawText, type Storyboard } from '../diagramParts';
import { COLORS } from '../theme';

const PATIENT_ON_COUCH = groupShapes(
  drawRectangle(520, 330, 110, 100, COLORS.border, 8),
  drawRectangle(150, 312, 640, 24, COLORS.secondaryText, 12),
  fillPath('M180 312V272L480 312Z', COLORS.border),
  strokePath('M490 282L620 268L736 292', COLORS.teal, 42),
  strokePath('M756 296L766 262', COLORS.skin, 20),
  strokePath('M330 260L450 278', COLORS.skin, 64),
  strokePath('M450 278L490 280', COLORS.teal, 64),
  drawCircle(262, 244, 34, COLORS.skin),
  strokePath('M326 250L276 184L200 232', COLORS.skinOutline, 22),
);
const TREATMENT_MACHINE = groupShapes(
  fillPath('M40 430V70Q40 14 96 14H400Q440 14 440 54V100H130V430Z', COLORS.border),
  drawRectangle(316, 84, 110, 50, COLORS.secondaryText, 14),
  applyOpacity(0.4, fillPath('M356 134H386L416 244H330Z', COLORS.highlight)),
);
const CHEST_SECTION = groupShapes(
  drawEllipse(640, 310, 230, 116, COLORS.skin),
  drawCircle(530, 218, 56, COLORS.skin),
  drawCircle(756, 212, 62, COLORS.skin),
  drawEllipse(545, 320, 72, 62, COLORS.card),
  drawEllipse(735, 320, 72, 62, COLORS.card),
  drawCallout(350, 340, 'Lungs', 530, 324),
  drawText(210, 60, 'The chest,\ncut across', { color: COLORS.secondaryText }),
);
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The two beams are opposed and tangential to the chest wall, so they pass above the lung. */
function drawBeam(degrees: number): string {
  return placeShapes(
    772,
    190,
    1,
    rotateShapes(
      degrees,
      applyOpacity(0.4, fillPath('M-250-16L80-44V44L-250 16Z', COLORS.highlight)),
      drawRectangle(-300, -40, 56, 80, COLORS.secondaryText, 12),
    ),
  );
}

function drawWeekday(index: number): string {
  const x = 160 + index * 160;
  const isTreatmentDay = index < 5;
  return groupShapes(
    drawRectangle(x - 70, 30, 140, 190, isTreatmentDay ? COLORS.greenSurface : COLORS.card, 22),
    drawText(x, 86, WEEKDAY_NAMES[index]),
    drawIcon(
      x,
      156,
      76,
      isTreatmentDay ? 'hospital-building' : 'sofa-outline',
      isTreatmentDay ? COLORS.primary : COLORS.secondaryText,
    ),
  );
}

export const RADIOTHERAPY_STORYBOARD: Storyboard = {
  poster: placeShapes(
    20,
    80,
    0.92,
    TREATMENT_MACHINE,
    PATIENT_ON_COUCH,
    drawRectangle(-30, 428, 900, 150, COLORS.primary),
  ),
  diagrams: {
    'Aimed at one area': [
      TORSO + applyOpacity(0.55, drawRectangle(436, 232, 80, 88, COLORS.highlight, 22)),
      groupShapes(
        drawCallout(700, 380, 'Breast or chest wall', 496, 300),
        drawArmpitNodes(),
        drawCallout(700, 80, 'Sometimes lymph nodes', 550, 186),
      ),
    ],
    'The planning scan': [
      groupShapes(
        applyOutline(COLORS.border, 56, drawEllipse(410, 226, 110, 176, 'none')),
        PATIENT_ON_COUCH,
        drawCallout(860, 80, 'Scanner', 490, 100),
      ),
      drawCallout(860, 324, 'A special board,\narms above head', 786, 324),
    ],
    'Tiny marks': [
      groupShapes(
        TORSO,
        ...[358, 430, 504].map(x => drawCircle(x, 322, 6, COLORS.text)),
        drawCallout(700, 390, 'Dots the size of a freckle', 504, 322),
      ),
      groupShapes(
        applyOpacity(0.7, strokePath('M230 322H640M430 130V434', COLORS.green, 4)),
        drawText(940, 90, 'The same position\nevery time', { color: COLORS.primary }),
      ),
    ],
    'Beams from different angles': [
      CHEST_SECTION + drawBeam(30),
      drawBeam(210) + drawCallout(900, 90, 'Treatment area', 776, 188),
    ],
    'A few still minutes': [
      groupShapes(
        TREATMENT_MACHINE,
        PATIENT_ON_COUCH,
        strokePath('M870 14V430', COLORS.border, 16),
        drawCard(1080, 'account-voice', 'They can see\nyou and talk\nto you'),
      ),
      drawIcon(650, 70, 90, 'clock-outline') + drawText(650, 160, 'A few minutes'),
    ],
    'Home the same day': [
      repeatShape(WEEKDAY_NAMES.length, drawWeekday),
      drawIcon(370, 340, 150, 'human-male-child') +
        drawText(470, 356, 'Safe to be close to others', { anchor: 'start' }),
    ],
  },
};
