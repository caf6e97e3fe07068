import type { StoreApi } from 'zustand';

import { translators } from '@/i18n/translate';
import type { AppServices } from '@/services/appServices';
import { openRecordStorage } from '@/services/storage/recordStorage';
import { createRecordWriter } from '@/services/storage/recordWriter';

import type { AppStores } from './loadStores';
import { createPreferencesStore } from './preferencesStore';
import { loadReleaseManager } from './releaseManager';
import { createSavedStore } from './savedStore';
import type { ToastState } from './toastStore';
import { createUpdateStore } from './updateStore';

type PersistedStores = Pick<AppStores, 'dataset' | 'indexes' | 'preferences' | 'saved' | 'update'>;

export async function loadPersistedStores(
  services: AppServices,
  toast: StoreApi<ToastState>,
): Promise<PersistedStores> {
  const records = await openRecordStorage(services.keyValueStorage);
  const releases = await loadReleaseManager(services, records);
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
    dataset: releases.datasetStore,
    indexes: releases.indexesStore,
    preferences,
    saved: createSavedStore(records, saveRecord),
    update: createUpdateStore(records, { services, releases, preferences }),
  };
}
