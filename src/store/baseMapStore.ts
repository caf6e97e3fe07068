import { createStore, type StoreApi } from 'zustand';

import { runToCompletion } from '@/domain/incrementalTask';
import { buildBaseMap } from '@/services/map/buildBaseMap';
import type { BaseMap, WriteMapSource } from '@/services/map/types';
import { runInSlices } from '@/services/runInSlices';

import type { DatasetState } from './datasetStore';

export interface BaseMapState {
  baseMap: BaseMap;
}

type BaseMapInput = Pick<DatasetState, 'dataset' | 'streetMap'>;

/**
 * Holds the base map that every screen shares, and rebuilds it after a dataset or map pack change.
 * A failed build, as on full storage, keeps the previous one: trips are drawn without it too.
 */
export function createBaseMapStore(
  datasetStore: Pick<StoreApi<BaseMapInput>, 'getState' | 'subscribe'>,
  writeMapSource: WriteMapSource,
): StoreApi<BaseMapState> {
  const store = createStore<BaseMapState>(() => ({ baseMap: {} }));
  let activeBuild: AbortController | undefined;

  function rebuildBaseMap({ dataset, streetMap }: BaseMapInput): void {
    activeBuild?.abort();
    activeBuild = new AbortController();
    runInSlices(buildBaseMap(dataset, streetMap, writeMapSource), activeBuild.signal).then(
      (baseMap) => store.setState({ baseMap }),
      console.warn,
    );
  }

  datasetStore.subscribe((state, previousState) => {
    if (state.dataset !== previousState.dataset || state.streetMap !== previousState.streetMap) {
      rebuildBaseMap(state);
    }
  });

  const { dataset, streetMap } = datasetStore.getState();
  if (streetMap) rebuildBaseMap({ dataset, streetMap });

  // The dataset's share is small. Building it now spares the first map a second style load.
  try {
    store.setState({ baseMap: runToCompletion(buildBaseMap(dataset, null, writeMapSource)) });
  } catch (error) {
    console.warn(error);
  }
  return store;
}
