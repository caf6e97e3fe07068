import { isDeepStrictEqual } from 'node:util';

import { resolveFareRules } from '@/domain/dataset/fareRules';
import type { Dataset, Landmark, RouteLine } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import { buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import type { PlaceRef } from '@/domain/places/types';
import { planTrips } from '@/domain/planner/planTrips';
import { getRideLegs } from '@/domain/planner/tripOption';
import { validateEndpoints } from '@/domain/planner/validateEndpoints';

/** The recommended option of a trip. */
export interface TripSummary {
  fare: number;
  /** Empty for a walk. */
  routes: RouteLine[];
}

export interface TripChange {
  fromName: string;
  toName: string;
  /** Null where the app finds no jeepney trip. */
  before: TripSummary | null;
  after: TripSummary | null;
}

export interface TripChanges {
  travelDate: string;
  landmarkCount: number;
  gained: TripChange[];
  lost: TripChange[];
  /** Largest difference first. */
  repriced: TripChange[];
}

type Planner = (from: Landmark, to: Landmark) => TripSummary | null;

/** Plans the trip between each ordered pair of `landmarks` on both datasets. */
export function compareTrips(
  released: Dataset,
  working: Dataset,
  landmarks: { before: Landmark; after: Landmark }[],
  travelDate: string,
): TripChanges {
  const [networkBefore, networkAfter] = [released, working].map((dataset) => [
    dataset.routes,
    dataset.areas,
    resolveFareRules(dataset, travelDate),
  ]);
  const isSameNetwork = isDeepStrictEqual(networkBefore, networkAfter);
  const planBefore = createPlanner(released, travelDate);
  const planAfter = createPlanner(working, travelDate);

  const trips: TripChange[] = [];
  for (const from of landmarks) {
    for (const to of landmarks) {
      const hasSameEnds = isDeepStrictEqual([from.before, to.before], [from.after, to.after]);
      if (isSameNetwork && hasSameEnds) continue;
      trips.push({
        fromName: from.after.name,
        toName: to.after.name,
        before: planBefore(from.before, to.before),
        after: planAfter(from.after, to.after),
      });
    }
  }
  return {
    travelDate,
    landmarkCount: landmarks.length,
    gained: trips.filter(({ before, after }) => !before && after),
    lost: trips.filter(({ before, after }) => before && !after),
    repriced: trips
      .filter((trip) => measureRepricing(trip) > 0)
      .sort((first, second) => measureRepricing(second) - measureRepricing(first)),
  };
}

function measureRepricing({ before, after }: TripChange): number {
  return before && after ? Math.abs(after.fare - before.fare) : 0;
}

function createPlanner(dataset: Dataset, travelDate: string): Planner {
  const { routeIndex } = runToCompletion(buildPlannerIndexes({ dataset, streetMap: null }));
  return (from, to) => {
    if (validateEndpoints(dataset.areas, from, to)) return null;
    const [option] = planTrips(routeIndex, {
      from: toPlaceRef(from),
      to: toPlaceRef(to),
      ridePreference: 'cheapest',
      avoidedRouteIds: [],
      travelDate,
      allowsDetour: false,
    }).options;
    if (!option) return null;
    return { fare: option.fare, routes: getRideLegs(option).map((leg) => leg.route) };
  };
}

function toPlaceRef({ name, lat, lng }: Landmark): PlaceRef {
  return { label: name, lat, lng, source: 'search' };
}
