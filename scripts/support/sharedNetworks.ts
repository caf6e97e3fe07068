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

export function readBarangayCenters(): PlaceRef[] {
  const text = readFileSync(path.join(SHARED_DIRECTORY, 'map/barangay_centers.geojson'), 'utf8');
  const { features } = JSON.parse(text) as {
    features: { properties: { name: string }; geometry: { coordinates: LngLat } }[];
  };
  return features.map(({ properties, geometry }) => ({
    ...toGeoPoint(fromLngLat(geometry.coordinates)),
    label: properties.name,
    source: 'pin',
  }));
}
