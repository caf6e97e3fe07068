import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/schemas';
import type { PlaceRef } from '@/domain/places/types';

import { isSameLocation } from './savedPlace';

const MAX_RECENT_COUNT = 20;

const placeRefSchema = geoPointSchema.extend({
  label: z.string(),
  source: z.enum(['search', 'gps', 'pin', 'saved']),
}) satisfies z.ZodType<PlaceRef>;

export const recentSearchSchema = z.object({
  id: z.string().min(1),
  from: placeRefSchema,
  to: placeRefSchema,
  searchedAt: z.iso.datetime(),
});

export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Returns `recents` newest first. */
export function sortRecents(recents: RecentSearch[]): RecentSearch[] {
  return [...recents].sort((a, b) => Date.parse(b.searchedAt) - Date.parse(a.searchedAt));
}

/** Puts `search` first, drops an earlier search of the same trip, and applies the limit. */
export function prependRecent(recents: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const otherTrips = recents.filter(
    ({ from, to }) => !isSameLocation(from, search.from) || !isSameLocation(to, search.to),
  );
  return [search, ...otherTrips].slice(0, MAX_RECENT_COUNT);
}
