// Turns a distance field into triangles: one vertex per grid cell that the surface crosses.
import type { Field } from './distanceFields';

export interface Volume {
  min: number[];
  max: number[];
  cellSize: number;
}

interface Grid {
  distances: Float32Array;
  strides: number[];
  /** Indices of the cells close enough to the surface to have been sampled one by one. */
  nearCells: number[];
}

const BLOCK_SIZE = 4;
const AXES = [0, 1, 2];
const CORNERS = Array.from({ length: 8 }, (_, corner) => AXES.map(axis => (corner >> axis) & 1));
const EDGES = CORNERS.flatMap(corner =>
  AXES.filter(axis => corner[axis] === 0).map(axis => ({ corner, axis })),
);

function sampleGrid(field: Field, { min, max, cellSize }: Volume): Grid {
  const [countX, countY, countZ] = AXES.map(
    axis => Math.ceil((max[axis] - min[axis]) / cellSize / BLOCK_SIZE) * BLOCK_SIZE,
  );
  const distances = new Float32Array(countX * countY * countZ);
  const nearCells: number[] = [];
  const sampleCell: Field = (x, y, z) =>
    field(min[0] + x * cellSize, min[1] + y * cellSize, min[2] + z * cellSize);

  function sampleBlock(startX: number, startY: number, startZ: number): void {
    const centreDistance = sampleCell(startX + 1.5, startY + 1.5, startZ + 1.5);
    const isNear = Math.abs(centreDistance) < cellSize * BLOCK_SIZE * 1.75;
    for (let z = startZ; z < startZ + BLOCK_SIZE; z++) {
      for (let y = startY; y < startY + BLOCK_SIZE; y++) {
        for (let x = startX; x < startX + BLOCK_SIZE; x++) {
          const cell = x + countX * (y + countY * z);
          distances[cell] = isNear ? sampleCell(x, y, z) : centreDistance;
          if (isNear && x < countX - 1 && y < countY - 1 && z < countZ - 1) {
            nearCells.push(cell);
          }
        }
      }
    }
  }

  for (let z = 0; z < countZ; z += BLOCK_SIZE) {
    for (let y = 0; y < countY; y += BLOCK_SIZE) {
      for (let x = 0; x < countX; x += BLOCK_SIZE) {
        sampleBlock(x, y, z);
      }
    }
  }
  return { distances, strides: [1, countX, countX * countY], nearCells };
}

/** The mean of the points where the surface crosses the edges of `cell`, in grid coordinates. */
function findCellVertex({ distances, strides }: Grid, cell: number): number[] | null {
  const sum = [0, 0, 0];
  let crossingCount = 0;
  for (const { corner, axis } of EDGES) {
    const cornerIndex = cell + corner[0] + corner[1] * strides[1] + corner[2] * strides[2];
    const start = distances[cornerIndex];
    const end = distances[cornerIndex + strides[axis]];
    if (start < 0 !== end < 0) {
      crossingCount++;
      for (const component of AXES) {
        sum[component] += component === axis ? start / (start - end) : corner[component];
      }
    }
  }
  if (crossingCount === 0) {
    return null;
  }
  const origin = [
    cell % strides[1],
    Math.floor((cell % strides[2]) / strides[1]),
    Math.floor(cell / strides[2]),
  ];
  return AXES.map(axis => origin[axis] + sum[axis] / crossingCount);
}

export function extractSurface(
  field: Field,
  volume: Volume,
): { positions: Float32Array; indices: Uint32Array } {
  const grid = sampleGrid(field, volume);
  const { distances, strides } = grid;
  const vertexByCell = new Map<number, number>();
  const positions: number[] = [];
  for (const cell of grid.nearCells) {
    const vertex = findCellVertex(grid, cell);
    if (vertex) {
      vertexByCell.set(cell, vertexByCell.size);
      positions.push(...AXES.map(axis => volume.min[axis] + vertex[axis] * volume.cellSize));
    }
  }

  // Each crossed edge yields a quad between the four cells around it.
  const indices: number[] = [];
  for (const [cell, first] of vertexByCell) {
    const isInside = distances[cell] < 0;
    for (const axis of AXES) {
      if (isInside === distances[cell + strides[axis]] < 0) {
        continue;
      }
      const [across, along] = [strides[(axis + 1) % 3], strides[(axis + 2) % 3]];
      const second = vertexByCell.get(cell - across);
      const third = vertexByCell.get(cell - across - along);
      const fourth = vertexByCell.get(cell - along);
      if (second !== undefined && third !== undefined && fourth !== undefined) {
        const [before, after] = isInside ? [second, fourth] : [fourth, second];
        indices.push(first, before, third, first, third, after);
      }
    }
  }
  return { positions: new Float32Array(positions), indices: new Uint32Array(indices) };
}
