import { readableColor } from 'color2k';
import type { Feature } from 'geojson';

import type { RouteLine } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import { createProjection } from '@/domain/geo/projection';

import { createLineFeature, createPointFeature } from './geoJson';
import { findMapSide, toMapLabel } from './mapLabel';

export function createRouteCodeFeature({ code, color }: RouteLine, point: LatLng): Feature {
  return createPointFeature(point, {
    code: toMapLabel(code),
    color,
    textColor: readableColor(color),
  });
}

export function createRouteLineFeature({ path, color }: RouteLine): Feature {
  return createLineFeature(path, { kind: 'route', color });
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

/** Puts each route's code at its vertex furthest from `hub`, where the fewest routes overlap. */
export function createOuterCodeFeatures(routes: RouteLine[], hub: LatLng): Feature[] {
  const { project } = createProjection(hub);
  return routes.map((route) => {
    const distancesM = route.path.map(project).map(({ x, y }) => Math.hypot(x, y));
    return createRouteCodeFeature(route, route.path[distancesM.indexOf(Math.max(...distancesM))]);
  });
}

/** Returns one line for each direction in which the route is driven. */
export function createDirectionFeatures(route: RouteLine): Feature[] {
  const paths =
    route.direction === 'bidirectional' ? [route.path, [...route.path].reverse()] : [route.path];
  return paths.map((path) => createRouteLineFeature({ ...route, path }));
}
