import type { Feature } from 'geojson';

import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { Leg, TripOption } from '@/domain/planner/types';

import { createLineFeature } from './geoJson';
import { toMapLabel } from './mapLabel';
import { createRouteCodeFeature } from './routeFeatures';

export type IsLegFaded = (legIndex: number) => boolean;

export function createLegFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs.map((leg, legIndex) =>
    createLineFeature(leg.geometry, {
      kind: leg.kind,
      isFaded: isLegFaded(legIndex),
      ...(leg.kind === 'ride' && { color: leg.route.color }),
    }),
  );
}

/** Returns the rides of `options`. Their walks would only add clutter. */
export function createAlternativeFeatures(options: TripOption[]): Feature[] {
  return options.flatMap(({ id, legs }) =>
    legs
      .filter((leg) => leg.kind === 'ride')
      .map((ride) => createLineFeature(ride.geometry, { optionId: id, color: ride.route.color })),
  );
}

function findMidpoint(path: LatLng[]): LatLng {
  const ruler = createRuler(path[0]);
  const line = path.map(toLngLat);
  return fromLngLat(ruler.along(line, ruler.lineDistance(line) / 2));
}

/** Returns a route code at the midpoint of each ride that is not faded. */
export function createRideCodeFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs
    .filter((_, legIndex) => !isLegFaded(legIndex))
    .filter((leg) => leg.kind === 'ride')
    .map((ride) => createRouteCodeFeature(ride.route, findMidpoint(ride.geometry)));
}

/** Returns the stretch of each named street that the walks follow, to be labelled beside them. */
export function createWalkStreetFeatures(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  for (const { geometry, maneuvers } of legs.filter((leg) => leg.kind === 'walk')) {
    const ruler = createRuler(geometry[0]);
    const line = geometry.map(toLngLat);
    let startM = 0;
    for (const { streetName, distanceM } of maneuvers) {
      const path = ruler.lineSliceAlong(startM, startM + distanceM, line).map(fromLngLat);
      if (streetName && path.length > 1) {
        features.push(createLineFeature(path, { name: toMapLabel(streetName) }));
      }
      startM += distanceM;
    }
  }
  return features;
}
