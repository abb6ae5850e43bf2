// The surface that the presenter is on is always y = 0, so a mat or a bed lowers the floor.
import { Box3, MathUtils, Matrix4, PlaneGeometry, SphereGeometry } from 'three';

import { toVector } from '../math';
import type { Prop } from '../poses/poseSchema';
import type { Camera } from '../raster/camera';
import type { Mesh } from '../raster/mesh';
import { convertToMesh, createBox, createRod, type Shape } from './shapes';

export const BALL_COLOR = '#f5a962';
export const TOWEL_COLOR = '#b7a9e6';
export const DEFAULT_BALL_RADIUS = 0.04;
const WOOD_COLOR = '#dcb98c';
const PALE_WOOD_COLOR = '#ead2ab';
const CUSHION_COLOR = '#f3e6cf';
const MAT_THICKNESS = 0.01;
const BED_HEIGHT = 0.38;

interface PropModel {
  shapes: Shape[];
  /** The size and centre of the box that the figure must stay out of, and how deep it may sink in. */
  solid?: { size: number[]; centre: number[]; tolerance: number };
}

export interface FixedProp {
  type: Prop['type'];
  meshes: Mesh[];
  solid?: { box: Box3; worldToLocal: Matrix4; tolerance: number };
}

function createChair(): PropModel {
  const seat = { size: [0.45, 0.045, 0.43], centre: [0, 0.4325, 0] };
  const frame = [1, -1].flatMap(sign => [
    createRod([sign * 0.205, 0, 0.19], [sign * 0.18, 0.42, 0.165], 0.012, 0.019),
    createRod([sign * 0.205, 0, -0.24], [sign * 0.18, 0.43, -0.19], 0.012, 0.019),
    createRod([sign * 0.18, 0.42, -0.19], [sign * 0.18, 0.9, -0.25], 0.019, 0.013),
  ]);
  const backrest = createBox([0.45, 0.16, 0.035], [0, 0, 0], 0.017).rotateX(-0.12).translate(0, 0.86, -0.225);
  return {
    shapes: [
      { geometry: createBox(seat.size, seat.centre, 0.02), color: PALE_WOOD_COLOR },
      { geometry: backrest, color: PALE_WOOD_COLOR },
      ...frame.map(geometry => ({ geometry, color: WOOD_COLOR })),
    ],
    solid: { size: [0.45, 0.11, 0.43], centre: [0, 0.4, 0], tolerance: 0.035 },
  };
}

function createWall(width = 1.5): PropModel {
  return {
    shapes: [
      { geometry: createBox([width, 3, 0.1], [0, 1.5, -0.05], 0.006), color: '#c6eadf', material: 'fixture' },
      {
        geometry: createBox([width + 0.02, 0.09, 0.125], [0, 0.045, -0.05], 0.005),
        color: '#ffffff',
        material: 'fixture',
      },
    ],
    solid: { size: [width, 4, 1], centre: [0, 1.5, -0.5], tolerance: 0.008 },
  };
}

function createMat(): PropModel {
  const geometry = createBox([0.72, 0.2, 1.9], [0, -0.1, 0], 0.05).scale(1, MAT_THICKNESS / 0.2, 1);
  return { shapes: [{ geometry, color: '#8fdcc0', material: 'ground' }] };
}

function createBed(pillowHeight = 0.065): PropModel {
  const legs = [-0.44, 0.44].flatMap(x =>
    [-0.92, 0.92].map(z => createRod([x, -BED_HEIGHT, z], [x, -0.2, z], 0.02, 0.03)),
  );
  return {
    shapes: [
      { geometry: createBox([1.02, 0.17, 2], [0, -0.085, 0], 0.05), color: '#cfe9ee', material: 'ground' },
      {
        geometry: createBox([0.6, pillowHeight + 0.03, 0.36], [0, pillowHeight / 2 - 0.015, -0.74], 0.06),
        color: '#ffffff',
      },
      {
        geometry: createBox([1.05, 0.09, 2.03], [0, -0.19, 0], 0.015),
        color: WOOD_COLOR,
        material: 'fixture',
      },
      ...legs.map((geometry): Shape => ({ geometry, color: WOOD_COLOR, material: 'fixture' })),
    ],
  };
}

function createStep(height = 0.15): PropModel {
  return {
    shapes: [
      { geometry: createBox([0.7, 0.04, 0.36], [0, height - 0.02, 0], 0.014), color: PALE_WOOD_COLOR },
      {
        geometry: createBox([0.66, height - 0.02, 0.33], [0, height / 2 - 0.01, 0], 0.01),
        color: WOOD_COLOR,
      },
    ],
    solid: { size: [0.7, height, 0.36], centre: [0, height / 2, 0], tolerance: 0.015 },
  };
}

const MODEL_FACTORIES: Partial<Record<Prop['type'], (size?: number) => PropModel>> = {
  chair: createChair,
  wall: createWall,
  mat: createMat,
  bed: createBed,
  step: createStep,
  cushion: (height = 0.1) => ({
    shapes: [{ geometry: createBox([0.42, height, 0.28], [0, height / 2, 0], 0.06), color: CUSHION_COLOR }],
  }),
  towel: (radius = 0.055) => ({
    shapes: [{ geometry: createRod([-0.18, radius, 0], [0.18, radius, 0], radius), color: TOWEL_COLOR }],
  }),
  ball: (radius = DEFAULT_BALL_RADIUS) => ({
    shapes: [{ geometry: new SphereGeometry(radius).translate(0, radius, 0), color: BALL_COLOR }],
  }),
};

export function createFixedProp({ type, at = [0, 0, 0], turn = 0, size }: Prop): FixedProp {
  const createModel = MODEL_FACTORIES[type];
  if (!createModel) {
    throw new Error(`prop "${type}" requires heldBy`);
  }
  const { shapes, solid } = createModel(size);
  const localToWorld = new Matrix4().makeRotationY(MathUtils.degToRad(turn)).setPosition(toVector(at));
  return {
    type,
    meshes: shapes.map(shape =>
      convertToMesh({ ...shape, geometry: shape.geometry.applyMatrix4(localToWorld) }),
    ),
    solid: solid && {
      box: new Box3().setFromCenterAndSize(toVector(solid.centre), toVector(solid.size)),
      worldToLocal: localToWorld.clone().invert(),
      tolerance: solid.tolerance,
    },
  };
}

/** The floor faces the camera and ends behind the presenter, where it forms the horizon. */
export function createFloor(props: Prop[], { azimuth, target }: Camera): Mesh {
  const depths: Partial<Record<Prop['type'], number>> = { mat: MAT_THICKNESS, bed: BED_HEIGHT };
  const depth = Math.max(0, ...props.map(({ type }) => depths[type] ?? 0));
  const geometry = new PlaneGeometry(9, 4.5)
    .rotateX(-Math.PI / 2)
    .translate(0, -depth, 1)
    .rotateY(MathUtils.degToRad(azimuth))
    .translate(target.x, 0, target.z);
  return convertToMesh({ geometry, color: '#dcfce7', material: 'ground' });
}
