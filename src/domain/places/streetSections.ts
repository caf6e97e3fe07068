import type { RouteLine } from '@/domain/dataset/types';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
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
  const ruler = createRuler(point);
  const target = toLngLat(point);
  let nearest: SectionSnap | null = null;
  for (const { name, path } of sections) {
    const snappedPoint = ruler.pointOnLine(path.map(toLngLat), target).point;
    const distanceM = ruler.distance(snappedPoint, target);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = { name, point: fromLngLat(snappedPoint), distanceM };
    }
  }
  return nearest;
}
