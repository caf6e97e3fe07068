import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { computeBounds, getBoundsCenter, type Bounds } from '@/domain/geo/bounds';
import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup } from './coverage';
import { listStreetAliases } from './lexicon';
import type { NamedPlace } from './placeMatch';
import {
  getVertexKey,
  listMapSections,
  listRouteSections,
  snapToSections,
  type NamedSection,
} from './streetSections';

/** A corner has no `bounds`. */
type StreetPlace = NamedPlace & { isOnRoute: boolean; bounds: Bounds | null };

/** Lists each named street, and each corner along the routes' streets, as one place. */
export function* listStreetPlaces(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<StreetPlace[]> {
  const routeSections = dataset.routes.flatMap(listRouteSections);
  const mapSections = streetMap ? yield* listMapSections(streetMap) : [];
  const routeStreetNames = new Set(routeSections.map(({ name }) => name));
  const corners = yield* listStreetCorners(
    streetMap ? mapSections : routeSections,
    routeStreetNames,
  );
  const streets = yield* listDistinctStreets([...routeSections, ...mapSections, ...corners]);

  const cornerNames = new Set(corners.map(({ name }) => name));
  const findContainingArea = createRegionLookup(dataset.areas);
  const findBarangay = createRegionLookup(streetMap?.barangays ?? []);
  const places: StreetPlace[] = [];
  yield* forEachInBatches(streets, ({ name, point, isOnRoute, bounds }) => {
    const area = findContainingArea(point)?.id;
    if (area === undefined) return;
    const barangay = findBarangay(point)?.name ?? null;
    const aliases = listStreetAliases(name);
    places.push({
      name,
      aliases,
      ...toGeoPoint(point),
      category: 'street',
      barangay,
      area,
      isOnRoute,
      bounds: cornerNames.has(name) ? null : bounds,
    });
  });
  return places;
}

/**
 * Lists the corners on the streets in `mainStreetNames`, as zero-length sections named "A & B".
 * A corner is how a rider names one spot on a street that is kilometres long.
 */
function* listStreetCorners(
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

/** Burgos Street continues as Burgos Extension without a corner. */
function isSameStreet(name: string, otherName: string): boolean {
  return name === otherName || dropLastWord(name) === dropLastWord(otherName);
}

function dropLastWord(name: string): string {
  return name.replace(/ \S+$/, '');
}

/** About 550 m. Sections of one name that lie further apart are different streets. */
const MAX_GAP_DEG = 0.005;

interface DistinctStreet {
  name: string;
  /** A point on the street near its middle, on a stretch that a route follows if there is one. */
  point: LatLng;
  isOnRoute: boolean;
  bounds: Bounds;
}

interface Cluster {
  bounds: Bounds;
  sections: NamedSection[];
}

/** Merges sections into streets. Every town has a Rizal Street, so a name alone is no identity. */
function* listDistinctStreets(sections: NamedSection[]): IncrementalTask<DistinctStreet[]> {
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
  return { name, point: snap?.point ?? center, isOnRoute, bounds };
}
