import { createStore, type StoreApi } from 'zustand';

import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { createActiveData, decodeStreetData, type ActiveData } from '@/domain/indexes/activation';
import { buildPlaceIndexes, buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import type { MapPack } from '@/domain/mapPack/types';
import { runUrgently } from '@/services/runInSlices';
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
  /** Read and hashed natively while the first screen renders, and released once it is decoded. */
  pendingMapPackText: Promise<string | null> | null;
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

  function markCorrupt(kind: ArtifactKind): null {
    corruptKinds.add(kind);
    return null;
  }

  const installedDataset = await datasets
    .readInstalledText(bundledDataset.version)
    .then((text) => (text === null ? null : datasets.parseInstalledText(text)))
    .catch(() => markCorrupt('dataset'));
  return {
    datasets,
    mapPacks,
    downloadLog: createDownloadLog(records),
    corruptKinds,
    pendingMapPackText: mapPacks.readInstalledText().catch(() => markCorrupt('mapPack')),
    activeData: createStore(() => createActiveData(installedDataset ?? bundledDataset)),
  };
}

function* decodeInstalledMapPack(
  { mapPacks, corruptKinds }: Releases,
  text: string | null,
): IncrementalTask<Partial<ActiveData>> {
  try {
    return text === null ? {} : yield* decodeStreetData(mapPacks.parseInstalledText(text));
  } catch {
    corruptKinds.add('mapPack');
    return {};
  }
}

/** The planner waits for the pack, so that an early search gives the same trips as a later one. */
function* preparePlanner(
  releases: Releases,
  mapPackText: string | null,
): IncrementalTask<ActiveData> {
  const streetData = yield* decodeInstalledMapPack(releases, mapPackText);
  const sources = { ...releases.activeData.getState(), ...streetData };
  return { ...sources, ...(yield* buildPlannerIndexes(sources)) };
}

/** Performs the start-up work that the first screen does not wait for. Call it once. */
export async function loadMapPackAndIndexes(releases: Releases): Promise<void> {
  const { activeData } = releases;
  const mapPackText = await releases.pendingMapPackText;
  releases.pendingMapPackText = null;
  // A recent trip is one tap away, while a place search needs the keyboard and some typing.
  activeData.setState(await runUrgently(preparePlanner(releases, mapPackText)));
  // A search that was waiting for the planner is drawn before the next long slice.
  await new Promise(requestAnimationFrame);
  activeData.setState(await runUrgently(buildPlaceIndexes(activeData.getState())));
}
