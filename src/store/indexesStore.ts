import { createStore, type StoreApi } from 'zustand';

import type { Indexes } from '@/domain/indexes/buildIndexes';

/** Each index is null until its first build, which starts after the first frame. */
export type IndexesState = { [Name in keyof Indexes]: Indexes[Name] | null };

export function createIndexesStore(): StoreApi<IndexesState> {
  return createStore<IndexesState>(() => ({
    gazetteer: null,
    addressIndex: null,
    walkModel: null,
    routeIndex: null,
  }));
}
