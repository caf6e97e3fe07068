import type { StoreApi } from 'zustand';

import type { ActiveData } from '@/domain/indexes/activation';
import type { AppServices } from '@/services/appServices';

import { createBaseMapStore, type BaseMapState } from './baseMapStore';
import type { GuidanceState } from './guidanceStore';
import { loadPersistedStores } from './loadPersistedStores';
import { createLocationRequestStore, type LocationRequestState } from './locationRequestStore';
import { createPlaceSelectionStore, type PlaceSelectionState } from './placeSelectionStore';
import type { PreferencesState } from './preferencesStore';
import type { SavedState } from './savedStore';
import { createToastStore, type ToastState } from './toastStore';
import { createTripStore, type TripState } from './tripStore';
import type { UpdateState } from './updateStore';

export interface StateByStoreName {
  baseMap: BaseMapState;
  dataset: ActiveData;
  guidance: GuidanceState;
  locationRequest: LocationRequestState;
  placeSelection: PlaceSelectionState;
  preferences: PreferencesState;
  saved: SavedState;
  toast: ToastState;
  trip: TripState;
  update: UpdateState;
}

export type AppStores = { [Name in keyof StateByStoreName]: StoreApi<StateByStoreName[Name]> };

/** Reads the persisted state, then creates the stores. No store exists before its state loads. */
export async function loadStores(services: AppServices): Promise<AppStores> {
  const toast = createToastStore();
  const persistedStores = await loadPersistedStores(services, toast);
  const locationRequest = createLocationRequestStore(services.location);
  return {
    ...persistedStores,
    baseMap: createBaseMapStore(persistedStores.dataset, services.writeMapSource),
    locationRequest,
    placeSelection: createPlaceSelectionStore(locationRequest),
    toast,
    trip: createTripStore(),
  };
}
