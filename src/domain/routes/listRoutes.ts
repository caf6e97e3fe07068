import type { AreaId, RouteLine } from '@/domain/dataset/types';
import type { LatLng } from '@/domain/geo/coordinates';
import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';

import type { RouteFeature, RouteSearchIndex } from './routeSearchIndex';
import { searchRoutes } from './searchRoutes';

export interface RouteFilter {
  query: string;
  /** Keeps the routes of this area and, for a town, the routes that pass through it. */
  areaId: AreaId | null;
  isAirconOnly: boolean;
  /** Keeps the routes within walking distance of this point. */
  nearPoint: LatLng | null;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = {
  query: '',
  areaId: null,
  isAirconOnly: false,
  nearPoint: null,
};

export interface RouteListItem {
  route: RouteLine;
  matchedFeatures: RouteFeature[];
  /** The straight-line distance from the filter's `nearPoint`. */
  distanceM: number | null;
}

/** Returns the active routes in the order 2, 3, 3B, 10, SIL. */
export function sortActiveRoutes(routes: RouteLine[]): RouteLine[] {
  return routes
    .filter((route) => route.active)
    .map((route) => ({
      route,
      key: route.code.replace(/\d+/g, (digits) => digits.padStart(6, '0')),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ route }) => route);
}

/**
 * Returns the routes that pass `filter`: best match first, then nearest, then in the given order.
 * Until the `index` is built, `query` and `nearPoint` have no effect.
 */
export function listRoutes(
  routes: RouteLine[],
  index: RouteSearchIndex | null,
  { query, areaId, isAirconOnly, nearPoint }: RouteFilter,
): RouteListItem[] {
  const matches = index && searchRoutes(index, query);
  const distancesM = index && nearPoint && index.findRoutesNear(nearPoint, MAX_ACCESS_WALK_M);
  const getScore = (route: RouteLine): number => matches?.get(route)?.score ?? 0;
  const getDistanceM = (route: RouteLine): number => distancesM?.get(route) ?? 0;

  return routes
    .filter(
      (route) =>
        areaId === null || route.area === areaId || index?.townIdsByRoute.get(route)?.has(areaId),
    )
    .filter((route) => !isAirconOnly || route.vehicleKinds.includes('modern'))
    .filter((route) => !matches || matches.has(route))
    .filter((route) => !distancesM || distancesM.has(route))
    .sort(
      (first, second) =>
        getScore(second) - getScore(first) || getDistanceM(first) - getDistanceM(second),
    )
    .map((route) => ({
      route,
      matchedFeatures: matches?.get(route)?.features ?? [],
      distanceM: distancesM?.get(route) ?? null,
    }));
}
