import { Matrix4, Quaternion, Vector3 } from 'three';

import type { Mesh } from '../raster/mesh';
import { BONES_PER_VERTEX, type SkinnedGeometry } from '../sculpt/sculptGeometry';
import { BIND_POSE } from '../skeleton/bindPose';
import type { Skeleton } from '../skeleton/skeleton';

/** Dual-quaternion skinning bulges at a joint and linear skinning collapses, so the two are mixed. */
const DUAL_QUATERNION_SHARE = 0.6;

/** From the bind pose to the current pose. Per bone: 16 matrix elements, and 4 real plus 4 dual components. */
interface BoneTransforms {
  matrices: Float64Array;
  dualQuaternions: Float64Array;
}

export function getBoneTransforms({ positions, rotations }: Skeleton): BoneTransforms {
  const matrices = new Float64Array(positions.length * 16);
  const dualQuaternions = new Float64Array(positions.length * 8);
  positions.forEach((position, bone) => {
    const rotation = BIND_POSE.rotations[bone].clone().invert().premultiply(rotations[bone]);
    const translation = position.clone().sub(BIND_POSE.positions[bone].clone().applyQuaternion(rotation));
    const dual = new Quaternion(translation.x / 2, translation.y / 2, translation.z / 2, 0).multiply(
      rotation,
    );
    matrices.set(new Matrix4().compose(translation, rotation, new Vector3(1, 1, 1)).elements, bone * 16);
    dualQuaternions.set([...rotation, ...dual], bone * 8);
  });
  return { matrices, dualQuaternions };
}

/** Writes the vector of `vertex` in `source`, rotated by that vertex's quaternion, into `target`. */
export function rotateVertexVector(
  source: Float32Array,
  target: Float32Array,
  vertexRotations: Float32Array,
  vertex: number,
): void {
  const x = vertexRotations[vertex * 4];
  const y = vertexRotations[vertex * 4 + 1];
  const z = vertexRotations[vertex * 4 + 2];
  const w = vertexRotations[vertex * 4 + 3];
  const offset = vertex * 3;
  const crossX = y * source[offset + 2] - z * source[offset + 1] + w * source[offset];
  const crossY = z * source[offset] - x * source[offset + 2] + w * source[offset + 1];
  const crossZ = x * source[offset + 1] - y * source[offset] + w * source[offset + 2];
  target[offset] = source[offset] + 2 * (y * crossZ - z * crossY);
  target[offset + 1] = source[offset + 1] + 2 * (z * crossX - x * crossZ);
  target[offset + 2] = source[offset + 2] + 2 * (x * crossY - y * crossX);
}

/** Poses `mesh` and returns each vertex's rotation as a unit quaternion. */
export function skinMesh(
  geometry: SkinnedGeometry,
  { matrices, dualQuaternions }: BoneTransforms,
  { positions, normals }: Mesh,
): Float32Array {
  const { boneIndices, boneWeights, positions: rest } = geometry;
  const vertexCount = rest.length / 3;
  const vertexRotations = new Float32Array(vertexCount * 4);
  const blend = new Float64Array(8);
  const linear = new Float64Array(3);

  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const offset = vertex * 3;
    const firstSlot = vertex * BONES_PER_VERTEX;
    for (let component = 0; component < 8; component++) {
      blend[component] = 0;
    }
    linear[0] = linear[1] = linear[2] = 0;
    for (let slot = firstSlot; slot < firstSlot + BONES_PER_VERTEX && boneWeights[slot] > 0; slot++) {
      const bone = boneIndices[slot];
      const weight = boneWeights[slot];
      for (let axis = 0; axis < 3; axis++) {
        const row = bone * 16 + axis;
        linear[axis] +=
          weight *
          (matrices[row] * rest[offset] +
            matrices[row + 4] * rest[offset + 1] +
            matrices[row + 8] * rest[offset + 2] +
            matrices[row + 12]);
      }
      // A quaternion and its negative are the same rotation; add the one nearer to the sum so far.
      let alignment = 0;
      for (let component = 0; component < 4; component++) {
        alignment += blend[component] * dualQuaternions[bone * 8 + component];
      }
      const signedWeight = alignment < 0 ? -weight : weight;
      for (let component = 0; component < 8; component++) {
        blend[component] += signedWeight * dualQuaternions[bone * 8 + component];
      }
    }

    const squaredNorm = blend[0] * blend[0] + blend[1] * blend[1] + blend[2] * blend[2] + blend[3] * blend[3];
    const inverseNorm = 1 / Math.sqrt(squaredNorm);
    for (let component = 0; component < 4; component++) {
      vertexRotations[vertex * 4 + component] = blend[component] * inverseNorm;
    }
    rotateVertexVector(geometry.normals, normals, vertexRotations, vertex);
    rotateVertexVector(rest, positions, vertexRotations, vertex);
    for (let axis = 0; axis < 3; axis++) {
      const next = (axis + 1) % 3;
      const last = (axis + 2) % 3;
      const cross = blend[next] * blend[4 + last] - blend[last] * blend[4 + next];
      const translation = (2 * (blend[3] * blend[4 + axis] - blend[7] * blend[axis] + cross)) / squaredNorm;
      positions[offset + axis] =
        DUAL_QUATERNION_SHARE * (positions[offset + axis] + translation) +
        (1 - DUAL_QUATERNION_SHARE) * linear[axis];
    }
  }
  return vertexRotations;
}
