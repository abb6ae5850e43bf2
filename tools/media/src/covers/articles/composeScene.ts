import { composeCover, placeMotif } from '../landscape';
import { PALETTES } from '../palettes';
import { BACKDROPS } from './backdrops';
import { MOTIFS } from './motifRegistry';

type MotifName = keyof typeof MOTIFS;

export type Scene = [
  palette: keyof typeof PALETTES,
  backdrop: keyof typeof BACKDROPS,
  subject: MotifName,
  right?: MotifName,
  left?: MotifName,
];

const BASELINE_Y = 500;

export function composeScene([palette, backdrop, subject, right, left]: Scene): Buffer {
  const layers = [...BACKDROPS[backdrop]];
  const addMotif = (name: MotifName, x: number, scale: number): void => {
    layers.push(placeMotif(MOTIFS[name], x, BASELINE_Y, scale));
  };

  if (right && left) {
    addMotif(subject, 400, 1.4);
    addMotif(left, 185, 0.85);
    addMotif(right, 615, 0.85);
  } else if (right) {
    addMotif(subject, 305, 1.7);
    addMotif(right, 585, 1.05);
  } else {
    addMotif(subject, 390, 1.85);
  }
  return composeCover(PALETTES[palette], ...layers);
}
