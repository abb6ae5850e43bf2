import { renderBackdrop, SAMPLES_PER_PIXEL, SUPERSAMPLING, type Backdrop } from './backdrop';
import { projectMesh, type Camera, type ImageSize } from './camera';
import type { Color } from './color';
import { DepthBuffer, NO_MESH } from './depthBuffer';
import { GroundShadows } from './groundShadows';
import type { Mesh } from './mesh';
import { Occlusion } from './occlusion';
import { SampleShader, SHADE_TINTS } from './sampleShader';

/** Shade below this changes no 8-bit colour value. */
const MIN_VISIBLE_SHADE = 0.001;

/** Draws moving meshes over a fixed backdrop, from a fixed camera. */
export class FrameRenderer {
  private readonly backdrop: Backdrop;
  private readonly depth: DepthBuffer;
  private readonly shadows: GroundShadows;
  private readonly occlusion: Occlusion;
  private readonly shader: SampleShader;
  private readonly pixelColor: Color = new Float64Array(3);

  constructor(
    staticMeshes: Mesh[],
    private readonly camera: Camera,
    private readonly size: ImageSize,
  ) {
    this.backdrop = renderBackdrop(staticMeshes, camera, size);
    this.depth = new DepthBuffer(size.width * SUPERSAMPLING, size.height * SUPERSAMPLING);
    this.shadows = new GroundShadows(
      camera.azimuth,
      staticMeshes.filter(mesh => mesh.material === 'prop'),
    );
    this.occlusion = new Occlusion(this.depth, camera.frameHeight);
    this.shader = new SampleShader(this.depth, camera);
  }

  /** Returns packed 8-bit RGB pixels. */
  renderFrame(meshes: Mesh[]): Buffer {
    this.shadows.updateShadows(meshes);
    this.depth.resetTo(this.backdrop.reversedDepth);
    meshes.forEach((mesh, meshIndex) => {
      projectMesh(mesh, this.camera, this.depth);
      this.depth.drawMesh(mesh, meshIndex);
    });
    this.occlusion.updateOcclusion(this.backdrop.propMask);

    const pixels = this.backdrop.colors.slice();
    this.shadeBackdrop(pixels);
    this.shadeMeshes(pixels, meshes);
    return Buffer.from(pixels.buffer);
  }

  private shadeBackdrop(pixels: Uint8ClampedArray): void {
    const { groundCoverage, groundPoints, propMask } = this.backdrop;
    const { width, height } = this.size;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const pixel = row * width + column;
        const offset = pixel * 3;
        if (groundCoverage[pixel] > 0) {
          const darkness = this.shadows.getDarkness(
            groundPoints[offset],
            groundPoints[offset + 1],
            groundPoints[offset + 2],
          );
          this.darkenPixel(pixels, offset, SHADE_TINTS.ground, darkness * groundCoverage[pixel]);
        } else if (propMask[(row * this.depth.width + column) * SUPERSAMPLING] === 1) {
          const occlusion = this.occlusion.getOcclusion(column * SUPERSAMPLING, row * SUPERSAMPLING);
          this.darkenPixel(pixels, offset, SHADE_TINTS.prop, 0.8 * occlusion);
        }
      }
    }
  }

  private darkenPixel(pixels: Uint8ClampedArray, offset: number, tint: number[], shade: number): void {
    if (shade < MIN_VISIBLE_SHADE) {
      return;
    }
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] *= 1 - tint[channel] * shade;
    }
  }

  private shadeMeshes(pixels: Uint8ClampedArray, meshes: Mesh[]): void {
    const { meshIndices, width: sampleWidth } = this.depth;
    const { width, height } = this.size;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const upper = (row * sampleWidth + column) * SUPERSAMPLING;
        const lower = upper + sampleWidth;
        if (
          meshIndices[upper] !== NO_MESH ||
          meshIndices[upper + 1] !== NO_MESH ||
          meshIndices[lower] !== NO_MESH ||
          meshIndices[lower + 1] !== NO_MESH
        ) {
          this.shadePixel(pixels, meshes, column, row);
        }
      }
    }
  }

  /** Averages the pixel's samples; one that no mesh covers keeps the backdrop's colour. */
  private shadePixel(pixels: Uint8ClampedArray, meshes: Mesh[], column: number, row: number): void {
    const { depth, shader, pixelColor } = this;
    const offset = (row * this.size.width + column) * 3;
    const occlusion = this.occlusion.getOcclusion(column * SUPERSAMPLING, row * SUPERSAMPLING);
    pixelColor[0] = pixelColor[1] = pixelColor[2] = 0;
    for (let y = row * SUPERSAMPLING; y < (row + 1) * SUPERSAMPLING; y++) {
      for (let x = column * SUPERSAMPLING; x < (column + 1) * SUPERSAMPLING; x++) {
        const meshIndex = depth.meshIndices[y * depth.width + x];
        if (meshIndex !== NO_MESH) {
          shader.shadeSample(meshes[meshIndex], x, y, occlusion);
        }
        for (let channel = 0; channel < 3; channel++) {
          pixelColor[channel] += meshIndex === NO_MESH ? pixels[offset + channel] : shader.color[channel];
        }
      }
    }
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] = pixelColor[channel] / SAMPLES_PER_PIXEL;
    }
  }
}
