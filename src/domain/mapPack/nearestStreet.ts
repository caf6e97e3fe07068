import { findMinBy } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';

import type { DecodedStreets } from './decodeStreets';
import type { SegmentMatch } from './segmentGrid';
import type { NearestStreet, StreetLabel } from './types';

export function findNearestStreet(
  { labels, network }: DecodedStreets,
  point: LatLng,
  maxDistanceM: number,
  isEligible: (street: StreetLabel) => boolean = () => true,
): NearestStreet | null {
  const { edges, vertices, projection, segmentGrid } = network;
  const getStreetIndex = (match: SegmentMatch): number =>
    edges.streetIndexes[vertices.edgeIndexes[match.segmentIndex]];

  const matches = segmentGrid
    .findSegmentsWithin(projection.project(point), maxDistanceM)
    .filter((match) => isEligible(labels[getStreetIndex(match)]));
  if (matches.length === 0) return null;

  const nearest = findMinBy(matches, (match) => match.distanceM);
  return { ...labels[getStreetIndex(nearest)], distanceM: nearest.distanceM };
}
