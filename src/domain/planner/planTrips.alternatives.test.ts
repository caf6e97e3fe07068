import { addAircon, createOneWay, listTrips, type Scenario } from '@test/planner/tinyNetwork';

const pins: Pick<Scenario, 'from' | 'to'> = { from: [0, 0], to: [3000, 0] };

function createParallelRoute(code: string, northM: number) {
  return createOneWay(code, [0, northM], [3000, northM]);
}

describe('alternatives', () => {
  test('are the four best after the recommended option, in score order', () => {
    const routes = [-440, -300, -150, 0, 130, 260, 400].map((northM, index) =>
      createParallelRoute('ABCDEFG'[index], northM),
    );

    expect(listTrips({ routes, ...pins })).toEqual([
      'D (0,0)→(3000,0) 3000 m ₱13',
      'walk 130 m ~ E (0,130)→(3000,130) 3000 m ₱13 ~ walk 130 m',
      'walk 150 m ~ C (0,-150)→(3000,-150) 3000 m ₱13 ~ walk 150 m',
      'walk 260 m ~ F (0,260)→(3000,260) 3000 m ₱13 ~ walk 260 m',
      'walk 300 m ~ B (0,-300)→(3000,-300) 3000 m ₱13 ~ walk 300 m',
    ]);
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

  test('exclude a route of a zone with another fare', () => {
    const routes = [corridor[0], { ...corridor[1], fareZoneId: 'silay' }];

    expect(listTrips({ routes, ...pins })).toEqual([
      'B (0,0)→(3000,0) 3000 m ₱13',
      'C (0,0)→(3000,0) 3000 m ₱14',
    ]);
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
