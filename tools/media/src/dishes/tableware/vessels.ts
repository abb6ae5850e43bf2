import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import type { Fragment } from '../engine/fragment';
import {
  createBoxOutline,
  createCircle,
  getBoundingRadius,
  ORIGIN,
  shrinkRegion,
  toWorldPoint,
  type Point,
  type Region,
} from '../engine/geometry';
import { FULL_TURN, getBevelHeight, getPeriodicOffset, getPulse } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import type { Stage } from '../stage';
import { shadeWoodGrain } from './table';
import type { Glaze, Theme } from './themes';

const FLOOR_HEIGHT = 22;
const LIP_WIDTH = 9;
const CAST_IRON: Glaze = { color: 0x3a3836, rimColor: 0x56524e };

/** The part of a vessel that holds food, and the height to which a liquid fills it. */
export interface Well extends Region {
  level: number;
}

interface Vessel extends Pick<Theme, 'glaze'>, Partial<Pick<Theme, 'decoration'>> {
  depth: number;
  wallWidth: number;
}

function decorateRim(fragment: Fragment, inset: number, { glaze, decoration }: Vessel): void {
  if (decoration === 'banded') {
    fragment.mixColor(glaze.rimColor, (getPulse(inset - 15, 3.4) + getPulse(inset - 23, 1.8)) * 0.85);
  } else if (decoration === 'fluted') {
    fragment.height += Math.sin(Math.atan2(fragment.y, fragment.x) * 44) * getPulse(inset - 24, 18) * 1.5;
  } else if (decoration === 'dotted') {
    const arcOffset =
      getPeriodicOffset(Math.atan2(fragment.y, fragment.x), FULL_TURN / 48) *
      getLength(fragment.x, fragment.y);
    fragment.mixColor(glaze.rimColor, smoothstep(4.4, 3, getLength(arcOffset, (inset - 20) * 0.7)) * 0.85);
  }
}

function drawVessel(canvas: Canvas, region: Region, vessel: Vessel): void {
  const { depth, wallWidth, glaze } = vessel;
  const outline = createBoxOutline(region);
  drawStamp(
    canvas,
    { ...region, elevation: FLOOR_HEIGHT },
    {
      radius: getBoundingRadius(region) + 1,
      gloss: 0.5,
      material: 'tableware',
      depthTolerance: Infinity,
      shader: fragment => {
        const inset = outline(fragment.x, fragment.y);
        if (inset < 0) {
          return false;
        }
        const descent =
          getBevelHeight(inset - LIP_WIDTH, wallWidth) * 0.35 +
          smoothstep(0, wallWidth, inset - LIP_WIDTH) * 0.65;
        fragment.setColor(glaze.color);
        fragment.height = depth * (1 - descent) + 5 * (getBevelHeight(inset, 6) - 1);
        if (inset < 44) {
          fragment.mixColor(glaze.rimColor, smoothstep(6, 2, inset) * 0.85);
          decorateRim(fragment, inset, vessel);
        }
        return true;
      },
    },
  );
}

function drawHandle(canvas: Canvas, region: Region, glaze: Glaze): void {
  const outline = createBoxOutline(region);
  drawStamp(
    canvas,
    { ...region, elevation: 36 },
    {
      radius: getBoundingRadius(region),
      material: 'tableware',
      depthTolerance: Infinity,
      shader: fragment => {
        const inset = 11 - Math.abs(outline(fragment.x, fragment.y) - 11);
        fragment.setColor(glaze.color);
        fragment.height = 8 * getBevelHeight(inset, 9);
        return inset > 0;
      },
    },
  );
}

function drawHandledVessel(canvas: Canvas, region: Region, vessel: Vessel): void {
  for (const side of [-1, 1]) {
    const center = toWorldPoint(region, side * region.halfWidth, 0);
    drawHandle(
      canvas,
      { ...center, angle: region.angle, halfWidth: 44, halfHeight: 68, cornerRadius: 36 },
      vessel.glaze,
    );
  }
  drawVessel(canvas, region, vessel);
}

export function drawBowl({ canvas, theme }: Stage): Well {
  drawVessel(canvas, createCircle(ORIGIN, 264), { ...theme, depth: 50, wallWidth: 85 });
  return { ...createCircle(ORIGIN, 226), level: 54 };
}

export function drawShallowBowl({ canvas, theme }: Stage): Well {
  drawVessel(canvas, createCircle(ORIGIN, 274), { ...theme, depth: 28, wallWidth: 70 });
  return { ...createCircle(ORIGIN, 224), level: 32 };
}

export function drawPlate({ canvas, theme }: Stage, region = createCircle(ORIGIN, 280)): Well {
  drawVessel(canvas, region, { ...theme, depth: 12, wallWidth: 50 });
  return { ...shrinkRegion(region, 46), level: FLOOR_HEIGHT + 2 };
}

/** A two-handled pan, in cast iron or enamel. */
export function drawPan({ canvas, theme }: Stage): Well {
  const region = { ...createCircle(ORIGIN, 262), angle: -theme.side * canvas.random.nextFloat(1, 1.3) };
  drawHandledVessel(canvas, region, {
    glaze: canvas.random.nextBoolean() ? CAST_IRON : theme.glaze,
    depth: 40,
    wallWidth: 26,
  });
  return { ...createCircle(ORIGIN, 240), level: 42 };
}

export function drawSmallBowl({ canvas, theme }: Stage, center: Point, radius: number): Well {
  drawVessel(canvas, createCircle(center, radius), {
    glaze: theme.glaze,
    depth: radius * 0.25,
    wallWidth: radius * 0.3,
  });
  return { ...createCircle(center, radius * 0.9 - 8), level: FLOOR_HEIGHT + radius * 0.16 };
}

export function drawBakingDish({ canvas, theme }: Stage): Well {
  const region = {
    ...ORIGIN,
    angle: canvas.random.nextOffset(0.16),
    halfWidth: 305,
    halfHeight: 220,
    cornerRadius: canvas.random.pickItem([50, 80, 215]),
  };
  drawHandledVessel(canvas, region, { glaze: theme.glaze, depth: 42, wallWidth: 28 });
  return { ...shrinkRegion(region, 22), level: 46 };
}

export function drawParchment(canvas: Canvas, region: Region): void {
  const outline = createBoxOutline({ ...region, cornerRadius: 3 });
  drawStamp(
    canvas,
    {
      ...region,
      angle: region.angle + canvas.random.nextOffset(0.03),
      elevation: canvas.getHeight(region) + 1.5,
    },
    {
      radius: getLength(region.halfWidth, region.halfHeight),
      gloss: 0.1,
      material: 'tableware',
      depthTolerance: Infinity,
      shader: fragment => {
        const crease = Math.abs(fragment.sampleNoise(130));
        fragment.setColor(0xf0e6d2);
        fragment.height = crease * 4;
        return outline(fragment.x, fragment.y) > crease * 5;
      },
    },
  );
}

export function drawTray({ canvas, theme }: Stage): Well {
  const region = {
    ...ORIGIN,
    angle: canvas.random.nextOffset(0.14),
    halfWidth: 338,
    halfHeight: 238,
    cornerRadius: 34,
  };
  const isLined = canvas.random.nextBoolean(0.6);
  drawVessel(canvas, region, {
    glaze: isLined ? { color: 0x77746f, rimColor: 0x9c9892 } : theme.glaze,
    depth: 16,
    wallWidth: 14,
  });
  if (isLined) {
    drawParchment(canvas, shrinkRegion(region, 24));
  }
  return { ...shrinkRegion(region, 28), level: FLOOR_HEIGHT + 4 };
}

export function drawBoard({ canvas, theme }: Stage, shape: Partial<Region> = {}): Well {
  const region = {
    ...ORIGIN,
    angle: canvas.random.nextOffset(0.14),
    halfWidth: 325,
    halfHeight: 222,
    cornerRadius: canvas.random.pickItem([26, 44, 90]),
    ...shape,
  };
  const outline = createBoxOutline(region);
  const color = theme.surface === 'wood' ? 0x50565a : canvas.random.pickItem([0xa9744a, 0x7c5234, 0x93633e]);
  drawStamp(
    canvas,
    { ...region, elevation: FLOOR_HEIGHT - 6 },
    {
      radius: getBoundingRadius(region),
      gloss: 0.1,
      material: 'tableware',
      depthTolerance: Infinity,
      shader: fragment => {
        const inset = outline(fragment.x, fragment.y);
        fragment.setColor(color);
        shadeWoodGrain(fragment);
        fragment.height = 6 * getBevelHeight(inset, 7);
        return inset > 0;
      },
    },
  );
  return { ...shrinkRegion(region, 20), level: FLOOR_HEIGHT };
}

/** A wide surface for several items: a board or an oval plate. */
export function drawPlatter(stage: Stage): Well {
  const { random } = stage.canvas;
  if (random.nextBoolean(0.4)) {
    const board = drawBoard(stage);
    if (stage.scene.form === 'toast') {
      drawParchment(stage.canvas, shrinkRegion(board, 6));
    }
    return board;
  }
  const region = {
    ...ORIGIN,
    angle: random.nextOffset(0.14),
    halfWidth: 350,
    halfHeight: 250,
    cornerRadius: random.pickItem([90, 170]),
  };
  return drawPlate(
    { ...stage, theme: { ...stage.theme, decoration: random.pickItem(['plain', 'banded']) } },
    region,
  );
}
