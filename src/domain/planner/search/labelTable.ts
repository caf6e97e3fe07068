import { UNREACHABLE_COST } from '../cost';
import type { SearchRide } from './types';

/**
 * For each stop, the two cheapest ways to reach it whose last routes differ. A trip never uses a
 * route twice, so the runner-up serves the route that the best label arrived on.
 * A label that was reached on foot from the endpoint has a cost and no ride.
 */
export interface LabelTable {
  /** The stops that have a label. The other arrays are indexed by stop. */
  stopIndexes: number[];
  bestCosts: number[];
  bestRides: (SearchRide | undefined)[];
  runnerUpCosts: number[];
  runnerUpRides: (SearchRide | undefined)[];
}

export function createLabelTable(stopCount: number): LabelTable {
  return {
    stopIndexes: [],
    bestCosts: new Array<number>(stopCount).fill(UNREACHABLE_COST),
    bestRides: new Array<SearchRide | undefined>(stopCount),
    runnerUpCosts: new Array<number>(stopCount).fill(UNREACHABLE_COST),
    runnerUpRides: new Array<SearchRide | undefined>(stopCount),
  };
}

/** Records a label. The caller has checked that `cost` is below the stop's runner-up cost. */
export function insertLabel(
  table: LabelTable,
  stopIndex: number,
  cost: number,
  ride: SearchRide,
): void {
  const bestCost = table.bestCosts[stopIndex];
  const bestRide = table.bestRides[stopIndex];
  const isBest = cost < bestCost;
  if (isBest) {
    table.bestCosts[stopIndex] = cost;
    table.bestRides[stopIndex] = ride;
  }
  if (!bestRide) {
    table.stopIndexes.push(stopIndex);
  } else if (bestRide.route !== ride.route) {
    table.runnerUpCosts[stopIndex] = isBest ? bestCost : cost;
    table.runnerUpRides[stopIndex] = isBest ? bestRide : ride;
  }
}
