import type { Dataset } from '@/domain/dataset/types';
import type { GeoPoint } from '@/domain/geo/coordinates';
import { runToCompletion } from '@/domain/incrementalTask';
import { planTrips } from '@/domain/planner/planTrips';
import { buildRouteIndex } from '@/domain/planner/routeIndex';
import { getRideLegs, getRouteRides } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { bundledDataset } from '@/services/bundledDataset';
import { describeWithSharedData } from '@test/sharedData';

import { readSharedJson, readSharedNetwork } from '../../scripts/support/sharedNetworks';

type Endpoints = Record<'from' | 'to', GeoPoint>;

function planCases<Case>(fileName: string, dataset: Dataset) {
  const index = runToCompletion(buildRouteIndex(dataset, straightLineWalkModel));
  return readSharedJson<(Case & Endpoints)[]>(`cases/${fileName}`).map((expected) => ({
    expected,
    ...planTrips(index, {
      from: { ...expected.from, label: 'Origin', source: 'pin' },
      to: { ...expected.to, label: 'Destination', source: 'pin' },
      ridePreference: 'cheapest',
      avoidedRouteIds: [],
      travelDate: '2027-01-09',
      allowsDetour: false,
    }),
  }));
}

describeWithSharedData('alternatives against public cases', () => {
  test('a trip with 300 m less walking is offered on 95% of the cases with a much easier one', () => {
    const results = planCases<{ walkM: number; durationMin: number; routeIds: string[] }>(
      'low_walk_trips.json',
      readSharedNetwork('bacolod'),
    ).filter(
      ({ expected, options: [recommended] }) =>
        expected.walkM <= recommended.walkM - 400 &&
        expected.routeIds.length <= recommended.rides + 1 &&
        expected.durationMin <= recommended.durationMin + 8,
    );
    const servedResults = results.filter(({ options }) =>
      options.some((option) => option.walkM <= options[0].walkM - 300),
    );

    expect(servedResults.length / results.length).toBeGreaterThanOrEqual(0.95);
  });

  // The other accounts name a jeep that rides over 1 km further than one that is offered.
  test('the jeeps that local accounts name are on one card for 85% of their trips', () => {
    const signboards = bundledDataset.routes.map((route) => route.signboard);
    // An account's tricycle, van or "any jeep" names no route.
    const followsAccount = (option: TripOption, rides: string[][]) => {
      const offeredSignboards = getRideLegs(option)
        .flatMap((leg) => getRouteRides(leg))
        .map(({ route }) => route.signboard);
      return rides
        .filter((names) => names.some((name) => signboards.includes(name)))
        .every((names) => names.some((name) => offeredSignboards.includes(name)));
    };
    const results = planCases<{ rides: string[][] }>('local_trips.json', bundledDataset);
    const matchingResults = results.filter(({ expected, options, feederOptions }) =>
      [...options, ...feederOptions].some((option) => followsAccount(option, expected.rides)),
    );

    expect(matchingResults.length / results.length).toBeGreaterThanOrEqual(0.85);
  });
});
