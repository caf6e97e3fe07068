import { createPointGrid } from '@/domain/geo/pointGrid';
import type { PlanarPoint } from '@/domain/geo/projection';

import { MIN_WALK_M } from '../limits';
import type { PatternStop, Stop, TrackPoint } from './types';

const GRID_CELL_SIZE_M = 170;

export interface StopRegistry {
  stops: Stop[];
  /** Assigns `sample` to the stop at its position, which is created if there is none. */
  addSample: (sample: TrackPoint, patternIndex: number) => PatternStop;
  findStopsWithin: (center: PlanarPoint, radiusM: number) => Stop[];
}

export function createStopRegistry(): StopRegistry {
  const stops: Stop[] = [];
  const grid = createPointGrid<Stop>(GRID_CELL_SIZE_M);

  function createStop(x: number, y: number): Stop {
    const stop: Stop = { x, y, stopIndex: stops.length, patternStops: [] };
    stops.push(stop);
    grid.addPoint(stop);
    return stop;
  }

  function addSample(sample: TrackPoint, patternIndex: number): PatternStop {
    const { x, y, offsetM, segmentIndex } = sample;
    const stop =
      grid.findPointsWithin(sample, MIN_WALK_M)[0] ?? createStop(Math.round(x), Math.round(y));
    const patternStop = { x, y, offsetM, segmentIndex, stopIndex: stop.stopIndex, patternIndex };
    stop.patternStops.push(patternStop);
    return patternStop;
  }

  return { stops, addSample, findStopsWithin: grid.findPointsWithin };
}
