import { Directory, File, Paths } from 'expo-file-system';

/** A flat directory of files that survives restarts. */
export interface FileStorage {
  listNames: () => Promise<string[]>;
  readBytes: (name: string) => Promise<Uint8Array<ArrayBuffer>>;
  readText: (name: string) => Promise<string>;
  /** Not atomic: a failure can leave a partial file. */
  writeBytes: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
}

/** Turns the result or the exception of a synchronous `operation` into a promise. */
function toPromise<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createPhoneFileStorage(): FileStorage {
  // The system may empty the cache directory at any time, even while the phone is offline.
  const directory = new Directory(Paths.document, 'releases');
  return {
    listNames: () =>
      toPromise(() => (directory.exists ? directory.list().map((entry) => entry.name) : [])),
    readBytes: (name) => new File(directory, name).bytes(),
    readText: (name) => new File(directory, name).text(),
    writeBytes: (name, bytes) =>
      toPromise(() => {
        directory.create({ idempotent: true });
        new File(directory, name).write(bytes);
      }),
    deleteFile: (name) => toPromise(() => new File(directory, name).delete()),
  };
}
