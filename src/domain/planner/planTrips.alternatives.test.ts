import {
  addAircon,
  createOneWay,
  listReasons,
  listTrips,
  type Scenario,
} from '@test/planner/tinyNetwork';

const pins: Pick<Scenario, 'from' | 'to'> = { from: [0, 0], to: [3000, 0] };

function createParallelRoute(code: string, northM: number) {
  return createOneWay(code, [0, northM], [3000, northM]);
}

describe('alternatives', () => {
  test('are at most four, in score order', () => {
    const routes = [
      createOneWay('A', [0, 200], [3000, 200]),
      createOneWay('B', [0, 210], [3000, -210]),
      createOneWay('C', [0, -220], [3000, 220]),
      createOneWay('D', [0, -230], [3000, -230]),
      createOneWay('E', [0, 240], [2740, 0]),
      createOneWay('F', [0, -250], [2720, 0]),
    ];

    expect(listReasons({ routes, ...pins })).toEqual([
      'recommended: A',
      'anotherJeep: B',
      'anotherJeep: C',
      'anotherJeep: D',
      'anotherJeep: E',
    ]);
  });

  test('omit a jeep with over 300 m more walking and no gain', () => {
    const routes = [
      createParallelRoute('A', 50),
      createParallelRoute('B', -150),
      createParallelRoute('C', 300),
    ];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: A', 'anotherJeep: B']);
  });

  test('keep one such jeep as a backup when there is no other', () => {
    const routes = [
      createParallelRoute('A', 0),
      createParallelRoute('B', -250),
      createParallelRoute('C', 300),
    ];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: A', 'anotherJeep: B']);
  });

  test('omit the same trip from the next street', () => {
    const routes = [createParallelRoute('A', 0), createParallelRoute('B', 100)];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: A']);
  });

  test('omit a transfer to a route that only runs alongside', () => {
    const routes = [createParallelRoute('A', 0), createOneWay('B', [1500, 0], [3000, 0])];

    expect(listTrips({ routes, ...pins })).toEqual(['A (0,0)→(3000,0) 3000 m ₱13']);
  });

  test('include an extra ride that saves a long walk', () => {
    const routes = [createParallelRoute('A', 0), createOneWay('B', [3000, 0], [3000, 700])];

    expect(listTrips({ routes, from: [0, 0], to: [3000, 700] })).toEqual([
      'A (0,0)→(3000,0) 3000 m ₱13 ~ walk 700 m',
      'A (0,0)→(3000,0) 3000 m ₱13 ~ B (3000,0)→(3000,700) 700 m ₱13',
    ]);
  });

  test('omit a route that rides over 1 km further to save a few steps', () => {
    const routes = [
      createParallelRoute('A', -30),
      createOneWay('B', [0, 0], [0, 600], [2000, 600], [2000, 0]),
    ];

    expect(listTrips({ routes, from: [0, 0], to: [2000, 0] })).toEqual([
      'walk 30 m ~ A (0,-30)→(2000,-30) 2000 m ₱13 ~ walk 30 m',
    ]);
  });
});

describe('the reason of an alternative', () => {
  const longPins: Pick<Scenario, 'from' | 'to'> = { from: [0, 0], to: [9000, 0] };

  test('is least walking when an extra ride saves 400 m, whatever it costs', () => {
    const routes = [createParallelRoute('A', 0), createOneWay('B', [3000, 0], [3000, 400])];

    expect(listReasons({ routes, from: [0, 0], to: [3000, 400] })).toEqual([
      'recommended: A',
      'leastWalking: A ~ B',
    ]);
  });

  test('is fastest when it saves 3 minutes', () => {
    const routes = [
      createOneWay('A', [0, 0], [0, 800], [2000, 800], [2000, 0]),
      createOneWay('B', [0, -160], [2000, 0]),
    ];

    expect(listReasons({ routes, from: [0, 0], to: [2000, 0] })).toEqual([
      'recommended: A',
      'fastest: B',
    ]);
  });

  test('is cheapest when it saves ₱1', () => {
    const townRoute = { ...createOneWay('A', [0, 0], [9000, 0]), fareZoneId: 'silay' };
    const routes = [townRoute, createOneWay('B', [0, 350], [9000, 0])];

    expect(listReasons({ routes, ...longPins })).toEqual(['recommended: A', 'cheapest: B']);
  });

  test('is fewer rides, however long the one ride is', () => {
    const routes = [
      createOneWay('A', [0, 0], [4500, 0]),
      createOneWay('B', [4500, 0], [9000, 0]),
      createOneWay('C', [0, 700], [0, 4000], [9000, 4000], [9000, 700]),
    ];

    expect(listReasons({ routes, ...longPins })).toEqual(['recommended: A ~ B', 'fewerRides: C']);
  });

  test('is aircon when the recommended jeep has none', () => {
    const routes = [createParallelRoute('A', 50), addAircon(createParallelRoute('B', -150))];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: A', 'aircon: B']);
  });
});

describe('an unconfirmed route', () => {
  const unconfirmedRoute = { ...createParallelRoute('U', 50), isUnconfirmed: true };

  test('loses a near tie', () => {
    const routes = [unconfirmedRoute, createParallelRoute('A', -130)];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: A']);
  });

  test('is recommended when it is clearly better, beside a confirmed route', () => {
    const routes = [unconfirmedRoute, createParallelRoute('A', -300)];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: U', 'confirmedRoute: A']);
  });

  test('gets a confirmed alternative even if that takes another ride', () => {
    const routes = [
      unconfirmedRoute,
      createOneWay('A', [0, 0], [1500, -1500]),
      createOneWay('B', [1500, -1500], [3000, 0]),
    ];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: U', 'confirmedRoute: A ~ B']);
  });
});

describe('interchangeable routes', () => {
  const feeder = createOneWay('A', [0, -2000], [0, 0]);
  const corridor = ['B', 'C', 'D'].map((code) => createParallelRoute(code, 0));
  const scenario: Scenario = { routes: [feeder, ...corridor], from: [0, -2000], to: [3000, 0] };

  test('share one card', () => {
    expect(listTrips(scenario)).toEqual([
      'A (0,-2000)→(0,0) 2000 m ₱13 ~ B/C/D (0,0)→(3000,0) 3000 m ₱13',
    ]);
  });

  test('exclude an avoided route', () => {
    expect(listTrips({ ...scenario, avoidedRouteIds: ['C'] })).toEqual([
      'A (0,-2000)→(0,0) 2000 m ₱13 ~ B/D (0,0)→(3000,0) 3000 m ₱13',
    ]);
  });

  test('share one card when they join the corridor at different points', () => {
    const routes = [
      createOneWay('A', [0, 0], [3000, 0]),
      createOneWay('B', [1500, 2000], [1500, 0], [5000, 0]),
      createOneWay('C', [2000, 2000], [2000, 0], [5000, 0]),
      createOneWay('D', [2500, 2000], [2500, 0], [5000, 0]),
    ];

    expect(listTrips({ routes, from: [0, 0], to: [5000, 0] })).toEqual([
      'A (0,0)→(3000,0) 3000 m ₱13 ~ B/C/D (3000,0)→(5000,0) 2000 m ₱13',
    ]);
  });

  test('include a route that costs ₱1 more', () => {
    const routes = [corridor[0], { ...corridor[1], fareZoneId: 'silay' }];

    expect(listReasons({ routes, ...pins })).toEqual(['recommended: B/C']);
  });

  test('exclude a route that costs ₱1.50 more', () => {
    const routes = [
      createOneWay('A', [0, 0], [9000, 0]),
      createOneWay('B', [0, 0], [1000, 0], [1000, 400], [2000, 400], [2000, 0], [9000, 0]),
    ];

    expect(listReasons({ routes, from: [0, 0], to: [9000, 0] })).toEqual(['recommended: A']);
  });

  test.each([
    ['passes 25 m from the boarding point', createOneWay('X', [-500, 25], [3000, 25]), 'B/X'],
    ['passes 40 m from the boarding point', createOneWay('X', [-500, 40], [3000, 0]), 'B'],
    ['ends 90 m from the drop-off', createOneWay('X', [0, 0], [3000, 90]), 'B/X'],
    ['ends 120 m from the drop-off', createOneWay('X', [0, 0], [3000, 120]), 'B'],
    ['only crosses the street there', createOneWay('X', [0, -500], [0, 300], [3000, 0]), 'B'],
  ])('a route that %s', (_, route, expectedCodes) => {
    expect(listReasons({ routes: [corridor[0], route], ...pins })[0]).toBe(
      `recommended: ${expectedCodes}`,
    );
  });

  test('are led by a route that offers both vehicles, so that the card has the toggle', () => {
    const routes = [corridor[0], addAircon(corridor[1])];

    expect(listTrips({ routes, ...pins })).toEqual(['C/B (0,0)→(3000,0) 3000 m ₱13']);
  });
});

describe('the aircon preference', () => {
  const scenario = { ...pins, ridePreference: 'aircon' as const };

  test('selects the modern vehicle only on the rides that offer it', () => {
    const routes = [
      addAircon(createOneWay('A', [0, 0], [1500, 0])),
      createOneWay('B', [1500, 0], [3000, 0]),
    ];

    expect(listTrips({ ...scenario, routes })).toEqual([
      'A aircon (0,0)→(1500,0) 1500 m ₱15 ~ B (1500,0)→(3000,0) 1500 m ₱13',
    ]);
  });

  test('recommends a modern ride over a traditional one of lower score', () => {
    const routes = [createParallelRoute('A', 0), addAircon(createParallelRoute('B', 790))];

    expect(listTrips({ ...scenario, routes })).toEqual([
      'walk 790 m ~ B aircon (0,790)→(3000,790) 3000 m ₱15 ~ walk 790 m',
      'A (0,0)→(3000,0) 3000 m ₱13',
    ]);
  });

  test('does not recommend an extra ride for its aircon', () => {
    const routes = [
      createParallelRoute('A', 0),
      addAircon(createOneWay('B', [1500, 0], [3000, 0])),
    ];

    expect(listTrips({ ...scenario, routes })[0]).toBe('A (0,0)→(3000,0) 3000 m ₱13');
  });
});
