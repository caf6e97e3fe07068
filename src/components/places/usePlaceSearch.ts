import { useMemo } from 'react';

import type { PlaceMatch, PlaceRef } from '@/domain/places/types';
import type { SavedPlace } from '@/domain/saved/savedPlace';
import { filterSavedPlaces } from '@/domain/saved/suggestions';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OfflineError } from '@/services/placeSearch';

type PlaceSearchResult =
  | { status: 'idle' | 'offline' | 'loading' | 'noMatch' }
  | { status: 'matches'; savedPlaces: SavedPlace[]; matches: PlaceMatch[] };

export function usePlaceSearch(query: string, origin: PlaceRef | null): PlaceSearchResult {
  const { createPlaceSearch } = useServices();
  const gazetteer = useAppStore('dataset', (state) => state.gazetteer);
  const allSavedPlaces = useAppStore('saved', (state) => state.places);
  const isOnline = useIsOnline();

  return useMemo(() => {
    let matches: PlaceMatch[];
    try {
      // An empty query is searched too, so that the offline message precedes any typing.
      matches = createPlaceSearch({ gazetteer, isOnline }).search(query, origin);
    } catch (error) {
      if (error instanceof OfflineError) return { status: 'offline' };
      throw error;
    }
    if (query === '') return { status: 'idle' };
    const savedPlaces = filterSavedPlaces(allSavedPlaces, query);
    if (savedPlaces.length + matches.length > 0) return { status: 'matches', savedPlaces, matches };
    return { status: gazetteer ? 'noMatch' : 'loading' };
  }, [createPlaceSearch, gazetteer, isOnline, allSavedPlaces, query, origin]);
}
