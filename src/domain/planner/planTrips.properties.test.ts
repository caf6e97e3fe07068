import * as fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import type { VehicleKind } from '@/domain/dataset/types';
import type { PassengerType } from '@/domain/fares/types';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';
import { arbitraryScenario } from '@test/planner/arbitraryScenario';
import { computeExactFare } from '@test/planner/bruteForce';
import { planScenario, type Scenario } from '@test/planner/tinyNetwork';

import { compareOptions, getHeadline } from './compareOptions';
import { getRideLegs, selectVehicle } from './tripOption';
import type { OptionReason, RideLeg, TripOption } from './types';

const PARAMETERS = { seed: 2027, numRuns: 400 };

/** The planner's projection and the test's ruler differ by a few metres over a long ride. */
const TOLERANCE_M = 3;

const MAX_WALKS_M = { access: 800, transfer: 400, egress: 800, direct: 1500 };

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

function listRoutes(ride: RideLeg) {
  return [ride, ...ride.interchangeableRides].map(({ route }) => route);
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

test('a walk is at most 400 m at a transfer, 800 m at an end and 1,500 m for the whole way', () => {
  checkEveryOption(({ legs }) => {
    for (const leg of legs.filter((candidate) => candidate.kind === 'walk')) {
      expect(leg.distanceM).toBeLessThanOrEqual(MAX_WALKS_M[leg.purpose]);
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

test('an interchangeable ride starts within 30 m, ends within 100 m and costs within ₱1', () => {
  checkEveryRide(({ from, to, faresByVehicle, route, interchangeableRides }) => {
    for (const other of interchangeableRides) {
      expect(measureDistanceM(toLatLng(from), other.geometry[0])).toBeLessThan(30.1);
      expect(measureDistanceM(toLatLng(to), other.geometry.at(-1)!)).toBeLessThan(100.1);
      for (const kind of route.vehicleKinds.filter((offered) => other.faresByVehicle[offered])) {
        const difference = other.faresByVehicle[kind]!.regular - faresByVehicle[kind]!.regular;
        expect(Math.abs(difference)).toBeLessThanOrEqual(1);
      }
    }
  });
});

test('no route is used or listed twice', () => {
  checkEveryOption((option) => {
    const routes = getRideLegs(option).flatMap(listRoutes);
    expect(new Set(routes).size).toBe(routes.length);
  });
});

test('no avoided or inactive route is ridden or listed as interchangeable', () => {
  checkEveryRide((ride, { avoidedRouteIds }) => {
    for (const route of listRoutes(ride)) {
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

describe('with any vehicles selected and any passenger type', () => {
  const arbitraryChoices = fc.record({
    vehicleKinds: fc.infiniteStream(fc.constantFrom<VehicleKind>('traditional', 'modern')),
    passengerType: fc.constantFrom<PassengerType>('regular', 'discounted'),
  });

  /** Returns the figures that a rider reads on a card and its steps. */
  function readCard(option: TripOption, passengerType: PassengerType) {
    const rides = getRideLegs(option);
    const walks = option.legs.filter((leg) => leg.kind === 'walk');
    const airconRides = rides.filter((ride) =>
      listRoutes(ride).some((route) => route.vehicleKinds.includes('modern')),
    );
    return {
      fare: sumBy(rides, (ride) => ride.faresByVehicle[ride.vehicleKind]![passengerType]),
      walkM: sumBy(walks, (walk) => Math.round(walk.distanceM / 10) * 10),
      rides: rides.length,
      durationMin: sumBy(option.legs, (leg) => leg.durationMin),
      airconShare: airconRides.length / rides.length,
      isConfirmed: !rides.some((ride) => ride.route.isUnconfirmed),
    };
  }

  function listAlternatives(options: TripOption[], passengerType: PassengerType) {
    const cards = options.map((option) => readCard(option, passengerType));
    return options.slice(1).map((option, index) => ({
      headline: getHeadline(option, options, passengerType)!,
      difference: compareOptions(option, options[0], passengerType),
      card: cards[index + 1],
      recommended: cards[0],
      cards,
    }));
  }

  function checkEveryAlternative(
    check: (alternative: ReturnType<typeof listAlternatives>[number]) => void,
  ) {
    const choices = fc.sample(arbitraryChoices, PARAMETERS);
    fc.sample(arbitraryScenario, PARAMETERS).forEach((scenario, index) => {
      const { vehicleKinds, passengerType } = choices[index];
      const options = getOptions(scenario);
      const toggledOptions = options.map((option) =>
        option.legs.reduce(
          (toggled, _, legIndex) =>
            selectVehicle(toggled, legIndex, vehicleKinds.next().value as VehicleKind),
          option,
        ),
      );
      listAlternatives(options, 'regular').forEach(check);
      listAlternatives(toggledOptions, passengerType).forEach(check);
    });
  }

  test('every headline agrees with the figures on the cards', () => {
    const headlines = new Set<OptionReason>();
    checkEveryAlternative(({ headline, card, recommended, cards }) => {
      const isLowest = (name: 'walkM' | 'durationMin' | 'fare') =>
        card[name] < recommended[name] && cards.every((other) => card[name] <= other[name]);
      const truthByHeadline: Record<OptionReason, boolean> = {
        recommended: false,
        leastWalking: isLowest('walkM'),
        fastest: isLowest('durationMin'),
        cheapest: isLowest('fare'),
        fewerRides: card.rides < recommended.rides,
        aircon: card.airconShare > recommended.airconShare,
        confirmedRoute: card.isConfirmed && !recommended.isConfirmed,
        anotherJeep: card.rides > 0,
      };
      expect(truthByHeadline).toMatchObject({ [headline]: true });
      headlines.add(headline);
    });
    expect(headlines.size).toBeGreaterThanOrEqual(6);
  });

  test('every difference is that of the figures on the two cards', () => {
    checkEveryAlternative(({ difference, card, recommended }) => {
      for (const name of ['fare', 'walkM', 'rides', 'durationMin'] as const) {
        expect(difference[name]).toBe(card[name] - recommended[name]);
      }
    });
  });

  test('every aircon claim agrees with the jeeps on the two cards', () => {
    checkEveryAlternative(({ difference: { aircon }, card, recommended }) => {
      const truthByClaim = {
        none: card.airconShare === 0 && recommended.airconShare > 0,
        available: card.airconShare > 0 && recommended.airconShare === 0,
        someRides: card.airconShare > 0 && card.airconShare < 1 && recommended.airconShare === 1,
        everyRide: card.airconShare === 1 && recommended.airconShare < 1,
      };
      expect(truthByClaim).toMatchObject(aircon ? { [aircon]: true } : {});
    });
  });
});
