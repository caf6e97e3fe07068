import { addAircon, createOneWay, planScenario } from '@test/planner/tinyNetwork';

import {
  getDisplayedWalkM,
  getInterchangeableRoutes,
  getRideFare,
  getRideLegs,
  getRouteRides,
  getTripFare,
  selectVehicle,
} from './tripOption';

const [option] = planScenario({
  routes: [
    addAircon(createOneWay('A', [0, 0], [6300, 0])),
    createOneWay('A2', [0, 0], [6300, 0]),
    createOneWay('B', [6300, 0], [9000, 0]),
  ],
  from: [0, 0],
  to: [9000, 0],
}).options;

test('a ride knows the fare of the vehicle that is not selected', () => {
  expect(getRideFare(getRideLegs(option)[0], 'regular', 'modern')).toBe(20.25);
});

test('the discounted trip fare is the sum of each ride, discounted and rounded', () => {
  expect(getTripFare(option, 'discounted')).toBe(13.75 + 10.5);
});

test('the displayed walk is the sum of the rounded walks', () => {
  const routes = [createOneWay('A', [0, 0], [3000, 0])];
  const { options } = planScenario({ routes, from: [0, 104], to: [3000, 204] });

  expect(getDisplayedWalkM(options[0])).toBe(100 + 200);
});

describe('aircon that only an interchangeable route has', () => {
  const [sharedOption] = planScenario({
    routes: [
      createOneWay('3B', [0, 0], [3000, 0]),
      addAircon(createOneWay('3', [0, 0], [3000, 80])),
    ],
    from: [0, 0],
    to: [3000, 0],
  }).options;

  test('is offered on the card', () => {
    expect(getRideLegs(sharedOption)).toMatchObject([
      { route: { code: '3B' }, faresByVehicle: { modern: { regular: 15 } } },
    ]);
  });

  test('makes that route the one to hail once it is selected', () => {
    const [leg] = getRideLegs(selectVehicle(sharedOption, 0, 'modern'));

    expect(getRouteRides(leg).map(({ route }) => route.code)).toEqual(['3']);
  });
});

describe('selectVehicle', () => {
  const airconOption = selectVehicle(option, 0, 'modern');

  test('reprices that ride and the trip', () => {
    expect(airconOption).toMatchObject({
      fare: 33.25,
      legs: [
        { vehicleKind: 'modern', fare: 20.25 },
        { vehicleKind: 'traditional', fare: 13 },
      ],
    });
  });

  test('keeps the id, the score and the geometry references', () => {
    expect(airconOption).toMatchObject({ id: option.id, score: option.score });
    expect(airconOption.legs[0].geometry).toBe(option.legs[0].geometry);
  });

  test('leaves the passed landmarks to be computed on demand', () => {
    const descriptor = Object.getOwnPropertyDescriptor(airconOption.legs[0], 'passedLandmarks');

    expect(descriptor).toHaveProperty('get');
  });

  test('hides the interchangeable routes that lack the vehicle', () => {
    expect(getInterchangeableRoutes(getRideLegs(option)[0])).toMatchObject([{ code: 'A2' }]);
    expect(getInterchangeableRoutes(getRideLegs(airconOption)[0])).toEqual([]);
  });

  test('ignores a vehicle that the ride does not offer', () => {
    expect(selectVehicle(option, 1, 'modern')).toEqual(option);
  });
});
