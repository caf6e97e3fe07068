import { createStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/domain/dataset/types';
import { createActiveData, decodeStreetData, type ActiveData } from '@/domain/indexes/activation';
import { buildPlaceIndexes, buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import type { MapPack } from '@/domain/mapPack/types';
import { runInSlices } from '@/services/runInSlices';
import type { FileStorage } from '@/services/storage/fileStorage';
import type { RecordStorage } from '@/services/storage/recordStorage';

import { datasetArtifact, mapPackArtifact, type ArtifactKind } from './artifacts';
import { createDownloadLog, type DownloadLog } from './downloadLog';
import { createReleaseRepository, type ReleaseRepository } from './releaseRepository';

/** The releases on the phone's storage, and the data in use. */
export interface Releases {
  datasets: ReleaseRepository<Dataset>;
  mapPacks: ReleaseRepository<MapPack>;
  downloadLog: DownloadLog;
  /** The artifacts whose installed release failed to load, so that a fallback is in use. */
  corruptKinds: Set<ArtifactKind>;
  /** The app's `dataset` store. Only the updater writes it. */
  activeData: StoreApi<ActiveData>;
}

/** Activates the newer of the installed and the bundled dataset, without its indexes. */
export async function openReleases(
  records: RecordStorage,
  files: FileStorage,
  bundledDataset: Dataset,
): Promise<Releases> {
  const datasets = createReleaseRepository(datasetArtifact, records, files);
  const mapPacks = createReleaseRepository(mapPackArtifact, records, files);
  const corruptKinds = new Set<ArtifactKind>();
  const installedDataset = await datasets.loadRelease(bundledDataset.version).catch(() => {
    corruptKinds.add('dataset');
    return null;
  });
  const activeData = createStore(() => createActiveData(installedDataset ?? bundledDataset));
  return { datasets, mapPacks, downloadLog: createDownloadLog(records), corruptKinds, activeData };
}

async function loadStreetData({ mapPacks, corruptKinds }: Releases): Promise<Partial<ActiveData>> {
  try {
    const mapPack = await mapPacks.loadRelease();
    return mapPack ? await runInSlices(decodeStreetData(mapPack)) : {};
  } catch {
    corruptKinds.add('mapPack');
    return {};
  }
}

/** Performs the start-up work that the first screen does not wait for. */
export async function loadMapPackAndIndexes(releases: Releases): Promise<void> {
  const { activeData } = releases;
  // The indexes wait for the pack, so an early search gives the same trips as a later one.
  const streetData = await loadStreetData(releases);
  const sources = { ...activeData.getState(), ...streetData };
  // A recent trip is one tap away, while a place search needs the keyboard and some typing.
  activeData.setState({ ...streetData, ...(await runInSlices(buildPlannerIndexes(sources))) });
  activeData.setState(await runInSlices(buildPlaceIndexes(sources)));
}
