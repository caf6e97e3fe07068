import { normalizeText } from '@/domain/places/normalizeText';
import type { PlaceRef } from '@/domain/places/types';

import { isSamePlace, type RecentSearch } from './recentSearch';
import { isSavedAs, type SavedPlace } from './savedPlace';

const MAX_RECENT_PLACE_COUNT = 5;

/** Returns the distinct endpoints of `recents` that are not among `savedPlaces`, newest first. */
export function listRecentPlaces(recents: RecentSearch[], savedPlaces: SavedPlace[]): PlaceRef[] {
  const places: PlaceRef[] = [];
  for (const place of recents.flatMap(({ from, to }) => [to, from])) {
    const isListed =
      savedPlaces.some((savedPlace) => isSavedAs(place, savedPlace)) ||
      places.some((other) => isSamePlace(other, place));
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
