import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { toGeoPoint } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { Barangay, StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup } from './coverage';
import { getBoundsCenter, listDistinctStreets } from './distinctStreets';
import { buildLandmarkIndex, MAX_LANDMARK_DISTANCE_M } from './landmarkIndex';
import { toPlaceMatch, type NamedPlace } from './placeMatch';
import { listMapSections, listRouteSections } from './streetSections';
import type { PlaceMatch } from './types';

export interface GazetteerEntry {
  match: PlaceMatch;
  aliases: string[];
  /** Ranking bonus that orders places whose names match a query equally well. */
  prominence: number;
}

const PROMINENCE = { majorLandmark: 0.2, routeStreet: 0.13, landmark: 0.12, mapPackPlace: 0 };
/** Breaks a tie between namesakes in favour of the city, where most trips end. */
const CITY_PROMINENCE_BONUS = 0.005;

export function* listGazetteerEntries(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<GazetteerEntry[]> {
  const entries: GazetteerEntry[] = [];

  function addEntry(place: NamedPlace, prominence: number): void {
    const match = toPlaceMatch(place, dataset.areas);
    const bonus = place.area === 'city' ? CITY_PROMINENCE_BONUS : 0;
    if (match) entries.push({ match, aliases: place.aliases, prominence: prominence + bonus });
  }

  yield* forEachInBatches(dataset.landmarks, (landmark) =>
    addEntry(landmark, landmark.isMajor ? PROMINENCE.majorLandmark : PROMINENCE.landmark),
  );

  const barangays = streetMap?.barangays ?? [];
  const mapPackPlaces = [...(streetMap?.places ?? []), ...listMissingBarangays(dataset, barangays)];
  yield* forEachInBatches(mapPackPlaces, (place) => addEntry(place, PROMINENCE.mapPackPlace));

  const findArea = createRegionLookup(dataset.areas);
  const findBarangay = createRegionLookup(barangays);
  const { findLandmark } = buildLandmarkIndex(dataset.landmarks);
  const mapSections = streetMap ? yield* listMapSections(streetMap) : [];
  const streets = yield* listDistinctStreets([
    ...dataset.routes.flatMap(listRouteSections),
    ...mapSections,
  ]);
  yield* forEachInBatches(streets, ({ name, point, isOnRoute }) => {
    const area = findArea(point)?.id;
    if (area === undefined) return;
    const barangay = findBarangay(point)?.name ?? null;
    const landmarkName = findLandmark(point, MAX_LANDMARK_DISTANCE_M)?.name;
    addEntry(
      { name, aliases: [], ...toGeoPoint(point), category: 'street', landmarkName, barangay, area },
      isOnRoute ? PROMINENCE.routeStreet : PROMINENCE.mapPackPlace,
    );
  });
  return entries;
}

/** Returns the barangays of the map pack that are not landmarks of the dataset. */
function listMissingBarangays(dataset: Dataset, barangays: Barangay[]): NamedPlace[] {
  const datasetKeys = new Set(
    dataset.landmarks
      .filter(({ category }) => category === 'barangay')
      .flatMap(({ area, name, aliases }) => [name, ...aliases].map((text) => `${area}/${text}`)),
  );
  return barangays
    .filter(({ area, name }) => !datasetKeys.has(`${area}/${name}`))
    .map(({ area, name, outline }) => ({
      name,
      aliases: [],
      ...toGeoPoint(getBoundsCenter(computeBounds(outline))),
      category: 'barangay',
      barangay: null,
      area,
    }));
}
