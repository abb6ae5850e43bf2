import { Quaternion, Vector3 } from 'three';

import { BONES, TRUNK } from './bones';

/** A posed skeleton. After writing to `offsets` or `localRotations`, call `updateTransforms`. */
export class Skeleton {
  readonly offsets = BONES.map(bone => bone.offset.clone());
  readonly localRotations = BONES.map(() => new Quaternion());
  readonly positions = BONES.map(() => new Vector3());
  readonly rotations = BONES.map(() => new Quaternion());

  /** Forward kinematics for the bones from index `firstBone` on. */
  updateTransforms(firstBone = 0): void {
    for (let bone = firstBone; bone < BONES.length; bone++) {
      const { parent } = BONES[bone];
      this.positions[bone].copy(this.offsets[bone]);
      this.rotations[bone].copy(this.localRotations[bone]);
      if (parent >= 0) {
        this.positions[bone].applyQuaternion(this.rotations[parent]).add(this.positions[parent]);
        this.rotations[bone].premultiply(this.rotations[parent]);
      }
    }
  }

  translateRoot(translation: Vector3): void {
    this.offsets[TRUNK.pelvis].add(translation);
    this.updateTransforms();
  }

  setWorldRotation(bone: number, rotation: Quaternion): void {
    this.localRotations[bone].copy(this.rotations[BONES[bone].parent]).invert().multiply(rotation);
    this.updateTransforms(bone);
  }

  toWorldDirection(bone: number, direction: Vector3): Vector3 {
    return direction.clone().applyQuaternion(this.rotations[bone]);
  }

  toWorldPoint(bone: number, point: Vector3): Vector3 {
    return this.toWorldDirection(bone, point).add(this.positions[bone]);
  }

  toLocalDirection(bone: number, direction: Vector3): Vector3 {
    return direction.clone().applyQuaternion(this.rotations[bone].clone().invert());
  }

  toLocalPoint(bone: number, point: Vector3): Vector3 {
    return this.toLocalDirection(bone, point.clone().sub(this.positions[bone]));
  }

  /** The direction in which the limb bone `bone` points, in the frame of `referenceBone`. */
  getLimbDirection(bone: number, referenceBone: number): Vector3 {
    return this.toLocalDirection(referenceBone, this.toWorldDirection(bone, new Vector3(0, -1, 0)));
  }
}
