import type { LatLng } from './coordinates';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the bounding box of `points`, which must not be empty. */
export function computeBounds(points: LatLng[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lat, lng] of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): LatLng {
  return [(south + north) / 2, (west + east) / 2];
}
