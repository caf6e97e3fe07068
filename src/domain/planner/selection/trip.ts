import { memoize, sumBy } from '@/domain/collections';
import { computeFare } from '@/domain/fares/computeFare';
import { toLatLng } from '@/domain/geo/coordinates';
import { roundDistanceM } from '@/domain/geo/distance';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { COST_PER_POINT, RIDE_COST_PER_M, WALK_COST_PER_M } from '../cost';
import { estimateRideDurationMin, estimateWalkDurationMin } from '../duration';
import type { Query } from '../query';
import type { Ride } from '../ride';
import { findInterchangeableRides } from './interchangeableRides';
import { refineTrip, type RefinedTrip } from './refineTrip';
import type { Candidate } from '../search/types';

/** Refinement typically shortens a walk by up to this much. */
const REFINEMENT_GAIN_M = 25;

/** The totals by which trips are compared, with each ride's default vehicle kind. */
export interface TripMetrics {
  rideCount: number;
  rideM: number;
  walkM: number;
  /** The sum of the rounded walks, which the card shows. */
  displayedWalkM: number;
  fare: number;
  durationMin: number;
  /** The number of rides on which a route of the card offers a modern vehicle. */
  airconRideCount: number;
  hasModernRide: boolean;
  hasUnconfirmedRoute: boolean;
  score: number;
  /** The search cost, with rounded fares. */
  cost: number;
}

/** What a card says about a trip. */
export interface TripSummary {
  rides: Ride[];
  /** For each ride, the rides on other routes that can replace it. */
  interchangeableRides: Ride[][];
  metrics: TripMetrics;
}

export type Trip = RefinedTrip & TripSummary;

/** A candidate with estimated metrics. Most drafts are rejected on those, and never refined. */
export interface TripDraft extends TripSummary {
  /** The candidate's cost in the search, with its tie-breakers. */
  searchCost: number;
  /** Returns null if a walk, measured exactly, exceeds its limit. The result is cached. */
  refine: () => Trip | null;
}

function offersAircon({ pattern }: Ride): boolean {
  return pattern.route.vehicleKinds.includes('modern');
}

function summarizeTrip(
  { fareTable }: Query,
  rides: Ride[],
  interchangeableRides: Ride[][],
  walksM: number[],
): TripSummary {
  const pricings = rides.map((ride) => fareTable.getPricing(ride.pattern.route));
  const rideM = sumBy(rides, (ride) => ride.distanceM);
  const walkM = walksM.reduce((sum, distanceM) => sum + distanceM);
  const fare = rides.reduce(
    (sum, ride, index) => sum + computeFare(pricings[index].fareRule, ride.distanceM, 'regular'),
    0,
  );
  const ridePoints = sumBy(pricings, (pricing) => pricing.ridePoints);
  const scoreCost = (ridePoints + fare) * COST_PER_POINT + walkM * WALK_COST_PER_M;
  const metrics = {
    rideCount: rides.length,
    rideM,
    walkM,
    displayedWalkM: sumBy(walksM, roundDistanceM),
    fare,
    durationMin:
      sumBy(walksM, estimateWalkDurationMin) +
      sumBy(rides, (ride) => estimateRideDurationMin(ride.distanceM)),
    airconRideCount: rides.filter(
      (ride, index) => offersAircon(ride) || interchangeableRides[index].some(offersAircon),
    ).length,
    hasModernRide: pricings.some(({ fareRule }) => fareRule.vehicleKind === 'modern'),
    hasUnconfirmedRoute: rides.some((ride) => ride.pattern.route.isUnconfirmed),
    score: scoreCost / COST_PER_POINT,
    cost: scoreCost + rideM * RIDE_COST_PER_M + sumBy(pricings, (pricing) => pricing.penalty),
  };
  return { rides, interchangeableRides, metrics };
}

export function buildWalkOnlyTrip(query: Query, maxWalkM: number): Trip | null {
  const { index, from, to } = query;
  if (measurePlanarDistanceM(from.position, to.position) > maxWalkM) return null;
  const walk = index.walkRouter.findDirectWalk(toLatLng(from.place), toLatLng(to.place), maxWalkM);
  if (!walk) return null;
  return { ...summarizeTrip(query, [], [], [Math.round(walk.distanceM)]), walks: [walk] };
}

function buildRideTrip(query: Query, candidate: Candidate): Trip | null {
  const refinedTrip = refineTrip(query, candidate.rides);
  if (!refinedTrip) return null;
  const { rides, walks } = refinedTrip;
  const interchangeableRides = findInterchangeableRides(query, rides, candidate.rides);
  const walksM = walks.map((walk) => Math.round(walk.distanceM));
  return { ...summarizeTrip(query, rides, interchangeableRides, walksM), walks };
}

export function createTripDraft(query: Query, candidate: Candidate): TripDraft {
  const { rides } = candidate;
  const walkM = Math.max(0, candidate.walkM - (rides.length + 1) * REFINEMENT_GAIN_M);
  return {
    ...summarizeTrip(
      query,
      rides,
      rides.map(() => []),
      [walkM],
    ),
    searchCost: candidate.cost,
    refine: memoize<void, Trip | null>(() => buildRideTrip(query, candidate)),
  };
}
