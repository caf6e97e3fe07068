import type { Area } from '@/domain/dataset/types';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { findArea } from '@/domain/places/coverage';

import { MIN_ENDPOINT_DISTANCE_M } from './limits';
import type { Endpoint } from './types';

export type EndpointError = { kind: 'tooClose' } | { kind: 'outsideArea'; endpoint: Endpoint };

export function areEndpointsTooClose(from: GeoPoint, to: GeoPoint): boolean {
  return measureDistanceM(toLatLng(from), toLatLng(to)) <= MIN_ENDPOINT_DISTANCE_M;
}

export function validateEndpoints(
  areas: Area[],
  from: GeoPoint,
  to: GeoPoint,
): EndpointError | null {
  if (!findArea(areas, toLatLng(from))) return { kind: 'outsideArea', endpoint: 'from' };
  if (!findArea(areas, toLatLng(to))) return { kind: 'outsideArea', endpoint: 'to' };
  return areEndpointsTooClose(from, to) ? { kind: 'tooClose' } : null;
}
