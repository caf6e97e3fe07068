import type { LandmarkCategory } from '@/domain/dataset/types';
import type { GeoPoint, LatLng } from '@/domain/geo/coordinates';

export interface PlaceRef extends GeoPoint {
  label: string;
  source: 'search' | 'gps' | 'pin' | 'saved';
}

export interface PlaceMatch extends PlaceRef {
  category: LandmarkCategory | 'street';
  /** A landmark that locates a street's point or one branch of a chain. */
  landmarkName: string | null;
  barangay: string | null;
  areaName: string;
}

export interface Gazetteer {
  /** Returns the matches of `query`, best first. Of equal matches, the nearer to `origin` leads. */
  search: (query: string, origin?: GeoPoint | null) => PlaceMatch[];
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
