import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

/** Small JSON records, one per key, so that a corrupt record affects no other. */
export interface RecordStorage {
  /** True if a read failed or a newer app wrote a record. Such records are write-protected. */
  hasUnreadableRecords: boolean;
  /** Returns the value at the time of opening; undefined if it is absent, unreadable or invalid. */
  getRecord: <Value>(key: string, schema: ZodType<Value>) => Value | undefined;
  /** Returns the valid values at the time of opening whose keys start with `keyPrefix`. */
  listRecords: <Value>(keyPrefix: string, schema: ZodType<Value>) => Value[];
  /** A null `value` deletes the record. Writes reach the storage in call order. */
  writeRecord: (key: string, value: unknown) => Promise<void>;
}

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  value: z.unknown().optional(),
});

interface Entry {
  value?: unknown;
  isUnreadable?: boolean;
}

function parseEntry(text: string | null): Entry {
  try {
    const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text ?? ''));
    return formatVersion === FORMAT_VERSION ? { value } : { isUnreadable: true };
  } catch {
    // No later launch or release can read a corrupt record either, so it may be replaced.
    return {};
  }
}

async function readEntries(storage: KeyValueStorage): Promise<Map<string, Entry>> {
  const keys = await storage.getAllKeys();
  // `multiGet` would fail as a whole when one key is unreadable.
  const entries = await Promise.all(
    keys.map((key) => storage.getItem(key).then(parseEntry, () => ({ isUnreadable: true }))),
  );
  return new Map(keys.map((key, index) => [key, entries[index]]));
}

/** Reads every record. Never rejects: the app must plan trips even when its storage fails. */
export async function openRecordStorage(storage: KeyValueStorage): Promise<RecordStorage> {
  const entries = await readEntries(storage).catch(() => null);
  const keys = [...(entries?.keys() ?? [])];
  let lastWrite = Promise.resolve();

  function isUnreadable(key: string): boolean {
    return entries === null || entries.get(key)?.isUnreadable === true;
  }

  function getRecord<Value>(key: string, schema: ZodType<Value>): Value | undefined {
    const value = entries?.get(key)?.value;
    return value === undefined ? undefined : schema.safeParse(value).data;
  }

  function applyWrite(key: string, value: unknown): Promise<void> {
    if (isUnreadable(key)) throw new Error(`Record "${key}" is unreadable and write-protected.`);
    if (value === null) return storage.removeItem(key);
    return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
  }

  return {
    hasUnreadableRecords: entries === null || keys.some(isUnreadable),
    getRecord,
    listRecords: (keyPrefix, schema) =>
      keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => getRecord(key, schema))
        .filter((value) => value !== undefined),
    writeRecord: (key, value) => {
      const write = lastWrite.then(() => applyWrite(key, value));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
