import { createPlace } from '@test/fixtures/dataset';

import { prependRecent } from './recentSearch';

function createSearch(fromNorthM: number, toNorthM: number) {
  const from = createPlace('From', 0, fromNorthM);
  const to = createPlace('To', 0, toNorthM);
  return { id: `${fromNorthM}-${toNorthM}`, from, to, searchedAt: '2027-01-05T00:00:00.000Z' };
}

test('a trip repeated from a few metres away moves to the top', () => {
  const recents = [createSearch(0, 2000), createSearch(0, 1000)];
  expect(prependRecent(recents, createSearch(10, 1000))).toEqual([
    createSearch(10, 1000),
    createSearch(0, 2000),
  ]);
});

test('the return trip is a separate entry', () => {
  expect(prependRecent([createSearch(0, 1000)], createSearch(1000, 0))).toHaveLength(2);
});

test('the 21st search drops the oldest', () => {
  const recents = Array.from({ length: 20 }, (_, index) => createSearch(0, 1000 + index * 100));
  const search = createSearch(0, 500);
  expect(prependRecent(recents, search)).toEqual([search, ...recents.slice(0, 19)]);
});
