import { getLength, smoothstep } from '../../shared/math';
import type { Mesh } from '../raster/mesh';
import { rotateVertexVector } from './skinning';

const POSITION_PASSES = 36;
const NORMAL_PASSES = 3;

function getStrength(x: number, y: number): number {
  const shoulder = smoothstep(0.15, 0.09, getLength(x - 0.16, y - 1.31));
  const hip = x < 0.3 ? smoothstep(0.19, 0.12, Math.abs(y - 0.86)) : 0;
  return Math.max(shoulder, hip);
}

/** Removes skinning creases at shoulders and hips: smooths the posed mesh, then adds back its rest detail. */
export class DeltaMush {
  private readonly strengths: Float32Array;
  private readonly vertices: Int32Array;
  /** The triangles around `vertices[i]` are entries `ringStarts[i]` to `ringStarts[i + 1]` of both rings. */
  private readonly ringStarts: Int32Array;
  private readonly ringOffsets: Int32Array;
  private readonly nextRingOffsets: Int32Array;
  private readonly restDetail: Float32Array;
  private readonly posedDetail: Float32Array;

  constructor(private readonly mesh: Mesh) {
    const { positions, indices } = mesh.rest;
    this.strengths = Float32Array.from({ length: positions.length / 3 }, (_, vertex) =>
      getStrength(Math.abs(positions[vertex * 3]), positions[vertex * 3 + 1]),
    );
    const oppositeEdges = Array.from(this.strengths, (): number[][] => []);
    indices.forEach((vertex, corner) => {
      const triangle = corner - (corner % 3);
      if (this.strengths[vertex] > 0) {
        oppositeEdges[vertex].push([
          indices[triangle + ((corner + 1) % 3)],
          indices[triangle + ((corner + 2) % 3)],
        ]);
      }
    });
    this.vertices = Int32Array.from(this.strengths.keys()).filter(vertex => oppositeEdges[vertex].length > 0);
    this.ringStarts = new Int32Array(this.vertices.length + 1);
    this.vertices.forEach((vertex, index) => {
      this.ringStarts[index + 1] = this.ringStarts[index] + oppositeEdges[vertex].length;
    });
    const edges = oppositeEdges.flat();
    this.ringOffsets = Int32Array.from(edges, edge => edge[0] * 3);
    this.nextRingOffsets = Int32Array.from(edges, edge => edge[1] * 3);

    const smoothed = positions.slice();
    this.smoothAttribute(smoothed, POSITION_PASSES);
    this.restDetail = positions.map((value, offset) => value - smoothed[offset]);
    this.posedDetail = new Float32Array(positions.length);
  }

  relaxMesh(vertexRotations: Float32Array): void {
    const { positions, normals } = this.mesh;
    this.smoothAttribute(positions, POSITION_PASSES);
    for (const vertex of this.vertices) {
      rotateVertexVector(this.restDetail, this.posedDetail, vertexRotations, vertex);
      for (let offset = vertex * 3; offset < vertex * 3 + 3; offset++) {
        positions[offset] += this.posedDetail[offset];
      }
    }
    this.recomputeNormals();
    this.smoothAttribute(normals, NORMAL_PASSES);
  }

  private smoothAttribute(attribute: Float32Array, passCount: number): void {
    const { vertices, strengths, ringStarts, ringOffsets } = this;
    for (let pass = 0; pass < passCount; pass++) {
      for (let index = 0; index < vertices.length; index++) {
        const start = ringStarts[index];
        const end = ringStarts[index + 1];
        let x = 0;
        let y = 0;
        let z = 0;
        for (let entry = start; entry < end; entry++) {
          const neighbour = ringOffsets[entry];
          x += attribute[neighbour];
          y += attribute[neighbour + 1];
          z += attribute[neighbour + 2];
        }
        const offset = vertices[index] * 3;
        const strength = strengths[vertices[index]];
        const scale = 1 / (end - start);
        attribute[offset] += strength * (x * scale - attribute[offset]);
        attribute[offset + 1] += strength * (y * scale - attribute[offset + 1]);
        attribute[offset + 2] += strength * (z * scale - attribute[offset + 2]);
      }
    }
  }

  private recomputeNormals(): void {
    const { vertices, strengths, ringStarts, ringOffsets, nextRingOffsets } = this;
    const { positions, normals } = this.mesh;
    for (let index = 0; index < vertices.length; index++) {
      // Newell's method: the cross products around a closed ring add up to its area-weighted normal.
      let x = 0;
      let y = 0;
      let z = 0;
      for (let entry = ringStarts[index]; entry < ringStarts[index + 1]; entry++) {
        const from = ringOffsets[entry];
        const to = nextRingOffsets[entry];
        x += positions[from + 1] * positions[to + 2] - positions[from + 2] * positions[to + 1];
        y += positions[from + 2] * positions[to] - positions[from] * positions[to + 2];
        z += positions[from] * positions[to + 1] - positions[from + 1] * positions[to];
      }
      const offset = vertices[index] * 3;
      const strength = strengths[vertices[index]];
      const scale = strength / (getLength(x, y, z) + Number.EPSILON);
      normals[offset] = normals[offset] * (1 - strength) + x * scale;
      normals[offset + 1] = normals[offset + 1] * (1 - strength) + y * scale;
      normals[offset + 2] = normals[offset + 2] * (1 - strength) + z * scale;
    }
  }
}
