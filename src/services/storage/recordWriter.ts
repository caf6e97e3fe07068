import type { RecordStorage } from './recordStorage';

/** Writes in the background. A null `value` deletes the record. */
export type SaveRecord = (key: string, value: unknown) => void;

/** `onFailure` receives a function that repeats every write that has not succeeded. */
export function createRecordWriter(
  records: RecordStorage,
  onFailure: (retryWrites: () => void) => void,
): SaveRecord {
  const unsavedChanges = new Map<string, { value: unknown }>();

  function saveRecord(key: string, value: unknown): void {
    const change = { value };
    unsavedChanges.set(key, change);
    records.writeRecord(key, value).then(
      () => {
        if (unsavedChanges.get(key) === change) unsavedChanges.delete(key);
      },
      () => onFailure(retryWrites),
    );
  }

  function retryWrites(): void {
    for (const [key, { value }] of unsavedChanges) saveRecord(key, value);
  }

  return saveRecord;
}
