import type { Feature } from 'geojson';

import { fromLngLat, toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { PlaceRef } from '@/domain/places/types';
import type { Leg, TripOption } from '@/domain/planner/types';

import { createLineFeature, createPointFeature } from './geoJson';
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

/** Returns the endpoints, and the boarding and alighting stop of each ride. */
export function createMarkerFeatures(
  from: PlaceRef | null,
  to: PlaceRef | null,
  legs: Leg[],
  isLegFaded: IsLegFaded,
): Feature[] {
  const features: Feature[] = [];
  const shownLabels = new Set<string>();

  // A transfer, or a stop beside an endpoint, would otherwise show one name twice.
  function addMarker(place: PlaceRef, kind: string, isFaded: boolean, color?: string): void {
    const label = isFaded || shownLabels.has(place.label) ? '' : place.label;
    shownLabels.add(label);
    features.push(
      createPointFeature(toLatLng(place), { kind, label: toMapLabel(label), isFaded, color }),
    );
  }

  if (to) addMarker(to, 'destination', false);
  if (from) addMarker(from, 'origin', false);
  legs.forEach((leg, legIndex) => {
    if (leg.kind !== 'ride') return;
    const isFaded = isLegFaded(legIndex);
    addMarker(leg.from, 'stop', isFaded, leg.route.color);
    addMarker(leg.to, 'stop', isFaded, leg.route.color);
  });
  return features;
}
