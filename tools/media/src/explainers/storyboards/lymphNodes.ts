import {
  applyOpacity,
  applyOutline,
  drawCircle,
  drawRectangle,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../../covers/svg';
import {
  BREAST_CHANNELS,
  drawArmpitNodes,
  drawCancerCluster,
  drawCell,
  drawLymphNode,
  TORSO,
} from '../anatomy';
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

const SENTINEL_POSITIONS = [
  [640, 170],
  [660, 280],
];
const LATER_NODE_POSITIONS = [
  [860, 110],
  [880, 210],
  [870, 310],
  [1070, 140],
  [1080, 260],
];
const FIRST_CHANNELS_PATH = 'M300 200Q460 130 640 170M300 220Q480 300 660 280';
const LATER_CHANNELS_PATH =
  'M640 170L860 110L1070 140M640 170L880 210L1070 140M660 280L880 210L1080 260M660 280L870 310L1080 260';

const DRAINAGE_MAP = groupShapes(
  applyOutline(COLORS.skinOutline, 4, drawCircle(230, 220, 140, COLORS.tissue)),
  drawCircle(210, 240, 20, COLORS.skinOutline),
  strokePath(FIRST_CHANNELS_PATH + LATER_CHANNELS_PATH, COLORS.green, 6),
  drawCancerCluster(292, 206, 7, 12),
  ...LATER_NODE_POSITIONS.map(([x, y]) => drawLymphNode(x, y, 1)),
  drawText(230, 412, 'Breast'),
);

function drawSentinelNodes(color: string): string {
  return groupShapes(...SENTINEL_POSITIONS.map(([x, y]) => drawLymphNode(x, y, 1.3, color)));
}

const MAGNIFIED_NODE = groupShapes(
  strokePath('M400 300L480 380', COLORS.summary, 26),
  applyOutline(COLORS.summary, 12, drawCircle(290, 190, 156, COLORS.card)),
  drawLymphNode(290, 196, 3.5, COLORS.greenSurface),
  repeatShape(7, index => drawCell(206 + index * 28, 168 + (index % 2) * 52, 18, 'healthy')),
);

export const LYMPH_NODES_STORYBOARD: Storyboard = {
  poster: placeShapes(-30, 10, 1.4, MAGNIFIED_NODE),
  diagrams: {
    'A chain of filters': [
      groupShapes(TORSO, BREAST_CHANNELS, drawCallout(700, 360, 'Lymph drains\nfrom the breast', 496, 262)),
      drawArmpitNodes(),
      drawCallout(700, 80, 'Lymph nodes', 550, 186),
    ],
    'The first stop': [
      groupShapes(
        DRAINAGE_MAP,
        drawSentinelNodes(COLORS.highlight),
        drawArrow(430, 216, 110),
        drawText(620, 90, 'Sentinel nodes'),
        drawText(970, 412, 'Other armpit nodes'),
      ),
    ],
    'Following the tracer': [
      groupShapes(
        DRAINAGE_MAP,
        drawSentinelNodes(COLORS.green),
        applyOpacity(0.5, drawCircle(262, 210, 52, COLORS.tracer)),
        drawIcon(196, 140, 130, 'needle', COLORS.tracer),
        drawText(230, 50, 'Tracer', { color: COLORS.tracer }),
      ),
      groupShapes(
        strokePath(FIRST_CHANNELS_PATH, COLORS.tracer, 9),
        drawSentinelNodes(COLORS.tracer),
        drawText(720, 412, 'These nodes come first', { color: COLORS.tracer }),
      ),
    ],
    'Only a few are removed': [
      groupShapes(
        DRAINAGE_MAP,
        applyOutline(COLORS.tracer, 4, drawRectangle(570, 112, 160, 226, COLORS.card, 60)),
        drawSentinelNodes(COLORS.tracer),
        drawText(600, 60, 'Usually 1 to 3 are taken', { color: COLORS.tracer }),
      ),
      drawBracket(820, 1130, 352, 'The others stay'),
    ],
    'If the nodes are clear': [
      MAGNIFIED_NODE,
      groupShapes(
        drawText(250, 416, 'No cancer cells'),
        drawArrow(560, 220, 170),
        drawCard(950, 'check-circle-outline', 'Usually no\nmore armpit\ntreatment'),
      ),
    ],
    'If cells are found': [
      groupShapes(
        MAGNIFIED_NODE,
        drawCancerCluster(340, 190, 6, 18),
        drawText(250, 416, 'Cancer cells', { color: COLORS.cancer }),
      ),
      groupShapes(
        drawArrow(476, 220, 70),
        drawCard(720, 'flare', 'Perhaps\nradiotherapy'),
        drawText(905, 230, 'or'),
        drawCard(1090, 'hospital-box-outline', 'Perhaps\nan operation'),
      ),
    ],
  },
};
