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

const CELL_SIZE_M = MAX_STOP_WALK_M;

/** No stop is further than this from the centre of its cell. */
export const CELL_RADIUS_M = Math.ceil(CELL_SIZE_M * Math.SQRT1_2);

export interface StopRegistry {
  stops: Stop[];
  /** Returns the index of the stop at `sample`, which is created if there is none. */
  registerSample: (sample: PlanarPoint) => number;
  findStopIndexes: (center: PlanarPoint, radiusM: number) => number[];
  listCells: () => Cell[];
}

export function createStopRegistry(): StopRegistry {
  const stops: Stop[] = [];
  const stopGrid = createPointGrid(POINT_GRID_SIZE_M);
  const cellCenters: PlanarPoint[] = [];
  const cellGrid = createPointGrid(CELL_SIZE_M);

  function registerCell({ x, y }: PlanarPoint): number {
    const center = {
      x: Math.round(x / CELL_SIZE_M) * CELL_SIZE_M,
      y: Math.round(y / CELL_SIZE_M) * CELL_SIZE_M,
    };
    const cellIndex = cellGrid.findPointsWithin(center, 0).indexes[0] ?? cellGrid.addPoint(center);
    cellCenters[cellIndex] = center;
    return cellIndex;
  }

  function registerSample(sample: PlanarPoint): number {
    const stopIndex =
      stopGrid.findPointsWithin(sample, STOP_RADIUS_M).indexes[0] ?? stopGrid.addPoint(sample);
    stops[stopIndex] ??= {
      x: sample.x,
      y: sample.y,
      cellIndex: registerCell(sample),
      patternStops: [],
    };
    return stopIndex;
  }

  function buildCell(center: PlanarPoint, cellIndex: number): Cell {
    const { indexes } = cellGrid.findPointsWithin(center, 2 * CELL_RADIUS_M);
    const neighborIndexes = [cellIndex].concat(indexes.filter((index) => index !== cellIndex));
    return { x: center.x, y: center.y, neighborIndexes };
  }

  return {
    stops,
    registerSample,
    findStopIndexes: (center, radiusM) => stopGrid.findPointsWithin(center, radiusM).indexes,
    listCells: () => cellCenters.map(buildCell),
  };
}

const SIGHT_RADIUS_M = 80;

/** Each penalty is expressed as the walk that costs as much. */
const PENALTIES_M = { terminal: 0, majorLandmark: 10, minorLandmark: 15, midBlock: 25 };

/** Divided by the number of routes at a stop, since more routes mean a shorter wait. */
const WAIT_PENALTY_M = 10;

/**
 * Returns a small cost for transferring at each stop. Every stop on a shared street is an equally
 * cheap transfer, and this breaks the tie in favour of one that a rider can recognise.
 */
export function* computeTransferPenalties(
  dataset: Dataset,
  projection: Projection,
  registry: StopRegistry,
): IncrementalTask<number[]> {
  const penaltiesM = registry.stops.map(() => PENALTIES_M.midBlock);

  function lowerPenaltiesAround(point: LatLng, penaltyM: number): void {
    registry.findStopIndexes(projection.project(point), SIGHT_RADIUS_M).forEach((stopIndex) => {
      penaltiesM[stopIndex] = Math.min(penaltiesM[stopIndex], penaltyM);
    });
  }

  for (const { path, terminals } of dataset.routes) {
    terminals.forEach(({ pathIndex }) =>
      lowerPenaltiesAround(path[pathIndex], PENALTIES_M.terminal),
    );
  }
  for (const landmark of dataset.landmarks) {
    if (landmark.category === 'barangay') continue;
    lowerPenaltiesAround(
      toLatLng(landmark),
      landmark.isMajor ? PENALTIES_M.majorLandmark : PENALTIES_M.minorLandmark,
    );
    yield;
  }
  return registry.stops.map(({ patternStops }, stopIndex) =>
    Math.round((penaltiesM[stopIndex] + WAIT_PENALTY_M / patternStops.length) * WALK_COST_PER_M),
  );
}
