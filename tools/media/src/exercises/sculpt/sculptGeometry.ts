import { MeshoptSimplifier } from 'meshoptimizer';
import { Vector3 } from 'three';

import { TRUNK } from '../skeleton/bones';
import { getBodyFields } from './bodyFields';
import type { BuildName } from './builds';
import type { Field } from './distanceFields';
import { measureShoes } from './extremityFields';
import { HAIRSTYLE_FIELDS, type Hairstyle } from './headFields';
import { getBodyWeights, getShoeWeights, type BoneWeight } from './skinWeights';
import { extractSurface, type Volume } from './surfaceNets';

await MeshoptSimplifier.ready;

export const BONES_PER_VERTEX = 4;

export interface SkinnedGeometry {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
  /** BONES_PER_VERTEX entries per vertex, by descending weight. */
  boneIndices: Uint8Array;
  boneWeights: Float32Array;
}

function getNormal(field: Field, { x, y, z }: Vector3): Vector3 {
  const step = 0.002;
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ).normalize();
}

function sculptGeometry(
  field: Field,
  volume: Volume,
  triangleCount: number,
  getWeights: (vertex: Vector3) => BoneWeight[],
): SkinnedGeometry {
  const surface = extractSurface(field, volume);
  const [keptIndices] = MeshoptSimplifier.simplify(
    surface.indices,
    surface.positions,
    3,
    triangleCount * 3,
    0.01,
    ['Regularize'],
  );
  const keptVertices = [...new Set(keptIndices)];
  const newIndices = new Uint32Array(surface.positions.length / 3);
  const positions = new Float32Array(keptVertices.length * 3);
  const normals = new Float32Array(positions.length);
  const boneIndices = new Uint8Array(keptVertices.length * BONES_PER_VERTEX);
  const boneWeights = new Float32Array(boneIndices.length);

  keptVertices.forEach((oldIndex, index) => {
    newIndices[oldIndex] = index;
    const vertex = new Vector3().fromArray(surface.positions, oldIndex * 3);
    vertex.toArray(positions, index * 3);
    getNormal(field, vertex).toArray(normals, index * 3);
    const weights = getWeights(vertex)
      .sort((first, second) => second.weight - first.weight)
      .slice(0, BONES_PER_VERTEX);
    const totalWeight = weights.reduce((sum, { weight }) => sum + weight, 0);
    weights.forEach(({ bone, weight }, slot) => {
      boneIndices[index * BONES_PER_VERTEX + slot] = bone;
      boneWeights[index * BONES_PER_VERTEX + slot] = weight / totalWeight;
    });
  });
  return {
    positions,
    normals,
    indices: keptIndices.map(oldIndex => newIndices[oldIndex]),
    boneIndices,
    boneWeights,
  };
}

export function sculptBody(buildName: BuildName): SkinnedGeometry {
  const fields = getBodyFields(buildName);
  const volume = { min: [-0.72, -0.03, -0.17], max: [0.72, 1.72, 0.22], cellSize: 0.003 };
  return sculptGeometry(fields.body, volume, 56_000, vertex => getBodyWeights(fields, vertex));
}

export function sculptHair(hairstyle: Hairstyle): SkinnedGeometry {
  const volume = { min: [-0.13, 1.38, -0.18], max: [0.13, 1.76, 0.14], cellSize: 0.002 };
  return sculptGeometry(HAIRSTYLE_FIELDS[hairstyle], volume, 7000, () => [{ bone: TRUNK.head, weight: 1 }]);
}

export function sculptShoes(): SkinnedGeometry {
  const volume = { min: [-0.27, -0.03, -0.1], max: [0.27, 0.14, 0.23], cellSize: 0.0025 };
  return sculptGeometry(measureShoes, volume, 4000, getShoeWeights);
}
