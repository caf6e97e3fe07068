import type { Feature } from 'geojson';

import type { Dataset } from '@/domain/dataset/types';
import type { StreetMap } from '@/domain/mapPack/types';
import { listRouteSections } from '@/domain/places/streetSections';

import { createLineFeature, createPolygonFeature } from './geoJson';
import { toMapLabel } from './mapLabel';
import { generatePlaceFeatures } from './placeFeatures';

/** Labels have their own sources: a tile that waits for glyphs draws none of its geometry. */
export const BASE_SOURCE_IDS = ['areas', 'roads', 'streetNames', 'places'] as const;

export type BaseSourceId = (typeof BASE_SOURCE_IDS)[number];

type FeatureGenerator = (dataset: Dataset, streetMap: StreetMap | null) => Iterable<Feature>;

function* generateAreaFeatures(dataset: Dataset, streetMap: StreetMap | null): Iterable<Feature> {
  yield createPolygonFeature([dataset.seaOutline], { kind: 'water' });
  for (const rings of streetMap?.waterPolygons ?? []) {
    yield createPolygonFeature(rings, { kind: 'water' });
  }
  for (const rings of streetMap?.parkPolygons ?? []) {
    yield createPolygonFeature(rings, { kind: 'park' });
  }
}

function* generateRoadFeatures(dataset: Dataset, streetMap: StreetMap | null): Iterable<Feature> {
  if (!streetMap) {
    for (const { path } of dataset.routes) yield createLineFeature(path, { class: 'secondary' });
    return;
  }
  for (let index = 0; index < streetMap.streetCount; index++) {
    const { path, roadClass } = streetMap.getStreet(index);
    yield createLineFeature(path, { class: roadClass });
  }
}

function* generateStreetNameFeatures(
  dataset: Dataset,
  streetMap: StreetMap | null,
): Iterable<Feature> {
  if (!streetMap) {
    for (const { name, path } of dataset.routes.flatMap(listRouteSections)) {
      yield createLineFeature(path, { name: toMapLabel(name), class: 'secondary' });
    }
    return;
  }
  for (let index = 0; index < streetMap.streetCount; index++) {
    const { name, roadClass } = streetMap.getStreetLabel(index);
    if (name === null) continue;
    const { path } = streetMap.getStreet(index);
    yield createLineFeature(path, { name: toMapLabel(name), class: roadClass });
  }
}

/** Without a map pack, the routes' paths are the only known streets. */
export const featureGeneratorsBySource: Record<BaseSourceId, FeatureGenerator> = {
  areas: generateAreaFeatures,
  roads: generateRoadFeatures,
  streetNames: generateStreetNameFeatures,
  places: generatePlaceFeatures,
};
