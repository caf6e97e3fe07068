import { createLandmark, createPoint } from '@test/fixtures/dataset';
import {
  createLoop,
  createOneWay,
  createTwoWay,
  planScenario,
  type Scenario,
} from '@test/planner/tinyNetwork';

import { getRideLegs } from '../tripOption';

function planFirstRide(scenario: Scenario) {
  return getRideLegs(planScenario(scenario).options[0])[0];
}

const names = {
  terminals: [
    { name: 'Libertad', pathIndex: 0 },
    { name: 'Bata', pathIndex: 2 },
  ],
  streets: [
    { name: 'Rizal Street', startIndex: 0 },
    { name: 'Lacson Street', startIndex: 1 },
  ],
};
const loop = { ...createLoop('A', [0, 0], [3000, 0], [3000, 3000], [0, 3000]), ...names };
const twoWay = { ...createTwoWay('B', [0, 0], [3000, 0], [3000, 3000]), ...names };

describe('terminals', () => {
  test.each<[string, Scenario, string, string[]]>([
    ['outbound on a loop', { routes: [loop], from: [1000, 0], to: [3000, 1000] }, 'Bata', []],
    ['inbound on a loop', { routes: [loop], from: [0, 2500], to: [0, 500] }, 'Libertad', []],
    [
      'from one terminal to the other',
      { routes: [loop], from: [0, 40], to: [3000, 3000] },
      'Bata',
      [],
    ],
    [
      'through a terminal',
      { routes: [loop], from: [0, 1000], to: [1000, 0] },
      'Libertad',
      ['Libertad'],
    ],
    ['to just past a terminal', { routes: [loop], from: [0, 2000], to: [200, 0] }, 'Libertad', []],
    [
      'against the path order',
      { routes: [twoWay], from: [3000, 2000], to: [500, 0] },
      'Libertad',
      [],
    ],
  ])('a ride %s', (_, scenario, towardTerminalName, viaTerminalNames) => {
    expect(planFirstRide(scenario)).toMatchObject({ towardTerminalName, viaTerminalNames });
  });
});

describe('a boarding or alighting point', () => {
  const scenario: Scenario = { routes: [twoWay], from: [3000, 2000], to: [500, 0] };

  test('is labelled with its street', () => {
    expect(planFirstRide(scenario)).toMatchObject({
      from: { label: 'Lacson Street' },
      to: { label: 'Rizal Street' },
    });
  });

  test('is labelled with a nearby landmark where there is one', () => {
    const { to } = planFirstRide({ ...scenario, landmarks: [createLandmark('Market', 520, 60)] });

    expect(to).toMatchObject({
      label: 'Market',
      roadside: { streetName: 'Rizal Street' },
    });
  });
});

test('the duration adds walking at 4.8 km/h, a 5 minute wait and riding at 15 km/h', () => {
  const [option] = planScenario({ routes: [twoWay], from: [0, -400], to: [2500, 0] }).options;

  expect(option.durationMin).toBe(5 + 5 + 10);
});

test('an interchangeable route comes with its own path', () => {
  const routes = [
    createOneWay('A', [0, 0], [3000, 0]),
    createOneWay('B', [0, 0], [1500, 400], [3000, 0]),
  ];

  const { interchangeableGeometries } = planFirstRide({ routes, from: [0, 0], to: [3000, 0] });

  expect(interchangeableGeometries).toEqual([expect.arrayContaining([createPoint(1500, 400)])]);
});
