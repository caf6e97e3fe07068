import type { Connection } from '@/domain/dataset/types';
import { createLandmark } from '@test/fixtures/dataset';
import {
  createOneWay,
  createTwoWay,
  listFeederTrips,
  planScenario,
  type Scenario,
} from '@test/planner/tinyNetwork';

import { getFeederLegs } from '../tripOption';

/** One route along the north axis, and a destination 2 km east of it. */
const REMOTE_TRIP: Scenario = {
  routes: [createTwoWay('A', [0, 0], [0, 8000])],
  from: [0, 0],
  to: [2000, 8000],
};

/** Returns lines such as "A > tricycle", without walks. */
function listVehicles(overrides: Partial<Scenario>) {
  return listFeederTrips({ ...REMOTE_TRIP, ...overrides }).map((trip) =>
    trip
      .split(' ~ ')
      .map((leg) => leg.split(' ')[0])
      .filter((name) => name !== 'walk')
      .join(' > '),
  );
}

function getFirstFeederLeg(overrides: Partial<Scenario>) {
  return getFeederLegs(planScenario({ ...REMOTE_TRIP, ...overrides }).feederOptions[0])[0];
}

test('a trip within the ordinary limits gets no feeder option', () => {
  expect(listVehicles({ to: [700, 8000] })).toEqual([]);
});

test('without roads, a tricycle is estimated at 1.3 times the straight line', () => {
  expect(getFirstFeederLeg({ to: [0, 10_000] })).toMatchObject({
    distanceM: expect.closeTo(2600, -1) as number,
    isStraightLine: true,
  });
});

test('the fare and the ride count cover only the jeeps', () => {
  expect(planScenario({ ...REMOTE_TRIP, to: [0, 10_000] }).feederOptions).toMatchObject([
    { rides: 1, fare: 20.25, walkM: 0, totalKm: expect.closeTo(10.6, 1) as number },
  ]);
});

test('a walk of up to 1,500 m is offered with the tricycle that saves it', () => {
  expect(listFeederTrips({ ...REMOTE_TRIP, to: [0, 9400] })).toEqual([
    'A (0,0)→(0,8000) 8000 m ₱20.25 ~ walk 1400 m',
    'A (0,0)→(0,8000) 8000 m ₱20.25 ~ tricycle (0,8000)→(0,9400) 1820 m',
  ]);
});

test('a walk of over 1,500 m is not offered', () => {
  expect(listVehicles({ to: [0, 9550] })).toEqual(['A > tricycle']);
});

test('each end can have a tricycle', () => {
  expect(listVehicles({ from: [0, -2000] })).toEqual(['tricycle > A > tricycle']);
});

test('near endpoints far from any route get a direct walk and a direct tricycle', () => {
  expect(listFeederTrips({ ...REMOTE_TRIP, from: [5000, 0], to: [6000, 0] })).toEqual([
    'walk 1000 m',
    'tricycle (5000,0)→(6000,0) 1300 m',
  ]);
});

test('a tricycle goes a little further to save a jeep ride', () => {
  const routes = [...REMOTE_TRIP.routes, createTwoWay('B', [0, 8000], [1000, 8000])];
  expect(listVehicles({ routes, to: [4000, 8000] })).toEqual(['A > tricycle']);
});

test('one more jeep is taken to save a long tricycle ride', () => {
  const routes = [...REMOTE_TRIP.routes, createTwoWay('B', [0, 8000], [5000, 8000])];
  expect(listVehicles({ routes, to: [7000, 8000] })).toEqual(['A > B > tricycle']);
});

test('a lone trip gets a backup on another jeep', () => {
  const routes = [...REMOTE_TRIP.routes, createTwoWay('B', [-200, 0], [0, 8000])];
  expect(listVehicles({ routes, to: [0, 10_000] })).toEqual(['A > tricycle', 'B > tricycle']);
});

test('a trip on an unconfirmed route gets a confirmed alternative', () => {
  const routes = [
    { ...REMOTE_TRIP.routes[0], isUnconfirmed: true },
    createTwoWay('B', [-500, 0], [-500, 6000]),
  ];
  expect(listVehicles({ routes, to: [0, 10_000] })).toEqual(['A > tricycle', 'B > tricycle']);
});

describe('the jeep rides obey the ordinary rules', () => {
  test('a tricycle passes an avoided route, however far the next one is', () => {
    const routes = [...REMOTE_TRIP.routes, createTwoWay('B', [0, 8000], [0, 14_000])];
    expect(listVehicles({ routes, to: [0, 14_000], avoidedRouteIds: ['B'] })).toEqual([
      'A > tricycle',
    ]);
  });

  test('with every route avoided, only a direct tricycle remains', () => {
    expect(listVehicles({ avoidedRouteIds: ['A'] })).toEqual(['tricycle']);
  });

  test('a one-way route is not ridden backward', () => {
    expect(listVehicles({ routes: [createOneWay('A', [0, 8000], [0, 0])] })).toEqual(['tricycle']);
  });

  test('a tricycle replaces the shortest end ride of four', () => {
    const routes = [
      createTwoWay('A', [0, 0], [0, 6000]),
      createTwoWay('B', [0, 6000], [0, 12_000]),
      createTwoWay('C', [0, 12_000], [0, 18_000]),
      createTwoWay('D', [0, 18_000], [0, 21_000]),
    ];
    expect(listVehicles({ routes, to: [0, 21_000] })).toEqual(['A > B > C > tricycle']);
  });
});

test.each<[string, Partial<Scenario>, boolean]>([
  ['7.8 km out', { to: [0, 14_000] }, false],
  ['8.2 km out', { to: [0, 14_300] }, true],
  ['8.2 km in to the jeep', { from: [0, 14_300], to: [0, 0] }, false],
])('whether a tricycle ride %s needs its return arranged', (_, overrides, expected) => {
  expect(getFirstFeederLeg(overrides).needsReturnArrangement).toBe(expected);
});

describe('where to look for a tricycle', () => {
  const stand = createLandmark('Menlo Tricycle Terminal', 250, 8000, { category: 'terminal' });
  const market = createLandmark('Public Market', 100, 8000);
  const church = createLandmark('Chapel', 20, 8000, { category: 'church' });

  test.each([
    [
      'at a tricycle terminal',
      [church, market, stand],
      { kind: 'stand', name: stand.name, distanceM: 250 },
    ],
    ['else at a market', [church, market], { kind: 'landmark', name: market.name, distanceM: 100 }],
    ['else at the roadside', [church], { kind: 'roadside' }],
  ])('%s', (_, landmarks, expectedHint) => {
    expect(getFirstFeederLeg({ landmarks, to: [0, 10_000] }).pickupHint).toEqual(expectedHint);
  });
});

describe('a connection', () => {
  function createConnection(mode: Connection['mode'], pickupNorthM: number): Connection {
    const place = createLandmark('Resort', 2000, 8000);
    const pickup = createLandmark('Depot', 0, pickupNorthM);
    return { id: mode, mode, place, pickup, year: 2015, source: 'example.org' };
  }
  const shuttle = createConnection('shuttle', 5000);

  test('is offered beside a trip that does not depend on it', () => {
    expect(listVehicles({ connections: [shuttle] })).toEqual(['A > shuttle', 'A > tricycle']);
  });

  test('also leads away from its place', () => {
    const trips = listVehicles({ connections: [shuttle], from: [2000, 8000], to: [0, 0] });
    expect(trips).toContain('shuttle > A');
  });

  test('needs no jeep from its own pickup', () => {
    expect(listVehicles({ connections: [shuttle], from: [0, 5000] })[0]).toBe('shuttle');
  });

  test('is offered even if it is not the cheapest trip', () => {
    const connections = [createConnection('shuttle', -3000)];
    expect(listVehicles({ connections })).toEqual(['A > tricycle', 'tricycle > shuttle']);
  });

  test('by shuttle ends in a walk to a pin on the grounds', () => {
    const [trip] = listFeederTrips({ ...REMOTE_TRIP, connections: [shuttle], to: [2300, 8000] });
    expect(trip).toMatch(/shuttle \(0,5000\)→\(2000,8000\) \d+ m ~ walk 300 m$/);
  });

  test('by tricycle replaces a slightly shorter tricycle ride', () => {
    const connections = [createConnection('tricycle', 7000)];
    expect(listFeederTrips({ ...REMOTE_TRIP, connections })).toEqual([
      'A (0,0)→(0,7000) 7000 m ₱18.5 ~ tricycle (0,7000)→(2000,8000) 2905 m',
    ]);
  });

  test('by tricycle drives on from its pickup to the jeep', () => {
    const pickup = createLandmark('Depot', 300, 7000);
    const connections = [{ ...createConnection('tricycle', 7000), pickup }];
    const [trip] = listFeederTrips({ ...REMOTE_TRIP, connections, from: [2000, 8000], to: [0, 0] });
    expect(trip).toMatch(/^tricycle \(2000,8000\)→\(0,\d+\) \d+ m ~ A /);
  });

  test('by tricycle is not reached by another tricycle', () => {
    const connections = [createConnection('tricycle', 7000)];
    expect(listVehicles({ connections, from: [-2500, 7000] })).toEqual(['tricycle']);
  });

  test('replaces a long walk that only a straight line supports', () => {
    const routes = [createTwoWay('A', [0, 0], [0, 8000], [800, 8000])];
    const trips = listVehicles({ routes, connections: [createConnection('tricycle', 7000)] });
    expect(trips).toEqual(['A > tricycle']);
  });

  test('does not apply a kilometre from its place', () => {
    expect(listVehicles({ connections: [shuttle], to: [3000, 8000] })).toEqual(['A > tricycle']);
  });

  test('does not apply where reaching its pickup is a detour', () => {
    expect(listVehicles({ connections: [shuttle], from: [0, 8000] })).toEqual(['tricycle']);
  });
});
