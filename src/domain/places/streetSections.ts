import { createLazyValue, findMinBy } from '@/domain/collections';
import type { RouteLine } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { type LatLng } from '@/domain/geo/coordinates';
import { snapToPath } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

const STREETS_PER_BATCH = 256;

/** A stretch of one named street. */
export interface NamedSection {
  name: string;
  path: LatLng[];
  isOnRoute: boolean;
}

interface SectionSnap {
  name: string;
  point: LatLng;
  distanceM: number;
}

/** Returns the nearest named street within `maxDistanceM` whose name passes `isEligible`. */
export type FindStreet = (
  point: LatLng,
  maxDistanceM: number,
  isEligible?: (name: string) => boolean,
) => { name: string | null; distanceM: number } | null;

/** Without a map pack, only the routes' streets are known. They are indexed on first use. */
export function createStreetLookup(routes: RouteLine[], streetMap: StreetMap | null): FindStreet {
  const getSegmentIndex = createLazyValue(() => indexRouteSegments(routes));
  return (point, maxDistanceM, isEligible = () => true) => {
    const mapStreet = streetMap?.findNearestStreet(
      point,
      maxDistanceM,
      ({ name }) => name !== null && isEligible(name),
    );
    if (mapStreet) return mapStreet;
    const findNearbySegments = getSegmentIndex();
    const segments = findNearbySegments(point, maxDistanceM).filter(({ name }) => isEligible(name));
    const snap = snapToSections(segments, point);
    return snap && snap.distanceM <= maxDistanceM ? snap : null;
  };
}

/** Indexes each segment once, although downtown a dozen routes share it. */
function indexRouteSegments(
  routes: RouteLine[],
): (point: LatLng, radiusM: number) => NamedSection[] {
  const segmentsByKey = new Map<number, NamedSection>();
  for (const { name, path } of routes.flatMap(listRouteSections)) {
    for (let index = 1; index < path.length; index++) {
      const midpointKey = getVertexKey(path[index - 1]) + getVertexKey(path[index]);
      segmentsByKey.set(midpointKey, {
        name,
        path: [path[index - 1], path[index]],
        isOnRoute: true,
      });
    }
  }
  const segments = [...segmentsByKey.values()];
  return buildSpatialIndex(
    segments,
    segments.map(({ path }) => computeBounds(path)),
  );
}

/** Packs a vertex of five decimals into one integer, which is much cheaper than a string key. */
export function getVertexKey(vertex: LatLng): number {
  return Math.round(vertex[0] * 1e5) * 1e8 + Math.round(vertex[1] * 1e5);
}

export function* listMapSections(streetMap: StreetMap): IncrementalTask<NamedSection[]> {
  const sections: NamedSection[] = [];
  for (let index = 0; index < streetMap.streetCount; index++) {
    if (index % STREETS_PER_BATCH === 0) yield;
    const { name } = streetMap.getStreetLabel(index);
    if (name !== null)
      sections.push({ name, path: streetMap.getStreet(index).path, isOnRoute: false });
  }
  return sections;
}

export function listRouteSections(route: RouteLine): NamedSection[] {
  return route.streets.flatMap(({ name, startIndex }, index) => {
    const endIndex = route.streets[index + 1]?.startIndex ?? route.path.length - 1;
    if (name === null || endIndex === startIndex) return [];
    return { name, path: route.path.slice(startIndex, endIndex + 1), isOnRoute: true };
  });
}

/** Returns the point of `sections` that is nearest to `point`, or null without sections. */
export function snapToSections(sections: NamedSection[], point: LatLng): SectionSnap | null {
  const snaps = sections.map(({ name, path }) => ({ name, ...snapToPath(path, point) }));
  return snaps.length > 0 ? findMinBy(snaps, ({ distanceM }) => distanceM) : null;
}
