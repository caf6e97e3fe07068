import { createStore, type StoreApi } from 'zustand';

import type { ActiveData } from '@/domain/dataset/activation';
import type { Dataset } from '@/domain/dataset/types';

export type DatasetState = ActiveData;

export function createDatasetStore(dataset: Dataset): StoreApi<DatasetState> {
  return createStore<DatasetState>(() => ({ dataset, streetMap: null, mapPackInfo: null }));
}
