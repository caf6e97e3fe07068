import type { StoreApi } from 'zustand';

import type { ActiveData } from '@/domain/indexes/activation';
import { translators } from '@/i18n/translate';
import type { AppServices } from '@/services/appServices';
import { openRecordStorage } from '@/services/storage/recordStorage';
import { createRecordWriter } from '@/services/storage/recordWriter';
import { openReleases } from '@/services/updater/releaseManager';

import { createGuidanceStore, type GuidanceState } from './guidanceStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSavedStore, type SavedState } from './savedStore';
import type { ToastState } from './toastStore';
import { createUpdateStore, type UpdateState } from './updateStore';

interface PersistedStores {
  dataset: StoreApi<ActiveData>;
  guidance: StoreApi<GuidanceState>;
  preferences: StoreApi<PreferencesState>;
  saved: StoreApi<SavedState>;
  update: StoreApi<UpdateState>;
}

export async function loadPersistedStores(
  services: AppServices,
  toast: StoreApi<ToastState>,
): Promise<PersistedStores> {
  const records = await openRecordStorage(services.keyValueStorage);
  const releases = await openReleases(records, services.fileStorage, services.bundledDataset);
  const saveRecord = createRecordWriter(records, reportWriteFailure);
  const preferences = createPreferencesStore(records, saveRecord, services.deviceLanguage);

  function reportWriteFailure(retryWrites: () => void): void {
    const t = translators[preferences.getState().language];
    toast.getState().showToast({
      kind: 'error',
      message: t('saved.writeFailed'),
      action: { label: t('common.retry'), onPress: retryWrites },
    });
  }

  return {
    dataset: releases.activeData,
    guidance: createGuidanceStore(records),
    preferences,
    saved: createSavedStore(records, saveRecord),
    update: createUpdateStore(records, {
      ...releases,
      connectivity: services.connectivity,
      downloadFile: services.downloadFile,
      onDatasetConfirmed: ({ routes }) => preferences.getState().pruneAvoidedRoutes(routes),
    }),
  };
}
