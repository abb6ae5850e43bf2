import type { Palette } from './palettes';
import {
  applyOpacity,
  applyOutline,
  createSvgDocument,
  drawEllipse,
  drawRectangle,
  fillPath,
  getNoise,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from './svg';

export const COVER_WIDTH = 800;
export const COVER_HEIGHT = 600;

/** Returns SVG markup in the colours of `palette`. */
type Layer = (palette: Palette) => string;

function defineGradient(id: string, topColor: string, bottomColor: string, bottomOffset: number): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="${bottomOffset}" stop-color="${bottomColor}"/></linearGradient>`;
}

/** Paints `layers` back to front over the sky. Subjects stay within x 100 to 700, the square crop. */
export function composeCover(palette: Palette, ...layers: Layer[]): Buffer {
  const content = groupShapes(
    defineGradient('sky', palette.sky, palette.horizon, 0.68),
    defineGradient('water', palette.far, palette.near, 1),
    `<radialGradient id="glow"><stop stop-color="${palette.light}" stop-opacity="0.7"/><stop offset="1" stop-color="${palette.light}" stop-opacity="0"/></radialGradient>`,
    drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, 'url(#sky)'),
    ...layers.map(drawLayer => drawLayer(palette)),
  );
  return createSvgDocument(COVER_WIDTH, COVER_HEIGHT, content);
}

export function placeMotif(drawMotif: Layer, x: number, y: number, scale = 1): Layer {
  return palette => placeShapes(x, y, scale, drawMotif(palette));
}

/** A positive `amplitude` puts the crest on the left, a negative one on the right. */
export function createHill(color: keyof Palette, y: number, amplitude: number): Layer {
  return palette =>
    fillPath(`M0 ${y}Q190 ${y - amplitude * 1.5} 410 ${y}T800 ${y - amplitude * 0.2}V600H0Z`, palette[color]);
}

export function createHills(y: number, amplitude: number): Layer {
  const spacing = (COVER_HEIGHT - y) / 3.2;
  return palette =>
    groupShapes(
      createHill('far', y, amplitude)(palette),
      createHill('middle', y + spacing, -amplitude * 0.8)(palette),
      createHill('near', y + 2 * spacing, amplitude * 0.5)(palette),
    );
}

export function createWater(y: number, reflectionX = 400): Layer {
  return ({ light }) => {
    const reflections = repeatShape(7, index => {
      const width = 50 + index * 16 + getNoise(index) * 70;
      const x = reflectionX - width / 2 + (getNoise(index + 9) - 0.5) * 60;
      return applyOpacity(
        0.55 - index * 0.07,
        strokePath(`M${x} ${y + 16 + index * (16 + index * 2)}h${width}`, light, 5),
      );
    });
    return drawRectangle(0, y, COVER_WIDTH, COVER_HEIGHT - y, 'url(#water)') + reflections;
  };
}

/** A path or river that winds from the bottom edge to its vanishing point at x 410 and `y`. */
export function createTrail(y: number, color: keyof Palette): Layer {
  const step = (COVER_HEIGHT - y) / 10;
  return palette =>
    fillPath(
      `M404 ${y}C300 ${y + 2 * step} 520 ${y + 3 * step} 400 ${y + 5 * step}S230 ${y + 8 * step} 230 600H480C410 ${y + 8 * step} 470 ${y + 6.5 * step} 505 ${y + 5 * step}C550 ${y + 2.6 * step} 335 ${y + 1.8 * step} 414 ${y}Z`,
      palette[color],
    );
}

export function drawBeach({ light }: Palette): string {
  return applyOutline(light, 12, fillPath('M-20 470Q190 420 410 466T820 460V620H-20Z', '#f3e0b8'));
}

export function drawMountains({ middle, near, light }: Palette): string {
  const peak = groupShapes(
    fillPath('M-270 0L-12-238Q0-248 12-238L270 0Z', middle),
    fillPath('M-88-168L-12-238Q0-248 12-238L88-168L44-178L14-150L-22-180L-50-156Z', light),
    applyOpacity(0.28, fillPath('M4-243L270 0H70L14-90L36-150Z', near)),
  );
  return groupShapes(placeShapes(-270, 0, 0.62, peak), placeShapes(260, 0, 0.74, peak), peak);
}

export function drawRipples({ light }: Palette): string {
  return repeatShape(4, index =>
    applyOpacity(
      0.6 - index * 0.14,
      applyOutline(light, 3, drawEllipse(0, 0, 120 + index * 62, 24 + index * 17, 'none')),
    ),
  );
}

export function drawCairn({ dark, near, horizon, far, accent }: Palette): string {
  return groupShapes(
    drawEllipse(0, -26, 104, 38, dark),
    drawEllipse(6, -91, 78, 30, near),
    drawEllipse(-5, -142, 57, 24, far),
    drawEllipse(3, -182, 39, 18, accent),
    drawEllipse(-1, -211, 22, 13, horizon),
  );
}

export function drawSteppingStones({ dark, horizon, light }: Palette): string {
  const stone = groupShapes(
    applyOpacity(0.3, drawEllipse(0, 16, 122, 34, light)),
    drawEllipse(0, 10, 90, 29, dark),
    drawEllipse(0, -2, 87, 25, horizon),
  );
  return repeatShape(5, index =>
    placeShapes(index * 34 + (index % 2) * 90, -index * (80 - index * 6), 1 - index * 0.17, stone),
  );
}
