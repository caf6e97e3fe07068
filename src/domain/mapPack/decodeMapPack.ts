import { decode } from '@mapbox/polyline';

import { findMinBy, mapIncrementally } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { decodeStreets, type DecodedStreets } from './decodeStreets';
import type { SegmentMatch } from './segmentGrid';
import type { MapPack, NearestStreet, StreetLabel, StreetLayer, StreetMap } from './types';
import { sliceVertices } from './vertices';

const MIN_RING_VERTEX_COUNT = 4;

/** Decodes and indexes `pack`. Throws if its geometry or its references are broken. */
export function* decodeMapPack(pack: MapPack): IncrementalTask<StreetMap> {
  const streets = yield* decodeStreets(pack);
  return {
    ...createStreetLayer(streets),
    places: pack.places,
    compounds: yield* mapIncrementally(pack.compounds, ({ outline, gates }) => ({
      outline: decodeRing(outline),
      gates: decode(gates),
    })),
    barangays: yield* mapIncrementally(pack.barangays, ({ name, area, outline }) => ({
      name,
      area,
      outline: decodeRing(outline),
    })),
    waterPolygons: yield* mapIncrementally(pack.waterPolygons, (rings) => rings.map(decodeRing)),
    parkPolygons: yield* mapIncrementally(pack.parkPolygons, (rings) => rings.map(decodeRing)),
  };
}

/** A separate function, so that its closures do not keep the encoded pack on the heap. */
function createStreetLayer(streets: DecodedStreets): StreetLayer {
  const { labels, firstVertices, network } = streets;
  return {
    network,
    streetCount: labels.length,
    getStreetLabel: (index) => labels[index],
    getStreet: (index) => ({
      name: labels[index].name,
      roadClass: labels[index].roadClass,
      path: sliceVertices(network.vertices, firstVertices[index], firstVertices[index + 1]),
    }),
    findNearestStreet: (point, maxDistanceM, isEligible) =>
      findNearestStreet(streets, point, maxDistanceM, isEligible),
  };
}

function findNearestStreet(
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

function decodeRing(encodedRing: string): LatLng[] {
  const ring = decode(encodedRing);
  const first = ring[0];
  const last = ring[ring.length - 1];
  if (ring.length < MIN_RING_VERTEX_COUNT || first[0] !== last[0] || first[1] !== last[1]) {
    throw new Error(
      `Map pack ring of ${ring.length} vertices is not closed, or has fewer than ${MIN_RING_VERTEX_COUNT}`,
    );
  }
  return ring;
}
