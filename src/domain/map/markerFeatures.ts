import type { Feature } from 'geojson';

import { computeBounds } from '@/domain/geo/bounds';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { PlaceRef } from '@/domain/places/types';
import { getFullLabel } from '@/domain/planner/options/waypoints';
import { isRideLeg } from '@/domain/planner/tripOption';
import type { Leg, Waypoint } from '@/domain/planner/types';

import { computeMetresPerDp, computeZoom, MAX_ZOOM } from './camera';
import { createPointFeature } from './geoJson';
import { findMapSide, toMapLabel } from './mapLabel';
import type { IsLegFaded } from './tripFeatures';

/** Markers that are fewer dp apart than this would seem to have each other's labels. */
const MIN_LABEL_SEPARATION = 40;

interface Marker {
  kind: 'origin' | 'destination' | 'stop';
  place: PlaceRef | Waypoint;
  isFaded: boolean;
  color?: string;
}

/** Omits an end that is already marked, as an endpoint of the trip or as a ride's stop. */
function listFeederStops(legs: Leg[], legIndex: number): PlaceRef[] {
  const { from, to } = legs[legIndex];
  const isUnmarked = (adjacentLeg: Leg | undefined): boolean =>
    adjacentLeg !== undefined && !isRideLeg(adjacentLeg);
  return [
    ...(isUnmarked(legs[legIndex - 1]) ? [from] : []),
    ...(isUnmarked(legs[legIndex + 1]) ? [to] : []),
  ];
}

function listStops(legs: Leg[], isLegFaded: IsLegFaded): Marker[] {
  return legs.flatMap((leg, legIndex): Marker[] => {
    const isFaded = isLegFaded(legIndex);
    switch (leg.kind) {
      case 'walk':
        return [];
      case 'feeder':
        return listFeederStops(legs, legIndex).map((place) => ({ kind: 'stop', place, isFaded }));
      case 'ride':
        return [leg.from, leg.to].map((place) => ({
          kind: 'stop',
          place,
          isFaded,
          color: leg.route.color,
        }));
    }
  });
}

function getMarkerName({ place }: Marker): string {
  return 'roadside' in place ? getFullLabel(place) : place.label;
}

/** An endpoint is named once it is clear of every stop: the rider already knows its name. */
function computeLabelMinZoom({ kind, place }: Marker, stops: Marker[]): number {
  if (kind === 'stop' || stops.length === 0) return 0;
  const distancesM = stops.map((stop) => measureDistanceM(toLatLng(place), toLatLng(stop.place)));
  const zoom = computeZoom(place.lat, Math.min(...distancesM) / MIN_LABEL_SEPARATION);
  return Math.floor(Math.min(zoom, MAX_ZOOM));
}

/** Returns the boarding and alighting stop of each vehicle, then the endpoints. */
export function createMarkerFeatures(
  from: PlaceRef | null,
  to: PlaceRef | null,
  legs: Leg[],
  isLegFaded: IsLegFaded,
): Feature[] {
  const stops = listStops(legs, isLegFaded);
  const markers = [...stops];
  if (from) markers.push({ kind: 'origin', place: from, isFaded: false });
  if (to) markers.push({ kind: 'destination', place: to, isFaded: false });

  const bounds = computeBounds([
    ...markers.map(({ place }) => toLatLng(place)),
    ...legs.flatMap((leg) => leg.geometry),
  ]);
  return markers.map((marker) => {
    const { place, ...properties } = marker;
    // The two stops of a transfer often share a name, as do an endpoint and its stop.
    const labelledMarker = markers.find(
      (other) => !other.isFaded && getMarkerName(other) === getMarkerName(marker),
    );
    return createPointFeature(toLatLng(place), {
      ...properties,
      label: marker === labelledMarker ? toMapLabel(place.label) : '',
      side: findMapSide(toLatLng(place), bounds),
      labelMinZoom: computeLabelMinZoom(marker, stops),
    });
  });
}

export interface UserPosition {
  point: LatLng;
  /** Degrees clockwise from north; null while the direction of travel is unknown. */
  headingDeg: number | null;
  accuracyM: number;
}

export function createPositionFeature({ point, headingDeg, accuracyM }: UserPosition): Feature {
  return createPointFeature(point, {
    kind: 'position',
    accuracyRadiusAtMaxZoom: accuracyM / computeMetresPerDp(point[0], MAX_ZOOM),
    ...(headingDeg !== null && { headingDeg }),
  });
}
