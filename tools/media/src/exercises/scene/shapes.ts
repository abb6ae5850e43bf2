import { CylinderGeometry, Quaternion, type BufferGeometry } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import { toVector, Y_AXIS } from '../math';
import { createFlatPaint } from '../raster/color';
import { createMesh, type Material, type Mesh } from '../raster/mesh';

export interface Shape {
  geometry: BufferGeometry;
  color: string;
  material?: Material;
}

export function createBox(
  [width, height, depth]: number[],
  centre: number[],
  cornerRadius: number,
): BufferGeometry {
  return new RoundedBoxGeometry(width, height, depth, 4, cornerRadius).translate(
    centre[0],
    centre[1],
    centre[2],
  );
}

export function createRod(
  start: number[],
  end: number[],
  startRadius: number,
  endRadius = startRadius,
): BufferGeometry {
  const span = toVector(end).sub(toVector(start));
  return new CylinderGeometry(endRadius, startRadius, span.length(), 20)
    .translate(0, span.length() / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(Y_AXIS, span.normalize()))
    .translate(start[0], start[1], start[2]);
}

export function convertToMesh({ geometry, color, material = 'prop' }: Shape): Mesh {
  const { position, normal } = geometry.attributes;
  const indices = Uint32Array.from(geometry.index?.array ?? new Array(position.count).keys());
  return createMesh(
    { positions: new Float32Array(position.array), normals: new Float32Array(normal.array), indices },
    createFlatPaint(color),
    material,
  );
}
