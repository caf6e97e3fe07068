import { createPoint } from '@test/fixtures/dataset';
import { createOneWay, createTwoWay, planScenario, type Scenario } from '@test/planner/tinyNetwork';

import { getRideLegs } from '../tripOption';

function planFirstRide(scenario: Scenario) {
  return getRideLegs(planScenario(scenario).options[0])[0];
}

const twoWay = createTwoWay('B', [0, 0], [3000, 0], [3000, 3000]);

test('the duration adds walking at 4.8 km/h, a 5 minute wait and riding at 15 km/h', () => {
  const [option] = planScenario({ routes: [twoWay], from: [0, -400], to: [2500, 0] }).options;

  expect(option.durationMin).toBe(5 + 5 + 10);
});

test('an interchangeable route comes with its own path', () => {
  const routes = [
    createOneWay('A', [0, 0], [3000, 0]),
    createOneWay('B', [0, 0], [1500, 400], [3000, 0]),
  ];

  const { interchangeableRides } = planFirstRide({ routes, from: [0, 0], to: [3000, 0] });

  expect(interchangeableRides.map((ride) => ride.geometry)).toEqual([
    expect.arrayContaining([createPoint(1500, 400)]),
  ]);
});
