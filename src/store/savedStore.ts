import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { GeoPoint } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import { normalizeLabel, validateLabel, type LabelError } from '@/domain/saved/placeLabel';
import {
  prependRecent,
  recentSearchSchema,
  sortRecents,
  type RecentSearch,
} from '@/domain/saved/recentSearch';
import { savedPlaceSchema, sortSavedPlaces, type SavedPlace } from '@/domain/saved/savedPlace';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { SaveRecord } from '@/services/storage/recordWriter';

/** An action that returns a `LabelError` has changed nothing. */
export interface SavedState {
  /** Oldest first. */
  places: SavedPlace[];
  /** Newest first. */
  recents: RecentSearch[];
  hasUnreadableRecords: boolean;
  addPlace: (label: string, point: GeoPoint, address: string) => LabelError | null;
  /** Replaces the place with the same id, or restores a deleted one. */
  upsertPlace: (place: SavedPlace) => LabelError | null;
  deletePlace: (placeId: string) => void;
  addRecent: (from: PlaceRef, to: PlaceRef) => void;
  restoreRecent: (recent: RecentSearch) => void;
  deleteRecent: (recentId: string) => void;
  clearRecents: () => void;
}

const PLACE_KEY_PREFIX = 'savedPlace/';
const RECENT_KEY_PREFIX = 'recentSearch/';

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function saveChanges(
  saveRecord: SaveRecord,
  keyPrefix: string,
  previousItems: { id: string }[],
  items: { id: string }[],
): void {
  for (const item of items) {
    if (!previousItems.includes(item)) saveRecord(keyPrefix + item.id, item);
  }
  const ids = new Set(items.map((item) => item.id));
  for (const { id } of previousItems) {
    if (!ids.has(id)) saveRecord(keyPrefix + id, null);
  }
}

export function createSavedStore(
  records: RecordStorage,
  saveRecord: SaveRecord,
): StoreApi<SavedState> {
  const store = createStore<SavedState>((set, get) => ({
    places: sortSavedPlaces(records.listRecords(PLACE_KEY_PREFIX, savedPlaceSchema)),
    recents: sortRecents(records.listRecords(RECENT_KEY_PREFIX, recentSearchSchema)),
    hasUnreadableRecords: records.hasUnreadableRecords,
    addPlace: (label, { lat, lng }, address) => {
      const createdAt = new Date().toISOString();
      return get().upsertPlace({ id: randomUUID(), label, lat, lng, address, createdAt });
    },
    upsertPlace: (place) => {
      const otherPlaces = omitById(get().places, place.id);
      const label = normalizeLabel(place.label);
      const error = validateLabel(label, otherPlaces);
      if (!error) set({ places: sortSavedPlaces([...otherPlaces, { ...place, label }]) });
      return error;
    },
    deletePlace: (placeId) => set({ places: omitById(get().places, placeId) }),
    addRecent: (from, to) => {
      const search = { id: randomUUID(), from, to, searchedAt: new Date().toISOString() };
      // Parsing strips the extra fields of a search match.
      set({ recents: prependRecent(get().recents, recentSearchSchema.parse(search)) });
    },
    restoreRecent: (recent) => set({ recents: sortRecents(prependRecent(get().recents, recent)) }),
    deleteRecent: (recentId) => set({ recents: omitById(get().recents, recentId) }),
    clearRecents: () => set({ recents: [] }),
  }));

  store.subscribe((state, previousState) => {
    saveChanges(saveRecord, PLACE_KEY_PREFIX, previousState.places, state.places);
    saveChanges(saveRecord, RECENT_KEY_PREFIX, previousState.recents, state.recents);
  });
  return store;
}
