import { sumBy } from '@/domain/collections';

import { computeRideCost, COST_PER_POINT, UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import { MAX_OPTION_COUNT, type WalkTolerance } from '../limits';
import { STOP_RADIUS_M } from '../network/stops';
import type { Query } from '../query';
import { getRouteSequenceId, isDetour } from '../ride';
import { findCandidates, RIDE_COUNTS, type RideCount } from '../search/findCandidates';
import type { Candidate } from '../search/types';
import type { RidePreference } from '../types';
import {
  ALTERNATIVE_MARGIN,
  includesRouteSequence,
  insertTrip,
  isAirconUpgrade,
  isDominated,
} from './dominance';
import { buildRideTrip, buildWalkOnlyTrip, measureTrip, type Trip } from './trip';

/** A stop lies up to `STOP_RADIUS_M` from the routes that share it. */
const STRICT_WALK_TOLERANCE: WalkTolerance = { accessM: -STOP_RADIUS_M, transferM: -STOP_RADIUS_M };

/** A ride adds over 20 points, yet riders take a first or second one to avoid a long walk. */
const EXTRA_RIDE_MARGIN = 20 * COST_PER_POINT;

/** Returns the search cost from which a trip of `rideCount` rides would not be shown. */
function computeCostLimit(trips: Trip[], rideCount: number, preference: RidePreference): number {
  // The cheapest trip with a modern ride must be found, however much it costs.
  const keptMetrics = trips
    .map((trip) => trip.metrics)
    .filter(
      (metrics) =>
        preference !== 'aircon' || metrics.modernRideM > 0 || metrics.rideCount < rideCount,
    )
    .sort((a, b) => a.cost - b.cost);
  const limits = keptMetrics.map((metrics) => {
    const addsRide = metrics.rideCount < rideCount && rideCount < 3;
    return metrics.cost + (addsRide ? EXTRA_RIDE_MARGIN : ALTERNATIVE_MARGIN);
  });
  return Math.min(...limits, keptMetrics[MAX_OPTION_COUNT - 1]?.cost ?? UNREACHABLE_COST);
}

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
    includesRouteSequence(trip, rides) &&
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

function addRideTrips(query: Query, initialTrips: Trip[]): Trip[] {
  let trips = initialTrips;
  for (const rideCount of RIDE_COUNTS) {
    const selection = addTrips(query, rideCount, trips);
    // A candidate over a walk limit hides costlier ones within it, which strict limits reveal.
    trips = selection.isBestCandidateRejected
      ? addTrips({ ...query, walkTolerance: STRICT_WALK_TOLERANCE }, rideCount, selection.trips)
          .trips
      : selection.trips;
  }
  return trips;
}

/** Returns distinct trips of one to three rides that cost under `costLimit`, cheapest first. */
export function findTrips(query: Query, costLimit = UNREACHABLE_COST): Trip[] {
  return addRideTrips(query, [])
    .filter((trip) => trip.metrics.cost < costLimit)
    .sort((a, b) => a.metrics.cost - b.metrics.cost);
}

/** Returns the trips that are worth comparing, in no particular order. */
export function selectTrips(query: Query): Trip[] {
  const walkOnlyTrip = buildWalkOnlyTrip(query);
  return addRideTrips(query, walkOnlyTrip ? [walkOnlyTrip] : []);
}

function compareByScore({ metrics: a }: Trip, { metrics: b }: Trip): number {
  return a.score - b.score || a.rideM + a.walkM - (b.rideM + b.walkM);
}

function findRecommendedTrip(trips: Trip[], preference: RidePreference): Trip {
  const [best, ...others] = [...trips].sort(compareByScore);
  return others.find((trip) => isAirconUpgrade(trip.metrics, best.metrics, preference)) ?? best;
}

/** Returns the recommended trip, then the alternatives of lowest search cost, ordered by score. */
export function rankTrips(trips: Trip[], preference: RidePreference): Trip[] {
  const recommended = findRecommendedTrip(trips, preference);
  const alternatives = trips
    .filter((trip) => trip !== recommended)
    .sort((a, b) => a.metrics.cost - b.metrics.cost)
    .slice(0, MAX_OPTION_COUNT - 1);
  return [recommended, ...alternatives.sort(compareByScore)];
}
