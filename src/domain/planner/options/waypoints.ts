import type { PlaceRef } from '@/domain/places/types';

import type { Track, TrackPoint } from '../network/types';
import type { RouteIndex } from '../routeIndex';
import type { Waypoint } from '../types';

const LANDMARK_RADIUS_M = 150;

function findStreetName({ streets }: Track, { segmentIndex }: TrackPoint): string | null {
  return streets.filter((street) => street.startIndex <= segmentIndex).pop()?.name ?? null;
}

export function buildEndpointWaypoint({ label, lat, lng, source }: PlaceRef): Waypoint {
  return { label, lat, lng, source, streetName: null, landmarkName: null };
}

export function buildTrackWaypoint(index: RouteIndex, track: Track, point: TrackPoint): Waypoint {
  const [lat, lng] = index.projection.unproject(point);
  const streetName = findStreetName(track, point);
  const landmarkName =
    index.landmarkIndex.findLandmark([lat, lng], LANDMARK_RADIUS_M)?.name ?? null;
  const label = landmarkName ?? streetName ?? '';
  return { label, lat, lng, source: 'pin', streetName, landmarkName };
}
