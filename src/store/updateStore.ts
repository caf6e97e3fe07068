import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isCheckDue } from '@/domain/dataset/updateSchedule';
import type { RecordStorage } from '@/services/storage/recordStorage';

import {
  isCheckComplete,
  runUpdateCheck,
  type CheckDependencies,
  type UpdatePhase,
  type UpdateResult,
} from './updateCheck';

export interface UpdateState {
  phase: UpdatePhase;
  /** ISO timestamp of the last complete check. */
  lastCheckedAt: string | null;
  /** Loads the map pack and builds the indexes. Later calls return the first call's promise. */
  finishLoading: () => Promise<void>;
  /** Joins the running check, if there is one. */
  checkForUpdates: () => Promise<UpdateResult>;
  checkForUpdatesIfDue: () => Promise<void>;
}

const LAST_CHECK_KEY = 'release/lastCheckedAt';

export function createUpdateStore(
  records: RecordStorage,
  dependencies: CheckDependencies,
): StoreApi<UpdateState> {
  const { releases } = dependencies;
  let loading: Promise<void> | null = null;
  let runningCheck: Promise<UpdateResult> | null = null;

  return createStore<UpdateState>((set, get) => {
    async function runAndRecordCheck(): Promise<UpdateResult> {
      await get().finishLoading();
      const result = await runUpdateCheck(dependencies, (phase) => set({ phase }));
      if (isCheckComplete(result)) {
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
