import type { Area, AreaId, Dataset, Landmark, LandmarkCategory } from '@/domain/dataset/types';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import type { PlaceCategory, PlaceMatch, PlaceRef } from './types';

/** A landmark, a street or a barangay. */
export interface NamedPlace extends Omit<Landmark, 'category' | 'isMajor'> {
  category: PlaceCategory;
}

/** Returns null outside `areas`: a map pack has its own version and may cover a dropped area. */
export function toPlaceMatch(place: NamedPlace, areas: Area[]): PlaceMatch | null {
  const { name: label, lat, lng, category, barangay } = place;
  const areaName = areas.find(({ id }) => id === place.area)?.name;
  if (areaName === undefined) return null;
  return {
    label,
    lat,
    lng,
    source: 'search',
    category,
    streetName: null,
    landmarkName: null,
    barangay,
    areaName,
  };
}

/** Drops every field that a match or a waypoint adds to a place. */
export function toPlainPlace({ label, lat, lng, source }: PlaceRef): PlaceRef {
  return { label, lat, lng, source };
}

interface LandmarkFilter {
  category: LandmarkCategory;
  /** Every area, if omitted. */
  areaId?: AreaId;
}

/** Lists landmarks nearest first. Without `origin`, the major ones lead. */
export function listLandmarks(
  { landmarks, areas }: Dataset,
  { category, areaId }: LandmarkFilter,
  origin: GeoPoint | null,
): PlaceMatch[] {
  const computeSortKey = (landmark: Landmark): number =>
    origin ? measureDistanceM(toLatLng(origin), toLatLng(landmark)) : Number(!landmark.isMajor);
  return landmarks
    .filter((landmark) => landmark.category === category && (!areaId || landmark.area === areaId))
    .map((landmark) => ({ landmark, sortKey: computeSortKey(landmark) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .flatMap(({ landmark }) => toPlaceMatch(landmark, areas) ?? []);
}
