import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import { createColorRange, mixColors, WHITE, type Color } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import { createCircle, createCircleOutline, type Point } from '../engine/geometry';
import { getPeriodicOffset, getPulse } from '../engine/math';
import { drawSideWall, type TopFace, type WallSample } from '../engine/sideWall';
import { drawStamp } from '../engine/stamp';
import { drawTube } from '../engine/tube';
import type { Stage } from '../stage';
import type { Well } from './vessels';

const RIM_WIDTH = 8;
/** How far down the screen the surface of the contents lies from the rim. */
const HEADSPACE = 10;

function addReflections(fragment: Fragment, { depth, normalX }: WallSample, strength: number): void {
  const streaks =
    smoothstep(0.13, 0.07, Math.abs(normalX + 0.6)) +
    getPulse(normalX + 0.38, 0.04) * 0.7 +
    getPulse(normalX - 0.76, 0.08) * 0.5;
  fragment.mixColor(WHITE, streaks * strength * (1 - depth * 0.6));
}

function drawOpening(
  canvas: Canvas,
  top: TopFace,
  opening: { radius: number; innerColor: Color; rimColor: Color },
): Well {
  const { radius } = opening;
  drawStamp(canvas, top, {
    radius,
    material: 'unlit',
    shader: fragment => {
      const inset = radius - getLength(fragment.x, fragment.y);
      fragment.setColor(opening.innerColor);
      fragment.scaleBrightness(0.88 + (fragment.x / radius) * 0.08);
      fragment.mixColor(opening.rimColor, smoothstep(RIM_WIDTH, RIM_WIDTH - 2, inset));
      fragment.scaleBrightness(1 - getPulse(inset, 2.5) * 0.18);
      fragment.height = inset < RIM_WIDTH ? 6 : 0;
      return inset > 0;
    },
  });
  return {
    ...createCircle({ x: top.x, y: top.y + HEADSPACE }, radius - RIM_WIDTH - HEADSPACE + 1),
    level: top.elevation,
  };
}

interface Glass {
  base: Point;
  radius: number;
  length: number;
  bottomScale: number;
  /** The color of the contents. */
  color: Color;
  /** Adds what shows through the wall, such as seeds or layers. */
  shadeContents?: (fragment: Fragment, sample: WallSample) => void;
}

/** A filled glass in an oblique view. Returns the surface of its contents. */
export function drawGlass(
  { canvas, theme }: Stage,
  { base, radius, length, bottomScale, color, shadeContents }: Glass,
): Well {
  const colors = createColorRange(color);
  const emptyColor = mixColors(mixColors(theme.tableColor, color, 0.3), 0xe6eeee, 0.55);
  const top = drawSideWall(canvas, base, {
    outline: createCircleOutline(radius),
    radius,
    length,
    bottomScale,
    elevation: canvas.getHeight(base),
    shader: (fragment, sample) => {
      const { depth, normalX } = sample;
      const foot = smoothstep(34, 28, (1 - depth) * length);
      fragment.setColorBetween(colors, 0.2 + depth * 0.4 + fragment.sampleNoise(40) * 0.15);
      shadeContents?.(fragment, sample);
      fragment.mixColor(
        emptyColor,
        smoothstep(24, 20, depth * length) * 0.6 +
          foot * (0.7 + 0.2 * Math.sin(normalX * 9 + depth * 30)) +
          smoothstep(0.93, 0.99, Math.abs(normalX)) * 0.7,
      );
      fragment.scaleBrightness(1 - getPulse((1 - depth) * length - 28, 4) * 0.1);
      addReflections(fragment, sample, 0.42);
    },
  });
  return drawOpening(canvas, top, {
    radius,
    innerColor: emptyColor,
    rimColor: mixColors(emptyColor, WHITE, 0.7),
  });
}

/** A mug or a teacup in an oblique view. Returns the surface of its contents. */
export function drawMug(stage: Stage, shape: Omit<Glass, 'color'>): Well {
  const {
    canvas,
    theme: { glaze, side },
  } = stage;
  const { base, radius, length, bottomScale } = shape;
  const elevation = canvas.getHeight(base);
  drawTube(canvas, {
    curve: progress => ({
      x:
        base.x +
        side *
          (radius * (0.94 - progress * (1 - bottomScale) * 0.5) + Math.sin(progress * Math.PI) ** 0.7 * 84),
      y: base.y - length * (0.48 + Math.cos(progress * Math.PI) * 0.36),
    }),
    length: 300,
    getRadius: () => 16,
    getElevation: () => elevation + 22,
    material: 'tableware',
    depthTolerance: Infinity,
    shader: fragment => fragment.setColor(glaze.color),
  });
  return drawDeepBowl(stage, shape);
}

/** A glazed bowl in an oblique view. Returns the surface of its contents. */
export function drawDeepBowl(
  { canvas, theme }: Stage,
  { base, radius, length, bottomScale }: Omit<Glass, 'color'>,
): Well {
  const { glaze, decoration } = theme;
  const top = drawSideWall(canvas, base, {
    outline: createCircleOutline(radius),
    radius,
    length,
    bottomScale,
    isCurved: true,
    elevation: canvas.getHeight(base),
    shader: (fragment, sample) => {
      const arcLength = Math.atan2(sample.outlineX, sample.outlineY) * radius;
      const drop = sample.depth * length;
      fragment.setColor(glaze.color);
      if (decoration === 'banded') {
        fragment.mixColor(glaze.rimColor, smoothstep(9, 7, Math.abs(drop - 44)) + getPulse(drop - 66, 4));
      } else if (decoration === 'fluted') {
        fragment.scaleBrightness(1 + Math.sin(arcLength * 0.22) * 0.05 * smoothstep(20, 40, drop));
      } else if (decoration === 'dotted') {
        fragment.mixColor(
          glaze.rimColor,
          smoothstep(
            7,
            5.5,
            getLength(getPeriodicOffset(arcLength, 42), getPeriodicOffset(drop + 24, 56) * 0.7),
          ),
        );
      } else {
        fragment.mixColor(
          0xd9c2a0,
          smoothstep(0.78, 0.79, sample.depth + Math.sin(arcLength * 0.03) * 0.015),
        );
      }
      addReflections(fragment, sample, 0.2);
    },
  });
  return drawOpening(canvas, top, {
    radius,
    innerColor: mixColors(glaze.color, WHITE, 0.25),
    rimColor: mixColors(glaze.color, glaze.rimColor, 0.6),
  });
}
