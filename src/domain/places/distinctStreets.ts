import { forEachInBatches } from '@/domain/collections';
import { computeBounds, getBoundsCenter, type Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { snapToSections, type NamedSection } from './streetSections';

/** About 550 m. Sections of one name that lie further apart are different streets. */
const MAX_GAP_DEG = 0.005;

interface DistinctStreet {
  name: string;
  /** A point on the street near its middle, on a stretch that a route follows if there is one. */
  point: LatLng;
  isOnRoute: boolean;
}

interface Cluster {
  bounds: Bounds;
  sections: NamedSection[];
}

/** Merges sections into streets. Every town has a Rizal Street, so a name alone is no identity. */
export function* listDistinctStreets(sections: NamedSection[]): IncrementalTask<DistinctStreet[]> {
  const clustersByName = new Map<string, Cluster[]>();
  yield* forEachInBatches(sections, (section) => {
    clustersByName.set(section.name, addSection(clustersByName.get(section.name) ?? [], section));
  });
  const streets: DistinctStreet[] = [];
  for (const [name, clusters] of clustersByName) {
    streets.push(...clusters.map((cluster) => toStreet(name, cluster)));
    yield;
  }
  return streets;
}

/** Returns `clusters` with `section` and every cluster near it merged into one. */
function addSection(clusters: Cluster[], section: NamedSection): Cluster[] {
  let merged: Cluster = { bounds: computeBounds(section.path), sections: [section] };
  const distantClusters: Cluster[] = [];
  for (const cluster of clusters) {
    if (areNear(cluster.bounds, merged.bounds)) merged = mergeClusters(cluster, merged);
    else distantClusters.push(cluster);
  }
  return [...distantClusters, merged];
}

function areNear(a: Bounds, b: Bounds): boolean {
  const gapDeg = Math.max(a.south - b.north, b.south - a.north, a.west - b.east, b.west - a.east);
  return gapDeg <= MAX_GAP_DEG;
}

function mergeClusters(a: Cluster, b: Cluster): Cluster {
  const bounds = {
    south: Math.min(a.bounds.south, b.bounds.south),
    west: Math.min(a.bounds.west, b.bounds.west),
    north: Math.max(a.bounds.north, b.bounds.north),
    east: Math.max(a.bounds.east, b.bounds.east),
  };
  return { bounds, sections: a.sections.concat(b.sections) };
}

function toStreet(name: string, { bounds, sections }: Cluster): DistinctStreet {
  const routeSections = sections.filter(({ isOnRoute }) => isOnRoute);
  const isOnRoute = routeSections.length > 0;
  const center = getBoundsCenter(bounds);
  const snap = snapToSections(isOnRoute ? routeSections : sections, center);
  return { name, point: snap?.point ?? center, isOnRoute };
}
