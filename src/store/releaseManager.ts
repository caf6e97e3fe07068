import type { StoreApi } from 'zustand';

import type { DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { ReleaseInfo } from '@/domain/dataset/types';
import {
  prepareDataset,
  prepareMapPack,
  replaceMapPack,
  type Activation,
} from '@/domain/indexes/activation';
import { buildPlaceIndexes, buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import type { AppServices } from '@/services/appServices';
import { runInSlices } from '@/services/runInSlices';
import type { RecordStorage } from '@/services/storage/recordStorage';
import { datasetArtifact, mapPackArtifact } from '@/services/updater/artifacts';
import { installRelease } from '@/services/updater/installRelease';
import { createReleaseRepository } from '@/services/updater/releaseRepository';

import { createDatasetStore, type DatasetState } from './datasetStore';
import { createIndexesStore, type IndexesState } from './indexesStore';

/** The only writer of the two stores. Callers await each method before they call the next. */
export interface ReleaseManager {
  datasetStore: StoreApi<DatasetState>;
  indexesStore: StoreApi<IndexesState>;
  /** True while a fallback replaces an installed release that failed to load. */
  hasCorruptRelease: () => boolean;
  /** Performs the start-up work that the first screen does not wait for. */
  loadMapPackAndIndexes: () => Promise<void>;
  installDataset: (release: ReleaseInfo) => Promise<DatasetChanges>;
  installMapPack: (release: ReleaseInfo) => Promise<void>;
}

/** Loads the newer of the installed and the bundled dataset. */
export async function loadReleaseManager(
  { bundledDataset, downloadFile, fileStorage }: AppServices,
  records: RecordStorage,
): Promise<ReleaseManager> {
  const datasets = createReleaseRepository(datasetArtifact, records, fileStorage);
  const mapPacks = createReleaseRepository(mapPackArtifact, records, fileStorage);
  const isCorrupt = { dataset: false, mapPack: false };

  const installedDataset = await datasets.loadRelease(bundledDataset.version).catch(() => {
    isCorrupt.dataset = true;
    return null;
  });
  const datasetStore = createDatasetStore(installedDataset ?? bundledDataset);
  const indexesStore = createIndexesStore();

  async function loadMapPack(): Promise<DatasetState> {
    const data = datasetStore.getState();
    try {
      const mapPack = await mapPacks.loadRelease();
      return mapPack ? await runInSlices(replaceMapPack(data, mapPack)) : data;
    } catch {
      isCorrupt.mapPack = true;
      return data;
    }
  }

  function applyActivation({ data, indexes }: Activation): void {
    indexesStore.setState(indexes);
    datasetStore.setState(data);
  }

  return {
    datasetStore,
    indexesStore,
    hasCorruptRelease: () => isCorrupt.dataset || isCorrupt.mapPack,
    loadMapPackAndIndexes: async () => {
      // The indexes wait for the pack, so an early search gives the same trips as a later one.
      const data = await loadMapPack();
      indexesStore.setState(await runInSlices(buildPlaceIndexes(data)));
      indexesStore.setState(await runInSlices(buildPlannerIndexes(data)));
      // Last, because building the base map from the streets would slow down the indexes.
      datasetStore.setState(data);
    },
    installDataset: async (release) => {
      const { walkModel } = indexesStore.getState();
      const activation = await installRelease({
        release,
        repository: datasets,
        downloadFile,
        prepareContent: (dataset) => prepareDataset(datasetStore.getState(), walkModel, dataset),
      });
      applyActivation(activation);
      isCorrupt.dataset = false;
      return activation.changes;
    },
    installMapPack: async (release) => {
      const activation = await installRelease({
        release,
        repository: mapPacks,
        downloadFile,
        prepareContent: (mapPack) => prepareMapPack(datasetStore.getState(), mapPack),
      });
      applyActivation(activation);
      isCorrupt.mapPack = false;
    },
  };
}
