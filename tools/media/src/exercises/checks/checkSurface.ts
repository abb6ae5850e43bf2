import { Vector3 } from 'three';

import { VIDEO_ASPECT_RATIO } from '../output/formats';
import type { Clip, ExerciseFacts } from '../poses/clip';
import { sampleMoves } from '../poses/timeline';
import { projectPoints, type Camera } from '../raster/camera';
import type { FixedProp } from '../scene/fixedProps';
import { getVideoCamera } from '../scene/framing';
import { Scene } from '../scene/scene';
import { BONES_PER_VERTEX } from '../sculpt/sculptGeometry';
import { BONES } from '../skeleton/bones';
import { findViolations, measureDistance, type Measurement } from './measurements';

const SAMPLE_INTERVAL = 6;
const INDEX_STRIDE = 18;
const MAX_GROUND_GAP = 0.006;
/** Flesh flattens against a mat, and a mattress gives way as well. */
const MAX_GROUND_DEPTHS = { standing: 0.015, seated: 0.015, floor: 0.03, lying: 0.04 };

interface SurfacePoint {
  position: Vector3;
  part: string;
}

function sampleSurface({ figure }: Scene): SurfacePoint[] {
  return figure.parts.flatMap(({ mesh, geometry }) =>
    Array.from({ length: Math.floor(mesh.indices.length / INDEX_STRIDE) }, (_, step) => {
      const vertex = mesh.indices[step * INDEX_STRIDE];
      return {
        position: new Vector3().fromArray(mesh.positions, vertex * 3),
        part: BONES[geometry.boneIndices[vertex * BONES_PER_VERTEX]].name,
      };
    }),
  );
}

function findDeepestPoint(
  points: SurfacePoint[],
  getDepth: (position: Vector3) => number,
): { depth: number; part: string } {
  return points
    .map(({ position, part }) => ({ depth: getDepth(position), part }))
    .reduce((deepest, point) => (point.depth > deepest.depth ? point : deepest));
}

function measurePropDepth(points: SurfacePoint[], { type, solid }: FixedProp): Measurement[] {
  if (!solid) {
    return [];
  }
  const { min, max } = solid.box;
  const { depth, part } = findDeepestPoint(points, position => {
    const { x, y, z } = position.clone().applyMatrix4(solid.worldToLocal);
    return Math.min(x - min.x, max.x - x, y - min.y, max.y - y, z - min.z, max.z - z);
  });
  return [measureDistance(`depth in the ${type}`, depth, solid.tolerance, part)];
}

function measureExtent(points: SurfacePoint[], camera: Camera): Measurement {
  const halfHeight = projectPoints(
    points.map(point => point.position),
    camera,
  ).reduce((largest, { x, y }) => Math.max(largest, Math.abs(x) / VIDEO_ASPECT_RATIO, Math.abs(y)), 0);
  return {
    name: 'extent in the picture',
    value: (200 * halfHeight) / camera.frameHeight,
    limit: 98,
    unit: '%',
  };
}

/** The checks on the skinned mesh: contact with the ground and props, and framing. */
export function checkSurface(clip: Clip, { position, traits }: ExerciseFacts): string[] {
  const scene = new Scene(clip);
  const camera = getVideoCamera(scene);
  const mayLeaveGround = traits?.includes('impact') || clip.props.some(({ type }) => type === 'step');
  return findViolations(sampleMoves(clip, SAMPLE_INTERVAL), sample => {
    scene.applyPose(sample);
    const points = sampleSurface(scene);
    const { depth, part } = findDeepestPoint(points, ({ y }) => -y);
    return [
      measureDistance('depth in the ground', depth, MAX_GROUND_DEPTHS[position], part),
      ...(mayLeaveGround ? [] : [measureDistance('gap above the ground', -depth, MAX_GROUND_GAP, part)]),
      ...scene.fixedProps.flatMap(prop => measurePropDepth(points, prop)),
      ...(clip.closeUp ? [] : [measureExtent(points, camera)]),
    ];
  });
}
