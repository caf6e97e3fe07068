import { UNREACHABLE_COST } from '../cost';
import type { Pattern } from '../network/types';
import type { Query } from '../query';
import type { RouteIndex } from '../routeIndex';
import type { LabelTable } from './labelTable';
import type { Boarding, PatternScan, SearchDirection } from './types';

function findLabelledPatterns({ patterns, stops }: RouteIndex, labels: LabelTable): Pattern[] {
  const isLabelled = new Array<boolean>(patterns.length).fill(false);
  labels.stopIndexes.forEach((stopIndex) => {
    const { patternStops } = stops[stopIndex];
    for (let index = 0; index < patternStops.length; index++) {
      isLabelled[patternStops[index].patternIndex] = true;
    }
  });
  return patterns.filter((_, patternIndex) => isLabelled[patternIndex]);
}

/** Returns the labelled stops of a pattern, without labels that arrive on its own route. */
function collectBoardings({ stops, route }: Pattern, labels: LabelTable): Boarding[] {
  const { bestCosts, bestRides, runnerUpCosts, runnerUpRides } = labels;
  const boardings: Boarding[] = [];
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index];
    const { stopIndex } = stop;
    if (bestCosts[stopIndex] === UNREACHABLE_COST) continue;
    if (bestRides[stopIndex]?.route !== route) {
      boardings.push({ stop, cost: bestCosts[stopIndex], previous: bestRides[stopIndex] });
    } else if (runnerUpRides[stopIndex]) {
      boardings.push({ stop, cost: runnerUpCosts[stopIndex], previous: runnerUpRides[stopIndex] });
    }
  }
  return boardings;
}

/** Returns a scan for each pattern that passes a labelled stop and is not avoided. */
export function prepareScans(
  query: Query,
  labels: LabelTable,
  direction: SearchDirection,
): PatternScan[] {
  return findLabelledPatterns(query.index, labels)
    .filter((pattern) => !query.avoidedRouteIds.includes(pattern.route.id))
    .map((pattern) => {
      const boardings = collectBoardings(pattern, labels);
      if (direction < 0) boardings.reverse();
      return { pattern, curve: query.fareTable.getPricing(pattern.route), direction, boardings };
    });
}
