import type { Palette } from './palettes';
import {
  applyOpacity,
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  getNoise,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatShape,
  rotateShapes,
  strokePath,
} from './svg';

/** The stalk is at the origin and the tip 100 units above it, before rotation. */
export function drawLeaf(color: string, degrees: number): string {
  return rotateShapes(degrees, fillPath('M0 0C-36-28-28-72 0-100C28-72 36-28 0 0Z', color));
}

export function drawPine({ dark }: Palette): string {
  return fillPath('M0-190L36-124H20L52-70H32L68-18H7V6H-7V-18H-68L-32-70H-52L-20-124H-36Z', dark);
}

export function drawTree({ dark, near, middle }: Palette): string {
  return groupShapes(
    drawCircle(-78, -160, 62, near),
    drawCircle(80, -158, 60, near),
    drawCircle(0, -196, 92, near),
    applyOpacity(
      0.6,
      drawCircle(-28, -222, 54, middle),
      drawCircle(-88, -172, 38, middle),
      drawCircle(66, -182, 34, middle),
    ),
    fillPath('M-30 6Q-10-20-9-130H9Q10-20 30 6Z', dark),
    strokePath('M0-84Q-40-104-62-146M0-100Q38-118 56-156M0-120V-190', dark, 9),
  );
}

export function drawWoodland({ far, middle, dark, near }: Palette): string {
  const drawTrunk = (x: number, width: number, baseY: number, color: string): string =>
    drawRectangle(x, -20, width, baseY, color, 6) +
    strokePath(`M${x + width / 2} 200q${x < 400 ? 50 : -50}-40 ${x < 400 ? 64 : -64}-150`, color, width / 3);
  return groupShapes(
    drawTrunk(280, 14, 430, middle),
    drawTrunk(520, 16, 450, middle),
    drawTrunk(190, 26, 500, near),
    drawTrunk(590, 26, 510, near),
    drawTrunk(80, 46, 600, dark),
    drawTrunk(680, 44, 600, dark),
    repeatShape(9, index => drawCircle(index * 100, 10 + getNoise(index) * 40, 86, middle)),
    applyOpacity(
      0.6,
      repeatShape(8, index => drawCircle(50 + index * 100, getNoise(index + 3) * 30 - 20, 70, far)),
    ),
  );
}

export function drawReeds({ dark }: Palette): string {
  return repeatShape(5, index => {
    const height = 150 + getNoise(index + 2) * 90;
    return rotateShapes(
      index * 7 - 14,
      strokePath(`M0 20V${-height - 34}`, dark, 3.5),
      strokePath(`M0 ${-height + 20}v-38`, dark, 13),
    );
  });
}

export function drawDandelion({ light, dark }: Palette): string {
  const seed = strokePath('M0 0V-40M-13-52L0-40L13-52M0-40V-58', light, 2.6);
  return groupShapes(
    strokePath('M0 0Q16 170-24 380', dark, 7),
    applyOpacity(0.25, drawCircle(0, 0, 108, light)),
    repeatShape(18, index =>
      rotateShapes(
        index * 20,
        strokePath('M0 0V-50', light, 2),
        placeShapes(0, index % 2 ? -22 : -46, 1, seed),
      ),
    ),
    drawCircle(0, 0, 13, dark),
    repeatShape(5, index =>
      placeShapes(140 + index * 44, 10 - index * 18 - (index % 2) * 66, 0.85, rotateShapes(30, seed)),
    ),
  );
}

export function drawFern({ dark, near }: Palette): string {
  return groupShapes(
    strokePath('M0 90Q-8-170 92-350', dark, 6),
    repeatShape(10, index =>
      placeShapes(
        1 + index * 1.6 + index ** 2 * 0.9,
        -index * 38,
        1.35 - index * 0.11,
        drawLeaf(dark, -66 + index * 4),
        drawLeaf(near, 66 + index * 2),
      ),
    ),
  );
}

export function drawFlower({ dark, light, accent }: Palette): string {
  return groupShapes(
    strokePath('M0 0Q-14-100 0-200', dark, 6),
    placeShapes(-5, -40, 0.75, drawLeaf(dark, 52)),
    placeShapes(-6, -70, 0.6, drawLeaf(dark, -56)),
    placeShapes(
      0,
      -200,
      1,
      repeatShape(11, index => rotateShapes((index * 360) / 11, drawEllipse(0, -42, 12, 28, light))),
      drawCircle(0, 0, 20, accent),
    ),
  );
}

export function drawWaterLily({ dark, light, horizon, accent }: Palette): string {
  return groupShapes(
    drawEllipse(0, 2, 118, 20, dark),
    drawLeaf(horizon, -74),
    drawLeaf(horizon, 74),
    drawLeaf(accent, -22),
    drawLeaf(accent, 22),
    drawLeaf(light, -46),
    drawLeaf(light, 46),
    drawLeaf(light, 0),
  );
}

export function drawFallenLeaf({ accent, light }: Palette): string {
  return (
    drawLeaf(accent, 62) +
    rotateShapes(62, strokePath('M0 16V-84M-15-40L0-22L15-40M-13-60L0-44L13-60', light, 1.6))
  );
}

export function drawSeedling({ dark, near, middle, accent }: Palette): string {
  return groupShapes(
    strokePath('M0-90V-220', dark, 6),
    placeShapes(0, -130, 1, drawLeaf(near, -62), drawLeaf(dark, 58)),
    placeShapes(0, -190, 0.8, drawLeaf(dark, -46), drawLeaf(near, 48)),
    placeShapes(0, -216, 0.7, drawLeaf(middle, 0)),
    fillPath('M-58-84H58L42 0H-42Z', accent),
    drawRectangle(-68, -106, 136, 28, accent, 7),
    applyOpacity(0.2, drawRectangle(-56, -78, 112, 8, dark)),
  );
}

export function drawSongbird({ dark, accent, light }: Palette): string {
  return groupShapes(
    strokePath('M-6-24V0M10-24V0', dark, 3),
    fillPath('M-96-28L-30-72Q-10-84-4-102C6-130 46-126 52-102L70-96L52-88C62-40 24-10-34-30L-88-14Z', dark),
    fillPath('M52-90C60-50 36-24 2-24C0-50 14-92 52-90Z', accent),
    drawCircle(34, -103, 3.5, light),
  );
}

export function drawSongbirdPair(palette: Palette): string {
  const bird = placeShapes(-88, 0, 1, drawSongbird(palette));
  return bird + mirrorShapes(bird);
}

export function drawBranch({ dark, near }: Palette): string {
  return groupShapes(
    strokePath('M-420 40Q-200-4 0 2T250-14', dark, 10),
    placeShapes(246, -13, 0.62, drawLeaf(near, 20), drawLeaf(near, 84)),
    placeShapes(170, 2, 0.55, drawLeaf(near, 136)),
    placeShapes(-220, 10, 0.6, drawLeaf(near, -24), drawLeaf(near, 150)),
  );
}
