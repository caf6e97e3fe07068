import { useMemo } from 'react';

import type { GeoPoint } from '@/domain/geo/coordinates';
import { parseLocationText } from '@/domain/places/locationText';
import type { PlaceMatch } from '@/domain/places/types';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { filterSavedPlaces } from '@/domain/saved/suggestions';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OfflineError, type PlaceSearch } from '@/services/placeSearch';

export type SearchFailure = 'noMatch' | 'unreadableLink' | 'outsideArea' | 'tooLong';

export type PlaceSearchResult =
  | { status: 'idle' | 'loading' }
  | { status: 'matches'; savedPlaces: SavedPlace[]; matches: PlaceMatch[] }
  | { status: 'pasted'; match: PlaceMatch }
  | { status: 'failed'; failure: SearchFailure; suggestions: PlaceMatch[] };

/** Returns null where the search needs a connection. */
function searchIfOnline(
  placeSearch: PlaceSearch,
  query: string,
  origin: GeoPoint | null,
): PlaceMatch[] | null {
  try {
    return placeSearch.search(query, origin);
  } catch (error) {
    if (error instanceof OfflineError) return null;
    throw error;
  }
}

export function usePlaceSearch(
  query: string,
  origin: GeoPoint | null,
): { isOffline: boolean; result: PlaceSearchResult } {
  const { createPlaceSearch } = useServices();
  const gazetteer = useAppStore('dataset', (state) => state.gazetteer);
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const allSavedPlaces = useAppStore('saved', (state) => state.places);
  const isOnline = useIsOnline();

  return useMemo(() => {
    const placeSearch = createPlaceSearch({ gazetteer, isOnline });

    function resolveQuery(): PlaceSearchResult {
      if (query === '') return { status: 'idle' };
      if (!gazetteer) return { status: 'loading' };
      const matches = searchIfOnline(placeSearch, query, origin);
      if (!matches) return { status: 'idle' };
      const location = parseLocationText(query, areas);
      switch (location.kind) {
        case 'point':
          return { status: 'pasted', match: location.match };
        case 'outsideArea':
        case 'tooLong':
        case 'unreadableLink':
          return { status: 'failed', failure: location.kind, suggestions: matches };
        case 'typed':
        case 'address': {
          const savedPlaces = filterSavedPlaces(allSavedPlaces, query);
          return savedPlaces.length + matches.length > 0
            ? { status: 'matches', savedPlaces, matches }
            : {
                status: 'failed',
                failure: 'noMatch',
                suggestions: placeSearch.suggest(query, origin),
              };
        }
      }
    }

    // The offline message precedes any typing, and stays above a pasted location.
    return { isOffline: searchIfOnline(placeSearch, '', null) === null, result: resolveQuery() };
  }, [createPlaceSearch, gazetteer, isOnline, areas, allSavedPlaces, query, origin]);
}
