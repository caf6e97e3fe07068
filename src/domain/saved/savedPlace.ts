import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/schemas';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { Address, PlaceRef } from '@/domain/places/types';

/** A landmark that is tapped on the map has coordinates rounded to its tile's grid. */
const MAX_TILE_ERROR_M = 5;

export const addressSchema = z.object({
  streetName: z.string().nullable(),
  landmarkName: z.string().nullable(),
  barangay: z.string().nullable(),
  areaName: z.string(),
}) satisfies z.ZodType<Address>;

export const savedPlaceSchema = geoPointSchema.extend({
  id: z.string().min(1),
  label: z.string().min(1),
  /** For a search match, it starts with the match's name. */
  address: z.string(),
  /** For a pin or a fix, the parts from which `address` is worded in any language. */
  addressParts: addressSchema.optional(),
  createdAt: z.iso.datetime(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedAddress = Pick<SavedPlace, 'address' | 'addressParts'>;

export function toPlaceRef({ label, lat, lng }: SavedPlace): PlaceRef {
  return { label, lat, lng, source: 'saved' };
}

export function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** The tenants of one building share a point, so a search match must also agree in name. */
export function isSavedAs(place: PlaceRef, savedPlace: SavedPlace): boolean {
  if (place.source !== 'search') return isSamePoint(place, savedPlace);
  const distanceM = measureDistanceM(toLatLng(place), toLatLng(savedPlace));
  return distanceM <= MAX_TILE_ERROR_M && savedPlace.address.startsWith(place.label);
}

/**
 * Gives a reference to a saved place that place's current label. If the place was deleted and
 * another has taken its label, the reference becomes a pin.
 */
export function refreshSavedLabel(place: PlaceRef, savedPlaces: SavedPlace[]): PlaceRef {
  if (place.source !== 'saved') return place;
  const sameLabelPlace = savedPlaces.find(
    ({ label }) => label.toLowerCase() === place.label.toLowerCase(),
  );
  const savedPlace = [sameLabelPlace, ...savedPlaces].find(
    (other) => other && isSamePoint(other, place),
  );
  if (savedPlace) return toPlaceRef(savedPlace);
  return sameLabelPlace ? { ...place, source: 'pin' } : place;
}

/** Returns `places` oldest first. */
export function sortSavedPlaces(places: SavedPlace[]): SavedPlace[] {
  return [...places].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
