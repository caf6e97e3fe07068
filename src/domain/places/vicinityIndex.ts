import { createLazyValue, findMinBy } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { measureTurnDeg } from '@/domain/geo/compass';
import { toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler, measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';
import { findStreetSegments, type StreetSegment } from '@/domain/mapPack/streetSegments';
import type { StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup } from './coverage';
import { buildLandmarkIndex, type LandmarkIndex } from './landmarkIndex';
import { listRouteSections, type NamedSection } from './streetSections';

const CORNER_RADIUS_M = 40;
/** A route's path stays this close to the mapped road. */
const SAME_ROAD_RADIUS_M = 15;
const MIN_CROSSING_ANGLE_DEG = 35;
/** Without a map pack, a point belongs to the barangay of the nearest landmark within this range. */
const MAX_BARANGAY_LANDMARK_DISTANCE_M = 3000;

type NamedSegment = Pick<StreetSegment, 'name' | 'start' | 'end' | 'distanceM'>;

export interface StreetNames {
  streetName: string | null;
  /** A named street that meets the road here. */
  crossStreetName: string | null;
}

/** What surrounds a point on a road, from the dataset and, if there is one, the map pack. */
export interface VicinityIndex {
  /** The road runs through `point` on `bearingDeg`. `knownName` overrides the name on the map. */
  findStreetNames: (point: LatLng, bearingDeg: number, knownName: string | null) => StreetNames;
  findBarangayName: (point: LatLng) => string | null;
  mapPackPlaces: LandmarkIndex;
}

function listSegments({ name, path }: NamedSection, point: LatLng): NamedSegment[] {
  const ruler = createRuler(point);
  return path.slice(1).map((end, index) => {
    const start = path[index];
    const distanceM = ruler.pointToSegmentDistance(toLngLat(point), toLngLat(start), toLngLat(end));
    return { name, start, end, distanceM };
  });
}

function isCrossing({ start, end }: NamedSegment, bearingDeg: number): boolean {
  const turnDeg = Math.abs(measureTurnDeg(bearingDeg, measureBearingDeg(start, end)));
  return Math.min(turnDeg, 180 - turnDeg) >= MIN_CROSSING_ANGLE_DEG;
}

function findLandmarkBarangay({ landmarks }: Dataset, point: LatLng): string | null {
  const candidates = landmarks
    .map((landmark) => ({
      name: landmark.category === 'barangay' ? landmark.name : landmark.barangay,
      distanceM: measureDistanceM(point, toLatLng(landmark)),
    }))
    .filter(({ name, distanceM }) => name && distanceM <= MAX_BARANGAY_LANDMARK_DISTANCE_M);
  return candidates.length > 0 ? findMinBy(candidates, ({ distanceM }) => distanceM).name : null;
}

/** Each part is built by its first query, so that start-up does not wait for it. */
export function createVicinityIndex(dataset: Dataset, streetMap: StreetMap | null): VicinityIndex {
  const getSectionIndex = createLazyValue(() => {
    const sections = dataset.routes.flatMap(listRouteSections);
    const sectionBounds = sections.map(({ path }) => computeBounds(path));
    return buildSpatialIndex(sections, sectionBounds);
  });
  const getBarangayLookup = createLazyValue(() => createRegionLookup(streetMap?.barangays ?? []));

  /** Returns the nearest first. */
  function findNamedSegments(point: LatLng): NamedSegment[] {
    const findNearbySections = getSectionIndex();
    return findNearbySections(point, CORNER_RADIUS_M)
      .flatMap((section) => listSegments(section, point))
      .concat(streetMap ? findStreetSegments(streetMap, point, CORNER_RADIUS_M) : [])
      .filter(({ name, distanceM }) => name !== null && distanceM <= CORNER_RADIUS_M)
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  return {
    findStreetNames(point, bearingDeg, knownName) {
      const segments = findNamedSegments(point);
      // A road can change its name here, and the dataset and the pack can spell it differently.
      const roadNames = segments
        .filter((segment) => segment.distanceM <= SAME_ROAD_RADIUS_M)
        .filter((segment) => !isCrossing(segment, bearingDeg))
        .map(({ name }) => name);
      const crossStreet = segments.find(
        (segment) =>
          isCrossing(segment, bearingDeg) && ![knownName, ...roadNames].includes(segment.name),
      );
      return {
        streetName: knownName ?? roadNames.at(0) ?? null,
        crossStreetName: crossStreet?.name ?? null,
      };
    },
    findBarangayName(point) {
      const findBarangay = getBarangayLookup();
      return findBarangay(point)?.name ?? findLandmarkBarangay(dataset, point);
    },
    mapPackPlaces: buildLandmarkIndex(streetMap?.places ?? []),
  };
}
