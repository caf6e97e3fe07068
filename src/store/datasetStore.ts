import { createStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/domain/dataset/types';
import type { ActiveData } from '@/domain/indexes/activation';

export type DatasetState = ActiveData;

export function createDatasetStore(dataset: Dataset): StoreApi<DatasetState> {
  return createStore<DatasetState>(() => ({ dataset, streetMap: null, mapPackInfo: null }));
}
