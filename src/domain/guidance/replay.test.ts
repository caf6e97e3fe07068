import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { bundledDataset } from '@/services/bundledDataset';
import { findFaults } from '@test/simulation/evaluateReplay';
import { planRandomTrips } from '@test/simulation/planRandomTrips';
import { createRandom } from '@test/simulation/random';
import { replayFixes } from '@test/simulation/replayFixes';
import { RECEPTIONS, simulateReception } from '@test/simulation/simulateReception';
import { simulateTrip } from '@test/simulation/simulateTrip';

import { buildItinerary } from './itinerary';

test.each(['jumping', 'weak'] as const)('planned trips get their alerts with %s fixes', (name) => {
  const random = createRandom(101);
  const faults = planRandomTrips(bundledDataset, straightLineWalkModel, 10, random).flatMap(
    (option) => {
      const fixes = simulateReception(simulateTrip(option, random), random, RECEPTIONS[name]);
      return findFaults(option, replayFixes(buildItinerary(option), fixes));
    },
  );
  expect(faults).toEqual([]);
});
