import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { BASE_SOURCE_IDS, featureGeneratorsBySource } from '@/domain/map/baseFeatures';
import { serializeFeatures } from '@/domain/map/geoJson';
import type { StreetMap } from '@/domain/mapPack/types';

import type { BaseMap, WriteMapSource } from './types';

/**
 * Streams the base sources to storage. Every map then loads them by URL, off the JavaScript thread;
 * passed as objects, they would stay on the heap and be stringified again for each screen.
 */
export function* buildBaseMap(
  dataset: Dataset,
  streetMap: StreetMap | null,
  writeMapSource: WriteMapSource,
): IncrementalTask<BaseMap> {
  const baseMap: BaseMap = {};
  for (const sourceId of BASE_SOURCE_IDS) {
    const features = featureGeneratorsBySource[sourceId](dataset, streetMap);
    baseMap[sourceId] = yield* writeMapSource(serializeFeatures(features));
  }
  return baseMap;
}
