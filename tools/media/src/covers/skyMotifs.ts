import type { Palette } from './palettes';
import {
  applyOpacity,
  drawCircle,
  drawRectangle,
  fillPath,
  getNoise,
  groupShapes,
  placeShapes,
  repeatShape,
  strokePath,
} from './svg';

export function drawSun({ light }: Palette): string {
  return drawCircle(0, 0, 200, 'url(#glow)') + drawCircle(0, 0, 68, light);
}

export function drawMoon({ light }: Palette): string {
  return groupShapes(
    applyOpacity(0.35, drawCircle(0, 0, 160, 'url(#glow)')),
    fillPath('M8-56A56 56 0 1 0 54 18A46 46 0 0 1 8-56Z', light),
  );
}

export function drawStars({ light }: Palette): string {
  return repeatShape(44, index =>
    applyOpacity(
      0.35 + getNoise(index + 200) * 0.6,
      drawCircle(getNoise(index) * 800, getNoise(index + 50) * 340, 1.4 + getNoise(index + 99) * 1.8, light),
    ),
  );
}

export function drawCloud({ light }: Palette): string {
  return applyOpacity(
    0.88,
    fillPath('M-90 0a27 27 0 0 1 4-54a40 40 0 0 1 56-26a50 50 0 0 1 94 18a31 31 0 1 1 14 62Z', light),
  );
}

export function drawMist({ light }: Palette): string {
  return applyOpacity(
    0.5,
    drawRectangle(-430, -40, 400, 26, light, 13),
    drawRectangle(60, -14, 400, 28, light, 14),
    drawRectangle(-300, 22, 360, 22, light, 11),
  );
}

export function drawRain({ light }: Palette): string {
  const drops = repeatShape(48, index =>
    strokePath(`M${index * 17} ${getNoise(index) * 420}l-7 26`, light, 3),
  );
  return applyOpacity(0.7, drops);
}

export function drawRainbow(): string {
  const bands = ['#f4978e', '#fbc47a', '#fdf0a0', '#9edfb0', '#8ec5f0'].map((color, index) => {
    const radius = 270 - index * 20;
    return strokePath(`M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0`, color, 21);
  });
  return applyOpacity(0.85, ...bands);
}

export function drawFlock({ dark }: Palette): string {
  const bird = strokePath('M-24-6Q-10-14 0 2Q10-14 24-8', dark, 3.5);
  return applyOpacity(0.7, bird, placeShapes(62, -32, 0.75, bird), placeShapes(100, 10, 0.55, bird));
}

export function drawBalloon({ accent, light, dark }: Palette): string {
  return groupShapes(
    strokePath('M-20 96L-13 128M20 96L13 128', dark, 2.5),
    fillPath('M-22 98C-130 10-90-92 0-92S130 10 22 98Z', accent),
    fillPath('M-13 98C-78 10-54-92 0-92S78 10 13 98Z', light),
    fillPath('M-5 98C-28 10-20-92 0-92S28 10 5 98Z', accent),
    drawRectangle(-17, 124, 34, 25, dark, 6),
  );
}

export function drawFeather({ light, far }: Palette): string {
  return groupShapes(
    fillPath(
      'M-150 70C-140-10-70-50-10-62L-4-36L14-68C80-82 140-96 196-140C190-70 160-10 104 30L70 26L84 44C10 90-80 92-150 70Z',
      light,
    ),
    strokePath('M-215 84Q30 50 170-108', far, 6),
    repeatShape(5, index =>
      placeShapes(
        -90 + index * 46,
        57 - index * (14 + index * 2.4),
        1,
        strokePath('M14-46L0 0L48 4', far, 2),
      ),
    ),
  );
}
