import { runToCompletion } from '@/domain/incrementalTask';
import { buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import { planTrips } from '@/domain/planner/planTrips';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { bundledDataset } from '@/services/bundledDataset';
import { createRandom } from '@test/simulation/random';

import { createStoredTrip, restoreOption } from './storedTrip';

const PREFERENCES = {
  ridePreference: 'cheapest' as const,
  avoidedRouteIds: [],
  travelDate: '2027-01-09',
};

const { routeIndex } = runToCompletion(
  buildPlannerIndexes({ dataset: bundledDataset, streetMap: null }),
);
const random = createRandom(7);

function pickPlace() {
  const { name, lat, lng } = random.pickItem(bundledDataset.landmarks);
  return { label: name, lat, lng, source: 'search' as const };
}

const options = Array.from({ length: 12 }, () =>
  planTrips(routeIndex, {
    ...PREFERENCES,
    from: pickPlace(),
    to: pickPlace(),
    allowsDetour: false,
  }),
).flatMap((result) => [...result.options, ...result.feederOptions]);

function listGeometries(option: TripOption | null) {
  return option?.legs.map((leg) => leg.geometry);
}

test('every option and feeder trip is restored with the same legs', () => {
  for (const option of options) {
    const restoredOption = restoreOption(routeIndex, createStoredTrip(option, 0), PREFERENCES);
    expect(listGeometries(restoredOption)).toEqual(listGeometries(option));
  }
});

test('a trip is restored although its route has been avoided since', () => {
  const option = options.find(({ rides }) => rides === 1)!;
  const avoidedRouteIds = [getRideLegs(option)[0].route.id];

  const restoredOption = restoreOption(routeIndex, createStoredTrip(option, 0), {
    ...PREFERENCES,
    avoidedRouteIds,
  });

  expect(listGeometries(restoredOption)).toEqual(listGeometries(option));
});
