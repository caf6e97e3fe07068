import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/recordStorage';
import { loadMapPackAndIndexes } from '@/services/updater/releaseManager';
import {
  runUpdateCheck,
  type CheckContext,
  type CheckPhase,
  type UpdateResult,
} from '@/services/updater/updateCheck';
import type { UpdateFailure } from '@/services/updater/updateError';

export type UpdatePhase = 'loading' | 'idle' | CheckPhase;

export interface UpdateState {
  phase: UpdatePhase;
  /** ISO timestamp of the last check that was complete or reached the rejected download limit. */
  lastCheckedAt: string | null;
  /** Loads the map pack and builds the indexes. Later calls return the first call's promise. */
  finishLoading: () => Promise<void>;
  /** Joins the running check, if there is one. */
  checkForUpdates: () => Promise<UpdateResult>;
  checkForUpdatesIfDue: () => Promise<void>;
}

const LAST_CHECK_KEY = 'release/lastCheckedAt';

/** Retrying a bad release on every return to the foreground would use up the rider's mobile data. */
const MAX_REJECTED_DOWNLOAD_COUNT = 3;

const REJECTION_FAILURES: UpdateFailure[] = [
  'tooLarge',
  'checksumMismatch',
  'invalidContent',
  'storageError',
];

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `lastCheckedAt` is the ISO timestamp of the last completed check, or null before the first. */
function isCheckDue(lastCheckedAt: string | null, nowMs: number): boolean {
  if (lastCheckedAt === null) return true;
  const elapsedMs = nowMs - Date.parse(lastCheckedAt);
  // A negative value means that the clock was set back, so the real interval is unknown.
  return elapsedMs < 0 || elapsedMs >= CHECK_INTERVAL_MS;
}

/** A check is complete unless a retry could install more. A newer schema needs a newer app. */
function isCheckComplete({ datasetFailure, mapPackFailure }: UpdateResult): boolean {
  return [datasetFailure, mapPackFailure].every((failure) => !failure || failure === 'newerSchema');
}

/** Checks whether a file was downloaded and then discarded. */
function hasRejectedDownload({ datasetFailure, mapPackFailure }: UpdateResult): boolean {
  return REJECTION_FAILURES.some(
    (failure) => failure === datasetFailure || failure === mapPackFailure,
  );
}

export function createUpdateStore(
  records: RecordStorage,
  context: Omit<CheckContext, 'onPhaseChange'>,
): StoreApi<UpdateState> {
  let loading: Promise<void> | null = null;
  let runningCheck: Promise<UpdateResult> | null = null;
  let rejectedDownloadCount = 0;

  return createStore<UpdateState>((set, get) => {
    async function runAndRecordCheck(): Promise<UpdateResult> {
      await get().finishLoading();
      const result = await runUpdateCheck({ ...context, onPhaseChange: (phase) => set({ phase }) });
      if (hasRejectedDownload(result)) rejectedDownloadCount++;
      if (isCheckComplete(result) || rejectedDownloadCount === MAX_REJECTED_DOWNLOAD_COUNT) {
        rejectedDownloadCount = 0;
        const lastCheckedAt = new Date().toISOString();
        set({ lastCheckedAt });
        // A lost timestamp only causes an extra check at the next launch.
        await records.writeRecord(LAST_CHECK_KEY, lastCheckedAt).catch(() => undefined);
      }
      return result;
    }

    return {
      phase: 'loading',
      lastCheckedAt: records.getRecord(LAST_CHECK_KEY, z.iso.datetime()) ?? null,
      finishLoading: () => {
        loading ??= loadMapPackAndIndexes(context).then(() => set({ phase: 'idle' }));
        return loading;
      },
      checkForUpdates: () => {
        runningCheck ??= runAndRecordCheck().finally(() => {
          runningCheck = null;
          set({ phase: 'idle' });
        });
        return runningCheck;
      },
      checkForUpdatesIfDue: async () => {
        await get().finishLoading();
        if (context.corruptKinds.size > 0 || isCheckDue(get().lastCheckedAt, Date.now())) {
          await get().checkForUpdates();
        }
      },
    };
  });
}
