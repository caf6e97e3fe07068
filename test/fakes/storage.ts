import type { FileStorage } from '@/services/storage/fileStorage';
import type { KeyValueStorage } from '@/services/storage/recordStorage';

/** An in-memory AsyncStorage. Tests inspect and corrupt it through `items`. */
export function createFakeKeyValueStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage: KeyValueStorage = {
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
  return { ...storage, items };
}

/** An in-memory directory. Tests inspect and corrupt it through `files`. */
export function createFakeFileStorage() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();

  function readBytes(name: string) {
    const bytes = files.get(name);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${name}`));
  }

  const storage: FileStorage = {
    listNames: () => Promise.resolve([...files.keys()]),
    readBytes,
    // Keeps a byte order mark, as Android does.
    readText: async (name) => Buffer.from(await readBytes(name)).toString(),
    writeBytes: (name, bytes) => Promise.resolve(void files.set(name, bytes)),
    deleteFile: (name) => Promise.resolve(void files.delete(name)),
  };
  return { ...storage, files };
}
