import { Vector3 } from 'three';

import { X_AXIS, Z_AXIS } from '../math';
import { getViewAxes, type ViewAxes } from './camera';
import { DepthBuffer } from './depthBuffer';
import type { Mesh } from './mesh';
import { ScalarMap } from './scalarMap';

const MAP_SIZE = 288;
const TEXELS_PER_METRE = MAP_SIZE / 3.2;
/** Added to the distance along the view axis, so that every reversed depth is positive. */
const REVERSED_DEPTH_OFFSET = 3;
const CONTACT_FALLOFF_METRES = 0.06;

/** An orthographic view of the shadow casters, converted to opacity and blurred. */
class ShadowMap {
  private readonly depth = new DepthBuffer(MAP_SIZE, MAP_SIZE);
  private readonly opacity = new ScalarMap(MAP_SIZE, MAP_SIZE);
  private readonly staticReversedDepth: Float32Array;

  constructor(
    private readonly axes: ViewAxes,
    staticCasters: Mesh[],
  ) {
    this.drawCasters(staticCasters);
    this.staticReversedDepth = this.depth.reversedDepth.slice();
  }

  updateOpacity(
    movingCasters: Mesh[],
    blurRadius: number,
    getOpacity: (reversedDepth: number) => number,
  ): void {
    this.depth.resetTo(this.staticReversedDepth);
    this.drawCasters(movingCasters);
    const { reversedDepth } = this.depth;
    for (let texel = 0; texel < reversedDepth.length; texel++) {
      this.opacity.values[texel] = reversedDepth[texel] > 0 ? getOpacity(reversedDepth[texel]) : 0;
    }
    this.opacity.applyBlur(blurRadius);
  }

  getOpacity(x: number, y: number, z: number): number {
    return this.opacity.sampleBilinear(this.getColumn(x, z), this.getRow(x, y, z));
  }

  private getColumn(x: number, z: number): number {
    const { right } = this.axes;
    return MAP_SIZE / 2 + TEXELS_PER_METRE * (x * right.x + z * right.z);
  }

  private getRow(x: number, y: number, z: number): number {
    const { up } = this.axes;
    return MAP_SIZE / 2 - TEXELS_PER_METRE * (x * up.x + y * up.y + z * up.z);
  }

  private drawCasters(casters: Mesh[]): void {
    const { toViewer } = this.axes;
    for (const mesh of casters) {
      const { positions, projected } = mesh;
      for (let offset = 0; offset < positions.length; offset += 3) {
        const x = positions[offset];
        const y = positions[offset + 1];
        const z = positions[offset + 2];
        projected[offset] = this.getColumn(x, z);
        projected[offset + 1] = this.getRow(x, y, z);
        projected[offset + 2] = REVERSED_DEPTH_OFFSET + x * toViewer.x + y * toViewer.y + z * toViewer.z;
      }
      this.depth.drawMesh(mesh, 0);
    }
  }
}

/** A soft shadow from a high light, plus a darker one where something is close to the plane y = 0. */
export class GroundShadows {
  private readonly cast: ShadowMap;
  private readonly contact: ShadowMap;

  constructor(cameraAzimuth: number, staticCasters: Mesh[]) {
    this.cast = new ShadowMap(getViewAxes(cameraAzimuth + 40, 68), staticCasters);
    this.contact = new ShadowMap(
      { right: X_AXIS, up: Z_AXIS, toViewer: new Vector3(0, -1, 0) },
      staticCasters,
    );
  }

  updateShadows(movingCasters: Mesh[]): void {
    this.cast.updateOpacity(movingCasters, 4, () => 1);
    this.contact.updateOpacity(movingCasters, 1, reversedDepth =>
      Math.min(1, Math.exp((reversedDepth - REVERSED_DEPTH_OFFSET) / CONTACT_FALLOFF_METRES)),
    );
  }

  getDarkness(x: number, y: number, z: number): number {
    const contactOpacity = y > -CONTACT_FALLOFF_METRES ? this.contact.getOpacity(x, y, z) : 0;
    return 0.09 * this.cast.getOpacity(x, y, z) + 0.36 * contactOpacity;
  }
}
