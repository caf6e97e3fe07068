import type { RouteLine } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { sumBy } from '@/domain/sumBy';

import { computeRideCost, UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import { MAX_ACCESS_WALK_M, MAX_OPTION_COUNT } from '../limits';
import type { Query } from '../query';
import { refineTrip, type RefinedTrip } from '../refinement/refineTrip';
import { isRoundabout } from '../ride';
import { findCandidates } from '../search/findCandidates';
import type { Candidate } from '../search/types';
import { isDominated, MIN_WALK_GAIN_M } from './dominance';
import { findInterchangeableRoutes } from './interchangeableRoutes';
import { measureTrip, type TripMetrics } from './tripMetrics';

export interface Trip extends RefinedTrip {
  metrics: TripMetrics;
  /** For each ride, the other routes that serve it. */
  interchangeableRoutes: RouteLine[][];
}

function findWalkOnlyTrips({ from, to, ridePreference }: Query): Trip[] {
  const walk = from.walkTree.findWalkTo(toLatLng(to.place));
  if (!walk || walk.distanceM > MAX_ACCESS_WALK_M) return [];
  const metrics = measureTrip([], Math.round(walk.distanceM), ridePreference);
  return [{ rides: [], walks: [walk], metrics, interchangeableRoutes: [] }];
}

/** Checks whether the card of `trip` already lists the route sequence of `candidate`. */
function listsRoutesOf(trip: Trip, { rides }: Candidate): boolean {
  return (
    rides.length === trip.rides.length &&
    rides.every(
      ({ pattern: { route } }, index) =>
        trip.rides[index].pattern.route === route ||
        trip.interchangeableRoutes[index].includes(route),
    )
  );
}

function estimateMetrics({ ridePreference }: Query, { rides, cost }: Candidate): TripMetrics {
  const rideCost = sumBy(rides, (ride) =>
    computeRideCost(ride.pattern.pricing[ridePreference], ride.distanceM),
  );
  return measureTrip(rides, (cost - rideCost) / WALK_COST_PER_M, ridePreference);
}

/** Returns `candidate` as a trip, or null if it breaks a rule or adds nothing to `trips`. */
function evaluateCandidate(query: Query, candidate: Candidate, trips: Trip[]): Trip | null {
  const isRedundant = (metrics: TripMetrics): boolean =>
    trips.some((trip) => isDominated(metrics, trip.metrics, query.ridePreference));

  if (trips.some((trip) => listsRoutesOf(trip, candidate))) return null;
  if (isRedundant(estimateMetrics(query, candidate))) return null;

  const refined = refineTrip(query, candidate.rides);
  if (!refined || (!query.allowsRoundabout && isRoundabout(refined.rides))) return null;
  const walkM = sumBy(refined.walks, (walk) => Math.round(walk.distanceM));
  const metrics = measureTrip(refined.rides, walkM, query.ridePreference);
  if (isRedundant(metrics)) return null;

  const interchangeableRoutes = candidate.rides.map((ride) =>
    findInterchangeableRoutes(query, ride),
  );
  return { ...refined, metrics, interchangeableRoutes };
}

/** Returns the search cost from which no further trip would be shown beside `trips`. */
function computeCostLimit({ index, ridePreference }: Query, trips: Trip[]): number {
  if (trips.length === 0) return UNREACHABLE_COST;
  const costs = trips.map((trip) => trip.metrics.cost).sort((a, b) => a - b);
  const extraRideCost = Math.max(
    ...index.patterns.map(({ pricing }) => pricing[ridePreference].baseCost),
  );
  const limit = costs[0] + extraRideCost - MIN_WALK_GAIN_M * WALK_COST_PER_M;
  const needsAircon =
    ridePreference === 'aircon' && trips.some((trip) => trip.metrics.modernRideM === 0);
  if (needsAircon || costs.length < MAX_OPTION_COUNT) return limit;
  return Math.min(limit, costs[MAX_OPTION_COUNT - 1]);
}

/** Returns the trips that are worth comparing, in no particular order. */
export function selectTrips(query: Query): Trip[] {
  let trips = findWalkOnlyTrips(query);
  let costLimit = computeCostLimit(query, trips);
  for (const candidate of findCandidates(query, () => costLimit)) {
    const newTrip = candidate.cost < costLimit && evaluateCandidate(query, candidate, trips);
    if (!newTrip) continue;
    trips = trips.filter(
      (trip) => !isDominated(trip.metrics, newTrip.metrics, query.ridePreference),
    );
    trips.push(newTrip);
    costLimit = computeCostLimit(query, trips);
  }
  return trips;
}
