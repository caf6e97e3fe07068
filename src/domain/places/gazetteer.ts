import type { Dataset } from '@/domain/dataset/types';
import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { isAddressElsewhere, tokenizeAddress } from './addressText';
import { listGazetteerEntries } from './gazetteerEntries';
import { buildLandmarkIndex, getShortName, MAX_LANDMARK_DISTANCE_M } from './landmarkIndex';
import { parseLocationText } from './locationText';
import { buildNameIndex } from './nameIndex';
import { rankMatches, type SearchRequest } from './ranking';
import { createStreetLookup } from './streetSections';
import type { Gazetteer } from './types';

const MAX_SUGGESTION_COUNT = 5;

/** Indexes the landmarks, streets and barangays of the dataset and, if given, of the map pack. */
export function* buildGazetteer(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<Gazetteer> {
  const { areas } = dataset;
  const index = yield* buildNameIndex(yield* listGazetteerEntries(dataset, streetMap));
  const findStreet = createStreetLookup(dataset.routes, streetMap);
  const { findLandmark } = buildLandmarkIndex(dataset.landmarks);

  function findLandmarkName(point: GeoPoint): string | null {
    const landmark = findLandmark(toLatLng(point), MAX_LANDMARK_DISTANCE_M);
    return landmark && getShortName(landmark);
  }

  function createRequest(origin: GeoPoint | null): SearchRequest {
    return { index, findStreet, findLandmarkName, origin, allowsWeakMatches: false };
  }

  return {
    search(query, origin = null) {
      const location = parseLocationText(query, areas);
      if (location.kind === 'point') return [location.match];
      if (!('words' in location) || isAddressElsewhere(location.words, areas)) return [];
      return rankMatches(createRequest(origin), tokenizeAddress(location.words));
    },

    isPasted: (query) => parseLocationText(query, areas).kind !== 'typed',

    suggest(query, origin = null) {
      const location = parseLocationText(query, areas);
      const parts = 'words' in location ? tokenizeAddress(location.words) : [];
      const request = createRequest(origin);
      // The place of an address may be unknown while its building, street or barangay is known.
      const surroundings = parts
        .slice(1, -1)
        .flatMap((_, partIndex) => rankMatches(request, parts.slice(partIndex + 1)).slice(0, 1));
      const weakMatches = rankMatches({ ...request, allowsWeakMatches: true }, parts).filter(
        ({ label }) => !surroundings.some((place) => place.label === label),
      );
      return [...surroundings, ...weakMatches].slice(0, MAX_SUGGESTION_COUNT);
    },
  };
}
