import { MathUtils, Vector3 } from 'three';

import { Y_AXIS } from '../math';
import type { Mesh } from './mesh';

const CAMERA_DISTANCE = 6;

export interface ImageSize {
  width: number;
  height: number;
}

export interface Camera {
  azimuth: number;
  elevation: number;
  target: Vector3;
  /** The height of the picture at the target, in metres. */
  frameHeight: number;
}

export type ViewAxes = Record<'right' | 'up' | 'toViewer', Vector3>;

export function getViewAxes(azimuth: number, elevation: number): ViewAxes {
  const toViewer = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevation),
    MathUtils.degToRad(azimuth),
  );
  const right = Y_AXIS.clone().cross(toViewer).normalize();
  return { right, up: toViewer.clone().cross(right), toViewer };
}

/** Returns each point's offset from the picture's centre, in metres at the target's distance. */
export function projectPoints(points: Vector3[], camera: Camera): { x: number; y: number }[] {
  const { right, up, toViewer } = getViewAxes(camera.azimuth, camera.elevation);
  return points.map(point => {
    const offset = point.clone().sub(camera.target);
    const scale = CAMERA_DISTANCE / (CAMERA_DISTANCE - offset.dot(toViewer));
    return { x: offset.dot(right) * scale, y: offset.dot(up) * scale };
  });
}

/** Fills `mesh.projected` with pixel coordinates and the reciprocal of the distance. */
export function projectMesh(
  { positions, projected }: Mesh,
  camera: Camera,
  { width, height }: ImageSize,
): void {
  const { right, up, toViewer } = getViewAxes(camera.azimuth, camera.elevation);
  const eye = camera.target.clone().addScaledVector(toViewer, CAMERA_DISTANCE);
  const focalLength = (height * CAMERA_DISTANCE) / camera.frameHeight;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] - eye.x;
    const y = positions[offset + 1] - eye.y;
    const z = positions[offset + 2] - eye.z;
    const reversedDepth = -1 / (x * toViewer.x + y * toViewer.y + z * toViewer.z);
    projected[offset] = width / 2 + focalLength * reversedDepth * (x * right.x + z * right.z);
    projected[offset + 1] = height / 2 - focalLength * reversedDepth * (x * up.x + y * up.y + z * up.z);
    projected[offset + 2] = reversedDepth;
  }
}
