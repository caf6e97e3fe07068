import type { RouteLine } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { sumBy } from '@/domain/sumBy';

import { computeRideCost, WALK_COST_PER_M } from '../cost';
import { MAX_ACCESS_WALK_M } from '../limits';
import type { Query } from '../query';
import { refineTrip, type RefinedTrip } from '../refinement/refineTrip';
import { isRoundabout } from '../ride';
import { findCandidates, RIDE_COUNTS } from '../search/findCandidates';
import type { Candidate } from '../search/types';
import { computeCostLimit } from './costLimit';
import { isDominated } from './dominance';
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

/** Returns the trips that are worth comparing, in no particular order. */
export function selectTrips(query: Query): Trip[] {
  const { ridePreference } = query;
  let trips = findWalkOnlyTrips(query);
  for (const rideCount of RIDE_COUNTS) {
    let costLimit = computeCostLimit(trips, rideCount, ridePreference);
    for (const candidate of findCandidates(query, rideCount, () => costLimit)) {
      const newTrip = candidate.cost < costLimit && evaluateCandidate(query, candidate, trips);
      if (!newTrip) continue;
      trips = trips.filter((trip) => !isDominated(trip.metrics, newTrip.metrics, ridePreference));
      trips.push(newTrip);
      costLimit = computeCostLimit(trips, rideCount, ridePreference);
    }
  }
  return trips;
}
