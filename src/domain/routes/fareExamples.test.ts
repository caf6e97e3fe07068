import type { RouteLine } from '@/domain/dataset/types';
import { createDataset, createPath, createRoute } from '@test/fixtures/dataset';

import { listFareExamples } from './fareExamples';

const [CITY_RULE] = createDataset().fareRules;

function describeExamples(path: RouteLine['path'], direction: RouteLine['direction']) {
  return listFareExamples(createRoute({ code: '1', path, direction }), CITY_RULE)
    .map(({ distanceKm, quote }) => `${distanceKm} km ₱${quote.regular}`)
    .join(', ');
}

test('prices rides up to the whole route', () => {
  const path = createPath([0, 0], [0, 12_000]);

  expect(describeExamples(path, 'bidirectional')).toBe('4 km ₱13, 8 km ₱20.25, 12 km ₱27.5');
});

test('prices rides up to half of a loop', () => {
  const path = createPath([0, 0], [0, 8000], [0, 0]);

  expect(describeExamples(path, 'loop')).toBe('4 km ₱13, 6 km ₱16.75, 8 km ₱20.25');
});

test('shows the rate on a route shorter than the base distance', () => {
  const path = createPath([0, 0], [0, 2000]);

  expect(describeExamples(path, 'oneway')).toBe('4 km ₱13, 5 km ₱15, 6 km ₱16.75');
});
