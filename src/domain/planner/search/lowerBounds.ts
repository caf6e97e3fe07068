import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { computeRideCost, RIDE_COST_PER_M, UNREACHABLE_COST, type CostCurve } from '../cost';
import { CELL_RADIUS_M } from '../network/stops';
import type { Pattern } from '../network/types';
import type { Query } from '../query';
import type { Frontier, SearchBounds } from './types';

export function createCosts(length: number): number[] {
  return new Array<number>(length).fill(UNREACHABLE_COST);
}

/** Sets each of `costs` at `indexes` to `cost`, where that is lower. */
export function lowerCosts(costs: number[], indexes: number[], cost: number): void {
  for (let offset = 0; offset < indexes.length; offset++) {
    if (cost < costs[indexes[offset]]) costs[indexes[offset]] = cost;
  }
}

export function findMinCost(costs: number[], indexes: number[]): number {
  let minCost = UNREACHABLE_COST;
  for (let offset = 0; offset < indexes.length; offset++) {
    const cost = costs[indexes[offset]];
    if (cost < minCost) minCost = cost;
  }
  return minCost;
}

/** Returns a curve below the cost of covering any distance in `rideCount` rides. */
function buildLowestCurve({ fareTable: { lowestCurve } }: Query, rideCount: number): CostCurve {
  return {
    baseCost: rideCount * lowestCurve.baseCost,
    baseDistanceM: rideCount * lowestCurve.baseDistanceM,
    fareCostPerM: lowestCurve.fareCostPerM,
  };
}

/** For each cell, the least that it costs to reach a frontier's endpoint in `rideCount` rides. */
export function estimateRemainingCosts(
  query: Query,
  { endpoint }: Frontier,
  rideCount: number,
): number[] {
  const curve = buildLowestCurve(query, rideCount);
  const { position, shortestWalkM } = endpoint;
  const walkCost = shortestWalkM * query.walkCostPerM;
  return query.index.cells.map((cell) => {
    const rideM =
      Math.round(measurePlanarDistanceM(cell, position)) - CELL_RADIUS_M - shortestWalkM;
    return computeRideCost(curve, rideM) + walkCost;
  });
}

/**
 * Returns how much further than to the nearest stop a trip can walk at either end and still meet
 * the bounds. It is negative if no such trip exists.
 */
export function estimateWalkSlackM(query: Query, { rideCount, costLimit }: SearchBounds): number {
  const { from, to, walkCostPerM, maxTotalWalkM } = query;
  const walkM = from.shortestWalkM + to.shortestWalkM;
  if (walkM === Infinity) return -Infinity;

  const curve = buildLowestCurve(query, rideCount);
  const rideM = measurePlanarDistanceM(from.position, to.position) - walkM;
  const costSlack = costLimit - computeRideCost(curve, rideM) - walkM * walkCostPerM;
  // A metre walked can save a metre ridden.
  const netWalkCostPerM = Math.max(1, walkCostPerM - RIDE_COST_PER_M - curve.fareCostPerM);
  return Math.min(costSlack / netWalkCostPerM, maxTotalWalkM - walkM);
}

export function listBoardablePatterns(
  { index, avoidedRouteIds }: Query,
  frontier: Frontier,
): Pattern[] {
  return index.patterns.filter(
    ({ route, patternIndex }) =>
      frontier.patternCosts[patternIndex] < UNREACHABLE_COST && !avoidedRouteIds.includes(route.id),
  );
}

/** Raises `remainingCosts` to what it costs to reach a pattern of `frontier` and ride it. */
export function restrictToLastRide(
  query: Query,
  frontier: Frontier,
  remainingCosts: number[],
): number[] {
  const { cells } = query.index;
  const rideCosts = createCosts(cells.length);
  for (const { patternIndex, cellIndexes } of listBoardablePatterns(query, frontier)) {
    const cost = frontier.patternCosts[patternIndex] + query.fareTable.lowestCurve.baseCost;
    lowerCosts(rideCosts, cellIndexes, cost);
  }
  const transferCosts = createCosts(cells.length);
  rideCosts.forEach((cost, cellIndex) => {
    if (cost < UNREACHABLE_COST) lowerCosts(transferCosts, cells[cellIndex].neighborIndexes, cost);
  });
  return transferCosts.map((cost, cellIndex) => Math.max(cost, remainingCosts[cellIndex]));
}
