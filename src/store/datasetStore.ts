import { createStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/domain/dataset/types';
import type { StreetMap } from '@/domain/mapPack/types';

export interface DatasetState {
  dataset: Dataset;
  /** Null until a map pack has been downloaded and decoded. */
  streetMap: StreetMap | null;
}

export function createDatasetStore(dataset: Dataset): StoreApi<DatasetState> {
  return createStore<DatasetState>(() => ({ dataset, streetMap: null }));
}
