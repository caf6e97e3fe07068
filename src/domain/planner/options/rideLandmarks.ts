import { findMinBy } from '@/domain/collections';
import type { Landmark, LandmarkCategory } from '@/domain/dataset/types';
import { findSideOfRoad, toCompassDirection } from '@/domain/geo/compass';
import { toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler, measureBearingDeg } from '@/domain/geo/distance';
import {
  getProminenceM,
  getShortName,
  MAX_LANDMARK_DISTANCE_M,
  type LandmarkMatch,
} from '@/domain/places/landmarkIndex';

import type { RouteIndex } from '../routeIndex';
import type { PassedLandmark, RoadsideLandmark } from './waypointTypes';

/** Beyond this distance a point is "near" a landmark, not "at" it. */
const MAX_AT_DISTANCE_M = 100;
/** A map pack place may be a small shop, which identifies only its own frontage. */
const MAX_MAP_PACK_PLACE_DISTANCE_M = 50;
/** The longest distance that a rider can judge in "400 m past the church". */
const MAX_REFERENCE_DISTANCE_M = 1000;

/** A preferred landmark wins over an equally known one that is up to this much nearer. */
const PREFERENCE_BONUS_M = 300;

/** A landmark's point is its centre, and major landmarks have large grounds. */
const SIGHT_RADII_M = { major: 150, minor: 70 };
/** A jeep covers this distance in about a minute. */
const MIN_LANDMARK_SPACING_M = 250;
/** A landmark this close to either end of a ride is at that end, not on the way. */
const RIDE_END_MARGIN_M = 100;

/** These have no building that is on one side of the road. */
const SIDELESS_CATEGORIES: LandmarkCategory[] = ['junction', 'subdivision'];

function relateToLandmark(
  point: LatLng,
  bearingDeg: number,
  { landmark, distanceM }: LandmarkMatch,
): RoadsideLandmark {
  const names = { name: getShortName(landmark), fullName: landmark.name };
  if (distanceM > MAX_AT_DISTANCE_M) return { relation: 'near', ...names };
  const side = SIDELESS_CATEGORIES.includes(landmark.category)
    ? null
    : findSideOfRoad(point, bearingDeg, toLatLng(landmark));
  return { relation: 'at', ...names, side };
}

/** Returns the landmark that a rider would name for a point of a road that runs on `bearingDeg`. */
export function findNearbyLandmark(
  { landmarkIndex }: RouteIndex,
  point: LatLng,
  bearingDeg: number,
  isPreferred: (landmark: Landmark) => boolean,
): RoadsideLandmark | null {
  const matches = landmarkIndex.findMatches(point, MAX_LANDMARK_DISTANCE_M);
  if (matches.length === 0) return null;
  const best = findMinBy(matches, ({ landmark, costM }) =>
    isPreferred(landmark) ? costM - PREFERENCE_BONUS_M : costM,
  );
  return relateToLandmark(point, bearingDeg, best);
}

/** Returns the map pack's shop or other place that a point of a road is in front of. */
export function findAdjacentPlace(
  { vicinityIndex }: RouteIndex,
  point: LatLng,
  bearingDeg: number,
): RoadsideLandmark | null {
  const match = vicinityIndex.mapPackPlaces.findMatches(point, MAX_MAP_PACK_PLACE_DISTANCE_M).at(0);
  return match ? relateToLandmark(point, bearingDeg, match) : null;
}

/** Locates a point that has no landmark near it by the distance and direction from one. */
export function findDistantLandmark(
  { landmarkIndex }: RouteIndex,
  point: LatLng,
): RoadsideLandmark | null {
  const match = landmarkIndex.findMatches(point, MAX_REFERENCE_DISTANCE_M).at(0);
  if (!match) return null;
  const { landmark, distanceM } = match;
  const direction = toCompassDirection(measureBearingDeg(toLatLng(landmark), point));
  return { relation: 'away', name: getShortName(landmark), distanceM, direction };
}

/** Locates the end of `path`, which is `lengthM` long, by the last landmark on the way. */
export function findLastPassedLandmark(
  index: RouteIndex,
  path: LatLng[],
  lengthM: number,
): RoadsideLandmark | null {
  const last = findPassedLandmarks(index, path, []).at(-1);
  if (!last || lengthM - last.offsetM > MAX_REFERENCE_DISTANCE_M) return null;
  return { relation: 'past', name: last.name, distanceM: lengthM - last.offsetM };
}

/** The point of a path that is closest to a landmark. */
interface Approach {
  landmark: Landmark;
  offsetM: number;
  distanceM: number;
}

function listApproaches({ landmarkIndex }: RouteIndex, path: LatLng[]): Approach[] {
  const ruler = createRuler(path[0]);
  const approaches = new Map<Landmark, Approach>();
  let pathLengthM = 0;
  for (let index = 1; index < path.length; index++) {
    const segment = [toLngLat(path[index - 1]), toLngLat(path[index])];
    const segmentM = ruler.lineDistance(segment);
    const matches = landmarkIndex.findMatches(path[index], segmentM + SIGHT_RADII_M.major);
    for (const { landmark } of matches) {
      const target = toLngLat(toLatLng(landmark));
      const closest = ruler.pointOnLine(segment, target);
      const distanceM = ruler.distance(closest.point, target);
      const sightRadiusM = landmark.isMajor ? SIGHT_RADII_M.major : SIGHT_RADII_M.minor;
      if (distanceM < (approaches.get(landmark)?.distanceM ?? sightRadiusM)) {
        const offsetM = Math.round(pathLengthM + closest.t * segmentM);
        approaches.set(landmark, { landmark, offsetM, distanceM });
      }
    }
    pathLengthM += segmentM;
  }
  return [...approaches.values()].filter(
    ({ landmark, offsetM }) =>
      landmark.category !== 'subdivision' &&
      Math.min(offsetM, pathLengthM - offsetM) >= RIDE_END_MARGIN_M,
  );
}

/**
 * Returns the landmarks that can be seen from `path`, in order. Of those that stand close together,
 * only the best known, or else the nearest to the road, is kept.
 */
export function findPassedLandmarks(
  index: RouteIndex,
  path: LatLng[],
  excludedNames: string[],
): PassedLandmark[] {
  const approaches = listApproaches(index, path).sort(
    (a, b) => getProminenceM(b.landmark) - getProminenceM(a.landmark) || a.distanceM - b.distanceM,
  );
  const passedLandmarks: PassedLandmark[] = [];
  for (const { landmark, offsetM } of approaches) {
    const name = getShortName(landmark);
    const isRedundant = passedLandmarks.some(
      (other) => other.name === name || Math.abs(other.offsetM - offsetM) < MIN_LANDMARK_SPACING_M,
    );
    if (isRedundant || excludedNames.includes(name)) continue;
    const { isMajor, category } = landmark;
    passedLandmarks.push({ name, point: toLatLng(landmark), offsetM, isMajor, category });
  }
  return passedLandmarks.sort((a, b) => a.offsetM - b.offsetM);
}
