import type { RouteLine } from '@/domain/dataset/types';
import { createDataset, createPath, createRoute } from '@test/fixtures/dataset';

import { listFareExamples, listItinerary } from './routeDetails';

describe('listFareExamples', () => {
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
});

describe('listItinerary', () => {
  function describeItinerary(fields: Partial<RouteLine>) {
    const path = createPath([0, 0], [0, 1000], [500, 1000], [500, 0], [0, 0]);
    return listItinerary(createRoute({ code: '1', path, ...fields }))
      .map((item) =>
        item.kind === 'terminal' ? `[${item.name}]` : `${item.name} ${Math.round(item.distanceM)}`,
      )
      .join(' > ');
  }

  test('omits a short unnamed stretch', () => {
    const path = createPath([0, 0], [0, 20], [0, 1020]);
    const streets = [
      { name: null, startIndex: 0 },
      { name: 'Lacson', startIndex: 1 },
    ];

    expect(describeItinerary({ path, streets })).toBe('Lacson 1000');
  });

  test('lists streets in driving order with their lengths', () => {
    const streets = [
      { name: 'Lacson', startIndex: 0 },
      { name: 'Hilado', startIndex: 3 },
    ];

    expect(describeItinerary({ streets })).toBe('Lacson 2500 > Hilado 500');
  });

  test('lists an unnamed stretch with its length', () => {
    const streets = [
      { name: null, startIndex: 0 },
      { name: 'Hilado', startIndex: 3 },
    ];

    expect(describeItinerary({ streets })).toBe('null 2500 > Hilado 500');
  });

  test('splits a street at a terminal', () => {
    const streets = [{ name: 'Lacson', startIndex: 0 }];
    const terminals = [{ name: 'Bata', pathIndex: 1 }];

    expect(describeItinerary({ streets, terminals })).toBe('Lacson 1000 > [Bata] > Lacson 2000');
  });

  test('ends a loop at its first terminal', () => {
    const terminals = [
      { name: 'Libertad', pathIndex: 0 },
      { name: 'Bata', pathIndex: 2 },
    ];

    expect(describeItinerary({ direction: 'loop', terminals })).toBe(
      '[Libertad] > null 1500 > [Bata] > null 1500 > [Libertad]',
    );
  });
});
