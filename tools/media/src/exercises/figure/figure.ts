import { createFlatPaint, type Paint } from '../raster/color';
import { createMesh, type Mesh } from '../raster/mesh';
import { sculptBody, sculptHair, sculptShoes, type SkinnedGeometry } from '../sculpt/sculptGeometry';
import type { Skeleton } from '../skeleton/skeleton';
import { createBodyPaint, paintShoes } from './bodyPaint';
import { getBreathDisplacement } from './breathing';
import { DeltaMush } from './deltaMush';
import { loadGeometry } from './geometryCache';
import type { Presenter } from './presenters';
import { getBoneTransforms, skinMesh } from './skinning';

const SHOE_COLLAR_HEIGHT = 0.066;

interface FigurePart {
  geometry: SkinnedGeometry;
  mesh: Mesh;
}

function createPart(geometry: SkinnedGeometry, paint: Paint): FigurePart {
  return { geometry, mesh: createMesh(geometry, paint, 'figure') };
}

/** Bare feet would show through the shoes. */
function removeFeet(geometry: SkinnedGeometry): SkinnedGeometry {
  const { indices, positions } = geometry;
  return {
    ...geometry,
    indices: indices.filter(
      (_, corner) => positions[indices[corner - (corner % 3)] * 3 + 1] > SHOE_COLLAR_HEIGHT,
    ),
  };
}

export class Figure {
  readonly parts: FigurePart[];
  private readonly body: FigurePart;
  private readonly deltaMush: DeltaMush;

  constructor(presenter: Presenter, isBarefoot: boolean) {
    const { build, hairstyle, colors } = presenter;
    const bodyGeometry = loadGeometry(`body-${build}`, () => sculptBody(build));
    const hairGeometry = loadGeometry(`hair-${hairstyle}`, () => sculptHair(hairstyle));
    this.body = createPart(isBarefoot ? bodyGeometry : removeFeet(bodyGeometry), createBodyPaint(presenter));
    this.deltaMush = new DeltaMush(this.body.mesh);
    this.parts = [this.body, createPart(hairGeometry, createFlatPaint(colors.hair))];
    if (!isBarefoot) {
      this.parts.push(createPart(loadGeometry('shoes', sculptShoes), paintShoes));
    }
  }

  applyPose(skeleton: Skeleton, breath: number): void {
    const transforms = getBoneTransforms(skeleton);
    const [bodyRotations] = this.parts.map(({ geometry, mesh }) => skinMesh(geometry, transforms, mesh));
    this.deltaMush.relaxMesh(bodyRotations);
    if (breath !== 0) {
      this.inflateTrunk(breath);
    }
  }

  private inflateTrunk(breath: number): void {
    const { positions, normals } = this.body.mesh;
    const rest = this.body.geometry.positions;
    for (let offset = 0; offset < positions.length; offset += 3) {
      const displacement = breath * getBreathDisplacement(rest[offset], rest[offset + 1], rest[offset + 2]);
      for (let axis = 0; axis < 3; axis++) {
        positions[offset + axis] += normals[offset + axis] * displacement;
      }
    }
  }
}
