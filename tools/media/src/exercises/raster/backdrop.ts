import { clampToUnit, getLength } from '../../shared/math';
import { projectMesh, type Camera, type ImageSize } from './camera';
import { copyColor, mixColor, parseColor, type Color } from './color';
import { DepthBuffer, NO_MESH } from './depthBuffer';
import type { Mesh } from './mesh';
import { SampleShader } from './sampleShader';

/** Samples per pixel along each axis. */
export const SUPERSAMPLING = 2;
export const SAMPLES_PER_PIXEL = SUPERSAMPLING * SUPERSAMPLING;

const BACKGROUND_COLOR = parseColor('#f7faf8');
const DISC_COLOR = parseColor('#eaf8ef');

/** Everything that does not move, shaded once per clip. */
export interface Backdrop {
  /** Per pixel: red, green and blue. */
  colors: Uint8ClampedArray;
  /** Per pixel: the share of it that shows ground, and a world position on that ground. */
  groundCoverage: Float32Array;
  groundPoints: Float32Array;
  /** Per sample: 1 where a prop or fixture is visible. */
  propMask: Uint8Array;
  reversedDepth: Float32Array;
}

function paintBackground(color: Color, x: number, y: number, { width, height }: ImageSize): void {
  copyColor(color, BACKGROUND_COLOR);
  mixColor(color, DISC_COLOR, clampToUnit((height * 0.46 - getLength(x - width / 2, y - height * 0.53)) / 3));
}

export function renderBackdrop(meshes: Mesh[], camera: Camera, { width, height }: ImageSize): Backdrop {
  const depth = new DepthBuffer(width * SUPERSAMPLING, height * SUPERSAMPLING);
  meshes.forEach((mesh, meshIndex) => {
    projectMesh(mesh, camera, depth);
    depth.drawMesh(mesh, meshIndex);
  });

  const shader = new SampleShader(depth, camera);
  const colors = new Float32Array(width * height * 3);
  const groundCoverage = new Float32Array(width * height);
  const groundPoints = new Float32Array(width * height * 3);
  const propMask = new Uint8Array(depth.reversedDepth.length);
  for (let y = 0; y < depth.height; y++) {
    for (let x = 0; x < depth.width; x++) {
      const sample = y * depth.width + x;
      const pixel = Math.floor(y / SUPERSAMPLING) * width + Math.floor(x / SUPERSAMPLING);
      const meshIndex = depth.meshIndices[sample];
      if (meshIndex === NO_MESH) {
        paintBackground(shader.color, x, y, depth);
      } else {
        shader.shadeSample(meshes[meshIndex], x, y, 0);
        if (meshes[meshIndex].material === 'ground') {
          groundCoverage[pixel] += 1 / SAMPLES_PER_PIXEL;
          shader.restPoint.toArray(groundPoints, pixel * 3);
        } else {
          propMask[sample] = 1;
        }
      }
      for (let channel = 0; channel < 3; channel++) {
        colors[pixel * 3 + channel] += shader.color[channel] / SAMPLES_PER_PIXEL;
      }
    }
  }
  return {
    colors: new Uint8ClampedArray(colors),
    groundCoverage,
    groundPoints,
    propMask,
    reversedDepth: depth.reversedDepth,
  };
}
