import type { StoreApi } from 'zustand';

import type { DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { ReleaseInfo } from '@/domain/dataset/types';
import {
  prepareDataset,
  prepareMapPack,
  replaceMapPack,
  type Activation,
  type ActiveData,
} from '@/domain/indexes/activation';
import { buildPlaceIndexes, buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import type { AppServices } from '@/services/appServices';
import { runInSlices } from '@/services/runInSlices';
import type { RecordStorage } from '@/services/storage/recordStorage';
import { datasetArtifact, mapPackArtifact } from '@/services/updater/artifacts';
import { installRelease } from '@/services/updater/installRelease';
import { createReleaseRepository } from '@/services/updater/releaseRepository';

import { createDatasetStore, type DatasetState } from './datasetStore';

/** The only writer of the dataset store. Callers await each method before they call the next. */
export interface ReleaseManager {
  datasetStore: StoreApi<DatasetState>;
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

  async function loadMapPack(): Promise<ActiveData> {
    const data = { dataset: datasetStore.getState().dataset, streetMap: null, mapPackInfo: null };
    try {
      const mapPack = await mapPacks.loadRelease();
      return mapPack ? await runInSlices(replaceMapPack(data, mapPack)) : data;
    } catch {
      isCorrupt.mapPack = true;
      return data;
    }
  }

  function applyActivation({ data, indexes }: Activation): void {
    datasetStore.setState({ ...data, ...indexes });
  }

  return {
    datasetStore,
    hasCorruptRelease: () => isCorrupt.dataset || isCorrupt.mapPack,
    loadMapPackAndIndexes: async () => {
      // The indexes wait for the pack, so an early search gives the same trips as a later one.
      const data = await loadMapPack();
      datasetStore.setState(await runInSlices(buildPlaceIndexes(data)));
      datasetStore.setState(await runInSlices(buildPlannerIndexes(data)));
      // Last, because building the base map from the streets would slow down the indexes.
      datasetStore.setState(data);
    },
    installDataset: async (release) => {
      const { walkModel } = datasetStore.getState();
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
