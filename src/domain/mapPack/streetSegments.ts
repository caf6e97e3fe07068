import type { LatLng } from '@/domain/geo/coordinates';

import type { StreetLabel, StreetMap } from './types';
import { sliceVertices } from './vertices';

/** The part of a street between two consecutive vertices. */
export interface StreetSegment extends StreetLabel {
  start: LatLng;
  end: LatLng;
  /** From the query point. */
  distanceM: number;
}

export function findStreetSegments(
  { network, getStreetLabel }: StreetMap,
  point: LatLng,
  radiusM: number,
): StreetSegment[] {
  const { edges, vertices, projection, segmentGrid } = network;
  return segmentGrid
    .findSegmentsWithin(projection.project(point), radiusM)
    .map(({ segmentIndex, distanceM }) => {
      const label = getStreetLabel(edges.streetIndexes[vertices.edgeIndexes[segmentIndex]]);
      const [start, end] = sliceVertices(vertices, segmentIndex, segmentIndex + 2);
      return { ...label, start, end, distanceM };
    });
}
