import { computeRideCost, RIDE_COST_PER_M, UNREACHABLE_COST, type CostCurve } from '../cost';
import { MIN_RIDE_M } from '../limits';
import type { Pattern } from '../network/types';
import type { Query } from '../query';
import { isRideAllowed } from '../ride';
import type { Boarding, Frontier, PatternScan, SearchRide } from './types';

interface ScanBounds {
  /** For each cell, a lower bound on the cost of finishing the trip from it. */
  remainingCosts: number[];
  costLimit: number;
}

interface QueueEntry {
  boarding: Boarding;
  /** The boarding's position on an axis that grows in search order. */
  progressM: number;
}

export function findMinCellCost({ cellIndexes }: Pattern, cellCosts: number[]): number {
  let minCost = UNREACHABLE_COST;
  for (let index = 0; index < cellIndexes.length; index++) {
    const cost = cellCosts[cellIndexes[index]];
    if (cost < minCost) minCost = cost;
  }
  return minCost;
}

/** Keeps in `queue` only the boardings that are the cheapest for some ride length. */
function enqueueBoarding(
  queue: QueueEntry[],
  boarding: Boarding,
  progressM: number,
  curve: CostCurve,
): void {
  while (queue.length > 0) {
    const last = queue[queue.length - 1];
    const gapM = progressM - last.progressM;
    const extraCost = boarding.cost - last.boarding.cost - gapM * RIDE_COST_PER_M;
    const maxFareSaving = gapM * curve.fareCostPerM;
    if (extraCost > maxFareSaving) return;
    if (extraCost > 0) break;
    queue.pop();
  }
  queue.push({ boarding, progressM });
}

/** Drops entries until the first is the cheapest for a ride to `progressM`; returns its cost. */
function advanceQueue(queue: QueueEntry[], progressM: number, curve: CostCurve): number {
  let cost = queue[0].boarding.cost + computeRideCost(curve, progressM - queue[0].progressM);
  while (queue.length > 1) {
    const nextCost =
      queue[1].boarding.cost + computeRideCost(curve, progressM - queue[1].progressM);
    if (nextCost > cost) break;
    cost = nextCost;
    queue.shift();
  }
  return cost;
}

/** A loop may be ridden through its start, so its scan begins with the previous lap's boardings. */
function createQueue({ pattern, curve, direction, boardings }: PatternScan): QueueEntry[] {
  const { isLoop, lengthM } = pattern.track;
  const queue: QueueEntry[] = [];
  for (let index = 0; isLoop && index < boardings.length; index++) {
    const boarding = boardings[index];
    enqueueBoarding(queue, boarding, boarding.stop.offsetM * direction - lengthM, curve);
  }
  return queue;
}

function collectBoardings(
  frontier: Frontier,
  { stops, route }: Pattern,
  maxCost: number,
): Boarding[] {
  const { cellCosts, direction, findBoarding } = frontier;
  const boardings: Boarding[] = [];
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index];
    if (cellCosts[stop.cellIndex] >= maxCost) continue;
    const boarding = findBoarding(stop, maxCost, route);
    if (!boarding) continue;
    if (direction > 0) boarding.cost += stop.boardingCost;
    if (boarding.cost < maxCost) boardings.push(boarding);
  }
  return direction > 0 ? boardings : boardings.reverse();
}

/**
 * Returns the cheapest ride from `frontier` to each stop of `pattern`, in one pass, except where its
 * cost plus the remaining cost reaches the limit. Rides that break the loop guard come last.
 */
export function scanPattern(
  { fareTable }: Query,
  frontier: Frontier,
  pattern: Pattern,
  { remainingCosts, costLimit }: ScanBounds,
): SearchRide[] {
  const { route, patternIndex } = pattern;
  const { direction } = frontier;
  const curve = fareTable.getPricing(route);
  const maxBoardingCost = costLimit - curve.baseCost - findMinCellCost(pattern, remainingCosts);
  const maxRemainingCost = costLimit - curve.baseCost - frontier.patternCosts[patternIndex];
  if (frontier.patternCosts[patternIndex] >= maxBoardingCost) return [];

  const boardings = collectBoardings(frontier, pattern, maxBoardingCost);
  const scan = { pattern, curve, direction, boardings };
  const stops = direction > 0 ? pattern.stops : pattern.stops.slice().reverse();
  const allowedRides: SearchRide[] = [];
  const detourRides: SearchRide[] = [];
  const queue = createQueue(scan);
  let nextBoardingIndex = 0;
  for (let index = 0; index < stops.length; index++) {
    const end = stops[index];
    const remainingCost = remainingCosts[end.cellIndex];
    if (remainingCost >= maxRemainingCost) continue;

    const progressM = end.offsetM * direction;
    for (; nextBoardingIndex < boardings.length; nextBoardingIndex++) {
      const boarding = boardings[nextBoardingIndex];
      const boardingProgressM = boarding.stop.offsetM * direction;
      if (progressM - boardingProgressM < MIN_RIDE_M) break;
      enqueueBoarding(queue, boarding, boardingProgressM, curve);
    }
    if (queue.length === 0) continue;

    const cost = advanceQueue(queue, progressM, curve) + (direction < 0 ? end.boardingCost : 0);
    if (cost + remainingCost >= costLimit) continue;
    const start = queue[0].boarding;
    const isAllowed = isRideAllowed(start.stop, end, progressM - queue[0].progressM);
    (isAllowed ? allowedRides : detourRides).push({ scan, route, start, end, cost, isAllowed });
  }
  return allowedRides.concat(detourRides);
}

/**
 * Returns `ride` if it is allowed, else the cheapest allowed ride to the same stop that costs
 * under `maxCost`. This tries every boarding, so callers ask only for a ride that they would use.
 */
export function enforceLoopGuard(ride: SearchRide, maxCost: number): SearchRide | null {
  if (ride.isAllowed) return ride;

  const { scan, route, end } = ride;
  const { pattern, curve, direction, boardings } = scan;
  const lapM = pattern.track.isLoop ? pattern.track.lengthM : 0;
  const endCost = direction < 0 ? end.boardingCost : 0;
  let best: SearchRide | null = null;
  let bestCost = maxCost;
  for (let index = 0; index < boardings.length; index++) {
    const start = boardings[index];
    if (start.cost + curve.baseCost + endCost >= bestCost) continue;
    let distanceM = (end.offsetM - start.stop.offsetM) * direction;
    if (distanceM < 0) distanceM += lapM;
    if (!isRideAllowed(start.stop, end, distanceM)) continue;
    const cost = start.cost + computeRideCost(curve, distanceM) + endCost;
    if (cost >= bestCost) continue;
    best = { scan, route, start, end, cost, isAllowed: true };
    bestCost = cost;
  }
  return best;
}
