import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import escape from 'lodash/escape';

import {
  applyOutline,
  drawCircle,
  drawRectangle,
  groupShapes,
  placeShapes,
  rotateShapes,
  strokePath,
} from '../covers/svg';
import { COLORS, ICON_FONT_FAMILY, TEXT_FONT_FAMILY } from './theme';

export interface Storyboard {
  /** SVG markup on the canvas of a cover. It has no labels, because lists crop it. */
  poster: string;
  /**
   * The diagram of each scene, keyed by its heading, on a canvas of 1280 by 440.
   * A diagram is a list of SVG layers; the layer at index n appears with the scene's sentence at index n.
   */
  diagrams: Partial<Record<string, string[]>>;
}

type IconName = keyof typeof glyphMap;

interface TextStyle {
  color?: string;
  fontSize?: number;
  anchor?: 'start' | 'middle' | 'end';
}

/** `y` is the baseline of the first line. */
export function drawText(x: number, y: number, text: string, style: TextStyle = {}): string {
  const { color = COLORS.text, fontSize = 36, anchor = 'middle' } = style;
  const lines = text
    .split('\n')
    .map((line, index) => `<text x="${x}" y="${y + index * fontSize * 1.25}">${escape(line)}</text>`);
  return `<g font-family="${TEXT_FONT_FAMILY}" font-weight="700" font-size="${fontSize}" fill="${color}" text-anchor="${anchor}">${lines.join('')}</g>`;
}

/** A label at `x`, `y` with a leader line to its target. The text extends away from the target. */
export function drawCallout(x: number, y: number, text: string, targetX: number, targetY: number): string {
  const isLeftOfTarget = x < targetX;
  return groupShapes(
    strokePath(`M${x} ${y}L${targetX} ${targetY}`, COLORS.secondaryText, 3),
    drawCircle(targetX, targetY, 5, COLORS.secondaryText),
    drawText(x + (isLeftOfTarget ? -14 : 14), y + 12, text, { anchor: isLeftOfTarget ? 'end' : 'start' }),
  );
}

export function drawArrow(
  x: number,
  y: number,
  length: number,
  degrees = 0,
  color = COLORS.secondaryText,
): string {
  return placeShapes(
    x,
    y,
    1,
    rotateShapes(degrees, strokePath(`M0 0H${length}m-16-14l16 14l-16 14`, color, 7)),
  );
}

export function drawBracket(startX: number, endX: number, y: number, text: string): string {
  return (
    strokePath(`M${startX} ${y}v14H${endX}v-14`, COLORS.secondaryText, 4) +
    drawText((startX + endX) / 2, y + 60, text)
  );
}

export function drawIcon(x: number, y: number, size: number, name: IconName, color = COLORS.primary): string {
  return `<text x="${x}" y="${y + size * 0.375}" font-family="${ICON_FONT_FAMILY}" font-size="${size}" fill="${color}" text-anchor="middle">&#${glyphMap[name]};</text>`;
}

/** A card 280 wide, centred on `x`. */
export function drawCard(x: number, icon: IconName, text: string, color = COLORS.primary): string {
  return groupShapes(
    applyOutline(color, 3, drawRectangle(x - 140, 50, 280, 340, COLORS.card, 28)),
    drawIcon(x, 150, 130, icon, color),
    drawText(x, 275, text, { fontSize: 34 }),
  );
}
