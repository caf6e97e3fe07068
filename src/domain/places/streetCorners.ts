import { forEachInBatches } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import type { NamedSection } from './streetSections';

/**
 * Lists the corners on the streets in `mainStreetNames`, as zero-length sections named "A & B".
 * A corner is how a rider names one spot on a street that is kilometres long.
 */
export function* listStreetCorners(
  sections: NamedSection[],
  mainStreetNames: Set<string>,
): IncrementalTask<NamedSection[]> {
  const mainStreetNamesByVertex = new Map<number, string>();
  const mainSections = sections.filter(({ name }) => mainStreetNames.has(name));
  yield* forEachInBatches(mainSections, ({ name, path }) => {
    for (const vertex of path) mainStreetNamesByVertex.set(getVertexKey(vertex), name);
  });

  const corners: NamedSection[] = [];
  yield* forEachInBatches(sections, ({ name, path }) => {
    for (const vertex of path) {
      const otherName = mainStreetNamesByVertex.get(getVertexKey(vertex));
      if (otherName === undefined || isSameStreet(name, otherName)) continue;
      const cornerName = [name, otherName].sort().join(' & ');
      corners.push({ name: cornerName, path: [vertex, vertex], isOnRoute: false });
    }
  });
  return corners;
}

/** Packs a vertex of five decimals into one integer, which is much cheaper than a string key. */
function getVertexKey(vertex: LatLng): number {
  return Math.round(vertex[0] * 1e5) * 1e8 + Math.round(vertex[1] * 1e5);
}

/** Burgos Street continues as Burgos Extension without a corner. */
function isSameStreet(name: string, otherName: string): boolean {
  return name === otherName || dropLastWord(name) === dropLastWord(otherName);
}

function dropLastWord(name: string): string {
  return name.replace(/ \S+$/, '');
}
