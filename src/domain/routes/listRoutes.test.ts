import type { RouteLine } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import {
  createDataset,
  createLandmark,
  createPath,
  createPoint,
  createRoute,
} from '@test/fixtures/dataset';

import { EMPTY_ROUTE_FILTER, listRoutes, sortActiveRoutes, type RouteFilter } from './listRoutes';
import { buildRouteSearchIndex } from './routeSearchIndex';

const LANDMARKS = [
  createLandmark('SM City Bacolod', -100, 2050, { aliases: ['SM'] }),
  createLandmark('University of St. La Salle', -420, 4000, { aliases: ['USLS'] }),
  createLandmark('Corner Cafe', -420, 5000, { isMajor: false }),
  createLandmark('Doña Juliana', 420, 0),
  createLandmark('Granada Bakery', 0, 7000),
  createLandmark('7-Eleven', 0, 7500),
  createLandmark('Lacson Mall', 0, 6000, { aliases: ['Lacson'] }),
  createLandmark('Highland Resort', -3000, 6000),
];

function listItems(filter: Partial<RouteFilter>, extraRoutes: RouteLine[] = []) {
  const dataset = createDataset({ landmarks: LANDMARKS });
  const routes = sortActiveRoutes([...dataset.routes, ...extraRoutes]);
  const index = runToCompletion(buildRouteSearchIndex(routes, dataset));
  return listRoutes(routes, index, { ...EMPTY_ROUTE_FILTER, ...filter });
}

/** Returns a string such as "18, 12B (Granada Bakery)". */
function describeList(filter: Partial<RouteFilter>, extraRoutes: RouteLine[] = []) {
  return listItems(filter, extraRoutes)
    .map(({ route, matchedFeatures }) =>
      [route.code, ...matchedFeatures.map(({ name }) => `(${name})`)].join(' '),
    )
    .join(', ');
}

describe('search', () => {
  test.each([
    ['a code in any case', '12b', '12B'],
    ['the start of a code', '1', '12B, 18'],
    ['a code rather than a numbered landmark', '7', '7'],
    ['a code after a filler word', 'route 18', '18'],
    ['a route name', 'bata', '12B'],
    ['a route name in either order', 'downtown - bata', '12B'],
    ['a misspelt name', 'shoping', '7'],
    ['an abbreviated street', 'lacson st', '12B (Lacson Street)'],
    ["a landmark's alias", 'SM', '18 (SM City Bacolod), 12B (SM City Bacolod)'],
    ['a name without its accent', 'dona juliana', '7 (Doña Juliana)'],
    ['a campus whose centre is far from the road', 'usls', '12B (University of St. La Salle)'],
    ['a route name before a landmark', 'granada', '18, 12B (Granada Bakery)'],
    ['two places on one route', 'sm to bata', '12B (SM City Bacolod)'],
  ])('matches %s', (_, query, expectedList) => {
    expect(describeList({ query })).toBe(expectedList);
  });

  test.each([
    ['Corner Cafe', 420],
    ['Highland Resort', 3000],
  ])('lists the route nearest to %s with its distance', (name, distanceM) => {
    expect(listItems({ query: name })).toMatchObject([
      {
        route: { code: '12B' },
        matchedFeatures: [{ distanceM: expect.closeTo(distanceM, -1) as number }],
      },
    ]);
  });

  test('explains a street query by the street, not by a landmark named after it', () => {
    expect(describeList({ query: 'lacson' })).toBe('12B (Lacson Street)');
  });

  test("matches a street's other name", () => {
    const streets = [{ name: 'Carlos Hilado Highway', startIndex: 0 }];
    const route = createRoute({ code: '4', path: createPath([0, 0], [0, 1000]), streets });

    expect(describeList({ query: 'circumferential' }, [route])).toBe(
      '4 (Carlos Hilado Highway (Circumferential Road))',
    );
  });

  test('puts an exact code before a better match of a name', () => {
    const route = createRoute({ code: '2', name: 'Sil', path: createPath([0, 0], [0, 1000]) });

    expect(describeList({ query: 'sil' }, [route])).toBe('SIL, 2');
  });

  test('finds nothing for an unknown place', () => {
    expect(describeList({ query: 'Boracay' })).toBe('');
  });

  test.each(['', '   ', '?!*(', '🚌'])('lists every route for "%s"', (query) => {
    expect(describeList({ query })).toBe('7, 12B, 18, SIL');
  });
});

describe('filters', () => {
  test('keeps the routes of an area', () => {
    expect(describeList({ areaId: 'silay' })).toBe('SIL');
  });

  test('keeps a city route that passes through the town', () => {
    const { path } = createDataset().routes.find(({ code }) => code === 'SIL')!;

    expect(describeList({ areaId: 'silay' }, [createRoute({ code: '2', path })])).toBe('2, SIL');
  });

  test('keeps the routes with aircon', () => {
    expect(describeList({ isAirconOnly: true })).toBe('12B');
  });

  test('keeps the routes within walking distance, nearest first', () => {
    expect(describeList({ nearPoint: createPoint(100, 500) })).toBe('12B, 7');
  });

  test('measures to the nearest point of the path, not to a vertex', () => {
    expect(listItems({ nearPoint: createPoint(100, 500) })[0].distanceM).toBeCloseTo(100, 0);
  });

  test('applies to search matches', () => {
    expect(describeList({ query: 'SM', isAirconOnly: true })).toBe('12B (SM City Bacolod)');
  });
});

describe('sortActiveRoutes', () => {
  const path = createPath([0, 0], [0, 1000]);

  test('orders codes by number, then by letter', () => {
    const routes = ['SIL', '10', '3B', '3', '2'].map((code) => createRoute({ code, path }));

    expect(sortActiveRoutes(routes).map(({ code }) => code)).toEqual(['2', '3', '3B', '10', 'SIL']);
  });

  test('omits an inactive route', () => {
    expect(sortActiveRoutes([createRoute({ code: '1', path, active: false })])).toEqual([]);
  });
});
