import { getColorDistance, type Color } from '../engine/color';
import type { Random } from '../engine/random';

interface Backdrop {
  surface: 'plaster' | 'wood' | 'marble' | 'tiles';
  tableColor: Color;
  linenColors: Color[];
}

export interface Glaze {
  color: Color;
  rimColor: Color;
}

const DECORATIONS = ['plain', 'plain', 'banded', 'fluted', 'dotted'] as const;

export interface Theme extends Omit<Backdrop, 'linenColors'> {
  linenColor: Color;
  glaze: Glaze;
  decoration: (typeof DECORATIONS)[number];
  cutleryColor: Color;
  /** 1 puts the cutlery on the right and the linen on the left. -1 mirrors them. */
  side: number;
}

const BACKDROPS: Backdrop[] = [
  { surface: 'plaster', tableColor: 0xe9e0d4, linenColors: [0x93a58c, 0xb8674c, 0x7f97ad] },
  { surface: 'plaster', tableColor: 0x56696b, linenColors: [0xd9ccb6, 0xd3a446] },
  { surface: 'plaster', tableColor: 0xd3ddd0, linenColors: [0xd2a08c, 0xf0e8da] },
  { surface: 'plaster', tableColor: 0xefd8ce, linenColors: [0xf3ece0, 0x93a58c] },
  { surface: 'plaster', tableColor: 0xcbd8e0, linenColors: [0xf0e8da, 0xd9b25c] },
  { surface: 'plaster', tableColor: 0xeeddb8, linenColors: [0x6f8c9c, 0xf5efe2] },
  { surface: 'plaster', tableColor: 0xc98f72, linenColors: [0xf0e6d4] },
  { surface: 'marble', tableColor: 0xf1eeea, linenColors: [0x7f97ad, 0x93a58c, 0xd2a08c] },
  { surface: 'wood', tableColor: 0xd2b088, linenColors: [0x8098a6, 0xeee5d6, 0x8a9e84] },
  { surface: 'wood', tableColor: 0x8e6546, linenColors: [0xe6dac4, 0xa9b8a4] },
  { surface: 'wood', tableColor: 0xe8e2d8, linenColors: [0xc47e62, 0x8098a6] },
  { surface: 'tiles', tableColor: 0xe4e9e2, linenColors: [0xd3a446, 0xb8674c, 0x6f8c9c] },
];

const GLAZES: Glaze[] = [
  { color: 0xf6f1e7, rimColor: 0xa98358 },
  { color: 0xf8f5ee, rimColor: 0x38598a },
  { color: 0xf7f3ea, rimColor: 0x5f8468 },
  { color: 0xe9efee, rimColor: 0x6c8892 },
  { color: 0x86b0b0, rimColor: 0x4e6c68 },
  { color: 0x2f4a5e, rimColor: 0xb89a70 },
  { color: 0x7494ba, rimColor: 0xeee6d6 },
  { color: 0x8fa888, rimColor: 0xece2cc },
  { color: 0xc4785a, rimColor: 0xf0dfc8 },
  { color: 0x3f6a5e, rimColor: 0xd2bc94 },
  { color: 0xd9a49c, rimColor: 0xf6ece0 },
];

const MIN_FOOD_CONTRAST = 0.36;
const MIN_TABLE_CONTRAST = 0.1;

/** Picks a setting whose glaze stands out from the food, so that a pale dish is never on a white plate. */
export function selectTheme(random: Random, foodColor: Color): Theme {
  const glaze = random.pickItem(
    GLAZES.filter(({ color }) => getColorDistance(color, foodColor) > MIN_FOOD_CONTRAST),
  );
  const { linenColors, ...backdrop } = random.pickItem(
    BACKDROPS.filter(({ tableColor }) =>
      [glaze.color, foodColor].every(color => getColorDistance(tableColor, color) > MIN_TABLE_CONTRAST),
    ),
  );
  return {
    ...backdrop,
    glaze,
    linenColor: random.pickItem(linenColors),
    decoration: random.pickItem(DECORATIONS),
    cutleryColor: random.pickItem([0xdcb872, 0xd5d5d2]),
    side: random.pickItem([1, -1]),
  };
}
