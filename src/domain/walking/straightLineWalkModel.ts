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

const GRID_CELL_SIZE_M = 300;
const STOPS_PER_SLICE = 1000;

interface StopPoint extends PlanarPoint {
  stopIndex: number;
}

export function findStraightLineWalk(from: LatLng, to: LatLng, maxDistanceM: number): Walk | null {
  const distanceM = measureDistanceM(from, to);
  if (distanceM > maxDistanceM) return null;
  return { distanceM, geometry: [from, to], isStraightLine: true, getManeuvers: () => [] };
}

function* buildRouter(stops: LatLng[]): IncrementalTask<WalkRouter> {
  const { project } = createProjection(stops[0] ?? [0, 0]);
  const grid = createPointGrid<StopPoint>(GRID_CELL_SIZE_M);
  const stopPoints: StopPoint[] = [];
  for (let stopIndex = 0; stopIndex < stops.length; stopIndex++) {
    const { x, y } = project(stops[stopIndex]);
    stopPoints.push({ x: Math.round(x), y: Math.round(y), stopIndex });
    grid.addPoint(stopPoints[stopIndex]);
    if (stopIndex % STOPS_PER_SLICE === 0) yield;
  }

  function findStopsAround(center: PlanarPoint, maxDistanceM: number): NearbyStops {
    const points = grid.findPointsWithin(center, maxDistanceM);
    const stopIndexes = new Array<number>(points.length);
    const distancesM = new Array<number>(points.length);
    for (let index = 0; index < points.length; index++) {
      stopIndexes[index] = points[index].stopIndex;
      distancesM[index] = Math.round(measurePlanarDistanceM(center, points[index]));
    }
    return { stopIndexes, distancesM };
  }

  return {
    findNearbyStops: (stopIndex, maxDistanceM) =>
      findStopsAround(stopPoints[stopIndex], maxDistanceM),
    buildWalkTree: (root, maxDistanceM) => ({
      nearbyStops: findStopsAround(project(root), maxDistanceM),
      findWalkTo: (point) => findStraightLineWalk(root, point, maxDistanceM),
      findDirectWalk: (point) => findStraightLineWalk(root, point, maxDistanceM),
      findWalkFrom: (point) => findStraightLineWalk(point, root, maxDistanceM),
    }),
    findWalk: findStraightLineWalk,
  };
}

export const straightLineWalkModel: WalkModel = { buildRouter };
