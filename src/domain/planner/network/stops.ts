import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { createPointGrid } from '@/domain/geo/pointGrid';
import type { PlanarPoint, Projection } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { WALK_COST_PER_M } from '../cost';
import { MAX_STOP_WALK_M } from '../limits';
import type { Cell, Stop } from './types';

/** Wide enough for both carriageways of a divided road to share a stop. */
export const STOP_RADIUS_M = 25;

const POINT_GRID_SIZE_M = 64;

export const CELL_SIZE_M = MAX_STOP_WALK_M;

/** No stop is further than this from the centre of its cell. */
export const CELL_RADIUS_M = Math.ceil(CELL_SIZE_M * Math.SQRT1_2);

export interface StopRegistry {
  stops: Stop[];
  cells: Cell[];
  /** Returns the index of the stop at `sample`, which is created if there is none. */
  registerSample: (sample: PlanarPoint) => number;
  findStopIndexes: (center: PlanarPoint, radiusM: number) => number[];
}

/** More rows than fit around the earth, so that no two cells share a key. */
const ROW_COUNT = 2 ** 17;

function getCellKey(column: number, row: number): number {
  return column * ROW_COUNT + row;
}

export function createStopRegistry(): StopRegistry {
  const stops: Stop[] = [];
  const stopGrid = createPointGrid(POINT_GRID_SIZE_M);
  const cells: Cell[] = [];
  const cellIndexesByKey = new Map<number, number>();

  function addCell(column: number, row: number): number {
    const cellIndex = cells.length;
    const neighborIndexes = [cellIndex];
    for (let otherColumn = column - 1; otherColumn <= column + 1; otherColumn++) {
      for (let otherRow = row - 1; otherRow <= row + 1; otherRow++) {
        const neighborIndex = cellIndexesByKey.get(getCellKey(otherColumn, otherRow));
        if (neighborIndex === undefined) continue;
        neighborIndexes.push(neighborIndex);
        cells[neighborIndex].neighborIndexes.push(cellIndex);
      }
    }
    cells.push({ neighborIndexes, x: (column + 0.5) * CELL_SIZE_M, y: (row + 0.5) * CELL_SIZE_M });
    cellIndexesByKey.set(getCellKey(column, row), cellIndex);
    return cellIndex;
  }

  function addStop(sample: PlanarPoint): number {
    const x = Math.floor(sample.x);
    const y = Math.floor(sample.y);
    const column = Math.floor(x / CELL_SIZE_M);
    const row = Math.floor(y / CELL_SIZE_M);
    const cellIndex = cellIndexesByKey.get(getCellKey(column, row)) ?? addCell(column, row);
    stops.push({ cellIndex, x, y, patternStops: [] });
    return stopGrid.addPoint(sample);
  }

  return {
    stops,
    cells,
    registerSample: (sample) =>
      stopGrid.findPointsWithin(sample, STOP_RADIUS_M).indexes[0] ?? addStop(sample),
    findStopIndexes: (center, radiusM) => stopGrid.findPointsWithin(center, radiusM).indexes,
  };
}

const SIGHT_RADIUS_M = 80;

/** Each penalty is expressed as the walk that costs as much. */
const PENALTIES_M = { terminal: 0, majorLandmark: 10, minorLandmark: 15, midBlock: 25 };

/** Divided by the number of routes at a stop, since more routes mean a shorter wait. */
const WAIT_PENALTY_M = 10;

/**
 * Returns a function that gives a small cost for transferring at a stop. Every stop on a shared
 * street is an equally cheap transfer, and this breaks the tie for one that a rider can recognise.
 */
export function* buildTransferPenalties(
  dataset: Dataset,
  projection: Projection,
  stops: Stop[],
): IncrementalTask<(stopIndex: number) => number> {
  const landmarkGrid = createPointGrid(2 * SIGHT_RADIUS_M);
  const landmarkPenaltiesM: number[] = [];

  function addLandmark(point: LatLng, penaltyM: number): void {
    landmarkGrid.addPoint(projection.project(point));
    landmarkPenaltiesM.push(penaltyM);
  }

  for (const { path, terminals } of dataset.routes) {
    terminals.forEach(({ pathIndex }) => addLandmark(path[pathIndex], PENALTIES_M.terminal));
  }
  yield* forEachInBatches(dataset.landmarks, (landmark) => {
    if (landmark.category === 'barangay') return;
    addLandmark(
      toLatLng(landmark),
      landmark.isMajor ? PENALTIES_M.majorLandmark : PENALTIES_M.minorLandmark,
    );
  });

  function computePenalty(stop: Stop): number {
    const penaltyM = landmarkGrid
      .findPointsWithin(stop, SIGHT_RADIUS_M)
      .indexes.reduce(
        (minM, index) => Math.min(minM, landmarkPenaltiesM[index]),
        PENALTIES_M.midBlock,
      );
    return Math.round((penaltyM + WAIT_PENALTY_M / stop.patternStops.length) * WALK_COST_PER_M);
  }

  const penalties = new Array<number | undefined>(stops.length);
  return (stopIndex) => (penalties[stopIndex] ??= computePenalty(stops[stopIndex]));
}
