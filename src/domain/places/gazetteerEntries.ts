import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { computeBounds, getBoundsCenter, type Bounds } from '@/domain/geo/bounds';
import { toGeoPoint } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { Barangay, StreetMap } from '@/domain/mapPack/types';

import { toPlaceMatch, type NamedPlace } from './placeMatch';
import { listStreetPlaces } from './streetPlaces';
import type { PlaceMatch } from './types';

export interface GazetteerEntry {
  match: PlaceMatch;
  aliases: string[];
  /** Ranking bonus that orders places whose names match a query equally well. */
  prominence: number;
  /** Whether the place is too long or too little known to be located by its name alone. */
  needsLandmark: boolean;
  /** The extent of a street. Null for any other place. */
  streetBounds: Bounds | null;
}

const PROMINENCE = { majorLandmark: 0.2, routeStreet: 0.13, landmark: 0.12, other: 0 };
/** Decides between namesakes in favour of the city, where most trips end. */
const CITY_PROMINENCE_BONUS = 0.03;

export function* listGazetteerEntries(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<GazetteerEntry[]> {
  const entries: GazetteerEntry[] = [];

  function addEntry(
    place: NamedPlace,
    prominence: number,
    streetBounds: Bounds | null = null,
  ): void {
    const match = toPlaceMatch(place, dataset.areas);
    const bonus = place.area === 'city' ? CITY_PROMINENCE_BONUS : 0;
    if (!match) return;
    const { shortName } = place;
    const aliases = shortName ? [...new Set([...place.aliases, shortName])] : place.aliases;
    const needsLandmark = place.category === 'street' || prominence === PROMINENCE.other;
    entries.push({ match, aliases, needsLandmark, prominence: prominence + bonus, streetBounds });
  }

  yield* forEachInBatches(dataset.landmarks, (landmark) =>
    addEntry(landmark, landmark.isMajor ? PROMINENCE.majorLandmark : PROMINENCE.landmark),
  );
  yield* forEachInBatches(yield* listStreetPlaces(dataset, streetMap), (street) => {
    const prominence = street.isOnRoute ? PROMINENCE.routeStreet : PROMINENCE.other;
    addEntry(street, prominence, street.bounds);
  });
  yield* forEachInBatches(streetMap?.places ?? [], (place) => addEntry(place, PROMINENCE.other));
  for (const barangay of listMissingBarangays(dataset, streetMap?.barangays ?? [])) {
    addEntry(barangay, PROMINENCE.landmark);
  }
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
