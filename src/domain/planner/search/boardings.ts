import { UNREACHABLE_COST } from '../cost';
import type { Pattern } from '../network/types';
import type { LabelTable } from './labelTable';
import type { Boarding, SearchDirection } from './types';

/** Returns the labelled stops of `pattern` in scan order, without labels from its own route. */
export function collectBoardings(
  { stops, route }: Pattern,
  labels: LabelTable,
  direction: SearchDirection,
): Boarding[] {
  const { bestCosts } = labels;
  const unreachableCost = UNREACHABLE_COST;
  const boardings: Boarding[] = [];
  for (let position = 0; position < stops.length; position++) {
    const stop = stops[position];
    let cost = bestCosts[stop.stopIndex];
    if (cost === unreachableCost) continue;
    let previous = labels.bestRides[stop.stopIndex];
    if (previous?.pattern.route === route) {
      cost = labels.runnerUpCosts[stop.stopIndex];
      previous = labels.runnerUpRides[stop.stopIndex];
      if (!previous) continue;
    }
    boardings.push({
      stop,
      progressM: direction > 0 ? stop.offsetM : 0 - stop.offsetM,
      cost,
      previous,
    });
  }
  return direction > 0 ? boardings : boardings.reverse();
}
