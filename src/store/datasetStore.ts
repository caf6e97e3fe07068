import { createStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/domain/dataset/types';
import type { ActiveData } from '@/domain/indexes/activation';
import type { Indexes } from '@/domain/indexes/buildIndexes';

/** Each index is null until its first build, which starts after the first frame. */
export type DatasetState = ActiveData & { [Name in keyof Indexes]: Indexes[Name] | null };

export function createDatasetStore(dataset: Dataset): StoreApi<DatasetState> {
  return createStore<DatasetState>(() => ({
    dataset,
    streetMap: null,
    mapPackInfo: null,
    gazetteer: null,
    addressIndex: null,
    walkModel: null,
    routeIndex: null,
  }));
}
