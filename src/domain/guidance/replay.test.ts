import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { buildStreetWalkModel } from '@/domain/walking/streetWalkModel';
import type { WalkModel } from '@/domain/walking/walkModel';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';
import { evaluateReplay, type ReplayOutcome } from '@test/simulation/evaluateReplay';
import { planRandomTrips } from '@test/simulation/planRandomTrips';
import { createRandom } from '@test/simulation/random';
import { simulateReception } from '@test/simulation/simulateReception';
import { simulateTrip } from '@test/simulation/simulateTrip';

import { loadMapPack } from '../../../scripts/support/mapPack';

const TRIP_COUNT = 300;
const SETUP_TIMEOUT_MS = 300_000;

async function loadStreetWalkModel() {
  const pack = await loadMapPack();
  const streetMap = runToCompletion(decodeMapPack(pack));
  return runToCompletion(buildStreetWalkModel(streetMap, bundledDataset.landmarks));
}

function defineReplayTests(seed: number, loadWalkModel: () => WalkModel | Promise<WalkModel>) {
  let outcomes: ReplayOutcome[];

  beforeAll(async () => {
    const random = createRandom(seed);
    outcomes = planRandomTrips(bundledDataset, await loadWalkModel(), TRIP_COUNT, random).map(
      (option) => evaluateReplay(option, simulateReception(simulateTrip(option, random), random)),
    );
  }, SETUP_TIMEOUT_MS);

  test('at least 99% arrive with each boarding and alighting announced in order', () => {
    const completeCount = outcomes.filter((outcome) => outcome.isComplete).length;
    expect(completeCount / TRIP_COUNT).toBeGreaterThanOrEqual(0.99);
  });

  test('none gets a false warning', () => {
    expect(outcomes.filter((outcome) => outcome.hasFalseWarning)).toHaveLength(0);
  });

  test('every get-off alert with a fix in range precedes the drop-off', () => {
    expect(outcomes.filter((outcome) => outcome.hasLateAlert)).toHaveLength(0);
  });
}

describe('planned trips with straight-line walks, replayed with noise and dropouts', () => {
  defineReplayTests(101, () => straightLineWalkModel);
});

describeWithSharedData('planned trips with street walks, replayed with noise and dropouts', () => {
  defineReplayTests(102, loadStreetWalkModel);
});
