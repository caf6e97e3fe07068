import { findFareRule } from '@/domain/dataset/fareRules';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createOneWay, listTrips, type Scenario } from '@test/planner/tinyNetwork';

test('a transfer is at the exact crossing of two routes', () => {
  const routes = [
    createOneWay('A', [0, 0], [4000, 0]),
    createOneWay('B', [2060, -940], [2060, 3000]),
  ];

  expect(listTrips({ routes, from: [0, 0], to: [2060, 3000] })).toEqual([
    'A (0,0)→(2060,0) 2060 m ₱13 ~ B (2060,0)→(2060,3000) 3000 m ₱13',
  ]);
});

test('a rider who boards between two crossings transfers at the second', () => {
  const routes = [
    createOneWay('A', [0, 0], [6000, 0]),
    createOneWay('B', [500, 500], [500, -2000], [5000, -2000], [5000, 3000]),
  ];

  expect(listTrips({ routes, from: [2500, 0], to: [5000, 3000] })).toEqual([
    'A (2500,0)→(5000,0) 2500 m ₱13 ~ B (5000,0)→(5000,3000) 3000 m ₱13',
  ]);
});

describe('the transfer walk', () => {
  const createScenario = (gapM: number): Scenario => ({
    routes: [createOneWay('A', [0, 0], [2000, 0]), createOneWay('B', [2000 + gapM, 0], [5000, 0])],
    from: [0, 0],
    to: [5000, 0],
  });

  test('may be 399 m', () => {
    expect(listTrips(createScenario(399))).toEqual([
      'A (0,0)→(2000,0) 2000 m ₱13 ~ walk 400 m ~ B (2400,0)→(5000,0) 2600 m ₱13',
    ]);
  });

  test('may not be 401 m', () => {
    expect(listTrips(createScenario(401))).toEqual([]);
  });

  test('replaces a route that bridges only 200 m', () => {
    const scenario = createScenario(200);
    scenario.routes.push(createOneWay('Bridge', [2000, -1000], [2000, 0], [2200, 0], [2200, 1000]));

    expect(listTrips(scenario)).toEqual([
      'A (0,0)→(2000,0) 2000 m ₱13 ~ walk 200 m ~ B (2200,0)→(5000,0) 2800 m ₱13',
    ]);
  });
});

test('a boarding just over the walk limit does not hide a costlier one within it', () => {
  const routes = [createOneWay('A', [-700, 0], [-700, 1500], [820, 1500], [820, 0], [9000, 0])];

  expect(listTrips({ routes, from: [0, 0], to: [9000, 0] })).toEqual([
    'walk 710 m ~ A (-700,125)→(9000,0) 12575 m ₱28.5',
  ]);
});

describe('two routes that share 1 km and then part', () => {
  const routeA = createOneWay('A', [0, 0], [3000, 0], [3000, -2000]);
  const routeB = createOneWay('B', [2000, 2000], [2000, 0], [5500, 0]);
  const scenario: Scenario = { routes: [routeA, routeB], from: [0, 0], to: [5500, 0] };

  test('are changed on the shared stretch', () => {
    expect(listTrips(scenario)).toEqual([
      'A (0,0)→(3000,0) 3000 m ₱13 ~ B (3000,0)→(5500,0) 2500 m ₱13',
    ]);
  });

  test('are changed at a landmark rather than mid-block', () => {
    expect(listTrips({ ...scenario, landmarks: [createLandmark('Market', 2500, 40)] })).toEqual([
      'A (0,0)→(2500,0) 2500 m ₱13 ~ B (2500,0)→(5500,0) 3000 m ₱13',
    ]);
  });

  test('are changed where both rides stay within the base fare', () => {
    const routes = [createOneWay('A', [-2000, 0], [3000, 0], [3000, -2000]), routeB];

    expect(listTrips({ routes, from: [-2000, 0], to: [5500, 0] })).toEqual([
      'A (-2000,0)→(2000,0) 4000 m ₱13 ~ B (2000,0)→(5500,0) 3500 m ₱13',
    ]);
  });
});

describe('a chain of four routes', () => {
  const routes = ['A', 'B', 'C', 'D'].map((code, index) =>
    createOneWay(code, [index * 2000, 0], [(index + 1) * 2000, 0]),
  );

  test('is ridden as far as the third', () => {
    expect(listTrips({ routes, from: [0, 0], to: [6000, 0] })).toEqual([
      'A (0,0)→(2000,0) 2000 m ₱13 ~ B (2000,0)→(4000,0) 2000 m ₱13 ~ C (4000,0)→(6000,0) 2000 m ₱13',
    ]);
  });

  test('is not ridden to its end', () => {
    expect(listTrips({ routes, from: [0, 0], to: [8000, 0] })).toEqual([]);
  });
});

test('each ride is priced by its own zone', () => {
  const townRoute = { ...createOneWay('SIL', [5000, 0], [10_000, 0]), fareZoneId: 'silay' };
  const routes = [createOneWay('A', [0, 0], [5000, 0]), townRoute];

  expect(listTrips({ routes, from: [0, 0], to: [10_000, 0] })).toEqual([
    'A (0,0)→(5000,0) 5000 m ₱15 ~ SIL (5000,0)→(10000,0) 5000 m ₱16',
  ]);
});

test.each([
  ['2027-02-28', 'A/SIL (0,0)→(3000,0) 3000 m ₱13'],
  ['2027-03-01', 'SIL (0,0)→(3000,0) 3000 m ₱14'],
])('a city fare that rises on 2027-03-01 decides the trip on %s', (travelDate, expectedTrip) => {
  const cityRule = findFareRule(createDataset().fareRules, 'city', 'traditional')!;
  const upcomingFareRules = [
    { ...cityRule, baseFare: 16, minFare: 16, effectiveDate: '2027-03-01' },
  ];
  const routes = [
    createOneWay('A', [0, 0], [3000, 0]),
    { ...createOneWay('SIL', [0, 0], [3000, 0]), fareZoneId: 'silay' },
  ];

  expect(listTrips({ routes, upcomingFareRules, travelDate, from: [0, 0], to: [3000, 0] })).toEqual(
    [expectedTrip],
  );
});
