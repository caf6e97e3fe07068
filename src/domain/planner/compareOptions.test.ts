import { addAircon, createOneWay, planScenario } from '@test/planner/tinyNetwork';

import { compareOptions } from './compareOptions';
import { selectVehicle } from './tripOption';

const [recommended, alternative] = planScenario({
  routes: [
    addAircon(createOneWay('A', [0, 0], [3000, 0])),
    createOneWay('B', [3000, 0], [3000, 700]),
  ],
  from: [0, 0],
  to: [3000, 700],
}).options;

test('each difference is the alternative minus the recommended option', () => {
  expect(compareOptions(alternative, recommended, 'regular')).toEqual({
    fare: 13,
    walkM: -700,
    rides: 1,
    durationMin: -1,
    aircon: null,
  });
});

test('the fare difference follows the passenger type', () => {
  expect(compareOptions(alternative, recommended, 'discounted').fare).toBe(10.5);
});

test('the differences follow the selected vehicles', () => {
  const airconRecommended = selectVehicle(recommended, 0, 'modern');

  expect(compareOptions(alternative, airconRecommended, 'regular')).toMatchObject({
    fare: 11,
    aircon: null,
  });
});
