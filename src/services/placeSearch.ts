import type { Gazetteer } from '@/domain/places/types';

/** Without a connection, both functions throw `OfflineError` unless the query is a pasted location. */
export type PlaceSearch = Pick<Gazetteer, 'search' | 'suggest'>;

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
  function getGazetteer(query: string): Gazetteer | null {
    // A product rule, not a technical need: the gazetteer is local, and deleting this check
    // enables search offline.
    if (!isOnline && !gazetteer?.isPasted(query)) throw new OfflineError();
    return gazetteer;
  }

  return {
    search: (query, origin) => getGazetteer(query)?.search(query, origin) ?? [],
    suggest: (query, origin) => getGazetteer(query)?.suggest(query, origin) ?? [],
  };
}
