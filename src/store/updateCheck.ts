import type { StoreApi } from 'zustand';

import type { DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { Manifest } from '@/domain/dataset/types';
import type { AppServices } from '@/services/appServices';
import { fetchManifest } from '@/services/updater/releaseClient';
import { getUpdateFailure, type UpdateFailure } from '@/services/updater/updateError';

import type { PreferencesState } from './preferencesStore';
import type { ReleaseManager } from './releaseManager';

export type UpdatePhase =
  'loading' | 'idle' | 'checking' | 'downloadingDataset' | 'downloadingMapPack';

/** An empty result means that everything was up to date. */
export interface UpdateResult {
  datasetChanges?: DatasetChanges;
  /** Also set when the manifest could not be fetched. */
  datasetFailure?: UpdateFailure;
  isMapPackInstalled?: boolean;
  mapPackFailure?: UpdateFailure;
}

export interface CheckDependencies {
  services: AppServices;
  releases: ReleaseManager;
  preferences: StoreApi<PreferencesState>;
}

type SetPhase = (phase: UpdatePhase) => void;

const REJECTION_FAILURES: UpdateFailure[] = [
  'tooLarge',
  'checksumMismatch',
  'invalidContent',
  'storageError',
];

async function updateDataset(
  { releases, preferences }: CheckDependencies,
  manifest: Manifest,
  setPhase: SetPhase,
): Promise<UpdateResult> {
  const result: UpdateResult = {};
  if (manifest.version > releases.datasetStore.getState().dataset.version) {
    setPhase('downloadingDataset');
    result.datasetChanges = await releases.installDataset(manifest);
  }

  const { version, routes } = releases.datasetStore.getState().dataset;
  // An app upgrade can bundle the latest version, and a crash can follow an installation.
  const isConfirmedLatest = version === manifest.version && !releases.hasCorruptRelease();
  if (result.datasetChanges || isConfirmedLatest) preferences.getState().pruneAvoidedRoutes(routes);
  return result;
}

async function updateMapPack(
  { releases }: CheckDependencies,
  { mapPack }: Manifest,
  setPhase: SetPhase,
): Promise<UpdateResult> {
  const activeVersion = releases.datasetStore.getState().mapPackInfo?.version ?? 0;
  if (!mapPack || mapPack.version <= activeVersion) return {};
  setPhase('downloadingMapPack');
  await releases.installMapPack(mapPack);
  return { isMapPackInstalled: true };
}

/** Installs each newer release that the manifest names. The two artifacts fail independently. */
export async function runUpdateCheck(
  dependencies: CheckDependencies,
  setPhase: SetPhase,
): Promise<UpdateResult> {
  const { connectivity, downloadFile } = dependencies.services;
  if (!connectivity.getState().isOnline) return { datasetFailure: 'offline' };

  setPhase('checking');
  let manifest: Manifest;
  try {
    manifest = await fetchManifest(downloadFile);
  } catch (error) {
    return { datasetFailure: getUpdateFailure(error) };
  }

  const datasetResult = await updateDataset(dependencies, manifest, setPhase).catch(
    (error: unknown) => ({ datasetFailure: getUpdateFailure(error) }),
  );
  const mapPackResult = await updateMapPack(dependencies, manifest, setPhase).catch(
    (error: unknown) => ({ mapPackFailure: getUpdateFailure(error) }),
  );
  return { ...datasetResult, ...mapPackResult };
}

/** A check is complete unless a retry could install more. A newer schema needs a newer app. */
export function isCheckComplete({ datasetFailure, mapPackFailure }: UpdateResult): boolean {
  return [datasetFailure, mapPackFailure].every((failure) => !failure || failure === 'newerSchema');
}

/** Checks whether a file was downloaded and then discarded. */
export function hasRejectedDownload({ datasetFailure, mapPackFailure }: UpdateResult): boolean {
  return REJECTION_FAILURES.some(
    (failure) => failure === datasetFailure || failure === mapPackFailure,
  );
}
