import { createDataset, createPlace } from '@test/fixtures/dataset';

import { validateEndpoints } from './validateEndpoints';

const { areas } = createDataset();
const cityPlace = createPlace('City', 0, 0);
const outsidePlace = createPlace('Sea', -5000, 0);

test('endpoints in different covered areas are valid', () => {
  expect(validateEndpoints(areas, cityPlace, createPlace('Silay', 0, 15_000))).toBeNull();
});

test.each([
  [49, { kind: 'tooClose' }],
  [51, null],
])('endpoints %i m apart give %j', (distanceM, expectedError) => {
  expect(validateEndpoints(areas, cityPlace, createPlace('Near', distanceM, 0))).toEqual(
    expectedError,
  );
});

test.each([
  ['from', outsidePlace, cityPlace],
  ['to', cityPlace, outsidePlace],
])('the error names "%s" when it is outside the covered area', (endpoint, from, to) => {
  expect(validateEndpoints(areas, from, to)).toEqual({ kind: 'outsideArea', endpoint });
});
