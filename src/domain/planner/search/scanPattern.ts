import { computeRideCost, RIDE_COST_PER_M, type CostCurve } from '../cost';
import { MIN_RIDE_M } from '../limits';
import type { Pattern, PatternStop } from '../network/types';
import { isRideAllowed } from '../ride';
import type { Boarding, SearchDirection, SearchRide } from './types';

export interface PatternScan {
  pattern: Pattern;
  curve: CostCurve;
  direction: SearchDirection;
  /** In scan order. */
  boardings: Boarding[];
}

/** Adds `boarding` to `queue`, keeping only boardings that are the cheapest for some later stop. */
function enqueueBoarding(queue: Boarding[], boarding: Boarding, curve: CostCurve): void {
  while (queue.length > 0) {
    const last = queue[queue.length - 1];
    const gapM = boarding.progressM - last.progressM;
    const extraCost = boarding.cost - last.cost - gapM * RIDE_COST_PER_M;
    if (extraCost > gapM * curve.fareCostPerM) return;
    if (extraCost > 0) break;
    queue.pop();
  }
  queue.push(boarding);
}

/** Tries every boarding. This is the slow path, for when the cheapest breaks the loop guard. */
function findAllowedRide(scan: PatternScan, end: PatternStop, maxCost: number): SearchRide | null {
  const { pattern, curve, direction, boardings } = scan;
  const lapM = pattern.track.isLoop ? pattern.track.lengthM : 0;
  const progressM = end.offsetM * direction;
  let best: Boarding | null = null;
  let bestCost = maxCost;
  for (let position = 0; position < boardings.length; position++) {
    const boarding = boardings[position];
    let distanceM = progressM - boarding.progressM;
    if (distanceM < 0) distanceM += lapM;
    const cost = boarding.cost + computeRideCost(curve, distanceM);
    if (cost < bestCost && isRideAllowed(boarding.stop, end, distanceM)) {
      best = boarding;
      bestCost = cost;
    }
  }
  return best && { pattern, start: best.stop, end, cost: bestCost, previous: best.previous };
}

/**
 * Returns the cheapest allowed ride to each stop of a pattern, except where its cost plus the
 * stop's entry in `remainingCosts` reaches `costLimit`.
 */
export function scanPattern(
  scan: PatternScan,
  remainingCosts: number[],
  costLimit: number,
): SearchRide[] {
  const { pattern, curve, direction } = scan;
  const { stops, track } = pattern;
  const previousLap = track.isLoop
    ? scan.boardings.map(({ stop, progressM, cost, previous }) => ({
        stop,
        progressM: progressM - track.lengthM,
        cost,
        previous,
      }))
    : [];
  const boardings = previousLap.concat(scan.boardings);
  const rides: SearchRide[] = [];
  const queue: Boarding[] = [];
  let enqueuedCount = 0;
  for (let position = 0; position < stops.length; position++) {
    const end = stops[direction > 0 ? position : stops.length - 1 - position];
    const maxCost = costLimit - remainingCosts[end.stopIndex];
    if (maxCost <= curve.baseCost) continue;
    const progressM = end.offsetM * direction;
    while (
      enqueuedCount < boardings.length &&
      boardings[enqueuedCount].progressM <= progressM - MIN_RIDE_M
    ) {
      enqueueBoarding(queue, boardings[enqueuedCount++], curve);
    }
    if (queue.length === 0) continue;
    let cost = queue[0].cost + computeRideCost(curve, progressM - queue[0].progressM);
    while (queue.length > 1) {
      const nextCost = queue[1].cost + computeRideCost(curve, progressM - queue[1].progressM);
      if (nextCost > cost) break;
      cost = nextCost;
      queue.shift();
    }
    if (cost >= maxCost) continue;
    const boarding = queue[0];
    const ride = isRideAllowed(boarding.stop, end, progressM - boarding.progressM)
      ? { pattern, start: boarding.stop, end, cost, previous: boarding.previous }
      : findAllowedRide(scan, end, maxCost);
    if (ride) rides.push(ride);
  }
  return rides;
}
