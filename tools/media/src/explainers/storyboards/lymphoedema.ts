import {
  applyOpacity,
  drawCircle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../../covers/svg';
import { drawArmpitNodes, TORSO } from '../anatomy';
import { drawArrow, drawCallout, drawCard, drawIcon, drawText, type Storyboard } from '../diagramParts';
import { COLORS } from '../theme';

const UPPER_CHANNEL = strokePath('M880 266L704 230L540 172L500 182', COLORS.green, 5);
const LOWER_CHANNELS_PATH = 'M880 274L698 248L540 194M880 282L692 266L548 220';
const REDUCED_DRAINAGE = groupShapes(
  strokePath(LOWER_CHANNELS_PATH, COLORS.skinOutline, 4),
  UPPER_CHANNEL,
  drawArmpitNodes(2),
);
const SWOLLEN_ARM_PATH = 'M580 160Q740 170 852 246L848 298Q690 334 572 244Z';
const SWOLLEN_TORSO = groupShapes(TORSO, fillPath(SWOLLEN_ARM_PATH, COLORS.skin));
const FLOW_ARROWS =
  drawArrow(840, 212, 90, 193, COLORS.primary) + drawArrow(710, 176, 100, 202, COLORS.primary);
const ARM_DRAINAGE = groupShapes(
  TORSO,
  UPPER_CHANNEL,
  strokePath(LOWER_CHANNELS_PATH, COLORS.green, 5),
  drawArmpitNodes(),
  FLOW_ARROWS,
);
const COLLECTED_FLUID = applyOpacity(
  0.6,
  repeatShape(24, index =>
    drawCircle(596 + index * 10, 208 + index * 3 + ((index % 3) - 1) * (34 - index * 0.7), 8, COLORS.green),
  ),
);

export const LYMPHOEDEMA_STORYBOARD: Storyboard = {
  poster: placeShapes(-260, 127, 1.1, ARM_DRAINAGE),
  diagrams: {
    'Your drainage system': [
      groupShapes(
        ARM_DRAINAGE,
        drawCallout(640, 50, 'Lymph nodes', 530, 160),
        drawCallout(780, 380, 'Lymph channels', 700, 268),
      ),
    ],
    'A narrower route': [
      groupShapes(TORSO, REDUCED_DRAINAGE, drawCallout(660, 380, 'Fewer nodes, fewer routes', 548, 220)),
      groupShapes(
        FLOW_ARROWS,
        drawText(960, 90, 'The other channels\nusually cope', { color: COLORS.primary }),
      ),
    ],
    'When fluid builds up': [
      groupShapes(
        SWOLLEN_TORSO,
        REDUCED_DRAINAGE,
        COLLECTED_FLUID,
        repeatShape(5, index =>
          drawIcon(900 + index * 72, 60, 90, 'account', index === 0 ? COLORS.primary : COLORS.border),
        ),
        drawText(1044, 144, 'About 1 in 5'),
      ),
      drawCallout(780, 390, 'Fluid collects', 710, 286),
    ],
    'Early signs': [
      groupShapes(SWOLLEN_TORSO, drawCallout(740, 80, 'Heavy or achy', 670, 210)),
      groupShapes(
        strokePath('M846 250L842 294', COLORS.summary, 14),
        drawCircle(844, 272, 13, COLORS.card),
        strokePath('M930 279L928 292', COLORS.highlight, 7),
        drawCallout(880, 370, 'A tight watch\nor ring', 844, 300),
      ),
    ],
    'Helping it flow': [
      drawCard(175, 'arm-flex-outline', 'Keep using\nyour arm'),
      groupShapes(
        drawCard(485, 'lotion-outline', 'Skin care'),
        drawCard(795, 'hand-back-right-outline', 'A special\nmassage'),
        drawCard(1105, 'arrow-collapse-vertical', 'A fitted\nsleeve'),
      ),
    ],
    'When to ring straight away': [
      groupShapes(
        placeShapes(-140, 0, 1, SWOLLEN_TORSO, applyOpacity(0.4, fillPath(SWOLLEN_ARM_PATH, COLORS.urgent))),
        drawText(650, 90, 'Hot, red or painful', { color: COLORS.urgent }),
        drawText(650, 390, 'Sudden swelling, or fever', { color: COLORS.urgent }),
        drawCard(1090, 'phone', 'Ring your\nteam straight\naway', COLORS.urgent),
      ),
    ],
  },
};
