import { Matrix3, Matrix4, Quaternion, SphereGeometry, Vector3 } from 'three';

import { rotateX, Y_AXIS } from '../math';
import type { Holder, Prop } from '../poses/poseSchema';
import type { Mesh } from '../raster/mesh';
import { BIND_POSE } from '../skeleton/bindPose';
import { LIMBS } from '../skeleton/bones';
import type { Skeleton } from '../skeleton/skeleton';
import type { SolvedPose } from '../skeleton/solvePose';
import { BALL_COLOR, DEFAULT_BALL_RADIUS, TOWEL_COLOR } from './fixedProps';
import { getCentre, getHolderPoints } from './holders';
import { convertToMesh, createBox, createRod } from './shapes';

const HANDLE_RADIUS = 0.014;

export interface HeldPart {
  mesh: Mesh;
  getTransform: (solved: SolvedPose) => Matrix4;
}

/** Centres a rod that lies along the Y axis between `start` and `end`. */
function alignRod(start: Vector3, end: Vector3, lengthScale: number): Matrix4 {
  const rotation = new Quaternion().setFromUnitVectors(Y_AXIS, end.clone().sub(start).normalize());
  return new Matrix4().compose(getCentre([start, end]), rotation, new Vector3(1, lengthScale, 1));
}

function getPath(skeleton: Skeleton, holders: Holder[], radius: number): Vector3[] {
  return holders.flatMap(holder => getHolderPoints(skeleton, holder, radius));
}

function createStrap(holders: Holder[], radius: number, color: string): HeldPart[] {
  return Array.from({ length: getPath(BIND_POSE, holders, radius).length - 1 }, (_, index) => ({
    mesh: convertToMesh({ geometry: createRod([0, -0.5, 0], [0, 0.5, 0], radius), color }),
    getTransform: ({ skeleton }) => {
      const [start, end] = getPath(skeleton, holders, radius).slice(index);
      return alignRod(start, end, start.distanceTo(end) + radius);
    },
  }));
}

function createStick(holders: Holder[], length = 1): HeldPart[] {
  return [
    {
      mesh: convertToMesh({
        geometry: createRod([0, -0.5, 0], [0, 0.5, 0], HANDLE_RADIUS),
        color: '#c99c62',
      }),
      getTransform: ({ skeleton }) => {
        const path = getPath(skeleton, holders, HANDLE_RADIUS);
        return alignRod(path[0], path[path.length - 1], length);
      },
    },
  ];
}

/** One hand holds the handle across its palm; two hands hold one dumbbell upright. */
function createDumbbell(holder: Holder): HeldPart[] {
  const getTransform = ({ skeleton }: SolvedPose): Matrix4 => {
    const handRotation = skeleton.rotations[LIMBS[holder === 'handL' ? 'left' : 'right'].hand];
    return new Matrix4()
      .makeRotationFromQuaternion(holder === 'hands' ? rotateX(90) : handRotation)
      .setPosition(getCentre(getHolderPoints(skeleton, holder, HANDLE_RADIUS)));
  };
  const weights = [-0.085, 0.085].map(z => createBox([0.068, 0.068, 0.058], [0, 0, z], 0.024));
  return [createRod([0, 0, -0.07], [0, 0, 0.07], HANDLE_RADIUS), ...weights].map(geometry => ({
    mesh: convertToMesh({ geometry, color: '#e07b54' }),
    getTransform,
  }));
}

/** The `carry` channel moves the ball from the first holder (1) to the last (-1), and lifts it. */
function createBall(holders: Holder[], radius = DEFAULT_BALL_RADIUS): HeldPart[] {
  return [
    {
      mesh: convertToMesh({ geometry: new SphereGeometry(radius), color: BALL_COLOR }),
      getTransform: ({ skeleton, pose }) => {
        const [balance, lift] = pose.trunk.carry;
        const centres = holders.map(holder => getCentre(getHolderPoints(skeleton, holder, radius)));
        const position = centres[0].clone().lerp(centres[centres.length - 1], (1 - balance) / 2);
        return new Matrix4().setPosition(position.addScaledVector(Y_AXIS, lift));
      },
    },
  ];
}

export function createHeldParts(type: Prop['type'], holders: Holder[], size?: number): HeldPart[] {
  switch (type) {
    case 'band':
      return createStrap(holders, 0.01, '#f08a4b');
    case 'towel':
      return createStrap(holders, 0.018, TOWEL_COLOR);
    case 'stick':
      return createStick(holders, size);
    case 'dumbbells':
      return holders.flatMap(createDumbbell);
    case 'ball':
      return createBall(holders, size);
    default:
      throw new Error(`prop "${type}" does not accept heldBy`);
  }
}

export function moveHeldPart({ mesh, getTransform }: HeldPart, solved: SolvedPose): void {
  const transform = getTransform(solved);
  const normalMatrix = new Matrix3().getNormalMatrix(transform);
  const vector = new Vector3();
  for (let offset = 0; offset < mesh.positions.length; offset += 3) {
    vector.fromArray(mesh.rest.positions, offset).applyMatrix4(transform).toArray(mesh.positions, offset);
    vector.fromArray(mesh.rest.normals, offset).applyNormalMatrix(normalMatrix).toArray(mesh.normals, offset);
  }
}
