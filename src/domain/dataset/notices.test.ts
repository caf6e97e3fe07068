import { createDataset } from '@test/fixtures/dataset';

import { findActiveNotices } from './notices';

const FIELDS = { startDate: '2027-10-15', endDate: '2027-10-17', text: 'Text', source: 'Test' };
const DATASET = createDataset({
  notices: [
    { ...FIELDS, id: 'closure', routeIds: ['a', 'b'] },
    { ...FIELDS, id: 'strike', routeIds: [] },
  ],
});

test.each([
  ['2027-10-14', 0],
  ['2027-10-15', 2],
  ['2027-10-17', 2],
  ['2027-10-18', 0],
])('on %s, finds %i notices', (isoDate, expectedCount) => {
  expect(findActiveNotices(DATASET, isoDate)).toHaveLength(expectedCount);
});

test.each([
  [
    ['b', 'c'],
    ['closure', 'strike'],
  ],
  [['c'], ['strike']],
  [[], []],
])('for the routes %j, finds %j', (routeIds, expectedIds) => {
  const notices = findActiveNotices(DATASET, '2027-10-16', routeIds);
  expect(notices.map((notice) => notice.id)).toEqual(expectedIds);
});
