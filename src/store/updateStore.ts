import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { RecordStorage } from '@/services/storage/recordStorage';
import { isOlderThanOneDay } from '@/services/updater/downloadLog';
import { loadMapPackAndIndexes } from '@/services/updater/releaseManager';
import {
  runUpdateCheck,
  type CheckContext,
  type CheckPhase,
  type UpdateResult,
} from '@/services/updater/updateCheck';

export type UpdatePhase = 'loading' | 'idle' | CheckPhase;

export interface UpdateState {
  phase: UpdatePhase;
  /** ISO timestamp of the last check that had no failure. */
  lastCheckedAt: string | null;
  /** Loads the map pack and builds the indexes. Later calls return the first call's promise. */
  finishLoading: () => Promise<void>;
  /** Checks at the user's request. Joins the running check, if there is one. */
  checkForUpdates: () => Promise<UpdateResult>;
  checkForUpdatesIfDue: () => Promise<void>;
}

const LAST_CHECK_KEY = 'release/lastCheckedAt';

export function createUpdateStore(
  records: RecordStorage,
  context: Omit<CheckContext, 'isManual' | 'onPhaseChange'>,
): StoreApi<UpdateState> {
  let loading: Promise<void> | null = null;
  let runningCheck: Promise<UpdateResult> | null = null;

  return createStore<UpdateState>((set, get) => {
    async function runAndRecordCheck(isManual: boolean): Promise<UpdateResult> {
      await get().finishLoading();
      const onPhaseChange = (phase: CheckPhase): void => set({ phase });
      const result = await runUpdateCheck({ ...context, isManual, onPhaseChange });
      if (!result.datasetFailure && !result.mapPackFailure) {
        const lastCheckedAt = new Date().toISOString();
        set({ lastCheckedAt });
        // A lost timestamp only causes an extra check at the next launch.
        await records.writeRecord(LAST_CHECK_KEY, lastCheckedAt).catch(() => undefined);
      }
      return result;
    }

    function startOrJoinCheck({ isManual }: { isManual: boolean }): Promise<UpdateResult> {
      runningCheck ??= runAndRecordCheck(isManual).finally(() => {
        runningCheck = null;
        set({ phase: 'idle' });
      });
      return runningCheck;
    }

    return {
      phase: 'loading',
      lastCheckedAt: records.getRecord(LAST_CHECK_KEY, z.iso.datetime()) ?? null,
      finishLoading: () => {
        loading ??= loadMapPackAndIndexes(context).then(() => set({ phase: 'idle' }));
        return loading;
      },
      checkForUpdates: () => startOrJoinCheck({ isManual: true }),
      checkForUpdatesIfDue: async () => {
        await get().finishLoading();
        const { lastCheckedAt } = get();
        if (context.corruptKinds.size > 0 || !lastCheckedAt || isOlderThanOneDay(lastCheckedAt)) {
          await startOrJoinCheck({ isManual: false });
        }
      },
    };
  });
}
