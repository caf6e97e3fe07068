import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/schemas';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { PlaceRef } from '@/domain/places/types';

import { addressSchema, isSamePoint } from './savedPlace';

const MAX_RECENT_COUNT = 20;

/** Covers the scatter of repeated location fixes and map pins at one spot. */
const SAME_PLACE_RADIUS_M = 25;

export const placeRefSchema = geoPointSchema.extend({
  label: z.string(),
  source: z.enum(['search', 'gps', 'pin', 'saved']),
  address: addressSchema.optional(),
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

/** Neighbours with different names are different places. A pin or a fix has no name of its own. */
export function isSamePlace(first: PlaceRef, second: PlaceRef): boolean {
  const sources = [first.source, second.source];
  if (sources.includes('saved')) return isSamePoint(first, second);
  if (sources.includes('search') && first.label !== second.label) return false;
  return measureDistanceM(toLatLng(first), toLatLng(second)) <= SAME_PLACE_RADIUS_M;
}

/** Puts `search` first, drops an earlier search of the same trip, and applies the limit. */
export function prependRecent(recents: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const otherTrips = recents.filter(
    ({ from, to }) => !isSamePlace(from, search.from) || !isSamePlace(to, search.to),
  );
  return [search, ...otherTrips].slice(0, MAX_RECENT_COUNT);
}

/** Puts `restored` back in order of time. A trip that was searched again meanwhile is kept once. */
export function mergeRecents(recents: RecentSearch[], restored: RecentSearch[]): RecentSearch[] {
  return sortRecents([...recents, ...restored]).reduceRight(prependRecent, []);
}
