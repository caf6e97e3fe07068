import type { AreaId, Dataset, Landmark } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { toGeoPoint } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { Barangay, StreetMap } from '@/domain/mapPack/types';

import { forEachInBatches } from './collections';
import { createRegionLookup } from './coverage';
import { getBoundsCenter, listDistinctStreets } from './distinctStreets';
import { buildLandmarkIndex, MAX_LANDMARK_DISTANCE_M } from './landmarkIndex';
import { listStreetSections } from './streetSections';
import type { PlaceMatch } from './types';

export interface GazetteerEntry {
  match: PlaceMatch;
  aliases: string[];
  /** Ranking bonus that orders places whose names match a query equally well. */
  prominence: number;
}

type Place = Omit<Landmark, 'category' | 'isMajor'> & Pick<PlaceMatch, 'category'>;

const PROMINENCE = { majorLandmark: 0.2, routeStreet: 0.13, landmark: 0.12, mapPackPlace: 0 };
/** Breaks a tie between namesakes in favour of the city, where most trips end. */
const CITY_PROMINENCE_BONUS = 0.005;

export function* listGazetteerEntries(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<GazetteerEntry[]> {
  const areaNames = new Map<AreaId, string>(dataset.areas.map(({ id, name }) => [id, name]));
  const entries: GazetteerEntry[] = [];

  function addEntry(place: Place, prominence: number, landmarkName: string | null = null): void {
    const { name, aliases, lat, lng, category, barangay, area } = place;
    const areaName = areaNames.get(area);
    // The map pack has its own version, so it may cover an area that the dataset does not.
    if (areaName === undefined) return;
    entries.push({
      match: {
        label: name,
        lat,
        lng,
        source: 'search',
        category,
        landmarkName,
        barangay,
        areaName,
      },
      aliases,
      prominence: prominence + (area === 'city' ? CITY_PROMINENCE_BONUS : 0),
    });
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
  const streets = yield* listDistinctStreets(yield* listStreetSections(dataset, streetMap));
  yield* forEachInBatches(streets, ({ name, point, isOnRoute }) => {
    const area = findArea(point)?.id;
    if (area === undefined) return;
    const barangay = findBarangay(point)?.name ?? null;
    addEntry(
      { name, aliases: [], ...toGeoPoint(point), category: 'street', barangay, area },
      isOnRoute ? PROMINENCE.routeStreet : PROMINENCE.mapPackPlace,
      findLandmark(point, MAX_LANDMARK_DISTANCE_M)?.name,
    );
  });
  return entries;
}

/** Returns the barangays of the map pack that are not landmarks of the dataset. */
function listMissingBarangays(dataset: Dataset, barangays: Barangay[]): Place[] {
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
