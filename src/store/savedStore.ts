import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { GeoPoint } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import {
  makeLabelUnique,
  normalizeLabel,
  validateLabel,
  type LabelError,
} from '@/domain/saved/placeLabel';
import {
  mergeRecents,
  prependRecent,
  recentSearchSchema,
  sortRecents,
  type RecentSearch,
} from '@/domain/saved/recentSearch';
import {
  savedPlaceSchema,
  sortSavedPlaces,
  type SavedAddress,
  type SavedPlace,
} from '@/domain/saved/savedPlace';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { SaveRecord } from '@/services/storage/recordWriter';

export interface SavedItems {
  /** Oldest first. */
  places: SavedPlace[];
  /** Newest first. */
  recents: RecentSearch[];
}

/** An action that returns a `LabelError` has changed nothing. */
export interface SavedState extends SavedItems {
  hasUnreadableRecords: boolean;
  addPlace: (label: string, point: GeoPoint, address: SavedAddress) => LabelError | null;
  /** Adds `place`, or replaces the place with the same id. */
  upsertPlace: (place: SavedPlace) => LabelError | null;
  addRecent: (from: PlaceRef, to: PlaceRef) => void;
  deleteItems: (items: SavedItems) => void;
  /** Reverts `deleteItems`. A place whose label was taken meanwhile gets a numbered one. */
  restoreItems: (items: SavedItems) => void;
  clearRecents: () => void;
}

const PLACE_KEY_PREFIX = 'savedPlace/';
const RECENT_KEY_PREFIX = 'recentSearch/';

function omitItems<Item extends { id: string }>(items: Item[], omittedItems: Item[]): Item[] {
  return items.filter((item) => !omittedItems.some(({ id }) => id === item.id));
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
      return get().upsertPlace({ id: randomUUID(), label, lat, lng, ...address, createdAt });
    },
    upsertPlace: (place) => {
      const otherPlaces = omitItems(get().places, [place]);
      const label = normalizeLabel(place.label);
      const error = validateLabel(label, otherPlaces);
      if (!error) set({ places: sortSavedPlaces([...otherPlaces, { ...place, label }]) });
      return error;
    },
    addRecent: (from, to) => {
      const search = { id: randomUUID(), from, to, searchedAt: new Date().toISOString() };
      // Parsing strips the extra fields of a search match.
      set({ recents: prependRecent(get().recents, recentSearchSchema.parse(search)) });
    },
    deleteItems: ({ places, recents }) =>
      set({ places: omitItems(get().places, places), recents: omitItems(get().recents, recents) }),
    restoreItems: (items) => {
      const places = [...get().places];
      for (const place of items.places) {
        places.push({ ...place, label: makeLabelUnique(place.label, places) });
      }
      set({ places: sortSavedPlaces(places), recents: mergeRecents(get().recents, items.recents) });
    },
    clearRecents: () => set({ recents: [] }),
  }));

  store.subscribe((state, previousState) => {
    saveChanges(saveRecord, PLACE_KEY_PREFIX, previousState.places, state.places);
    saveChanges(saveRecord, RECENT_KEY_PREFIX, previousState.recents, state.recents);
  });
  return store;
}
