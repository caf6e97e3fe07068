import * as fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';
import { arbitraryScenario } from '@test/planner/arbitraryScenario';
import { computeExactFare } from '@test/planner/bruteForce';
import { planScenario, type Scenario } from '@test/planner/tinyNetwork';

import { getRideLegs } from './tripOption';
import type { RideLeg, TripOption } from './types';

const PARAMETERS = { seed: 2027, numRuns: 400 };

/** The planner's projection and the test's ruler differ by a few metres over a long ride. */
const TOLERANCE_M = 3;

/** Every property sees the same seeded scenarios, so each is planned once. */
const optionsByScenario = new Map<string, TripOption[]>();

function getOptions(scenario: Scenario) {
  const key = JSON.stringify(scenario);
  if (!optionsByScenario.has(key)) optionsByScenario.set(key, planScenario(scenario).options);
  return optionsByScenario.get(key)!;
}

function checkEveryResult(check: (options: TripOption[], scenario: Scenario) => void) {
  const property = fc.property(arbitraryScenario, (scenario) => {
    check(getOptions(scenario), scenario);
  });
  fc.assert(property, PARAMETERS);
}

function checkEveryOption(check: (option: TripOption, scenario: Scenario) => void) {
  checkEveryResult((options, scenario) => options.forEach((option) => check(option, scenario)));
}

function checkEveryRide(check: (ride: RideLeg, scenario: Scenario) => void) {
  checkEveryOption((option, scenario) =>
    getRideLegs(option).forEach((ride) => check(ride, scenario)),
  );
}

function expectWithinLoopGuard(rides: RideLeg[]) {
  const straightLineM = measureDistanceM(
    toLatLng(rides[0].from),
    toLatLng(rides[rides.length - 1].to),
  );
  expect(sumBy(rides, (ride) => ride.distanceM)).toBeLessThan(2.5 * straightLineM + TOLERANCE_M);
}

/** Checks whether one segment of `path` passes `from` and then `to`. */
function passesInOrder(path: LatLng[], from: LatLng, to: LatLng) {
  return path.slice(1).some((end, index) => {
    const start = path[index];
    return measurePathLengthM([start, from, to, end]) - measureDistanceM(start, end) < 0.001;
  });
}

test('the generated scenarios cover trips of zero to three rides', () => {
  const options = fc.sample(arbitraryScenario, PARAMETERS).flatMap(getOptions);

  expect(new Set(options.map((option) => option.rides))).toEqual(new Set([0, 1, 2, 3]));
});

test('a transfer walk is at most 400 m and any other walk at most 800 m', () => {
  checkEveryOption(({ legs }) => {
    for (const leg of legs.filter((candidate) => candidate.kind === 'walk')) {
      expect(leg.distanceM).toBeLessThanOrEqual(leg.purpose === 'transfer' ? 400 : 800);
    }
  });
});

test('the legs lead from the origin to the destination with no gap over 15 m', () => {
  checkEveryOption(({ from, to, legs }) => {
    const arrivals = [from, ...legs.map((leg) => leg.to)].map(toLatLng);
    const departures = [...legs.map((leg) => leg.from), to].map(toLatLng);
    arrivals.forEach((arrival, index) => {
      expect(measureDistanceM(arrival, departures[index])).toBeLessThan(15.1);
    });
  });
});

test('a ride follows its route in one permitted direction', () => {
  checkEveryRide(({ route, geometry }) => {
    const paths =
      route.direction === 'bidirectional' ? [route.path, [...route.path].reverse()] : [route.path];
    const isFollowed = (path: LatLng[]) =>
      geometry.slice(1).every((point, index) => passesInOrder(path, geometry[index], point));
    expect(paths.some(isFollowed)).toBe(true);
  });
});

test('a ride is at least 300 m', () => {
  checkEveryRide((ride) => expect(ride.distanceM).toBeGreaterThanOrEqual(300));
});

test('each ride passes the loop guard', () => {
  checkEveryRide((ride) => expectWithinLoopGuard([ride]));
});

test('the whole option passes the loop guard unless the long way round is allowed', () => {
  checkEveryOption((option, { allowsDetour }) => {
    if (option.rides > 0 && !allowsDetour) expectWithinLoopGuard(getRideLegs(option));
  });
});

test('no route is used twice', () => {
  checkEveryOption((option) => {
    expect(new Set(getRideLegs(option).map((ride) => ride.route.id)).size).toBe(option.rides);
  });
});

test('no avoided or inactive route is ridden or listed as interchangeable', () => {
  checkEveryRide((ride, { avoidedRouteIds }) => {
    for (const route of [ride.route, ...ride.interchangeableRoutes]) {
      expect(route.active).toBe(true);
      expect(avoidedRouteIds).not.toContain(route.id);
    }
  });
});

test('a ride is priced by the rule of its zone and vehicle kind, rounded up to ₱0.25', () => {
  checkEveryRide(({ route, vehicleKind, distanceM, fare }) => {
    const exactFare = computeExactFare(route.fareZoneId, vehicleKind, distanceM);
    expect(route.vehicleKinds).toContain(vehicleKind);
    expect(fare).toBe(Math.ceil(exactFare * 4 - 1e-9) / 4);
  });
});

test('the totals are the sums over the legs', () => {
  checkEveryOption(({ legs, fare, walkM, totalKm }) => {
    expect(fare).toBe(sumBy(legs, (leg) => (leg.kind === 'ride' ? leg.fare : 0)));
    expect(walkM).toBe(sumBy(legs, (leg) => (leg.kind === 'walk' ? leg.distanceM : 0)));
    expect(totalKm).toBe(sumBy(legs, (leg) => leg.distanceM) / 1000);
  });
});

test('the score counts rides, fare, walking and the aircon bonus', () => {
  checkEveryOption((option, { ridePreference }) => {
    const modernRides = getRideLegs(option).filter((ride) => ride.vehicleKind === 'modern');
    const bonus = ridePreference === 'aircon' ? 8 * modernRides.length : 0;
    expect(option.score).toBeCloseTo(option.rides * 10 + option.fare + option.walkM / 100 - bonus);
  });
});

test('the drawn length of a leg is its distance', () => {
  checkEveryOption(({ legs }) => {
    for (const { geometry, distanceM } of legs) {
      expect(Math.abs(measurePathLengthM(geometry) - distanceM)).toBeLessThan(TOLERANCE_M);
    }
  });
});

test('there are at most five options, each with its own id', () => {
  checkEveryResult((options) => {
    expect(options.length).toBeLessThanOrEqual(5);
    expect(new Set(options.map((option) => option.id)).size).toBe(options.length);
  });
});

test('under the cheapest preference the options are in score order', () => {
  checkEveryResult((options, { ridePreference }) => {
    const scores = options.map((option) => option.score);
    if (ridePreference === 'cheapest') expect(scores).toEqual([...scores].sort((a, b) => a - b));
  });
});

test('the same input gives the same output', () => {
  checkEveryResult((options, scenario) => expect(planScenario(scenario).options).toEqual(options));
});
