import { Vector3 } from 'three';

import { smoothstep } from '../../shared/math';
import { getViewAxes, type Camera } from './camera';
import type { Color } from './color';
import type { DepthBuffer } from './depthBuffer';
import type { Material, Mesh } from './mesh';

/** How much of each of red, green and blue full shade removes. Warm shade would turn props pink. */
export const SHADE_TINTS: Record<Material, number[]> = {
  figure: [0.23, 0.31, 0.29],
  prop: [0.2, 0.2, 0.2],
  fixture: [0.09, 0.09, 0.09],
  ground: [1.25, 0.9, 0.9],
};

function darkenColor(color: Color, tint: number[], shade: number): void {
  color[0] *= 1 - tint[0] * shade;
  color[1] *= 1 - tint[1] * shade;
  color[2] *= 1 - tint[2] * shade;
}

/** Shades one sample at a time, into `color` and `restPoint`, without allocating. */
export class SampleShader {
  readonly color: Color = new Float64Array(3);
  readonly restPoint = new Vector3();
  private readonly normal = new Vector3();
  private readonly vertexOffsets = new Int32Array(3);
  private readonly weights = new Float64Array(3);
  private readonly toLight: Vector3;
  private readonly toViewer: Vector3;

  constructor(
    private readonly depth: DepthBuffer,
    camera: Camera,
  ) {
    this.toLight = getViewAxes(camera.azimuth + 32, 34).toViewer;
    this.toViewer = getViewAxes(camera.azimuth, camera.elevation).toViewer;
  }

  shadeSample(mesh: Mesh, x: number, y: number, occlusion: number): void {
    const { color, restPoint, normal } = this;
    this.locateInTriangle(mesh, x, y);
    this.interpolateAttribute(mesh.rest.positions, restPoint);
    this.interpolateAttribute(mesh.normals, normal);
    normal.normalize();
    mesh.paint(color, restPoint.x, restPoint.y, restPoint.z);
    if (mesh.material === 'ground') {
      darkenColor(color, SHADE_TINTS.ground, 0.12 * Math.min(1, 1 - normal.y));
      return;
    }
    const lighting = normal.dot(this.toLight);
    const rim = 1 - Math.abs(normal.dot(this.toViewer));
    darkenColor(
      color,
      SHADE_TINTS[mesh.material],
      0.78 * smoothstep(0.85, -0.25, lighting) + 0.22 * rim * rim + 0.9 * occlusion,
    );
    const highlight = 0.09 * smoothstep(0.65, 1, lighting);
    color[0] += (255 - color[0]) * highlight * 0.8;
    color[1] += (255 - color[1]) * highlight * 0.8;
    color[2] += (250 - color[2]) * highlight * 0.7;
  }

  /** Sets the perspective-correct barycentric weights of the sample (x, y). */
  private locateInTriangle({ indices, projected }: Mesh, x: number, y: number): void {
    const { depth, vertexOffsets, weights } = this;
    const sample = y * depth.width + x;
    const triangle = depth.triangleOffsets[sample];
    const first = indices[triangle] * 3;
    const second = indices[triangle + 1] * 3;
    const third = indices[triangle + 2] * 3;
    const pointX = x - projected[first];
    const pointY = y - projected[first + 1];
    const secondX = projected[second] - projected[first];
    const secondY = projected[second + 1] - projected[first + 1];
    const thirdX = projected[third] - projected[first];
    const thirdY = projected[third + 1] - projected[first + 1];
    const scale = 1 / ((secondX * thirdY - secondY * thirdX) * depth.reversedDepth[sample]);
    vertexOffsets[0] = first;
    vertexOffsets[1] = second;
    vertexOffsets[2] = third;
    weights[1] = (pointX * thirdY - pointY * thirdX) * scale * projected[second + 2];
    weights[2] = (secondX * pointY - secondY * pointX) * scale * projected[third + 2];
    weights[0] = 1 - weights[1] - weights[2];
  }

  private interpolateAttribute(attribute: Float32Array, result: Vector3): void {
    let x = 0;
    let y = 0;
    let z = 0;
    for (let corner = 0; corner < 3; corner++) {
      const offset = this.vertexOffsets[corner];
      x += attribute[offset] * this.weights[corner];
      y += attribute[offset + 1] * this.weights[corner];
      z += attribute[offset + 2] * this.weights[corner];
    }
    result.set(x, y, z);
  }
}
