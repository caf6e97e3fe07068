import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { getRideLegs, getRouteRides } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { buildStreetWalkModel } from '@/domain/walking/streetWalkModel';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';
import { planLandmarkTrip, planRandomTrips } from '@test/simulation/planRandomTrips';
import { createRandom } from '@test/simulation/random';
import { runReplayChecks, SITUATIONS, type Situation } from '@test/simulation/replayChecks';
import { RECEPTIONS, type Reception } from '@test/simulation/simulateReception';

import { loadMapPack } from '../../../scripts/support/mapPack';

/** Enough to catch a regression. `npm run bench -- alerts` measures the rates on more trips. */
const TRIP_COUNT = 30;
const MAX_FAILURE_COUNT = 2;
const TIMEOUT_MS = 300_000;

function expectCorrectGuidance(situation: Situation, options: TripOption[], reception: Reception) {
  const { tripCount, failureCount } = runReplayChecks(situation, options, {
    reception: { ...reception, intervalS: [2, 5] },
    random: createRandom(7),
    maxTripCount: TRIP_COUNT,
  });
  expect(tripCount).toBe(TRIP_COUNT);
  expect(failureCount).toBeLessThanOrEqual(MAX_FAILURE_COUNT);
}

describe('planned trips with straight-line walks', () => {
  let options: TripOption[];

  beforeAll(() => {
    options = planRandomTrips(bundledDataset, straightLineWalkModel, 200, createRandom(101));
  }, TIMEOUT_MS);

  test.each(SITUATIONS)('with jumping fixes: %s', (situation) => {
    expectCorrectGuidance(situation, options, RECEPTIONS.jumping);
  });

  test('with weak fixes', () => {
    expectCorrectGuidance('planned trip', options, RECEPTIONS.weak);
  });
});

describe.each<[string, string, string, Situation]>([
  ['Bacolod Adventist Medical Center', "Lopue's East Center", '12', 'missed transfer'],
  ["L'Fisher Hotel", 'San Miguel Brewery', '3B', 'interchangeable jeep'],
])('%s to %s, starting on route %s', (fromName, toName, routeCode, situation) => {
  test(situation, () => {
    const option = planLandmarkTrip(bundledDataset, straightLineWalkModel, fromName, toName).find(
      (trip) => getRouteRides(getRideLegs(trip)[0]).some(({ route }) => route.code === routeCode),
    );
    expectCorrectGuidance(
      situation,
      Array<TripOption>(TRIP_COUNT).fill(option!),
      RECEPTIONS.jumping,
    );
  });
});

describeWithSharedData('planned trips with street walks', () => {
  let options: TripOption[];

  beforeAll(async () => {
    const streetMap = runToCompletion(decodeMapPack(await loadMapPack()));
    const walkModel = runToCompletion(buildStreetWalkModel(streetMap, bundledDataset.landmarks));
    options = planRandomTrips(bundledDataset, walkModel, TRIP_COUNT, createRandom(102));
  }, TIMEOUT_MS);

  test.each(['jumping', 'weak'] as const)('with %s fixes', (name) => {
    expectCorrectGuidance('planned trip', options, RECEPTIONS[name]);
  });
});
