import type { Feature } from 'geojson';

import type { RouteLine } from '@/domain/dataset/types';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { Leg, TripOption } from '@/domain/planner/types';
import type { WalkManeuver } from '@/domain/walking/types';

import { createLineFeature, createPointFeature } from './geoJson';
import { toMapLabel } from './mapLabel';
import { createCodeProperties } from './routeFeatures';

export type IsLegFaded = (legIndex: number) => boolean;

/** Returns the route whose colour and code `leg` is drawn with, if it has one. */
function getLegRoute(leg: Leg): RouteLine | null {
  switch (leg.kind) {
    case 'feeder':
    case 'walk':
      return null;
    case 'ride':
      return leg.route;
  }
}

function getManeuvers(leg: Leg): WalkManeuver[] {
  switch (leg.kind) {
    case 'feeder':
      return [];
    case 'walk':
      return leg.maneuvers;
    case 'ride':
      return [];
  }
}

export function createLegFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs.map((leg, legIndex) =>
    createLineFeature(leg.geometry, {
      kind: leg.kind,
      isFaded: isLegFaded(legIndex),
      color: getLegRoute(leg)?.color,
    }),
  );
}

/** Returns the rides of `options`. Their walks would only add clutter. */
export function createAlternativeFeatures(options: TripOption[]): Feature[] {
  return options.flatMap((option) =>
    getRideLegs(option).map((ride) =>
      createLineFeature(ride.geometry, { optionId: option.id, color: ride.route.color }),
    ),
  );
}

function findMidpoint(path: LatLng[]): LatLng {
  const ruler = createRuler(path[0]);
  const line = path.map(toLngLat);
  return fromLngLat(ruler.along(line, ruler.lineDistance(line) / 2));
}

/** Returns a route code at the midpoint of each ride that is not faded. */
export function createRideCodeFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs.flatMap((leg, legIndex) => {
    const route = getLegRoute(leg);
    if (!route || isLegFaded(legIndex)) return [];
    return createPointFeature(
      findMidpoint(leg.geometry),
      createCodeProperties(route.code, route.color),
    );
  });
}

/** Returns the stretch of each named street that the walks follow, to be labelled beside them. */
export function createWalkStreetFeatures(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  for (const leg of legs) {
    const maneuvers = getManeuvers(leg);
    if (maneuvers.length === 0) continue;
    const ruler = createRuler(leg.geometry[0]);
    const line = leg.geometry.map(toLngLat);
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
