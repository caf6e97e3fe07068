import type { PlaceMatch } from '@/domain/places/types';
import { OfflineError, type CreatePlaceSearch } from '@/services/placeSearch';

/** Replaces the gazetteer: every query returns the places in `outcome`, or throws "offline". */
export function createFakePlaceSearch(outcome: PlaceMatch[] | 'offline'): CreatePlaceSearch {
  return () => ({
    search() {
      if (outcome === 'offline') throw new OfflineError();
      return outcome;
    },
    suggest: () => [],
  });
}
