import type { Feature, Point } from 'geojson';

import { findMinBy } from '@/domain/collections';
import type { LandmarkCategory, RouteLine } from '@/domain/dataset/types';
import { fromLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { snapToPath, measureDistanceM } from '@/domain/geo/distance';

/** A five-minute walk. */
export const NEARBY_RADIUS_M = 400;

const DISTANT_ROUTE_COUNT = 3;

export interface MapPress {
  point: LatLng;
  /** The pressable features that are drawn within a finger's width of `point`. */
  features: Feature[];
}

export type MapSelection =
  | {
      kind: 'place';
      point: LatLng;
      /** Null for a point without a landmark. */
      name: string | null;
      /** Also null for a place of Mapbox's style. */
      category: LandmarkCategory | null;
    }
  | { kind: 'routes'; point: LatLng; routeIds: string[] };

interface PressableProperties {
  routeId?: string;
  optionId?: string;
  name?: string;
  fullName?: string;
  category?: LandmarkCategory;
}

function getProperties(feature: Feature): PressableProperties {
  return feature.properties ?? {};
}

function isPointFeature(feature: Feature): feature is Feature<Point> {
  return feature.geometry.type === 'Point';
}

function getPoint({ geometry }: Feature<Point>): LatLng {
  return fromLngLat(geometry.coordinates as LngLat);
}

/** The nearest landmark or route code takes precedence over the route lines under it. */
export function resolveMapPress({ point, features }: MapPress): MapSelection | null {
  const symbols = features.filter(isPointFeature);
  if (symbols.length === 0) {
    // A line that crosses a tile boundary is reported once for each tile.
    const routeIds = new Set(features.flatMap((feature) => getProperties(feature).routeId ?? []));
    return routeIds.size > 0 ? { kind: 'routes', point, routeIds: [...routeIds] } : null;
  }

  const symbol = findMinBy(symbols, (feature) => measureDistanceM(point, getPoint(feature)));
  const { routeId, name = null, fullName = name, category = null } = getProperties(symbol);
  return routeId
    ? { kind: 'routes', point, routeIds: [routeId] }
    : { kind: 'place', point: getPoint(symbol), name: fullName, category };
}

export function findPressedOptionId({ features }: MapPress): string | undefined {
  return features.map((feature) => getProperties(feature).optionId).find(Boolean);
}

interface NearbyRoute {
  route: RouteLine;
  /** In a straight line; 0 for a route that was pressed. */
  distanceM: number;
}

/**
 * Returns the pressed routes. For a place, returns the active routes within `NEARBY_RADIUS_M`,
 * nearest first, or the nearest few if there are none.
 */
export function listSelectionRoutes(routes: RouteLine[], selection: MapSelection): NearbyRoute[] {
  if (selection.kind === 'routes') {
    return routes
      .filter(({ id }) => selection.routeIds.includes(id))
      .map((route) => ({ route, distanceM: 0 }));
  }

  const sortedRoutes = routes
    .filter((route) => route.active)
    .map((route) => ({ route, distanceM: snapToPath(route.path, selection.point).distanceM }))
    .sort((a, b) => a.distanceM - b.distanceM);
  const nearbyRoutes = sortedRoutes.filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M);
  return nearbyRoutes.length > 0 ? nearbyRoutes : sortedRoutes.slice(0, DISTANT_ROUTE_COUNT);
}
