import { diffDatasets, type DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import type { MapPack } from '@/domain/mapPack/types';

import { buildIndexes, type Indexes, type IndexSources } from './buildIndexes';

/** Each index is null until its first build, which starts after the first frame. */
type PendingIndexes = { [Name in keyof Indexes]: Indexes[Name] | null };

/** The data in use with its indexes. An update replaces all of it in one write. */
export interface ActiveData extends IndexSources, PendingIndexes {
  /** Identifies the map pack that `streetMap` was decoded from. */
  mapPackInfo: Pick<MapPack, 'version' | 'publishedAt'> | null;
}

export function createActiveData(dataset: Dataset): ActiveData {
  return {
    dataset,
    streetMap: null,
    mapPackInfo: null,
    gazetteer: null,
    addressIndex: null,
    walkModel: null,
    routeIndex: null,
  };
}

export function* decodeStreetData(
  mapPack: MapPack,
): IncrementalTask<Pick<ActiveData, 'streetMap' | 'mapPackInfo'>> {
  const mapPackInfo = { version: mapPack.version, publishedAt: mapPack.publishedAt };
  return { mapPackInfo, streetMap: yield* decodeMapPack(mapPack) };
}

export function* prepareMapPack(
  current: ActiveData,
  mapPack: MapPack,
): IncrementalTask<ActiveData> {
  const sources = { ...current, ...(yield* decodeStreetData(mapPack)) };
  return { ...sources, ...(yield* buildIndexes(sources)) };
}

export function* prepareDataset(
  current: ActiveData,
  dataset: Dataset,
): IncrementalTask<{ data: ActiveData; changes: DatasetChanges }> {
  const sources = { ...current, dataset };
  const changes = yield* diffDatasets(current.dataset, dataset);
  const reusedWalkModel = changes.haveLandmarksChanged ? null : current.walkModel;
  return { data: { ...sources, ...(yield* buildIndexes(sources, reusedWalkModel)) }, changes };
}
