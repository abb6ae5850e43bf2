/** An sRGB color as 0xRRGGBB. */
export type Color = number;

/** The two ends of the range over which a food's color varies. */
export type ColorRange = readonly [Color, Color];

export interface WeightedColor {
  color: Color;
  weight: number;
}

export const WHITE: Color = 0xffffff;

function toChannels(color: Color): number[] {
  return [color >> 16, (color >> 8) & 255, color & 255].map(channel => channel / 255);
}

function fromChannels(channels: number[]): Color {
  return channels.reduce(
    (color, channel) => (color << 8) | Math.round(Math.min(1, Math.max(0, channel)) * 255),
    0,
  );
}

export function mixColors(from: Color, to: Color, amount: number): Color {
  const target = toChannels(to);
  return fromChannels(toChannels(from).map((channel, index) => channel + (target[index] - channel) * amount));
}

/** Darkens and saturates `color`, as a thicker layer of the same food would. */
export function deepenColor(color: Color, amount: number): Color {
  return fromChannels(toChannels(color).map(channel => channel ** (1 + amount) * (1 - amount * 0.08)));
}

/** Scales each channel's distance from the brightest channel by `factor`. */
export function saturateColor(color: Color, factor: number): Color {
  const channels = toChannels(color);
  const brightest = Math.max(...channels);
  return fromChannels(channels.map(channel => brightest - (brightest - channel) * factor));
}

/** Subtractive mixing: the weighted geometric mean of each channel. The weights must not sum to 0. */
export function blendPigments(pigments: readonly WeightedColor[]): Color {
  const totalWeight = pigments.reduce((sum, { weight }) => sum + weight, 0);
  const blended = [1, 1, 1];
  for (const { color, weight } of pigments) {
    toChannels(color).forEach((channel, index) => {
      blended[index] *= Math.max(channel, 0.05) ** (weight / totalWeight);
    });
  }
  return fromChannels(blended);
}

export function getLuminance(color: Color): number {
  const [red, green, blue] = toChannels(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

/** Euclidean distance in RGB, with channels from 0 to 1. */
export function getColorDistance(first: Color, second: Color): number {
  const secondChannels = toChannels(second);
  return Math.hypot(...toChannels(first).map((channel, index) => channel - secondChannels[index]));
}

export function createColorRange(color: Color): ColorRange {
  return [mixColors(color, WHITE, 0.06), deepenColor(color, 0.35)];
}
