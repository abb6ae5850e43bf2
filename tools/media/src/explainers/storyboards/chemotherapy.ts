import {
  applyOpacity,
  drawCircle,
  drawRectangle,
  groupShapes,
  placeShapes,
  repeatShape,
  rotateShapes,
  strokePath,
} from '../../covers/svg';
import { drawCell } from '../anatomy';
import { drawArrow, drawBracket, drawCard, drawIcon, drawText, type Storyboard } from '../diagramParts';
import { COLORS } from '../theme';

const DIP_CHART = groupShapes(
  strokePath('M150 60V350H1180', COLORS.secondaryText, 4),
  drawText(130, 40, 'White blood cells', { anchor: 'start' }),
  drawCircle(190, 350, 12, COLORS.primary),
  drawText(190, 404, 'Treatment'),
);
const DIP = groupShapes(
  drawRectangle(500, 60, 240, 287, COLORS.highlightSurface),
  drawText(620, 110, 'Often\nlowest'),
  drawText(620, 404, 'Days 7 to 12'),
  strokePath('M190 110C380 110 420 296 620 296', COLORS.teal, 10),
);
const THERMOMETER = groupShapes(
  drawRectangle(120, 150, 1040, 80, COLORS.urgentSurface, 40),
  drawRectangle(470, 150, 340, 80, COLORS.border),
  drawIcon(180, 190, 64, 'thermometer', COLORS.urgent),
  strokePath('M470 130V250M810 130V250', COLORS.text, 5),
  drawText(470, 104, '36 °C', { fontSize: 56 }),
  drawText(810, 104, '37.5 °C', { fontSize: 56 }),
);

function drawDividingCell(x: number, kind: 'healthy' | 'cancer', text: string): string {
  return groupShapes(
    drawCell(x - 160, 170, 62, kind),
    drawArrow(x - 80, 170, 170),
    applyOpacity(0.35, drawCell(x + 160, 110, 50, kind), drawCell(x + 160, 230, 50, kind)),
    drawCircle(x, 170, 42, COLORS.primary),
    drawIcon(x, 170, 56, 'iv-bag', COLORS.card),
    drawText(x, 350, text),
  );
}

function drawCycle(index: number): string {
  const x = 85 + index * 375;
  return groupShapes(
    drawRectangle(x, 80, 360, 120, COLORS.greenSurface, 20),
    drawRectangle(x, 80, 100, 120, COLORS.primary, 20),
    drawIcon(x + 50, 140, 72, 'iv-bag', COLORS.card),
    drawText(x + 230, 152, 'Break'),
  );
}

function getDayColor(daysSinceTreatment: number): string {
  return daysSinceTreatment >= 7 && daysSinceTreatment <= 12 ? COLORS.highlight : COLORS.green;
}

export const CHEMOTHERAPY_STORYBOARD: Storyboard = {
  poster: placeShapes(
    400,
    300,
    1,
    repeatShape(21, index =>
      rotateShapes((index * 360) / 21, drawCircle(0, -220, index === 0 ? 36 : 22, getDayColor(index))),
    ),
    drawIcon(0, 0, 240, 'iv-bag'),
  ),
  diagrams: {
    'Cells that divide quickly': [
      drawDividingCell(330, 'cancer', 'Cancer cells\nstop dividing'),
      drawDividingCell(950, 'healthy', 'Some healthy cells\nare affected too'),
    ],
    'Treatment, then a break': [
      drawCycle(0) + drawText(85, 56, 'Treatment', { anchor: 'start', color: COLORS.primary }),
      drawBracket(85, 445, 216, 'One cycle'),
      groupShapes(drawCycle(1), drawCycle(2), drawBracket(85, 1195, 320, 'A course')),
    ],
    'The dip': [DIP_CHART, DIP],
    'The climb back': [
      DIP_CHART + DIP,
      strokePath('M620 296C880 296 900 110 1150 110', COLORS.green, 10) +
        drawText(1030, 70, 'New cells', { color: COLORS.primary }),
      drawIcon(1060, 270, 110, 'hand-wash-outline'),
    ],
    'Check your temperature': [
      groupShapes(
        THERMOMETER,
        drawText(290, 290, 'Below 36:\nring straight away', { color: COLORS.urgent }),
        drawText(990, 290, '37.5 or more:\nring straight away', { color: COLORS.urgent }),
      ),
      drawText(640, 420, 'Your own team’s limits come first'),
    ],
    'Any day, any hour': [
      groupShapes(
        drawCard(210, 'snowflake-thermometer', 'Shivery\nor unwell', COLORS.secondaryText),
        drawArrow(380, 220, 90),
        drawCard(640, 'phone', 'Ring your\ncare team', COLORS.urgent),
      ),
      drawArrow(810, 220, 90) +
        drawCard(1070, 'hospital-building', 'No answer?\nEmergency\ndepartment', COLORS.urgent),
    ],
  },
};
