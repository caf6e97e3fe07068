import { sumBy } from '@/domain/collections';
import { computeFare } from '@/domain/fares/computeFare';
import { toLatLng } from '@/domain/geo/coordinates';

import { COST_PER_POINT, RIDE_COST_PER_M, WALK_COST_PER_M, type FareTable } from '../cost';
import { estimateRideDurationMin, estimateWalkDurationMin } from '../duration';
import { MAX_ACCESS_WALK_M } from '../limits';
import type { Query } from '../query';
import { refineTrip, type RefinedTrip } from './refineTrip';
import type { Ride } from '../ride';
import { findInterchangeableRides } from './interchangeableRides';
import type { Candidate } from '../search/types';

/** The totals by which trips are compared, with each ride's default vehicle kind. */
export interface TripMetrics {
  rideCount: number;
  rideM: number;
  /** The part of `rideM` in modern vehicles. */
  modernRideM: number;
  walkM: number;
  fare: number;
  durationMin: number;
  score: number;
  /** The search cost, with rounded fares. */
  cost: number;
}

export function measureTrip(rides: Ride[], walkM: number, fareTable: FareTable): TripMetrics {
  let rideM = 0;
  let modernRideM = 0;
  let fare = 0;
  let ridePoints = 0;
  let penalty = 0;
  let durationMin = estimateWalkDurationMin(walkM);
  for (const { pattern, distanceM } of rides) {
    const pricing = fareTable.getPricing(pattern.route);
    rideM += distanceM;
    if (pricing.fareRule.vehicleKind === 'modern') modernRideM += distanceM;
    fare += computeFare(pricing.fareRule, distanceM, 'regular');
    ridePoints += pricing.ridePoints;
    penalty += pricing.penalty;
    durationMin += estimateRideDurationMin(distanceM);
  }
  const scoreCost = (ridePoints + fare) * COST_PER_POINT + walkM * WALK_COST_PER_M;
  const score = scoreCost / COST_PER_POINT;
  const cost = scoreCost + rideM * RIDE_COST_PER_M + penalty;
  return { rideCount: rides.length, rideM, modernRideM, walkM, fare, durationMin, score, cost };
}

export interface Trip extends RefinedTrip {
  metrics: TripMetrics;
  /** For each ride, the rides on other routes that can replace it. */
  interchangeableRides: Ride[][];
}

export function buildWalkOnlyTrip({ from, to, fareTable }: Query): Trip | null {
  const walk = from.walkTree.findDirectWalk(toLatLng(to.place));
  if (!walk || walk.distanceM > MAX_ACCESS_WALK_M) return null;
  const metrics = measureTrip([], Math.round(walk.distanceM), fareTable);
  return { rides: [], walks: [walk], metrics, interchangeableRides: [] };
}

/** Returns null if a walk of `candidate`, measured exactly, exceeds its limit. */
export function buildRideTrip(query: Query, candidate: Candidate): Trip | null {
  const refinedTrip = refineTrip(query, candidate.rides);
  if (!refinedTrip) return null;
  const { rides, walks } = refinedTrip;
  const walkM = sumBy(walks, (walk) => Math.round(walk.distanceM));
  return {
    rides,
    walks,
    metrics: measureTrip(rides, walkM, query.fareTable),
    interchangeableRides: rides.map((ride, index) =>
      findInterchangeableRides(query, ride, candidate.rides[index]),
    ),
  };
}
