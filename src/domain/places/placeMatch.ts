import type { Area, Landmark } from '@/domain/dataset/types';

import type { PlaceMatch } from './types';

/** A landmark, a street or a barangay. */
export interface NamedPlace extends Omit<Landmark, 'category' | 'isMajor'> {
  category: PlaceMatch['category'];
}

/** Returns null outside `areas`: a map pack has its own version and may cover a dropped area. */
export function toPlaceMatch(
  place: NamedPlace,
  areas: Area[],
  landmarkName: string | null = null,
): PlaceMatch | null {
  const { name: label, lat, lng, category, barangay } = place;
  const areaName = areas.find(({ id }) => id === place.area)?.name;
  if (areaName === undefined) return null;
  return { label, lat, lng, source: 'search', category, landmarkName, barangay, areaName };
}
