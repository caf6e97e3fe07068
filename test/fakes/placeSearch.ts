import { listLandmarks } from '@/domain/places/placeMatch';
import { createDataset } from '@test/fixtures/dataset';

import { createFakePlaceSearch } from '../../dev/fakePlaceSearch';

/** Answers every query with Libertad Market and Granada Market. */
export const createFixedPlaceSearch = createFakePlaceSearch(
  listLandmarks(createDataset(), { category: 'market' }, null),
);

export const createOfflinePlaceSearch = createFakePlaceSearch('offline');
