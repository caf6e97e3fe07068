import type { Landmark } from '@/domain/dataset/types';
import { createPointGrid } from '@/domain/geo/pointGrid';
import type { PlanarPoint } from '@/domain/geo/projection';

import { MIN_WALK_M } from '../limits';
import type { PatternStop, Stop, TrackPoint } from './types';

const GRID_CELL_SIZE_M = 170;
const LANDMARK_RADIUS_M = 80;

export interface StopRegistry {
  stops: Stop[];
  /** Assigns `sample` to the stop at its position, which is created if there is none. */
  addSample: (sample: TrackPoint, patternIndex: number) => PatternStop;
  /** Assigns `landmark` to the stops around `position`. A major landmark replaces a minor one. */
  addLandmark: (landmark: Landmark, position: PlanarPoint) => void;
}

export function createStopRegistry(): StopRegistry {
  const stops: Stop[] = [];
  const grid = createPointGrid<Stop>(GRID_CELL_SIZE_M);

  function createStop(x: number, y: number): Stop {
    const stop: Stop = { x, y, stopIndex: stops.length, patternStops: [], landmark: null };
    stops.push(stop);
    grid.addPoint(stop);
    return stop;
  }

  return {
    stops,

    addSample(sample, patternIndex) {
      const { x, y, offsetM, segmentIndex } = sample;
      const stop =
        grid.findPointsWithin(sample, MIN_WALK_M)[0] ?? createStop(Math.round(x), Math.round(y));
      const patternStop = { x, y, offsetM, segmentIndex, stopIndex: stop.stopIndex, patternIndex };
      stop.patternStops.push(patternStop);
      return patternStop;
    },

    addLandmark(landmark, position) {
      for (const stop of grid.findPointsWithin(position, LANDMARK_RADIUS_M)) {
        if (!stop.landmark?.isMajor) stop.landmark = landmark;
      }
    },
  };
}
