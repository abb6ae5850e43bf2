import { Figure } from '../figure/figure';
import type { Clip } from '../poses/clip';
import type { Camera, ImageSize } from '../raster/camera';
import { FrameRenderer } from '../raster/frameRenderer';
import type { Mesh } from '../raster/mesh';
import type { SolvedPose } from '../skeleton/solvePose';
import { createFixedProp, createFloor, type FixedProp } from './fixedProps';
import { createHeldParts, moveHeldPart, type HeldPart } from './heldProps';

/** The presenter and props of one clip. */
export class Scene {
  readonly figure: Figure;
  readonly fixedProps: FixedProp[];
  readonly heldParts: HeldPart[];
  readonly movingMeshes: Mesh[];

  constructor(readonly clip: Clip) {
    this.figure = new Figure(clip.presenter, clip.isBarefoot);
    this.fixedProps = clip.props.filter(prop => !prop.heldBy).map(createFixedProp);
    this.heldParts = clip.props.flatMap(({ type, heldBy, size }) =>
      heldBy ? createHeldParts(type, heldBy, size) : [],
    );
    this.movingMeshes = [...this.figure.parts, ...this.heldParts].map(part => part.mesh);
  }

  applyPose(solved: SolvedPose): void {
    this.figure.applyPose(solved.skeleton, solved.pose.trunk.breath[0]);
    this.heldParts.forEach(part => moveHeldPart(part, solved));
  }

  /** The returned function renders a pose as packed 8-bit RGB pixels. */
  createPoseRenderer(camera: Camera, size: ImageSize): (solved: SolvedPose) => Buffer {
    const staticMeshes = [
      createFloor(this.clip.props, camera),
      ...this.fixedProps.flatMap(prop => prop.meshes),
    ];
    const renderer = new FrameRenderer(staticMeshes, camera, size);
    return solved => {
      this.applyPose(solved);
      return renderer.renderFrame(this.movingMeshes);
    };
  }
}
