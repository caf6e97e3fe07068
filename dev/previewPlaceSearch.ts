import { listMajorPlaces } from '@/domain/saved/suggestions';
import { bundledDataset } from '@/services/bundledDataset';
import { createPlaceSearch, type CreatePlaceSearch } from '@/services/placeSearch';

import { createFakePlaceSearch } from './fakePlaceSearch';

/** Returns the real search unless the URL has `?placeSearch=fixed` or `?placeSearch=offline`. */
export function selectPlaceSearch(): CreatePlaceSearch {
  const mode = new URLSearchParams(window.location.search).get('placeSearch');
  if (mode === 'offline') return createFakePlaceSearch('offline');
  if (mode === 'fixed') return createFakePlaceSearch(listMajorPlaces(bundledDataset, 'market'));
  return createPlaceSearch;
}
