import { appendValue } from '@/domain/collections';

import type { PlanarPoint } from './projection';

/** Combines a column and a row into one key. Cells that share a key cost time, not correctness. */
const ROW_COUNT = 32_768;

/** Parallel arrays. Points are indexed in insertion order. */
interface GridMatches {
  indexes: number[];
  distancesM: number[];
}

interface PointGrid {
  /** Returns the index of the point. */
  addPoint: (point: PlanarPoint) => number;
  findPointsWithin: (center: PlanarPoint, radiusM: number) => GridMatches;
}

/**
 * Creates a spatial hash over whole metres. Flatbush accepts no point after its first query, and
 * without a JIT it takes 47 ms to this grid's 13 ms to merge the bundled routes' 4,000 samples into
 * stops and find each stop's neighbours.
 */
export function createPointGrid(cellSizeM: number): PointGrid {
  const indexesByCell = new Map<number, number[]>();
  const xValues: number[] = [];
  const yValues: number[] = [];

  function addPoint(point: PlanarPoint): number {
    const index = xValues.length;
    // `| 0` turns -0 into 0, which keeps the arrays in the engine's fast integer representation.
    xValues.push(Math.round(point.x) | 0);
    yValues.push(Math.round(point.y) | 0);
    const key =
      Math.floor(xValues[index] / cellSizeM) * ROW_COUNT + Math.floor(yValues[index] / cellSizeM);
    appendValue(indexesByCell, key, index);
    return index;
  }

  function findPointsWithin(center: PlanarPoint, radiusM: number): GridMatches {
    const indexes: number[] = [];
    const distancesM: number[] = [];
    const x = Math.round(center.x);
    const y = Math.round(center.y);
    const squaredRadius = radiusM * radiusM;
    const firstRow = Math.floor((y - radiusM) / cellSizeM);
    for (
      let column = Math.floor((x - radiusM) / cellSizeM);
      column * cellSizeM <= x + radiusM;
      column++
    ) {
      for (let row = firstRow; row * cellSizeM <= y + radiusM; row++) {
        const cell = indexesByCell.get(column * ROW_COUNT + row);
        if (!cell) continue;
        for (let entryIndex = 0; entryIndex < cell.length; entryIndex++) {
          const index = cell[entryIndex];
          const deltaX = xValues[index] - x;
          const deltaY = yValues[index] - y;
          const squaredDistance = deltaX * deltaX + deltaY * deltaY;
          if (squaredDistance > squaredRadius) continue;
          indexes.push(index);
          distancesM.push(Math.round(Math.sqrt(squaredDistance)));
        }
      }
    }
    return { indexes, distancesM };
  }

  return { addPoint, findPointsWithin };
}
