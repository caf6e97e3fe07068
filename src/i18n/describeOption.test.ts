import type { RouteLine } from '@/domain/dataset/types';
import { createRoute } from '@test/fixtures/dataset';
import { createRideLeg } from '@test/fixtures/guidedTrip';

import { describeInterchangeableRoutes, describeTradeOffs } from './describeOption';
import { translators } from './translate';

const NO_DIFFERENCE = { fare: 0, walkM: 0, rides: 0, durationMin: 0, aircon: null };

test('gains are listed before costs', () => {
  expect(describeTradeOffs(translators.en, { ...NO_DIFFERENCE, fare: 2, walkM: -300 })).toEqual([
    { text: '300 m less walking', isGain: true },
    { text: '₱2 more', isGain: false },
  ]);
});

test('differences within the error of the estimates are omitted', () => {
  expect(
    describeTradeOffs(translators.en, { ...NO_DIFFERENCE, walkM: 20, durationMin: -1 }),
  ).toEqual([{ text: 'About the same', isGain: false }]);
});

test('aircon on some rides, against aircon on all, is a cost and not "No aircon"', () => {
  expect(describeTradeOffs(translators.en, { ...NO_DIFFERENCE, aircon: 'someRides' })).toEqual([
    { text: 'Aircon part of the way', isGain: false },
  ]);
});

describe('interchangeable routes', () => {
  function describeRoutes(...routes: (Partial<RouteLine> & { code: string })[]) {
    const leg = createRideLeg([0, 0], [0, 3000]);
    const createRide = (fields: (typeof routes)[0]) => ({
      ...leg,
      route: createRoute({ path: leg.geometry, ...fields }),
    });
    const ride = { ...createRide({ code: '3B' }), interchangeableRides: routes.map(createRide) };
    return describeInterchangeableRoutes(translators.en, ride);
  }

  test('the jeep that brings the aircon is the one named', () => {
    expect(
      describeRoutes({ code: '2' }, { code: '3', vehicleKinds: ['traditional', 'modern'] }),
    ).toBe('or take aircon 3 (Route 3) +1 more');
  });

  test('an unconfirmed jeep is labelled', () => {
    expect(describeRoutes({ code: '23', isUnconfirmed: true })).toBe(
      'or take unconfirmed 23 (Route 23)',
    );
  });
});
