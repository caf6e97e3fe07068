import type { LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { createPointGrid } from '@/domain/geo/pointGrid';
import {
  createProjection,
  measurePlanarDistanceM,
  type PlanarPoint,
} from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';

import type { NearbyStops, Walk, WalkModel, WalkRouter } from './walkModel';

const GRID_CELL_SIZE_M = 250;
const STOPS_PER_SLICE = 1000;

export function findStraightLineWalk(from: LatLng, to: LatLng, maxDistanceM: number): Walk | null {
  const distanceM = measureDistanceM(from, to);
  if (distanceM > maxDistanceM) return null;
  return { distanceM, geometry: [from, to], isStraightLine: true, getManeuvers: () => [] };
}

function* buildRouter(stops: LatLng[]): IncrementalTask<WalkRouter> {
  const { project } = createProjection(stops[0] ?? [0, 0]);
  const grid = createPointGrid(GRID_CELL_SIZE_M);
  const positions: PlanarPoint[] = [];
  for (let stopIndex = 0; stopIndex < stops.length; stopIndex++) {
    positions.push(project(stops[stopIndex]));
    grid.addPoint(positions[stopIndex]);
    if (stopIndex % STOPS_PER_SLICE === 0) yield;
  }

  function findStopsAround(center: LatLng, maxDistanceM: number): NearbyStops {
    const { indexes, distancesM } = grid.findPointsWithin(project(center), maxDistanceM);
    return { stopIndexes: indexes, distancesM };
  }

  return {
    measureStopWalkM(fromIndex, toIndex, maxDistanceM) {
      const distanceM = Math.round(
        measurePlanarDistanceM(positions[fromIndex], positions[toIndex]),
      );
      return distanceM <= maxDistanceM ? distanceM : Infinity;
    },
    buildWalkTree: (root, maxDistanceM) => ({
      nearbyStops: findStopsAround(root, maxDistanceM),
      findWalkTo: (point) => findStraightLineWalk(root, point, maxDistanceM),
      findWalkFrom: (point) => findStraightLineWalk(point, root, maxDistanceM),
    }),
    findWalk: findStraightLineWalk,
    findDirectWalk: findStraightLineWalk,
    streets: null,
  };
}

export const straightLineWalkModel: WalkModel = { buildRouter };
