import { z } from 'zod';

import { releaseInfoSchema } from '@/domain/dataset/manifestSchema';
import type { ReleaseInfo } from '@/domain/dataset/types';
import type { FileStorage } from '@/services/storage/fileStorage';
import type { RecordStorage } from '@/services/storage/recordStorage';

import type { Artifact } from './artifacts';
import { deleteFiles, readVerifiedText } from './releaseFiles';
import { UpdateError } from './updateError';

/**
 * The installed release of one artifact: a file, and a record that points to it. Writing the
 * record is the commit, so a crash leaves the old release or the new one, whole.
 */
export interface ReleaseRepository<Content> {
  artifact: Artifact<Content>;
  /**
   * Deletes leftover files, and returns the installed release if it is newer than `bundledVersion`.
   * Rejects if its file is corrupt. Call it once, at launch.
   */
  loadRelease: (bundledVersion?: number) => Promise<Content | null>;
  /** Writes the file beside the installed one, and returns its text as read back from disk. */
  stageRelease: (release: ReleaseInfo, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  discardRelease: (release: ReleaseInfo) => Promise<void>;
  commitRelease: (release: ReleaseInfo) => Promise<void>;
}

const datasetMetaSchema = releaseInfoSchema.omit({ url: true }).extend({ fetchedAt: z.string() });

type DatasetMeta = z.infer<typeof datasetMetaSchema>;

export function createReleaseRepository<Content>(
  artifact: Artifact<Content>,
  records: RecordStorage,
  files: FileStorage,
): ReleaseRepository<Content> {
  const { kind } = artifact;
  const recordKey = `release/${kind}`;

  function getFileName({ version, checksum }: ReleaseInfo | DatasetMeta): string {
    return `${kind}-${version}-${checksum}.json`;
  }

  function deleteFilesExcept(keptName: string | null): Promise<void> {
    return deleteFiles(files, (name) => name.startsWith(`${kind}-`) && name !== keptName);
  }

  function throwStorageError(cause: unknown): never {
    throw new UpdateError('storageError', `Storing the ${kind} release failed.`, cause);
  }

  async function readContent(meta: DatasetMeta): Promise<Content> {
    const json: unknown = JSON.parse(
      await readVerifiedText(files, getFileName(meta), meta.checksum),
    );
    z.object({ schemaVersion: z.literal(artifact.schemaVersion) }).parse(json);
    // The checksum proves that these bytes passed full validation when they were installed.
    return json as Content;
  }

  return {
    artifact,
    loadRelease: async (bundledVersion = 0) => {
      const meta = records.getRecord(recordKey, datasetMetaSchema);
      const isInUse = meta && meta.version > bundledVersion;
      // An unreadable record may still point to a file.
      if (meta || !records.hasUnreadableRecords) {
        await deleteFilesExcept(isInUse ? getFileName(meta) : null);
      }
      return isInUse ? readContent(meta) : null;
    },
    stageRelease: async (release, bytes) => {
      const fileName = getFileName(release);
      await files.writeBytes(fileName, bytes).catch(throwStorageError);
      // On Android, expo-file-system does not report a short write.
      return readVerifiedText(files, fileName, release.checksum).catch(throwStorageError);
    },
    discardRelease: (release) => deleteFiles(files, (name) => name === getFileName(release)),
    commitRelease: async ({ version, publishedAt, checksum }) => {
      const fetchedAt = new Date().toISOString();
      const meta: DatasetMeta = { version, publishedAt, checksum, fetchedAt };
      // A failure keeps both files: iOS holds a rejected value in memory and may persist it later.
      await records.writeRecord(recordKey, meta).catch(throwStorageError);
      await deleteFilesExcept(getFileName(meta));
    },
  };
}
