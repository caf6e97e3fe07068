import type { Feature } from 'geojson';

import type { RouteLine } from '@/domain/dataset/types';
import type { LatLng } from '@/domain/geo/coordinates';

import { findQuantilePoint } from './quantilePoint';
import { createOuterCodeFeatures, createRouteLineFeature } from './routeFeatures';

/** The share of route vertices, on each side, that the opening view leaves out. */
const OUTER_VERTEX_FRACTION = 0.12;

export interface NetworkGeometry {
  /** Where the routes converge. */
  hub: LatLng;
  /** Opposite corners of the dense part of the network. */
  coreCorners: LatLng[];
  lines: Feature[];
  codes: Feature[];
}

export function createNetworkGeometry(routes: RouteLine[]): NetworkGeometry {
  const activeRoutes = routes.filter((route) => route.active);
  const vertices = routes.flatMap((route) => route.path);
  const hub = findQuantilePoint(vertices, 0.5);
  return {
    hub,
    coreCorners: [
      findQuantilePoint(vertices, OUTER_VERTEX_FRACTION),
      findQuantilePoint(vertices, 1 - OUTER_VERTEX_FRACTION),
    ],
    lines: activeRoutes.map(createRouteLineFeature),
    codes: createOuterCodeFeatures(activeRoutes, hub),
  };
}
