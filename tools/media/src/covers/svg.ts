export function createSvgDocument(width: number, height: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`,
  );
}

export function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData: string, color: string, strokeWidth: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, color: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string): string {
  return drawEllipse(x, y, radius, radius, color);
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

/** Moves the origin of `shapes` to `x`, `y` and scales them about it. */
export function placeShapes(x: number, y: number, scale: number, ...shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function rotateShapes(degrees: number, ...shapes: string[]): string {
  return `<g transform="rotate(${degrees})">${shapes.join('')}</g>`;
}

export function mirrorShapes(...shapes: string[]): string {
  return `<g transform="scale(-1 1)">${shapes.join('')}</g>`;
}

export function applyOpacity(opacity: number, ...shapes: string[]): string {
  return `<g opacity="${opacity}">${shapes.join('')}</g>`;
}

export function applyOutline(color: string, strokeWidth: number, ...shapes: string[]): string {
  return `<g stroke="${color}" stroke-width="${strokeWidth}">${shapes.join('')}</g>`;
}

export function groupShapes(...shapes: string[]): string {
  return shapes.join('');
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A deterministic pseudo-random value in [0, 1), so that a picture is identical on every run. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1;
}
