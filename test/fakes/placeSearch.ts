import { listMajorPlaces } from '@/domain/saved/suggestions';
import { createDataset } from '@test/fixtures/dataset';

import { createFakePlaceSearch } from '../../dev/fakePlaceSearch';

/** Answers every query with Libertad Market and Granada Market. */
export const createFixedPlaceSearch = createFakePlaceSearch(
  listMajorPlaces(createDataset(), 'market'),
);

export const createOfflinePlaceSearch = createFakePlaceSearch('offline');
