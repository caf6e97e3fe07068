import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { listGazetteerEntries } from './gazetteerEntries';
import { buildNameIndex } from './nameIndex';
import { rankMatches } from './ranking';
import type { Gazetteer } from './types';

/** Characters of a query past this length are ignored. */
const MAX_QUERY_LENGTH = 100;

/** Indexes the landmarks, streets and barangays of the dataset and, if given, of the map pack. */
export function* buildGazetteer(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<Gazetteer> {
  const entries = yield* listGazetteerEntries(dataset, streetMap);
  const index = yield* buildNameIndex(entries);
  return {
    search: (query, origin = null) => rankMatches(index, query.slice(0, MAX_QUERY_LENGTH), origin),
  };
}
