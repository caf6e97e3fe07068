import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isCheckDue } from '@/domain/dataset/updateSchedule';
import type { RecordStorage } from '@/services/storage/recordStorage';

import {
  hasRejectedDownload,
  isCheckComplete,
  runUpdateCheck,
  type CheckDependencies,
  type UpdatePhase,
  type UpdateResult,
} from './updateCheck';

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

export function createUpdateStore(
  records: RecordStorage,
  dependencies: CheckDependencies,
): StoreApi<UpdateState> {
  const { releases } = dependencies;
  let loading: Promise<void> | null = null;
  let runningCheck: Promise<UpdateResult> | null = null;
  let rejectedDownloadCount = 0;

  return createStore<UpdateState>((set, get) => {
    async function runAndRecordCheck(): Promise<UpdateResult> {
      await get().finishLoading();
      const result = await runUpdateCheck(dependencies, (phase) => set({ phase }));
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
        loading ??= releases.loadMapPackAndIndexes().then(() => set({ phase: 'idle' }));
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
        if (releases.hasCorruptRelease() || isCheckDue(get().lastCheckedAt, Date.now())) {
          await get().checkForUpdates();
        }
      },
    };
  });
}
