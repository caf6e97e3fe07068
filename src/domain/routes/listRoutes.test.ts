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
];

function listItems(filter: Partial<RouteFilter>) {
  const routes = sortActiveRoutes(createDataset().routes);
  const index = runToCompletion(buildRouteSearchIndex(routes, LANDMARKS));
  return listRoutes(routes, index, { ...EMPTY_ROUTE_FILTER, ...filter });
}

/** Returns a string such as "18, 12B (Granada Bakery)". */
function describeList(filter: Partial<RouteFilter>) {
  return listItems(filter)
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
    ["a landmark's alias", 'SM', '12B (SM City Bacolod), 18 (SM City Bacolod)'],
    ['a name without its accent', 'dona juliana', '7 (Doña Juliana)'],
    ['a campus whose centre is far from the road', 'usls', '12B (University of St. La Salle)'],
    ['a route name before a landmark', 'granada', '18, 12B (Granada Bakery)'],
    ['two places on one route', 'sm to bata', '12B (SM City Bacolod)'],
  ])('matches %s', (_, query, expectedList) => {
    expect(describeList({ query })).toBe(expectedList);
  });

  test('does not match a small landmark that is blocks from the route', () => {
    expect(describeList({ query: 'corner cafe' })).toBe('');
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
