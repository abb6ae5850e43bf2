/** Box-blurs the rows of `source` and writes them as the columns of `target`. */
export function blurAndTranspose(
  source: Float32Array,
  target: Float32Array,
  rowLength: number,
  radius: number,
): void {
  const rowCount = source.length / rowLength;
  const scale = 1 / (2 * radius + 1);
  for (let row = 0; row < rowCount; row++) {
    const start = row * rowLength;
    let sum = source[start] * (radius + 1);
    for (let column = 0; column < radius; column++) {
      sum += source[start + column];
    }
    for (let column = 0; column < rowLength; column++) {
      sum += source[start + Math.min(rowLength - 1, column + radius)];
      sum -= source[start + Math.max(0, column - radius - 1)];
      target[column * rowCount + row] = sum * scale;
    }
  }
}
