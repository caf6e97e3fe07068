import type { RouteLine } from '@/domain/dataset/types';
import { measureDistanceM } from '@/domain/geo/distance';

export type ItineraryItem =
  { kind: 'terminal'; name: string } | { kind: 'street'; name: string | null; distanceM: number };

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
  return items;
}
