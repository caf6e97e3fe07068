import { listLandmarks } from '@/domain/places/placeMatch';
import { bundledDataset } from '@/services/bundledDataset';
import type { SubscribeToLinks } from '@/services/links';
import { createPlaceSearch, type CreatePlaceSearch } from '@/services/placeSearch';

import { createFakePlaceSearch } from './fakePlaceSearch';

/** Returns the real search unless the URL has `?placeSearch=fixed` or `?placeSearch=offline`. */
export function selectPlaceSearch(): CreatePlaceSearch {
  const mode = new URLSearchParams(window.location.search).get('placeSearch');
  if (mode === 'offline') return createFakePlaceSearch('offline');
  if (mode === 'fixed')
    return createFakePlaceSearch(listLandmarks(bundledDataset, { category: 'market' }, null));
  return createPlaceSearch;
}

/** Reports the URL's `?link=geo:…` as the link that launched the app. */
export const subscribeToPreviewLink: SubscribeToLinks = (listener) => {
  const link = new URLSearchParams(window.location.search).get('link');
  const timer = setTimeout(() => link && listener(link));
  return () => clearTimeout(timer);
};
