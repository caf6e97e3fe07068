import type { Dataset } from '@/domain/dataset/types';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import type { Projection } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { WALK_COST_PER_M } from '../cost';
import type { StopRegistry } from './stopRegistry';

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
