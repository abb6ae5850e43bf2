import {
  drawEllipse,
  drawRectangle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../../covers/svg';
import { drawCell } from '../anatomy';
import {
  drawArrow,
  drawBracket,
  drawCallout,
  drawCard,
  drawIcon,
  drawText,
  type Storyboard,
} from '../diagramParts';
import { COLORS } from '../theme';

const CELL_WITH_RECEPTOR = groupShapes(
  drawCell(820, 210, 190, 'cancer'),
  strokePath('M584 160H612a50 50 0 0 1 0 100H584', COLORS.cancer, 20),
);
const CELL_CALLOUT = drawCallout(1040, 60, 'Cancer\ncell', 940, 110);

function drawOestrogen(x: number, y: number): string {
  return placeShapes(x, y, 1, fillPath('M-38 0L-19-33H19L38 0L19 33H-19Z', COLORS.highlight));
}

const FREE_OESTROGEN = groupShapes(
  drawOestrogen(190, 170),
  drawOestrogen(310, 240),
  drawOestrogen(410, 150),
  drawText(290, 80, 'Oestrogen'),
);

function drawOvaries(x: number, ovaryColor: string): string {
  const side =
    strokePath('M40-40Q130-100 150-20', COLORS.skinOutline, 14) + drawEllipse(128, 10, 38, 27, ovaryColor);
  return placeShapes(
    x,
    140,
    1,
    side,
    mirrorShapes(side),
    fillPath('M-62-40Q0-80 62-40Q60 30 22 70V110H-22V70Q-60 30-62-40Z', COLORS.skin),
  );
}

function drawYear(index: number): string {
  const x = 90 + index * 111;
  const isWithinFiveYears = index < 5;
  return (
    drawRectangle(x, 110, 100, 120, isWithinFiveYears ? COLORS.primary : COLORS.greenSurface, 18) +
    drawText(x + 50, 186, String(index + 1), {
      fontSize: 46,
      color: isWithinFiveYears ? COLORS.card : COLORS.primary,
    })
  );
}

export const HORMONE_THERAPY_STORYBOARD: Storyboard = {
  poster: placeShapes(
    -380,
    80,
    1.05,
    CELL_WITH_RECEPTOR,
    drawOestrogen(610, 210),
    drawOestrogen(520, 90),
    drawOestrogen(515, 340),
  ),
  diagrams: {
    'A signal to grow': [
      groupShapes(
        CELL_WITH_RECEPTOR,
        CELL_CALLOUT,
        FREE_OESTROGEN,
        drawCallout(480, 370, 'Receptor', 596, 264),
      ),
      groupShapes(
        drawOestrogen(610, 210),
        drawArrow(684, 210, 62, 0, COLORS.text),
        drawText(820, 330, '“Grow”'),
      ),
    ],
    'Blocking the lock': [
      groupShapes(
        CELL_WITH_RECEPTOR,
        CELL_CALLOUT,
        drawRectangle(550, 174, 98, 72, COLORS.primary, 32),
        drawRectangle(540, 150, 26, 120, COLORS.primary, 10),
      ),
      groupShapes(FREE_OESTROGEN, drawText(820, 330, 'No signal')),
      drawCallout(480, 370, 'Tamoxifen', 552, 262),
    ],
    'Making fewer keys': [
      groupShapes(
        drawIcon(130, 200, 220, 'human'),
        drawOestrogen(300, 150),
        drawOestrogen(310, 250),
        drawOestrogen(400, 200),
        drawText(260, 370, 'The body makes a\nlittle oestrogen'),
      ),
      groupShapes(
        drawArrow(470, 200, 340),
        drawRectangle(620, 100, 40, 200, COLORS.primary, 16),
        drawText(640, 370, 'Aromatase\ninhibitor', { color: COLORS.primary }),
        placeShapes(870, 200, 0.5, drawOestrogen(0, 0)),
        drawCell(1050, 200, 100, 'cancer'),
        drawText(1030, 370, 'Less reaches\nthe cells'),
      ),
    ],
    'Resting the ovaries': [
      groupShapes(
        drawOvaries(310, COLORS.teal),
        drawOestrogen(170, 240),
        drawOestrogen(450, 240),
        drawText(310, 360, 'The ovaries\nmake oestrogen'),
      ),
      groupShapes(
        drawArrow(570, 170, 140),
        drawOvaries(970, COLORS.border),
        drawIcon(842, 230, 76, 'pause-circle'),
        drawIcon(1098, 230, 76, 'pause-circle'),
        drawText(970, 360, 'Ovarian suppression\nstops the supply', { color: COLORS.primary }),
      ),
    ],
    'A long, steady treatment': [
      groupShapes(
        drawText(90, 80, 'Years', { anchor: 'start' }),
        repeatShape(10, drawYear),
        drawBracket(90, 634, 256, 'Five years'),
        drawBracket(645, 1189, 256, 'Up to ten years'),
      ),
    ],
    'Keep talking': [
      drawCard(210, 'pill-multiple', 'More than\none kind'),
      drawArrow(380, 220, 90) + drawCard(640, 'forum-outline', 'Tell your\nteam first'),
      drawArrow(810, 220, 90) + drawCard(1070, 'directions-fork', 'Go through\nthe options'),
    ],
  },
};
