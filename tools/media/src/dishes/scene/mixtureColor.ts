import { blendPigments, saturateColor, type Color, type WeightedColor } from '../engine/color';
import type { Component } from './scene';

/** Keeps the blend defined when a mixture has no tinted ingredient. */
const NEUTRAL_PIGMENT: WeightedColor = { color: 0xf3e4bc, weight: 0.5 };
/** The share of its color that a whole piece gives to the liquid around it. */
const LEACHING_RATIO = 0.1;
/** The share for pieces that bleed or fall apart as they cook. */
const BLEEDING_RATIO = 0.5;
const BLEEDING_ID_PATTERN = /beetroot|lentils|split-peas|-dal$/;
/** Averaging pigments dulls them more than blending food does. */
const SATURATION_GAIN = 1.08;

function toPigment({ appearance, grams }: Component, ratio: number): WeightedColor {
  return { color: appearance.color, weight: grams * appearance.tintStrength * ratio };
}

/** The color of `blended` mixed together, with `steeped` pieces cooked in it. */
export function getMixtureColor(blended: Component[], steeped: Component[] = []): Color {
  const pigments = [
    NEUTRAL_PIGMENT,
    ...blended.map(component => toPigment(component, 1)),
    ...steeped.map(component =>
      toPigment(
        component,
        BLEEDING_ID_PATTERN.test(component.ingredientId) ? BLEEDING_RATIO : LEACHING_RATIO,
      ),
    ),
  ];
  return saturateColor(blendPigments(pigments), SATURATION_GAIN);
}
