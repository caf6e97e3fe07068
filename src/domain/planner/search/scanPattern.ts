import { computeRideCost, RIDE_COST_PER_M, UNREACHABLE_COST, type CostCurve } from '../cost';
import { MIN_RIDE_M } from '../limits';
import type { Pattern, PatternStop } from '../network/types';
import type { Query } from '../query';
import { isRideAllowed } from '../ride';
import { findMinCost } from './lowerBounds';
import type { Boarding, Frontier, PatternScan, SearchRide } from './types';

const STOPS_PER_TRANSFER_WALK = 3;

export interface ScanBounds {
  /** For each cell, a lower bound on the cost of finishing the trip from it. */
  remainingCosts: number[];
  costLimit: number;
  /** For each stop, the cost from which a ride to it is not needed. */
  maxStopCosts?: number[];
}

interface QueueEntry {
  boarding: Boarding;
  /** The boarding's position on an axis that grows in search order. */
  progressM: number;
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

/** Drops entries until the first is the cheapest for a ride to `progressM`. */
function advanceQueue(queue: QueueEntry[], progressM: number, curve: CostCurve): void {
  let cost = queue[0].boarding.cost + computeRideCost(curve, progressM - queue[0].progressM);
  while (queue.length > 1) {
    const nextCost =
      queue[1].boarding.cost + computeRideCost(curve, progressM - queue[1].progressM);
    if (nextCost > cost) break;
    cost = nextCost;
    queue.shift();
  }
}

/** A loop may be ridden through its start, so its scan begins with the previous lap's boardings. */
function createQueue({
  pattern,
  curve,
  direction,
  boardings,
  cheapestIndex,
}: PatternScan): QueueEntry[] {
  const { isLoop, lengthM } = pattern.track;
  const queue: QueueEntry[] = [];
  for (let index = cheapestIndex; isLoop && index < boardings.length; index++) {
    const boarding = boardings[index];
    enqueueBoarding(queue, boarding, boarding.stop.offsetM * direction - lengthM, curve);
  }
  return queue;
}

/** Checks whether a transfer walk to `stops[index]` would lead along the route from a shared stop. */
function isBesideSharedStop(stops: PatternStop[], index: number, stopCosts: number[]): boolean {
  if (stopCosts[stops[index].stopIndex] < UNREACHABLE_COST) return false;
  const lastIndex = Math.min(index + STOPS_PER_TRANSFER_WALK, stops.length - 1);
  for (let other = Math.max(index - STOPS_PER_TRANSFER_WALK, 0); other <= lastIndex; other++) {
    if (stopCosts[stops[other].stopIndex] < UNREACHABLE_COST) return true;
  }
  return false;
}

/** Returns the boardings of `pattern` from `frontier`, or null if none is within `bounds`. */
export function createScan(
  { fareTable }: Query,
  { direction, rideCount, stopCosts, cellCosts, findBoarding }: Frontier,
  pattern: Pattern,
  { remainingCosts, costLimit }: ScanBounds,
): PatternScan | null {
  const curve = fareTable.getPricing(pattern.route);
  const maxCost = costLimit - curve.baseCost - findMinCost(remainingCosts, pattern.cellIndexes);
  const stops = direction > 0 ? pattern.stops : pattern.stops.slice().reverse();
  const boardings: Boarding[] = [];
  let cheapestIndex = 0;
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index];
    if (cellCosts[stop.cellIndex] >= maxCost) continue;
    if (rideCount > 0 && isBesideSharedStop(stops, index, stopCosts)) continue;
    const boarding = findBoarding(stop, maxCost, pattern.route);
    if (!boarding) continue;
    if (direction > 0) boarding.cost += stop.boardingCost;
    if (boarding.cost >= maxCost) continue;
    boardings.push(boarding);
    if (boarding.cost < boardings[cheapestIndex].cost) cheapestIndex = boardings.length - 1;
  }
  return boardings.length > 0
    ? { pattern, curve, direction, stops, boardings, cheapestIndex }
    : null;
}

/**
 * Returns the cheapest ride to each stop of a pattern that is within `bounds`, in one pass. The
 * rides may break the loop guard; `enforceLoopGuard` checks the few that are used.
 */
export function scanPattern(scan: PatternScan, bounds: ScanBounds): SearchRide[] {
  const {
    pattern: { route },
    curve,
    direction,
    stops,
    boardings,
  } = scan;
  const { remainingCosts, costLimit, maxStopCosts } = bounds;
  const rides: SearchRide[] = [];
  const queue = createQueue(scan);
  const maxRemainingCost = costLimit - curve.baseCost - boardings[scan.cheapestIndex].cost;
  let nextBoardingIndex = 0;
  // Until `nextRideEndM`, no further boarding is far enough back, so the cost can only rise.
  let nextRideEndM = -Infinity;
  let cost = 0;
  for (let index = 0; index < stops.length; index++) {
    const end = stops[index];
    const remainingCost = remainingCosts[end.cellIndex];
    if (remainingCost >= maxRemainingCost) continue;
    const progressM = end.offsetM * direction;
    if (progressM < nextRideEndM && cost + remainingCost >= costLimit) continue;

    while (progressM >= nextRideEndM) {
      const boarding = boardings[nextBoardingIndex];
      nextRideEndM = boarding ? boarding.stop.offsetM * direction + MIN_RIDE_M : Infinity;
      if (progressM < nextRideEndM) break;
      enqueueBoarding(queue, boarding, nextRideEndM - MIN_RIDE_M, curve);
      nextBoardingIndex++;
    }
    if (queue.length === 0) continue;
    if (queue.length > 1) advanceQueue(queue, progressM, curve);

    const { boarding: start, progressM: startM } = queue[0];
    cost = start.cost + computeRideCost(curve, progressM - startM);
    const endCost = direction > 0 ? cost : cost + end.boardingCost;
    if (endCost + remainingCost >= costLimit) continue;
    if (maxStopCosts && endCost >= maxStopCosts[end.stopIndex]) continue;
    rides.push({ scan, route, start, end, cost: endCost });
  }
  return rides;
}

function measureRideM(
  { pattern: { track }, direction }: PatternScan,
  start: PatternStop,
  end: PatternStop,
): number {
  const distanceM = (end.offsetM - start.offsetM) * direction;
  return distanceM < 0 && track.isLoop ? distanceM + track.lengthM : distanceM;
}

export function passesLoopGuard({ scan, start, end }: SearchRide): boolean {
  return isRideAllowed(start.stop, end, measureRideM(scan, start.stop, end));
}

/**
 * Returns `ride` if it is allowed, else the cheapest allowed ride to the same stop that costs
 * under `maxCost`. This tries every boarding, so callers ask only for a ride that they would use.
 */
export function enforceLoopGuard(ride: SearchRide, maxCost: number): SearchRide | null {
  if (passesLoopGuard(ride)) return ride;

  const { scan, route, end } = ride;
  const { curve, direction, boardings } = scan;
  const boardingCost = direction < 0 ? end.boardingCost : 0;
  let best: SearchRide | null = null;
  let maxStartCost = maxCost - curve.baseCost - boardingCost;
  for (let index = 0; index < boardings.length; index++) {
    const start = boardings[index];
    if (start.cost >= maxStartCost) continue;
    const distanceM = measureRideM(scan, start.stop, end);
    if (!isRideAllowed(start.stop, end, distanceM)) continue;
    const cost = start.cost + computeRideCost(curve, distanceM) + boardingCost;
    if (cost >= (best?.cost ?? maxCost)) continue;
    best = { scan, route, start, end, cost };
    maxStartCost = cost - curve.baseCost - boardingCost;
  }
  return best;
}
