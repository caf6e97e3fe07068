import { planFeederTrips } from './feeder/planFeederTrips';
import { findNoTripCause } from './noTripCause';
import { buildOption } from './options/buildOption';
import { createQuery } from './query';
import type { RouteIndex } from './routeIndex';
import { selectTrips } from './selection/selectTrips';
import type { PlanRequest, PlanResult } from './types';

/** Plans a trip. docs/planning.md describes the rules and the algorithm. */
export function planTrips(index: RouteIndex, request: PlanRequest): PlanResult {
  const query = createQuery(index, request);
  const trips = selectTrips(query);
  if (trips.length === 0) {
    return {
      options: [],
      feederOptions: planFeederTrips(query),
      noTripCause: findNoTripCause(query),
    };
  }

  const options = trips.map(({ trip, reason }) => buildOption(query, trip, reason));
  return { options, feederOptions: [], noTripCause: null };
}
