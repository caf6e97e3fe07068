import { diffDatasets, type DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import type { MapPack } from '@/domain/mapPack/types';
import type { WalkModel } from '@/domain/walking/walkModel';

import { buildIndexes, type Indexes, type IndexSources } from './buildIndexes';

export interface ActiveData extends IndexSources {
  /** Identifies the map pack that `streetMap` was decoded from. */
  mapPackInfo: Pick<MapPack, 'version' | 'publishedAt'> | null;
}

/** New data with its indexes, ready to replace the active data in one step. */
export interface Activation {
  data: ActiveData;
  indexes: Indexes;
}

export function* replaceMapPack(data: ActiveData, mapPack: MapPack): IncrementalTask<ActiveData> {
  const mapPackInfo = { version: mapPack.version, publishedAt: mapPack.publishedAt };
  return { ...data, mapPackInfo, streetMap: yield* decodeMapPack(mapPack) };
}

export function* prepareMapPack(
  currentData: ActiveData,
  mapPack: MapPack,
): IncrementalTask<Activation> {
  const data = yield* replaceMapPack(currentData, mapPack);
  return { data, indexes: yield* buildIndexes(data) };
}

export function* prepareDataset(
  currentData: ActiveData,
  currentWalkModel: WalkModel | null,
  dataset: Dataset,
): IncrementalTask<Activation & { changes: DatasetChanges }> {
  const data = { ...currentData, dataset };
  const changes = yield* diffDatasets(currentData.dataset, dataset);
  const reusedWalkModel = changes.haveLandmarksChanged ? null : currentWalkModel;
  return { data, changes, indexes: yield* buildIndexes(data, reusedWalkModel) };
}
