import type { Gazetteer } from '@/domain/places/types';

export interface PlaceSearch {
  /** Throws `OfflineError` without a connection. */
  search: Gazetteer['search'];
}

interface PlaceSearchContext {
  /** Null while the first index is being built. */
  gazetteer: Gazetteer | null;
  isOnline: boolean;
}

export type CreatePlaceSearch = (context: PlaceSearchContext) => PlaceSearch;

export class OfflineError extends Error {
  constructor() {
    super('offline');
  }
}

export function createPlaceSearch({ gazetteer, isOnline }: PlaceSearchContext): PlaceSearch {
  return {
    search(query, origin) {
      // A product rule, not a technical need: the gazetteer is local, and deleting this check
      // enables search offline.
      if (!isOnline) throw new OfflineError();
      return gazetteer?.search(query, origin) ?? [];
    },
  };
}
