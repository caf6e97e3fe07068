import { createPointGrid } from '@/domain/geo/pointGrid';
import type { PlanarPoint } from '@/domain/geo/projection';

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
