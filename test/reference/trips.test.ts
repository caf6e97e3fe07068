import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/domain/collections';
import { describeWithSharedData } from '@test/sharedData';

import { runPlanCommand } from '../../scripts/planCommand/runPlanCommand';
import type { TripOptionJson } from '../../scripts/planCommand/serializeOption';
import { SHARED_DIRECTORY } from '../../scripts/support/paths';

function computeSearchCost({ score, legs }: TripOptionJson) {
  const rideKm = sumBy(legs, (leg) => (leg.kind === 'ride' ? leg.distanceM : 0)) / 1000;
  return score + 0.5 * rideKm;
}

/** For each case, the best option's search cost minus the optimum; infinite with no option. */
function computeExcessCosts(city: string) {
  const casesPath = path.join(SHARED_DIRECTORY, `cases/trips_${city}.json`);
  const routesPath = path.join(SHARED_DIRECTORY, `networks/${city}.geojson`);
  const cases = JSON.parse(readFileSync(casesPath, 'utf8')) as { searchCost: number }[];
  return [...runPlanCommand(['--queries', casesPath, '--routes', routesPath])].map(
    (line, index) => {
      const { options } = JSON.parse(line) as { options: TripOptionJson[] };
      return Math.min(...options.map(computeSearchCost)) - cases[index].searchCost;
    },
  );
}

describeWithSharedData('trips against an exhaustive search', () => {
  describe.each(['bacolod', 'cebu', 'iloilo'])('%s', (city) => {
    let excessCosts: number[];

    beforeAll(() => {
      excessCosts = computeExcessCosts(city);
    });

    test('every case has a trip', () => {
      expect(excessCosts).not.toContain(Infinity);
    });

    test('at least 99% of the cases are within 1.0 of the optimum', () => {
      const nearOptimalCosts = excessCosts.filter((excessCost) => excessCost <= 1);

      expect(nearOptimalCosts.length / excessCosts.length).toBeGreaterThanOrEqual(0.99);
    });
  });
});
