import { sumBy } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { SegmentGrid } from '@/domain/mapPack/segmentGrid';
import type { Compound, StreetMap } from '@/domain/mapPack/types';
import type { LandmarkIndex } from '@/domain/places/landmarkIndex';

import type { StreetGraph } from './streetGraph';

/** Everything that street walks precompute from a map pack. It does not depend on the routes. */
export interface WalkContext {
  streetMap: StreetMap;
  graph: StreetGraph;
  shoreline: Shoreline;
  findCompound: (point: LatLng) => Compound | undefined;
  landmarkIndex: LandmarkIndex;
}

interface Shoreline {
  /** Checks whether the straight line between two points passes over water. */
  crossesWater: (from: PlanarPoint, to: PlanarPoint) => boolean;
}

export function* buildShoreline({ waterPolygons, network }: StreetMap): IncrementalTask<Shoreline> {
  const rings = waterPolygons.flat();
  const grid = new SegmentGrid(sumBy(rings, (ring) => ring.length));
  let segmentIndex = 0;
  for (const ring of rings) {
    grid.addPath(segmentIndex, ring.map(network.projection.project));
    segmentIndex += ring.length;
    yield;
  }
  // A single crossing is allowed, so that a pin that was dropped on the water reaches the bank.
  return { crossesWater: (from, to) => grid.countCrossings(from, to) > 1 };
}
