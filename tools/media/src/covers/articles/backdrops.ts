import {
  COVER_HEIGHT,
  COVER_WIDTH,
  createHill,
  createTrail,
  createWater,
  drawBeach,
  drawMountains,
  placeMotif,
} from '../landscape';
import { drawLeaf, drawPine, drawReeds } from '../natureMotifs';
import { type Palette, PALETTES } from '../palettes';
import { drawCloud, drawFlock, drawMist, drawMoon, drawRainbow, drawStars, drawSun } from '../skyMotifs';
import {
  applyOpacity,
  applyOutline,
  drawCircle,
  drawRectangle,
  fillPath,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from '../svg';

function drawWall({ sky }: Palette): string {
  return (
    drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, '#ffffff') +
    applyOpacity(0.55, drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, sky))
  );
}

function drawSurface({ far, middle }: Palette): string {
  return drawRectangle(0, 450, COVER_WIDTH, 150, far) + drawRectangle(0, 556, COVER_WIDTH, 44, middle);
}

function drawDisc(): string {
  return applyOpacity(0.55, drawCircle(400, 305, 255, '#ffffff'));
}

function drawAlcove({ light }: Palette): string {
  return applyOutline(light, 12, drawRectangle(170, 64, 460, 700, 'url(#sky)', 230));
}

function drawShelf({ middle, near }: Palette): string {
  return strokePath('M190 510v44M610 510v44', near, 16) + drawRectangle(84, 494, 632, 26, middle, 13);
}

function drawTiles({ light }: Palette): string {
  return applyOpacity(
    0.45,
    repeatShape(42, index => {
      const row = Math.floor(index / 7);
      return drawRectangle((index % 7) * 134 - (row % 2) * 67, row * 75 + 3, 127, 68, light, 8);
    }),
  );
}

function drawTablecloth({ light, middle }: Palette): string {
  return groupShapes(
    drawRectangle(0, 440, COVER_WIDTH, 160, light),
    applyOpacity(
      0.3,
      repeatShape(10, index => drawRectangle(index * 80 + 20, 440, 40, 160, middle)),
    ),
    applyOpacity(
      0.3,
      repeatShape(3, index => drawRectangle(0, index * 60 + 440, COVER_WIDTH, 30, middle)),
    ),
  );
}

function drawVine({ middle, far }: Palette): string {
  return (
    strokePath('M0 0V200', middle, 4) +
    repeatShape(5, index => placeShapes(0, index * 44 + 24, 0.5, drawLeaf(middle, 125), drawLeaf(far, -125)))
  );
}

function drawWindow({ sky, light, far }: Palette): string {
  return groupShapes(
    drawRectangle(410, 60, 270, 250, sky),
    fillPath('M410 260Q500 210 680 270V310H410Z', far),
    strokePath('M410 60H680V310H410ZM545 60V310M394 314H696', light, 12),
  );
}

const MEADOW = [createHill('far', 390, 36), createHill('middle', 462, -22)];

/** Layers, back to front. Each backdrop has ground, water or a surface at y 500, where the motifs stand. */
export const BACKDROPS = {
  alcove: [drawWall, drawAlcove, drawSurface],
  conservatory: [
    drawWall,
    drawDisc,
    placeMotif(drawVine, 70, 0, 1.2),
    placeMotif(drawVine, 640, -70),
    placeMotif(drawVine, 735, 0),
    drawSurface,
  ],
  kitchen: [drawWall, drawTiles, drawSurface],
  shelf: [drawWall, drawDisc, drawShelf],
  tablecloth: [drawWall, drawDisc, drawTablecloth],
  window: [drawWall, drawWindow, placeMotif(drawCloud, 610, 160, 0.5), drawSurface],
  nightWindow: [() => drawWindow(PALETTES.night), placeMotif(drawMoon, 612, 140, 0.6), drawSurface],
  beach: [placeMotif(drawCloud, 620, 160, 0.9), createWater(330, 600), drawBeach],
  fog: [placeMotif(drawSun, 580, 190, 0.8), ...MEADOW, placeMotif(drawMist, 400, 330)],
  lake: [
    placeMotif(drawSun, 590, 170, 0.7),
    createHill('middle', 310, 30),
    createWater(330, 590),
    placeMotif(drawReeds, 110, 590),
  ],
  meadow: [placeMotif(drawCloud, 150, 150, 0.8), placeMotif(drawSun, 610, 160, 0.7), ...MEADOW],
  mountains: [
    placeMotif(drawMountains, 520, 400, 0.9),
    placeMotif(drawFlock, 560, 110),
    createHill('far', 385, 16),
    placeMotif(drawPine, 90, 420, 0.7),
  ],
  rainbow: [placeMotif(drawRainbow, 400, 430, 1.3), ...MEADOW],
  stars: [drawStars, placeMotif(drawMoon, 610, 140, 0.9), ...MEADOW],
  trail: [
    placeMotif(drawSun, 590, 290, 0.9),
    placeMotif(drawFlock, 560, 140),
    ...MEADOW,
    placeMotif(createTrail(412, 'horizon'), 220, 0),
  ],
};
