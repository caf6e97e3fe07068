import { decode } from '@mapbox/polyline';

import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { decodeStreets, type DecodedStreets } from './decodeStreets';
import { findNearestStreet } from './nearestStreet';
import type { Barangay, MapPack, PolygonRings, StreetMap } from './types';
import { sliceVertices } from './vertices';

const MIN_RING_VERTEX_COUNT = 4;

/** Decodes and indexes `pack`. Throws if its geometry or its references are broken. */
export function* decodeMapPack(pack: MapPack): IncrementalTask<StreetMap> {
  const streets = yield* decodeStreets(pack);
  return {
    ...createStreetAccessors(streets),
    places: pack.places,
    barangays: yield* decodeBarangays(pack.barangays),
    waterPolygons: yield* decodePolygons(pack.waterPolygons),
    parkPolygons: yield* decodePolygons(pack.parkPolygons),
  };
}

/** A separate function, so that its closures do not keep the encoded pack on the heap. */
function createStreetAccessors(
  streets: DecodedStreets,
): Omit<StreetMap, 'places' | 'barangays' | 'waterPolygons' | 'parkPolygons'> {
  const { labels, firstVertices, network } = streets;
  return {
    network,
    streetCount: labels.length,
    getStreetLabel: (streetIndex) => labels[streetIndex],
    getStreet: (streetIndex) => ({
      name: labels[streetIndex].name,
      roadClass: labels[streetIndex].roadClass,
      path: sliceVertices(
        network.vertices,
        firstVertices[streetIndex],
        firstVertices[streetIndex + 1],
      ),
    }),
    findNearestStreet: (point, maxDistanceM, isEligible) =>
      findNearestStreet(streets, point, maxDistanceM, isEligible),
  };
}

function* decodeBarangays(encodedBarangays: MapPack['barangays']): IncrementalTask<Barangay[]> {
  const barangays: Barangay[] = [];
  for (const { name, area, outline } of encodedBarangays) {
    barangays.push({ name, area, outline: decodeRing(outline) });
    yield;
  }
  return barangays;
}

function* decodePolygons(encodedPolygons: string[][]): IncrementalTask<PolygonRings[]> {
  const polygons: PolygonRings[] = [];
  for (const rings of encodedPolygons) {
    polygons.push(rings.map(decodeRing));
    yield;
  }
  return polygons;
}

function decodeRing(encodedRing: string): LatLng[] {
  const ring = decode(encodedRing);
  const first = ring[0];
  const last = ring[ring.length - 1];
  if (ring.length < MIN_RING_VERTEX_COUNT || first[0] !== last[0] || first[1] !== last[1]) {
    throw new Error(`Map pack has a ring of ${ring.length} vertices that is not closed`);
  }
  return ring;
}
