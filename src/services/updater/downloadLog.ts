import { z } from 'zod';

import type { ReleaseInfo } from '@/domain/dataset/types';
import type { RecordStorage } from '@/services/storage/recordStorage';

import type { ArtifactKind } from './artifacts';
import { UpdateError, type UpdateFailure } from './updateError';

/** The last download of each artifact. It spares the rider's mobile data across launches. */
export interface DownloadLog {
  /** Returns why `release` was rejected, if that was less than a day ago. */
  findRecentRejection: (kind: ArtifactKind, release: ReleaseInfo) => UpdateFailure | null;
  /** Rejects if the storage fails, since it could then record neither a commit nor a rejection. */
  recordStart: (kind: ArtifactKind, release: ReleaseInfo) => Promise<void>;
  /** Ignores a network failure, which says nothing about the release. */
  recordFailure: (
    kind: ArtifactKind,
    release: ReleaseInfo,
    failure: UpdateFailure,
  ) => Promise<void>;
}

const KEY_PREFIX = 'download/';
const DAY_MS = 24 * 60 * 60 * 1000;

/** The failures that discard a file after it was downloaded. */
const rejectionSchema = z.object({
  failure: z.enum([
    'tooLarge',
    'checksumMismatch',
    'invalidContent',
    'newerSchema',
    'storageError',
  ]),
  rejectedAt: z.iso.datetime(),
});

const downloadSchema = z.object({ releaseId: z.string(), rejection: rejectionSchema.optional() });

type Download = z.infer<typeof downloadSchema>;

/** Also true if the clock was set back past `timestamp`, which leaves the real age unknown. */
export function isOlderThanOneDay(timestamp: string): boolean {
  const ageMs = Date.now() - Date.parse(timestamp);
  return ageMs < 0 || ageMs >= DAY_MS;
}

/** A maintainer corrects a release by changing any of these fields. */
function getReleaseId({ version, checksum, url }: ReleaseInfo): string {
  return `${version} ${checksum} ${url}`;
}

export function createDownloadLog(records: RecordStorage): DownloadLog {
  const downloadsSinceLaunch = new Map<ArtifactKind, Download>();

  function saveDownload(kind: ArtifactKind, download: Download): Promise<void> {
    downloadsSinceLaunch.set(kind, download);
    return records.writeRecord(KEY_PREFIX + kind, download);
  }

  return {
    findRecentRejection: (kind, release) => {
      const { releaseId, rejection } =
        downloadsSinceLaunch.get(kind) ??
        records.getRecord(KEY_PREFIX + kind, downloadSchema) ??
        {};
      if (!rejection || releaseId !== getReleaseId(release)) return null;
      return isOlderThanOneDay(rejection.rejectedAt) ? null : rejection.failure;
    },
    recordStart: (kind, release) =>
      saveDownload(kind, { releaseId: getReleaseId(release) }).catch((cause: unknown) => {
        throw new UpdateError('storageError', `Recording the ${kind} download failed.`, cause);
      }),
    recordFailure: async (kind, release, failure) => {
      const rejectedAt = new Date().toISOString();
      const { data: rejection } = rejectionSchema.safeParse({ failure, rejectedAt });
      if (!rejection) return;
      // If the write fails, the rejection still applies until the next launch.
      await saveDownload(kind, { releaseId: getReleaseId(release), rejection }).catch(
        () => undefined,
      );
    },
  };
}
