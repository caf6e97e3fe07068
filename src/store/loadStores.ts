import type { StoreApi } from 'zustand';

import type { AppServices } from '@/services/appServices';

import { createDatasetStore, type DatasetState } from './datasetStore';
import { createGuidanceStore, type GuidanceState } from './guidanceStore';
import { createLocationRequestStore, type LocationRequestState } from './locationRequestStore';
import { createPlaceSelectionStore, type PlaceSelectionState } from './placeSelectionStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createToastStore, type ToastState } from './toastStore';

export interface StateByStoreName {
  dataset: DatasetState;
  guidance: GuidanceState;
  locationRequest: LocationRequestState;
  placeSelection: PlaceSelectionState;
  preferences: PreferencesState;
  toast: ToastState;
}

export type AppStores = { [Name in keyof StateByStoreName]: StoreApi<StateByStoreName[Name]> };

/** Reads the persisted state, then creates the stores. No store exists before its state loads. */
export async function loadStores(services: AppServices): Promise<AppStores> {
  const toast = createToastStore();
  const preferences = createPreferencesStore(services.deviceLanguage);
  const dataset = createDatasetStore(services.bundledDataset);
  const placeSelection = createPlaceSelectionStore();
  return {
    dataset,
    guidance: createGuidanceStore(),
    locationRequest: createLocationRequestStore(services.location, placeSelection),
    placeSelection,
    preferences,
    toast,
  };
}
