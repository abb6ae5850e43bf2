import {
  ALMONDS,
  AUBERGINE,
  AVOCADO,
  BEANS,
  BERRIES,
  BREAD,
  BROCCOLI,
  CARROT,
  CHEESE,
  drawBowl,
  drawGlass,
  drawMug,
  EGG,
  OIL_BOTTLE,
  OIL_SPOON,
  ORANGE_SLICE,
  SALMON,
  TOMATO,
  WHEAT,
} from './foodMotifs';
import { COVER_HEIGHT, COVER_WIDTH } from './landscape';
import {
  applyOpacity,
  applyOutline,
  createSvgDocument,
  drawCircle,
  drawRectangle,
  fillPath,
  groupShapes,
  placeShapes,
  rotateShapes,
} from './svg';

const WATER_GLASS = drawGlass('#8ed5ee');
const PLATE_RIM = applyOpacity(0.1, drawCircle(0, 10, 244, '#0f172a')) + drawCircle(0, 0, 240, '#ffffff');
const SECTOR_PATHS = {
  vegetables: 'M0-214A214 214 0 0 0 0 214Z',
  protein: 'M0 0V-214A214 214 0 0 1 214 0Z',
  wholegrains: 'M0 0H214A214 214 0 0 1 0 214Z',
};
const BONE = applyOutline(
  '#cbbf9f',
  3,
  fillPath(
    'M-70-14H70A24 24 0 1 1 106 0A24 24 0 1 1 70 14H-70A24 24 0 1 1-106 0A24 24 0 1 1-70-14Z',
    '#fffdf5',
  ),
);

/** Sectors without an entry in `sectorColors` are grey. */
function drawPlate(sectorColors: Partial<Record<keyof typeof SECTOR_PATHS, string>>): string {
  const { vegetables = '#e2e8f0', protein = '#e2e8f0', wholegrains = '#e2e8f0' } = sectorColors;
  return groupShapes(
    PLATE_RIM,
    applyOutline(
      '#ffffff',
      10,
      fillPath(SECTOR_PATHS.vegetables, vegetables),
      fillPath(SECTOR_PATHS.protein, protein),
      fillPath(SECTOR_PATHS.wholegrains, wholegrains),
    ),
  );
}

function composeIllustration(backgroundColor: string, ...shapes: string[]): Buffer {
  const background =
    drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, backgroundColor) +
    applyOpacity(0.5, drawCircle(400, 300, 275, '#ffffff'));
  return createSvgDocument(COVER_WIDTH, COVER_HEIGHT, groupShapes(background, ...shapes));
}

export const PLATE_COVERS = {
  'plate-at-a-glance': composeIllustration(
    '#c9f2dc',
    placeShapes(
      400,
      300,
      1,
      drawPlate({ vegetables: '#c8f0cf', protein: '#fde7b0', wholegrains: '#b5efe4' }),
    ),
    placeShapes(335, 180, 0.9, BROCCOLI),
    placeShapes(245, 260, 0.9, TOMATO),
    placeShapes(335, 305, 0.95, CARROT),
    placeShapes(250, 365, 0.85, BERRIES),
    placeShapes(338, 440, 1, ORANGE_SLICE),
    placeShapes(480, 180, 0.9, SALMON),
    placeShapes(455, 255, 0.75, BEANS),
    placeShapes(550, 250, 0.8, EGG),
    placeShapes(475, 395, 1.15, BREAD),
    placeShapes(562, 368, 0.62, rotateShapes(14, WHEAT)),
  ),
  'plate-vegetables-and-fruit': composeIllustration(
    '#d3f3d5',
    placeShapes(400, 300, 0.46, drawPlate({ vegetables: '#43b05c' })),
    placeShapes(215, 220, 1.5, BROCCOLI),
    placeShapes(400, 115, 1.2, TOMATO),
    placeShapes(595, 215, 1.5, CARROT),
    placeShapes(585, 410, 1.5, AUBERGINE),
    placeShapes(400, 488, 1.3, BERRIES),
    placeShapes(220, 410, 1.45, ORANGE_SLICE),
  ),
  'plate-protein': composeIllustration(
    '#fdebc0',
    placeShapes(400, 300, 0.46, drawPlate({ protein: '#f59e0b' })),
    placeShapes(225, 170, 1.45, SALMON),
    placeShapes(590, 190, 1.6, EGG),
    placeShapes(215, 410, 1.7, BEANS),
    placeShapes(585, 440, 1.25, drawBowl('#ffffff')),
  ),
  'plate-wholegrains-and-fibre': composeIllustration(
    '#c5f1e8',
    placeShapes(400, 250, 0.46, drawPlate({ wholegrains: '#14b8a6' })),
    placeShapes(195, 300, 1.5, rotateShapes(-10, BREAD)),
    placeShapes(575, 280, 1.7, WHEAT),
    placeShapes(635, 300, 1.5, rotateShapes(16, WHEAT)),
    placeShapes(400, 460, 1.4, drawBowl('#e6cd9c')),
    placeShapes(400, 422, 0.5, BERRIES),
  ),
  'plate-fats': composeIllustration(
    '#eef2c2',
    placeShapes(400, 265, 1.7, OIL_BOTTLE),
    placeShapes(220, 320, 1.7, AVOCADO),
    placeShapes(580, 330, 1.6, ALMONDS),
    placeShapes(360, 485, 1.3, OIL_SPOON),
  ),
  'plate-drinks': composeIllustration(
    '#cfeaf8',
    placeShapes(480, 160, 1.1, ORANGE_SLICE),
    placeShapes(390, 305, 2.1, WATER_GLASS),
    placeShapes(205, 368, 1.2, drawGlass('#ffffff')),
    placeShapes(570, 388, 1.4, drawMug('#bd7c42')),
  ),
  'plate-bones': composeIllustration(
    '#dfdcfa',
    placeShapes(400, 170, 1.5, rotateShapes(-10, BONE)),
    placeShapes(400, 385, 1.5, drawGlass('#ffffff')),
    placeShapes(220, 410, 1.4, CHEESE),
    placeShapes(580, 390, 1.45, BROCCOLI),
  ),
  'plate-on-hard-days': composeIllustration(
    '#fde3cf',
    drawRectangle(115, 430, 184, 70, '#86d9b0', 16),
    drawRectangle(308, 360, 184, 140, '#43b08a', 16),
    drawRectangle(501, 290, 184, 210, '#047857', 16),
    placeShapes(207, 345, 1.2, WATER_GLASS),
    placeShapes(400, 287, 1.4, BREAD),
    placeShapes(593, 237, 1.1, drawBowl('#ffffff')),
  ),
};
