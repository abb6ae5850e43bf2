import { smoothstep } from '../../shared/math';
import { NO_MESH, type DepthBuffer } from './depthBuffer';
import { ScalarMap } from './scalarMap';

const SAMPLES_PER_TEXEL = 4;
const TAP_COUNT = 16;
const GOLDEN_ANGLE = 2.4;
const RADIUS_METRES = 0.04;

/** Screen-space ambient occlusion, which separates an arm from the same-coloured body behind it. */
export class Occlusion {
  private readonly map: ScalarMap;
  private readonly tapOffsets: Int32Array;

  constructor(
    private readonly depth: DepthBuffer,
    frameHeight: number,
  ) {
    this.map = new ScalarMap(
      Math.floor(depth.width / SAMPLES_PER_TEXEL),
      Math.floor(depth.height / SAMPLES_PER_TEXEL),
    );
    const radius = (RADIUS_METRES * depth.height) / frameHeight;
    // A spiral, shifted towards the light.
    this.tapOffsets = Int32Array.from({ length: TAP_COUNT }, (_, tap) => {
      const distance = radius * Math.sqrt((tap + 0.5) / TAP_COUNT);
      const rowOffset = Math.round(distance * Math.sin(tap * GOLDEN_ANGLE) - radius * 0.35);
      return rowOffset * depth.width + Math.round(distance * Math.cos(tap * GOLDEN_ANGLE) + radius * 0.15);
    });
  }

  /** Covers the meshes in the depth buffer, and the samples where `staticReceivers` is 1. */
  updateOcclusion(staticReceivers: Uint8Array): void {
    const { map, depth } = this;
    for (let row = 0; row < map.height; row++) {
      for (let column = 0; column < map.width; column++) {
        const sample = (row * depth.width + column) * SAMPLES_PER_TEXEL;
        const isReceiver = depth.meshIndices[sample] !== NO_MESH || staticReceivers[sample] === 1;
        map.values[row * map.width + column] = isReceiver ? this.measureOcclusion(sample) : 0;
      }
    }
    map.applyBlur(1);
  }

  getOcclusion(sampleX: number, sampleY: number): number {
    return this.map.sampleBilinear(sampleX / SAMPLES_PER_TEXEL, sampleY / SAMPLES_PER_TEXEL);
  }

  private measureOcclusion(sample: number): number {
    const { reversedDepth } = this.depth;
    const distance = 1 / reversedDepth[sample];
    let sum = 0;
    for (let tap = 0; tap < TAP_COUNT; tap++) {
      const neighbour = sample + this.tapOffsets[tap];
      if (
        neighbour >= 0 &&
        neighbour < reversedDepth.length &&
        reversedDepth[neighbour] > reversedDepth[sample]
      ) {
        const gap = distance - 1 / reversedDepth[neighbour];
        sum += smoothstep(0.02, 0.06, gap) * smoothstep(0.6, 0.15, gap);
      }
    }
    return sum / TAP_COUNT;
  }
}
