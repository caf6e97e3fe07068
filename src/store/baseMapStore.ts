import { createStore, type StoreApi } from 'zustand';

import type { ActiveData } from '@/domain/indexes/activation';
import { buildBaseMap } from '@/services/map/buildBaseMap';
import type { BaseMap, WriteMapSource } from '@/services/map/types';
import { AbortError, runInSlices } from '@/services/runInSlices';

export interface BaseMapState {
  /** Null until the first build ends, a few frames after start-up. */
  baseMap: BaseMap | null;
}

type BaseMapInput = Pick<ActiveData, 'dataset' | 'streetMap' | 'gazetteer'>;

/**
 * Holds the base map that every screen shares, and rebuilds it after a dataset or map pack change.
 * A failed build, as on full storage, keeps the previous one: trips are drawn without it too.
 */
export function createBaseMapStore(
  datasetStore: Pick<StoreApi<BaseMapInput>, 'getState' | 'subscribe'>,
  writeMapSource: WriteMapSource,
): StoreApi<BaseMapState> {
  const store = createStore<BaseMapState>(() => ({ baseMap: null }));
  let activeBuild: AbortController | undefined;

  function rebuildBaseMap({ dataset, streetMap }: BaseMapInput): void {
    activeBuild?.abort();
    activeBuild = new AbortController();
    runInSlices(buildBaseMap(dataset, streetMap, writeMapSource), activeBuild.signal).then(
      (baseMap) => store.setState({ baseMap }),
      (error: unknown) => {
        if (error instanceof AbortError) return;
        console.warn(error);
        store.setState(({ baseMap }) => ({ baseMap: baseMap ?? {} }));
      },
    );
  }

  let input = datasetStore.getState();
  rebuildBaseMap(input);
  datasetStore.subscribe((state) => {
    // At launch the streets wait for the gazetteer, the last index, so that no search waits for them.
    if (!state.gazetteer) return;
    if (state.dataset === input.dataset && state.streetMap === input.streetMap) return;
    input = state;
    rebuildBaseMap(input);
  });
  return store;
}
