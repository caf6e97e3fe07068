import { computeFare } from '@/domain/fares/computeFare';

import { COST_PER_POINT, RIDE_COST_PER_M, WALK_COST_PER_M, type FareTable } from '../cost';
import { estimateRideDurationMin, estimateWalkDurationMin } from '../duration';
import type { Ride } from '../ride';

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
