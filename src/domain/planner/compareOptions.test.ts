import { addAircon, createOneWay, planScenario } from '@test/planner/tinyNetwork';

import { compareOptions, getHeadline } from './compareOptions';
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
    aircon: 'someRides',
  });
});

test('the fare difference follows the passenger type', () => {
  expect(compareOptions(alternative, recommended, 'discounted').fare).toBe(10.5);
});

test('selecting aircon changes the fare difference, but not the aircon that each card offers', () => {
  const airconRecommended = selectVehicle(recommended, 0, 'modern');

  expect(compareOptions(alternative, airconRecommended, 'regular')).toMatchObject({
    fare: 11,
    aircon: 'someRides',
  });
});

test('a card is no longer the cheapest once aircon raises its fare', () => {
  const { options } = planScenario({
    routes: [
      { ...createOneWay('A', [0, 0], [9000, 0]), fareZoneId: 'silay' },
      addAircon(createOneWay('B', [0, 350], [9000, 0])),
    ],
    from: [0, 0],
    to: [9000, 0],
  });
  const toggled = selectVehicle(options[1], 1, 'modern');

  expect(getHeadline(options[1], options, 'regular')).toBe('cheapest');
  expect(getHeadline(toggled, [options[0], toggled], 'regular')).toBe('anotherJeep');
});
