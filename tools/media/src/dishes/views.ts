import type { Camera } from './engine/canvas';
import type { Point } from './engine/geometry';
import type { Random } from './engine/random';

/** Positions are for a theme whose `side` is 1. */
interface View {
  zooms: number[];
  foreshortening: number;
  propPositions: Point[];
  propScale: number;
}

export const VIEWS = {
  /** A bowl or a plate from above. */
  round: {
    zooms: [1.02, 1.06, 1.12, 1.22, 1.34],
    foreshortening: 1,
    propPositions: [
      { x: 292, y: -205 },
      { x: -300, y: -196 },
      { x: -308, y: 200 },
    ],
    propScale: 1.1,
  },
  /** A board, a tray or a baking dish from above. */
  wide: {
    zooms: [1, 1.05, 1.14],
    foreshortening: 1,
    propPositions: [
      { x: 362, y: -272 },
      { x: -366, y: 268 },
    ],
    propScale: 1,
  },
  /** A few small items on a platter, from above. */
  close: { zooms: [1.12, 1.2], foreshortening: 1, propPositions: [], propScale: 1 },
  /** Glasses and baking, which are recognised by their sides. */
  oblique: {
    zooms: [1.04, 1.1, 1.16],
    foreshortening: 0.7,
    propPositions: [
      { x: -282, y: -235 },
      { x: 286, y: -250 },
      { x: -286, y: 255 },
    ],
    propScale: 1.3,
  },
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;

/** The offset is small enough that a centred square crop keeps the food. */
export function selectCamera(random: Random, { zooms, foreshortening }: View, side: number): Camera {
  return {
    center: { x: side * random.nextFloat(4, 22), y: random.nextOffset(10) },
    zoom: random.pickItem(zooms),
    foreshortening,
  };
}
