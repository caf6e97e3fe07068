import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/schemas';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { PlaceRef } from '@/domain/places/types';

/** Covers the scatter of repeated location fixes and map pins at one spot. */
const SAME_LOCATION_RADIUS_M = 25;

export const savedPlaceSchema = geoPointSchema.extend({
  id: z.string().min(1),
  label: z.string().min(1),
  address: z.string(),
  createdAt: z.iso.datetime(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export function toPlaceRef({ label, lat, lng }: SavedPlace): PlaceRef {
  return { label, lat, lng, source: 'saved' };
}

export function isSameLocation(first: GeoPoint, second: GeoPoint): boolean {
  return measureDistanceM(toLatLng(first), toLatLng(second)) <= SAME_LOCATION_RADIUS_M;
}

/** Returns `places` oldest first. */
export function sortSavedPlaces(places: SavedPlace[]): SavedPlace[] {
  return [...places].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
