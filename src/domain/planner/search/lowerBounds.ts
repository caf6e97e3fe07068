import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { computeRideCost, WALK_COST_PER_M, type CostCurve } from '../cost';
import type { Stop } from '../network/types';
import type { QueryEndpoint } from '../query';

/** Returns a curve that no curve in `curves` goes below. */
export function buildLowestCurve(curves: CostCurve[]): CostCurve {
  return {
    baseCost: Math.min(...curves.map((curve) => curve.baseCost)),
    baseDistanceM: Math.max(...curves.map((curve) => curve.baseDistanceM)),
    fareCostPerM: Math.min(...curves.map((curve) => curve.fareCostPerM)),
  };
}

export function findShortestAccessM(endpoint: QueryEndpoint): number {
  return Math.min(...endpoint.walkTree.nearbyStops.distancesM);
}

/** For each stop, the least that a ride from it plus the walk to `endpoint` can cost. */
export function estimateRemainingCosts(
  stops: Stop[],
  endpoint: QueryEndpoint,
  lowestCurve: CostCurve,
): number[] {
  const walkM = findShortestAccessM(endpoint);
  return stops.map((stop) => {
    const rideM = Math.round(measurePlanarDistanceM(stop, endpoint.position)) - walkM;
    return computeRideCost(lowestCurve, rideM) + walkM * WALK_COST_PER_M;
  });
}
