import { z } from 'zod';

import type { DatasetChanges } from '@/domain/dataset/diffDatasets';
import type { Dataset, Manifest, ReleaseInfo } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { prepareDataset, prepareMapPack } from '@/domain/indexes/activation';
import type { Connectivity } from '@/services/connectivity';
import { runInSlices } from '@/services/runInSlices';

import type { Artifact } from './artifacts';
import { fetchManifest, type DownloadFile } from './releaseClient';
import type { Releases } from './releaseManager';
import type { ReleaseRepository } from './releaseRepository';
import { getUpdateFailure, UpdateError, type UpdateFailure } from './updateError';

export type CheckPhase = 'checking' | 'downloadingDataset' | 'downloadingMapPack';

/** An empty result means that everything was up to date. */
export interface UpdateResult {
  datasetChanges?: DatasetChanges;
  /** Also set when the manifest could not be fetched. */
  datasetFailure?: UpdateFailure;
  isMapPackInstalled?: boolean;
  mapPackFailure?: UpdateFailure;
}

export interface CheckContext extends Releases {
  connectivity: Connectivity;
  downloadFile: DownloadFile;
  /** The user asked for the check, so it also retries a recently rejected release. */
  isManual: boolean;
  onPhaseChange: (phase: CheckPhase) => void;
  /** Called when the active dataset proves to be the server's latest. */
  onDatasetConfirmed: (dataset: Dataset) => void;
}

const headerSchema = z.object({ schemaVersion: z.int(), version: z.int().optional() });

function* parseRelease<Content>(
  artifact: Artifact<Content>,
  release: ReleaseInfo,
  text: string,
): IncrementalTask<Content> {
  const json: unknown = JSON.parse(text);
  const { schemaVersion, version } = headerSchema.parse(json);
  if (schemaVersion > artifact.schemaVersion) {
    const message = `schemaVersion is ${schemaVersion}, expected ${artifact.schemaVersion}.`;
    throw new UpdateError('newerSchema', message);
  }
  if (version !== release.version) {
    throw new UpdateError('invalidContent', `version is ${version}, expected ${release.version}.`);
  }
  yield;
  return yield* artifact.parseContent(json);
}

/**
 * Downloads, verifies and stores a release. Any failure leaves the installed release in place.
 * `prepareContent` runs before the commit, so content that the app cannot index is never installed.
 */
async function installRelease<Content, Result>(
  { downloadFile, downloadLog, corruptKinds, isManual }: CheckContext,
  repository: ReleaseRepository<Content>,
  release: ReleaseInfo,
  prepareContent: (content: Content) => IncrementalTask<Result>,
): Promise<Result> {
  const { artifact } = repository;
  const { kind } = artifact;
  const rejection = isManual ? null : downloadLog.findRecentRejection(kind, release);
  if (rejection) throw new UpdateError(rejection, `${release.url} was rejected within 24 hours.`);
  await downloadLog.recordStart(kind, release);

  async function stageAndPrepare(): Promise<Result> {
    const bytes = await downloadFile(release.url, artifact.maxBytes);
    try {
      const text = await repository.stageRelease(release, bytes);
      const content = await runInSlices(parseRelease(artifact, release, text));
      return await runInSlices(prepareContent(content));
    } catch (error) {
      await repository.discardRelease(release);
      throw error;
    }
  }

  try {
    const result = await stageAndPrepare();
    await repository.commitRelease(release);
    corruptKinds.delete(kind);
    return result;
  } catch (error) {
    await downloadLog.recordFailure(kind, release, getUpdateFailure(error));
    throw error;
  }
}

async function updateDataset(context: CheckContext, manifest: Manifest): Promise<UpdateResult> {
  const { activeData, datasets, corruptKinds, onPhaseChange, onDatasetConfirmed } = context;
  const { dataset } = activeData.getState();
  if (manifest.version <= dataset.version) {
    // An app upgrade can bundle the latest version, and a crash can follow an installation.
    const isLatest = manifest.version === dataset.version && !corruptKinds.has('dataset');
    if (isLatest) onDatasetConfirmed(dataset);
    return {};
  }

  onPhaseChange('downloadingDataset');
  const { data, changes } = await installRelease(context, datasets, manifest, (content) =>
    prepareDataset(activeData.getState(), content),
  );
  activeData.setState(data);
  onDatasetConfirmed(data.dataset);
  return { datasetChanges: changes };
}

async function updateMapPack(context: CheckContext, { mapPack }: Manifest): Promise<UpdateResult> {
  const { activeData, mapPacks, onPhaseChange } = context;
  const activeVersion = activeData.getState().mapPackInfo?.version ?? 0;
  if (!mapPack || mapPack.version <= activeVersion) return {};

  onPhaseChange('downloadingMapPack');
  const data = await installRelease(context, mapPacks, mapPack, (content) =>
    prepareMapPack(activeData.getState(), content),
  );
  activeData.setState(data);
  return { isMapPackInstalled: true };
}

/**
 * Installs each newer release that the manifest names. The two artifacts fail independently.
 * Only one check may run at a time, and none before `loadMapPackAndIndexes` ends.
 */
export async function runUpdateCheck(context: CheckContext): Promise<UpdateResult> {
  if (!context.connectivity.getState().isOnline) return { datasetFailure: 'offline' };

  context.onPhaseChange('checking');
  let manifest: Manifest;
  try {
    manifest = await fetchManifest(context.downloadFile);
  } catch (error) {
    return { datasetFailure: getUpdateFailure(error) };
  }

  const datasetResult = await updateDataset(context, manifest).catch((error: unknown) => ({
    datasetFailure: getUpdateFailure(error),
  }));
  const mapPackResult = await updateMapPack(context, manifest).catch((error: unknown) => ({
    mapPackFailure: getUpdateFailure(error),
  }));
  return { ...datasetResult, ...mapPackResult };
}
