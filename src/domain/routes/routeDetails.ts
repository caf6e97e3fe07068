import type { FareRule, RouteLine } from '@/domain/dataset/types';
import { computeFareQuote } from '@/domain/fares/computeFare';
import type { FareQuote } from '@/domain/fares/types';
import { measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';

/** Even on a short route, the examples go this far past the base distance to show the rate. */
const MIN_EXTRA_DISTANCE_KM = 2;

export interface FareExample {
  distanceKm: number;
  quote: FareQuote;
}

/** Prices the base distance, an end-to-end ride, and a distance halfway between the two. */
export function listFareExamples(route: RouteLine, rule: FareRule): FareExample[] {
  const pathKm = measurePathLengthM(route.path) / 1000;
  const endToEndKm = route.direction === 'loop' ? pathKm / 2 : pathKm;
  const longestKm = Math.round(Math.max(endToEndKm, rule.baseKm + MIN_EXTRA_DISTANCE_KM));
  return [rule.baseKm, Math.round((rule.baseKm + longestKm) / 2), longestKm].map((distanceKm) => ({
    distanceKm,
    quote: computeFareQuote(rule, distanceKm * 1000),
  }));
}

type ItineraryItem =
  { kind: 'terminal'; name: string } | { kind: 'street'; name: string | null; distanceM: number };

/** A shorter stretch without a name is a U-turn or a terminal's driveway. */
const MIN_UNNAMED_STREET_M = 100;

function isNegligible(item: ItineraryItem): boolean {
  return item.kind === 'street' && item.name === null && item.distanceM < MIN_UNNAMED_STREET_M;
}

/**
 * Lists a route's terminals and streets in driving order, with a null name for an unnamed stretch.
 * A loop ends where it starts.
 */
export function listItinerary({ path, terminals, streets, direction }: RouteLine): ItineraryItem[] {
  const terminalNames = new Map(terminals.map(({ pathIndex, name }) => [pathIndex, name]));
  const items: ItineraryItem[] = [];

  path.forEach((point, pathIndex) => {
    const terminalName = terminalNames.get(pathIndex);
    if (terminalName) items.push({ kind: 'terminal', name: terminalName });

    const name = streets.findLast((street) => street.startIndex <= pathIndex)?.name ?? null;
    if (pathIndex === path.length - 1) return;
    const distanceM = measureDistanceM(point, path[pathIndex + 1]);
    const lastItem = items.at(-1);
    if (lastItem?.kind === 'street' && lastItem.name === name) lastItem.distanceM += distanceM;
    else items.push({ kind: 'street', name, distanceM });
  });

  const startName = terminalNames.get(0);
  if (direction === 'loop' && startName && !terminalNames.has(path.length - 1)) {
    items.push({ kind: 'terminal', name: startName });
  }
  return items.filter((item) => !isNegligible(item));
}
