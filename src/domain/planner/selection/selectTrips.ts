import { sumBy } from '@/domain/collections';

import { computeRideCost, WALK_COST_PER_M } from '../cost';
import type { Query } from '../query';
import { getRouteSequenceId, isDetour } from '../ride';
import { computeCostLimit } from './costLimit';
import { isAirconUpgrade, isDominated } from './dominance';
import { insertTrip, listsRoutesOf } from './insertTrip';
import { buildRideTrip, buildWalkOnlyTrip, type Trip } from './trip';
import { measureTrip } from './tripMetrics';
import { findCandidates, RIDE_COUNTS, type RideCount } from '../search/findCandidates';
import type { Candidate } from '../search/types';
import { STRICT_WALK_LIMITS } from '../search/walkLimits';

interface Selection {
  trips: Trip[];
  /** True if the cheapest candidate proved to exceed a walk limit. */
  isBestCandidateRejected: boolean;
}

/** Tests `candidate` for dominance at stop precision, so that most candidates skip refinement. */
function shouldRefineCandidate(
  { ridePreference, fareTable }: Query,
  { rides, cost }: Candidate,
  trips: Trip[],
): boolean {
  const rideCost = sumBy(rides, (ride) =>
    computeRideCost(fareTable.getPricing(ride.pattern.route), ride.distanceM),
  );
  const metrics = measureTrip(rides, (cost - rideCost) / WALK_COST_PER_M, fareTable);
  const isListedBy = (trip: Trip): boolean =>
    trip.metrics.cost <= metrics.cost &&
    listsRoutesOf(trip, rides) &&
    !isAirconUpgrade(metrics, trip.metrics, ridePreference);
  return !trips.some(
    (trip) => isListedBy(trip) || isDominated(metrics, trip.metrics, ridePreference),
  );
}

function addTrips(query: Query, rideCount: RideCount, initialTrips: Trip[]): Selection {
  let trips = initialTrips;
  let costLimit = computeCostLimit(trips, rideCount, query.ridePreference);
  let minRejectedCost = Infinity;
  // Once a sequence's best trip is a detour, its other trips are not tried in order to pass.
  const detourSequenceIds = new Set<string>();
  for (const candidate of findCandidates(query, rideCount, () => costLimit)) {
    if (candidate.cost >= costLimit || !shouldRefineCandidate(query, candidate, trips)) continue;
    const sequenceId = getRouteSequenceId(candidate.rides);
    if (detourSequenceIds.has(sequenceId)) continue;

    const trip = buildRideTrip(query, candidate);
    if (!trip) {
      minRejectedCost = Math.min(minRejectedCost, candidate.cost);
    } else if (!query.allowsDetour && isDetour(trip.rides)) {
      detourSequenceIds.add(sequenceId);
    } else {
      trips = insertTrip(trips, trip, query.ridePreference);
      costLimit = computeCostLimit(trips, rideCount, query.ridePreference);
    }
  }
  const minSelectedCost = Math.min(...trips.map((trip) => trip.metrics.cost));
  return { trips, isBestCandidateRejected: minRejectedCost < minSelectedCost };
}

/** Returns the trips that are worth comparing, in no particular order. */
export function selectTrips(query: Query): Trip[] {
  const walkOnlyTrip = buildWalkOnlyTrip(query);
  let trips = walkOnlyTrip ? [walkOnlyTrip] : [];
  for (const rideCount of RIDE_COUNTS) {
    const selection = addTrips(query, rideCount, trips);
    // A candidate over a walk limit hides costlier ones within it, which strict limits reveal.
    trips = selection.isBestCandidateRejected
      ? addTrips({ ...query, walkLimits: STRICT_WALK_LIMITS }, rideCount, selection.trips).trips
      : selection.trips;
  }
  return trips;
}
