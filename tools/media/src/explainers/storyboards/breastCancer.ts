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
} from '../../covers/svg';
import { BREAST_CHANNELS, drawArmpitNodes, drawCancerCluster, drawCell, TORSO } from '../anatomy';
import { drawArrow, drawCallout, drawCard, drawText, type Storyboard } from '../diagramParts';
import { COLORS } from '../theme';

const LOBULE_POSITIONS = [
  [560, 150],
  [548, 222],
  [552, 296],
  [606, 346],
  [636, 188],
];

const BREAST_SECTION = groupShapes(
  applyOutline(
    COLORS.skinOutline,
    5,
    fillPath(
      'M480 14C540 90 700 130 776 236Q806 236 806 254T774 274C730 410 560 410 480 426Z',
      COLORS.tissue,
    ),
  ),
  drawRectangle(440, 8, 46, 424, COLORS.skinOutline, 18),
);
const LOBULES = groupShapes(
  ...LOBULE_POSITIONS.map(([x, y]) =>
    placeShapes(
      x,
      y,
      1,
      repeatShape(6, index => rotateShapes(index * 60, drawCircle(0, -19, 12, COLORS.green))),
      drawCircle(0, 0, 10, COLORS.teal),
    ),
  ),
);
const DUCTS = groupShapes(
  ...LOBULE_POSITIONS.map(([x, y]) => strokePath(`M${x} ${y}Q690 ${(y + 500) / 3} 796 254`, COLORS.teal, 7)),
);

function drawDuctSection(x: number): string {
  return placeShapes(
    x,
    190,
    1,
    applyOutline(COLORS.teal, 10, drawCircle(0, 0, 156, COLORS.card)),
    repeatShape(18, index => rotateShapes(index * 20, drawCell(0, -127, 21, 'healthy'))),
  );
}

export const BREAST_CANCER_STORYBOARD: Storyboard = {
  poster: placeShapes(400, -4, 1.6, drawDuctSection(0), drawCancerCluster(80, 176, 6, 20)),
  diagrams: {
    'Inside the breast': [
      groupShapes(
        BREAST_SECTION,
        LOBULES,
        drawCallout(350, 120, 'Lobules', 540, 146),
        drawCallout(350, 340, 'Chest wall', 460, 340),
      ),
      groupShapes(
        DUCTS,
        drawCallout(880, 120, 'Ducts', 710, 232),
        drawCallout(880, 254, 'Nipple', 806, 254),
        drawCallout(880, 380, 'Fatty tissue', 690, 332),
      ),
    ],
    'Where it starts': [
      groupShapes(drawDuctSection(330), drawText(330, 410, 'A healthy duct, cut across')),
      groupShapes(
        drawArrow(570, 190, 140),
        drawDuctSection(950),
        drawCancerCluster(1030, 176, 6, 20),
        drawText(950, 410, 'Cells keep dividing', { color: COLORS.cancer }),
      ),
    ],
    'In situ': [
      groupShapes(
        drawDuctSection(640),
        drawCancerCluster(660, 185, 24, 20),
        drawCallout(400, 150, 'Cancer cells\nstay inside', 610, 180),
      ),
      drawCallout(880, 290, 'The duct wall\nis unbroken', 778, 264),
    ],
    Invasive: [
      groupShapes(
        drawRectangle(250, 10, 620, 370, COLORS.tissue, 60),
        drawDuctSection(470),
        drawCancerCluster(495, 185, 24, 20),
        drawCancerCluster(630, 175, 10, 20),
        drawCancerCluster(720, 185, 12, 20),
        drawCallout(920, 120, 'Cells grow\nthrough the wall', 750, 160),
        drawText(560, 426, 'Nearby breast tissue'),
      ),
    ],
    'The lymph nodes': [
      groupShapes(
        TORSO,
        BREAST_CHANNELS,
        drawArmpitNodes(),
        drawCancerCluster(468, 276, 5, 8),
        drawCallout(700, 80, 'Lymph nodes in the armpit', 550, 186),
        drawCallout(700, 380, 'Tiny channels', 502, 252),
      ),
    ],
    'Your own picture': [
      groupShapes(
        drawCard(175, 'shape-outline', 'Type:\nwhich kind\nof cell'),
        drawCard(485, 'microscope', 'Grade:\nhow the\ncells look'),
        drawCard(795, 'ruler', 'Stage:\nsize and\nspread'),
        drawCard(1105, 'key-variant', 'Receptors:\nwhat they\nrespond to'),
      ),
    ],
  },
};
