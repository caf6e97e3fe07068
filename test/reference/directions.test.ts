import { measureDistanceM } from '@/domain/geo/distance';
import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { buildStreetWalkModel } from '@/domain/walking/streetWalkModel';
import type { WalkModel } from '@/domain/walking/walkModel';
import { describeManeuver } from '@/i18n/describeManeuver';
import { translators } from '@/i18n/translate';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';
import { planRandomTrips } from '@test/simulation/planRandomTrips';
import { createRandom } from '@test/simulation/random';

import { loadMapPack } from '../../scripts/support/mapPack';

const TRIP_COUNT = 500;
const SETUP_TIMEOUT_MS = 180_000;

function computeShare<Item>(items: Item[], isCounted: (item: Item) => boolean) {
  return items.filter(isCounted).length / items.length;
}

/** The ride comes to the terminal that it is said to head for, and ends further from it than it began. */
function leavesTerminalBehind({ route, geometry, towardTerminalName }: RideLeg) {
  const terminal = route.terminals.find(({ name }) => name.startsWith(towardTerminalName ?? ''));
  if (!terminal) return false;
  const distancesM = geometry.map((point) =>
    measureDistanceM(point, route.path[terminal.pathIndex]),
  );
  return Math.min(...distancesM) < 30 && distancesM[distancesM.length - 1] > distancesM[0];
}

function isOffSignboard({ route, towardTerminalName }: RideLeg) {
  return towardTerminalName === null || !route.signboard.includes(towardTerminalName);
}

function boardsJustPastStand({ route, geometry }: RideLeg) {
  return route.terminals.some(({ isStand, pathIndex }) => {
    const distancesM = geometry.map((point) => measureDistanceM(point, route.path[pathIndex]));
    const isOutbound = distancesM[0] === Math.min(...distancesM);
    return isStand && isOutbound && distancesM[0] > 30 && distancesM[0] < 400;
  });
}

/** A street or a barangay alone does not say where on it to stand. */
function hasUnlocatedEnd({ from, to }: RideLeg) {
  return [from, to].some(({ roadside }) => !roadside.landmark && !roadside.crossStreetName);
}

/** Declares the tests that hold with either walk model, and returns the trips that they read. */
function defineRideTests(loadWalkModel: () => WalkModel | Promise<WalkModel>) {
  const trips: TripOption[] = [];

  beforeAll(async () => {
    const walkModel = await loadWalkModel();
    trips.push(...planRandomTrips(bundledDataset, walkModel, TRIP_COUNT, createRandom(13)));
  }, SETUP_TIMEOUT_MS);

  test.each([
    ['head "toward" a terminal that they leave behind', leavesTerminalBehind],
    ['head "toward" a place that is not on the signboard', isOffSignboard],
    ['hail a jeep just past its stand', boardsJustPastStand],
    ['board or alight with neither a landmark nor a corner', hasUnlocatedEnd],
  ])('under 1%% of trips %s', (_, isFaulty) => {
    expect(computeShare(trips, (trip) => getRideLegs(trip).some(isFaulty))).toBeLessThan(0.01);
  });

  return trips;
}

describe('random trips without the map pack', () => {
  defineRideTests(() => straightLineWalkModel);
});

describeWithSharedData('random trips with the map pack', () => {
  const trips = defineRideTests(async () => {
    const streetMap = runToCompletion(decodeMapPack(await loadMapPack()));
    return runToCompletion(buildStreetWalkModel(streetMap, bundledDataset.landmarks));
  });

  function listWalks() {
    return trips.flatMap(({ legs }) => legs.filter((leg) => leg.kind === 'walk'));
  }

  test('80% of turns have a street, a landmark or a count', () => {
    const turns = listWalks().flatMap(({ maneuvers }) => maneuvers.slice(1));

    const share = computeShare(
      turns,
      (turn) =>
        Boolean(turn.streetName ?? turn.landmarkName) ||
        /the (first|second|third|fourth|fifth) /.test(describeManeuver(translators.en, turn)),
    );

    expect(share).toBeGreaterThanOrEqual(0.8);
  });

  test('under 10% of walks start with a compass point', () => {
    const departures = listWalks().flatMap(({ maneuvers }) => maneuvers.slice(0, 1));

    const share = computeShare(departures, (departure) =>
      describeManeuver(translators.en, departure).startsWith('Head '),
    );

    expect(share).toBeLessThan(0.1);
  });
});
