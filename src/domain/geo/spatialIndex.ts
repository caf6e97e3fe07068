import Flatbush from 'flatbush';

import type { Bounds } from '@/domain/geo/bounds';
import { toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';

/** Returns the items whose bounds intersect the square of half-width `radiusM` around `point`. */
type FindNearbyItems<Item> = (point: LatLng, radiusM: number) => Item[];

/** `itemBounds[index]` is the bounding box of `items[index]`. */
export function buildSpatialIndex<Item>(
  items: Item[],
  itemBounds: Bounds[],
): FindNearbyItems<Item> {
  // Flatbush rejects an empty index.
  if (items.length === 0) return () => [];

  const tree = new Flatbush(items.length);
  for (const { west, south, east, north } of itemBounds) tree.add(west, south, east, north);
  tree.finish();

  return (point, radiusM) =>
    tree
      .search(...createRuler(point).bufferPoint(toLngLat(point), radiusM))
      .map((index) => items[index]);
}
