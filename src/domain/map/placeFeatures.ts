import type { Feature } from 'geojson';

import type { Dataset, Landmark, LandmarkCategory } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import type { StreetMap } from '@/domain/mapPack/types';

import { createPointFeature } from './geoJson';
import { toMapLabel } from './mapLabel';
import { findQuantilePoint } from './quantilePoint';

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
  const { name, category } = place;
  const kind = getKind(place);
  return createPointFeature(toLatLng(place), { kind, category, name: toMapLabel(name), minZoom });
}

/** Yields the towns, barangays, subdivisions and landmarks that the base map labels. */
export function* generatePlaceFeatures(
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
  for (const landmark of landmarks) yield createPlaceFeature(landmark, getMinZoom(landmark));
  for (const place of streetMap?.places ?? []) {
    yield createPlaceFeature(place, Math.min(getMinZoom(place) + 1, MAP_PACK_PLACE_MIN_ZOOM));
  }
}
