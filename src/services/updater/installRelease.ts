import { z } from 'zod';

import type { ReleaseInfo } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { runInSlices } from '@/services/runInSlices';

import type { Artifact } from './artifacts';
import type { DownloadFile } from './releaseClient';
import { verifyChecksum } from './releaseFiles';
import type { ReleaseRepository } from './releaseRepository';
import { UpdateError } from './updateError';

interface Installation<Content, Result> {
  release: ReleaseInfo;
  repository: ReleaseRepository<Content>;
  downloadFile: DownloadFile;
  /** Runs before the commit, so content that the app cannot index is never installed. */
  prepareContent: (content: Content) => IncrementalTask<Result>;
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

/** Downloads, verifies and stores a release. Any failure leaves the installed release in place. */
export async function installRelease<Content, Result>({
  release,
  repository,
  downloadFile,
  prepareContent,
}: Installation<Content, Result>): Promise<Result> {
  const bytes = await downloadFile(release.url, repository.artifact.maxBytes);
  await verifyChecksum(bytes, release.checksum);

  let result: Result;
  try {
    const text = await repository.stageRelease(release, bytes);
    const content = await runInSlices(parseRelease(repository.artifact, release, text));
    result = await runInSlices(prepareContent(content));
  } catch (error) {
    await repository.discardRelease(release);
    throw error;
  }
  await repository.commitRelease(release);
  return result;
}
