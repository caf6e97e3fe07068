import type { Feature, GeoJsonProperties } from 'geojson';

import type { VehicleKind } from '@/domain/dataset/types';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { isWalkLeg, getRouteRides } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';

import { createLineFeature, createPointFeature } from './geoJson';
import { toMapLabel } from './mapLabel';
import { createCodeProperties } from './routeFeatures';

const VEHICLE_KINDS: VehicleKind[] = ['traditional', 'modern'];

export type IsLegFaded = (legIndex: number) => boolean;

function getLineProperties(leg: Leg): GeoJsonProperties {
  switch (leg.kind) {
    case 'walk':
      return null;
    case 'ride':
      return { color: leg.route.color };
    case 'feeder':
      return { isStraightLine: leg.isStraightLine };
  }
}

/** Names the jeep of each vehicle kind, so that the map stays true when the rider switches. */
function formatRideCode(ride: RideLeg): string {
  const codes = VEHICLE_KINDS.flatMap((kind) => getRouteRides(ride, kind).at(0)?.route.code ?? []);
  return [...new Set(codes)].join('/');
}

/** Returns null for a leg without a vehicle. */
function getVehicleProperties(leg: Leg): GeoJsonProperties {
  switch (leg.kind) {
    case 'walk':
      return null;
    case 'ride':
      return createCodeProperties(formatRideCode(leg), leg.route.color);
    case 'feeder':
      return { mode: leg.mode };
  }
}

export function createLegFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs.map((leg, legIndex) =>
    createLineFeature(leg.geometry, {
      kind: leg.kind,
      isFaded: isLegFaded(legIndex),
      ...getLineProperties(leg),
    }),
  );
}

/** Returns the rides and feeder legs of `options`. Their walks would only add clutter. */
export function createAlternativeFeatures(options: TripOption[]): Feature[] {
  return options.flatMap(({ id, legs }) =>
    legs.flatMap((leg) => {
      const properties = getVehicleProperties(leg);
      return properties ? createLineFeature(leg.geometry, { optionId: id, ...properties }) : [];
    }),
  );
}

function findMidpoint(path: LatLng[]): LatLng {
  const ruler = createRuler(path[0]);
  const line = path.map(toLngLat);
  return fromLngLat(ruler.along(line, ruler.lineDistance(line) / 2));
}

/** Returns a route code or a vehicle's icon at the midpoint of each leg that is not faded. */
export function createVehicleFeatures(legs: Leg[], isLegFaded: IsLegFaded): Feature[] {
  return legs.flatMap((leg, legIndex) => {
    const properties = getVehicleProperties(leg);
    if (!properties || isLegFaded(legIndex)) return [];
    return createPointFeature(findMidpoint(leg.geometry), properties);
  });
}

/** Returns the stretch of each named street that the walks follow, to be labelled beside them. */
export function createWalkStreetFeatures(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  for (const { geometry, maneuvers } of legs.filter(isWalkLeg)) {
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
