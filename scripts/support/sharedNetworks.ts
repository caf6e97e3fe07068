import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Dataset } from '@/domain/dataset/types';
import { fromLngLat, toGeoPoint, type LngLat } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';

import { SHARED_DIRECTORY } from './paths';
import { readRoutesFile } from '../planCommand/inputFiles';

/** Returns the public route network of `city` as a dataset. */
export function readSharedNetwork(city: string): Dataset {
  return readRoutesFile(path.join(SHARED_DIRECTORY, 'networks', `${city}.geojson`));
}

/** `filePath` is relative to the shared directory. */
export function readSharedJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(SHARED_DIRECTORY, filePath), 'utf8')) as Value;
}

export function readBarangayCenters(): PlaceRef[] {
  const { features } = readSharedJson<{
    features: { properties: { name: string }; geometry: { coordinates: LngLat } }[];
  }>('map/barangay_centers.geojson');
  return features.map(({ properties, geometry }) => ({
    ...toGeoPoint(fromLngLat(geometry.coordinates)),
    label: properties.name,
    source: 'pin',
  }));
}
