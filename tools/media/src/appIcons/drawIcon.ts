import { LEAF_PATH, LEAF_TRANSFORMS, STEM_PATH } from '../../../../src/constants/sprig';

/** The centre of the mark's visual weight in its 100 x 100 view box. */
const MARK_CENTER = { x: 51, y: 49 };

export interface MarkColors {
  /** The top, left and right leaf. */
  leaves: readonly [string, string, string];
  stem: string;
}

export interface IconDesign {
  colors: MarkColors;
  /** The width of the mark's view box as a fraction of the icon's width. */
  markScale: number;
  /** Without one, the icon is transparent around the mark. */
  background?: { shape: 'circle' | 'square'; color: string };
}

function drawBackground({ background }: IconDesign): string {
  switch (background?.shape) {
    case 'circle':
      return `<circle cx="50" cy="50" r="46" fill="${background.color}"/>`;
    case 'square':
      return `<rect width="100" height="100" fill="${background.color}"/>`;
    case undefined:
      return '';
  }
}

function drawMark({ leaves, stem }: MarkColors): string {
  const leafElements = LEAF_TRANSFORMS.map(
    (transform, index) =>
      `<path d="${LEAF_PATH}" transform="${transform}" fill="${leaves[index]}" stroke="${leaves[index]}"/>`,
  );
  return `<path d="${STEM_PATH}" fill="none" stroke="${stem}" stroke-width="5" stroke-linecap="round"/>
    <g stroke-width="2" stroke-linejoin="round">${leafElements.join('')}</g>`;
}

/** Returns a square SVG document. */
export function drawIcon(design: IconDesign, sizePixels: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">
    ${drawBackground(design)}
    <g transform="translate(50 50) scale(${design.markScale}) translate(${-MARK_CENTER.x} ${-MARK_CENTER.y})">
      ${drawMark(design.colors)}
    </g>
  </svg>`;
}
