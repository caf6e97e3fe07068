import type { RouteLine } from '@/domain/dataset/types';
import { measurePathLengthM } from '@/domain/geo/distance';
import {
  createLoop,
  createOneWay,
  createTwoWay,
  listReasons,
  listTrips,
  planScenario,
  type Scenario,
} from '@test/planner/tinyNetwork';

describe('boarding', () => {
  const routes = [createOneWay('A', [0, 0], [9000, 0])];

  test('happens anywhere along a route, at the point nearest the pin', () => {
    expect(listTrips({ routes, from: [1040, 200], to: [3085, -50] })).toEqual([
      'walk 200 m ~ A (1040,0)→(3085,0) 2045 m ₱13 ~ walk 50 m',
    ]);
  });

  test('is possible 799 m from a route', () => {
    expect(listTrips({ routes, from: [1060, 799], to: [3000, 0] })).toEqual([
      'walk 800 m ~ A (1060,0)→(3000,0) 1940 m ₱13',
    ]);
  });

  test('is impossible 801 m from a route', () => {
    expect(listTrips({ routes, from: [1000, 801], to: [3000, 0] })).toEqual([]);
  });

  test('does not move along the route to save a rounding step of the fare', () => {
    expect(listTrips({ routes, from: [980, 0], to: [5000, 0] })).toEqual([
      'A (980,0)→(5000,0) 4020 m ₱13.25',
    ]);
  });

  test('uses the far kerb when the near one means a much longer ride', () => {
    const outAndBack = createLoop('A', [0, 0], [3700, 0], [3700, 15], [0, 15]);

    expect(listTrips({ routes: [outAndBack], from: [3000, -100], to: [2000, 15] })).toEqual([
      'walk 115 m ~ A (3000,15)→(2000,15) 1000 m ₱13',
    ]);
  });
});

describe('direction', () => {
  const square = createLoop('A', [0, 0], [2500, 0], [2500, 2500], [0, 2500]);

  test('a loop is ridden through its start', () => {
    expect(listTrips({ routes: [square], from: [0, 1000], to: [1000, 0] })).toEqual([
      'A (0,1000)→(1000,0) 2000 m ₱13',
    ]);
  });

  test('a one-way route is not ridden through its start', () => {
    const routes = [{ ...square, direction: 'oneway' as const }];

    expect(listTrips({ routes, from: [0, 1000], to: [1000, 0] })).toEqual([]);
  });

  test('a bidirectional route is ridden against its path order', () => {
    const routes = [createTwoWay('A', [0, 0], [3000, 0])];

    expect(listTrips({ routes, from: [3000, 0], to: [0, 0] })).toEqual([
      'A (3000,0)→(0,0) 3000 m ₱13',
    ]);
  });
});

describe('a route that passes a street twice', () => {
  const scenario: Scenario = {
    routes: [createOneWay('A', [0, 0], [2000, 0], [2000, 800], [500, 800], [500, 0], [4000, 0])],
    from: [1000, 0],
    to: [4000, 0],
  };

  test('is boarded on its second pass', () => {
    expect(listTrips(scenario)).toEqual(['A (1000,0)→(4000,0) 3000 m ₱13']);
  });

  test('is drawn as long as it is charged', () => {
    const [ride] = planScenario(scenario).options[0].legs;

    expect(measurePathLengthM(ride.geometry)).toBeCloseTo(3000, 0);
  });
});

describe('the loop guard', () => {
  test('allows a ride of 2.4 times the straight line', () => {
    const routes = [createOneWay('A', [0, 0], [0, 700], [1000, 700], [1000, 0])];

    expect(listTrips({ routes, from: [0, 0], to: [1000, 0] })).toContain(
      'A (0,0)→(1000,0) 2400 m ₱13',
    );
  });

  test('rejects a ride of 6 times the straight line, even as the long way round', () => {
    const routes = [createOneWay('A', [0, 0], [0, 2500], [1000, 2500], [1000, 0])];

    expect(listTrips({ routes, from: [0, 0], to: [1000, 0], allowsDetour: true })).toEqual([]);
  });

  describe('on two rides that together are 2.6 times the straight line', () => {
    const scenario: Scenario = {
      routes: [
        createOneWay('A', [0, 0], [0, 1600], [1000, 1600]),
        createOneWay('B', [1000, 1600], [2000, 1600], [2000, 0]),
      ],
      from: [0, 0],
      to: [2000, 0],
    };

    test('rejects the option instead of moving its ends to pass', () => {
      expect(listTrips(scenario)).toEqual([]);
    });

    test('allows the option as the long way round', () => {
      expect(listTrips({ ...scenario, allowsDetour: true })).toEqual([
        'A (0,0)→(1000,1600) 2600 m ₱13 ~ B (1000,1600)→(2000,0) 2600 m ₱13',
      ]);
    });

    test('marks the long way round, but not a direct trip of the same request', () => {
      const routes = [...scenario.routes, createOneWay('C', [0, 0], [2000, 0])];
      const listFlags = (request: Scenario) =>
        planScenario({ ...request, allowsDetour: true }).options.map((option) => option.isDetour);

      expect(listFlags(scenario)).toEqual([true]);
      expect(listFlags({ ...scenario, routes })).toEqual([false]);
    });
  });
});

describe('walking the whole way', () => {
  test('is the only option when the route is further than the destination', () => {
    const routes = [createTwoWay('A', [-2000, 400], [2000, 400])];

    expect(listTrips({ routes, from: [0, 0], to: [300, 0] })).toEqual(['walk 300 m']);
  });

  test('is recommended up to 800 m, with a useful ride as the alternative', () => {
    const routes = [createTwoWay('A', [0, 0], [2000, 0])];

    expect(listTrips({ routes, from: [0, 0], to: [750, 0] })).toEqual([
      'walk 750 m',
      'A (0,0)→(750,0) 750 m ₱13',
    ]);
  });

  test('is recommended beyond 800 m when it is quicker than the ride', () => {
    const routes = [createOneWay('A', [0, 0], [0, 700], [1000, 700], [1000, 0])];

    expect(listReasons({ routes, from: [0, 0], to: [1000, 0] })).toEqual([
      'recommended: walk',
      'leastWalking: A',
    ]);
  });

  test('replaces a ride that takes more walking than the whole way', () => {
    const routes = [createTwoWay('A', [-2000, 650], [2000, 650])];

    expect(listTrips({ routes, from: [0, 0], to: [1050, 0] })).toEqual(['walk 1050 m']);
  });

  test('is not offered beyond 800 m beside a quicker ride from door to door', () => {
    const routes = [createTwoWay('A', [0, 0], [2000, 0])];

    expect(listReasons({ routes, from: [0, 0], to: [1000, 0] })).toEqual(['recommended: A']);
  });

  test('is not offered beyond 800 m with no ride to compare', () => {
    expect(listTrips({ routes: [], from: [0, 0], to: [810, 0] })).toEqual([]);
  });

  test('is never offered beyond 1,500 m', () => {
    const routes = [createTwoWay('A', [-2000, 790], [2000, 790])];

    expect(listReasons({ routes, from: [0, 0], to: [1510, 0] })).toEqual(['recommended: A']);
  });
});

describe('a stand', () => {
  function addStand(route: RouteLine, pathIndex = 0): RouteLine {
    return { ...route, terminals: [{ name: 'Terminal', pathIndex, isStand: true }] };
  }
  const routes = [addStand(createOneWay('A', [0, 0], [4000, 0]))];

  test.each([170, 390])('is where a rider %d m past it boards', (eastM) => {
    expect(listTrips({ routes, from: [eastM, 0], to: [4000, 0] })).toEqual([
      `walk ${eastM} m ~ A (0,0)→(4000,0) 4000 m ₱13`,
    ]);
  });

  test('does not concern a rider 600 m past it', () => {
    expect(listTrips({ routes, from: [600, 0], to: [4000, 0] })).toEqual([
      'A (600,0)→(4000,0) 3400 m ₱13',
    ]);
  });

  test('is where a rider changes from a route that runs on alongside', () => {
    const cityRoute = createOneWay('B', [-3000, 100], [1000, 100]);

    expect(
      listTrips({ routes: [...routes, cityRoute], from: [-3000, 100], to: [4000, 0] }),
    ).toEqual(['B (-3000,100)→(0,100) 3000 m ₱13 ~ walk 100 m ~ A (0,0)→(4000,0) 4000 m ₱13']);
  });

  test('is not reached by hailing a jeep on its way in', () => {
    const loop = addStand(createLoop('A', [0, 0], [4000, 0], [4000, 15], [0, 15]));

    expect(listTrips({ routes: [loop], from: [300, 0], to: [3500, 0] })).toEqual([
      'walk 300 m ~ A (0,0)→(3500,0) 3500 m ₱13',
    ]);
  });

  test('at the far end of a bidirectional route applies on the way back', () => {
    const twoWay = addStand(createTwoWay('A', [0, 0], [4000, 0]), 1);

    expect(listTrips({ routes: [twoWay], from: [3800, 0], to: [0, 0] })).toEqual([
      'walk 200 m ~ A (4000,0)→(0,0) 4000 m ₱13',
    ]);
  });

  test('does not restrict where a rider gets off', () => {
    const twoWay = addStand(createTwoWay('A', [0, 0], [4000, 0]));

    expect(listTrips({ routes: [twoWay], from: [4000, 0], to: [200, 0] })).toEqual([
      'A (4000,0)→(200,0) 3800 m ₱13',
    ]);
  });
});
