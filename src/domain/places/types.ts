import type { LandmarkCategory } from '@/domain/dataset/types';
import type { GeoPoint, LatLng } from '@/domain/geo/coordinates';

export interface PlaceRef extends GeoPoint {
  label: string;
  source: 'search' | 'gps' | 'pin' | 'saved';
  /** The parts of the label of a pin or a fix, so that it can be worded in any language. */
  address?: Address;
}

export type PlaceCategory = LandmarkCategory | 'street';

/**
 * `streetName` is the street that the query gave for the place. `landmarkName` locates a street's
 * point or one branch of a chain.
 */
export interface PlaceMatch extends PlaceRef, Address {
  /** Null for a pasted point. */
  category: PlaceCategory | null;
}

export interface Gazetteer {
  /**
   * Returns the places that `query` names, best first, or the point that it holds as coordinates,
   * a plus code or a link. Of similar matches, the nearer to `origin` leads.
   */
  search: (query: string, origin?: GeoPoint | null) => PlaceMatch[];
  /** Whether `query` is a full address, a point or a link, as opposed to typed words. */
  isPasted: (query: string) => boolean;
  /** Returns a few places that resemble a `query` for which `search` finds nothing. */
  suggest: (query: string, origin?: GeoPoint | null) => PlaceMatch[];
}

export interface Address {
  streetName: string | null;
  landmarkName: string | null;
  barangay: string | null;
  areaName: string;
}

export interface AddressIndex {
  /** Returns null when `point` is outside the covered area. */
  findAddress: (point: LatLng) => Address | null;
}
