import type { Palette } from './palettes';
import {
  applyOpacity,
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  getNoise,
  groupShapes,
  repeatShape,
  strokePath,
} from './svg';

export function drawBench({ dark, accent }: Palette): string {
  return groupShapes(
    strokePath('M-92 0V-122M92 0V-122', dark, 11),
    repeatShape(3, index => drawRectangle(-116, -124 + index * 23, 232, 16, accent, 5)),
    drawRectangle(-124, -52, 248, 14, dark, 6),
  );
}

export function drawHammock({ accent, light, dark }: Palette): string {
  return groupShapes(
    strokePath('M-236-52L-170-20M236-52L170-20', dark, 4),
    drawEllipse(-96, -4, 42, 19, light),
    fillPath('M-176-24Q0 40 176-24Q0 150-176-24Z', accent),
    strokePath('M-150-8Q0 88 150-8', light, 4),
  );
}

export function drawCottage({ dark, accent, horizon }: Palette): string {
  return groupShapes(
    drawRectangle(44, -182, 22, 56, dark, 3),
    drawRectangle(-92, -100, 184, 112, horizon, 4),
    fillPath('M-114-94L-70-162H70L114-94Z', dark),
    drawRectangle(-17, -58, 34, 70, dark, 4),
    drawRectangle(-72, -66, 34, 36, dark, 3),
    drawCircle(55, -48, 66, 'url(#glow)'),
    drawRectangle(38, -66, 34, 36, accent, 3),
    strokePath('M55-66v36M38-48h34', dark, 2.5),
  );
}

export function drawRowingBoat({ dark, accent }: Palette): string {
  return groupShapes(
    applyOpacity(0.25, drawEllipse(0, 8, 104, 12, dark)),
    fillPath('M-122-48Q0-24 126-54Q106 4 66 4H-84Q-114-8-122-48Z', dark),
    strokePath('M-120-46Q0-22 124-52', accent, 6),
  );
}

export function drawSailingBoat(palette: Palette): string {
  return groupShapes(
    strokePath('M0-30V-272', palette.dark, 5),
    fillPath('M-9-262Q-44-140-112-62H-9Z', palette.light),
    fillPath('M9-232Q88-150 98-64H9Z', palette.accent),
    drawRowingBoat(palette),
  );
}

export function drawViaduct({ dark, horizon, accent, light }: Palette): string {
  return groupShapes(
    repeatShape(7, index =>
      fillPath(`M${index * 120 - 420} 0h121v240h-17V74a44 44 0 0 0-88 0V240h-16Z`, horizon),
    ),
    drawRectangle(-400, -4, 800, 9, dark),
    repeatShape(3, index => drawRectangle(index * 128 - 200, -52, 122, 46, index === 2 ? accent : dark, 12)),
    repeatShape(9, index =>
      drawRectangle(index * 34 + Math.floor(index / 3) * 26 - 185, -42, 24, 16, light, 4),
    ),
  );
}

export function drawLighthouse({ dark, light, accent }: Palette): string {
  return groupShapes(
    applyOpacity(0.3, fillPath('M0-236L-520-330V-170ZM0-236L520-330V-170Z', light)),
    fillPath('M-42-10L-25-210H25L42-10Z', light),
    fillPath('M-37-66L-34-104H34L37-66ZM-31-142L-28-176H28L31-142Z', dark),
    drawRectangle(-19, -254, 38, 42, accent),
    fillPath(
      'M-32-252L0-282L32-252ZM-36-218H36V-206H-36ZM-170 30Q-120-26-50-22Q60-40 110-4Q150 2 170 30Z',
      dark,
    ),
  );
}

export function drawStoneWall({ far, horizon, dark }: Palette): string {
  const stones = repeatShape(30, index => {
    const row = Math.floor(index / 10);
    return drawRectangle(
      (index % 10) * 92 - 450 + (row % 2) * 44,
      row * 40,
      87,
      36,
      getNoise(index) > 0.5 ? far : horizon,
      15,
    );
  });
  return applyOpacity(0.6, drawRectangle(-400, 14, 800, 104, dark)) + stones;
}

export function drawGate({ dark }: Palette): string {
  return groupShapes(
    strokePath('M-130 10V-146M130 10V-146', dark, 18),
    strokePath('M-130-120H130M-130-86H130M-130-52H130M-130-18H130L-130-120', dark, 8),
  );
}

export function drawTable({ near, dark }: Palette): string {
  return drawRectangle(0, 470, 800, 130, near) + drawRectangle(0, 566, 800, 34, dark);
}

export function drawCup({ light, accent, dark, middle }: Palette): string {
  return groupShapes(
    drawEllipse(0, 8, 160, 22, dark),
    drawEllipse(0, -2, 154, 22, light),
    strokePath('M96-124C176-134 166-44 74-48', middle, 17),
    fillPath('M-106-150H106C106-50 70-6 0-6S-106-50-106-150Z', middle),
    drawEllipse(0, -150, 106, 22, light),
    drawEllipse(0, -147, 92, 14, accent),
    applyOpacity(
      0.8,
      repeatShape(3, index =>
        strokePath(`M${index * 44 - 44}-196c-26-34 26-56 0-${index === 1 ? 120 : 92}`, light, 8),
      ),
    ),
  );
}

export function drawJug({ light, middle, dark }: Palette): string {
  const outline = 'M-98-280H66C50-210 100-170 100-80Q100 0 50 0H-50Q-100 0-100-80C-100-170-44-220-98-280Z';
  return groupShapes(
    drawEllipse(0, 4, 124, 15, dark),
    applyOpacity(0.55, fillPath(outline, light)),
    fillPath('M-95-126Q-46-146 0-126T95-126Q116 0 50 0H-50Q-116 0-95-126Z', middle),
    strokePath(`${outline}M66-244C176-260 176-120 100-100`, dark, 8),
    strokePath('M-68-96Q-72-50-52-32', light, 7),
  );
}

export function drawWindowFrame({ light, horizon, dark }: Palette): string {
  const opening = 'M190 510V260a210 210 0 0 1 420 0V510Z';
  return groupShapes(
    fillPath(`M0 0V600H800V0Z${opening}`, dark),
    strokePath(`${opening}M400 50V510M190 280H610`, light, 13),
    drawRectangle(150, 506, 500, 26, horizon, 8),
  );
}

export function drawLantern({ dark, accent, light }: Palette): string {
  return groupShapes(
    drawCircle(0, -90, 230, 'url(#glow)'),
    drawRectangle(-54, -160, 108, 150, accent, 8),
    fillPath('M0-124C34-84 26-52 0-52S-34-84 0-124Z', light),
    strokePath('M-54-160V-10M54-160V-10M-20-200a28 28 0 1 1 40 0', dark, 8),
    fillPath('M-74-154L-26-202H26L74-154ZM-68-20H68V6H-68Z', dark),
  );
}

export function drawUmbrella({ dark, accent, light }: Palette): string {
  return groupShapes(
    strokePath('M0-156V140a24 24 0 0 1-48 0', dark, 8),
    fillPath('M-180 0C-160-186 160-186 180 0Q120-40 60 0Q0-40-60 0Q-120-40-180 0Z', accent),
    fillPath('M0-140Q60-100 60 0Q0-40-60 0Q-60-100 0-140Z', light),
  );
}
