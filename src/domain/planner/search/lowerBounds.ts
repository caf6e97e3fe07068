import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { computeRideCost, RIDE_COST_PER_M, WALK_COST_PER_M, type CostCurve } from '../cost';
import type { Query } from '../query';
import type { Frontier } from './frontier';

/** Returns a curve below the cost of covering any distance in `rideCount` rides. */
function buildLowestCurve({ index, fareTable }: Query, rideCount: number): CostCurve {
  const curves = index.patterns.map((pattern) => fareTable.getPricing(pattern.route));
  return {
    baseCost: rideCount * Math.min(...curves.map((curve) => curve.baseCost)),
    baseDistanceM: rideCount * Math.max(...curves.map((curve) => curve.baseDistanceM)),
    fareCostPerM: Math.min(...curves.map((curve) => curve.fareCostPerM)),
  };
}

/** For each stop, the least that it costs to reach a frontier's endpoint in `rideCount` rides. */
export function estimateRemainingCosts({ query, endpoint }: Frontier, rideCount: number): number[] {
  const curve = buildLowestCurve(query, rideCount);
  const { position, shortestWalkM } = endpoint;
  const walkCost = shortestWalkM * WALK_COST_PER_M;
  const { stops } = query.index;
  const costs = new Array<number>(stops.length);
  for (let stopIndex = 0; stopIndex < stops.length; stopIndex++) {
    const rideM = Math.round(measurePlanarDistanceM(stops[stopIndex], position)) - shortestWalkM;
    costs[stopIndex] = computeRideCost(curve, rideM) + walkCost;
  }
  return costs;
}

/**
 * Returns how much further than to the nearest stop a trip of `rideCount` rides can walk at either
 * end and still cost under `costLimit`. It is negative if no such trip exists.
 */
export function estimateWalkSlackM(query: Query, rideCount: number, costLimit: number): number {
  const { from, to } = query;
  const curve = buildLowestCurve(query, rideCount);
  const walkM = from.shortestWalkM + to.shortestWalkM;
  const rideM = measurePlanarDistanceM(from.position, to.position) - walkM;
  const costSlack = costLimit - computeRideCost(curve, rideM) - walkM * WALK_COST_PER_M;
  // A metre walked can save a metre ridden.
  return costSlack / Math.max(1, WALK_COST_PER_M - RIDE_COST_PER_M - curve.fareCostPerM);
}
