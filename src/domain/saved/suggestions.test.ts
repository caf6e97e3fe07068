import type { PlaceRef } from '@/domain/places/types';
import { createPlace } from '@test/fixtures/dataset';

import type { SavedPlace } from './savedPlace';
import { filterSavedPlaces, listRecentPlaces } from './suggestions';

const TIMESTAMP = '2027-01-05T00:00:00.000Z';
const MARKET = createPlace('Market', 0, 0);
const PLAZA = createPlace('Plaza', 0, 1000);
const MALL = createPlace('Mall', 0, 2000);

function createSavedPlace(label: string, { lat, lng, label: address }: PlaceRef): SavedPlace {
  return { id: label, label, lat, lng, address, createdAt: TIMESTAMP };
}

function createRecent(from: PlaceRef, to: PlaceRef) {
  return { id: from.label + to.label, from, to, searchedAt: TIMESTAMP };
}

describe('listRecentPlaces', () => {
  test('lists each endpoint once, newest first', () => {
    const recents = [createRecent(MARKET, PLAZA), createRecent(MARKET, MALL)];

    expect(listRecentPlaces(recents, [])).toEqual([PLAZA, MARKET, MALL]);
  });

  test('omits a saved place', () => {
    const savedPlaces = [createSavedPlace('Work', PLAZA)];

    expect(listRecentPlaces([createRecent(MARKET, PLAZA)], savedPlaces)).toEqual([MARKET]);
  });

  test('omits a past location fix', () => {
    const recent = createRecent({ ...MARKET, source: 'gps' }, PLAZA);

    expect(listRecentPlaces([recent], [])).toEqual([PLAZA]);
  });
});

describe('filterSavedPlaces', () => {
  const savedPlaces = [createSavedPlace('Tita Niña', MARKET)];

  test('matches the start of any word, ignoring accents', () => {
    expect(filterSavedPlaces(savedPlaces, 'NIN')).toEqual(savedPlaces);
  });

  test.each(['ita', '...'])('does not match "%s"', (query) => {
    expect(filterSavedPlaces(savedPlaces, query)).toEqual([]);
  });
});
