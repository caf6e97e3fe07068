import type { Dataset, LandmarkCategory } from '@/domain/dataset/types';
import { normalizeText } from '@/domain/places/normalizeText';
import { toPlaceMatch } from '@/domain/places/placeMatch';
import type { PlaceMatch, PlaceRef } from '@/domain/places/types';

import type { RecentSearch } from './recentSearch';
import { isSameLocation, type SavedPlace } from './savedPlace';

const MAX_RECENT_PLACE_COUNT = 5;

/** Returns the distinct endpoints of `recents` that are not among `savedPlaces`, newest first. */
export function listRecentPlaces(recents: RecentSearch[], savedPlaces: SavedPlace[]): PlaceRef[] {
  const places: PlaceRef[] = [];
  for (const place of recents.flatMap(({ from, to }) => [to, from])) {
    const isListed = [...savedPlaces, ...places].some((other) => isSameLocation(other, place));
    // A past location fix is where the rider was, not a place that they chose.
    if (!isListed && place.source !== 'gps') places.push(place);
  }
  return places.slice(0, MAX_RECENT_PLACE_COUNT);
}

/** Returns the saved places whose label contains `query` at the start of a word. */
export function filterSavedPlaces(savedPlaces: SavedPlace[], query: string): SavedPlace[] {
  const prefix = normalizeText(query);
  if (prefix === '') return [];
  return savedPlaces.filter(({ label }) => ` ${normalizeText(label)}`.includes(` ${prefix}`));
}

export function listMajorPlaces(dataset: Dataset, category: LandmarkCategory): PlaceMatch[] {
  return dataset.landmarks
    .filter((landmark) => landmark.isMajor && landmark.category === category)
    .flatMap((landmark) => toPlaceMatch(landmark, dataset.areas) ?? []);
}
