import { readableColor } from 'color2k';
import type { Feature, GeoJsonProperties } from 'geojson';

import type { RouteLine } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import { createProjection } from '@/domain/geo/projection';

import { findQuantilePoint } from './camera';
import { createLineFeature, createPointFeature } from './geoJson';
import { findMapSide, toMapLabel } from './mapLabel';

/** Returns the properties that a route code layer reads. */
export function createCodeProperties(code: string, color: string): GeoJsonProperties {
  return { code: toMapLabel(code), color, textColor: readableColor(color) };
}

function createRouteLineFeature({ id, path, color }: RouteLine): Feature {
  return createLineFeature(path, { kind: 'route', routeId: id, color });
}

export function createTerminalFeatures({ terminals, path, color }: RouteLine): Feature[] {
  return terminals.map(({ name, pathIndex }) =>
    createPointFeature(path[pathIndex], {
      kind: 'stop',
      label: toMapLabel(name),
      side: findMapSide(path[pathIndex], computeBounds(path)),
      labelMinZoom: 0,
      isFaded: false,
      color,
    }),
  );
}

/** Puts each route's code at its vertex furthest from `medianPoint`, where the fewest routes overlap. */
function createOuterCodeFeatures(routes: RouteLine[], medianPoint: LatLng): Feature[] {
  const { project } = createProjection(medianPoint);
  return routes.map(({ id, code, color, path }) => {
    const distancesM = path.map(project).map(({ x, y }) => Math.hypot(x, y));
    const point = path[distancesM.indexOf(Math.max(...distancesM))];
    return createPointFeature(point, { routeId: id, ...createCodeProperties(code, color) });
  });
}

/** Returns one line for each direction in which the route is driven. */
export function createDirectionFeatures(route: RouteLine): Feature[] {
  const paths =
    route.direction === 'bidirectional' ? [route.path, [...route.path].reverse()] : [route.path];
  return paths.map((path) => createRouteLineFeature({ ...route, path }));
}

/** The share of route vertices, on each side, that the opening view leaves out. */
const OUTER_VERTEX_FRACTION = 0.12;

export interface NetworkGeometry {
  /** The median of the route vertices, which is where the routes converge. */
  medianPoint: LatLng;
  /** Opposite corners of the dense part of the network. */
  coreCorners: LatLng[];
  lines: Feature[];
  codes: Feature[];
}

export function createNetworkGeometry(routes: RouteLine[]): NetworkGeometry {
  const activeRoutes = routes.filter((route) => route.active);
  const vertices = routes.flatMap((route) => route.path);
  const medianPoint = findQuantilePoint(vertices, 0.5);
  return {
    medianPoint,
    coreCorners: [
      findQuantilePoint(vertices, OUTER_VERTEX_FRACTION),
      findQuantilePoint(vertices, 1 - OUTER_VERTEX_FRACTION),
    ],
    lines: activeRoutes.map(createRouteLineFeature),
    codes: createOuterCodeFeatures(activeRoutes, medianPoint),
  };
}
