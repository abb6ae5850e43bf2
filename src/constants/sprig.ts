// The geometry of the Sorrel mark in a 100 x 100 view box. The app icons are rendered from it too.

/** A heart-shaped leaf with its tip at the origin, opening upwards. */
export const LEAF_PATH =
  'M0 0C-7 -9 -21 -17 -21 -30C-21 -43 -5 -46 0 -35C5 -46 21 -43 21 -30C21 -17 7 -9 0 0Z';

/** The top, left and right leaf. */
export const LEAF_ANGLES = [12, -92, 116];
export const LEAF_TRANSFORMS = LEAF_ANGLES.map(
  angle => `translate(50 47) rotate(${angle}) translate(0 -1.5)`,
);

export const STEM_PATH = 'M50 48C52 66 48 82 36 95';
