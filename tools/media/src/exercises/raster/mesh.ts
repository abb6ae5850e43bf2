import type { Paint } from './color';

/** `ground` is unlit and receives shadows; a `fixture` (wall, bed frame) is lit faintly and casts none. */
export type Material = 'figure' | 'prop' | 'fixture' | 'ground';

interface Geometry {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
}

/** `positions` and `normals` hold the current pose in world space; `rest` never changes. */
export interface Mesh extends Geometry {
  rest: Geometry;
  /** Per vertex: x and y in the last rasterised view, and its reversed depth. */
  projected: Float32Array;
  paint: Paint;
  material: Material;
}

export function createMesh(
  { positions, normals, indices }: Geometry,
  paint: Paint,
  material: Material,
): Mesh {
  return {
    rest: { positions, normals, indices },
    positions: positions.slice(),
    normals: normals.slice(),
    indices,
    projected: new Float32Array(positions.length),
    paint,
    material,
  };
}
