import { Box3, Vector3 } from 'three';

import { X_AXIS, Y_AXIS, Z_AXIS } from '../math';
import { VIDEO_ASPECT_RATIO } from '../output/formats';
import type { CloseUp, Prop } from '../poses/poseSchema';
import { sampleMoves } from '../poses/timeline';
import { getViewAxes, projectPoints, type Camera } from '../raster/camera';
import { BONES, LIMBS, SIDES, TRUNK } from '../skeleton/bones';
import type { Skeleton } from '../skeleton/skeleton';
import type { SolvedPose } from '../skeleton/solvePose';
import type { Scene } from './scene';

/** The share of the picture's width or height that the subject may fill. */
const FILL_RATIO = 0.92;
const MIN_FRAME_HEIGHT = 1.45;
const MIN_CLOSE_UP_HEIGHT = 0.5;
const SAMPLE_INTERVAL = 6;

const limbs = SIDES.map(side => LIMBS[side]);
const handBones = limbs.flatMap(({ hand, fingers }) => [hand, ...fingers.flat()]);
const headBones = [TRUNK.chest, TRUNK.head, ...limbs.map(({ upperArm }) => upperArm)];
const CLOSE_UP_BONES: Record<CloseUp, number[]> = {
  head: headBones,
  upperBody: [TRUNK.pelvis, ...headBones, ...handBones, ...limbs.map(({ forearm }) => forearm)],
  // With the head included, the picture's edge never cuts through the face.
  hands: [TRUNK.head, ...handBones],
  leftHand: [LIMBS.left.hand, ...LIMBS.left.fingers.flat()],
  feet: limbs.flatMap(({ shin, foot, toes }) => [shin, foot, toes]),
};

/** Six points around each joint, far enough out to enclose the flesh, hair and shoes. */
function getBonePoints(skeleton: Skeleton, bone: number): Vector3[] {
  const isHead = bone === TRUNK.head;
  const centre = skeleton.toWorldPoint(bone, new Vector3(0, isHead ? 0.1 : 0, 0));
  const radius = isHead ? 0.15 : 0.08;
  return [X_AXIS, Y_AXIS, Z_AXIS].flatMap(axis =>
    [radius, -radius].map(distance => centre.clone().addScaledVector(axis, distance)),
  );
}

function getBoxCorners(positions: Float32Array): Vector3[] {
  const { min, max } = new Box3().setFromArray(positions);
  return [min.x, max.x].flatMap(x =>
    [min.y, max.y].flatMap(y => [min.z, max.z].map(z => new Vector3(x, y, z))),
  );
}

function getSubjectPoints(
  { clip, fixedProps, heldParts }: Scene,
  poses: SolvedPose[],
  croppedProps: Prop['type'][],
): Vector3[] {
  const bones = clip.closeUp ? CLOSE_UP_BONES[clip.closeUp] : [...BONES.keys()];
  const figurePoints = poses.flatMap(({ skeleton }) => bones.flatMap(bone => getBonePoints(skeleton, bone)));
  if (clip.closeUp) {
    return figurePoints;
  }
  const heldPoints = heldParts.flatMap(({ mesh, getTransform }) => {
    const corners = getBoxCorners(mesh.rest.positions);
    return poses
      .map(getTransform)
      .flatMap(transform => corners.map(corner => corner.clone().applyMatrix4(transform)));
  });
  const furniturePoints = fixedProps
    .filter(({ type }) => !croppedProps.includes(type))
    .flatMap(({ meshes }) => meshes.flatMap(mesh => getBoxCorners(mesh.positions)));
  return [...figurePoints, ...heldPoints, ...furniturePoints];
}

function fitCamera(scene: Scene, points: Vector3[], aspectRatio: number): Camera {
  const [azimuth, elevation] = scene.clip.view;
  const { right, up } = getViewAxes(azimuth, elevation);
  const minHeight = scene.clip.closeUp ? MIN_CLOSE_UP_HEIGHT : MIN_FRAME_HEIGHT;
  const camera = {
    azimuth,
    elevation,
    target: new Box3().setFromPoints(points).getCenter(new Vector3()),
    frameHeight: minHeight,
  };

  // Moving the target changes the perspective slightly, so the fit is repeated once.
  for (let pass = 0; pass < 2; pass++) {
    const bounds = new Box3().setFromPoints(
      projectPoints(points, camera).map(({ x, y }) => new Vector3(x, y, 0)),
    );
    const centre = bounds.getCenter(new Vector3());
    const size = bounds.getSize(new Vector3());
    camera.target.addScaledVector(right, centre.x).addScaledVector(up, centre.y);
    camera.frameHeight = Math.max(minHeight, size.y / FILL_RATIO, size.x / aspectRatio / FILL_RATIO);
  }
  return camera;
}

export function getVideoCamera(scene: Scene): Camera {
  const poses = sampleMoves(scene.clip, SAMPLE_INTERVAL);
  return fitCamera(scene, getSubjectPoints(scene, poses, ['wall']), VIDEO_ASPECT_RATIO);
}

/** Fits the presenter into the central square, because cards crop the poster to it. */
export function getPosterCamera(scene: Scene, pose: SolvedPose): Camera {
  return fitCamera(scene, getSubjectPoints(scene, [pose], ['wall', 'mat', 'bed']), 1);
}
