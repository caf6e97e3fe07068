/**
 * A tricycle costs the same per metre as a walk, plus a constant. It therefore enters the planner's
 * search as a walk that is `TRICYCLE_BOARDING_M` longer than its road.
 */
import { toLatLng } from '@/domain/geo/coordinates';
import type { Walk, WalkTree } from '@/domain/walking/walkModel';

import { createQueryEndpoint, type Query, type QueryEndpoint } from '../query';
import { buildDriveTree, reverseDrive, type Drive } from './drives';

/** The walk that costs as much as one more jeep ride at the base fare: 23 points. */
export const TRICYCLE_BOARDING_M = 2300;

interface TricycleAccess extends Walk {
  drive: Drive;
}

export function isTricycleAccess(walk: Walk): walk is TricycleAccess {
  return 'drive' in walk;
}

function toTricycleAccess(drive: Drive | null): TricycleAccess | null {
  return (
    drive && {
      ...drive,
      drive,
      distanceM: TRICYCLE_BOARDING_M + drive.costM,
      getManeuvers: () => [],
    }
  );
}

function isStopUsable({ index, avoidedRouteIds }: Query, stopIndex: number): boolean {
  return index.stops[stopIndex].patternStops.some(
    ({ patternIndex }) => !avoidedRouteIds.includes(index.patterns[patternIndex].route.id),
  );
}

export function canWalkToRoute(query: Query, { walkTree, maxWalkM }: QueryEndpoint): boolean {
  const { stopIndexes, distancesM } = walkTree.nearbyStops;
  return stopIndexes.some(
    (stopIndex, index) => distancesM[index] <= maxWalkM && isStopUsable(query, stopIndex),
  );
}

/** Extends `endpoint` by tricycle to stops up to `slackM` further by road than the nearest. */
export function addTricycle(query: Query, endpoint: QueryEndpoint, slackM: number): QueryEndpoint {
  const { place, walkTree, maxWalkM } = endpoint;
  const { costsByStop, findDriveTo } = buildDriveTree(query.index, {
    root: toLatLng(place),
    isStopUsable: (stopIndex) => isStopUsable(query, stopIndex),
    slackM,
  });

  const distancesByStop = new Map<number, number>();
  costsByStop.forEach((costM, stopIndex) => {
    distancesByStop.set(stopIndex, Math.round(TRICYCLE_BOARDING_M + costM));
  });
  walkTree.nearbyStops.distancesM.forEach((walkM, index) => {
    if (walkM <= maxWalkM) distancesByStop.set(walkTree.nearbyStops.stopIndexes[index], walkM);
  });

  const limitWalk = (walk: Walk | null): Walk | null =>
    walk && walk.distanceM <= maxWalkM ? walk : null;
  const tree: WalkTree = {
    ...walkTree,
    nearbyStops: {
      stopIndexes: [...distancesByStop.keys()],
      distancesM: [...distancesByStop.values()],
    },
    findWalkTo: (point) =>
      limitWalk(walkTree.findWalkTo(point)) ?? toTricycleAccess(findDriveTo(point)),
    findWalkFrom: (point) =>
      limitWalk(walkTree.findWalkFrom(point)) ?? toTricycleAccess(reverseDrive(findDriveTo(point))),
  };
  return createQueryEndpoint(query.index, place, tree, Infinity);
}
