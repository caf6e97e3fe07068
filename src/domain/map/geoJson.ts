import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { toLngLat, type LatLng } from '@/domain/geo/coordinates';

export function createPointFeature(point: LatLng, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLngLat(point) } };
}

export function createLineFeature(path: LatLng[], properties: GeoJsonProperties): Feature {
  const coordinates = path.map(toLngLat);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createPolygonFeature(rings: LatLng[][], properties: GeoJsonProperties): Feature {
  const coordinates = rings.map((ring) => ring.map(toLngLat));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

const CHUNK_LENGTH = 32_768;

/**
 * Yields the text of a feature collection in chunks. With lazy `features`, neither the collection
 * nor its whole text is ever in memory.
 */
export function* serializeFeatures(features: Iterable<Feature>): Generator<string> {
  let chunk = '{"type":"FeatureCollection","features":[';
  let separator = '';
  for (const feature of features) {
    chunk += separator + JSON.stringify(feature);
    separator = ',';
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}]}`;
}
