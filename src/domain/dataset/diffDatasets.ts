import { zLandmark } from '@/api/zod.gen';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { findFareRule } from './fareRules';
import type { Dataset, FareRule, Landmark, RouteLine } from './types';

/** The differences that a rider notices. An inactive route counts as absent. */
export interface DatasetChanges {
  addedRouteCount: number;
  changedRouteCount: number;
  removedRouteCount: number;
  haveFaresChanged: boolean;
  haveLandmarksChanged: boolean;
}

const ROUTE_FIELDS: (keyof RouteLine)[] = [
  'code',
  'name',
  'signboard',
  'vehicleKinds',
  'path',
  'direction',
  'fareZoneId',
];
const FARE_FIELDS: (keyof FareRule)[] = ['baseFare', 'baseKm', 'perKm', 'minFare'];
const LANDMARK_FIELDS = zLandmark.keyof().options;

function differInFields<Item>(first: Item, second: Item, fields: (keyof Item & string)[]): boolean {
  return JSON.stringify(first, fields) !== JSON.stringify(second, fields);
}

function indexActiveRoutes({ routes }: Dataset): Map<string, RouteLine> {
  return new Map(routes.filter((route) => route.active).map((route) => [route.id, route]));
}

function* areLandmarksEqual(first: Landmark[], second: Landmark[]): IncrementalTask<boolean> {
  if (first.length !== second.length) return false;
  for (const [index, landmark] of first.entries()) {
    if (differInFields(landmark, second[index], LANDMARK_FIELDS)) return false;
    yield;
  }
  return true;
}

export function* diffDatasets(previous: Dataset, next: Dataset): IncrementalTask<DatasetChanges> {
  const previousRoutes = indexActiveRoutes(previous);
  const nextRoutes = indexActiveRoutes(next);

  let changedRouteCount = 0;
  for (const route of nextRoutes.values()) {
    const previousRoute = previousRoutes.get(route.id);
    if (previousRoute && differInFields(previousRoute, route, ROUTE_FIELDS)) changedRouteCount++;
    yield;
  }

  return {
    addedRouteCount: [...nextRoutes.keys()].filter((id) => !previousRoutes.has(id)).length,
    changedRouteCount,
    removedRouteCount: [...previousRoutes.keys()].filter((id) => !nextRoutes.has(id)).length,
    haveFaresChanged: next.fareRules.some((rule) => {
      const previousRule = findFareRule(previous.fareRules, rule.zoneId, rule.vehicleKind);
      return previousRule && differInFields(previousRule, rule, FARE_FIELDS);
    }),
    haveLandmarksChanged: !(yield* areLandmarksEqual(previous.landmarks, next.landmarks)),
  };
}
