import type { Palette } from '../palettes';

/** Returns SVG markup that is about 200 units wide or tall, with its bottom centre at the origin. */
export type Motif = (palette: Palette) => string;
