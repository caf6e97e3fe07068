import type { Feature } from 'geojson';

import type { Dataset, Landmark, LandmarkCategory } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import type { StreetMap } from '@/domain/mapPack/types';
import { listRouteSections } from '@/domain/places/streetSections';

import { findQuantilePoint } from './camera';
import { createLineFeature, createPointFeature, createPolygonFeature } from './geoJson';
import { toMapLabel } from './mapLabel';

export type PlaceKind = 'barangay' | 'subdivision' | 'majorLandmark' | 'landmark';

const MAJOR_LANDMARK_MIN_ZOOM = 12;
const NUMBERED_BARANGAY_MIN_ZOOM = 16;
const MAP_PACK_PLACE_MIN_ZOOM = 16;

/** Integers: a layer's filter is evaluated once per tile, at the tile's zoom. */
const MIN_ZOOM_BY_CATEGORY: Record<LandmarkCategory, number> = {
  barangay: 11,
  terminal: 13,
  market: 14,
  hospital: 14,
  mall: 14,
  park: 14,
  subdivision: 14,
  attraction: 14,
  church: 14,
  school: 14,
  government: 15,
  junction: 15,
  hotel: 15,
  food: 15,
  business: 15,
};

/** Downtown barangays cover a few blocks each, and riders do not navigate by their numbers. */
const NUMBERED_BARANGAY_PATTERN = /^(Barangay|Zone) /;

function getMinZoom({ name, category, isMajor }: Landmark): number {
  if (category === 'barangay' && NUMBERED_BARANGAY_PATTERN.test(name)) {
    return NUMBERED_BARANGAY_MIN_ZOOM;
  }
  return isMajor ? MAJOR_LANDMARK_MIN_ZOOM : MIN_ZOOM_BY_CATEGORY[category];
}

function getKind({ category, isMajor }: Landmark): PlaceKind {
  if (category === 'barangay' || category === 'subdivision') return category;
  return isMajor ? 'majorLandmark' : 'landmark';
}

function createPlaceFeature(place: Landmark, minZoom: number): Feature {
  const { name: fullName, shortName, category } = place;
  const name = toMapLabel(shortName ?? fullName);
  const kind = getKind(place);
  return createPointFeature(toLatLng(place), {
    kind,
    category,
    name,
    minZoom,
    ...(name !== fullName && { fullName }),
  });
}

/** Yields the towns, barangays, subdivisions and landmarks that the base map labels. */
function* generatePlaceFeatures(
  { areas, landmarks }: Dataset,
  streetMap: StreetMap | null,
): Iterable<Feature> {
  for (const { id, name } of areas) {
    // An area's outline reaches far into the mountains; its major landmarks mark the town centre.
    const points = landmarks.filter(({ area, isMajor }) => area === id && isMajor).map(toLatLng);
    if (points.length === 0) continue;
    yield createPointFeature(findQuantilePoint(points, 0.5), {
      kind: 'town',
      name: toMapLabel(name),
    });
  }
  const majorNames = new Set(
    landmarks.filter(({ isMajor }) => isMajor).map(({ shortName }) => shortName),
  );
  for (const landmark of landmarks) {
    // A mall's wings go by the mall's short name, which the map should show once.
    const isPartOfMajor = !landmark.isMajor && majorNames.has(landmark.shortName);
    const shortName = isPartOfMajor ? undefined : landmark.shortName;
    yield createPlaceFeature({ ...landmark, shortName }, getMinZoom(landmark));
  }
  for (const place of streetMap?.places ?? []) {
    yield createPlaceFeature(place, Math.min(getMinZoom(place) + 1, MAP_PACK_PLACE_MIN_ZOOM));
  }
}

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
