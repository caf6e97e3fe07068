import type { Dataset } from '@/domain/dataset/types';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { createPointGrid } from '@/domain/geo/pointGrid';
import type { PlanarPoint, Projection } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { WALK_COST_PER_M } from '../cost';
import type { PatternStop, Stop, TrackPoint } from './types';

/** Wide enough for both carriageways of a divided road to share a stop. */
export const STOP_RADIUS_M = 25;

const GRID_CELL_SIZE_M = 170;

export interface StopRegistry {
  stops: Stop[];
  /** Assigns `sample` to the stop at its position, which is created if there is none. */
  addSample: (sample: TrackPoint, patternIndex: number) => PatternStop;
  findStopIndexes: (center: PlanarPoint, radiusM: number) => number[];
}

export function createStopRegistry(): StopRegistry {
  const stops: Stop[] = [];
  const grid = createPointGrid(GRID_CELL_SIZE_M);

  function addSample(sample: TrackPoint, patternIndex: number): PatternStop {
    const { x, y, offsetM, segmentIndex } = sample;
    const stopIndex =
      grid.findPointsWithin(sample, STOP_RADIUS_M).indexes[0] ?? grid.addPoint(sample);
    const patternStop = { x, y, offsetM, segmentIndex, stopIndex, patternIndex };
    stops[stopIndex] ??= { x, y, patternStops: [] };
    stops[stopIndex].patternStops.push(patternStop);
    return patternStop;
  }

  return {
    stops,
    addSample,
    findStopIndexes: (center, radiusM) => grid.findPointsWithin(center, radiusM).indexes,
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
