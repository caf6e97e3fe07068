import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';

import { releaseInfoSchema } from '@/domain/dataset/schemas';
import type { ReleaseInfo } from '@/domain/dataset/types';
import type { FileStorage } from '@/services/storage/fileStorage';
import type { RecordStorage } from '@/services/storage/recordStorage';

import type { Artifact } from './artifacts';
import { UpdateError } from './updateError';

/**
 * The installed release of one artifact: a file, and a record that points to it. Writing the
 * record is the commit, so a crash leaves the old release or the new one, whole.
 */
export interface ReleaseRepository<Content> {
  artifact: Artifact<Content>;
  /**
   * Deletes leftover files, and reads the installed release if it is newer than `bundledVersion`.
   * Rejects if its file is corrupt. Call it once, at launch.
   */
  readInstalledText: (bundledVersion?: number) => Promise<string | null>;
  parseInstalledText: (text: string) => Content;
  /** Verifies `bytes`, writes them beside the installed file, and returns the text read back. */
  stageRelease: (release: ReleaseInfo, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  discardRelease: (release: ReleaseInfo) => Promise<void>;
  commitRelease: (release: ReleaseInfo) => Promise<void>;
}

const releaseRecordSchema = releaseInfoSchema.omit({ url: true }).extend({ fetchedAt: z.string() });

type ReleaseRecord = z.infer<typeof releaseRecordSchema>;

async function verifyChecksum(bytes: Uint8Array<ArrayBuffer>, expected: string): Promise<void> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const actual = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  if (actual !== expected) {
    throw new UpdateError('checksumMismatch', `SHA-256 is ${actual}, expected ${expected}.`);
  }
}

async function readVerifiedText(
  files: FileStorage,
  name: string,
  checksum: string,
): Promise<string> {
  // The second read decodes natively. Expo's TextDecoder would run on the JavaScript thread.
  const [bytes, text] = await Promise.all([files.readBytes(name), files.readText(name)]);
  await verifyChecksum(bytes, checksum);
  // Android keeps a byte order mark, which JSON.parse rejects and `trimStart` removes.
  return text.trimStart();
}

/** Ignores failures: a leftover file is harmless, and every launch repeats the clean-up. */
async function deleteFiles(
  files: FileStorage,
  isObsolete: (name: string) => boolean,
): Promise<void> {
  const names = await files.listNames().catch((): string[] => []);
  await Promise.allSettled(names.filter(isObsolete).map((name) => files.deleteFile(name)));
}

export function createReleaseRepository<Content>(
  artifact: Artifact<Content>,
  records: RecordStorage,
  files: FileStorage,
): ReleaseRepository<Content> {
  const { kind } = artifact;
  const recordKey = `release/${kind}`;

  function getFileName({ version, checksum }: ReleaseInfo | ReleaseRecord): string {
    return `${kind}-${version}-${checksum}.json`;
  }

  function deleteFilesExcept(keptName: string | null): Promise<void> {
    return deleteFiles(files, (name) => name.startsWith(`${kind}-`) && name !== keptName);
  }

  function throwStorageError(cause: unknown): never {
    throw new UpdateError('storageError', `Storing the ${kind} release failed.`, cause);
  }

  return {
    artifact,
    readInstalledText: async (bundledVersion = 0) => {
      const record = records.getRecord(recordKey, releaseRecordSchema);
      const isInUse = record && record.version > bundledVersion;
      // An unreadable record may still point to a file.
      if (record || !records.hasUnreadableRecords) {
        await deleteFilesExcept(isInUse ? getFileName(record) : null);
      }
      return isInUse ? readVerifiedText(files, getFileName(record), record.checksum) : null;
    },
    parseInstalledText: (text) => {
      const json: unknown = JSON.parse(text);
      z.object({ schemaVersion: z.literal(artifact.schemaVersion) }).parse(json);
      // The checksum proves that this text passed full validation when it was installed.
      return json as Content;
    },
    stageRelease: async (release, bytes) => {
      await verifyChecksum(bytes, release.checksum);
      const fileName = getFileName(release);
      await files.writeBytes(fileName, bytes).catch(throwStorageError);
      // On Android, expo-file-system does not report a short write.
      return readVerifiedText(files, fileName, release.checksum).catch(throwStorageError);
    },
    discardRelease: (release) => deleteFiles(files, (name) => name === getFileName(release)),
    commitRelease: async ({ version, publishedAt, checksum }) => {
      const fetchedAt = new Date().toISOString();
      const record: ReleaseRecord = { version, publishedAt, checksum, fetchedAt };
      // A failure keeps both files: iOS holds a rejected value in memory and may persist it later.
      await records.writeRecord(recordKey, record).catch(throwStorageError);
      await deleteFilesExcept(getFileName(record));
    },
  };
}
