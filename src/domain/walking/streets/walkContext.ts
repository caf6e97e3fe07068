import type { LatLng } from '@/domain/geo/coordinates';
import type { Compound, StreetMap } from '@/domain/mapPack/types';
import type { LandmarkIndex } from '@/domain/places/landmarkIndex';

import type { Shoreline } from './shoreline';
import type { StreetGraph } from './streetGraph';

/** Everything that street walks precompute from a map pack. It does not depend on the routes. */
export interface WalkContext {
  streetMap: StreetMap;
  graph: StreetGraph;
  shoreline: Shoreline;
  findCompound: (point: LatLng) => Compound | undefined;
  landmarkIndex: LandmarkIndex;
}
