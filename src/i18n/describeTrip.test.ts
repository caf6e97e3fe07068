import type { FeederLeg, Leg, RideLeg, TripOption } from '@/domain/planner/types';
import { createRideLeg, createWalkLeg, GuidedTrip } from '@test/fixtures/guidedTrip';

import { describeTripForSharing, formatTripFare, summarizeTrip } from './describeTrip';
import { LANGUAGES } from './language';
import { translators } from './translate';

const t = translators.en;
const RIDE = createRideLeg([0, 0], [0, 3000]);

function createFeeder(fields: Partial<FeederLeg> = {}): FeederLeg {
  return {
    ...createWalkLeg([0, 3000], [2000, 3000]),
    kind: 'feeder',
    mode: 'tricycle',
    purpose: 'egress',
    isStraightLine: false,
    connection: null,
    pickupHint: { kind: 'roadside' },
    needsReturnArrangement: false,
    ...fields,
  };
}

function createOption(legs: Leg[]): TripOption {
  const rides = legs.filter(({ kind }) => kind === 'ride').length;
  return { ...new GuidedTrip(legs).itinerary.option, rides };
}

function getSharedText(legs: Leg[], translate = t) {
  return describeTripForSharing(translate, createOption(legs), 'regular');
}

test.each<[string, Leg[]]>([
  ['₱26', [RIDE, RIDE]],
  ['Free', [createWalkLeg([0, 0], [0, 300])]],
  ['₱26 + tricycle fare', [RIDE, RIDE, createFeeder()]],
  ['₱13 + tricycle fares', [createFeeder(), RIDE, createFeeder()]],
  ['₱13 + tricycle and shuttle fares', [createFeeder(), RIDE, createFeeder({ mode: 'shuttle' })]],
  ['Tricycle fare', [createFeeder()]],
])('a total reads "%s"', (expectedText, legs) => {
  expect(formatTripFare(t, createOption(legs), 'regular')).toBe(expectedText);
});

test('the total walk is the sum of the walks as displayed', () => {
  const walk = createWalkLeg([0, 0], [0, 104]);

  expect(summarizeTrip(t, createOption([walk, RIDE, walk]), 'regular').totals).toMatch(
    / 200 m walk$/,
  );
});

describe('shared text', () => {
  test('says where to board a jeep that no walk leads to', () => {
    expect(getSharedText([RIDE, RIDE]).match(/Hail it at Start/g)).toHaveLength(2);
  });

  test('keeps the estimate labels of a ride', () => {
    const route = { ...RIDE.route, pathQuality: 'estimated' } as const;

    expect(getSharedText([{ ...RIDE, route, isFareEstimated: true }])).toContain(
      '(3.0 km, ₱13) [estimated path, estimated fare]',
    );
  });

  test('labels the estimated fare of the interchangeable route that has the aircon', () => {
    const ride: RideLeg = {
      ...RIDE,
      route: { ...RIDE.route, vehicleKinds: ['traditional'] },
      interchangeableRides: [
        { ...RIDE, route: { ...RIDE.route, vehicleKinds: ['modern'] }, isFareEstimated: true },
      ],
      vehicleKind: 'modern',
      faresByVehicle: { modern: { regular: 17, discounted: 13.75 } },
    };

    expect(getSharedText([ride])).toContain('₱17) [estimated fare]');
  });

  test('adds no full stop after an abbreviation', () => {
    const feeder = createFeeder({
      pickupHint: { kind: 'landmark', name: 'Airport Subd.', distanceM: 0 },
    });

    expect(getSharedText([feeder])).toContain('around Airport Subd.\n');
  });

  test('warns of an unconfirmed route', () => {
    const route = { ...RIDE.route, isUnconfirmed: true };

    expect(getSharedText([{ ...RIDE, route }])).toContain('Unconfirmed route');
  });

  test('says where to find a tricycle and what to settle with its driver', () => {
    const feeder = createFeeder({
      isStraightLine: true,
      needsReturnArrangement: true,
      pickupHint: { kind: 'landmark', name: 'Bata Market', distanceM: 150 },
    });

    expect(getSharedText([feeder])).toContain(`
1. Take a tricycle to Public Plaza (2.0 km) [estimated distance]
   Look for a tricycle around Bata Market, 150 m away.
   Agree the fare before you get in.
   It is a long way: arrange your ride back with the driver.
`);
  });

  test.each(LANGUAGES)('in %s gives the year of a connection’s account', (language) => {
    const place = { name: 'Resort', lat: 0, lng: 0 };
    const account = { id: 'resort', mode: 'shuttle', year: 2015, source: 'A blog' } as const;
    const connection = { ...account, place, pickup: place };

    const text = getSharedText([createFeeder({ connection })], translators[language]);

    expect(text).toContain('2015');
  });
});
