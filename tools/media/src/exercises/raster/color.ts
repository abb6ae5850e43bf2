/** Red, green and blue from 0 to 255. */
export type Color = Float64Array;

/** Writes the unlit colour of the rest-pose point (x, y, z) into `color`. */
export type Paint = (color: Color, x: number, y: number, z: number) => void;

export function parseColor(hexColor: string): Color {
  return Float64Array.from(Buffer.from(hexColor.slice(1), 'hex'));
}

export function copyColor(target: Color, source: Color): void {
  target[0] = source[0];
  target[1] = source[1];
  target[2] = source[2];
}

export function mixColor(target: Color, source: Color, amount: number): void {
  target[0] += (source[0] - target[0]) * amount;
  target[1] += (source[1] - target[1]) * amount;
  target[2] += (source[2] - target[2]) * amount;
}

export function createFlatPaint(hexColor: string): Paint {
  const flatColor = parseColor(hexColor);
  return color => copyColor(color, flatColor);
}
