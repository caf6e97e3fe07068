import type { LatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';

import type { Track, TrackPoint } from '../network/types';
import type { RouteIndex } from '../routeIndex';
import type { Waypoint } from '../types';

const LANDMARK_RADIUS_M = 130;

/** A landmark a block away still locates a point better than the name of a long street. */
const FALLBACK_LANDMARK_RADIUS_M = 220;

function findLandmarkName({ landmarkIndex }: RouteIndex, point: LatLng): string | null {
  const landmark =
    landmarkIndex.findLandmark(point, LANDMARK_RADIUS_M) ??
    landmarkIndex.findLandmark(point, FALLBACK_LANDMARK_RADIUS_M);
  return landmark?.name ?? null;
}

function findStreetName({ streets }: Track, { segmentIndex }: TrackPoint): string | null {
  return streets.filter((street) => street.startIndex <= segmentIndex).pop()?.name ?? null;
}

export function buildEndpointWaypoint({ label, lat, lng, source }: PlaceRef): Waypoint {
  return { label, lat, lng, source, streetName: null, landmarkName: null };
}

export function buildTrackWaypoint(index: RouteIndex, track: Track, point: TrackPoint): Waypoint {
  const [lat, lng] = index.projection.unproject(point);
  const streetName = findStreetName(track, point);
  const landmarkName = findLandmarkName(index, [lat, lng]);
  const label = landmarkName ?? streetName ?? '';
  return { label, lat, lng, source: 'pin', streetName, landmarkName };
}
